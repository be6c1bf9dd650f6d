import { readFileSync, writeFileSync } from 'node:fs';

import { openAppDatabase } from '@/db/database';
import { NewerDatabaseError } from '@/db/migrations';
import { EMPTY_STAY_FILTER } from '@/lib/stays/stay-filter';
import { recordFixes } from '@/location/record-fixes';
import { loadSettingsStore } from '@/stores/settings';
import { loadStayFilterStore } from '@/stores/stay-filter';

import { openNodeConnection } from '../../dev/node/sqlite-connection';
import { createDatabasePath } from '../support/database-files';
import { createWalkFixes, getTs } from '../support/fixes';
import { createRecordedHistory } from '../support/history-context';
import {
  expectDerivedDataToEqualRebuild,
  listStoredFixes,
} from '../support/tables';

const createStorage = (json: string) => ({
  getItem: async () => json,
  setItem: jest.fn(),
});

test.each(['{"units":', 'null', '[]', '7'])(
  'the settings %s load as defaults',
  async json => {
    const settings = await loadSettingsStore(createStorage(json));
    expect(settings.getState()).toMatchObject({
      units: 'km',
      stayRadiusM: 100,
    });
  },
);

test('one corrupt setting does not reset the others', async () => {
  const settings = await loadSettingsStore(
    createStorage('{"units":"mi","stayRadiusM":-4}'),
  );
  expect(settings.getState()).toMatchObject({ units: 'mi', stayRadiusM: 100 });
});

test('a corrupt stay filter loads as the empty filter', async () => {
  const filter = await loadStayFilterStore(
    createStorage('{"pin":{"lat":999,"lon":0},"weekdays":[9],"dates":"soon"}'),
  );
  expect(filter.getState()).toEqual(EMPTY_STAY_FILTER);
});

test('a corrupt database is refused and left untouched', async () => {
  const filePath = createDatabasePath();
  const bytes = Buffer.alloc(8192, 'not SQLite');
  writeFileSync(filePath, bytes);
  await expect(
    openAppDatabase(openNodeConnection(filePath)),
  ).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });
  expect(readFileSync(filePath)).toEqual(bytes);
});

test('a database whose newest fixes are corrupt is refused', async () => {
  const filePath = createDatabasePath();
  const database = await openAppDatabase(openNodeConnection(filePath));
  const [[pageNumber]] = await database.execute(
    "SELECT rootpage FROM sqlite_master WHERE name = 'fixes'",
  );
  await database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  const corruptPath = createDatabasePath();
  writeFileSync(
    corruptPath,
    readFileSync(filePath).fill(
      0xff,
      (pageNumber - 1) * 4096,
      pageNumber * 4096,
    ),
  );
  await expect(
    openAppDatabase(openNodeConnection(corruptPath)),
  ).rejects.toMatchObject({ code: 'SQLITE_CORRUPT' });
});

test('a database from a newer release is refused and left untouched', async () => {
  const filePath = createDatabasePath();
  await openNodeConnection(filePath).execute('PRAGMA user_version = 999');
  const bytes = readFileSync(filePath);
  await expect(openAppDatabase(openNodeConnection(filePath))).rejects.toThrow(
    NewerDatabaseError,
  );
  expect(readFileSync(filePath)).toEqual(bytes);
});

test('fixes recorded after the clock is set back a week are kept', async () => {
  const history = await createRecordedHistory(createWalkFixes(10, 7 * 86_400));
  const clock = { ...history.clock, getTime: () => getTs(600) };
  for (const fix of createWalkFixes(10)) {
    await recordFixes({ ...history, clock }, [fix]);
  }
  expect(await listStoredFixes(history)).toHaveLength(20);
  await expectDerivedDataToEqualRebuild(history);
});
