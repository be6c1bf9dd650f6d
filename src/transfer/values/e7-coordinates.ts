import type { Coordinates } from '@/lib/geo/coordinates';

import type { JsonObject } from './json-values';
import { parseNumber } from './numbers';

const MAX_DEGREES_E7 = 180e7;

function parseDegreesE7(value: unknown) {
  const degreesE7 = parseNumber(value) ?? NaN;
  // Some 2019 exports wrote negative values as unsigned 32-bit integers.
  return (degreesE7 > MAX_DEGREES_E7 ? degreesE7 - 2 ** 32 : degreesE7) / 1e7;
}

/** Reads Takeout's degrees times ten million, under any of its key names. */
export function parseCoordinatesE7(object: JsonObject): Coordinates {
  return {
    lat: parseDegreesE7(
      object.latitudeE7 ?? object.latE7 ?? object.centerLatE7,
    ),
    lon: parseDegreesE7(
      object.longitudeE7 ?? object.lngE7 ?? object.centerLngE7,
    ),
  };
}
