import { desc, eq } from 'drizzle-orm';

import type { TimeWindow } from '@/lib/time/time-window';
import { getRouteStats, MIN_ROUTE_FIX_COUNT } from '@/lib/tracks/saved-route';

import type { SqlSession, SqlTransaction } from './database';
import { savedRoutes } from './schema';
import { measureWindow } from './tracks';

/** Newest first, by the date of the route. */
export function readSavedRoutes(session: SqlSession) {
  return session.orm
    .select()
    .from(savedRoutes)
    .orderBy(desc(savedRoutes.startTs), desc(savedRoutes.id))
    .all();
}

export async function insertSavedRoute(
  transaction: SqlTransaction,
  { name, window, nowTs }: { name: string; window: TimeWindow; nowTs: number },
) {
  const totals = await measureWindow(transaction, window);
  if (!totals.extent || totals.fixCount < MIN_ROUTE_FIX_COUNT) {
    throw new RangeError(
      `window has ${totals.fixCount} fixes; a route needs ${MIN_ROUTE_FIX_COUNT}`,
    );
  }
  await transaction.orm.insert(savedRoutes).values({
    ...totals.extent,
    ...getRouteStats(totals),
    name: name.trim(),
    createdAt: nowTs,
    updatedAt: nowTs,
  });
  transaction.publishChange({ topic: 'routes' });
}

export async function renameSavedRoute(
  transaction: SqlTransaction,
  { id, name, nowTs }: { id: number; name: string; nowTs: number },
) {
  await transaction.orm
    .update(savedRoutes)
    .set({ name: name.trim(), updatedAt: nowTs })
    .where(eq(savedRoutes.id, id));
  transaction.publishChange({ topic: 'routes' });
}

export async function deleteSavedRoute(
  transaction: SqlTransaction,
  id: number,
) {
  await transaction.orm.delete(savedRoutes).where(eq(savedRoutes.id, id));
  transaction.publishChange({ topic: 'routes' });
}

/**
 * Recomputes isHistoryRemoved for the routes that overlap window. Inserting fixes
 * can only restore a route: it must then measure exactly as when it was saved.
 */
export async function updateRouteAvailability(
  transaction: SqlTransaction,
  window: TimeWindow,
  change: 'insertion' | 'deletion',
) {
  const rows = await transaction.execute(
    `SELECT id, start_ts, end_ts, fix_count, elapsed_s FROM saved_routes
     WHERE start_ts <= ? AND end_ts >= ? AND (is_history_removed OR ? = 'deletion')`,
    [window.endTs, window.startTs, change],
  );
  for (const row of rows as [number, number, number, number, number][]) {
    const [id, startTs, endTs, fixCount, elapsedS] = row;
    const stats = getRouteStats(
      await measureWindow(transaction, { startTs, endTs }),
    );
    const isIntact = stats.fixCount === fixCount && stats.elapsedS === elapsedS;
    await transaction.orm
      .update(savedRoutes)
      .set({ isHistoryRemoved: !isIntact })
      .where(eq(savedRoutes.id, id));
    transaction.publishChange({ topic: 'routes' });
  }
}
