import type { SqlSession } from '@/db/database';
import { readFirstOverlappingFix, readStoredFixes } from '@/db/fixes';
import { getWindowFraction } from '@/lib/progress';
import type { TimeWindow } from '@/lib/time/time-window';

const FIXES_PER_PAGE = 1500;

/** Yields the fixes that overlap window, oldest first, with the fraction of it covered. */
export async function* readFixPages(session: SqlSession, window: TimeWindow) {
  const firstFix = await readFirstOverlappingFix(session, window);
  let startTs = firstFix?.arrivedTs ?? window.startTs;
  while (true) {
    const page = { startTs, endTs: window.endTs };
    const fixes = await readStoredFixes(session, page, FIXES_PER_PAGE);
    const lastFix = fixes.at(-1);
    if (!lastFix) {
      return;
    }
    yield { fixes, fraction: getWindowFraction(window, lastFix.timestamp) };
    startTs = lastFix.arrivedTs + 1;
  }
}
