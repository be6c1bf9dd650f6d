import {
  WEEKDAYS_FROM_MONDAY,
  WEEKEND_DAYS,
  WORKDAYS,
} from '@/lib/time/time-of-day';

export type ArrivalCount = { weekday: number; hour: number; count: number };

/** days is one weekday, a named group of them, or null when arrivals are spread over the week. */
export type UsualArrival = {
  days: number | 'workdays' | 'weekend' | null;
  hour: number;
};

const MIN_ARRIVAL_COUNT = 3;

/** Narrowest first, each with the share of arrivals that it must hold. */
const DAY_PATTERNS: {
  days: UsualArrival['days'];
  weekdays: number[];
  minShare: number;
}[] = [
  ...WEEKDAYS_FROM_MONDAY.map(days => ({
    days,
    weekdays: [days],
    minShare: 0.6,
  })),
  { days: 'weekend', weekdays: WEEKEND_DAYS, minShare: 0.7 },
  { days: 'workdays', weekdays: WORKDAYS, minShare: 0.9 },
  { days: null, weekdays: WEEKDAYS_FROM_MONDAY, minShare: 0 },
];

export function sumArrivals(arrivals: ArrivalCount[]): number {
  return arrivals.reduce((sum, { count }) => sum + count, 0);
}

/** Null when there are too few arrivals to show a pattern. */
export function findUsualArrival(
  arrivals: ArrivalCount[],
): UsualArrival | null {
  const totalCount = sumArrivals(arrivals);
  if (totalCount < MIN_ARRIVAL_COUNT) {
    return null;
  }
  const selectArrivals = (weekdays: number[]) =>
    arrivals.filter(({ weekday }) => weekdays.includes(weekday));
  const pattern = DAY_PATTERNS.find(
    ({ weekdays, minShare }) =>
      sumArrivals(selectArrivals(weekdays)) >= minShare * totalCount,
  )!;

  const countsByHour: number[] = Array(24).fill(0);
  for (const { hour, count } of selectArrivals(pattern.weekdays)) {
    countsByHour[hour]! += count;
  }
  return {
    days: pattern.days,
    hour: countsByHour.indexOf(Math.max(...countsByHour)),
  };
}
