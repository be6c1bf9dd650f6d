import type { AddressSpan } from '@/lib/stays/address-span';
import { DAY_MS } from '@/lib/time/durations';

import {
  clipFixAfter,
  listCoveredWindows,
  listUncoveredParts,
} from './coverage';
import type { IncomingFix, StoredFix } from './fix';
import {
  createOutcomeCounts,
  filterFix,
  type FilterState,
  type FixFilter,
  type FixOutcome,
  type OutcomeCounts,
} from './fix-filter';

const MIN_FIX_TS = Date.UTC(2000, 0);

export function isPlausibleFixTime(timestamp: number, nowTs: number): boolean {
  return timestamp >= MIN_FIX_TS && timestamp <= nowTs + DAY_MS;
}

export type MergeResult = {
  /** New and extended fixes, in time order. */
  changedFixes: StoredFix[];
  /** The addresses of the visits that were added. */
  addressSpans: AddressSpan[];
  state: FilterState;
  counts: OutcomeCounts;
};

/** Drops the pending mark and held fixes that a kept fix has superseded. */
function getRemainingState(
  filter: FixFilter,
  storedFixes: StoredFix[],
): FilterState {
  const { pendingMark, heldFixes, previousFix, importId } = filter;
  const previousTs = previousFix?.timestamp ?? 0;
  // A dropped fix that is delivered again has already passed on its mark.
  const isMarkPending =
    pendingMark !== null &&
    pendingMark.afterTs >= previousTs &&
    !storedFixes.some(
      fix => fix.importId === importId && fix.timestamp > pendingMark.afterTs,
    );
  return {
    pendingMark: isMarkPending ? pendingMark : null,
    heldFixes: heldFixes.filter(fix => fix.timestamp > previousTs),
  };
}

/**
 * Merges incomingFixes into storedFixes. Both are in time order, and storedFixes
 * reaches from the fix before the batch to the fix after it. A stored fix that
 * is extended is mutated.
 */
export function mergeIncomingFixes(
  incomingFixes: IncomingFix[],
  storedFixes: StoredFix[],
  state: FilterState,
  importId: number | null,
): MergeResult {
  const filter: FixFilter = {
    pendingMark: state.pendingMark,
    heldFixes: state.heldFixes,
    importId,
    previousFix: null,
    changedFixes: [],
    counts: createOutcomeCounts(),
  };
  const addressSpans: AddressSpan[] = [];
  const windows = listCoveredWindows(storedFixes, importId);
  let windowIndex = 0;
  let storedIndex = 0;

  function mergeUncoveredFix(uncoveredFix: IncomingFix): FixOutcome {
    while (
      storedIndex < storedFixes.length &&
      storedFixes[storedIndex]!.arrivedTs <= uncoveredFix.arrivedTs
    ) {
      filter.previousFix = storedFixes[storedIndex++]!;
    }
    const { previousFix } = filter;
    const fix =
      previousFix && uncoveredFix.arrivedTs <= previousFix.timestamp
        ? clipFixAfter(uncoveredFix, previousFix)
        : uncoveredFix;
    if (fix === null) {
      return 'covered';
    }
    const outcome = filterFix(filter, fix);
    if (fix.address && outcome === 'added') {
      const { arrivedTs: startTs, timestamp: endTs, lat, lon, address } = fix;
      addressSpans.push({ startTs, endTs, lat, lon, address, importId });
    }
    return outcome;
  }

  function mergeAmongStoredFixes(fix: IncomingFix): FixOutcome {
    while (
      windowIndex < windows.length &&
      windows[windowIndex]!.endTs < fix.arrivedTs
    ) {
      windowIndex++;
    }
    const parts = listUncoveredParts(fix, windows, windowIndex);
    return parts.map(mergeUncoveredFix).at(-1) ?? 'covered';
  }

  const { changedFixes, counts } = filter;
  let maxSeenTs = storedFixes.at(-1)?.timestamp ?? 0;
  for (let index = 0; index < incomingFixes.length; index++) {
    const fix = incomingFixes[index]!;
    const { timestamp } = fix;
    // The common case, a point after everything else, needs no coverage test.
    const isAppendedPoint =
      timestamp > maxSeenTs &&
      fix.kind === 'point' &&
      storedIndex === storedFixes.length;
    counts[
      isAppendedPoint ? filterFix(filter, fix) : mergeAmongStoredFixes(fix)
    ]++;
    maxSeenTs = timestamp > maxSeenTs ? timestamp : maxSeenTs;
  }

  return {
    changedFixes,
    addressSpans,
    counts,
    state: getRemainingState(filter, storedFixes),
  };
}
