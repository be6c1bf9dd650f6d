import simplify from 'simplify-js';

import { RADIANS_PER_DEGREE, wrapLongitude } from '@/lib/geo/coordinates';
import { METRES_PER_DEGREE } from '@/lib/geo/distance';

import { countVertices } from './segments';
import type { TrackSegment } from './track';

export const LINE_TOLERANCES_M = { fine: 10, medium: 50, coarse: 250 };

export type LineDetail = keyof typeof LINE_TOLERANCES_M;

type ProjectedVertex = { x: number; y: number; index: number };

/** Metres east and north; longitude is accumulated so that 180 is no edge. */
function projectSegment(segment: TrackSegment): ProjectedVertex[] {
  const origin = segment[0]!;
  const metresPerLon =
    METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  let previousLon = origin.lon;
  let x = 0;
  return segment.map(({ lat, lon }, index) => {
    x += wrapLongitude(lon - previousLon) * metresPerLon;
    previousLon = lon;
    return { x, y: lat * METRES_PER_DEGREE, index };
  });
}

/** Weighted by distance, so a wait does not change the colour of the road after it. */
function computeMeanSpeed(
  segment: TrackSegment,
  fromIndex: number,
  toIndex: number,
) {
  let weightedSum = 0;
  let totalMm = 0;
  for (let index = fromIndex + 1; index <= toIndex; index++) {
    const { speedMps, arrivedTs } = segment[index]!;
    const stepMm = speedMps * (arrivedTs - segment[index - 1]!.timestamp);
    weightedSum += speedMps * stepMm;
    totalMm += stepMm;
  }
  return totalMm > 0 ? weightedSum / totalMm : 0;
}

function simplifySegment(segment: TrackSegment, toleranceM: number) {
  if (segment.length <= 2) {
    return segment;
  }
  // simplify-js returns a subset of the objects that it receives.
  const kept = simplify(
    projectSegment(segment),
    toleranceM,
  ) as ProjectedVertex[];
  return kept.map(({ index }, keptIndex) => {
    const { lat, lon, arrivedTs, timestamp } = segment[index]!;
    const fromIndex = kept[keptIndex - 1]?.index ?? 0;
    const speedMps = computeMeanSpeed(segment, fromIndex, index);
    return { lat, lon, arrivedTs, timestamp, speedMps };
  });
}

export function simplifySegments(
  segments: TrackSegment[],
  toleranceM: number,
): TrackSegment[] {
  return segments.map(segment => simplifySegment(segment, toleranceM));
}

/** A last resort for a track too dense even when simplified. Every segment keeps its two ends. */
export function limitVertexCount(
  segments: TrackSegment[],
  maxVertexCount: number,
): TrackSegment[] {
  const stride = Math.ceil(countVertices(segments) / maxVertexCount);
  if (stride <= 1) {
    return segments;
  }
  return segments.map(segment =>
    segment.filter(
      (_, index) => index % stride === 0 || index === segment.length - 1,
    ),
  );
}
