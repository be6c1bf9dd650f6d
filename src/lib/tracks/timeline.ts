import type { Coordinates } from '@/lib/geo/coordinates';
import type { Stay } from '@/lib/stays/stay';
import {
  clipWindow,
  createUniformOffsets,
  type TimeWindow,
  type WindowOffsets,
} from '@/lib/time/time-window';

import type { Fix } from './fix';
import { measureStepMm } from './step';

type ItemTimes = TimeWindow & { utcOffsetsMin: WindowOffsets };
type StayItem = ItemTimes & { kind: 'stay'; stay: Stay };
type TripItem = ItemTimes & { kind: 'trip'; distanceMm: number };
type GapItem = ItemTimes & { kind: 'gap'; from: Coordinates; to: Coordinates };

export type TimelineItem = StayItem | TripItem | GapItem;

/** Items are consecutive. Trip distances plus withinStaysMm equal the window's distance. */
export type Timeline = { items: TimelineItem[]; withinStaysMm: number };

function createStepItem(from: Fix, to: Fix): TripItem | GapItem {
  const window = { startTs: from.timestamp, endTs: to.arrivedTs };
  const distanceMm = measureStepMm(from, to);
  if (distanceMm === null) {
    const utcOffsetsMin = {
      startTs: from.utcOffsetMin,
      endTs: to.utcOffsetMin,
    };
    return { kind: 'gap', ...window, utcOffsetsMin, from, to };
  }
  // The clocks may have changed since `from` arrived, so only `to` has a current offset.
  return {
    kind: 'trip',
    ...window,
    utcOffsetsMin: createUniformOffsets(to.utcOffsetMin),
    distanceMm,
  };
}

/** Extends the last item if it is of the same kind. */
function appendItem(items: TimelineItem[], item: TripItem | GapItem) {
  const lastItem = items.at(-1);
  if (lastItem?.kind !== item.kind) {
    if (item.endTs > item.startTs) {
      items.push(item);
    }
    return;
  }
  lastItem.endTs = item.endTs;
  lastItem.utcOffsetsMin.endTs = item.utcOffsetsMin.endTs;
  if (lastItem.kind === 'trip' && item.kind === 'trip') {
    lastItem.distanceMm += item.distanceMm;
  } else if (lastItem.kind === 'gap' && item.kind === 'gap') {
    lastItem.to = item.to;
  }
}

/** fixes and stays are those that overlap window, oldest first. Items are clipped to window. */
export function createTimeline(
  fixes: Fix[],
  stays: Stay[],
  window: TimeWindow,
): Timeline {
  const items: TimelineItem[] = [];
  let withinStaysMm = 0;
  let stayIndex = 0;
  let previousFix: Fix | null = null;
  let previousStay: Stay | null = null;

  for (const fix of fixes) {
    // A stay can start at the instant the previous one ends, so the later stay wins.
    while ((stays[stayIndex + 1]?.startTs ?? Infinity) <= fix.arrivedTs) {
      stayIndex++;
    }
    const candidate = stays[stayIndex];
    const stay =
      candidate &&
      candidate.startTs <= fix.arrivedTs &&
      fix.timestamp <= candidate.endTs
        ? candidate
        : null;

    if (previousFix && stay && stay === previousStay) {
      withinStaysMm += measureStepMm(previousFix, fix) ?? 0;
    } else if (previousFix) {
      appendItem(items, createStepItem(previousFix, fix));
    }

    if (!stay) {
      const { arrivedTs: startTs, timestamp: endTs, utcOffsetMin } = fix;
      appendItem(items, {
        kind: 'trip',
        startTs,
        endTs,
        utcOffsetsMin: createUniformOffsets(utcOffsetMin),
        distanceMm: 0,
      });
    } else if (stay !== previousStay) {
      const { startTs, endTs, utcOffsetMin } = stay;
      items.push({
        kind: 'stay',
        startTs,
        endTs,
        utcOffsetsMin: createUniformOffsets(utcOffsetMin),
        stay,
      });
    }
    previousFix = fix;
    previousStay = stay;
  }

  const clippedItems = items
    .map(item => ({ ...item, ...clipWindow(item, window) }))
    .filter(item => item.endTs > item.startTs);
  return { items: clippedItems, withinStaysMm };
}
