import {
  deleteAllTables,
  deleteHistory,
  type DeletionRange,
} from '@/location/delete-history';

import type { Runtime } from './runtime';

export function deleteHistoryRange(runtime: Runtime, range: DeletionRange) {
  const { jobs, addresses, history, recorder } = runtime;
  return jobs.runJob('delete', async ({ onProgress }) => {
    // A fix still in the source's queue would otherwise be stored after the deletion.
    await recorder.synchronize();
    await addresses.suspendLookupsDuring(() =>
      deleteHistory(history, range, onProgress),
    );
    await recorder.synchronize();
  });
}

/** Deletes everything that could reveal a position. Preferences and server addresses remain. */
export function deleteAllData(runtime: Runtime) {
  const { jobs, addresses, history, recorder, services } = runtime;
  return jobs.runJob('delete', async ({ onProgress }) => {
    // The tables come last, because only their deletion resumes after an interruption.
    await runtime.importSession.resetSession();
    await runtime.stayFilter.resetState();
    await runtime.settings.updateState({ lastBackupTs: null });
    await services.files.deleteTemporaryFiles();
    await services.databaseFile.deleteArchivedFiles();
    await recorder.discardQueueDuring(() =>
      addresses.suspendLookupsDuring(() =>
        deleteAllTables(history, onProgress),
      ),
    );
  });
}
