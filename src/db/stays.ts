import { getAddressKey } from '@/lib/geo/coordinates';
import { computeUnitVector } from '@/lib/geo/unit-vector';
import type { Stay } from '@/lib/stays/stay';
import type { Cluster } from '@/lib/stays/stay-detection';
import { getWallClockDate } from '@/lib/time/local-time';
import type { TimeWindow } from '@/lib/time/time-window';
import type { SqlValue } from '@/services/sql-connection';

import { insertRows } from './bulk-insert';
import type { SqlSession, SqlTransaction } from './database';

function parseStayRow(row: SqlValue[]): Stay {
  return {
    startTs: row[0],
    endTs: row[1],
    lat: row[2],
    lon: row[3],
    radiusM: row[4],
    fixCount: row[5],
    utcOffsetMin: row[6],
    weekday: row[7],
    status: row[8],
    address: row[9],
    placeId: row[10],
    placeName: row[11],
  } as Stay;
}

/** clauses is the SQL that follows `FROM stays`. */
export async function selectStays(
  session: SqlSession,
  clauses: string,
  params: SqlValue[],
): Promise<Stay[]> {
  const rows = await session.execute(
    `SELECT start_ts, end_ts, center_lat, center_lon, radius_m, fix_count,
       utc_offset_min, weekday, status, address, place_id,
       (SELECT name FROM places WHERE id = place_id)
     FROM stays ${clauses}`,
    params,
  );
  return rows.map(parseStayRow);
}

/** The stays that overlap window, oldest first. */
export function readOverlappingStays(session: SqlSession, window: TimeWindow) {
  return selectStays(
    session,
    `WHERE start_ts BETWEEN coalesce((SELECT max(start_ts) FROM stays WHERE start_ts <= ?), 0) AND ?
       AND end_ts >= ?
     ORDER BY start_ts`,
    [window.startTs, window.endTs, window.startTs],
  );
}

export async function readNewestStayWithoutAddress(
  session: SqlSession,
  excludedAddressKeys: string[],
): Promise<Stay | null> {
  const [stay] = await selectStays(
    session,
    `WHERE address IS NULL AND address_key NOT IN (SELECT value FROM json_each(?))
     ORDER BY start_ts DESC LIMIT 1`,
    [JSON.stringify(excludedAddressKeys)],
  );
  return stay ?? null;
}

function createStayRow(cluster: Cluster): SqlValue[] {
  const start = getWallClockDate(cluster.startTs, cluster.utcOffsetMin);
  const { unitX, unitY, unitZ } = computeUnitVector(cluster);
  return [
    cluster.startTs,
    cluster.endTs,
    cluster.lat,
    cluster.lon,
    cluster.radiusM,
    cluster.fixCount,
    cluster.utcOffsetMin,
    start.getDay(),
    start.getHours() * 60 + start.getMinutes(),
    unitX,
    unitY,
    unitZ,
    getAddressKey(cluster),
    'closed',
  ];
}

/** Replaces the stays that start in window with closed ones that have no address or place. */
export async function replaceStays(
  transaction: SqlTransaction,
  window: TimeWindow,
  clusters: Cluster[],
) {
  const deletedRows = await transaction.execute(
    'DELETE FROM stays WHERE start_ts BETWEEN ? AND ? RETURNING 1',
    [window.startTs, window.endTs],
  );
  await insertRows(
    transaction,
    `INSERT INTO stays (start_ts, end_ts, center_lat, center_lon, radius_m, fix_count,
       utc_offset_min, weekday, start_minute, unit_x, unit_y, unit_z, address_key, status)`,
    clusters.map(createStayRow),
  );
  if (deletedRows.length > 0 || clusters.length > 0) {
    transaction.publishChange({ topic: 'stays', window });
  }
}

/** Opens the stay that holds the fix with arrivedTs openFixTs, and closes any other. */
export async function updateOpenStay(
  transaction: SqlTransaction,
  openFixTs: number | null,
) {
  const [closedRow] = await transaction.execute(
    "UPDATE stays SET status = 'closed' WHERE status = 'open' RETURNING start_ts",
  );
  const [openedRow] = await transaction.execute(
    `UPDATE stays SET status = 'open'
     WHERE start_ts = (SELECT max(start_ts) FROM stays) AND ? BETWEEN start_ts AND end_ts
     RETURNING start_ts`,
    [openFixTs],
  );
  if (closedRow && closedRow[0] !== openedRow?.[0]) {
    transaction.publishChange({ topic: 'stays' });
  }
}
