import type { AppDatabase } from './database';

/** Empties the journal, which holds copies of deleted rows. */
export async function releaseFreePages(database: AppDatabase) {
  await database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}
