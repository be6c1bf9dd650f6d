/** WGS 84 degrees. */
export type Coordinates = { lat: number; lon: number };

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** False for NaN as well as for out-of-range values. */
export function hasValidCoordinates({ lat, lon }: Coordinates): boolean {
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
}

/** Maps a longitude, or a difference of two, into [-180, 180]. */
export function wrapLongitude(lon: number): number {
  if (lon > 180) {
    return lon - 360;
  }
  return lon < -180 ? lon + 360 : lon;
}

export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
}

/** Four decimals, so positions in one cell of about 11 m share an address. */
export function getAddressKey({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(4)},${lon.toFixed(4)}`;
}

/** The point at fraction of the short way from one position to another. */
export function interpolateCoordinates(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * fraction),
  };
}
