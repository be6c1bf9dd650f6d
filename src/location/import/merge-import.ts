import { releaseFreePages } from '@/db/free-pages';
import { claimStagedImport, deleteImport, updateImport } from '@/db/imports';
import type { ImportReport } from '@/lib/import-report';
import type { SettingsStore } from '@/stores/settings';
import { ImportError } from '@/transfer/import-error';
import { createProgressReporter, type JobOptions } from '@/transfer/job';
import { type FileSummary, joinWindows } from '@/transfer/staging/file-summary';

import type { HistoryContext } from '../history-context';
import { mergeSources } from './merge-sources';
import { applySettingChanges, listSettingChanges } from './setting-changes';
import { discardStagedImport, type StagedImport } from './stage-import';
import { revertImport, type UndoPlan } from './undo-import';

/** Covers every fix and address that the source can add. */
function getSourceWindow({ window, backups }: FileSummary) {
  return backups
    .flatMap(backup => backup.addressSpans)
    .map(({ startTs, endTs }) => ({ startTs, endTs }))
    .reduce(joinWindows, window);
}

function hasChanges(report: ImportReport) {
  return [
    report.addedCount,
    report.addedRouteCount,
    report.addedPlaceCount,
    report.addedAddressCount,
    report.changedSettingCount,
  ].some(count => count > 0);
}

/** Stores undoPlan before any history changes, so that a launch after a crash can revert. */
async function beginMerge(
  history: HistoryContext,
  staged: StagedImport,
  undoPlan: UndoPlan,
) {
  const isClaimed = await history.database
    .runTransaction(transaction =>
      claimStagedImport(transaction, staged.id, {
        ...undoPlan,
        status: 'merging',
      }),
    )
    .catch(async error => {
      await discardStagedImport(history, staged);
      throw error;
    });
  if (!isClaimed) {
    throw new ImportError('expired');
  }
}

/** Adds staged to the history. A cancel or a failure reverts it before rejecting. */
export async function mergeStagedImport(
  history: HistoryContext,
  settings: SettingsStore,
  staged: StagedImport,
  options: JobOptions = {},
): Promise<ImportReport> {
  const { database } = history;
  const { id, sources } = staged;
  const [backup] = sources.flatMap(source => source.backups);
  const settingChanges = listSettingChanges(settings, backup?.settings ?? {});
  const undoPlan = {
    id,
    settingChanges,
    sourceWindows: sources.map(getSourceWindow),
  };

  await beginMerge(history, staged, undoPlan);
  try {
    // Thresholds come first, so that the imported stays are detected only once.
    await applySettingChanges(history, settings, settingChanges);
    const report = {
      ...(await mergeSources(history, staged, createProgressReporter(options))),
      changedSettingCount: settingChanges.length,
    };
    await releaseFreePages(database);
    // An import that changed nothing leaves the one before it as the one to undo.
    await database.runTransaction(transaction =>
      hasChanges(report)
        ? updateImport(transaction, id, { status: 'complete', report })
        : deleteImport(transaction, id),
    );
    return report;
  } catch (error) {
    await revertImport(history, settings, undoPlan);
    throw error;
  }
}
