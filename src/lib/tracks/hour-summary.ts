// A fix belongs to the UTC hour of its arrivedTs, and a step to the hour in which it ends.
import type { StayThresholds } from '@/lib/stays/stay';
import { type Cluster, clusterFixes } from '@/lib/stays/stay-detection';
import { HOUR_MS } from '@/lib/time/durations';

import type { Fix } from './fix';
import {
  detachFirstVertex,
  splitIntoSegments,
  type TrackPart,
} from './segments';
import {
  LINE_TOLERANCES_M,
  type LineDetail,
  simplifySegments,
} from './simplification';
import { sumSteps } from './step';
import type { TrackSegment } from './track';

export type HourSummary = {
  hourTs: number;
  fixCount: number;
  distanceMm: number;
  movingMs: number;
  lines: Record<LineDetail, TrackPart>;
  /** The stay detector's state after the hour's last fix. */
  cluster: Cluster | null;
};

export function getHourStartTs(timestamp: number): number {
  return timestamp - (timestamp % HOUR_MS);
}

export function getHourEndTs(timestamp: number): number {
  return getHourStartTs(timestamp) + HOUR_MS - 1;
}

function groupFixesByHour(fixes: Fix[]): Fix[][] {
  const groups: Fix[][] = [];
  let group: Fix[] = [];
  let hourEndTs = -1;
  for (const fix of fixes) {
    if (fix.arrivedTs > hourEndTs) {
      hourEndTs = getHourEndTs(fix.arrivedTs);
      group = [];
      groups.push(group);
    }
    group.push(fix);
  }
  return groups;
}

function summarizeTrack(hourFixes: Fix[], previousFix: Fix | null) {
  const fixes = previousFix ? [previousFix].concat(hourFixes) : hourFixes;
  const fine = simplifySegments(
    splitIntoSegments(fixes),
    LINE_TOLERANCES_M.fine,
  );
  const medium = simplifySegments(fine, LINE_TOLERANCES_M.medium);
  const coarse = simplifySegments(medium, LINE_TOLERANCES_M.coarse);
  const createPart = (segments: TrackSegment[]): TrackPart =>
    previousFix
      ? detachFirstVertex(segments)
      : { isContinuation: false, segments };

  return {
    ...sumSteps(fixes),
    hourTs: getHourStartTs(hourFixes[0]!.arrivedTs),
    fixCount: hourFixes.length,
    lines: {
      fine: createPart(fine),
      medium: createPart(medium),
      coarse: createPart(coarse),
    },
  };
}

/** Turns the fixes of whole hours into summaries and stays, resuming after previous.fix. */
export function summarizeHours(
  fixes: Fix[],
  previous: { fix: Fix | null; cluster: Cluster | null },
  thresholds: StayThresholds,
) {
  const summaries: HourSummary[] = [];
  const closedStays: Cluster[] = [];
  let { fix: previousFix, cluster } = previous;

  for (const hourFixes of groupFixesByHour(fixes)) {
    const detection = clusterFixes(hourFixes, cluster, thresholds);
    cluster = detection.cluster;
    closedStays.push(...detection.closedStays);
    summaries.push({ ...summarizeTrack(hourFixes, previousFix), cluster });
    previousFix = hourFixes.at(-1)!;
  }
  return { summaries, closedStays, cluster };
}
