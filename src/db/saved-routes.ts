import { desc, eq } from 'drizzle-orm';

import { doWindowsOverlap, type TimeWindow } from '@/lib/time/time-window';
import {
  getRouteStats,
  isRouteIntact,
  MIN_ROUTE_FIX_COUNT,
} from '@/lib/tracks/saved-route';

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

type AvailabilityRow = [
  id: number,
  startTs: number,
  endTs: number,
  isHistoryRemoved: number,
];

/**
 * After a change within window, checks the routes that overlap deletedWindows or had
 * already lost history. Such a route is intact only if it measures as when it was saved.
 */
export async function updateRouteAvailability(
  transaction: SqlTransaction,
  window: TimeWindow,
  deletedWindows: TimeWindow[] = [],
) {
  const { orm } = transaction;
  const rows = await transaction.execute(
    `SELECT id, start_ts, end_ts, is_history_removed FROM saved_routes
     WHERE start_ts <= ? AND end_ts >= ?`,
    [window.endTs, window.startTs],
  );
  const affectedRows = (rows as AvailabilityRow[]).filter(
    ([, startTs, endTs, isHistoryRemoved]) =>
      isHistoryRemoved ||
      deletedWindows.some(deleted =>
        doWindowsOverlap(deleted, { startTs, endTs }),
      ),
  );
  for (const [id] of affectedRows) {
    const hasId = eq(savedRoutes.id, id);
    const route = (await orm.select().from(savedRoutes).where(hasId).get())!;
    const isHistoryRemoved = !isRouteIntact(
      route,
      await measureWindow(transaction, route),
    );
    await orm.update(savedRoutes).set({ isHistoryRemoved }).where(hasId);
    transaction.publishChange({ topic: 'routes' });
  }
}
