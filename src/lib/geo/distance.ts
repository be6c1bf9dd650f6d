import { type Coordinates, RADIANS_PER_DEGREE } from './coordinates';

export const MEAN_EARTH_RADIUS_M = 6_371_000;
export const METRES_PER_DEGREE = MEAN_EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine distance in metres. */
export function measureDistanceM(from: Coordinates, to: Coordinates): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const latSine = Math.sin((toLat - fromLat) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine + Math.cos(fromLat) * Math.cos(toLat) * lonSine * lonSine;
  // Rounding can push antipodal points past 1, where asin is NaN.
  const halfChord = haversine < 1 ? Math.sqrt(haversine) : 1;
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(halfChord);
}

/** Copies of points with their distance from origin, nearest first. */
export function sortByDistance<Point extends Coordinates>(
  points: Point[],
  origin: Coordinates,
): (Point & { distanceM: number })[] {
  return points
    .map(point => ({ ...point, distanceM: measureDistanceM(origin, point) }))
    .sort((a, b) => a.distanceM - b.distanceM);
}
