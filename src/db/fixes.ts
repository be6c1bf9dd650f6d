// Plain SQL: these statements run once per fix or in bulk, where drizzle's builder is too slow.
import type { TimeWindow } from '@/lib/time/time-window';
import type { Fix, StoredFix } from '@/lib/tracks/fix';
import type { SqlValue } from '@/services/sql-connection';

import { insertRows } from './bulk-insert';
import type { SqlSession, SqlTransaction } from './database';

const FIX_COLUMNS =
  'arrived_ts, timestamp, lat, lon, utc_offset_min, starts_segment';
const STORED_FIX_COLUMNS = `${FIX_COLUMNS}, accuracy_m, speed_mps, altitude_m, source, import_id`;

function parseFixRow(row: SqlValue[]): Fix {
  return {
    arrivedTs: row[0],
    timestamp: row[1],
    lat: row[2],
    lon: row[3],
    utcOffsetMin: row[4],
    startsSegment: row[5] === 1,
  } as Fix;
}

function parseStoredFixRow(row: SqlValue[]): StoredFix {
  return {
    arrivedTs: row[0],
    timestamp: row[1],
    lat: row[2],
    lon: row[3],
    utcOffsetMin: row[4],
    startsSegment: row[5] === 1,
    accuracyM: row[6],
    speedMps: row[7],
    altitudeM: row[8],
    source: row[9],
    importId: row[10],
  } as StoredFix;
}

/** The fixes that arrived in window. */
export async function readFixes(session: SqlSession, window: TimeWindow) {
  const rows = await session.execute(
    `SELECT ${FIX_COLUMNS} FROM fixes
     WHERE arrived_ts BETWEEN ? AND ? ORDER BY arrived_ts`,
    [window.startTs, window.endTs],
  );
  return rows.map(parseFixRow);
}

/** The first `limit` fixes that arrived in window, with every column. */
export async function readStoredFixes(
  session: SqlSession,
  window: TimeWindow,
  limit: number,
) {
  const rows = await session.execute(
    `SELECT ${STORED_FIX_COLUMNS} FROM fixes
     WHERE arrived_ts BETWEEN ? AND ? ORDER BY arrived_ts LIMIT ?`,
    [window.startTs, window.endTs, limit],
  );
  return rows.map(parseStoredFixRow);
}

/** The last fix that arrived at or before timestamp. */
export async function readFixAtOrBefore(
  session: SqlSession,
  timestamp: number,
) {
  const [row] = await session.execute(
    `SELECT ${STORED_FIX_COLUMNS} FROM fixes
     WHERE arrived_ts <= ? ORDER BY arrived_ts DESC LIMIT 1`,
    [timestamp],
  );
  return row ? parseStoredFixRow(row) : null;
}

/** The first fix that arrived after timestamp, skipping skipCount fixes. */
export async function readFixAfter(
  session: SqlSession,
  timestamp: number,
  skipCount = 0,
) {
  const [row] = await session.execute(
    `SELECT ${STORED_FIX_COLUMNS} FROM fixes
     WHERE arrived_ts > ? ORDER BY arrived_ts LIMIT 1 OFFSET ?`,
    [timestamp, skipCount],
  );
  return row ? parseStoredFixRow(row) : null;
}

export function readNewestFix(session: SqlSession) {
  return readFixAtOrBefore(session, Number.MAX_SAFE_INTEGER);
}

/** From the oldest fix to the newest. Null when there is none. */
export async function readHistoryExtent(
  session: SqlSession,
): Promise<TimeWindow | null> {
  const oldestFix = await readFixAfter(session, 0);
  const newestFix = await readNewestFix(session);
  return (
    oldestFix &&
    newestFix && { startTs: oldestFix.arrivedTs, endTs: newestFix.timestamp }
  );
}

/** The first fix that overlaps window; it may have arrived before window starts. */
export async function readFirstOverlappingFix(
  session: SqlSession,
  window: TimeWindow,
) {
  const earlierFix = await readFixAtOrBefore(session, window.startTs);
  if (earlierFix && earlierFix.timestamp >= window.startTs) {
    return earlierFix;
  }
  const laterFix = await readFixAfter(session, window.startTs);
  return laterFix && laterFix.arrivedTs <= window.endTs ? laterFix : null;
}

/** Inserts fixes, replacing any with the same arrivedTs. */
export function writeFixes(transaction: SqlTransaction, fixes: StoredFix[]) {
  return insertRows(
    transaction,
    `INSERT OR REPLACE INTO fixes (${STORED_FIX_COLUMNS})`,
    fixes.map(fix => [
      fix.arrivedTs,
      fix.timestamp,
      fix.lat,
      fix.lon,
      fix.utcOffsetMin,
      fix.startsSegment ? 1 : 0,
      fix.accuracyM,
      fix.speedMps,
      fix.altitudeM,
      fix.source,
      fix.importId,
    ]),
  );
}

/** Deletes the fixes that arrived in window. */
export async function deleteFixes(
  transaction: SqlTransaction,
  window: TimeWindow,
) {
  await transaction.execute(
    'DELETE FROM fixes WHERE arrived_ts BETWEEN ? AND ?',
    [window.startTs, window.endTs],
  );
}

/** Deletes importId's fixes that arrived in window, and returns their times. */
export async function deleteFixesOfImport(
  transaction: SqlTransaction,
  window: TimeWindow,
  importId: number,
): Promise<TimeWindow[]> {
  const rows = await transaction.execute(
    `DELETE FROM fixes WHERE arrived_ts BETWEEN ? AND ? AND import_id = ?
     RETURNING arrived_ts, timestamp`,
    [window.startTs, window.endTs, importId],
  );
  return rows.map(([startTs, endTs]) => ({ startTs, endTs }) as TimeWindow);
}
