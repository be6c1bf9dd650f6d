import { spawnSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';

import fc from 'fast-check';

import { recoverInterruptedJobs } from '@/location/recovery';
import { recordFixes } from '@/location/record-fixes';

import { openNodeHistory } from '../../dev/node/history';
import { openNodeConnection } from '../../dev/node/sqlite-connection';
import { createDatabasePath } from '../support/database-files';
import {
  expectDerivedDataToEqualRebuild,
  listStoredFixes,
  readTables,
} from '../support/tables';
import { DELETION_RANGE, INITIAL_FIXES, JOBS, LIVE_FIXES } from './jobs';

const WRITE_STATEMENT = /^(insert|update|delete|create|commit|vacuum)/i;
const templatePath = createDatabasePath();

const getTimes = fixes => fixes.map(fix => fix.timestamp);
const openFile = filePath =>
  openNodeHistory({ connection: openNodeConnection(filePath) });

beforeAll(async () => {
  const history = await openFile(templatePath);
  await recordFixes(history, INITIAL_FIXES);
  await history.database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
});

function copyTemplate() {
  const filePath = createDatabasePath();
  copyFileSync(templatePath, filePath);
  return filePath;
}

/** A connection on which write number failureIndex fails. */
function openFaultyConnection(filePath: string, failureIndex: number) {
  const connection = openNodeConnection(filePath);
  let writeIndex = 0;
  return {
    ...connection,
    execute: (sql, params) =>
      WRITE_STATEMENT.test(sql) && writeIndex++ === failureIndex
        ? Promise.reject(new Error('database or disk is full'))
        : connection.execute(sql, params),
  };
}

/** After recovery, a job has either finished or had no effect on older history. */
async function expectRecovery(history, jobName: string) {
  await recoverInterruptedJobs(history, history.settings);
  const storedFixes = await listStoredFixes(history);
  const finishedCounts = {
    deletion: INITIAL_FIXES.filter(
      fix => fix.timestamp >= DELETION_RANGE.beforeTs,
    ).length,
    import: INITIAL_FIXES.length + 1000,
  };
  const olderFixes = storedFixes.filter(
    fix => fix.timestamp < LIVE_FIXES[0].timestamp,
  );
  expect([INITIAL_FIXES.length, finishedCounts[jobName]]).toContain(
    olderFixes.length,
  );
  await expectDerivedDataToEqualRebuild(history);
}

// test/transfer fails each statement of an import.
test.each(['recording', 'rebuild', 'deletion'])(
  '%s recovers from a failure of each of its writes',
  async jobName => {
    let failureIndex = 0;
    let result;
    do {
      const filePath = copyTemplate();
      const history = await openNodeHistory({
        connection: openFaultyConnection(filePath, failureIndex++),
      });
      [result] = await Promise.allSettled([JOBS[jobName](history)]);
      const { database } = await openFile(filePath);
      await expectRecovery({ ...history, database }, jobName);
    } while (result.status === 'rejected');
    expect(failureIndex).toBeGreaterThan(5);
  },
);

test('a migration that fails at any write is applied at the next launch', async () => {
  const expectedTables = await readTables((await openNodeHistory()).database);
  let failureIndex = 0;
  let result;
  do {
    const filePath = createDatabasePath();
    [result] = await Promise.allSettled([
      openNodeHistory({
        connection: openFaultyConnection(filePath, failureIndex++),
      }),
    ]);
    expect(await readTables((await openFile(filePath)).database)).toEqual(
      expectedTables,
    );
  } while (result.status === 'rejected');
  expect(failureIndex).toBeGreaterThan(5);
});

test.each(['rebuild', 'deletion', 'import'])(
  'fixes that arrive during a %s are all stored',
  async jobName => {
    const history = await openFile(copyTemplate());
    const job = JOBS[jobName](history);
    for (const fix of LIVE_FIXES) {
      await recordFixes(history, [fix]);
      await new Promise(resolve => setTimeout(resolve));
    }
    await job;
    expect(
      getTimes(await listStoredFixes(history)).slice(-LIVE_FIXES.length),
    ).toEqual(getTimes(LIVE_FIXES));
    await expectDerivedDataToEqualRebuild(history);
  },
);

describe('a process killed', () => {
  const numRuns = Math.ceil(fc.readConfigureGlobal().numRuns / 20);
  const checkKills = (maxKillIndex, check) =>
    fc.assert(fc.asyncProperty(fc.noBias(fc.nat(maxKillIndex)), check), {
      numRuns,
      endOnFailure: true,
    });

  /** Returns the times of the fixes that the process acknowledged. */
  function runKilledProcess(
    filePath: string,
    jobName: string,
    killIndex: number,
  ) {
    const args = [
      '--import',
      'tsx',
      require.resolve('./killed-process.ts'),
      filePath,
      jobName,
      String(killIndex),
    ];
    const { signal, stdout } = spawnSync(process.execPath, args, {
      encoding: 'utf8',
    });
    expect(signal).toBe('SIGKILL');
    return stdout.split('\n').filter(Boolean).map(Number);
  }

  test.each([
    ['recording', 200],
    ['rebuild', 160],
    ['deletion', 160],
    ['import', 350],
  ])('during a %s keeps every acknowledged fix', (jobName, maxKillIndex) =>
    checkKills(maxKillIndex, async killIndex => {
      const filePath = copyTemplate();
      const acknowledgedTimes = runKilledProcess(filePath, jobName, killIndex);
      const history = await openFile(filePath);
      await expectRecovery(history, jobName);
      expect(getTimes(await listStoredFixes(history))).toEqual(
        expect.arrayContaining(acknowledgedTimes),
      );
    }),
  );

  test('during the migration leaves a database that opens', () =>
    checkKills(22, async killIndex => {
      const filePath = createDatabasePath();
      runKilledProcess(filePath, 'recording', killIndex);
      const history = await openFile(filePath);
      await JOBS.recording(history);
      expect(await listStoredFixes(history)).toHaveLength(LIVE_FIXES.length);
    }));
});
