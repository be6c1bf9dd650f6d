import type { SqlTransaction } from '@/db/database';
import { readEngineState, writeEngineState } from '@/db/engine-state';
import { readHistoryExtent } from '@/db/fixes';
import { getWindowFraction, type ProgressListener } from '@/lib/progress';

import { deriveHours, readBatchWindow } from './derive-history';
import type { HistoryContext } from './history-context';

/** Returns where the next batch starts, or null when the stays are up to date. */
async function rebuildNextBatch(
  history: HistoryContext,
  transaction: SqlTransaction,
): Promise<number | null> {
  const derivation = await readEngineState(transaction, 'derivation');
  if (!derivation) {
    return null;
  }
  const thresholds = history.getStayThresholds();
  const haveThresholdsChanged =
    thresholds.radiusM !== derivation.thresholds.radiusM ||
    thresholds.minMinutes !== derivation.thresholds.minMinutes;
  const startTs = haveThresholdsChanged ? 0 : derivation.rebuildFromTs;
  if (startTs === null) {
    return null;
  }
  const window = await readBatchWindow(transaction, startTs);
  const rebuildFromTs = await deriveHours(transaction, window, thresholds);
  await writeEngineState(transaction, 'derivation', {
    thresholds,
    rebuildFromTs,
  });
  return rebuildFromTs;
}

/** Applies changed thresholds to past stays, or finishes an interrupted rebuild. Otherwise a no-op. */
export async function rebuildStays(
  history: HistoryContext,
  onProgress?: ProgressListener,
) {
  const extent = await readHistoryExtent(history.database);
  while (true) {
    const nextTs = await history.database.runTransaction(transaction =>
      rebuildNextBatch(history, transaction),
    );
    if (nextTs === null) {
      return;
    }
    onProgress?.(extent ? getWindowFraction(extent, nextTs) : 0);
  }
}
