import type { Coordinates } from '@/lib/geo/coordinates';

export type NamedPlace = Coordinates & {
  id: number;
  name: string;
  radiusM: number;
};
