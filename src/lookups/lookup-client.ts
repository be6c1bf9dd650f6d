// Routes each lookup to the owner's server. With none configured, nothing is sent.
import { createNominatimClient } from '@/services/http/nominatim';
import { createOverpassClient } from '@/services/http/overpass';
import { createPanoramaxClient } from '@/services/http/panoramax';
import type { LookupServices } from '@/services/lookups';
import type { Services } from '@/services/services';
import type { SettingsStore } from '@/stores/settings';

export type LookupName = keyof LookupServices;

export const SERVER_URL_SETTINGS = {
  reverseGeocode: 'addressServerUrl',
  searchNearby: 'nearbyServerUrl',
  imageryAt: 'imageryServerUrl',
} as const;

const CLIENT_FACTORIES: {
  [Name in LookupName]: (serverUrl: string) => LookupServices[Name];
} = {
  reverseGeocode: createNominatimClient,
  searchNearby: createOverpassClient,
  imageryAt: createPanoramaxClient,
};

export type LookupClient = ReturnType<typeof createLookupClient>;

export function createLookupClient(
  { fallbackLookups, isOnline }: Pick<Services, 'fallbackLookups' | 'isOnline'>,
  settings: SettingsStore,
) {
  function findLookup<Name extends LookupName>(name: Name) {
    const serverUrl = settings.getState()[SERVER_URL_SETTINGS[name]];
    return serverUrl
      ? CLIENT_FACTORIES[name](serverUrl)
      : fallbackLookups?.[name];
  }

  return {
    isAvailable: (name: LookupName) =>
      isOnline.getValue() && findLookup(name) !== undefined,

    /** Throws when the phone is offline or the lookup has no server. */
    getLookup<Name extends LookupName>(name: Name): LookupServices[Name] {
      const lookup = findLookup(name);
      if (!lookup) {
        throw new Error(`No server is configured for ${name}`);
      }
      if (!isOnline.getValue()) {
        throw new Error(`No network connection for ${name}`);
      }
      return lookup;
    },
  };
}
