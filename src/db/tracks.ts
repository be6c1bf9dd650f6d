// A window is the raw fixes of its first and last hour plus the summaries between them.
import type { TimeWindow } from '@/lib/time/time-window';
import type { Fix } from '@/lib/tracks/fix';
import { getHourEndTs, getHourStartTs } from '@/lib/tracks/hour-summary';
import {
  detachFirstVertex,
  joinTrackParts,
  splitIntoSegments,
} from '@/lib/tracks/segments';
import {
  limitVertexCount,
  LINE_TOLERANCES_M,
  type LineDetail,
  simplifySegments,
} from '@/lib/tracks/simplification';
import { MAX_STEP_MS, sumSteps } from '@/lib/tracks/step';
import {
  MAX_TRACK_VERTEX_COUNT,
  type Track,
  type TrackSegment,
  type TrackTotals,
} from '@/lib/tracks/track';

import type { SqlSession } from './database';
import {
  readFirstOverlappingFix,
  readFixAfter,
  readFixAtOrBefore,
  readFixes,
} from './fixes';
import { readHourLines, sumHourSummaries } from './hour-summaries';

type WindowParts = NonNullable<Awaited<ReturnType<typeof readWindowParts>>>;

/** The fixes of the hour that contains lastTs, up to it, after the one that precedes them. */
async function readTailFixes(session: SqlSession, lastTs: number) {
  const hourTs = getHourStartTs(lastTs);
  const precedingFix = await readFixAtOrBefore(session, hourTs - 1);
  const startTs = precedingFix?.arrivedTs ?? hourTs;
  return readFixes(session, { startTs, endTs: lastTs });
}

/** The clocks may have changed during a long fix, so its departure takes the next fix's offset. */
async function readStartOffsetMin(
  session: SqlSession,
  firstFix: Fix,
  window: TimeWindow,
) {
  const isLongAfterArrival = window.startTs - firstFix.arrivedTs > MAX_STEP_MS;
  const nextFix =
    isLongAfterArrival && (await readFixAfter(session, firstFix.arrivedTs));
  const isNextFixNearer =
    nextFix &&
    nextFix.arrivedTs - window.startTs < window.startTs - firstFix.arrivedTs;
  return (isNextFixNearer ? nextFix : firstFix).utcOffsetMin;
}

async function readWindowParts(session: SqlSession, window: TimeWindow) {
  const firstFix = await readFirstOverlappingFix(session, window);
  const lastFix = await readFixAtOrBefore(session, window.endTs);
  if (!firstFix || !lastFix) {
    return null;
  }
  const headEndTs = getHourEndTs(firstFix.arrivedTs);
  const lastHourEndTs = getHourEndTs(lastFix.arrivedTs);
  const isLastHourWhole = window.endTs >= lastHourEndTs;
  const innerHours = {
    startTs: headEndTs + 1,
    endTs: isLastHourWhole
      ? lastHourEndTs
      : getHourStartTs(lastFix.arrivedTs) - 1,
  };
  return {
    arrivals: { startTs: firstFix.arrivedTs, endTs: lastFix.arrivedTs },
    extent: {
      startTs: Math.max(firstFix.arrivedTs, window.startTs),
      endTs: Math.min(lastFix.timestamp, window.endTs),
    },
    utcOffsetsMin: {
      startTs: await readStartOffsetMin(session, firstFix, window),
      endTs: lastFix.utcOffsetMin,
    },
    headFixes: await readFixes(session, {
      startTs: firstFix.arrivedTs,
      endTs: Math.min(headEndTs, lastFix.arrivedTs),
    }),
    tailFixes:
      lastFix.arrivedTs > headEndTs && !isLastHourWhole
        ? await readTailFixes(session, lastFix.arrivedTs)
        : [],
    innerHours,
    innerSums: await sumHourSummaries(session, innerHours),
  };
}

/** A window with no fix takes its UTC offset from the fix before it. */
async function readEmptyTotals(
  session: SqlSession,
  window: TimeWindow,
): Promise<TrackTotals> {
  const utcOffsetMin =
    (await readFixAtOrBefore(session, window.startTs))?.utcOffsetMin ?? 0;
  return {
    fixCount: 0,
    distanceMm: 0,
    movingMs: 0,
    elapsedMs: 0,
    extent: null,
    utcOffsetsMin: { startTs: utcOffsetMin, endTs: utcOffsetMin },
  };
}

function sumWindowParts(parts: WindowParts): TrackTotals {
  const { headFixes, tailFixes, innerSums, extent, utcOffsetsMin } = parts;
  const head = sumSteps(headFixes);
  const tail = sumSteps(tailFixes);
  return {
    fixCount:
      headFixes.length + innerSums.fixCount + Math.max(tailFixes.length - 1, 0),
    distanceMm: head.distanceMm + innerSums.distanceMm + tail.distanceMm,
    movingMs: head.movingMs + innerSums.movingMs + tail.movingMs,
    elapsedMs: extent.endTs - extent.startTs,
    extent,
    utcOffsetsMin,
  };
}

function chooseLineDetail(
  { innerSums }: WindowParts,
  maxVertexCount: number,
): LineDetail {
  if (innerSums.fineVertexCount <= maxVertexCount / 2) {
    return 'fine';
  }
  return innerSums.mediumVertexCount <= maxVertexCount ? 'medium' : 'coarse';
}

async function readSimplifiedSegments(
  session: SqlSession,
  parts: WindowParts,
  maxVertexCount: number,
): Promise<TrackSegment[]> {
  const detail = chooseLineDetail(parts, maxVertexCount);
  const toleranceM = LINE_TOLERANCES_M[detail];
  const simplifyFixes = (fixes: Fix[]) =>
    simplifySegments(splitIntoSegments(fixes), toleranceM);
  const segments = joinTrackParts([
    { isContinuation: false, segments: simplifyFixes(parts.headFixes) },
    ...(await readHourLines(session, parts.innerHours, detail)),
    detachFirstVertex(simplifyFixes(parts.tailFixes)),
  ]);
  return limitVertexCount(segments, maxVertexCount);
}

/** Counts each step whose two ends lie in window. */
export async function measureWindow(
  session: SqlSession,
  window: TimeWindow,
): Promise<TrackTotals> {
  const parts = await readWindowParts(session, window);
  return parts ? sumWindowParts(parts) : readEmptyTotals(session, window);
}

/** The window's exact totals, and its line in as much detail as maxVertexCount allows. */
export async function readTrack(
  session: SqlSession,
  window: TimeWindow,
  maxVertexCount = MAX_TRACK_VERTEX_COUNT,
): Promise<Track> {
  const parts = await readWindowParts(session, window);
  if (!parts) {
    return { totals: await readEmptyTotals(session, window), segments: [] };
  }
  const totals = sumWindowParts(parts);
  // Detailed lines leave half of the limit for their casing.
  const segments =
    totals.fixCount <= maxVertexCount / 2
      ? splitIntoSegments(await readFixes(session, parts.arrivals))
      : await readSimplifiedSegments(session, parts, maxVertexCount);
  return { totals, segments };
}
