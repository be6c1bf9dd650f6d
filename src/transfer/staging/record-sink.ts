import { hasValidCoordinates } from '@/lib/geo/coordinates';
import type { IncomingFix } from '@/lib/tracks/fix';
import { MAX_ACCURACY_M } from '@/lib/tracks/fix-filter';
import { isPlausibleFixTime } from '@/lib/tracks/merge-fixes';

import type { FilePoint, RecordSink } from '../readers/reader';
import type { TimeResolver } from '../values/time-resolver';
import { estimateTimestamp, type ParsedTime } from '../values/times';
import { createFileSummary } from './file-summary';

/** Recorders write -1 for an unknown accuracy or speed. */
function discardNegative(value: number | null = null) {
  return value !== null && value < 0 ? null : value;
}

/** Turns one file's records into fixes, which collect in pendingFixes. */
export function createRecordSink(resolveTime: TimeResolver, nowTs: number) {
  const summary = createFileSummary();
  const pendingFixes: IncomingFix[] = [];

  function isUsableTime(time: ParsedTime | null): time is ParsedTime {
    return time !== null && isPlausibleFixTime(estimateTimestamp(time), nowTs);
  }

  /** Counts the cause and returns null if point is unusable. */
  function convertPoint(point: FilePoint): IncomingFix | null {
    const { time, position } = point;
    if (!isUsableTime(time)) {
      summary.noTimeCount++;
      return null;
    }
    // Recorders write 0, 0 before they have a position.
    if (
      !hasValidCoordinates(position) ||
      (position.lat === 0 && position.lon === 0)
    ) {
      summary.invalidCount++;
      return null;
    }
    if (time.utcOffsetMin === null) {
      summary.localTimeCount++;
    }
    const { timestamp, utcOffsetMin } = resolveTime(time, position);
    return {
      kind: 'point',
      arrivedTs: timestamp,
      timestamp,
      lat: position.lat,
      lon: position.lon,
      utcOffsetMin,
      accuracyM: discardNegative(point.accuracyM),
      speedMps: discardNegative(point.speedMps),
      altitudeM: point.altitudeM ?? null,
      source: 'bg',
      mark: point.mark ?? null,
    };
  }

  function extendWindow({ arrivedTs, timestamp }: IncomingFix) {
    summary.window ??= { startTs: arrivedTs, endTs: timestamp };
    const { window } = summary;
    if (arrivedTs < window.startTs) {
      window.startTs = arrivedTs;
    }
    if (timestamp > window.endTs) {
      window.endTs = timestamp;
    }
  }

  function addFix(fix: IncomingFix) {
    summary[fix.kind === 'visit' ? 'visitCount' : 'pointCount']++;
    // An inaccurate point is staged too: the filter passes its mark to the next fix.
    pendingFixes.push(fix);
    if (fix.kind === 'point' && (fix.accuracyM ?? 0) > MAX_ACCURACY_M) {
      summary.inaccurateCount++;
    } else {
      extendWindow(fix);
    }
  }

  const sink: RecordSink = {
    addPoint(point) {
      const fix = convertPoint(point);
      if (fix) {
        addFix(fix);
      }
    },

    addVisit({ endTime, address, ...start }) {
      const fix = convertPoint(start);
      if (fix) {
        const end = isUsableTime(endTime) ? resolveTime(endTime, fix) : fix;
        const timestamp = Math.max(fix.arrivedTs, end.timestamp);
        addFix({ ...fix, kind: 'visit', timestamp, address });
      }
    },

    addRestoredFix(fix) {
      if (
        !isPlausibleFixTime(fix.arrivedTs, nowTs) ||
        !isPlausibleFixTime(fix.timestamp, nowTs)
      ) {
        summary.noTimeCount++;
      } else if (hasValidCoordinates(fix)) {
        addFix(fix);
      } else {
        summary.invalidCount++;
      }
    },

    addBackupContents(contents) {
      summary.backups.push(contents);
    },

    countInvalidRecord() {
      summary.invalidCount++;
    },
  };

  return { sink, summary, pendingFixes };
}
