import { desc, eq } from 'drizzle-orm';

import type { SqlSession, SqlTransaction } from './database';
import { imports, places, savedRoutes } from './schema';

export type ImportRow = typeof imports.$inferSelect;

/** The newest import, or the newest with the given status. */
export function readNewestImport(
  session: SqlSession,
  status?: ImportRow['status'],
): Promise<ImportRow | undefined> {
  return session.orm
    .select()
    .from(imports)
    .where(status && eq(imports.status, status))
    .orderBy(desc(imports.id))
    .limit(1)
    .get();
}

export async function insertImport(
  transaction: SqlTransaction,
  { id, createdAt }: Pick<ImportRow, 'id' | 'createdAt'>,
) {
  await transaction.orm.insert(imports).values({
    id,
    createdAt,
    status: 'staging',
    sourceWindows: [],
    settingChanges: [],
  });
}

export async function updateImport(
  transaction: SqlTransaction,
  id: number,
  changes: Partial<ImportRow>,
) {
  await transaction.orm.update(imports).set(changes).where(eq(imports.id, id));
  transaction.publishChange({ topic: 'imports' });
}

/** Applies changes only if the import is still `staged`, and returns whether it was. */
export async function claimStagedImport(
  transaction: SqlTransaction,
  id: number,
  changes: Partial<ImportRow>,
): Promise<boolean> {
  const isStaged = (await readNewestImport(transaction, 'staged'))?.id === id;
  if (isStaged) {
    await updateImport(transaction, id, changes);
  }
  return isStaged;
}

export async function deleteImport(transaction: SqlTransaction, id: number) {
  await transaction.orm.delete(imports).where(eq(imports.id, id));
  transaction.publishChange({ topic: 'imports' });
}

export async function insertImportedRoute(
  transaction: SqlTransaction,
  route: typeof savedRoutes.$inferInsert,
) {
  await transaction.orm.insert(savedRoutes).values(route);
  transaction.publishChange({ topic: 'routes' });
}

export async function deleteImportedRoutes(
  transaction: SqlTransaction,
  importId: number,
) {
  await transaction.orm
    .delete(savedRoutes)
    .where(eq(savedRoutes.importId, importId));
  transaction.publishChange({ topic: 'routes' });
}

export async function readImportedPlaceIds(
  session: SqlSession,
  importId: number,
): Promise<number[]> {
  const rows = await session.orm
    .select({ id: places.id })
    .from(places)
    .where(eq(places.importId, importId));
  return rows.map(row => row.id);
}
