// Wall-clock time at a stored UTC offset, independent of the phone's current zone.
import { tzOffset } from '@date-fns/tz';
import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';

import { MINUTE_MS } from './durations';

export function getUtcOffsetMin(timestamp: number, timeZone: string): number {
  return Math.round(tzOffset(timeZone, new Date(timestamp)));
}

/** A date whose getters return the wall-clock fields at utcOffsetMin. */
export function getWallClockDate(timestamp: number, utcOffsetMin: number) {
  return new UTCDate(timestamp + utcOffsetMin * MINUTE_MS);
}

/** pattern is a date-fns format string. */
export function formatLocalTime(
  timestamp: number,
  utcOffsetMin: number,
  pattern: string,
): string {
  return format(getWallClockDate(timestamp, utcOffsetMin), pattern);
}
