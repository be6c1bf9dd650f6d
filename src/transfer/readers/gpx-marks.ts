import { estimateTimestamp, type ParsedTime } from '../values/times';
import type { FilePoint } from './reader';

type TimedPoint = FilePoint & { time: ParsedTime };

function hasTime(point: FilePoint): point is TimedPoint {
  return point.time !== null;
}

function haveEqualPositions(
  { position: a }: FilePoint,
  { position: b }: FilePoint,
) {
  return a.lat === b.lat && a.lon === b.lon;
}

/**
 * Marks a segment's earliest point `resume`, and the later of two equal positions in
 * a row `rest`. Points may run newest first, so each is emitted after the next is seen.
 */
export function createSegmentMarker(emitPoint: (point: FilePoint) => void) {
  let previousPoint: TimedPoint | null = null;
  let isNewestFirst: boolean | undefined;

  function markPair(first: TimedPoint, second: TimedPoint) {
    const isReversed =
      estimateTimestamp(second.time) < estimateTimestamp(first.time);
    if (haveEqualPositions(first, second)) {
      (isReversed ? first : second).mark = 'rest';
    }
    if (isNewestFirst === undefined && !isReversed) {
      first.mark = 'resume';
    }
    isNewestFirst ??= isReversed;
  }

  return {
    addPoint(point: FilePoint) {
      if (!hasTime(point)) {
        emitPoint(point);
        return;
      }
      if (previousPoint) {
        markPair(previousPoint, point);
        emitPoint(previousPoint);
      }
      previousPoint = point;
    },

    endSegment() {
      if (previousPoint) {
        const isEarliest = isNewestFirst ?? true;
        emitPoint(
          isEarliest ? { ...previousPoint, mark: 'resume' } : previousPoint,
        );
      }
    },
  };
}
