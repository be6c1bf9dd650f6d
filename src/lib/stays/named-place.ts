import type { Coordinates } from '@/lib/geo/coordinates';
import { sortByDistance } from '@/lib/geo/distance';

export const DEFAULT_PLACE_RADIUS_M = 100;

export type NamedPlace = Coordinates & {
  id: number;
  name: string;
  radiusM: number;
};

/** Where circles overlap, the nearest centre wins. */
export function findContainingPlace(
  places: NamedPlace[],
  position: Coordinates,
): NamedPlace | null {
  return (
    sortByDistance(places, position).find(
      place => place.distanceM <= place.radiusM,
    ) ?? null
  );
}
