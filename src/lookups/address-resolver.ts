import { Mutex } from 'async-mutex';

import { readCachedAddress, writeCachedAddress } from '@/db/address-cache';
import { fillMissingStayAddresses } from '@/db/address-spans';
import type { AppDatabase } from '@/db/database';
import { type Coordinates, getAddressKey } from '@/lib/geo/coordinates';
import { SECOND_MS } from '@/lib/time/durations';
import type { Clock } from '@/services/clock';

import type { LookupClient } from './lookup-client';

const MIN_REQUEST_INTERVAL_MS = SECOND_MS;
const PRIORITY_LEVELS = { background: 0, listRow: 1, placeDetail: 2 };

export type AddressPriority = keyof typeof PRIORITY_LEVELS;
export type AddressResolver = ReturnType<typeof createAddressResolver>;

/** The app's only caller of reverseGeocode: cache first, then one request a second. */
export function createAddressResolver(
  database: AppDatabase,
  clock: Clock,
  lookups: LookupClient,
) {
  const rateLimiter = new Mutex();
  let deletionController = new AbortController();

  const readCache = (position: Coordinates) =>
    readCachedAddress(database, getAddressKey(position), clock.getTime());

  async function fetchAddress(
    position: Coordinates,
    priority: AddressPriority,
    signal?: AbortSignal,
  ) {
    const deletionSignal = deletionController.signal;
    const release = await rateLimiter.acquire(PRIORITY_LEVELS[priority]);
    let releaseDelayMs = 0;
    try {
      // A request ahead in the queue may have had the same key.
      const cachedAddress = await readCache(position);
      if (cachedAddress !== null) {
        return cachedAddress;
      }
      if (signal?.aborted || deletionSignal.aborted) {
        throw new Error('Address lookup was cancelled');
      }
      const reverseGeocode = lookups.getLookup('reverseGeocode');
      releaseDelayMs = MIN_REQUEST_INTERVAL_MS;
      const { address } = await reverseGeocode(position.lat, position.lon);
      if (!deletionSignal.aborted) {
        const entry = {
          key: getAddressKey(position),
          address,
          fetchedAt: clock.getTime(),
        };
        await database.runTransaction(transaction =>
          writeCachedAddress(transaction, entry),
        );
      }
      return address;
    } finally {
      setTimeout(release, releaseDelayMs);
    }
  }

  return {
    /** Also gives the address to the stays at position that have none. */
    async resolveAddress(
      position: Coordinates,
      priority: AddressPriority,
      signal?: AbortSignal,
    ): Promise<string> {
      const address =
        (await readCache(position)) ??
        (await fetchAddress(position, priority, signal));
      await database.runTransaction(transaction =>
        fillMissingStayAddresses(transaction, getAddressKey(position), address),
      );
      return address;
    },

    /** Keeps lookups that overlap a deletion from caching a deleted position. */
    async suspendLookupsDuring(deleteData: () => Promise<void>) {
      deletionController.abort();
      try {
        await deleteData();
      } finally {
        deletionController = new AbortController();
      }
    },
  };
}
