/** Epoch milliseconds; both ends are inclusive. */
export type TimeWindow = { startTs: number; endTs: number };

export const UNBOUNDED_WINDOW: TimeWindow = {
  startTs: 0,
  endTs: Date.UTC(9999, 0),
};

export function doWindowsOverlap(a: TimeWindow, b: TimeWindow): boolean {
  return a.startTs <= b.endTs && b.startTs <= a.endTs;
}

export function clipWindow(window: TimeWindow, bounds: TimeWindow): TimeWindow {
  return {
    startTs: Math.max(window.startTs, bounds.startTs),
    endTs: Math.min(window.endTs, bounds.endTs),
  };
}

export function areWindowsEqual(a: TimeWindow, b: TimeWindow): boolean {
  return a.startTs === b.startTs && a.endTs === b.endTs;
}

/** The UTC offset in minutes at each end of a window. */
export type WindowOffsets = Record<keyof TimeWindow, number>;

export function createUniformOffsets(utcOffsetMin: number): WindowOffsets {
  return { startTs: utcOffsetMin, endTs: utcOffsetMin };
}
