import { deleteUnusedAddresses } from '@/db/address-cache';
import { cutAddressSpans } from '@/db/address-spans';
import type { SqlTransaction } from '@/db/database';
import {
  deleteEngineState,
  readEngineState,
  writeEngineState,
} from '@/db/engine-state';
import {
  deleteFixes,
  readFixAfter,
  readFixAtOrBefore,
  readNewestFix,
  writeFixes,
} from '@/db/fixes';
import { updateRouteAvailability } from '@/db/saved-routes';
import { updateOpenStay } from '@/db/stays';
import { clearNonHistoryTables, eraseDeletedRows } from '@/db/storage';
import { getWindowFraction, type ProgressListener } from '@/lib/progress';

import { readBatchWindow, updateDerivedData } from './derive-history';
import type { HistoryContext } from './history-context';

/** Half-open: a fix at beforeTs is kept. */
export type DeletionRange = { startTs: number; beforeTs: number };

/** Cuts a fix that straddles either end, and makes the next fix start a segment. */
async function cutFixes(
  transaction: SqlTransaction,
  { startTs, beforeTs }: DeletionRange,
) {
  const earlierFix = await readFixAtOrBefore(transaction, startTs - 1);
  const lastFix = await readFixAtOrBefore(transaction, beforeTs - 1);
  const nextFix =
    lastFix && lastFix.timestamp > beforeTs
      ? { ...lastFix, arrivedTs: beforeTs }
      : await readFixAfter(transaction, beforeTs - 1);

  await deleteFixes(transaction, { startTs, endTs: beforeTs - 1 });
  if (nextFix) {
    await writeFixes(transaction, [{ ...nextFix, startsSegment: true }]);
  }
  if (earlierFix && earlierFix.timestamp > startTs) {
    await writeFixes(transaction, [{ ...earlierFix, timestamp: startTs }]);
    return { startTs: earlierFix.arrivedTs, endTs: beforeTs };
  }
  return { startTs, endTs: beforeTs };
}

/** Returns where the next batch starts. */
async function deleteNextBatch(
  history: HistoryContext,
  transaction: SqlTransaction,
  { startTs, beforeTs }: DeletionRange,
): Promise<number> {
  const batch = await readBatchWindow(transaction, startTs);
  const endTs = Math.min(batch.endTs, beforeTs);
  const changedWindow = await cutFixes(transaction, {
    startTs,
    beforeTs: endTs,
  });
  await cutAddressSpans(transaction, { startTs, endTs });
  await updateDerivedData(history, transaction, changedWindow);
  await updateRouteAvailability(transaction, changedWindow, [
    { startTs, endTs },
  ]);
  return endTs;
}

/** Deleting the newest fix acts as a pause, which also clears the filter's state. */
async function detachRecorder(
  transaction: SqlTransaction,
  { beforeTs }: DeletionRange,
) {
  const recording = await readEngineState(transaction, 'recording');
  const newestFix = await readNewestFix(transaction);
  if (!newestFix || newestFix.timestamp <= beforeTs) {
    await deleteEngineState(transaction, 'recording');
    await updateOpenStay(transaction, null);
  } else if (recording?.newestFixTs === newestFix.arrivedTs) {
    const newestFixTs = Math.max(newestFix.arrivedTs, beforeTs);
    await writeEngineState(transaction, 'recording', {
      ...recording,
      newestFixTs,
    });
  }
}

/** Completes the stored deletion, if there is one. Call at launch. */
export async function finishPendingDeletion(
  history: HistoryContext,
  onProgress?: ProgressListener,
) {
  const { database } = history;
  const range = await readEngineState(database, 'deletion');
  if (!range) {
    return;
  }
  const { beforeTs } = range;
  const firstFix = await readFixAfter(database, range.startTs - 1);
  const extent = { startTs: firstFix?.arrivedTs ?? 0, endTs: beforeTs };
  let { startTs } = range;
  while (startTs < beforeTs) {
    startTs = await database.runTransaction(transaction =>
      deleteNextBatch(history, transaction, { startTs, beforeTs }),
    );
    onProgress?.(getWindowFraction(extent, startTs));
  }
  await database.runTransaction(async transaction => {
    await deleteUnusedAddresses(transaction);
    await deleteEngineState(transaction, 'deletion');
  });
  // Not resumed at launch: if it exhausted memory, it would do so at every launch.
  await eraseDeletedRows(database);
}

export async function deleteHistory(
  history: HistoryContext,
  range: DeletionRange,
  onProgress?: ProgressListener,
) {
  await finishPendingDeletion(history);
  await history.database.runTransaction(async transaction => {
    await detachRecorder(transaction, range);
    await writeEngineState(transaction, 'deletion', range);
  });
  await finishPendingDeletion(history, onProgress);
}

/** Empties every table. The recorder must not write until this resolves. */
export async function deleteAllTables(
  history: HistoryContext,
  onProgress?: ProgressListener,
) {
  await history.database.runTransaction(async transaction => {
    const newestFix = await readNewestFix(transaction);
    const newestTs = Math.max(
      newestFix?.timestamp ?? 0,
      history.clock.getTime(),
    );
    await clearNonHistoryTables(transaction);
    await writeEngineState(transaction, 'deletion', {
      startTs: 0,
      beforeTs: newestTs + 1,
    });
  });
  await finishPendingDeletion(history, onProgress);
  await history.database.runTransaction(clearNonHistoryTables);
}
