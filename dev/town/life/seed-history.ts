import { assignStayAddresses, insertAddressSpans } from '@/db/address-spans';
import type { SqlTransaction } from '@/db/database';
import { saveNamedPlace } from '@/db/places';
import { insertSavedRoute } from '@/db/saved-routes';
import type { ProgressListener } from '@/lib/progress';
import { UNBOUNDED_WINDOW } from '@/lib/time/time-window';
import type { IncomingFix } from '@/lib/tracks/fix';
import type { HistoryContext } from '@/location/history-context';
import { recordFixes } from '@/location/record-fixes';

import { findTownAddress } from '../addresses';
import { convertToCoordinates } from '../geometry';
import { VENUES } from '../venues';
import { generateSampleDays, type SampleOptions } from './sample-days';
import type { ScheduledTrip } from './schedule';

const DAYS_PER_TRANSACTION = 14;
const PLACE_RADIUS_M = 100;
const NAMED_PLACES = {
  Home: VENUES.home,
  Studio: VENUES.studio,
  'Heron Café': VENUES.heronCafe,
  Gym: VENUES.gym,
};

async function saveAddresses(
  transaction: SqlTransaction,
  trips: ScheduledTrip[],
) {
  const addressesByVenue = new Map(
    Object.entries(VENUES).map(([id, point]) => [id, findTownAddress(point)]),
  );
  const spans = trips.slice(0, -1).map((trip, index) => ({
    ...convertToCoordinates(VENUES[trip.to]),
    startTs: trip.endTs,
    endTs: trips[index + 1]!.startTs,
    address: addressesByVenue.get(trip.to)!,
    importId: null,
  }));
  await insertAddressSpans(transaction, spans);
  await assignStayAddresses(transaction, UNBOUNDED_WINDOW);
}

async function saveRoutes(transaction: SqlTransaction, trips: ScheduledTrip[]) {
  const latestTripsByName = new Map(trips.map(trip => [trip.routeName, trip]));
  for (const [name, { startTs, endTs }] of latestTripsByName) {
    if (name) {
      await insertSavedRoute(transaction, {
        name,
        window: { startTs, endTs },
        nowTs: endTs,
      });
    }
  }
}

async function savePlaces(transaction: SqlTransaction) {
  for (const [name, point] of Object.entries(NAMED_PLACES)) {
    await saveNamedPlace(transaction, {
      ...convertToCoordinates(point),
      name,
      radiusM: PLACE_RADIUS_M,
    });
  }
}

/** Fills an empty history with sample days that end at the clock's time, through the recorder's ingest path. */
export async function seedSampleHistory(
  history: HistoryContext,
  options: Omit<SampleOptions, 'endTs' | 'timeZone'>,
  onProgress?: ProgressListener,
): Promise<void> {
  const days = generateSampleDays({
    ...options,
    endTs: history.clock.getTime(),
    timeZone: history.clock.getTimeZone(),
  });
  const trips: ScheduledTrip[] = [];
  let pendingFixes: IncomingFix[] = [];
  let dayNumber = 0;

  for (const day of days) {
    dayNumber += 1;
    trips.push(...day.trips);
    pendingFixes = pendingFixes.concat(day.fixes);
    if (
      dayNumber % DAYS_PER_TRANSACTION === 0 ||
      dayNumber === options.dayCount
    ) {
      await recordFixes(history, pendingFixes);
      pendingFixes = [];
      onProgress?.(dayNumber / options.dayCount);
    }
  }

  await history.database.runTransaction(async transaction => {
    await saveAddresses(transaction, trips);
    await saveRoutes(transaction, trips);
    await savePlaces(transaction);
  });
}
