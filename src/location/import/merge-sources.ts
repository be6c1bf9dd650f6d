import type { AppDatabase } from '@/db/database';
import { takeStagedFixes } from '@/db/staged-fixes';
import type { ImportReport } from '@/lib/import-report';
import type { IncomingFix } from '@/lib/tracks/fix';
import type { OutcomeCounts } from '@/lib/tracks/fix-filter';
import type { ProgressReporter } from '@/transfer/job';

import { FIXES_PER_TRANSACTION } from '../derive-history';
import type { HistoryContext } from '../history-context';
import { createImportMerger } from '../import-fixes';
import { restoreBackupLists } from './restore-backup';
import type { StagedImport } from './stage-import';

async function* takeBatches(database: AppDatabase, sourceIndex: number) {
  let fixes: IncomingFix[] = [];
  for await (const hourFixes of takeStagedFixes(database, sourceIndex)) {
    fixes = fixes.concat(hourFixes);
    while (fixes.length >= FIXES_PER_TRANSACTION) {
      yield fixes.splice(0, FIXES_PER_TRANSACTION);
    }
  }
  yield fixes;
}

/** A source starts a segment unless it continues stored history. A backup keeps its own breaks. */
function markSourceStart(fix: IncomingFix | undefined) {
  if (fix && fix.kind !== 'restored') {
    fix.mark = 'resume-after-gap';
  }
}

function sumCounts<Key extends string>(
  records: Record<Key, number>[],
  key: Key,
) {
  return records.reduce((sum, record) => sum + record[key], 0);
}

/** Each source has its own import id, so it yields to the sources before it. */
export async function mergeSources(
  history: HistoryContext,
  { id, preview, sources }: StagedImport,
  reportProgress: ProgressReporter,
): Promise<Omit<ImportReport, 'changedSettingCount'>> {
  const { database } = history;
  const totalCount = Math.max(preview.pointCount + preview.visitCount, 1);
  let mergedCount = 0;
  const reportStep = () => reportProgress(mergedCount / totalCount);
  const outcomes: OutcomeCounts[] = [];
  const restoredCounts = [];

  for (const [sourceIndex, { backups }] of sources.entries()) {
    const importId = id + sourceIndex;
    for (const backup of backups) {
      const context = { database, importId, reportStep };
      restoredCounts.push(await restoreBackupLists(context, backup));
    }

    const merger = createImportMerger(history, importId);
    let isFirstBatch = true;
    for await (const fixes of takeBatches(database, sourceIndex)) {
      if (isFirstBatch) {
        markSourceStart(fixes[0]);
        isFirstBatch = false;
      }
      await merger.mergeFixes(fixes);
      mergedCount += fixes.length;
      await reportStep();
    }
    outcomes.push(merger.getCounts());
  }

  return {
    window: preview.window,
    addedCount: sumCounts(outcomes, 'added') + sumCounts(outcomes, 'collapsed'),
    addedRouteCount: sumCounts(restoredCounts, 'routeCount'),
    addedPlaceCount: sumCounts(restoredCounts, 'placeCount'),
    addedAddressCount: sumCounts(restoredCounts, 'addressCount'),
    skippedCounts: {
      noTime: preview.skippedCounts.noTime,
      invalid: preview.skippedCounts.invalid + sumCounts(outcomes, 'invalid'),
      inaccurate: sumCounts(outcomes, 'inaccurate'),
      jump: sumCounts(outcomes, 'jump'),
      covered: sumCounts(outcomes, 'covered'),
    },
  };
}
