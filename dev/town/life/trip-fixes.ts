import { MINUTE_MS, SECOND_MS } from '@/lib/time/durations';
import type { IncomingFix } from '@/lib/tracks/fix';

import { convertToCoordinates } from '../geometry';
import type { Random } from '../random';
import type { ScheduledTrip } from './schedule';

/** The phone notices motion, and starts GPS, this long after a departure. */
const WAKE_DELAY_MS = 20 * SECOND_MS;
/** GPS stays on for this long after an arrival. */
const STOP_TIMEOUT_MS = 5 * MINUTE_MS;

const SIGNAL_LOSS_PROBABILITY = 0.1;
const SIGNAL_LOSS_MS = 11 * MINUTE_MS;

const SPEED_CYCLE_MS = 3 * MINUTE_MS;
const SPEED_VARIATION = { walk: 0.12, cycle: 0.3, drive: 0.55 };

/** GPS error drifts: each fix keeps this fraction of the previous error. */
const ERROR_CORRELATION = 0.8;
const ERROR_STEP_M = 1.6;

/** Speed oscillates around its mean in whole cycles, so the trip still ends on time. */
function computeProgress(trip: ScheduledTrip, timestamp: number) {
  const { lengthM } = trip.path;
  if (timestamp > trip.endTs) {
    return { distanceM: lengthM, speedMps: 0 };
  }
  const durationMs = trip.endTs - trip.startTs;
  const fraction = (timestamp - trip.startTs) / durationMs;
  const totalRadians = 2 * Math.PI * Math.ceil(durationMs / SPEED_CYCLE_MS);
  const phase = fraction * totalRadians;
  const variation = SPEED_VARIATION[trip.transport];
  const meanSpeedMps = lengthM / (durationMs / SECOND_MS);
  return {
    distanceM:
      lengthM * (fraction - (variation * Math.sin(phase)) / totalRadians),
    speedMps: meanSpeedMps * (1 - variation * Math.cos(phase)),
  };
}

function listFixTimes(trip: ScheduledTrip, intervalMs: number, random: Random) {
  const timestamps: number[] = [];
  const lastTs = trip.endTs + STOP_TIMEOUT_MS;
  for (let ts = trip.startTs + WAKE_DELAY_MS; ts <= lastTs; ts += intervalMs) {
    timestamps.push(ts);
  }

  const canLoseSignal =
    !trip.routeName && trip.endTs - trip.startTs > 1.6 * SIGNAL_LOSS_MS;
  if (!canLoseSignal || !random.drawBoolean(SIGNAL_LOSS_PROBABILITY)) {
    return timestamps;
  }
  const middleTs = (trip.startTs + trip.endTs) / 2;
  return timestamps.filter(ts => Math.abs(ts - middleTs) > SIGNAL_LOSS_MS / 2);
}

/** The fixes that a phone reports from waking at the origin until resting at the destination. */
export function sampleTripFixes(
  trip: ScheduledTrip,
  { intervalMs, utcOffsetMin }: { intervalMs: number; utcOffsetMin: number },
  random: Random,
): IncomingFix[] {
  const driftError = (errorM: number) =>
    errorM * ERROR_CORRELATION + random.drawNumber(-ERROR_STEP_M, ERROR_STEP_M);
  let error = { x: 0, y: 0 };

  return listFixTimes(trip, intervalMs, random).map((timestamp, index) => {
    const { distanceM, speedMps } = computeProgress(trip, timestamp);
    const { x, y } = trip.path.getPointAt(distanceM);
    error = { x: driftError(error.x), y: driftError(error.y) };
    const { lat, lon } = convertToCoordinates({
      x: x + error.x,
      y: y + error.y,
    });
    return {
      kind: 'point',
      lat,
      lon,
      arrivedTs: timestamp,
      timestamp,
      utcOffsetMin,
      accuracyM: Math.round(random.drawNumber(4, 16)),
      speedMps: Math.round(speedMps * 100) / 100,
      altitudeM: Math.round(12 + Math.abs(y) / 80),
      source: 'bg',
      mark: index === 0 ? 'rest' : null,
    };
  });
}
