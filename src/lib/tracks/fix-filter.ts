// Decides what one incoming fix does to the history before it.
import { hasValidCoordinates } from '@/lib/geo/coordinates';
import { METRES_PER_DEGREE } from '@/lib/geo/distance';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/durations';

import type { FixMark, IncomingFix, StoredFix } from './fix';
import {
  MAX_SPEED_MPS,
  MAX_STEP_MS,
  measureDistanceMm,
  MIN_MOVING_SPEED_MPS,
} from './step';

export const MAX_ACCURACY_M = 100;
const MAX_DEGREES_PER_MS = MAX_SPEED_MPS / METRES_PER_DEGREE / SECOND_MS;
const COLLAPSE_DISTANCE_MM = 5000;
const WALKING_SPEED_MPS = 1.4;
const MAX_INFERRED_REST_MS = 3 * DAY_MS;
const JUMP_RECOVERY_FIX_COUNT = 3;
const JUMP_RECOVERY_MS = MINUTE_MS;

/** What the filter carries from one batch to the next. */
export type FilterState = {
  /**
   * The mark of a dropped fix. It applies to the successor of the stored fix that
   * ends at afterTs, provided that the successor is no older than minTs.
   */
  pendingMark: { mark: FixMark; afterTs: number; minTs: number } | null;
  /** Consecutive jumps that agree with each other. */
  heldFixes: IncomingFix[];
};

export const INITIAL_FILTER_STATE: FilterState = {
  pendingMark: null,
  heldFixes: [],
};

export function createOutcomeCounts() {
  return {
    added: 0,
    collapsed: 0,
    covered: 0,
    invalid: 0,
    inaccurate: 0,
    jump: 0,
  };
}

export type OutcomeCounts = ReturnType<typeof createOutcomeCounts>;
export type FixOutcome = keyof OutcomeCounts;

/** Mutated by filterFix. */
export type FixFilter = FilterState & {
  importId: number | null;
  previousFix: StoredFix | null;
  /** New and extended fixes, in time order. */
  changedFixes: StoredFix[];
  counts: OutcomeCounts;
};

function resolveOwnMark(fix: IncomingFix, durationMs: number): FixMark | null {
  const isAfterGap = durationMs > MAX_STEP_MS;
  switch (fix.mark) {
    case 'resume-after-gap':
      return isAfterGap ? 'resume' : null;
    case 'rest-after-gap':
      return isAfterGap && durationMs <= MAX_INFERRED_REST_MS ? 'rest' : null;
    default:
      return fix.mark;
  }
}

/** Combines the fix's own mark with a pending one; `resume` takes precedence. */
function resolveMark(
  { pendingMark }: FixFilter,
  previousFix: StoredFix,
  fix: IncomingFix,
): FixMark | null {
  const ownMark = resolveOwnMark(fix, fix.arrivedTs - previousFix.timestamp);
  const isInherited =
    pendingMark?.afterTs === previousFix.timestamp &&
    fix.arrivedTs >= pendingMark.minTs &&
    ownMark !== 'resume';
  return isInherited ? pendingMark.mark : ownMark;
}

function deferMark(filter: FixFilter, mark: FixMark | null, minTs: number) {
  if (mark === null || filter.previousFix === null) {
    return;
  }
  const afterTs = filter.previousFix.timestamp;
  // A late fix must not displace the mark that follows newer history.
  if (afterTs >= (filter.pendingMark?.afterTs ?? 0)) {
    filter.pendingMark = { mark, afterTs, minTs };
  }
}

function appendFix(
  filter: FixFilter,
  fix: IncomingFix,
  startsSegment: boolean,
): FixOutcome {
  const storedFix: StoredFix = {
    arrivedTs: fix.arrivedTs,
    timestamp: fix.timestamp,
    lat: fix.lat,
    lon: fix.lon,
    utcOffsetMin: fix.utcOffsetMin,
    startsSegment,
    accuracyM: fix.accuracyM,
    speedMps: fix.speedMps,
    altitudeM: fix.altitudeM,
    source: fix.source,
    importId: filter.importId,
  };
  filter.changedFixes.push(storedFix);
  filter.previousFix = storedFix;
  return 'added';
}

function extendFix(filter: FixFilter, fix: StoredFix, timestamp: number) {
  if (timestamp > fix.timestamp) {
    fix.timestamp = timestamp;
    if (filter.changedFixes[filter.changedFixes.length - 1] !== fix) {
      filter.changedFixes.push(fix);
    }
  }
}

/** Drops a jump, unless it confirms the held jumps: then all are kept, after a break. */
function holdJump(
  filter: FixFilter,
  previousFix: StoredFix,
  fix: IncomingFix,
): FixOutcome {
  const lastHeldFix = filter.heldFixes.at(-1);
  if (lastHeldFix && fix.timestamp <= lastHeldFix.timestamp) {
    return 'jump';
  }
  const isConsistentWithHeldFixes =
    lastHeldFix !== undefined &&
    lastHeldFix.timestamp > previousFix.timestamp &&
    measureDistanceMm(lastHeldFix, fix) <=
      MAX_SPEED_MPS * (fix.timestamp - lastHeldFix.timestamp);
  const heldFixes = isConsistentWithHeldFixes ? filter.heldFixes : [];
  const [firstFix = fix, ...laterFixes] = heldFixes;
  if (
    heldFixes.length + 1 < JUMP_RECOVERY_FIX_COUNT ||
    fix.timestamp - firstFix.timestamp < JUMP_RECOVERY_MS
  ) {
    filter.heldFixes = [...heldFixes, fix];
    return 'jump';
  }

  filter.heldFixes = [];
  filter.counts.jump -= heldFixes.length;
  filter.counts[appendFix(filter, firstFix, true)]++;
  for (const heldFix of laterFixes) {
    filter.counts[filterFix(filter, heldFix)]++;
  }
  return filterFix(filter, fix);
}

/** True for most points: moving, and no jump even by an overestimate that needs no trigonometry. */
function isOrdinaryMovement(previousFix: StoredFix, fix: IncomingFix): boolean {
  const degrees =
    Math.abs(fix.lat - previousFix.lat) + Math.abs(fix.lon - previousFix.lon);
  return (
    fix.kind === 'point' &&
    (fix.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS &&
    degrees <= MAX_DEGREES_PER_MS * (fix.arrivedTs - previousFix.timestamp)
  );
}

function filterStep(
  filter: FixFilter,
  previousFix: StoredFix,
  fix: IncomingFix,
  mark: FixMark | null,
): FixOutcome {
  const distanceMm = measureDistanceMm(previousFix, fix);
  const durationMs = fix.arrivedTs - previousFix.timestamp;
  const isJump = distanceMm > MAX_SPEED_MPS * durationMs;
  if (fix.kind === 'visit') {
    return appendFix(filter, fix, isJump || durationMs > MAX_STEP_MS);
  }
  if (isJump) {
    deferMark(filter, mark, fix.arrivedTs);
    return holdJump(filter, previousFix, fix);
  }
  // Leaving fixes of another origin unchanged makes undoing an import exact.
  if (previousFix.importId !== filter.importId) {
    return appendFix(filter, fix, false);
  }

  if (mark === 'rest') {
    const speedMps = Math.max(fix.speedMps ?? 0, WALKING_SPEED_MPS);
    const departureTs = fix.arrivedTs - Math.ceil(distanceMm / speedMps);
    extendFix(filter, previousFix, departureTs);
  }
  const isStationary =
    distanceMm <= COLLAPSE_DISTANCE_MM &&
    (fix.speedMps ?? distanceMm / durationMs) < MIN_MOVING_SPEED_MPS &&
    fix.arrivedTs - previousFix.timestamp <= MAX_STEP_MS;
  if (isStationary) {
    extendFix(filter, previousFix, fix.timestamp);
    return 'collapsed';
  }
  return appendFix(filter, fix, false);
}

/** fix must start no earlier than filter.previousFix ends. */
export function filterFix(filter: FixFilter, fix: IncomingFix): FixOutcome {
  const { previousFix } = filter;
  const hasMark = fix.mark !== null || filter.pendingMark !== null;
  const mark =
    hasMark && previousFix ? resolveMark(filter, previousFix, fix) : null;

  if (!hasValidCoordinates(fix)) {
    // An invalid fix's time cannot be trusted as a lower limit.
    deferMark(filter, mark, 0);
    return 'invalid';
  }
  if ((fix.accuracyM ?? 0) > MAX_ACCURACY_M && fix.kind === 'point') {
    deferMark(filter, mark, fix.arrivedTs);
    return 'inaccurate';
  }
  if (previousFix === null) {
    return appendFix(filter, fix, resolveOwnMark(fix, Infinity) === 'resume');
  }
  if (mark === 'resume' || fix.kind === 'restored') {
    return appendFix(filter, fix, mark === 'resume');
  }
  return mark === null && isOrdinaryMovement(previousFix, fix)
    ? appendFix(filter, fix, false)
    : filterStep(filter, previousFix, fix, mark);
}
