import type { Stay } from '@/lib/stays/stay';
import {
  clipWindow,
  createUniformOffsets,
  type TimeWindow,
  type WindowOffsets,
} from '@/lib/time/time-window';

import type { Fix } from './fix';
import { measureDistanceMm, measureStepMm } from './step';

export type TimelineItem = TimeWindow & { utcOffsetsMin: WindowOffsets } & (
    | { kind: 'stay'; stay: Stay }
    | { kind: 'trip'; distanceMm: number }
    // The straight line across the gap, which counts toward no total.
    | { kind: 'gap'; distanceMm: number }
  );

/** Items are consecutive. Trip distances plus withinStaysMm equal the window's distance. */
export type Timeline = { items: TimelineItem[]; withinStaysMm: number };

type Interval = Exclude<TimelineItem, { kind: 'stay' }>;

/** Extends the last item if it is of the same kind. */
function appendInterval(items: TimelineItem[], interval: Interval) {
  const lastItem = items.at(-1);
  if (lastItem?.kind === interval.kind) {
    lastItem.endTs = interval.endTs;
    lastItem.utcOffsetsMin.endTs = interval.utcOffsetsMin.endTs;
    lastItem.distanceMm += interval.distanceMm;
  } else if (interval.endTs > interval.startTs) {
    items.push(interval);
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

    if (previousFix) {
      const stepMm = measureStepMm(previousFix, fix);
      if (stay && stay === previousStay) {
        withinStaysMm += stepMm ?? 0;
      } else {
        appendInterval(items, {
          kind: stepMm === null ? 'gap' : 'trip',
          startTs: previousFix.timestamp,
          endTs: fix.arrivedTs,
          utcOffsetsMin: {
            // The clocks may have changed since previousFix arrived, but not during one step.
            startTs: (stepMm === null ? previousFix : fix).utcOffsetMin,
            endTs: fix.utcOffsetMin,
          },
          distanceMm: stepMm ?? measureDistanceMm(previousFix, fix),
        });
      }
    }

    if (!stay) {
      const { arrivedTs: startTs, timestamp: endTs, utcOffsetMin } = fix;
      appendInterval(items, {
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
