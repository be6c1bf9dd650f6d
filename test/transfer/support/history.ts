import { takeStagedFixes } from '@/db/staged-fixes';
import { measureWindow } from '@/db/tracks';
import { UNBOUNDED_WINDOW } from '@/lib/time/time-window';
import type { IncomingFix } from '@/lib/tracks/fix';
import { mergeStagedImport } from '@/location/import/merge-import';
import { stageImport } from '@/location/import/stage-import';
import { exportBackup } from '@/transfer/writers/backup';

import { type NodeHistory, openNodeHistory } from '../../../dev/node/history';
import { openNodeConnection } from '../../../dev/node/sqlite-connection';
import { TEST_NOW_TS } from '../../support/history-context';
import { readTables } from '../../support/tables';
import { createExportRecorder, createFile } from './files';

export function openTestHistory(connection = openNodeConnection()) {
  const clock = { getTime: () => TEST_NOW_TS, getTimeZone: () => 'UTC' };
  return openNodeHistory({ connection, clock });
}

/** Imports the contents as files picked together. */
export async function importContents(
  history: NodeHistory,
  ...contents: unknown[]
) {
  const files = contents.map(content => createFile(content));
  const staged = await stageImport(history, files);
  return mergeStagedImport(history, history.settings, staged);
}

/** What the readers make of a file, in time order and before any filtering. */
export async function readContent(content: unknown, name?: string) {
  const history = await openTestHistory();
  const { preview } = await stageImport(history, [createFile(content, name)]);
  const hours: IncomingFix[][] = [];
  for await (const fixes of takeStagedFixes(history.database, 0)) {
    hours.push(fixes);
  }
  return { preview, fixes: hours.flat() };
}

export async function writeBackupText(history: NodeHistory) {
  const files = createExportRecorder();
  await exportBackup({ ...history, files });
  return files.output.text;
}

export function measureHistory({ database }: NodeHistory) {
  return measureWindow(database, UNBOUNDED_WINDOW);
}

/** The settings and every row of every table. */
export async function dumpHistory({ database, settings }: NodeHistory) {
  return { ...(await readTables(database)), settings: settings.getState() };
}
