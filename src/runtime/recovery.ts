import { finishPendingDeletion } from '@/location/delete-history';
import { recoverInterruptedImport } from '@/location/import/undo-import';
import { rebuildStays } from '@/location/rebuild-stays';

import type { Runtime } from './runtime';

/** Finishes or undoes whatever the last process left incomplete. */
export function recoverInterruptedJobs({
  jobs,
  history,
  settings,
  services,
}: Runtime) {
  return jobs.runJob('recover', async ({ onProgress }) => {
    await services.files.deleteTemporaryFiles();
    await finishPendingDeletion(history, onProgress);
    const wasImportUndone = await recoverInterruptedImport(history, settings);
    await rebuildStays(history, onProgress);
    return { wasImportUndone };
  });
}
