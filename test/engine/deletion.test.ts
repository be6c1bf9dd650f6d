import { writeCachedAddress } from '@/db/address-cache';
import { saveNamedPlace } from '@/db/places';
import { insertSavedRoute, readSavedRoutes } from '@/db/saved-routes';
import { readTrack } from '@/db/tracks';
import { getAddressKey } from '@/lib/geo/coordinates';
import { UNBOUNDED_WINDOW } from '@/lib/time/time-window';
import { deleteAllTables, deleteHistory } from '@/location/delete-history';
import {
  createImportMerger,
  deleteImportedFixes,
} from '@/location/import-fixes';
import { recordFixes } from '@/location/record-fixes';

import { openNodeConnection } from '../../dev/node/sqlite-connection';
import {
  createDatabasePath,
  readDatabaseBytes,
} from '../support/database-files';
import {
  createFix,
  createVisit,
  createWalkFixes,
  getPosition,
  getTs,
  getWindow,
} from '../support/fixes';
import {
  createHistoryContext,
  createRecordedHistory,
  TEST_NOW_TS,
} from '../support/history-context';
import { listStays, listStoredFixes, readTables } from '../support/tables';

const deleteSeconds = (history, startS, beforeS) =>
  deleteHistory(history, { startTs: getTs(startS), beforeTs: getTs(beforeS) });

const saveRoute = ({ database }, window) =>
  database.runTransaction(transaction =>
    insertSavedRoute(transaction, { name: 'Walk', window, nowTs: TEST_NOW_TS }),
  );

test('a stay that straddles the date is cut, and keeps its address', async () => {
  const history = await createRecordedHistory([
    createVisit(0, 7200, 0, { address: '1 Mill Lane' }),
  ]);
  await deleteSeconds(history, -100, 3600);
  expect(await listStays(history)).toMatchObject([
    { ...getWindow(3600, 7200), address: '1 Mill Lane', status: 'open' },
  ]);
});

test('deleting the middle of a stay leaves two stays', async () => {
  const history = await createRecordedHistory([createVisit(0, 7200, 0)]);
  await deleteSeconds(history, 3000, 3060);
  expect(await listStays(history)).toMatchObject([
    getWindow(0, 3000),
    getWindow(3060, 7200),
  ]);
});

test('no line crosses a deleted stretch', async () => {
  const history = await createRecordedHistory(createWalkFixes(10));
  await deleteSeconds(history, 240, 301);
  const { segments } = await readTrack(history.database, UNBOUNDED_WINDOW);
  expect(segments.map(segment => segment.length)).toEqual([4, 4]);
});

test('the fix recorded after deleting the newest ones starts a segment', async () => {
  const history = await createRecordedHistory(createWalkFixes(5));
  await deleteSeconds(history, 180, 241);
  await recordFixes(history, [createFix(300, 500)]);
  expect((await listStoredFixes(history)).at(-1).startsSegment).toBe(true);
});

describe('a saved route', () => {
  let history;

  beforeEach(async () => {
    history = await createRecordedHistory(createWalkFixes(20));
    await saveRoute(history, getWindow(300, 900));
  });

  test('keeps its stats when one of its fixes is deleted', async () => {
    await deleteSeconds(history, 600, 601);
    expect(await readSavedRoutes(history.database)).toMatchObject([
      { isHistoryRemoved: true, distanceM: 1000, elapsedS: 600 },
    ]);
  });

  test('is unaffected by deleting everything before it', async () => {
    await deleteSeconds(history, 0, 300);
    expect(await readSavedRoutes(history.database)).toMatchObject([
      { isHistoryRemoved: false },
    ]);
  });

  test('regains its line when its fixes are imported again', async () => {
    await deleteSeconds(history, 0, 2000);
    await createImportMerger(history, 1).mergeFixes(createWalkFixes(20));
    expect(await readSavedRoutes(history.database)).toMatchObject([
      { isHistoryRemoved: false },
    ]);
  });
});

test('a route loses its line when only the end of a stay in it is deleted', async () => {
  const history = await createRecordedHistory([
    createVisit(0, 3600, 0),
    createFix(3660, 500),
  ]);
  await saveRoute(history, getWindow(0, 3660));
  await deleteSeconds(history, 1800, 3601);
  expect(await readSavedRoutes(history.database)).toMatchObject([
    { isHistoryRemoved: true },
  ]);
});

test('undoing an import does not affect a route whose gap another import filled', async () => {
  const history = await createRecordedHistory([
    createFix(0, 0),
    createFix(2000, 900),
  ]);
  await saveRoute(history, getWindow(0, 2000));
  await createImportMerger(history, 1).mergeFixes([createFix(1000, 400)]);
  await createImportMerger(history, 2).mergeFixes([
    createFix(-9000, 0),
    createFix(9000, 0),
  ]);
  await deleteImportedFixes(history, 2, getWindow(-9000, 9000));
  expect(await readSavedRoutes(history.database)).toMatchObject([
    { isHistoryRemoved: false },
  ]);
});

describe('on a database file', () => {
  const OLD_FIXES = [
    createVisit(-4000, -60, 0, { address: '7 Secret Street' }),
    ...createWalkFixes(3000, 0, 200),
  ];
  const NEW_FIXES = [
    ...createWalkFixes(3000, 200_000, 400_050),
    createVisit(400_000, 404_000, 0.5e6, { address: '1 Mill Lane' }),
  ];
  let history;
  let filePath;

  function encodeLatitude({ lat }) {
    const bytes = Buffer.alloc(8);
    bytes.writeDoubleBE(lat);
    return bytes;
  }

  beforeEach(async () => {
    filePath = createDatabasePath();
    history = await createHistoryContext({
      connection: openNodeConnection(filePath),
    });
    await recordFixes(history, NEW_FIXES);
    await createImportMerger(history, 1).mergeFixes(OLD_FIXES);
    await saveRoute(history, getWindow(0, 600));
    const stays = await listStays(history);
    await history.database.runTransaction(async transaction => {
      await saveNamedPlace(transaction, {
        ...getPosition(50),
        name: 'Home',
        radiusM: 100,
      });
      for (const stay of stays) {
        await writeCachedAddress(transaction, {
          key: getAddressKey(stay),
          address: stay.address,
          fetchedAt: TEST_NOW_TS,
        });
      }
    });
  });

  test('deleted positions leave the file and its journal', async () => {
    await deleteSeconds(history, -5000, 190_000);
    const bytes = readDatabaseBytes(filePath);
    expect(
      OLD_FIXES.slice(1).filter(fix => bytes.includes(encodeLatitude(fix))),
    ).toEqual([]);
    expect(bytes.includes(encodeLatitude(NEW_FIXES[0]))).toBe(true);
  });

  test('only cached addresses of remaining stays are kept', async () => {
    await deleteSeconds(history, -5000, 190_000);
    expect(
      await history.database.execute('SELECT address FROM address_cache'),
    ).toEqual([['1 Mill Lane']]);
  });

  test('deleting all data empties every table', async () => {
    await deleteAllTables(history);
    const tables = await readTables(history.database);
    expect(Object.keys(tables)).toContain('fixes');
    expect(Object.values(tables).flat()).toEqual([]);
  });

  test('deleting all data removes addresses from the file and its journal', async () => {
    expect(readDatabaseBytes(filePath).includes('Secret Street')).toBe(true);
    await deleteAllTables(history);
    expect(readDatabaseBytes(filePath).toString('latin1')).not.toMatch(
      /secret street/i,
    );
  });
});
