import { type Coordinates, RADIANS_PER_DEGREE } from '@/lib/geo/coordinates';
import { METRES_PER_DEGREE } from '@/lib/geo/distance';

/** Metres east (x) and north (y) of the town centre. */
export type TownPoint = { x: number; y: number };

export const TOWN_CENTER: Coordinates = { lat: 52.48, lon: 5.62 };

const METRES_PER_LON_DEGREE =
  METRES_PER_DEGREE * Math.cos(TOWN_CENTER.lat * RADIANS_PER_DEGREE);

export function convertToCoordinates({ x, y }: TownPoint): Coordinates {
  return {
    lat: TOWN_CENTER.lat + y / METRES_PER_DEGREE,
    lon: TOWN_CENTER.lon + x / METRES_PER_LON_DEGREE,
  };
}

export function convertToTownPoint({ lat, lon }: Coordinates): TownPoint {
  return {
    x: (lon - TOWN_CENTER.lon) * METRES_PER_LON_DEGREE,
    y: (lat - TOWN_CENTER.lat) * METRES_PER_DEGREE,
  };
}

export function measurePlanarDistanceM(from: TownPoint, to: TownPoint) {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

function interpolatePoint(
  from: TownPoint,
  to: TownPoint,
  fraction: number,
): TownPoint {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

export function findNearestItem<Item extends { point: TownPoint }>(
  items: Item[],
  target: TownPoint,
): Item {
  return items.reduce((nearest, item) =>
    measurePlanarDistanceM(item.point, target) <
    measurePlanarDistanceM(nearest.point, target)
      ? item
      : nearest,
  );
}

export type MeasuredPath = {
  lengthM: number;
  /** Returns the last point when distanceM exceeds lengthM. */
  getPointAt(distanceM: number): TownPoint;
};

export function measurePath(points: TownPoint[]): MeasuredPath {
  let lengthM = 0;
  const offsetsM = points.map((point, index) => {
    lengthM += measurePlanarDistanceM(points[index - 1] ?? point, point);
    return lengthM;
  });

  function getPointAt(distanceM: number) {
    const endIndex = offsetsM.findIndex(offsetM => offsetM > distanceM);
    if (endIndex === -1) {
      return points[points.length - 1]!;
    }
    const startM = offsetsM[endIndex - 1]!;
    const fraction = (distanceM - startM) / (offsetsM[endIndex]! - startM);
    return interpolatePoint(points[endIndex - 1]!, points[endIndex]!, fraction);
  }

  return { lengthM, getPointAt };
}
