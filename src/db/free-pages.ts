import type { AppDatabase } from './database';

const PAGES_PER_STEP = 1000;

/** Returns the space of deleted rows to the file system, in short steps. */
export async function releaseFreePages(database: AppDatabase) {
  const [row] = await database.execute('PRAGMA freelist_count');
  for (let count = Number(row?.[0]); count > 0; count -= PAGES_PER_STEP) {
    await database.execute(`PRAGMA incremental_vacuum(${PAGES_PER_STEP})`);
  }
  await database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
}
