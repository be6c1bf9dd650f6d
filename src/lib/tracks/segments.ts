import type { Fix } from './fix';
import { measureStepMm } from './step';
import type { TrackSegment } from './track';

/** Part of a track. Its first segment may continue the last one of the part before. */
export type TrackPart = { isContinuation: boolean; segments: TrackSegment[] };

/** Splits fixes at every break and gap. */
export function splitIntoSegments(fixes: Fix[]): TrackSegment[] {
  const segments: TrackSegment[] = [];
  let segment: TrackSegment = [];
  let previousFix: Fix | null = null;
  for (const fix of fixes) {
    const { lat, lon, arrivedTs, timestamp } = fix;
    const vertex = { lat, lon, arrivedTs, timestamp, speedMps: 0 };
    const stepMm = previousFix && measureStepMm(previousFix, fix);
    if (previousFix === null || stepMm === null) {
      segment = [];
      segments.push(segment);
    } else if (stepMm > 0) {
      vertex.speedMps = stepMm / (arrivedTs - previousFix.timestamp);
    }
    segment.push(vertex);
    previousFix = fix;
  }
  return segments;
}

/** Removes the first vertex, which belongs to the part before. */
export function detachFirstVertex([
  firstSegment = [],
  ...laterSegments
]: TrackSegment[]): TrackPart {
  return firstSegment.length > 1
    ? {
        isContinuation: true,
        segments: [firstSegment.slice(1), ...laterSegments],
      }
    : { isContinuation: false, segments: laterSegments };
}

/** Each part is one simplified hour. Takes ownership of the parts' arrays. */
export function joinTrackParts(parts: TrackPart[]): TrackSegment[] {
  const joinedSegments: TrackSegment[] = [];
  let lastSegment: TrackSegment | undefined;
  for (const { isContinuation, segments } of parts) {
    for (const segment of segments) {
      if (lastSegment && isContinuation && segment === segments[0]) {
        lastSegment.push(...segment);
      } else {
        joinedSegments.push(segment);
        lastSegment = segment;
      }
    }
  }
  return joinedSegments;
}

export function countVertices(segments: TrackSegment[]): number {
  return segments.reduce((count, segment) => count + segment.length, 0);
}

/** Leaves out isolated fixes, which draw nothing and may lie far from the rest. */
export function listLineVertices(segments: TrackSegment[]): TrackSegment {
  return segments.filter(isLine).flat();
}

export function isLine(segment: TrackSegment): boolean {
  return segment.length > 1;
}
