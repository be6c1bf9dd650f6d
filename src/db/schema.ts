import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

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
export const hourSummaries = sqliteTable('hour_summaries', {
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
});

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

export const imports = sqliteTable('imports', {
  id: integer('id').primaryKey(),
  /** An import that is not `complete` at launch is undone. */
  status: text('status', {
    enum: ['merging', 'complete', 'undoing'],
  }).notNull(),
  startTs: integer('start_ts').notNull(),
  endTs: integer('end_ts').notNull(),
  createdAt: integer('created_at').notNull(),
  /** What was added and skipped, as JSON. */
  report: text('report'),
});

/** Records of the files being imported. Empty between imports. */
export const stagedFixes = sqliteTable('staged_fixes', {
  /** Orders records by time, so the table needs no index. */
  sortKey: integer('sort_key').primaryKey(),
  record: text('record').notNull(),
});

/** JSON values that must commit in the same transaction as fixes. */
export const engineState = sqliteTable('engine_state', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});
