import fc from 'fast-check';

import { readNamedPlaces } from '@/db/places';
import { readSavedRoutes, renameSavedRoute } from '@/db/saved-routes';
import { deleteAllTables } from '@/location/delete-history';
import { markPause, recordFixes } from '@/location/record-fixes';

import type { NodeHistory } from '../../dev/node/history';
import { TEST_NOW_TS } from '../support/history-context';
import { recordingArbitrary } from '../support/fixes';
import { listStays, listStoredFixes } from '../support/tables';
import { createWalk, recordDay, START_TS } from './support/fixtures';
import {
  dumpHistory,
  importContents,
  openTestHistory,
  readContent,
  writeBackupText,
} from './support/history';

const LOCAL_KEYS = ['id', 'importId', 'placeId', 'lastBackupTs'];

/** Everything that a backup preserves, without the values that are local to a phone. */
async function readOwnerData(history: NodeHistory) {
  const data = {
    fixes: await listStoredFixes(history),
    stays: await listStays(history),
    routes: await readSavedRoutes(history.database),
    places: await readNamedPlaces(history.database),
    settings: history.settings.getState(),
  };
  return JSON.parse(
    JSON.stringify(data, (key, value) =>
      LOCAL_KEYS.includes(key) ? undefined : value,
    ),
  );
}

async function openHistoryWithDays(...dayIndexes: number[]) {
  const history = await openTestHistory();
  for (const dayIndex of dayIndexes) {
    await recordDay(history, dayIndex);
  }
  return history;
}

async function createBackupObject() {
  return JSON.parse(await writeBackupText(await openHistoryWithDays(0)));
}

function reverseKeys(object: object) {
  return Object.fromEntries(Object.entries(object).reverse());
}

const settingsArbitrary = fc.record({
  units: fc.constantFrom('km', 'mi'),
  samplingMode: fc.constantFrom('batterySaver', 'balanced', 'precise'),
  stayRadiusM: fc.integer({ min: 25, max: 500 }),
  stayMinMinutes: fc.integer({ min: 1, max: 20 }),
});

test('export, delete all and import restores fixes, stays, routes, places and settings', async () => {
  await fc.assert(
    fc.asyncProperty(
      recordingArbitrary,
      settingsArbitrary,
      async (trace, settings) => {
        const history = await openTestHistory();
        await history.settings.updateState(settings);
        await recordDay(history, -1);
        await recordFixes(history, trace);
        await markPause(history);
        const expectedData = await readOwnerData(history);

        const text = await writeBackupText(history);
        await deleteAllTables(history);
        await history.settings.resetState();
        await importContents(history, text);

        expect(await readOwnerData(history)).toEqual(expectedData);
      },
    ),
  );
});

test('restores a history that spans many pages and batches', async () => {
  const [history, copy] = [await openTestHistory(), await openTestHistory()];
  await recordFixes(history, createWalk(START_TS, 5000));

  await importContents(copy, await writeBackupText(history));

  expect(await readOwnerData(copy)).toEqual(await readOwnerData(history));
});

test('importing twice adds nothing', async () => {
  const backup = await createBackupObject();
  const history = await openTestHistory();
  await importContents(history, backup);
  const expectedDump = await dumpHistory(history);

  const report = await importContents(history, backup);

  expect(report).toMatchObject({
    addedCount: 0,
    skippedCounts: { covered: 5 },
  });
  expect(await dumpHistory(history)).toEqual(expectedDump);
});

test('importing onto a phone with two days of its own keeps both', async () => {
  const history = await openHistoryWithDays(2, 3);

  await importContents(
    history,
    await writeBackupText(await openHistoryWithDays(0, 1)),
  );

  const { stays, routes, places } = await readOwnerData(
    await openHistoryWithDays(0, 1, 2, 3),
  );
  expect(await readOwnerData(history)).toMatchObject({
    stays,
    routes,
    places,
    fixes: { length: 20 },
  });
});

test('a route renamed since the backup is not duplicated', async () => {
  const history = await openHistoryWithDays(0);
  const text = await writeBackupText(history);
  await history.database.runTransaction(transaction =>
    renameSavedRoute(transaction, {
      id: 1,
      name: 'Renamed',
      nowTs: TEST_NOW_TS,
    }),
  );

  await importContents(history, text);

  expect(await readSavedRoutes(history.database)).toMatchObject([
    { name: 'Renamed' },
  ]);
});

test.each<[string, (text: string) => unknown]>([
  ['a byte-order mark', text => `\uFEFF${text}`],
  ['CRLF line ends', text => text.replaceAll('\n', '\r\n')],
  ['indentation', text => JSON.stringify(JSON.parse(text), null, '\t')],
  ['reversed keys', text => reverseKeys(JSON.parse(text))],
  ['an unknown key', text => ({ note: [1], ...JSON.parse(text) })],
])('restores a backup with %s', async (_name, transform) => {
  const [history, copy] = [
    await openHistoryWithDays(0, 1),
    await openTestHistory(),
  ];

  await importContents(copy, transform(await writeBackupText(history)));

  expect(await readOwnerData(copy)).toEqual(await readOwnerData(history));
});

test('the preview gives what a backup holds', async () => {
  const { preview } = await readContent(await createBackupObject());

  expect(preview).toMatchObject({
    pointCount: 5,
    routeCount: 1,
    placeCount: 1,
    hasSettings: true,
  });
});

test('invalid entries are counted, and an invalid setting leaves the current value', async () => {
  const history = await openTestHistory();
  await history.settings.updateState({ units: 'mi' });
  const backup = await createBackupObject();
  backup.fixes[1] = 'text';
  backup.savedRoutes[0].name = ' ';
  backup.settings.units = 'leagues';

  const report = await importContents(history, backup);

  expect(report).toMatchObject({
    addedCount: 4,
    addedRouteCount: 0,
    skippedCounts: { invalid: 3 },
  });
  expect(history.settings.getState().units).toBe('mi');
});

describe('settings that belong to one phone', () => {
  const localSettings = {
    addressServerUrl: 'https://addresses.example/?key=1',
    isRecording: true,
    isOnboardingDone: true,
  };

  test('are not exported', async () => {
    const history = await openTestHistory();
    await history.settings.updateState(localSettings);

    const { settings } = JSON.parse(await writeBackupText(history));

    expect(Object.keys(settings)).toEqual([
      'samplingMode',
      'stayRadiusM',
      'stayMinMinutes',
      'units',
    ]);
  });

  test('are not imported', async () => {
    const history = await openTestHistory();
    const expectedSettings = history.settings.getState();

    await importContents(history, {
      ...(await createBackupObject()),
      settings: localSettings,
    });

    expect(history.settings.getState()).toEqual(expectedSettings);
  });
});

test.each([
  [{ version: 2, fixes: [{ newShape: true }] }, 'newerBackup'],
  [{ version: undefined }, 'noBackupVersion'],
  [{ format: 'other-app', version: 2 }, 'unknownFormat'],
])(
  'refuses a backup with %j as %s, even when the signature comes last',
  async (changes, code) => {
    const backup = reverseKeys({ ...(await createBackupObject()), ...changes });

    await expect(readContent(backup)).rejects.toMatchObject({ code });
  },
);
