import type { SqlValue } from '@/services/sql-connection';

import type { SqlSession } from './database';

const ROWS_PER_STATEMENT = 200;

/**
 * Runs `${insertClause} VALUES (…), (…)` in chunks. drizzle's query builder is
 * about 30 times slower for bulk writes.
 */
export async function insertRows(
  session: SqlSession,
  insertClause: string,
  rows: SqlValue[][],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(start, start + ROWS_PER_STATEMENT);
    const rowPlaceholder = `(${chunk[0]!.map(() => '?').join()})`;
    const placeholders = Array(chunk.length).fill(rowPlaceholder).join();
    const params = ([] as SqlValue[]).concat(...chunk);
    await session.execute(`${insertClause} VALUES ${placeholders}`, params);
  }
}
