CREATE TABLE `address_cache` (
	`key` text PRIMARY KEY NOT NULL,
	`address` text NOT NULL,
	`fetched_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `address_spans` (
	`start_ts` integer PRIMARY KEY NOT NULL,
	`end_ts` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`address` text NOT NULL,
	`import_id` integer
);
--> statement-breakpoint
CREATE TABLE `engine_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `fixes` (
	`arrived_ts` integer PRIMARY KEY NOT NULL,
	`timestamp` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`utc_offset_min` integer NOT NULL,
	`starts_segment` integer NOT NULL,
	`accuracy_m` real,
	`speed_mps` real,
	`altitude_m` real,
	`source` text NOT NULL,
	`import_id` integer
);
--> statement-breakpoint
CREATE TABLE `hour_summaries` (
	`hour_ts` integer PRIMARY KEY NOT NULL,
	`fix_count` integer NOT NULL,
	`distance_mm` integer NOT NULL,
	`moving_ms` integer NOT NULL,
	`cluster` text NOT NULL,
	`coarse_line` text NOT NULL,
	`medium_line` text NOT NULL,
	`fine_line` text NOT NULL,
	`medium_vertex_count` integer NOT NULL,
	`fine_vertex_count` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `hour_summaries_totals` ON `hour_summaries` (`hour_ts`,`fix_count`,`distance_mm`,`moving_ms`,`medium_vertex_count`,`fine_vertex_count`);--> statement-breakpoint
CREATE TABLE `imports` (
	`id` integer PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`created_at` integer NOT NULL,
	`source_windows` text NOT NULL,
	`setting_changes` text NOT NULL,
	`report` text
);
--> statement-breakpoint
CREATE TABLE `places` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`folded_name` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`radius_m` integer NOT NULL,
	`unit_x` real NOT NULL,
	`unit_y` real NOT NULL,
	`unit_z` real NOT NULL,
	`min_dot_product` real NOT NULL,
	`import_id` integer
);
--> statement-breakpoint
CREATE TABLE `saved_routes` (
	`id` integer PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`start_ts` integer NOT NULL,
	`end_ts` integer NOT NULL,
	`distance_m` real NOT NULL,
	`moving_s` integer NOT NULL,
	`elapsed_s` integer NOT NULL,
	`fix_count` integer NOT NULL,
	`is_history_removed` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`import_id` integer
);
--> statement-breakpoint
CREATE TABLE `staged_fixes` (
	`id` integer PRIMARY KEY NOT NULL,
	`source_index` integer NOT NULL,
	`hour_ts` integer NOT NULL,
	`fixes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `staged_fixes_hour` ON `staged_fixes` (`source_index`,`hour_ts`);--> statement-breakpoint
CREATE TABLE `stays` (
	`start_ts` integer PRIMARY KEY NOT NULL,
	`end_ts` integer NOT NULL,
	`utc_offset_min` integer NOT NULL,
	`weekday` integer NOT NULL,
	`start_minute` integer NOT NULL,
	`place_id` integer,
	`unit_x` real NOT NULL,
	`unit_y` real NOT NULL,
	`unit_z` real NOT NULL,
	`center_lat` real NOT NULL,
	`center_lon` real NOT NULL,
	`radius_m` real NOT NULL,
	`fix_count` integer NOT NULL,
	`status` text NOT NULL,
	`address_key` text NOT NULL,
	`folded_address` text,
	`address` text
);
--> statement-breakpoint
CREATE INDEX `stays_address_key` ON `stays` (`address_key`);--> statement-breakpoint
CREATE INDEX `stays_open` ON `stays` (`status`) WHERE status = 'open';--> statement-breakpoint
CREATE INDEX `stays_without_address` ON `stays` (`start_ts`) WHERE address IS NULL;