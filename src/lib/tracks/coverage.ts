// Stored history takes precedence: an incoming fix only fills time that no segment covers.
import type { TimeWindow } from '@/lib/time/time-window';

import type { Fix, IncomingFix, StoredFix } from './fix';
import { measureStepMm } from './step';

type CoveredWindow = TimeWindow & { lastFix: Fix };

/** The time span of each stored segment, ignoring fixes of the import in progress. */
export function listCoveredWindows(
  storedFixes: StoredFix[],
  importId: number | null,
): CoveredWindow[] {
  const windows: CoveredWindow[] = [];
  let window: CoveredWindow | null = null;
  for (const fix of storedFixes) {
    if (importId !== null && fix.importId === importId) {
      window = null;
    } else if (window && measureStepMm(window.lastFix, fix) !== null) {
      window.endTs = fix.timestamp;
      window.lastFix = fix;
    } else {
      window = { startTs: fix.arrivedTs, endTs: fix.timestamp, lastFix: fix };
      windows.push(window);
    }
  }
  return windows;
}

/** The part of fix that follows previousFix, or null if there is none. */
export function clipFixAfter(
  fix: IncomingFix,
  previousFix: Fix,
): IncomingFix | null {
  // A fix may start at the instant another ends, but arrivedTs must stay unique.
  const minTs = Math.max(previousFix.timestamp, previousFix.arrivedTs + 1);
  if (fix.kind === 'point') {
    return fix.arrivedTs > previousFix.timestamp ? fix : null;
  }
  if (fix.arrivedTs >= minTs) {
    return fix;
  }
  return fix.timestamp > minTs ? { ...fix, arrivedTs: minTs } : null;
}

/** The parts of fix outside windows, which are examined from firstIndex on. */
export function listUncoveredParts(
  fix: IncomingFix,
  windows: CoveredWindow[],
  firstIndex: number,
): IncomingFix[] {
  const parts: IncomingFix[] = [];
  let remainder: IncomingFix | null = fix;
  for (let index = firstIndex; remainder !== null; index++) {
    const window = windows[index];
    if (!window || window.startTs > remainder.timestamp) {
      return [...parts, remainder];
    }
    if (window.startTs > remainder.arrivedTs) {
      parts.push({ ...remainder, timestamp: window.startTs });
    }
    remainder = clipFixAfter({ ...remainder, mark: null }, window.lastFix);
  }
  return parts;
}
