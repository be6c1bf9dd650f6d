import type { SqlSession } from '@/db/database';
import { readStoredFixes } from '@/db/fixes';
import { readOverlappingStays } from '@/db/stays';
import { UNBOUNDED_WINDOW } from '@/lib/time/time-window';
import { deriveHours } from '@/location/derive-history';
import type { HistoryContext } from '@/location/history-context';

export function listStoredFixes({ database }: HistoryContext) {
  return readStoredFixes(database, UNBOUNDED_WINDOW, 1_000_000);
}

export function listStays({ database }: HistoryContext) {
  return readOverlappingStays(database, UNBOUNDED_WINDOW);
}

/** Every row of every table that SQLite itself lists. */
export async function readTables(session: SqlSession) {
  const tables: Record<string, unknown[]> = {};
  for (const [name] of await session.execute(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  )) {
    tables[String(name)] = await session.execute(`SELECT * FROM ${name}`);
  }
  return tables;
}

/** Derives everything again in one pass from empty tables, and expects no difference. */
export async function expectDerivedDataToEqualRebuild(history: HistoryContext) {
  const { database } = history;
  const readDerivedRows = async () => [
    await database.execute('SELECT * FROM hour_summaries'),
    await database.execute('SELECT * FROM stays'),
  ];
  const actualRows = await readDerivedRows();
  await database.runTransaction(async transaction => {
    await transaction.execute('DELETE FROM hour_summaries');
    await transaction.execute('DELETE FROM stays');
    await deriveHours(
      transaction,
      UNBOUNDED_WINDOW,
      history.getStayThresholds(),
    );
  });
  expect(actualRows).toEqual(await readDerivedRows());
}
