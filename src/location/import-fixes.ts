import {
  assignStayAddresses,
  deleteImportedAddressSpans,
} from '@/db/address-spans';
import { deleteFixesOfImport } from '@/db/fixes';
import { updateRouteAvailability } from '@/db/saved-routes';
import { getWindowFraction, type ProgressListener } from '@/lib/progress';
import type { TimeWindow } from '@/lib/time/time-window';
import type { IncomingFix } from '@/lib/tracks/fix';
import {
  createOutcomeCounts,
  type FixOutcome,
  INITIAL_FILTER_STATE,
} from '@/lib/tracks/fix-filter';

import { readBatchWindow, updateDerivedData } from './derive-history';
import type { HistoryContext } from './history-context';
import { type FixOrigin, ingestFixes } from './ingest-fixes';

/** Call mergeFixes with successive batches in time order; at equal times, longest first. */
export function createImportMerger(history: HistoryContext, importId: number) {
  const counts = createOutcomeCounts();
  // An interrupted import is undone, so its filter state need not be stored.
  let filterState = INITIAL_FILTER_STATE;

  const origin: FixOrigin = {
    importId,
    loadState: async () => filterState,
    async saveResult(_transaction, result) {
      filterState = result.state;
      for (const outcome of Object.keys(counts) as FixOutcome[]) {
        counts[outcome] += result.counts[outcome];
      }
    },
  };

  return {
    mergeFixes: (fixes: IncomingFix[]) => ingestFixes(history, fixes, origin),
    getCounts: () => ({ ...counts }),
  };
}

/** Deletes the fixes and address spans that importId added in window. Safe to repeat. */
export async function deleteImportedFixes(
  history: HistoryContext,
  importId: number,
  window: TimeWindow,
  onProgress?: ProgressListener,
) {
  let startTs = window.startTs;
  while (startTs <= window.endTs) {
    startTs = await history.database.runTransaction(async transaction => {
      const { endTs } = await readBatchWindow(transaction, startTs);
      const batch = { startTs, endTs: Math.min(endTs, window.endTs) };
      const deletedWindows = await deleteFixesOfImport(
        transaction,
        batch,
        importId,
      );
      await deleteImportedAddressSpans(transaction, batch, importId);
      await updateDerivedData(history, transaction, batch);
      await assignStayAddresses(transaction, batch);
      await updateRouteAvailability(transaction, batch, deletedWindows);
      return batch.endTs + 1;
    });
    onProgress?.(getWindowFraction(window, startTs));
  }
}
