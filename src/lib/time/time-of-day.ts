import { MINUTE_MS, MINUTES_PER_DAY } from './durations';
import { formatLocalTime } from './local-time';

/** In display order. 0 is Sunday. */
export const WORKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND_DAYS = [6, 0];
export const WEEKDAYS_FROM_MONDAY = [...WORKDAYS, ...WEEKEND_DAYS];

const TIME_OF_DAY = /^(\d{1,2}?)[:.h ]?(\d\d)?\s*(am|pm)?$/;

export function formatHourMinute(timestamp: number, utcOffsetMin: number) {
  return formatLocalTime(timestamp, utcOffsetMin, 'HH:mm');
}

export function formatMinuteOfDay(minute: number): string {
  return formatHourMinute(minute * MINUTE_MS, 0);
}

/** Reads "9", "930", "09:30", "9.30" or "9:30 pm" as minutes since midnight; otherwise null. */
export function parseMinuteOfDay(text: string): number | null {
  const match = TIME_OF_DAY.exec(text.normalize('NFKC').trim().toLowerCase());
  if (!match) {
    return null;
  }
  const [, hourText, minuteText = '0', meridiem] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (minute > 59 || (meridiem && (hour < 1 || hour > 12))) {
    return null;
  }
  const hourOfDay = meridiem
    ? (hour % 12) + (meridiem === 'pm' ? 12 : 0)
    : hour;
  const minuteOfDay = hourOfDay * 60 + minute;
  return minuteOfDay <= MINUTES_PER_DAY ? minuteOfDay % MINUTES_PER_DAY : null;
}
