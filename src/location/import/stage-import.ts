// An import has two steps: staging reads the files and changes no history, then
// merging adds what the owner has confirmed.
import type { SqlTransaction } from '@/db/database';
import { releaseFreePages } from '@/db/free-pages';
import {
  claimStagedImport,
  deleteImport,
  insertImport,
  readNewestImport,
  updateImport,
} from '@/db/imports';
import { clearStagedFixes } from '@/db/staged-fixes';
import type { SkippedCounts } from '@/lib/import-report';
import type { TimeWindow } from '@/lib/time/time-window';
import type { ReadableFile } from '@/services/files';
import { ImportError } from '@/transfer/import-error';
import { createProgressReporter, type JobOptions } from '@/transfer/job';
import {
  combineSummaries,
  type FileSummary,
} from '@/transfer/staging/file-summary';
import { stageFiles } from '@/transfer/staging/stage-files';

import type { HistoryContext } from '../history-context';

export type ImportPreview = {
  /** Null for a backup with no fixes. */
  window: TimeWindow | null;
  /** Includes the inaccurate points. */
  pointCount: number;
  visitCount: number;
  routeCount: number;
  placeCount: number;
  /** A backup also sets the units, the sampling mode and the stay thresholds. */
  hasSettings: boolean;
  /** Times with no zone, which were read as local time at their position. */
  localTimeCount: number;
  skippedCounts: Pick<SkippedCounts, 'noTime' | 'invalid' | 'inaccurate'>;
};

export type StagedImport = {
  id: number;
  preview: ImportPreview;
  sources: FileSummary[];
};

function createPreview(sources: FileSummary[]): ImportPreview {
  const { backups, ...total } = combineSummaries(sources);
  return {
    window: total.window,
    pointCount: total.pointCount,
    visitCount: total.visitCount,
    routeCount: backups.flatMap(backup => backup.savedRoutes).length,
    placeCount: backups.flatMap(backup => backup.namedPlaces).length,
    hasSettings: backups.length > 0,
    localTimeCount: total.localTimeCount,
    skippedCounts: {
      noTime: total.noTimeCount,
      invalid: total.invalidCount,
      inaccurate: total.inaccurateCount,
    },
  };
}

/** Throws if another import is running. One that only awaits confirmation expires. */
export async function ensureNoActiveImport(transaction: SqlTransaction) {
  const newest = await readNewestImport(transaction);
  if (newest?.status === 'staged') {
    await deleteImport(transaction, newest.id);
  } else if (newest && newest.status !== 'complete') {
    throw new ImportError('busy');
  }
}

/** The new row locks out other imports. */
async function beginImport(transaction: SqlTransaction, createdAt: number) {
  const newest = await readNewestImport(transaction);
  await ensureNoActiveImport(transaction);
  const id = newest ? newest.id + Math.max(newest.sourceWindows.length, 1) : 1;
  await insertImport(transaction, { id, createdAt });
  return id;
}

/** Removes the import's staged fixes and then its row, which releases the lock. */
export async function removeImport({ database }: HistoryContext, id: number) {
  await clearStagedFixes(database);
  await database.runTransaction(transaction => deleteImport(transaction, id));
  await releaseFreePages(database);
}

/** Rejects with an ImportError or a JobCancelledError, leaving nothing staged. */
export async function stageImport(
  history: HistoryContext,
  files: ReadableFile[],
  options: JobOptions = {},
): Promise<StagedImport> {
  const { database, clock } = history;
  const id = await database.runTransaction(transaction =>
    beginImport(transaction, clock.getTime()),
  );
  try {
    await clearStagedFixes(database);
    const reportProgress = createProgressReporter(options);
    const sources = await stageFiles(history, files, reportProgress);
    await database.runTransaction(transaction =>
      updateImport(transaction, id, { status: 'staged' }),
    );
    return { id, preview: createPreview(sources), sources };
  } catch (error) {
    await removeImport(history, id);
    throw error;
  }
}

/** Does nothing if staged was already merged, discarded or replaced. */
export async function discardStagedImport(
  history: HistoryContext,
  { id }: StagedImport,
) {
  const isClaimed = await history.database.runTransaction(transaction =>
    claimStagedImport(transaction, id, { status: 'undoing' }),
  );
  if (isClaimed) {
    await removeImport(history, id);
  }
}
