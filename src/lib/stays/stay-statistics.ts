import type { Coordinates } from '@/lib/geo/coordinates';

import type { DescribedPosition } from './place-label';

export type StayAggregate = { stayCount: number; totalMs: number };

export type StaySummary = StayAggregate & {
  /** A tie goes to the weekday with more hours. Null with no stays. */
  mostCommonWeekday: number | null;
};

/** Milliseconds spent in each hour of the week, at index weekday * 24 + hour. */
export type PatternGrid = number[];

export type RankedPlace = DescribedPosition &
  StayAggregate & { lastStartTs: number; lastUtcOffsetMin: number };

export type StayGroup = Coordinates &
  StayAggregate & {
    /** Points whose bounding box holds every stay of the group. */
    corners: Coordinates[];
  };
