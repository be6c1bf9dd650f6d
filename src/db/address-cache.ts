import { and, eq, gt, lte, notInArray } from 'drizzle-orm';

import { DAY_MS } from '@/lib/time/durations';

import type { SqlSession, SqlTransaction } from './database';
import { addressCache, stays } from './schema';

const CACHE_TTL_MS = 90 * DAY_MS;

export async function readCachedAddress(
  session: SqlSession,
  key: string,
  nowTs: number,
): Promise<string | null> {
  const entry = await session.orm
    .select()
    .from(addressCache)
    .where(
      and(
        eq(addressCache.key, key),
        gt(addressCache.fetchedAt, nowTs - CACHE_TTL_MS),
      ),
    )
    .get();
  return entry?.address ?? null;
}

/** Also evicts expired entries. */
export async function writeCachedAddress(
  transaction: SqlTransaction,
  entry: typeof addressCache.$inferInsert,
) {
  await transaction.orm
    .delete(addressCache)
    .where(lte(addressCache.fetchedAt, entry.fetchedAt - CACHE_TTL_MS));
  await transaction.orm
    .insert(addressCache)
    .values(entry)
    .onConflictDoUpdate({ target: addressCache.key, set: entry });
}

export async function deleteUnusedAddresses({ orm }: SqlTransaction) {
  const usedKeys = orm.select({ key: stays.addressKey }).from(stays);
  await orm.delete(addressCache).where(notInArray(addressCache.key, usedKeys));
}
