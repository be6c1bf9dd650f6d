import type { TimeWindow } from '@/lib/time/time-window';

import type { SqlSession } from './database';
import { measureWindow } from './tracks';

/** What is stored in window. Routes whose history is already removed are not counted. */
export async function countStoredData(session: SqlSession, window: TimeWindow) {
  const { fixCount, extent } = await measureWindow(session, window);
  const [row] = await session.execute(
    `SELECT
       (SELECT count(*) FROM stays WHERE end_ts > ? AND start_ts < ?),
       (SELECT count(*) FROM saved_routes
        WHERE end_ts >= ? AND start_ts <= ? AND NOT is_history_removed)`,
    [window.startTs, window.endTs, window.startTs, window.endTs],
  );
  const [stayCount, routeCount] = row as [number, number];
  return { fixCount, stayCount, routeCount, extent };
}
