// Runs traces and files through the app's own recorder and import paths, into an
// empty in-memory database, and prints a summary as JSON.
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { importErrors } from '@/i18n/en/import-errors';
import { i18n } from '@/i18n/i18n';
import { mergeStagedImport } from '@/location/import/merge-import';
import { stageImport } from '@/location/import/stage-import';
import { drainQueue } from '@/location/recorder/drain-queue';
import type { PositionSource } from '@/services/position-source';
import { ImportError } from '@/transfer/import-error';
import { exportBackup } from '@/transfer/writers/backup';

import { createNodeExportService, openNodeFile } from '../node/files';
import { type NodeHistory, openNodeHistory } from '../node/history';
import { createSimulatedPositionSource } from '../stand-ins/position-source';
import { summarizeHistory } from './summary';
import { parseTraceCsv } from './trace-csv';

const USAGE =
  'Usage: npm run -s replay -- [--live TRACE.csv] [FILE...] [--export BACKUP.json]';

async function recordTrace(history: NodeHistory, tracePath: string) {
  const positions = parseTraceCsv(await readFile(tracePath, 'utf8'));
  const queue = positions.map((position, index) => ({
    ...position,
    id: String(index),
  }));
  // The stand-in's own queue sorts by time, which would hide late deliveries.
  const source: PositionSource = {
    ...createSimulatedPositionSource(history.clock),
    readQueue: async limit => queue.slice(0, limit),
    async removeFromQueue(batch) {
      queue.splice(0, batch.length);
    },
  };
  await drainQueue(history, source, {
    foregroundSinceTs: null,
    isForegroundOnly: false,
  });
}

async function importFiles(history: NodeHistory, filePaths: string[]) {
  const skipped: Record<string, number> = {};
  const counts = { points_read: 0, visits_read: 0, skipped };
  for (const filePath of filePaths) {
    const staged = await stageImport(history, [await openNodeFile(filePath)]);
    const report = await mergeStagedImport(history, history.settings, staged);
    counts.points_read += staged.preview.pointCount;
    counts.visits_read += staged.preview.visitCount;
    for (const [cause, count] of Object.entries(report.skippedCounts)) {
      skipped[cause] = (skipped[cause] ?? 0) + count;
    }
  }
  return counts;
}

async function runReplay() {
  const { values, positionals: filePaths } = parseArgs({
    allowPositionals: true,
    options: { live: { type: 'string' }, export: { type: 'string' } },
  });
  if (!values.live && filePaths.length === 0) {
    throw new Error(USAGE);
  }

  const history = await openNodeHistory();
  if (values.live) {
    await recordTrace(history, values.live);
  }
  const counts =
    filePaths.length > 0 && (await importFiles(history, filePaths));
  if (values.export) {
    const files = createNodeExportService(values.export);
    await exportBackup({ ...history, files });
  }
  const summary = await summarizeHistory(history.database);
  console.log(JSON.stringify({ ...counts, ...summary }, null, 2));
}

runReplay().catch((error: Error) => {
  console.error(
    error instanceof ImportError
      ? i18n.t(error.code, importErrors[error.code], error.values)
      : error.message,
  );
  process.exitCode = 1;
});
