// The town as canvas paths, in metres.
import type { TownPoint } from '../../town/geometry';
import { warpGridRectangle } from '../../town/grid';
import { generateLandUse, type Tree } from '../../town/land-use';
import { PARKS, RAILWAY, WATER_POLYGONS } from '../../town/landscape';
import { createRandom } from '../../town/random';
import { type StreetKind, STREETS } from '../../town/streets';

/** Nearby shapes of one colour, so that those outside the view are skipped together. */
export type PathBatch = { center: TownPoint; colorIndex: number; path: Path2D };

export const BATCH_SIZE_M = 500;

const random = createRandom(5);

function addPolyline(path: Path2D, points: TownPoint[]) {
  points.forEach(({ x, y }, index) =>
    index === 0 ? path.moveTo(x, y) : path.lineTo(x, y),
  );
}

function addTree(path: Path2D, { point: { x, y }, radiusM }: Tree) {
  path.moveTo(x + radiusM, y);
  path.arc(x, y, radiusM, 0, 2 * Math.PI);
}

function createPath(polylines: TownPoint[][]) {
  const path = new Path2D();
  polylines.forEach(points => addPolyline(path, points));
  return path;
}

function createBatches<Shape>(
  shapes: Shape[],
  getPoint: (shape: Shape) => TownPoint,
  addShape: (path: Path2D, shape: Shape) => void,
): PathBatch[] {
  const batchesByKey = new Map<string, PathBatch>();
  const roundToBatch = (metres: number) =>
    Math.round(metres / BATCH_SIZE_M) * BATCH_SIZE_M;
  for (const shape of shapes) {
    const { x, y } = getPoint(shape);
    const center = { x: roundToBatch(x), y: roundToBatch(y) };
    const colorIndex = random.drawItem([0, 1, 2, 3]);
    const key = `${center.x},${center.y},${colorIndex}`;
    const batch = batchesByKey.get(key) ?? {
      center,
      colorIndex,
      path: new Path2D(),
    };
    batchesByKey.set(key, batch);
    addShape(batch.path, shape);
  }
  return [...batchesByKey.values()];
}

function createStreetPaths(kind: StreetKind) {
  return STREETS.filter(street => street.kind === kind).map(({ points }) =>
    createPath([points]),
  );
}

const { fields, woods, blocks, buildings, trees } = generateLandUse();

export const TOWN_PATHS = {
  fields: createBatches(fields, outline => outline[0]!, addPolyline),
  buildings: createBatches(buildings, outline => outline[0]!, addPolyline),
  trees: createBatches(trees, tree => tree.point, addTree),
  woods: createPath(woods),
  builtUp: createPath(blocks),
  parks: createPath(PARKS.map(warpGridRectangle)),
  waters: WATER_POLYGONS.map(outline => createPath([outline])),
  railway: createPath([RAILWAY]),
  streets: {
    path: createStreetPaths('path'),
    residential: createStreetPaths('residential'),
    riverside: createStreetPaths('riverside'),
    main: createStreetPaths('main'),
  },
};
