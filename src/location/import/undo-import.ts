import { deleteUnusedAddresses } from '@/db/address-cache';
import { deleteOrphanedAddressSpans } from '@/db/address-spans';
import type { AppDatabase, SqlSession, SqlTransaction } from '@/db/database';
import {
  deleteImportedRoutes,
  type ImportRow,
  readImportedPlaceIds,
  readNewestImport,
  updateImport,
} from '@/db/imports';
import { deleteNamedPlace } from '@/db/places';
import { clearStagedFixes } from '@/db/staged-fixes';
import type { ImportReport } from '@/lib/import-report';
import type { ProgressListener } from '@/lib/progress';
import type { SettingsStore } from '@/stores/settings';

import type { HistoryContext } from '../history-context';
import { deleteImportedFixes } from '../import-fixes';
import { applySettingChanges, invertSettingChange } from './setting-changes';
import { ensureNoActiveImport, removeImport } from './stage-import';

type LastImport = {
  id: number;
  createdAt: number;
  report: ImportReport;
};

export type UndoPlan = Pick<
  ImportRow,
  'id' | 'sourceWindows' | 'settingChanges'
>;

async function deleteImportedLists(database: AppDatabase, importId: number) {
  await database.runTransaction(transaction =>
    deleteImportedRoutes(transaction, importId),
  );
  for (const placeId of await readImportedPlaceIds(database, importId)) {
    await database.runTransaction(transaction =>
      deleteNamedPlace(transaction, placeId),
    );
  }
}

/** Removes everything that an import added. Safe to repeat after an interruption. */
export async function revertImport(
  history: HistoryContext,
  settings: SettingsStore,
  { id, sourceWindows, settingChanges }: UndoPlan,
  onProgress?: ProgressListener,
) {
  const { database } = history;
  // If storage is full, this frees the space that the other steps need.
  await clearStagedFixes(database);
  for (const [sourceIndex, window] of sourceWindows.entries()) {
    const importId = id + sourceIndex;
    await deleteImportedLists(database, importId);
    if (window) {
      await deleteImportedFixes(history, importId, window, fraction =>
        onProgress?.((sourceIndex + fraction) / sourceWindows.length),
      );
      await database.runTransaction(async transaction => {
        await deleteOrphanedAddressSpans(transaction, window);
        await deleteUnusedAddresses(transaction);
      });
    }
  }
  const inverseChanges = settingChanges.map(invertSettingChange);
  await applySettingChanges(history, settings, inverseChanges);
  await removeImport(history, id);
}

export async function readLastImport(
  session: SqlSession,
): Promise<LastImport | null> {
  const row = await readNewestImport(session, 'complete');
  return row?.report
    ? { id: row.id, createdAt: row.createdAt, report: row.report }
    : null;
}

async function beginUndo(transaction: SqlTransaction, id: number) {
  await ensureNoActiveImport(transaction);
  const row = await readNewestImport(transaction);
  if (row?.id !== id) {
    return null;
  }
  await updateImport(transaction, id, { status: 'undoing' });
  return row;
}

/** Does nothing unless id is still the last import, so a second tap cannot undo an earlier one. */
export async function undoLastImport(
  history: HistoryContext,
  settings: SettingsStore,
  id: number,
  onProgress?: ProgressListener,
) {
  const row = await history.database.runTransaction(transaction =>
    beginUndo(transaction, id),
  );
  if (row) {
    await revertImport(history, settings, row, onProgress);
  }
}

/**
 * Call once at launch, before any import starts. Removes an unfinished import, and
 * returns true if it was being merged, which the owner needs to be told.
 */
export async function recoverInterruptedImport(
  history: HistoryContext,
  settings: SettingsStore,
): Promise<boolean> {
  const row = await readNewestImport(history.database);
  if (row && row.status !== 'complete') {
    await revertImport(history, settings, row);
  }
  return row?.status === 'merging';
}
