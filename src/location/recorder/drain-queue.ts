import type { IncomingFix } from '@/lib/tracks/fix';
import type {
  PositionSource,
  QueuedPosition,
} from '@/services/position-source';

import type { HistoryContext } from '../history-context';
import { recordFixes } from '../record-fixes';
import { createOffsetResolver } from './utc-offsets';

const BATCH_SIZE = 200;

type DrainOptions = {
  /** When the app entered the foreground; null while it is in the background. */
  foregroundSinceTs: number | null;
  /** Recording stops whenever the app closes, so a gap is a pause. */
  isForegroundOnly: boolean;
};

function createIncomingFix(
  position: QueuedPosition,
  utcOffsetMin: number,
  { foregroundSinceTs, isForegroundOnly }: DrainOptions,
): IncomingFix {
  const { lat, lon, timestamp, accuracyM, speedMps, altitudeM } = position;
  const isForegroundFix =
    foregroundSinceTs !== null && timestamp >= foregroundSinceTs;
  return {
    kind: 'point',
    lat,
    lon,
    arrivedTs: timestamp,
    timestamp,
    utcOffsetMin,
    accuracyM,
    speedMps,
    altitudeM,
    source: isForegroundFix ? 'fg' : 'bg',
    mark: position.mark ?? (isForegroundOnly ? 'resume-after-gap' : null),
  };
}

/**
 * Moves every queued position into the history and returns how many there were.
 * A batch leaves the queue only after its commit, so a crash in between repeats
 * it, and recordFixes skips the duplicates.
 */
export async function drainQueue(
  history: HistoryContext,
  positionSource: PositionSource,
  options: DrainOptions,
): Promise<number> {
  let positionCount = 0;
  let batch = await positionSource.readQueue(BATCH_SIZE);
  while (batch.length > 0) {
    const getOffsetMin = await createOffsetResolver(history);
    await recordFixes(
      history,
      batch.map(position =>
        createIncomingFix(position, getOffsetMin(position), options),
      ),
    );
    await positionSource.removeFromQueue(batch);
    positionCount += batch.length;
    batch = await positionSource.readQueue(BATCH_SIZE);
  }
  return positionCount;
}
