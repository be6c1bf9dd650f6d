import { mergeStagedImport } from '@/location/import/merge-import';
import { stageImport } from '@/location/import/stage-import';
import {
  readLastImport,
  recoverInterruptedImport,
  undoLastImport,
} from '@/location/import/undo-import';

import type { NodeHistory } from '../../dev/node/history';
import { openNodeConnection } from '../../dev/node/sqlite-connection';
import { createFile } from './support/files';
import { createForeignBackup, recordDay } from './support/fixtures';
import {
  dumpHistory,
  importContents,
  openTestHistory,
} from './support/history';

let history: NodeHistory;
let initialDump: unknown;
let backup: string;
let shouldFail: () => boolean;

beforeEach(async () => {
  shouldFail = () => false;
  const connection = openNodeConnection();
  history = await openTestHistory({
    ...connection,
    // ROLLBACK always succeeds, as SQLite rolls back by itself after a crash.
    execute: (sql, params) =>
      sql !== 'ROLLBACK' && shouldFail()
        ? Promise.reject(new Error('disk I/O error'))
        : connection.execute(sql, params),
  });
  await recordDay(history, 0);
  initialDump = await dumpHistory(history);
  backup = await createForeignBackup();
});

/** Runs job while the statements selected by index fail. Returns whether it succeeded. */
async function runWithFaults(
  isFaulty: (statementIndex: number) => boolean,
  job: () => Promise<unknown>,
) {
  let statementIndex = 0;
  shouldFail = () => isFaulty(statementIndex++);
  const [result] = await Promise.allSettled([job()]);
  shouldFail = () => false;
  return result.status === 'fulfilled';
}

const importBackup = () => importContents(history, backup);
const runRecovery = () => recoverInterruptedImport(history, history.settings);

test('a failure of any one statement of an import changes nothing', async () => {
  let faultIndex = 0;
  while (!(await runWithFaults(index => index === faultIndex, importBackup))) {
    expect(await dumpHistory(history)).toEqual(initialDump);
    faultIndex++;
  }

  expect(faultIndex).toBeGreaterThan(50);
});

test('the next launch undoes an import killed at any statement', async () => {
  let killIndex = 0;
  while (!(await runWithFaults(index => index >= killIndex, importBackup))) {
    await runRecovery();
    expect(await dumpHistory(history)).toEqual(initialDump);
    killIndex++;
  }

  expect(killIndex).toBeGreaterThan(50);
});

test('an undo killed at any statement leaves all of the import or none', async () => {
  await importBackup();
  const importedDump = await dumpHistory(history);
  const { id } = (await readLastImport(history.database))!;
  const undoImport = () => undoLastImport(history, history.settings, id);

  let killIndex = 0;
  while (!(await runWithFaults(index => index >= killIndex, undoImport))) {
    await runRecovery();
    expect([initialDump, importedDump]).toContainEqual(
      await dumpHistory(history),
    );
    await importBackup();
    killIndex++;
  }

  expect(await dumpHistory(history)).toEqual(initialDump);
});

test('recovery reports an import that was killed while merging', async () => {
  const staged = await stageImport(history, [createFile(backup)]);
  await runWithFaults(
    index => index >= 20,
    () => mergeStagedImport(history, history.settings, staged),
  );

  expect(await runRecovery()).toBe(true);
});

test('recovery does not report an unconfirmed preview', async () => {
  await stageImport(history, [createFile(backup)]);

  expect(await runRecovery()).toBe(false);
});
