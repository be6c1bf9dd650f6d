import { clampNumber } from '@/lib/numbers';

import {
  type Coordinates,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from './coordinates';
import { METRES_PER_DEGREE } from './distance';

/** west is greater than east when the area crosses longitude 180. */
export type GeoBounds = {
  north: number;
  south: number;
  west: number;
  east: number;
};

/** A few streets: what the camera shows around a single point. */
const MIN_CAMERA_SPAN_DEGREES = 500 / METRES_PER_DEGREE;
/** Web Mercator maps end here. */
const MAX_MAP_LAT = 85;

type Extent = { min: number; max: number };

function computeExtent(values: number[]): Extent {
  // Spreading a long track into Math.min overflows the stack on Hermes.
  return {
    min: values.reduce((a, b) => Math.min(a, b)),
    max: values.reduce((a, b) => Math.max(a, b)),
  };
}

function widenExtent({ min, max }: Extent, minSpan: number): Extent {
  const margin = Math.max(0, minSpan - (max - min)) / 2;
  return { min: min - margin, max: max + margin };
}

/** max exceeds 180 when the narrower extent is the one that crosses longitude 180. */
function computeLongitudeExtent(longitudes: number[]): Extent {
  const direct = computeExtent(longitudes);
  const directSpan = direct.max - direct.min;
  if (directSpan <= 180) {
    return direct;
  }
  const crossing = computeExtent(
    longitudes.map(lon => (lon < 0 ? lon + 360 : lon)),
  );
  return crossing.max - crossing.min < directSpan ? crossing : direct;
}

/** The area that shows every point, at least 500 m across. Null for no points. */
export function computeCameraBounds(points: Coordinates[]): GeoBounds | null {
  if (points.length === 0) {
    return null;
  }
  const latitudes = points.map(({ lat }) =>
    clampNumber(lat, -MAX_MAP_LAT, MAX_MAP_LAT),
  );
  const lat = widenExtent(computeExtent(latitudes), MIN_CAMERA_SPAN_DEGREES);
  const lonScale = Math.cos(((lat.min + lat.max) / 2) * RADIANS_PER_DEGREE);
  const lon = widenExtent(
    computeLongitudeExtent(points.map(point => point.lon)),
    MIN_CAMERA_SPAN_DEGREES / lonScale,
  );
  return {
    north: lat.max,
    south: lat.min,
    west: wrapLongitude(lon.min),
    east: wrapLongitude(lon.max),
  };
}

export function getLongitudeSpan({ west, east }: GeoBounds): number {
  return west < east ? east - west : east - west + 360;
}

export function isInsideBounds(
  { lat, lon }: Coordinates,
  bounds: GeoBounds,
): boolean {
  const eastOffset = (lon - bounds.west + 360) % 360;
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    eastOffset <= getLongitudeSpan(bounds)
  );
}
