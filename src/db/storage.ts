// Operations on the database file as a whole.
import type { AppDatabase, SqlSession, SqlTransaction } from './database';
import { releaseFreePages } from './free-pages';
import {
  engineState,
  imports,
  places,
  savedRoutes,
  stagedFixes,
} from './schema';

export async function readDatabaseSizeBytes(session: SqlSession) {
  const [row] = await session.execute(
    'SELECT page_count * page_size FROM pragma_page_count, pragma_page_size',
  );
  return Number(row?.[0]);
}

/** Clears the tables that deleting all fixes does not empty. */
export async function clearNonHistoryTables(transaction: SqlTransaction) {
  for (const table of [
    savedRoutes,
    places,
    imports,
    stagedFixes,
    engineState,
  ]) {
    await transaction.orm.delete(table);
  }
  transaction.publishChange({ topic: 'routes' });
  transaction.publishChange({ topic: 'places' });
  transaction.publishChange({ topic: 'imports' });
}

/**
 * secure_delete zeroes a deleted row, but not the copies that rebalancing left in
 * other pages. Only VACUUM removes those; it needs free space, so that is released first.
 */
export async function eraseDeletedRows(database: AppDatabase) {
  await releaseFreePages(database);
  await database.execute('VACUUM');
  await database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}
