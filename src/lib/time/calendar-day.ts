import { TZDate } from '@date-fns/tz';
import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';

import { getUtcOffsetMin, getWallClockDate } from './local-time';
import type { TimeWindow } from './time-window';

/** A date with no time zone, as `yyyy-MM-dd`. */
export type CalendarDay = string;

/** Both days are inclusive. */
export type CalendarRange = { firstDay: CalendarDay; lastDay: CalendarDay };

export function convertToCalendarDay(date: Date): CalendarDay {
  return format(date, 'yyyy-MM-dd');
}

export function getCalendarDayAtOffset(
  timestamp: number,
  utcOffsetMin: number,
): CalendarDay {
  return convertToCalendarDay(getWallClockDate(timestamp, utcOffsetMin));
}

export function getCalendarDay(
  timestamp: number,
  timeZone: string,
): CalendarDay {
  return getCalendarDayAtOffset(
    timestamp,
    getUtcOffsetMin(timestamp, timeZone),
  );
}

export function addCalendarDays(day: CalendarDay, count: number): CalendarDay {
  return convertToCalendarDay(addDays(new UTCDate(day), count));
}

export function countCalendarDays({ firstDay, lastDay }: CalendarRange) {
  return (
    differenceInCalendarDays(new UTCDate(lastDay), new UTCDate(firstDay)) + 1
  );
}

export function getDayStartTs(day: CalendarDay, timeZone: string): number {
  const date = new UTCDate(day);
  return new TZDate(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    timeZone,
  ).getTime();
}

/** From midnight to midnight in timeZone, so a day can last 23 or 25 hours. */
export function getRangeWindow(
  { firstDay, lastDay }: CalendarRange,
  timeZone: string,
): TimeWindow {
  return {
    startTs: getDayStartTs(firstDay, timeZone),
    endTs: getDayStartTs(addCalendarDays(lastDay, 1), timeZone),
  };
}

export function getDayWindow(day: CalendarDay, timeZone: string): TimeWindow {
  return getRangeWindow({ firstDay: day, lastDay: day }, timeZone);
}

export function listCalendarDays(range: CalendarRange): CalendarDay[] {
  return Array.from({ length: countCalendarDays(range) }, (_, index) =>
    addCalendarDays(range.firstDay, index),
  );
}

/** The month that lies monthOffset months after the one containing day. */
export function getMonthRange(
  day: CalendarDay,
  monthOffset = 0,
): CalendarRange {
  const date = addMonths(new UTCDate(day), monthOffset);
  return {
    firstDay: convertToCalendarDay(startOfMonth(date)),
    lastDay: convertToCalendarDay(endOfMonth(date)),
  };
}

export function createCalendarRange(a: CalendarDay, b = a): CalendarRange {
  return a <= b ? { firstDay: a, lastDay: b } : { firstDay: b, lastDay: a };
}

/** The days that window touches in timeZone. */
export function getWindowRange(
  window: TimeWindow,
  timeZone: string,
): CalendarRange {
  return {
    firstDay: getCalendarDay(window.startTs, timeZone),
    lastDay: getCalendarDay(window.endTs, timeZone),
  };
}
