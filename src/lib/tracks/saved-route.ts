import { SECOND_MS } from '@/lib/time/durations';
import type { TimeWindow } from '@/lib/time/time-window';

import type { TrackTotals } from './track';

export const MIN_ROUTE_FIX_COUNT = 2;

export function getRouteStats(totals: TrackTotals) {
  return {
    distanceM: totals.distanceMm / 1000,
    movingS: Math.round(totals.movingMs / SECOND_MS),
    elapsedS: Math.round(totals.elapsedMs / SECOND_MS),
    fixCount: totals.fixCount,
  };
}

/** A named time window, with the stats it had when it was saved. */
export type SavedRoute = TimeWindow &
  ReturnType<typeof getRouteStats> & {
    id: number;
    name: string;
    isHistoryRemoved: boolean;
  };

/** A restored route was measured on another phone, whose trigonometry may round differently. */
const DISTANCE_TOLERANCE_M = 0.1;

export function isRouteIntact(route: SavedRoute, totals: TrackTotals): boolean {
  const { fixCount, elapsedS, distanceM } = getRouteStats(totals);
  return (
    fixCount === route.fixCount &&
    elapsedS === route.elapsedS &&
    Math.abs(distanceM - route.distanceM) <= DISTANCE_TOLERANCE_M
  );
}
