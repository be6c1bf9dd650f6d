import {
  AddressNotFoundError,
  createNominatimClient,
} from '@/services/http/nominatim';
import { createOverpassClient } from '@/services/http/overpass';
import { createPanoramaxClient } from '@/services/http/panoramax';

import type { LookupName } from './lookup-client';

// The Eiffel Tower, so that testing an address reveals nothing about the owner.
const TEST_LAT = 48.85837;
const TEST_LON = 2.294481;
const TEST_RADIUS_M = 100;

/** Resolves if the server answers in the expected format. */
export async function testServer(name: LookupName, serverUrl: string) {
  if (name === 'searchNearby') {
    await createOverpassClient(serverUrl)(
      TEST_LAT,
      TEST_LON,
      TEST_RADIUS_M,
      'cafe',
    );
  } else if (name === 'imageryAt') {
    await createPanoramaxClient(serverUrl)(TEST_LAT, TEST_LON);
  } else {
    await createNominatimClient(serverUrl)(TEST_LAT, TEST_LON).catch(error => {
      // A server that holds only the owner's region has no address in Paris.
      if (!(error instanceof AddressNotFoundError)) {
        throw error;
      }
    });
  }
}
