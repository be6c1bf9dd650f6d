import { UTCDate } from '@date-fns/utc';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { sub } from 'date-fns/sub';

import {
  type CalendarDay,
  type CalendarRange,
  convertToCalendarDay,
} from './calendar-day';

export const DATE_PRESETS = [
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'last90Days',
  'thisYear',
  'lastYear',
] as const;

export type DatePreset = (typeof DATE_PRESETS)[number];

type DatePair = [first: Date, last: Date];

const getWeek = (date: Date): DatePair => [
  startOfISOWeek(date),
  endOfISOWeek(date),
];
const getMonth = (date: Date): DatePair => [
  startOfMonth(date),
  endOfMonth(date),
];
const getYear = (date: Date): DatePair => [startOfYear(date), endOfYear(date)];

const PRESET_RESOLVERS: Record<DatePreset, (today: Date) => DatePair> = {
  thisWeek: getWeek,
  lastWeek: today => getWeek(sub(today, { weeks: 1 })),
  thisMonth: getMonth,
  lastMonth: today => getMonth(sub(today, { months: 1 })),
  last90Days: today => [sub(today, { days: 89 }), today],
  thisYear: getYear,
  lastYear: today => getYear(sub(today, { years: 1 })),
};

export function resolveDatePreset(
  preset: DatePreset,
  today: CalendarDay,
): CalendarRange {
  const [first, last] = PRESET_RESOLVERS[preset](new UTCDate(today));
  return {
    firstDay: convertToCalendarDay(first),
    lastDay: convertToCalendarDay(last),
  };
}
