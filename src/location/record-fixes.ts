import {
  deleteEngineState,
  readEngineState,
  writeEngineState,
} from '@/db/engine-state';
import { readNewestFix } from '@/db/fixes';
import { updateOpenStay } from '@/db/stays';
import type { IncomingFix } from '@/lib/tracks/fix';

import type { HistoryContext } from './history-context';
import { type FixOrigin, ingestFixes } from './ingest-fixes';

const recorderOrigin: FixOrigin = {
  importId: null,

  async loadState(transaction) {
    const recording = await readEngineState(transaction, 'recording');
    if (recording?.newestFixTs) {
      return recording;
    }
    const newestFix = await readNewestFix(transaction);
    return {
      pendingMark: newestFix && {
        mark: 'resume',
        afterTs: newestFix.timestamp,
        minTs: recording?.pendingMark?.minTs ?? 0,
      },
      heldFixes: [],
    };
  },

  async saveResult(transaction, { state, changedFixes }) {
    const recording = await readEngineState(transaction, 'recording');
    const isPaused = state.pendingMark?.mark === 'resume';
    const newestFixTs = Math.max(
      recording?.newestFixTs ?? 0,
      changedFixes.at(-1)?.arrivedTs ?? 0,
    );
    await writeEngineState(transaction, 'recording', {
      ...state,
      newestFixTs: isPaused || newestFixTs === 0 ? null : newestFixTs,
    });
    if (isPaused) {
      await updateOpenStay(transaction, null);
    }
  },
};

/** Stores fixes from the phone's recorder. Resolves after the commit; duplicates are skipped. */
export function recordFixes(history: HistoryContext, fixes: IncomingFix[]) {
  return ingestFixes(history, fixes, recorderOrigin);
}

/** Closes the open stay, and makes the next recorded fix start a segment. */
export function markPause({ database }: HistoryContext) {
  return database.runTransaction(async transaction => {
    await deleteEngineState(transaction, 'recording');
    await updateOpenStay(transaction, null);
  });
}
