import { FIXES_PER_TRANSACTION } from '@/location/derive-history';
import { createImportMerger } from '@/location/import-fixes';
import { recordFixes } from '@/location/record-fixes';

import { openNodeConnection } from '../../dev/node/sqlite-connection';
import {
  createFix,
  createVisit,
  createWalkFixes,
  getWindow,
} from '../support/fixes';
import {
  createHistoryContext,
  createRecordedHistory,
} from '../support/history-context';
import { listStays, listStoredFixes } from '../support/tables';

test('a visit around more fixes than one transaction reads is cut to the uncovered time', async () => {
  const walkFixCount = 2.5 * FIXES_PER_TRANSACTION;
  const walkEndS = (walkFixCount - 1) * 60;
  const history = await createRecordedHistory(createWalkFixes(walkFixCount));
  await createImportMerger(history, 1).mergeFixes([
    createVisit(-3600, walkEndS + 3600, -9000),
  ]);
  expect(await listStays(history)).toMatchObject([
    getWindow(-3600, 0),
    getWindow(walkEndS + 0.001, walkEndS + 3600),
  ]);
});

test('a visit may start at the instant another ends', async () => {
  const history = await createRecordedHistory([
    createVisit(0, 900, 0),
    createVisit(900, 1800, 5000),
  ]);
  expect(await listStays(history)).toMatchObject([
    getWindow(0, 900),
    getWindow(900, 1800),
  ]);
});

test('an imported fix does not collapse into a recorded one', async () => {
  const history = await createRecordedHistory([createFix(0, 0)]);
  await createImportMerger(history, 1).mergeFixes([createFix(60, 0)]);
  expect(await listStoredFixes(history)).toMatchObject([
    { importId: null },
    { importId: 1 },
  ]);
});

test('storing a fix reads no more rows after five days in one stay than after five hours', async () => {
  async function countRowsRead(hourCount: number) {
    const connection = openNodeConnection();
    const execute = jest.fn(connection.execute);
    const history = await createHistoryContext({
      connection: { ...connection, execute },
    });
    const fixes = Array.from({ length: hourCount * 60 }, (_, minute) =>
      createFix(minute * 60, (minute % 2) * 30),
    );
    await recordFixes(history, fixes.slice(0, -1));
    execute.mockClear();
    await recordFixes(history, fixes.slice(-1));
    return (
      await Promise.all(execute.mock.results.map(result => result.value))
    ).flat().length;
  }

  expect(await countRowsRead(120)).toBe(await countRowsRead(5));
});
