import type { ProgressListener } from '@/lib/progress';
import {
  deleteAllTables,
  deleteHistory,
  type DeletionRange,
} from '@/location/delete-history';

import type { Runtime } from './runtime';

/** Staged files and lookups in flight can hold the positions that are being deleted. */
async function runDeletion(
  { importSession, jobs, addresses }: Runtime,
  deleteData: (onProgress: ProgressListener) => Promise<void>,
) {
  await importSession.waitUntilIdle();
  await importSession.resetSession();
  await jobs.runJob('delete', ({ onProgress }) =>
    addresses.suspendLookupsDuring(() => deleteData(onProgress)),
  );
}

export function deleteHistoryRange(runtime: Runtime, range: DeletionRange) {
  return runDeletion(runtime, async onProgress => {
    // A fix still in the source's queue would otherwise be stored after the deletion.
    await runtime.recorder.synchronize();
    await deleteHistory(runtime.history, range, onProgress);
  });
}

/** Deletes everything that could reveal a position. Preferences and server addresses remain. */
export function deleteAllData(runtime: Runtime) {
  const { history, recorder, services } = runtime;
  return runDeletion(runtime, async onProgress => {
    // The tables come last, because only their deletion resumes after an interruption.
    await runtime.stayFilter.resetState();
    await runtime.settings.updateState({ lastBackupTs: null });
    await services.files.deleteTemporaryFiles();
    await services.databaseFile.deleteArchivedFiles();
    await recorder.discardQueueDuring(() =>
      deleteAllTables(history, onProgress),
    );
  });
}
