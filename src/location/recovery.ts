import type { ProgressListener } from '@/lib/progress';
import type { SettingsStore } from '@/stores/settings';

import { finishPendingDeletion } from './delete-history';
import type { HistoryContext } from './history-context';
import { recoverInterruptedImport } from './import/undo-import';
import { rebuildStays } from './rebuild-stays';

/** Finishes or undoes whatever the last process left incomplete. Call at launch. */
export async function recoverInterruptedJobs(
  history: HistoryContext,
  settings: SettingsStore,
  onProgress?: ProgressListener,
) {
  await finishPendingDeletion(history, onProgress);
  const wasImportUndone = await recoverInterruptedImport(history, settings);
  await rebuildStays(history, onProgress);
  return { wasImportUndone };
}
