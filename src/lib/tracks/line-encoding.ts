import polyline from '@mapbox/polyline';

import type { TrackPart } from './segments';
import type { TrackSegment } from './track';

type EncodedSegment = [
  positions: string,
  arrivalOffsetsMs: number[],
  dwellsMs: number[],
  speedsDmps: number[],
];

type EncodedPart = [isContinuation: boolean, segments: EncodedSegment[]];

function encodeSegment(segment: TrackSegment, hourTs: number): EncodedSegment {
  return [
    polyline.encode(segment.map(vertex => [vertex.lat, vertex.lon])),
    segment.map(vertex => vertex.arrivedTs - hourTs),
    segment.map(vertex => vertex.timestamp - vertex.arrivedTs),
    segment.map(vertex => Math.round(vertex.speedMps * 10)),
  ];
}

function decodeSegment(encoded: EncodedSegment, hourTs: number): TrackSegment {
  const [positions, arrivalOffsetsMs, dwellsMs, speedsDmps] = encoded;
  return polyline.decode(positions).map((position, index) => {
    const arrivedTs = hourTs + arrivalOffsetsMs[index]!;
    return {
      lat: position[0],
      lon: position[1],
      arrivedTs,
      timestamp: arrivedTs + dwellsMs[index]!,
      speedMps: speedsDmps[index]! / 10,
    };
  });
}

export function encodeTrackPart(part: TrackPart, hourTs: number): string {
  const segments = part.segments.map(segment => encodeSegment(segment, hourTs));
  return JSON.stringify([part.isContinuation, segments] satisfies EncodedPart);
}

export function decodeTrackPart(json: string, hourTs: number): TrackPart {
  const [isContinuation, segments]: EncodedPart = JSON.parse(json);
  return {
    isContinuation,
    segments: segments.map(segment => decodeSegment(segment, hourTs)),
  };
}
