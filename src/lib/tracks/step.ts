// A step runs from one fix's timestamp to the next fix's arrivedTs. Distances are
// whole millimetres, so mm / ms is m/s and the inclusive limits compare exactly.
import type { Coordinates } from '@/lib/geo/coordinates';
import { measureDistanceM } from '@/lib/geo/distance';
import { MINUTE_MS } from '@/lib/time/durations';

import type { Fix } from './fix';

export const MAX_STEP_MS = 10 * MINUTE_MS;
export const MAX_SPEED_MPS = 70;
export const MIN_MOVING_SPEED_MPS = 0.5;

export function measureDistanceMm(from: Coordinates, to: Coordinates): number {
  return Math.round(measureDistanceM(from, to) * 1000);
}

/** The length of the step, or null if a break, a gap or a jump separates the fixes. */
export function measureStepMm(from: Fix, to: Fix): number | null {
  const durationMs = to.arrivedTs - from.timestamp;
  if (to.startsSegment || durationMs > MAX_STEP_MS) {
    return null;
  }
  const distanceMm = measureDistanceMm(from, to);
  // Stored neighbours can imply a jump where an import ends just before older data.
  return distanceMm > MAX_SPEED_MPS * durationMs ? null : distanceMm;
}

export function sumSteps(fixes: Fix[]) {
  let distanceMm = 0;
  let movingMs = 0;
  for (let index = 1; index < fixes.length; index++) {
    const from = fixes[index - 1]!;
    const to = fixes[index]!;
    const stepMm = measureStepMm(from, to);
    if (stepMm !== null) {
      const durationMs = to.arrivedTs - from.timestamp;
      distanceMm += stepMm;
      movingMs += stepMm >= MIN_MOVING_SPEED_MPS * durationMs ? durationMs : 0;
    }
  }
  return { distanceMm, movingMs };
}
