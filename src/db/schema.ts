import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import type { ImportReport, SettingChange } from '@/lib/import-report';
import type { TimeWindow } from '@/lib/time/time-window';

const unitVectorColumns = {
  unitX: real('unit_x').notNull(),
  unitY: real('unit_y').notNull(),
  unitZ: real('unit_z').notNull(),
};

export const fixes = sqliteTable('fixes', {
  arrivedTs: integer('arrived_ts').primaryKey(),
  timestamp: integer('timestamp').notNull(),
  lat: real('lat').notNull(),
  lon: real('lon').notNull(),
  utcOffsetMin: integer('utc_offset_min').notNull(),
  startsSegment: integer('starts_segment', { mode: 'boolean' }).notNull(),
  accuracyM: real('accuracy_m'),
  speedMps: real('speed_mps'),
  altitudeM: real('altitude_m'),
  source: text('source', { enum: ['fg', 'bg'] }).notNull(),
  importId: integer('import_id'),
});

/** Derived from fixes: one row for each UTC hour in which a fix arrived. */
export const hourSummaries = sqliteTable(
  'hour_summaries',
  {
    hourTs: integer('hour_ts').primaryKey(),
    fixCount: integer('fix_count').notNull(),
    distanceMm: integer('distance_mm').notNull(),
    movingMs: integer('moving_ms').notNull(),
    /** The stay detector's state after the hour's last fix, as JSON. */
    cluster: text('cluster').notNull(),
    coarseLine: text('coarse_line').notNull(),
    mediumLine: text('medium_line').notNull(),
    fineLine: text('fine_line').notNull(),
    mediumVertexCount: integer('medium_vertex_count').notNull(),
    fineVertexCount: integer('fine_vertex_count').notNull(),
  },
  table => [
    // A covering index, so that adding up hours does not read their lines.
    index('hour_summaries_totals').on(
      table.hourTs,
      table.fixCount,
      table.distanceMm,
      table.movingMs,
      table.mediumVertexCount,
      table.fineVertexCount,
    ),
  ],
);

/** Derived from fixes, address spans and places. */
export const stays = sqliteTable(
  'stays',
  {
    startTs: integer('start_ts').primaryKey(),
    endTs: integer('end_ts').notNull(),
    utcOffsetMin: integer('utc_offset_min').notNull(),
    weekday: integer('weekday').notNull(),
    /** Minutes since local midnight at startTs. */
    startMinute: integer('start_minute').notNull(),
    placeId: integer('place_id'),
    ...unitVectorColumns,
    lat: real('center_lat').notNull(),
    lon: real('center_lon').notNull(),
    radiusM: real('radius_m').notNull(),
    fixCount: integer('fix_count').notNull(),
    status: text('status', { enum: ['open', 'closed'] }).notNull(),
    addressKey: text('address_key').notNull(),
    foldedAddress: text('folded_address'),
    address: text('address'),
  },
  table => [
    index('stays_address_key').on(table.addressKey),
    index('stays_open')
      .on(table.status)
      .where(sql`status = 'open'`),
    index('stays_without_address')
      .on(table.startTs)
      .where(sql`address IS NULL`),
  ],
);

/**
 * The address of a position during a period. Spans do not overlap. They outlive
 * stays, so a rebuild with any thresholds finds the addresses again.
 */
export const addressSpans = sqliteTable('address_spans', {
  startTs: integer('start_ts').primaryKey(),
  endTs: integer('end_ts').notNull(),
  lat: real('lat').notNull(),
  lon: real('lon').notNull(),
  address: text('address').notNull(),
  importId: integer('import_id'),
});

export const addressCache = sqliteTable('address_cache', {
  key: text('key').primaryKey(),
  address: text('address').notNull(),
  fetchedAt: integer('fetched_at').notNull(),
});

export const places = sqliteTable('places', {
  id: integer('id').primaryKey(),
  name: text('name').notNull(),
  foldedName: text('folded_name').notNull(),
  lat: real('lat').notNull(),
  lon: real('lon').notNull(),
  radiusM: integer('radius_m').notNull(),
  ...unitVectorColumns,
  minDotProduct: real('min_dot_product').notNull(),
  importId: integer('import_id'),
});

export const savedRoutes = sqliteTable('saved_routes', {
  id: integer('id').primaryKey(),
  name: text('name').notNull(),
  startTs: integer('start_ts').notNull(),
  endTs: integer('end_ts').notNull(),
  distanceM: real('distance_m').notNull(),
  movingS: integer('moving_s').notNull(),
  elapsedS: integer('elapsed_s').notNull(),
  /** Fixes in the window when the route was saved. */
  fixCount: integer('fix_count').notNull(),
  isHistoryRemoved: integer('is_history_removed', { mode: 'boolean' })
    .notNull()
    .default(false),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
  importId: integer('import_id'),
});

/** At most one import, the newest, has a status other than `complete`. */
export const imports = sqliteTable('imports', {
  /** Rows added from the source at index i have an import_id of id + i. */
  id: integer('id').primaryKey(),
  status: text('status', {
    enum: ['staging', 'staged', 'merging', 'complete', 'undoing'],
  }).notNull(),
  createdAt: integer('created_at').notNull(),
  /** The time that each source covers; null for a source with no timed record. */
  sourceWindows: text('source_windows', { mode: 'json' })
    .$type<(TimeWindow | null)[]>()
    .notNull(),
  settingChanges: text('setting_changes', { mode: 'json' })
    .$type<SettingChange[]>()
    .notNull(),
  report: text('report', { mode: 'json' }).$type<ImportReport>(),
});

/** A bucket sort of the fixes being imported, by hour. Empty between imports. */
export const stagedFixes = sqliteTable(
  'staged_fixes',
  {
    id: integer('id').primaryKey(),
    sourceIndex: integer('source_index').notNull(),
    hourTs: integer('hour_ts').notNull(),
    /** Some of the hour's fixes, unsorted, as JSON. */
    fixes: text('fixes').notNull(),
  },
  table => [index('staged_fixes_hour').on(table.sourceIndex, table.hourTs)],
);

/** JSON values that must commit in the same transaction as fixes. */
export const engineState = sqliteTable('engine_state', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});
