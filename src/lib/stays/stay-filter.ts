import type { Coordinates } from '@/lib/geo/coordinates';
import type { CalendarRange } from '@/lib/time/calendar-day';
import type { DatePreset } from '@/lib/time/date-presets';

export const AREA_RADIUS_RANGE_M = { min: 50, max: 1000 };
export const MIN_MINUTES_RANGE = { min: 0, max: 10_080 };

export type StayFilter = {
  pin: Coordinates | null;
  radiusM: number;
  addressQuery: string;
  /** A preset is stored by name, so "this week" moves with the calendar. Null is all time. */
  dates: DatePreset | CalendarRange | null;
  /** Minutes since local midnight. Equal values mean all day; from > to wraps midnight. */
  fromMinute: number;
  toMinute: number;
  /** 0 is Sunday. Empty means every day. */
  weekdays: number[];
  minMinutes: number;
  excludesNamedPlaces: boolean;
  /** Match stays that overlap the time window, not only those that start in it. */
  matchesOverlap: boolean;
};

/** A filter whose date preset has been resolved. */
export type StayCriteria = Omit<StayFilter, 'dates'> & {
  dates: CalendarRange | null;
};

export const EMPTY_STAY_FILTER: StayCriteria = {
  pin: null,
  radiusM: 200,
  addressQuery: '',
  dates: null,
  fromMinute: 0,
  toMinute: 0,
  weekdays: [],
  minMinutes: 0,
  excludesNamedPlaces: false,
  matchesOverlap: false,
};

export function hasActiveConditions(filter: StayFilter): boolean {
  return (
    filter.pin !== null ||
    filter.addressQuery.trim() !== '' ||
    filter.dates !== null ||
    filter.fromMinute !== filter.toMinute ||
    filter.weekdays.length > 0 ||
    filter.minMinutes > 0 ||
    filter.excludesNamedPlaces
  );
}
