import { createStore } from 'zustand/vanilla';

import {
  type Coordinates,
  formatCoordinates,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from '@/lib/geo/coordinates';
import { measureDistanceM, METRES_PER_DEGREE } from '@/lib/geo/distance';
import type { LookupServices, NearbyPlace } from '@/services/lookups';

import { findTownAddress } from '../town/addresses';
import { BUSINESSES } from '../town/businesses';
import { convertToTownPoint, TOWN_CENTER } from '../town/geometry';

type LookupMode = 'working' | 'empty' | 'failing';

export type LookupModes = Record<'address' | 'nearby' | 'imagery', LookupMode>;

const TOWN_RADIUS_M = 8000;
/** Results overshoot the radius, as those of a bounding-box search do. */
const RADIUS_OVERSHOOT_FACTOR = 1.25;
const REMOTE_STREET_NAMES = ['Harvest Road', 'Juniper Street', 'Summit Avenue'];

/** Stable within about 100 m, so repeated stays at a replayed place share an address. */
function generateRemoteAddress({ lat, lon }: Coordinates): string {
  const cellHash = Math.abs(
    Math.round(lat * 1000) * 31 + Math.round(lon * 1000),
  );
  const streetName = REMOTE_STREET_NAMES[cellHash % REMOTE_STREET_NAMES.length];
  return `${(cellHash % 199) + 1} ${streetName}, Farfield`;
}

/** Outside the town, the same businesses are laid out around the searched position. */
function listPlacesAround(position: Coordinates): NearbyPlace[] {
  const center =
    measureDistanceM(position, TOWN_CENTER) < TOWN_RADIUS_M
      ? TOWN_CENTER
      : {
          lat: Number(position.lat.toFixed(2)),
          lon: Number(position.lon.toFixed(2)),
        };
  const metresPerLonDegree =
    METRES_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE);
  return BUSINESSES.map(({ point, ...business }) => ({
    ...business,
    lat: center.lat + point.y / METRES_PER_DEGREE,
    lon: wrapLongitude(center.lon + point.x / metresPerLonDegree),
  }));
}

function getInlineImageryUrl(position: Coordinates): string {
  return encodeURI(
    `data:text/plain,Street imagery at ${formatCoordinates(position)}`,
  );
}

export function createLookupStandIns(getImageryUrl = getInlineImageryUrl) {
  const modes = createStore<LookupModes>(() => ({
    address: 'working',
    nearby: 'working',
    imagery: 'working',
  }));

  function throwIfFailing(lookup: keyof LookupModes) {
    if (modes.getState()[lookup] === 'failing') {
      throw new Error(`Simulated failure of the ${lookup} lookup`);
    }
  }

  const lookups: LookupServices = {
    async reverseGeocode(lat, lon) {
      throwIfFailing('address');
      if (modes.getState().address === 'empty') {
        throw new Error('Simulated address lookup returned no result');
      }
      const townAddress = findTownAddress(convertToTownPoint({ lat, lon }));
      return { address: townAddress ?? generateRemoteAddress({ lat, lon }) };
    },

    async searchNearby(lat, lon, radiusM, category) {
      throwIfFailing('nearby');
      if (modes.getState().nearby === 'empty') {
        return [];
      }
      const maxDistanceM = radiusM * RADIUS_OVERSHOOT_FACTOR;
      return listPlacesAround({ lat, lon })
        .filter(place => category === 'all' || place.category === category)
        .filter(place => measureDistanceM(place, { lat, lon }) <= maxDistanceM);
    },

    async imageryAt(lat, lon) {
      throwIfFailing('imagery');
      if (modes.getState().imagery === 'empty') {
        return null;
      }
      return { url: getImageryUrl({ lat, lon }) };
    },
  };

  return { ...lookups, modes };
}
