// Generates what covers the ground between the streets. Only the map uses it.
import type { TownPoint } from './geometry';
import {
  type GridPoint,
  type GridRectangle,
  listIntegers,
  measureRelativeRadius,
  RIVER_ROW,
  warpGridPoint,
  warpGridRectangle,
} from './grid';
import { isInPark, RAILWAY_ROW, REGION } from './landscape';
import { createRandom, type Random } from './random';

export type Tree = { point: TownPoint; radiusM: number };

const BLOCK_MARGIN = 0.1;
const DOWNTOWN_RELATIVE_RADIUS = 0.42;
const FIELD_SIZE_BLOCKS = 3;

function listCells(sizeBlocks: number): GridRectangle[] {
  const listStarts = (first: number, end: number) =>
    listIntegers(first, end - 1).filter(
      value => (value - first) % sizeBlocks === 0,
    );
  return listStarts(REGION.west, REGION.east).flatMap(west =>
    listStarts(REGION.south, REGION.north).map(south => ({
      west,
      south,
      east: west + sizeBlocks,
      north: south + sizeBlocks,
    })),
  );
}

function getCellCenter({ west, south, east, north }: GridRectangle): GridPoint {
  return [(west + east) / 2, (south + north) / 2];
}

/** Buildings line the block's perimeter: large and dense downtown, detached elsewhere. */
function generateBuildings(block: GridRectangle, random: Random) {
  const center = getCellCenter(block);
  const isDowntown =
    measureRelativeRadius(center) <
    DOWNTOWN_RELATIVE_RADIUS * random.drawNumber(0.7, 1.3);
  const lotsPerSide = isDowntown ? random.drawItem([3, 4]) : 5;
  const lotSize = (1 - 2 * BLOCK_MARGIN) / lotsPerSide;
  const indexes = listIntegers(0, lotsPerSide - 1);
  const isEdge = (index: number) => index === 0 || index === lotsPerSide - 1;
  const drawSetback = () =>
    lotSize *
    (isDowntown ? random.drawNumber(0.02, 0.11) : random.drawNumber(0.1, 0.26));

  return indexes
    .flatMap(column => indexes.map(row => ({ column, row })))
    .filter(
      ({ column, row }) =>
        isEdge(row) || (isEdge(column) && center[1] !== RAILWAY_ROW),
    )
    .filter(() => random.drawBoolean(0.9))
    .map(({ column, row }) => {
      const west = block.west + BLOCK_MARGIN + column * lotSize;
      const south = block.south + BLOCK_MARGIN + row * lotSize;
      return warpGridRectangle({
        west: west + drawSetback(),
        south: south + drawSetback(),
        east: west + lotSize - drawSetback(),
        north: south + lotSize - drawSetback(),
      });
    });
}

/** Trees are scattered over a park block, and grow in the gardens behind buildings. */
function generateTrees(block: GridRectangle, random: Random): Tree[] {
  const [column, row] = getCellCenter(block);
  const { count, spread } = isInPark([column, row])
    ? { count: 22, spread: 0.42 }
    : { count: 3, spread: 0.17 };
  const drawOffset = () => random.drawNumber(-spread, spread);
  return listIntegers(1, count).map(() => ({
    point: warpGridPoint([column + drawOffset(), row + drawOffset()]),
    radiusM: random.drawNumber(4, 9),
  }));
}

export function generateLandUse() {
  const random = createRandom(3);
  const blocks = listCells(1).filter(
    block => measureRelativeRadius(getCellCenter(block)) < 1,
  );
  const dryBlocks = blocks.filter(
    block => getCellCenter(block)[1] !== RIVER_ROW,
  );
  const fields: TownPoint[][] = [];
  const woods: TownPoint[][] = [];

  for (const cell of listCells(FIELD_SIZE_BLOCKS)) {
    const split = random.drawNumber(1, 2);
    const parcels = random.drawBoolean(0.5)
      ? [
          { ...cell, east: cell.west + split },
          { ...cell, west: cell.west + split },
        ]
      : [
          { ...cell, north: cell.south + split },
          { ...cell, south: cell.south + split },
        ];
    for (const parcel of parcels) {
      const [column, row] = getCellCenter(parcel);
      const treeCover =
        Math.sin(column / 4.3 + row / 9) * Math.sin(row / 3.7 - column / 11);
      (treeCover > 0.6 ? woods : fields).push(warpGridRectangle(parcel));
    }
  }

  return {
    fields,
    woods,
    blocks: blocks.map(warpGridRectangle),
    trees: dryBlocks.flatMap(block => generateTrees(block, random)),
    buildings: dryBlocks
      .filter(block => !isInPark(getCellCenter(block)))
      .flatMap(block => generateBuildings(block, random)),
  };
}
