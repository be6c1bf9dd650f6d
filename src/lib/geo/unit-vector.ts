// The phone's SQLite has no trigonometry, so SQL tests a radius with a dot product.
import { type Coordinates, RADIANS_PER_DEGREE } from './coordinates';
import { MEAN_EARTH_RADIUS_M } from './distance';

export function computeUnitVector({ lat, lon }: Coordinates) {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lonRadians = lon * RADIANS_PER_DEGREE;
  return {
    unitX: Math.cos(latRadians) * Math.cos(lonRadians),
    unitY: Math.cos(latRadians) * Math.sin(lonRadians),
    unitZ: Math.sin(latRadians),
  };
}

/** Two unit vectors are within radiusM when their dot product is at least this value. */
export function computeMinDotProduct(radiusM: number): number {
  return Math.cos(radiusM / MEAN_EARTH_RADIUS_M);
}
