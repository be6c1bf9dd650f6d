import { type Coordinates, wrapLongitude } from './coordinates';

/**
 * Cuts a line wherever its shorter way crosses longitude 180, which a map would
 * otherwise draw round the world. Both parts end on the meridian.
 */
export function splitAtAntimeridian(points: Coordinates[]): Coordinates[][] {
  const lines: Coordinates[][] = [];
  let line: Coordinates[] = [];
  for (const point of points) {
    const previous = line[line.length - 1];
    if (previous && Math.abs(point.lon - previous.lon) > 180) {
      const edgeLon = previous.lon > 0 ? 180 : -180;
      const lonDelta = wrapLongitude(point.lon - previous.lon);
      const fraction = lonDelta === 0 ? 0 : (edgeLon - previous.lon) / lonDelta;
      const lat = previous.lat + fraction * (point.lat - previous.lat);
      line.push({ lat, lon: edgeLon });
      lines.push(line);
      line = [{ lat, lon: -edgeLon }];
    }
    line.push(point);
  }
  return line.length > 0 ? [...lines, line] : lines;
}
