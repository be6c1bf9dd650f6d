import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { setDay } from 'date-fns/setDay';

import {
  type CalendarDay,
  type CalendarRange,
  getCalendarDay,
} from '@/lib/time/calendar-day';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/durations';

import { i18n } from './i18n';

export type UnitSystem = 'km' | 'mi';

const METRES_PER_UNIT = { km: 1000, mi: 1609.344 };
export const METRES_PER_FOOT = 0.3048;

const countFormat = new Intl.NumberFormat(i18n.language);

export function formatInteger(value: number): string {
  return countFormat.format(Math.round(value));
}

/** Three significant digits, or a whole number from 100 up. */
function formatMagnitude(value: number): string {
  return value < 99.95
    ? value.toFixed(value < 9.995 ? 2 : 1)
    : formatInteger(value);
}

export function formatLength(lengthM: number, units: UnitSystem): string {
  const value = lengthM / METRES_PER_UNIT[units];
  if (units === 'km' && Math.round(lengthM) < 1000) {
    return i18n.t('units.m', { value: Math.round(lengthM) });
  }
  if (units === 'mi' && value < 0.1) {
    return i18n.t('units.ft', { value: Math.round(lengthM / METRES_PER_FOOT) });
  }
  return i18n.t(`units.${units}`, { value: formatMagnitude(value) });
}

/** For a chosen length rather than a measured one: "1 km", not "1.00 km". */
export function formatRadius(radiusM: number, units: UnitSystem): string {
  return formatLength(radiusM, units).replace('.00', '');
}

export function convertSpeed(speedKmh: number, units: UnitSystem): number {
  return Math.round((speedKmh * METRES_PER_UNIT.km) / METRES_PER_UNIT[units]);
}

export function formatTimeSpan(durationMs: number): string {
  const seconds = Math.round(durationMs / SECOND_MS);
  if (seconds > 0 && seconds < 60) {
    return i18n.t('units.seconds', { value: seconds });
  }
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18n.t('units.minutes', { value: minutes });
  }
  if (hours >= 48) {
    return i18n.t(hours % 24 === 0 ? 'units.days' : 'units.daysAndHours', {
      days: Math.floor(hours / 24),
      hours: hours % 24,
    });
  }
  return minutes === 0
    ? i18n.t('units.hours', { value: hours })
    : i18n.t('units.hoursAndMinutes', { hours, minutes });
}

export function formatTotalHours(durationMs: number): string {
  const hours = durationMs / HOUR_MS;
  return i18n.t('units.hours', {
    value: hours < 1000 ? hours.toFixed(1) : formatInteger(hours),
  });
}

export function formatMegabytes(sizeBytes: number): string {
  return i18n.t('units.megabytes', { value: formatMagnitude(sizeBytes / 1e6) });
}

type DatePattern =
  | 'weekdayDay'
  | 'weekdayDayYear'
  | 'day'
  | 'dayYear'
  | 'full'
  | 'month'
  | 'monthYear';

export function formatCalendarDay(
  day: CalendarDay,
  pattern: DatePattern,
): string {
  return format(new UTCDate(day), i18n.t(`datePatterns.${pattern}`));
}

export function formatTimestampDate(
  timestamp: number,
  timeZone: string,
): string {
  return formatCalendarDay(getCalendarDay(timestamp, timeZone), 'dayYear');
}

const haveSameYear = (a: CalendarDay, b: CalendarDay) =>
  a.slice(0, 4) === b.slice(0, 4);

/** "Tue, 5 Jan", with the year unless it is today's. */
export function formatDayWithWeekday(
  day: CalendarDay,
  today: CalendarDay,
): string {
  return formatCalendarDay(
    day,
    haveSameYear(day, today) ? 'weekdayDay' : 'weekdayDayYear',
  );
}

export function formatCalendarRange(
  { firstDay, lastDay }: CalendarRange,
  today: CalendarDay,
): string {
  if (firstDay === lastDay) {
    return formatDayWithWeekday(firstDay, today);
  }
  const isWithinYear = haveSameYear(firstDay, lastDay);
  const isThisYear = isWithinYear && haveSameYear(lastDay, today);
  const last = formatCalendarDay(lastDay, isThisYear ? 'day' : 'dayYear');
  if (isSameMonth(new UTCDate(firstDay), new UTCDate(lastDay))) {
    return `${new UTCDate(firstDay).getDate()}–${last}`;
  }
  return `${formatCalendarDay(firstDay, isWithinYear ? 'day' : 'dayYear')} – ${last}`;
}

const WEEKDAY_PATTERNS = { long: 'EEEE', short: 'EEE', initial: 'EEEEE' };

/** weekday 0 is Sunday. */
export function formatWeekday(
  weekday: number,
  length: keyof typeof WEEKDAY_PATTERNS,
): string {
  return format(setDay(new UTCDate(0), weekday), WEEKDAY_PATTERNS[length]);
}
