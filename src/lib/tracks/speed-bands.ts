import { countVertices } from './segments';
import type { TrackSegment } from './track';

/** Walking, cycling, town driving and faster. The limits are near round numbers in mph too. */
export const SPEED_BANDS = [
  { color: 'speed-1', minKmh: 0 },
  { color: 'speed-2', minKmh: 8 },
  { color: 'speed-3', minKmh: 24 },
  { color: 'speed-4', minKmh: 65 },
] as const;

const KMH_PER_MPS = 3.6;

/** Each run is a native polyline, so their number is bounded. */
const MAX_RUN_COUNT = 300;

type SpeedRun = {
  color: (typeof SPEED_BANDS)[number]['color'];
  points: TrackSegment;
};

function getSpeedColor(speedMps: number) {
  const reachedBands = SPEED_BANDS.filter(
    band => speedMps * KMH_PER_MPS >= band.minKmh,
  );
  return reachedBands.at(-1)!.color;
}

function splitSegment(segment: TrackSegment, minStepCount: number): SpeedRun[] {
  const runs: SpeedRun[] = [];
  for (let index = 1; index < segment.length; index++) {
    const vertex = segment[index]!;
    const color = getSpeedColor(vertex.speedMps);
    const run = runs.at(-1);
    if (run && (run.color === color || run.points.length <= minStepCount)) {
      run.points.push(vertex);
    } else {
      runs.push({ color, points: [segment[index - 1]!, vertex] });
    }
  }
  return runs;
}

/** Splits segments into runs of one colour. Neighbouring runs share a vertex. */
export function splitBySpeedBand(segments: TrackSegment[]): SpeedRun[] {
  const exactRuns = segments.flatMap(segment => splitSegment(segment, 1));
  if (exactRuns.length <= MAX_RUN_COUNT) {
    return exactRuns;
  }
  const minStepCount = Math.ceil(countVertices(segments) / MAX_RUN_COUNT);
  return segments.flatMap(segment => splitSegment(segment, minStepCount));
}
