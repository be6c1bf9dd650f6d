import type { Coordinates } from '@/lib/geo/coordinates';

export type StayThresholds = { radiusM: number; minMinutes: number };

export const DEFAULT_STAY_THRESHOLDS: StayThresholds = {
  radiusM: 100,
  minMinutes: 10,
};

/** lat and lon are the centre. startTs is unique, so it is also the id. */
export type Stay = Coordinates & {
  startTs: number;
  endTs: number;
  radiusM: number;
  fixCount: number;
  /** The offset at startTs, in which all of the stay's times are shown. */
  utcOffsetMin: number;
  /** 0 is Sunday. */
  weekday: number;
  status: 'open' | 'closed';
  address: string | null;
  /** The named place that contains the centre. */
  placeId: number | null;
  placeName: string | null;
};
