import {
  formatCalendarRange,
  formatTimeSpan,
  formatWeekday,
} from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import type { StayFilter } from '@/lib/stays/stay-filter';
import type { CalendarDay } from '@/lib/time/calendar-day';
import { MINUTE_MS } from '@/lib/time/durations';
import {
  formatMinuteOfDay,
  WEEKDAYS_FROM_MONDAY,
} from '@/lib/time/time-of-day';

export function formatDateFilter(
  dates: StayFilter['dates'],
  today: CalendarDay,
): string {
  if (dates === null) {
    return i18n.t('stays.dates.allTime');
  }
  return typeof dates === 'string'
    ? i18n.t(`stays.dates.${dates}`)
    : formatCalendarRange(dates, today);
}

export function formatTimeFilter(fromMinute: number, toMinute: number): string {
  return fromMinute === toMinute
    ? i18n.t('stays.time.any')
    : `${formatMinuteOfDay(fromMinute)}–${formatMinuteOfDay(toMinute)}`;
}

/** "Tuesday", "Mon–Fri" or "Mon, Wed". */
export function formatWeekdayFilter(weekdays: number[]): string {
  const days = WEEKDAYS_FROM_MONDAY.filter(weekday =>
    weekdays.includes(weekday),
  );
  if (days.length === 0) {
    return i18n.t('stays.weekdays.any');
  }
  const names = days.map(weekday =>
    formatWeekday(weekday, days.length === 1 ? 'long' : 'short'),
  );
  const isRun =
    days.length > 2 && WEEKDAYS_FROM_MONDAY.join().includes(days.join());
  return isRun ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

export function formatDurationFilter(minMinutes: number): string {
  return minMinutes > 0
    ? i18n.t('stays.duration.atLeast', {
        duration: formatTimeSpan(minMinutes * MINUTE_MS),
      })
    : i18n.t('stays.duration.any');
}
