import {
  findNearestItem,
  measurePlanarDistanceM,
  type TownPoint,
} from './geometry';
import { TOWN_NAME, WARDS } from './landscape';
import { STREETS } from './streets';

const MAX_STREET_DISTANCE_M = 400;

const streetAddresses = STREETS.flatMap(({ name, points }) =>
  points.map((point, index) => ({ point, name, houseNumber: index + 1 })),
);

/** Null when point is far from every street. */
export function findTownAddress(point: TownPoint): string | null {
  const nearest = findNearestItem(streetAddresses, point);
  if (measurePlanarDistanceM(nearest.point, point) > MAX_STREET_DISTANCE_M) {
    return null;
  }
  const ward = findNearestItem(WARDS, point);
  return `${nearest.houseNumber} ${nearest.name}, ${ward.name}, ${TOWN_NAME}`;
}
