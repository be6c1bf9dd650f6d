import type { Stay } from '@/lib/stays/stay';
import type { StayCriteria } from '@/lib/stays/stay-filter';
import type { RankedPlace, StaySummary } from '@/lib/stays/stay-statistics';
import { UNBOUNDED_WINDOW } from '@/lib/time/time-window';

import type { SqlSession } from './database';
import { buildStayCondition } from './stay-conditions';
import { selectStays } from './stays';

/** One page, newest first: the matches older than lastStay, or the newest ones. */
export function searchStays(
  session: SqlSession,
  criteria: StayCriteria,
  lastStay: Stay | null,
  limit: number,
) {
  const { sql, params } = buildStayCondition(criteria);
  const beforeTs = lastStay?.startTs ?? UNBOUNDED_WINDOW.endTs;
  return selectStays(
    session,
    `WHERE start_ts < ? AND ${sql} ORDER BY start_ts DESC LIMIT ?`,
    [beforeTs, ...params, limit],
  );
}

export async function summarizeStays(
  session: SqlSession,
  criteria: StayCriteria,
): Promise<StaySummary> {
  const { sql, params } = buildStayCondition(criteria);
  const rows = (await session.execute(
    `SELECT weekday, count(*) AS stay_count, sum(end_ts - start_ts) AS total_ms
     FROM stays WHERE ${sql}
     GROUP BY weekday ORDER BY stay_count DESC, total_ms DESC, weekday`,
    params,
  )) as [weekday: number, stayCount: number, totalMs: number][];
  return {
    stayCount: rows.reduce((sum, [, stayCount]) => sum + stayCount, 0),
    totalMs: rows.reduce((sum, [, , totalMs]) => sum + totalMs, 0),
    mostCommonWeekday: rows[0]?.[0] ?? null,
  };
}

/** The stays that meet every condition but location and have no address to match. */
export async function countStaysWithoutAddress(
  session: SqlSession,
  criteria: StayCriteria,
) {
  const { sql, params } = buildStayCondition({
    ...criteria,
    addressQuery: '',
    pin: null,
  });
  const [row] = await session.execute(
    `SELECT count(*) FROM stays WHERE address IS NULL AND ${sql}`,
    params,
  );
  return Number(row?.[0]);
}

/** Groups stays by named place, else by address, else by a cell of about 100 m. Most hours first. */
export async function rankPlaces(
  session: SqlSession,
  criteria: StayCriteria,
  page: { offset: number; limit: number },
): Promise<RankedPlace[]> {
  const { sql, params } = buildStayCondition(criteria);
  // With max(), SQLite takes the ungrouped columns from the group's newest stay.
  const rows = await session.execute(
    `SELECT count(*), sum(end_ts - start_ts) AS total_ms, max(start_ts) AS last_start_ts,
       utc_offset_min, center_lat, center_lon, address,
       (SELECT name FROM places WHERE id = place_id)
     FROM stays WHERE ${sql}
     GROUP BY coalesce(place_id, address, printf('%.3f,%.3f', center_lat, center_lon))
     ORDER BY total_ms DESC, last_start_ts DESC LIMIT ? OFFSET ?`,
    [...params, page.limit, page.offset],
  );
  return rows.map(
    ([
      stayCount,
      totalMs,
      lastStartTs,
      lastUtcOffsetMin,
      lat,
      lon,
      address,
      placeName,
    ]) =>
      ({
        stayCount,
        totalMs,
        lastStartTs,
        lastUtcOffsetMin,
        lat,
        lon,
        address,
        placeName,
      }) as RankedPlace,
  );
}
