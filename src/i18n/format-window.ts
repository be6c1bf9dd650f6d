import {
  type CalendarDay,
  getCalendarDayAtOffset,
} from '@/lib/time/calendar-day';
import { DAY_MS } from '@/lib/time/durations';
import { formatLocalTime } from '@/lib/time/local-time';
import { formatHourMinute } from '@/lib/time/time-of-day';
import type { TimeWindow, WindowOffsets } from '@/lib/time/time-window';

import { formatDayWithWeekday } from './format';

/** Beyond this, a weekday alone would not identify the last day. */
const MAX_WEEKDAY_ONLY_MS = 6 * DAY_MS;

/** "Tue, 5 Jan · 12:06–12:52". An end on another day names that day. */
export function formatDatedWindow(
  { startTs, endTs }: TimeWindow,
  utcOffsetsMin: WindowOffsets,
  today: CalendarDay,
): string {
  const firstDay = getCalendarDayAtOffset(startTs, utcOffsetsMin.startTs);
  const lastDay = getCalendarDayAtOffset(endTs, utcOffsetsMin.endTs);
  const start = `${formatDayWithWeekday(firstDay, today)} · ${formatHourMinute(startTs, utcOffsetsMin.startTs)}`;
  const endTime = formatHourMinute(endTs, utcOffsetsMin.endTs);
  if (firstDay === lastDay) {
    return `${start}–${endTime}`;
  }
  const endDay =
    endTs - startTs < MAX_WEEKDAY_ONLY_MS
      ? formatLocalTime(endTs, utcOffsetsMin.endTs, 'EEE')
      : formatDayWithWeekday(lastDay, today);
  return `${start} – ${endDay}\u00a0${endTime}`;
}

/** Each end of window at its own offset. pattern is a date-fns format string. */
export function formatWindowEdges(
  window: TimeWindow,
  utcOffsetsMin: WindowOffsets,
  pattern: string,
) {
  return {
    startTs: formatLocalTime(window.startTs, utcOffsetsMin.startTs, pattern),
    endTs: formatLocalTime(window.endTs, utcOffsetsMin.endTs, pattern),
  };
}
