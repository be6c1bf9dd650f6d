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
