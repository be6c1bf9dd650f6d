import { useMutation, useQuery } from '@tanstack/react-query';

import { type Coordinates, getAddressKey } from '@/lib/geo/coordinates';
import { sortByDistance } from '@/lib/geo/distance';
import type { DescribedPosition } from '@/lib/stays/place-label';
import type { AddressPriority } from '@/lookups/address-resolver';
import { type LookupName, SERVER_URL_SETTINGS } from '@/lookups/lookup-client';
import { testServer } from '@/lookups/server-test';
import type { RequestError } from '@/services/http/fetch-json';
import type { NearbyCategory } from '@/services/lookups';

import { useDeviceFlag } from './use-device-flag';
import { useRuntime } from './use-runtime';
import { useSetting } from './use-settings';

export function useServerUrl(name: LookupName) {
  return useSetting(SERVER_URL_SETTINGS[name]);
}

/** Changing the server or reconnecting changes the key, which repeats the lookup. */
function useLookupKey(name: LookupName) {
  const serverUrl = useServerUrl(name);
  const isOnline = useDeviceFlag('isOnline');
  return [name, serverUrl, isOnline];
}

export function useIsLookupConfigured(name: LookupName): boolean {
  const { fallbackLookups } = useRuntime().services;
  const serverUrl = useServerUrl(name);
  return serverUrl !== null || fallbackLookups !== undefined;
}

/** Looks the address up unless position already has one. */
export function useAddress(
  position: DescribedPosition,
  priority: AddressPriority,
) {
  const { addresses } = useRuntime();
  const lookupKey = useLookupKey('reverseGeocode');
  const query = useQuery({
    queryKey: [...lookupKey, getAddressKey(position), priority],
    queryFn: ({ signal }) =>
      addresses.resolveAddress(position, priority, signal),
    enabled: !position.address,
    // The database is the cache.
    gcTime: 0,
  });
  return {
    address: position.address ?? query.data ?? null,
    isError: query.isError,
  };
}

export function useNearbyPlaces(
  origin: Coordinates,
  radiusM: number,
  category: NearbyCategory | 'all',
) {
  const { lookups } = useRuntime();
  const lookupKey = useLookupKey('searchNearby');
  const { lat, lon } = origin;
  return useQuery({
    queryKey: [...lookupKey, lat, lon, radiusM, category],
    queryFn: async () => {
      const places = await lookups.getLookup('searchNearby')(
        lat,
        lon,
        radiusM,
        category,
      );
      return sortByDistance(places, origin).filter(
        place => place.distanceM <= radiusM,
      );
    },
  });
}

export function useImagery({ lat, lon }: Coordinates) {
  const { lookups } = useRuntime();
  const lookupKey = useLookupKey('imageryAt');
  return useQuery({
    queryKey: [...lookupKey, lat, lon],
    queryFn: () => lookups.getLookup('imageryAt')(lat, lon),
  });
}

export function useServerTest(name: LookupName) {
  return useMutation<void, RequestError, string>({
    mutationFn: serverUrl => testServer(name, serverUrl),
  });
}
