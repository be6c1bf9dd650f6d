import { SECOND_MS } from '@/lib/time/durations';
import type { Clock } from '@/services/clock';

/** Constructing a formatter calls into the platform, which is too slow for every render. */
const TIME_ZONE_CACHE_MS = SECOND_MS;

export function createPhoneClock(
  intl: Pick<typeof Intl, 'DateTimeFormat'>,
): Clock {
  let cache = { timeZone: '', readTs: -Infinity };
  return {
    getTime: () => Date.now(),
    // After travel, Hermes keeps the old zone in Date until the process restarts.
    // A new formatter reads the zone from the operating system.
    getTimeZone() {
      const nowTs = Date.now();
      if (Math.abs(nowTs - cache.readTs) >= TIME_ZONE_CACHE_MS) {
        const { timeZone } = new intl.DateTimeFormat().resolvedOptions();
        cache = { timeZone, readTs: nowTs };
      }
      return cache.timeZone;
    },
  };
}
