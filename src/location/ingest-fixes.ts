// The one path by which fixes enter the database, recorded or imported.
import { extendAddressSpans, saveAddressSpan } from '@/db/address-spans';
import type { SqlTransaction } from '@/db/database';
import {
  readFixAfter,
  readFixAtOrBefore,
  readStoredFixes,
  writeFixes,
} from '@/db/fixes';
import { updateRouteAvailability } from '@/db/saved-routes';
import type { IncomingFix } from '@/lib/tracks/fix';
import type { FilterState } from '@/lib/tracks/fix-filter';
import {
  isPlausibleFixTime,
  mergeIncomingFixes,
  type MergeResult,
} from '@/lib/tracks/merge-fixes';

import { FIXES_PER_TRANSACTION, updateDerivedData } from './derive-history';
import type { HistoryContext } from './history-context';

/** Where fixes come from, and where the filter's state is kept between batches. */
export type FixOrigin = {
  importId: number | null;
  loadState(transaction: SqlTransaction): Promise<FilterState>;
  saveResult(transaction: SqlTransaction, result: MergeResult): Promise<void>;
};

/** A fix with an impossible time cannot be ordered. As an invalid fix at nowTs, it still passes on its mark. */
function invalidateImplausibleTime(
  fix: IncomingFix,
  nowTs: number,
): IncomingFix {
  const isPlausible =
    isPlausibleFixTime(fix.arrivedTs, nowTs) &&
    isPlausibleFixTime(fix.timestamp, nowTs) &&
    fix.arrivedTs <= fix.timestamp;
  return isPlausible
    ? fix
    : { ...fix, arrivedTs: nowTs, timestamp: nowTs, lat: NaN };
}

function takeAscendingPrefix(fixes: IncomingFix[]): IncomingFix[] {
  const maxCount = Math.min(fixes.length, FIXES_PER_TRANSACTION);
  let count = 1;
  while (
    count < maxCount &&
    fixes[count]!.arrivedTs >= fixes[count - 1]!.arrivedTs
  ) {
    count++;
  }
  return fixes.slice(0, count);
}

/** Splits off the fixes for one transaction, and reads the stored fixes around them. */
async function takeBatch(transaction: SqlTransaction, fixes: IncomingFix[]) {
  const batch = takeAscendingPrefix(fixes);
  const firstFix = batch[0]!;
  const endTs = batch.reduce((max, fix) => Math.max(max, fix.timestamp), 0);
  const fixBefore = await readFixAtOrBefore(transaction, firstFix.arrivedTs);
  const fixAfter = await readFixAfter(transaction, endTs);
  const storedFixes = await readStoredFixes(
    transaction,
    { startTs: fixBefore?.arrivedTs ?? 0, endTs: fixAfter?.arrivedTs ?? endTs },
    FIXES_PER_TRANSACTION,
  );

  // When the stored fixes were cut off by the limit, the batch must end where they do.
  const limitTs = storedFixes[FIXES_PER_TRANSACTION - 1]?.arrivedTs ?? Infinity;
  const count =
    endTs > limitTs
      ? batch.findIndex(fix => fix.timestamp > limitTs)
      : batch.length;
  if (count > 0) {
    return {
      storedFixes,
      batch: batch.slice(0, count),
      remainder: fixes.slice(count),
    };
  }
  return {
    storedFixes,
    batch: [{ ...firstFix, timestamp: limitTs }],
    remainder: [{ ...firstFix, arrivedTs: limitTs }].concat(fixes.slice(1)),
  };
}

/** Returns the fixes that remain for the next transaction. */
async function ingestBatch(
  history: HistoryContext,
  transaction: SqlTransaction,
  fixes: IncomingFix[],
  origin: FixOrigin,
): Promise<IncomingFix[]> {
  const { batch, storedFixes, remainder } = await takeBatch(transaction, fixes);
  const state = await origin.loadState(transaction);
  const result = mergeIncomingFixes(batch, storedFixes, state, origin.importId);
  await origin.saveResult(transaction, result);

  const firstFix = result.changedFixes[0];
  const lastFix = result.changedFixes.at(-1);
  if (firstFix && lastFix) {
    const window = { startTs: firstFix.arrivedTs, endTs: lastFix.timestamp };
    await writeFixes(transaction, result.changedFixes);
    for (const span of result.addressSpans) {
      await saveAddressSpan(transaction, span);
    }
    const isInterleaved = storedFixes.some(
      fix =>
        fix.arrivedTs > window.startTs && fix.arrivedTs < lastFix.arrivedTs,
    );
    await updateDerivedData(
      history,
      transaction,
      window,
      isInterleaved ? [] : result.changedFixes,
    );
    await updateRouteAvailability(transaction, window);
    if (origin.importId === null) {
      await extendAddressSpans(transaction, window);
    }
  }
  return remainder;
}

/** Each transaction writes fixes, filter state, hour summaries and stays together. */
export async function ingestFixes(
  history: HistoryContext,
  fixes: IncomingFix[],
  origin: FixOrigin,
): Promise<void> {
  const nowTs = history.clock.getTime();
  let remainingFixes = fixes.map(fix => invalidateImplausibleTime(fix, nowTs));
  while (remainingFixes.length > 0) {
    remainingFixes = await history.database.runTransaction(transaction =>
      ingestBatch(history, transaction, remainingFixes, origin),
    );
  }
}
