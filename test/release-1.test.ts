// The files in fixtures/release-1 were written by the first release. Owners hold data
// like it, so a failure here needs a migration or a reader change, never new fixtures.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import LibsqlDatabase from 'libsql';

import { readSavedRoutes } from '@/db/saved-routes';
import { readLastImport, undoLastImport } from '@/location/import/undo-import';
import { recordFixes } from '@/location/record-fixes';
import { loadSettingsStore } from '@/stores/settings';
import { loadStayFilterStore } from '@/stores/stay-filter';

import type { NodeHistory } from '../dev/node/history';
import { openNodeConnection } from '../dev/node/sqlite-connection';
import { createDatabasePath } from './support/database-files';
import { createFix, getWindow } from './support/fixes';
import { expectDerivedDataToEqualRebuild, listStays } from './support/tables';
import {
  importContents,
  measureHistory,
  openTestHistory,
} from './transfer/support/history';

const THRESHOLDS = { stayRadiusM: 75, stayMinMinutes: 15 };
const IMPORTED_STAY = {
  ...getWindow(-36_000, -32_400),
  address: 'Marktplatz 2',
  utcOffsetMin: 120,
};
const RECORDED_STAYS = [
  { ...getWindow(0, 1800), address: 'Seestraße 1', placeName: 'Home' },
  { ...getWindow(2100, 3900), address: null },
];

function readFixture(name: string) {
  return readFileSync(path.join(__dirname, 'fixtures/release-1', name), 'utf8');
}

async function openStoredHistory() {
  const filePath = createDatabasePath();
  const database = new LibsqlDatabase(filePath);
  database.exec(readFixture('database.sql'));
  database.close();
  const history = await openTestHistory(openNodeConnection(filePath));
  await history.settings.updateState(THRESHOLDS);
  return history;
}

async function expectCompleteHistory(history: NodeHistory) {
  expect(await measureHistory(history)).toMatchObject({
    fixCount: 7,
    distanceMm: 500_000,
  });
  expect(await listStays(history)).toMatchObject([
    IMPORTED_STAY,
    ...RECORDED_STAYS,
  ]);
  expect(await readSavedRoutes(history.database)).toMatchObject([
    { name: 'Morning walk', distanceM: 500, isHistoryRemoved: false },
  ]);
}

describe('the database', () => {
  test('opens with its fixes, stays, addresses, places and routes', async () => {
    await expectCompleteHistory(await openStoredHistory());
  });

  test('holds the derived data that a rebuild gives', async () => {
    await expectDerivedDataToEqualRebuild(await openStoredHistory());
  });

  test('continues its open stay', async () => {
    const history = await openStoredHistory();

    await recordFixes(history, [createFix(4200, 500)]);

    expect((await listStays(history)).at(-1)).toMatchObject({
      ...getWindow(2100, 4200),
      status: 'open',
    });
  });

  test('can undo its last import', async () => {
    const history = await openStoredHistory();
    const lastImport = await readLastImport(history.database);

    await undoLastImport(history, history.settings, lastImport!.id);

    expect(await listStays(history)).toMatchObject(RECORDED_STAYS);
  });
});

test('the backup restores the same history and its settings', async () => {
  const history = await openTestHistory();

  await importContents(history, readFixture('backup.json'));

  await expectCompleteHistory(history);
  expect(history.settings.getState()).toMatchObject({
    ...THRESHOLDS,
    samplingMode: 'precise',
    units: 'mi',
  });
});

// No stored value is a default, so one that is reset fails the comparison.
test.each([
  ['settings', loadSettingsStore],
  ['stay-filter', loadStayFilterStore],
])('every value stored under "%s" is loaded', async (key, loadStore) => {
  const store = await loadStore({
    getItem: async storageKey => readFixture(`${storageKey}.json`),
    setItem: async () => {},
  });

  expect(store.getState()).toMatchObject(
    JSON.parse(readFixture(`${key}.json`)),
  );
});
