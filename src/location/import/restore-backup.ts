// Adds the parts of a backup other than its fixes. What the phone already holds is kept.
import {
  assignStayAddresses,
  insertAddressSpans,
  readAddressSpans,
} from '@/db/address-spans';
import type { AppDatabase, SqlTransaction } from '@/db/database';
import { insertImportedRoute } from '@/db/imports';
import { readNamedPlaces, saveNamedPlace } from '@/db/places';
import { readSavedRoutes } from '@/db/saved-routes';
import type { Coordinates } from '@/lib/geo/coordinates';
import type { BackupContents } from '@/transfer/backup-format';
import { splitIntoBatches } from '@/transfer/job';

type RestoreContext = {
  database: AppDatabase;
  importId: number;
  /** Awaited after each transaction. */
  reportStep(): Promise<void>;
};

const ITEMS_PER_TRANSACTION = 100;

async function writeInBatches<Item>(
  { database, reportStep }: RestoreContext,
  batches: Item[][],
  writeItem: (transaction: SqlTransaction, item: Item) => Promise<void>,
) {
  for (const batch of batches) {
    await database.runTransaction(async transaction => {
      for (const item of batch) {
        await writeItem(transaction, item);
      }
    });
    await reportStep();
  }
}

// Neither key has the name, so an item renamed since the backup is still recognised.
function getPlaceKey({ lat, lon }: Coordinates) {
  return `${lat},${lon}`;
}

function getRouteKey(route: BackupContents['savedRoutes'][number]) {
  return `${route.createdAt},${route.startTs},${route.endTs}`;
}

async function restorePlaces(
  context: RestoreContext,
  { namedPlaces }: BackupContents,
) {
  const { database, importId } = context;
  const keys = new Set((await readNamedPlaces(database)).map(getPlaceKey));
  const newPlaces = namedPlaces.filter(place => !keys.has(getPlaceKey(place)));
  // Saving a place updates every stay, so each takes its own transaction.
  await writeInBatches(
    context,
    splitIntoBatches(newPlaces, 1),
    (transaction, place) => saveNamedPlace(transaction, { ...place, importId }),
  );
  return newPlaces.length;
}

async function restoreRoutes(
  context: RestoreContext,
  { savedRoutes }: BackupContents,
) {
  const { database, importId } = context;
  const keys = new Set((await readSavedRoutes(database)).map(getRouteKey));
  const newRoutes = savedRoutes.filter(route => !keys.has(getRouteKey(route)));
  const batches = splitIntoBatches(newRoutes, ITEMS_PER_TRANSACTION);
  await writeInBatches(context, batches, (transaction, route) =>
    insertImportedRoute(transaction, { ...route, importId }),
  );
  return newRoutes.length;
}

async function restoreAddresses(
  context: RestoreContext,
  { addressSpans }: BackupContents,
) {
  const { importId } = context;
  const batches = splitIntoBatches(addressSpans, ITEMS_PER_TRANSACTION);
  let addedCount = 0;
  await writeInBatches(context, batches, async (transaction, span) => {
    const storedSpans = await readAddressSpans(transaction, span);
    if (storedSpans.length === 0) {
      await insertAddressSpans(transaction, [{ ...span, importId }]);
      await assignStayAddresses(transaction, span);
      addedCount++;
    }
  });
  return addedCount;
}

/** Call before merging the fixes, so that each stay gets its place and address as it is detected. */
export async function restoreBackupLists(
  context: RestoreContext,
  backup: BackupContents,
) {
  return {
    placeCount: await restorePlaces(context, backup),
    routeCount: await restoreRoutes(context, backup),
    addressCount: await restoreAddresses(context, backup),
  };
}
