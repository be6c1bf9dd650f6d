import type { GeoBounds } from '@/lib/geo/bounds';
import type { StayCriteria } from '@/lib/stays/stay-filter';
import type { PatternGrid, StayGroup } from '@/lib/stays/stay-statistics';
import type { ArrivalCount } from '@/lib/stays/usual-arrival';
import { HOUR_MS, WEEK_MS } from '@/lib/time/durations';

import type { SqlSession } from './database';
import {
  buildStayCondition,
  END_SINCE_SUNDAY,
  type SqlFragment,
  START_SINCE_SUNDAY,
} from './stay-conditions';

const HOURS_PER_WEEK = WEEK_MS / HOUR_MS;

type CellRow = [
  cell: number,
  instantCount: number,
  partialMs: number,
  weekCount: number,
];

/** For each hour of the week, the time it contains from the epoch up to each instant, summed. */
async function accumulateWeekHours(
  session: SqlSession,
  instant: string,
  { sql, params }: SqlFragment,
): Promise<PatternGrid> {
  const rows = (await session.execute(
    `SELECT instant % ${WEEK_MS} / ${HOUR_MS} AS cell, count(*),
       sum(instant % ${HOUR_MS}), sum(instant / ${WEEK_MS})
     FROM (SELECT ${instant} AS instant FROM stays WHERE ${sql}) GROUP BY cell`,
    params,
  )) as CellRow[];
  const rowsByCell = new Map(rows.map(row => [row[0], row]));

  const grid: PatternGrid = Array(HOURS_PER_WEEK).fill(0);
  // A cell has passed once in each whole week, and once more for each instant later in its week.
  let wholeHourCount = rows.reduce(
    (sum, [, , , weekCount]) => sum + weekCount,
    0,
  );
  for (let cell = HOURS_PER_WEEK - 1; cell >= 0; cell--) {
    const [, instantCount = 0, partialMs = 0] = rowsByCell.get(cell) ?? [];
    grid[cell] = wholeHourCount * HOUR_MS + partialMs;
    wholeHourCount += instantCount;
  }
  return grid;
}

/** Time up to the departures minus time up to the arrivals, so no stay is split in JavaScript. */
export async function readPatternGrid(
  session: SqlSession,
  criteria: StayCriteria,
): Promise<PatternGrid> {
  const condition = buildStayCondition(criteria);
  const untilArrivals = await accumulateWeekHours(
    session,
    START_SINCE_SUNDAY,
    condition,
  );
  const untilDepartures = await accumulateWeekHours(
    session,
    END_SINCE_SUNDAY,
    condition,
  );
  return untilDepartures.map((totalMs, cell) => totalMs - untilArrivals[cell]!);
}

/** Arrivals by weekday and nearest whole hour. */
export async function countArrivals(
  session: SqlSession,
  criteria: StayCriteria,
): Promise<ArrivalCount[]> {
  const { sql, params } = buildStayCondition(criteria);
  const rows = await session.execute(
    `SELECT weekday, (start_minute + 30) / 60 % 24 AS hour, count(*)
     FROM stays WHERE ${sql} GROUP BY weekday, hour`,
    params,
  );
  return rows.map(
    ([weekday, hour, count]) => ({ weekday, hour, count }) as ArrivalCount,
  );
}

/** The stays in viewport, grouped by square cells of cellDegrees. Most hours first. */
export async function groupStaysByCell(
  session: SqlSession,
  criteria: StayCriteria,
  {
    viewport,
    cellDegrees,
    limit,
  }: { viewport: GeoBounds; cellDegrees: number; limit: number },
): Promise<StayGroup[]> {
  const { sql, params } = buildStayCondition(criteria);
  const { south, north, west, east } = viewport;
  const lonOperator = west <= east ? 'AND' : 'OR';
  // No cell crosses longitude 180, so averaging within one is safe.
  const rows = await session.execute(
    `SELECT avg(center_lat), avg(center_lon), count(*), sum(end_ts - start_ts) AS total_ms,
       min(center_lat), min(center_lon), max(center_lat), max(center_lon)
     FROM stays
     WHERE center_lat BETWEEN ? AND ? AND (center_lon >= ? ${lonOperator} center_lon <= ?) AND ${sql}
     GROUP BY CAST((center_lat + 90) / ? AS INTEGER), CAST((center_lon + 180) / ? AS INTEGER)
     ORDER BY total_ms DESC LIMIT ?`,
    [south, north, west, east, ...params, cellDegrees, cellDegrees, limit],
  );
  return rows.map(
    ([lat, lon, stayCount, totalMs, minLat, minLon, maxLat, maxLon]) =>
      ({
        lat,
        lon,
        stayCount,
        totalMs,
        corners: [
          { lat: minLat, lon: minLon },
          { lat: maxLat, lon: maxLon },
        ],
      }) as StayGroup,
  );
}
