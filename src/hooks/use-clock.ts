import { createContext, use, useEffect, useState } from 'react';

import { getCalendarDay } from '@/lib/time/calendar-day';
import { SECOND_MS } from '@/lib/time/durations';
import type { Clock } from '@/services/clock';

import { useDeviceFlag } from './use-device-flag';
import { useRuntime } from './use-runtime';

const DAY_POLL_INTERVAL_MS = 5 * SECOND_MS;

/** Polls, because midnight, travel and a clock change send no event. */
function useClockValue<Value>(
  readValue: (clock: Clock) => Value,
  intervalMs: number,
) {
  const { clock } = useRuntime().services;
  const isForeground = useDeviceFlag('isForeground');
  const [value, setValue] = useState(() => readValue(clock));

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    const refreshValue = () => setValue(readValue(clock));
    refreshValue();
    const intervalId = setInterval(refreshValue, intervalMs);
    return () => clearInterval(intervalId);
  }, [clock, intervalMs, isForeground, readValue]);

  return value;
}

const readTime = (clock: Clock) => clock.getTime();
const readTimeZone = (clock: Clock) => clock.getTimeZone();
const readToday = (clock: Clock) =>
  getCalendarDay(clock.getTime(), clock.getTimeZone());

export const useCurrentTime = () => useClockValue(readTime, SECOND_MS);

/** Read once for the whole app, because asking for the time zone is slow on a phone. */
export function useCalendarPolling() {
  const timeZone = useClockValue(readTimeZone, DAY_POLL_INTERVAL_MS);
  const today = useClockValue(readToday, DAY_POLL_INTERVAL_MS);
  return { timeZone, today };
}

export const CalendarContext = createContext<ReturnType<
  typeof useCalendarPolling
> | null>(null);

export const useTimeZone = () => use(CalendarContext)!.timeZone;
export const useToday = () => use(CalendarContext)!.today;
