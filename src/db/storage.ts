// Operations on the database file as a whole.
import type { AppDatabase, SqlSession, SqlTransaction } from './database';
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

/** Rewrites the file and empties its journal, so neither keeps a copy of a deleted row. */
export async function eraseDeletedContent(database: AppDatabase) {
  await database.execute('VACUUM');
  await database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}
