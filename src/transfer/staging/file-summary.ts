import type { TimeWindow } from '@/lib/time/time-window';

import type { BackupContents } from '../backup-format';
import type { ImportErrorCode } from '../import-error';

/** What reading one file, or several together, found. */
export type FileSummary = {
  /** From the first usable point or visit to the last. Null if there is none. */
  window: TimeWindow | null;
  /** Points with a valid time and position, the inaccurate ones included. */
  pointCount: number;
  visitCount: number;
  inaccurateCount: number;
  noTimeCount: number;
  invalidCount: number;
  /** Times with no zone, which were read as local time at their position. */
  localTimeCount: number;
  backups: BackupContents[];
};

export function createFileSummary(): FileSummary {
  return {
    window: null,
    pointCount: 0,
    visitCount: 0,
    inaccurateCount: 0,
    noTimeCount: 0,
    invalidCount: 0,
    localTimeCount: 0,
    backups: [],
  };
}

/** The shortest window that contains both. */
export function joinWindows(a: TimeWindow | null, b: TimeWindow | null) {
  if (!a || !b) {
    return a ?? b;
  }
  return {
    startTs: Math.min(a.startTs, b.startTs),
    endTs: Math.max(a.endTs, b.endTs),
  };
}

export function combineSummaries(summaries: FileSummary[]): FileSummary {
  return summaries.reduce(
    (a, b) => ({
      window: joinWindows(a.window, b.window),
      pointCount: a.pointCount + b.pointCount,
      visitCount: a.visitCount + b.visitCount,
      inaccurateCount: a.inaccurateCount + b.inaccurateCount,
      noTimeCount: a.noTimeCount + b.noTimeCount,
      invalidCount: a.invalidCount + b.invalidCount,
      localTimeCount: a.localTimeCount + b.localTimeCount,
      backups: [...a.backups, ...b.backups],
    }),
    createFileSummary(),
  );
}

/** Why nothing can be imported, or null if something can. */
export function findUnusableCause(
  summary: FileSummary,
): ImportErrorCode | null {
  if (summary.window) {
    return null;
  }
  if (summary.inaccurateCount > 0) {
    return 'noAccuratePositions';
  }
  if (summary.noTimeCount > summary.invalidCount) {
    return 'noTimes';
  }
  if (summary.invalidCount > 0) {
    return 'noValidPositions';
  }
  return summary.backups.length > 0 ? null : 'noRecords';
}
