import { readNewestFix } from '@/db/fixes';
import { hasValidCoordinates } from '@/lib/geo/coordinates';
import { getUtcOffsetMin } from '@/lib/time/local-time';
import type { QueuedPosition } from '@/services/position-source';
import { createTimeResolver } from '@/transfer/values/time-resolver';

import type { HistoryContext } from '../history-context';

/**
 * A position takes the phone's offset. It may have been queued before the phone
 * changed zone, so one that lies in the newest stored fix's zone keeps that offset.
 */
export async function createOffsetResolver({
  clock,
  database,
}: HistoryContext) {
  const timeZone = clock.getTimeZone();
  const previousOffsetMin = (await readNewestFix(database))?.utcOffsetMin;
  const resolveTime = createTimeResolver(timeZone);

  return (position: QueuedPosition): number => {
    const phoneOffsetMin = getUtcOffsetMin(position.timestamp, timeZone);
    if (
      phoneOffsetMin === previousOffsetMin ||
      !hasValidCoordinates(position)
    ) {
      return phoneOffsetMin;
    }
    const { utcOffsetMin } = resolveTime(
      { wallClockMs: position.timestamp, utcOffsetMin: 0 },
      position,
    );
    return utcOffsetMin === previousOffsetMin ? utcOffsetMin : phoneOffsetMin;
  };
}
