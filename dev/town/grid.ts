// Eastmere is specified on a square grid of blocks, which is then warped so that streets curve.
import type { TownPoint } from './geometry';

/** Integer values are street junctions. Columns increase eastwards, rows northwards. */
export type GridPoint = readonly [column: number, row: number];

export const RIVER_ROW = 11.5;

const CENTER_COLUMN = 18;
const CENTER_ROW = 15;
const BLOCK_WIDTH_M = 140;
const BLOCK_HEIGHT_M = 125;
const ROTATION_RADIANS = 0.2;
const CURVE_FRACTIONS = [0, 0.25, 0.5, 0.75];

export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function warpGridPoint([column, row]: GridPoint): TownPoint {
  const east = column - CENTER_COLUMN;
  const north = row - CENTER_ROW;
  const rowsFromRiver = row - RIVER_ROW;
  const meanderM = 125 * Math.exp(-((rowsFromRiver / 5) ** 2));
  const meanderPhase = east / 2.6;
  // Each axis has uneven block sizes, a long wave, and the river's meander. The
  // meander's x term keeps cross streets perpendicular to the banks.
  const x =
    BLOCK_WIDTH_M * (east + 0.12 * Math.sin(1.3 * east)) -
    85 * Math.sin(north / 4.2 + east / 12) -
    0.3 * rowsFromRiver * meanderM * Math.cos(meanderPhase);
  const y =
    BLOCK_HEIGHT_M * (north + 0.1 * Math.sin(1.4 * north)) +
    130 * Math.sin(east / 6 - north / 7) +
    meanderM * Math.sin(meanderPhase);
  return {
    x: x * Math.cos(ROTATION_RADIANS) - y * Math.sin(ROTATION_RADIANS),
    y: x * Math.sin(ROTATION_RADIANS) + y * Math.cos(ROTATION_RADIANS),
  };
}

/** 0 at the town centre and 1 on the irregular edge of the built-up area. */
export function measureRelativeRadius([column, row]: GridPoint): number {
  const east = (column - CENTER_COLUMN) / CENTER_COLUMN;
  const north = (row - CENTER_ROW) / CENTER_ROW;
  const angle = Math.atan2(north, east);
  const edgeRadius =
    0.94 + 0.06 * Math.sin(3 * angle + 1) + 0.05 * Math.sin(7 * angle);
  return Math.hypot(east, north) / edgeRadius;
}

/** Samples a Catmull-Rom spline. Every control point is a vertex, so curves that share one connect. */
export function warpGridCurve(controlPoints: GridPoint[]): TownPoint[] {
  const lastIndex = controlPoints.length - 1;

  function sampleAxis(index: number, t: number, axis: 0 | 1) {
    const before = controlPoints[Math.max(index - 1, 0)]![axis];
    const start = controlPoints[index]![axis];
    const end = controlPoints[index + 1]![axis];
    const after = controlPoints[Math.min(index + 2, lastIndex)]![axis];
    const linear = end - before;
    const quadratic = 2 * before - 5 * start + 4 * end - after;
    const cubic = 3 * (start - end) + after - before;
    return start + (t * (linear + t * (quadratic + t * cubic))) / 2;
  }

  const samples = listIntegers(0, lastIndex - 1).flatMap(index =>
    CURVE_FRACTIONS.map((t): GridPoint => [
      sampleAxis(index, t, 0),
      sampleAxis(index, t, 1),
    ]),
  );
  return [...samples, controlPoints[lastIndex]!].map(warpGridPoint);
}

export type GridRectangle = {
  west: number;
  south: number;
  east: number;
  north: number;
};

export function containsGridPoint(
  { west, south, east, north }: GridRectangle,
  [column, row]: GridPoint,
): boolean {
  return column > west && column < east && row > south && row < north;
}

/** The outline as a polygon. Long sides are subdivided so that they follow the warp. */
export function warpGridRectangle({ west, south, east, north }: GridRectangle) {
  const stepCount = Math.ceil(2 * Math.max(east - west, north - south));
  const steps = listIntegers(0, stepCount - 1);
  const columnStep = (east - west) / stepCount;
  const rowStep = (north - south) / stepCount;
  return [
    ...steps.map(step => warpGridPoint([west + step * columnStep, south])),
    ...steps.map(step => warpGridPoint([east, south + step * rowStep])),
    ...steps.map(step => warpGridPoint([east - step * columnStep, north])),
    ...steps.map(step => warpGridPoint([west, north - step * rowStep])),
  ];
}
