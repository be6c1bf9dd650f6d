import { interpolateCoordinates } from '@/lib/geo/coordinates';
import { getWindowFraction } from '@/lib/progress';
import type { TimeWindow } from '@/lib/time/time-window';

import type { TrackSegment } from './track';

/** Both halves hold the point reached at timestamp, interpolated if it lies between two vertices. */
function cutSegment(
  segment: TrackSegment,
  timestamp: number,
): [before: TrackSegment, after: TrackSegment] {
  const index = segment.findIndex(vertex => vertex.timestamp >= timestamp);
  const from = segment[index - 1];
  const to = segment[index];
  if (!to) {
    return [segment, []];
  }
  if (to.arrivedTs <= timestamp) {
    return [segment.slice(0, index + 1), segment.slice(index)];
  }
  if (!from) {
    return [[], segment];
  }
  const fraction = getWindowFraction(
    { startTs: from.timestamp, endTs: to.arrivedTs },
    timestamp,
  );
  const vertex = {
    ...to,
    ...interpolateCoordinates(from, to, fraction),
    arrivedTs: timestamp,
    timestamp,
  };
  return [
    [...segment.slice(0, index), vertex],
    [vertex, ...segment.slice(index)],
  ];
}

/** Separates the parts of a drawn line that lie inside and outside window. */
export function splitAtWindow(segments: TrackSegment[], window: TimeWindow) {
  const inside: TrackSegment[] = [];
  const outside: TrackSegment[] = [];
  for (const segment of segments) {
    const [before, remainder] = cutSegment(segment, window.startTs);
    const [selected, after] = cutSegment(remainder, window.endTs);
    inside.push(selected);
    outside.push(before, after);
  }
  const isNonEmpty = (segment: TrackSegment) => segment.length > 0;
  return {
    inside: inside.filter(isNonEmpty),
    outside: outside.filter(isNonEmpty),
  };
}
