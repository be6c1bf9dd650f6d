import {
  containsGridPoint,
  type GridPoint,
  type GridRectangle,
  listIntegers,
  RIVER_ROW,
  warpGridCurve,
  warpGridPoint,
} from './grid';

export const TOWN_NAME = 'Eastmere';

/** The extent of the countryside around the town. */
export const REGION: GridRectangle = {
  west: -21,
  south: -28,
  east: 57,
  north: 58,
};

export const PARKS: (GridRectangle & { name: string })[] = [
  { name: 'Linden Park', west: 15, south: 19, east: 19, north: 23 },
  { name: 'Abbey Gardens', west: 22, south: 12, east: 25, north: 14 },
  { name: 'Mill Meadows', west: 5, south: 12, east: 9, north: 15 },
  { name: 'South Common', west: 11, south: 2, east: 15, north: 5 },
  { name: 'Beacon Hill', west: 28, south: 18, east: 31, north: 21 },
  { name: 'Fuller’s Green', west: 12, south: 14, east: 13, north: 16 },
  { name: 'Cricket Ground', west: 10, south: 24, east: 12, north: 26 },
  { name: 'Ferry Fields', west: 16, south: 9, east: 18, north: 11 },
  { name: 'Chapel Green', west: 22, south: 24, east: 24, north: 25 },
];

export const WARDS = [
  { name: 'Harbour Ward', point: warpGridPoint([23, 15.3]) },
  { name: 'Old Town', point: warpGridPoint([17.5, 18]) },
  { name: 'Orchard Hill', point: warpGridPoint([8.5, 23.9]) },
  { name: 'Northgate', point: warpGridPoint([18, 27.6]) },
  { name: 'Beaconside', point: warpGridPoint([27.5, 22]) },
  { name: 'Mereside', point: warpGridPoint([30.5, 14.5]) },
  { name: 'Millbrook', point: warpGridPoint([5, 18.4]) },
  { name: 'Southbank', point: warpGridPoint([12, 6.6]) },
  { name: 'Foundry Quarter', point: warpGridPoint([23.5, 6.4]) },
];

export const LAKE_CENTER: GridPoint = [41, RIVER_ROW];

/** A ring marginBlocks outside the lake shore, clockwise from its west end. */
export function listShorePoints(marginBlocks: number): GridPoint[] {
  const pointCount = 32;
  return listIntegers(0, pointCount).map(index => {
    const angle = Math.PI - (2 * Math.PI * index) / pointCount;
    const ripple = 1 + 0.1 * Math.sin(3 * angle) + 0.06 * Math.sin(5 * angle);
    return [
      LAKE_CENTER[0] + (5 * ripple + marginBlocks) * Math.cos(angle),
      LAKE_CENTER[1] + (3.8 * ripple + marginBlocks) * Math.sin(angle),
    ];
  });
}

const regionColumns = listIntegers(REGION.west, REGION.east);

function traceRiverBank(side: 1 | -1) {
  return warpGridCurve(
    regionColumns.map(column => [
      column,
      RIVER_ROW + side * (0.29 + 0.04 * Math.sin(column * 0.9 + side)),
    ]),
  );
}

export const WATER_POLYGONS = [
  [...traceRiverBank(1), ...traceRiverBank(-1).reverse()],
  warpGridCurve(listShorePoints(0)),
  // The pond in Linden Park.
  warpGridCurve([
    [17.5, 21.9],
    [17.9, 22.4],
    [18.5, 22.3],
    [18.5, 21.7],
    [18.1, 21.55],
    [17.7, 21.5],
    [17.5, 21.9],
  ]),
];

export const RAILWAY_ROW = 7.5;

/** Turns south at the east end of town to avoid the lake. */
export const RAILWAY = warpGridCurve(
  regionColumns.map(column => [
    column,
    RAILWAY_ROW - 0.3 * Math.max(0, column - 32) ** 1.35,
  ]),
);

export function isInPark(gridPoint: GridPoint): boolean {
  return PARKS.some(park => containsGridPoint(park, gridPoint));
}
