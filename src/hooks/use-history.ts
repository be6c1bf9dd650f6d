import { useState } from 'react';

import { readFixAtOrBefore } from '@/db/fixes';
import {
  readFixPresence,
  readHistoryView,
  readTimeline,
} from '@/db/history-view';
import { measureWindow } from '@/db/tracks';
import {
  addCalendarDays,
  type CalendarRange,
  getDayStartTs,
  getDayWindow,
  getRangeWindow,
  listCalendarDays,
} from '@/lib/time/calendar-day';
import type { TimeWindow } from '@/lib/time/time-window';

import { useTimeZone } from './use-clock';
import { useDatabaseQuery } from './use-database-query';

export function useHistoryView(window: TimeWindow) {
  return useDatabaseQuery({
    key: ['history-view'],
    topics: ['fixes', 'stays'],
    window,
    read: session => readHistoryView(session, window),
  });
}

export type RangeView = NonNullable<ReturnType<typeof useRangeView>['data']>;

/** The view of range, with a timeline if it is a single day. */
export function useRangeView(range: CalendarRange) {
  const window = getRangeWindow(range, useTimeZone());
  return useDatabaseQuery({
    key: ['range-view'],
    topics: ['fixes', 'stays'],
    window,
    read: async session => {
      const view = await readHistoryView(session, window);
      const isSingleDay = range.firstDay === range.lastDay;
      const timeline = isSingleDay
        ? await readTimeline(session, window, view.stays)
        : null;
      return { ...view, range, timeline };
    },
  });
}

export function useDailyTotals(range: CalendarRange) {
  const timeZone = useTimeZone();
  return useDatabaseQuery({
    key: ['daily-totals'],
    topics: ['fixes'],
    window: getRangeWindow(range, timeZone),
    read: async session => {
      const days = [];
      for (const day of listCalendarDays(range)) {
        days.push({
          day,
          totals: await measureWindow(session, getDayWindow(day, timeZone)),
        });
      }
      return days;
    },
  });
}

export function useDaysWithData(range: CalendarRange) {
  const timeZone = useTimeZone();
  return useDatabaseQuery({
    key: ['days-with-data'],
    topics: ['fixes'],
    window: getRangeWindow(range, timeZone),
    read: async session => {
      const days = listCalendarDays({
        ...range,
        lastDay: addCalendarDays(range.lastDay, 1),
      });
      const boundariesTs = days.map(day => getDayStartTs(day, timeZone));
      const hasFixes = await readFixPresence(session, boundariesTs);
      return days.filter((_, index) => hasFixes[index]);
    },
  });
}

/** Exact totals of a window that is being dragged. One read runs at a time, then the latest window. */
export function useSelectionTotals(selection: TimeWindow | null) {
  const [window, setWindow] = useState(selection);
  const query = useDatabaseQuery({
    key: ['selection-totals'],
    topics: ['fixes'],
    window: window ?? undefined,
    read: async session => window && measureWindow(session, window),
  });
  if (window !== selection && !query.isFetching) {
    setWindow(selection);
  }
  return selection && query.data;
}

/** The UTC offset where the owner was at timestamp. */
export function useRecordedUtcOffset(timestamp: number) {
  return useDatabaseQuery({
    key: ['utc-offset', timestamp],
    topics: [],
    read: async session =>
      (await readFixAtOrBefore(session, timestamp))?.utcOffsetMin ?? null,
  }).data;
}
