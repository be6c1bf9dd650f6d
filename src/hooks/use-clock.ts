import { createContext, use, useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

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
    function refreshValue() {
      const newValue = readValue(clock);
      setValue(oldValue => (shallow(oldValue, newValue) ? oldValue : newValue));
    }
    refreshValue();
    const intervalId = setInterval(refreshValue, intervalMs);
    return () => clearInterval(intervalId);
  }, [clock, intervalMs, isForeground, readValue]);

  return value;
}

const readTime = (clock: Clock) => clock.getTime();

function readCalendar(clock: Clock) {
  const timeZone = clock.getTimeZone();
  return { timeZone, today: getCalendarDay(clock.getTime(), timeZone) };
}

export const useCurrentTime = () => useClockValue(readTime, SECOND_MS);

/** Read once for the whole app, because asking for the time zone is slow on a phone. */
export function useCalendarPolling() {
  return useClockValue(readCalendar, DAY_POLL_INTERVAL_MS);
}

export const CalendarContext = createContext<ReturnType<
  typeof useCalendarPolling
> | null>(null);

export const useTimeZone = () => use(CalendarContext)!.timeZone;
export const useToday = () => use(CalendarContext)!.today;
