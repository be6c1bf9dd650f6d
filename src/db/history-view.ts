import type { Stay } from '@/lib/stays/stay';
import type { TimeWindow } from '@/lib/time/time-window';
import { isLine } from '@/lib/tracks/segments';
import { createTimeline } from '@/lib/tracks/timeline';

import type { SqlSession } from './database';
import { readFirstOverlappingFix, readFixes } from './fixes';
import { readOverlappingStays } from './stays';
import { readTrack } from './tracks';

export type HistoryView = Awaited<ReturnType<typeof readHistoryView>>;

/** What a map shows of window. */
export async function readHistoryView(session: SqlSession, window: TimeWindow) {
  const { totals, segments } = await readTrack(session, window);
  const stays = (await readOverlappingStays(session, window)).filter(
    stay => stay.endTs > window.startTs && stay.startTs < window.endTs,
  );
  const hasStep = segments.some(isLine);
  const isEmpty = !hasStep && stays.length === 0;
  return { window, totals, segments, stays, isEmpty };
}

export async function readTimeline(
  session: SqlSession,
  window: TimeWindow,
  stays: Stay[],
) {
  const firstFix = await readFirstOverlappingFix(session, window);
  const startTs = firstFix?.arrivedTs ?? window.startTs;
  return createTimeline(
    await readFixes(session, { ...window, startTs }),
    stays,
    window,
  );
}

/** For each pair of consecutive boundaries, whether a fix overlaps the time between them. */
export async function readFixPresence(
  session: SqlSession,
  boundariesTs: number[],
) {
  const rows = await session.execute(
    `SELECT (SELECT max(timestamp - 1, arrived_ts) FROM fixes
             WHERE arrived_ts < value ORDER BY arrived_ts DESC LIMIT 1)
     FROM json_each(?) ORDER BY key`,
    [JSON.stringify(boundariesTs.slice(1))],
  );
  return rows.map(([lastTs], index) => Number(lastTs) >= boundariesTs[index]!);
}
