import {
  type Coordinates,
  interpolateCoordinates,
} from '@/lib/geo/coordinates';
import { MINUTE_MS } from '@/lib/time/durations';
import { clipWindow, type TimeWindow } from '@/lib/time/time-window';

import { MIN_MOVING_SPEED_MPS, measureDistanceMm } from './step';
import type { TrackSegment } from './track';

/** A stay, wait or gap of any length plays as fast as this much travel. */
const MAX_IDLE_COST_MS = 2 * MINUTE_MS;

export type PlaybackFrame = Coordinates & { timestamp: number };

/** costMs is the playback time spent up to this frame, in units of travel time. */
export type Keyframe = PlaybackFrame & { costMs: number };

function getIntervalCostMs(
  interval: TimeWindow,
  isMoving: boolean,
  stay: TimeWindow | undefined,
) {
  const durationMs = interval.endTs - interval.startTs;
  const overlap = stay && clipWindow(stay, interval);
  if (!overlap || overlap.endTs <= overlap.startTs) {
    return isMoving ? durationMs : Math.min(durationMs, MAX_IDLE_COST_MS);
  }
  const stayMs = overlap.endTs - overlap.startTs;
  const stayCostMs = (stayMs / (stay.endTs - stay.startTs)) * MAX_IDLE_COST_MS;
  return durationMs - stayMs + stayCostMs;
}

/** segments must overlap window, and stays be in time order. */
export function createKeyframes(
  segments: TrackSegment[],
  stays: TimeWindow[],
  window: TimeWindow,
): Keyframe[] {
  const keyframes: Keyframe[] = [];
  let stayIndex = 0;

  function appendKeyframe({ lat, lon }: Coordinates, timestamp: number) {
    const previous = keyframes.at(-1) ?? { lat, lon, timestamp, costMs: 0 };
    while ((stays[stayIndex]?.endTs ?? Infinity) <= previous.timestamp) {
      stayIndex++;
    }
    const interval = { startTs: previous.timestamp, endTs: timestamp };
    const isMoving =
      measureDistanceMm(previous, { lat, lon }) >=
      MIN_MOVING_SPEED_MPS * (timestamp - previous.timestamp);
    const costMs =
      previous.costMs + getIntervalCostMs(interval, isMoving, stays[stayIndex]);
    keyframes.push({ lat, lon, timestamp, costMs });
  }

  for (const segment of segments) {
    const lastKeyframe = keyframes.at(-1);
    if (lastKeyframe) {
      // Nothing is known about a gap, so the marker waits and then jumps.
      appendKeyframe(lastKeyframe, segment[0]!.arrivedTs);
    }
    for (const vertex of segment) {
      appendKeyframe(vertex, Math.max(vertex.arrivedTs, window.startTs));
      if (vertex.timestamp > vertex.arrivedTs) {
        appendKeyframe(vertex, Math.min(vertex.timestamp, window.endTs));
      }
    }
  }
  return keyframes;
}

/** progress is from 0 to 1. keyframes must not be empty. */
export function interpolateFrame(
  keyframes: Keyframe[],
  progress: number,
): PlaybackFrame {
  const costMs = progress * keyframes.at(-1)!.costMs;
  const index = keyframes.findIndex(keyframe => keyframe.costMs > costMs);
  const from = keyframes[index - 1];
  const to = keyframes[index];
  if (!from || !to) {
    return keyframes.at(-1)!;
  }
  const fraction = (costMs - from.costMs) / (to.costMs - from.costMs);
  return {
    ...interpolateCoordinates(from, to, fraction),
    timestamp: from.timestamp + (to.timestamp - from.timestamp) * fraction,
  };
}
