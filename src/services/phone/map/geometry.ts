import type { LatLng, Region } from 'react-native-maps';

import type { GeoBounds } from '@/lib/geo/bounds';
import { type Coordinates, wrapLongitude } from '@/lib/geo/coordinates';

export function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({
  latitude,
  longitude,
}: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

/** A span that crosses longitude 180 is negative when computed as east minus west. */
function normalizeLongitudeSpan(span: number): number {
  return span < 0 ? span + 360 : span;
}

export function convertToViewport(region: Region): GeoBounds {
  const halfLonSpan = normalizeLongitudeSpan(region.longitudeDelta) / 2;
  return {
    north: region.latitude + region.latitudeDelta / 2,
    south: region.latitude - region.latitudeDelta / 2,
    west: wrapLongitude(region.longitude - halfLonSpan),
    east: wrapLongitude(region.longitude + halfLonSpan),
  };
}

/** Google joins two corners the shorter way round, so a midpoint tells it which way is meant. */
export function listFitCoordinates({
  north,
  south,
  west,
  east,
}: GeoBounds): LatLng[] {
  const middle = wrapLongitude(west + normalizeLongitudeSpan(east - west) / 2);
  return [
    { latitude: south, longitude: west },
    { latitude: south, longitude: middle },
    { latitude: north, longitude: east },
  ];
}
