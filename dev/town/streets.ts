import type { TownPoint } from './geometry';
import {
  type GridPoint,
  listIntegers,
  measureRelativeRadius,
  RIVER_ROW,
  warpGridCurve,
} from './grid';
import { isInPark, listShorePoints, PARKS, REGION } from './landscape';
import { createRandom } from './random';

export type StreetKind = 'main' | 'riverside' | 'residential' | 'path';

type Street = { name: string; kind: StreetKind; points: TownPoint[] };

const splitNames = (text: string) => text.trim().split(/,\s+/);

/** Indexed by column. */
const NORTH_SOUTH_NAMES = splitNames(`
  Boundary Lane, Teasel Way, Weir Lane, Millbrook Road, Sedge Lane, Miller Street,
  Granary Lane, Hazel Grove, Pippin Lane, Western Avenue, Bramley Street, Orchard Lane,
  Fuller Street, Dyer Street, Glover Lane, Bridge Street, Linden Street, Candle Lane,
  Ferry Lane, Chandler Street, Rope Walk, Northgate, Abbey Street, Cloister Lane,
  Chapel Street, Anvil Street, Kiln Lane, Foundry Road, Lantern Street, Beacon Rise,
  Plover Street, Curlew Lane, Teal Street, Mere Road, Osier Lane, Reed Close, Marsh End`);

/** Indexed by row. */
const EAST_WEST_NAMES = splitNames(`
  Drove End, Barley Way, Common Side, Clover Street, Farrier Street, Southern Avenue,
  Tanner Street, Signal Street, Station Road, Cooper Street, Wharf Street,
  South Embankment, Quay Street, Salter Street, Corn Street, Market Street, Guild Street,
  High Street, Library Street, Park Terrace, Alder Street, Russet Street, Quince Street,
  College Road, Mulberry Street, Rowan Street, Larch Avenue, Holly Grove, Skylark Way,
  Windmill Lane, Upland Close`);

const MAIN_COLUMNS = [9, 15, 21, 27];
const MAIN_ROWS = [5, 17, 23];
const BRIDGE_COLUMNS = [3, 18, 33];
const MISSING_LINK_PROBABILITY = 0.17;

const random = createRandom(7);

function createStreet(
  name: string,
  kind: StreetKind,
  controlPoints: GridPoint[],
): Street {
  return { name, kind, points: warpGridCurve(controlPoints) };
}

function hasResidentialLink(from: GridPoint, to: GridPoint) {
  const midpoint: GridPoint = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
  if (measureRelativeRadius(midpoint) > 1 || isInPark(midpoint)) {
    return false;
  }
  return (
    BRIDGE_COLUMNS.includes(midpoint[0]) ||
    (midpoint[1] !== RIVER_ROW && !random.drawBoolean(MISSING_LINK_PROBABILITY))
  );
}

/** Splits a grid line wherever a link is missing, which makes T-junctions and larger blocks. */
function createResidentialStreets(name: string, junctions: GridPoint[]) {
  const runs: GridPoint[][] = [];
  junctions.forEach((junction, index) => {
    if (index === 0 || !hasResidentialLink(junctions[index - 1]!, junction)) {
      runs.push([]);
    }
    runs[runs.length - 1]!.push(junction);
  });
  return runs
    .filter(run => run.length > 1)
    .map(run => createStreet(name, 'residential', run));
}

const northSouthStreets = NORTH_SOUTH_NAMES.flatMap((name, column) => {
  const junctions = listIntegers(REGION.south, REGION.north).map(
    (row): GridPoint => [column, row],
  );
  return MAIN_COLUMNS.includes(column)
    ? createStreet(name, 'main', junctions)
    : createResidentialStreets(name, junctions);
});

const eastWestStreets = EAST_WEST_NAMES.flatMap((name, row) => {
  const listJunctions = (west: number, east: number) =>
    listIntegers(west, east).map((column): GridPoint => [column, row]);
  if (Math.abs(row - RIVER_ROW) < 1) {
    return createStreet(name, 'riverside', listJunctions(1, 35));
  }
  const junctions = listJunctions(REGION.west, REGION.east);
  return MAIN_ROWS.includes(row)
    ? createStreet(name, 'main', junctions)
    : createResidentialStreets(name, junctions);
});

const parkPaths = PARKS.filter(
  ({ west, east, south, north }) => east - west > 1 && north - south > 1,
).flatMap(({ name, west, south, east, north }) => {
  const column = (west + east) / 2;
  const row = (south + north) / 2;
  return [
    createStreet(`${name} Walk`, 'path', [
      [west, north],
      [(west + column) / 2 + 0.2, (north + row) / 2 + 0.2],
      [column, row],
      [(east + column) / 2 - 0.2, (south + row) / 2 - 0.2],
      [east, south],
    ]),
    createStreet(`${name} Walk`, 'path', [
      [west, south],
      [(west + column) / 2 - 0.15, (south + row) / 2 + 0.2],
      [column, row],
      [east, Math.ceil(row)],
    ]),
  ];
});

export const STREETS: Street[] = [
  ...northSouthStreets,
  ...eastWestStreets,
  ...parkPaths,
  createStreet('Mere Path', 'path', [
    [35, 12],
    ...listShorePoints(0.45).slice(2, -2),
    [35, 11],
  ]),
];
