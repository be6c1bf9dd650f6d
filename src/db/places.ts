import { eq } from 'drizzle-orm';

import { computeMinDotProduct, computeUnitVector } from '@/lib/geo/unit-vector';
import type { NamedPlace } from '@/lib/stays/named-place';
import { foldText } from '@/lib/text';
import { UNBOUNDED_WINDOW } from '@/lib/time/time-window';

import type { SqlSession, SqlTransaction } from './database';
import { places } from './schema';
import { assignStayPlaces } from './stay-places';

type PlaceInput = Omit<NamedPlace, 'id'> & {
  /** Absent for a new place. */
  id?: number;
  importId?: number;
};

export function readNamedPlaces(session: SqlSession): Promise<NamedPlace[]> {
  const { id, name, lat, lon, radiusM } = places;
  return session.orm
    .select({ id, name, lat, lon, radiusM })
    .from(places)
    .orderBy(places.foldedName, id)
    .all();
}

async function relinkStays(transaction: SqlTransaction) {
  await assignStayPlaces(transaction, UNBOUNDED_WINDOW);
  transaction.publishChange({ topic: 'places' });
  transaction.publishChange({ topic: 'stays' });
}

export async function saveNamedPlace(
  transaction: SqlTransaction,
  { id, name, lat, lon, radiusM, importId }: PlaceInput,
) {
  const values = {
    name: name.trim(),
    foldedName: foldText(name.trim()),
    lat,
    lon,
    radiusM,
    ...computeUnitVector({ lat, lon }),
    minDotProduct: computeMinDotProduct(radiusM),
  };
  await transaction.orm
    .insert(places)
    .values({ ...values, id, importId })
    .onConflictDoUpdate({ target: places.id, set: values });
  await relinkStays(transaction);
}

export async function deleteNamedPlace(
  transaction: SqlTransaction,
  id: number,
) {
  await transaction.orm.delete(places).where(eq(places.id, id));
  await relinkStays(transaction);
}
