// Draws a street in one-point perspective. The lat and lon in the page's query seed its houses.
import { listIntegers } from '../town/grid';
import { createRandom } from '../town/random';

/** Metres: x from the centre line, y above the ground, z ahead of the camera. */
type Vertex = [x: number, y: number, z: number];
type Interval = [from: number, to: number];

const CAMERA = { x: 1.2, y: 2.3, focalLengthPx: 760, horizonPx: 1060 };
const KERB_X = 3.2;
const FACADE_X = 5.6;
const HOUSE_WIDTH_M = 6;
const STOREY_HEIGHT_M = 3;
const HOUSE_COUNT = 22;
const WALL_COLORS = [
  '#c9775a',
  '#e6d3b3',
  '#a9573f',
  '#dfe3dc',
  '#8fa9ad',
  '#d9a86c',
  '#b9c2a5',
];
const DOOR_COLORS = ['#126b7d', '#7a2f2a', '#2d3a40', '#39603f'];

const query = new URLSearchParams(location.search);
const random = createRandom(
  Math.round((Number(query.get('lat')) + 7 * Number(query.get('lon'))) * 1000),
);
const canvas = document.querySelector('canvas')!;
const context = canvas.getContext('2d')!;

function projectVertex([x, y, z]: Vertex): [number, number] {
  const scale = CAMERA.focalLengthPx / z;
  return [
    canvas.width / 2 + (x - CAMERA.x) * scale,
    CAMERA.horizonPx - (y - CAMERA.y) * scale,
  ];
}

function fillPolygon(color: string, vertices: Vertex[]) {
  context.fillStyle = color;
  context.beginPath();
  vertices.forEach(vertex => context.lineTo(...projectVertex(vertex)));
  context.fill();
}

function fillGround(
  color: string,
  [left, right]: Interval,
  [near, far]: Interval,
) {
  fillPolygon(color, [
    [left, 0, near],
    [right, 0, near],
    [right, 0, far],
    [left, 0, far],
  ]);
}

function fillSideFace(
  color: string,
  x: number,
  [bottom, top]: Interval,
  [near, far]: Interval,
) {
  fillPolygon(color, [
    [x, bottom, near],
    [x, top, near],
    [x, top, far],
    [x, bottom, far],
  ]);
}

function fillFrontFace(
  color: string,
  [left, right]: Interval,
  top: number,
  z: number,
) {
  fillPolygon(color, [
    [left, 0, z],
    [left, top, z],
    [right, top, z],
    [right, 0, z],
  ]);
}

function fillSphere(color: string, center: Vertex, radiusM: number) {
  const radiusPx = (radiusM * CAMERA.focalLengthPx) / center[2];
  context.fillStyle = color;
  context.beginPath();
  context.arc(...projectVertex(center), radiusPx, 0, 2 * Math.PI);
  context.fill();
}

function drawSky() {
  const gradient = context.createLinearGradient(0, 0, 0, CAMERA.horizonPx);
  gradient.addColorStop(0, '#6fb1e4');
  gradient.addColorStop(1, '#e8f2f4');
  context.fillStyle = gradient;
  context.fillRect(0, 0, canvas.width, canvas.height);
}

function drawRoad() {
  const length: Interval = [1, 500];
  fillGround('#c8c4ba', [-FACADE_X, FACADE_X], length);
  fillGround('#a5a299', [-KERB_X - 0.2, KERB_X + 0.2], length);
  fillGround('#686d72', [-KERB_X, KERB_X], length);
  for (const index of listIntegers(1, 30)) {
    fillGround('#ecebe4', [-0.06, 0.06], [index * 3.4, index * 3.4 + 1.6]);
  }
}

function drawHouse(side: number, near: number) {
  const x = side * FACADE_X;
  const depth: Interval = [near, near + HOUSE_WIDTH_M];
  const storeyCount = random.drawItem([2, 3, 3, 4]);
  const height = storeyCount * STOREY_HEIGHT_M + 0.6;
  const wallColor = random.drawItem(WALL_COLORS);

  fillFrontFace(wallColor, [x, x * 3], height, near);
  fillFrontFace('#0003', [x, x * 3], height, near);
  fillSideFace(wallColor, x, [0, height], depth);
  fillSideFace('#f4f0e6', x, [height - 0.35, height], depth);
  fillSideFace('#0002', x, [0, 0.5], depth);

  for (const storey of listIntegers(0, storeyCount - 1)) {
    for (const bay of [0, 1, 2]) {
      const isDoor = storey === 0 && bay === 1;
      const top = storey * STOREY_HEIGHT_M + 2.6;
      const bottom = isDoor ? 0.1 : top - 1.6;
      const z = near + 0.7 + bay * 1.8;
      fillSideFace(
        '#f8f6ef',
        x,
        [bottom - 0.1, top + 0.1],
        [z - 0.12, z + 1.12],
      );
      fillSideFace(
        isDoor ? random.drawItem(DOOR_COLORS) : '#4d6675',
        x,
        [bottom, top],
        [z, z + 1],
      );
    }
  }
}

function drawTree(side: number, z: number) {
  const x = side * (KERB_X + 0.7);
  fillFrontFace('#5a4636', [x - 0.1, x + 0.1], 3.6, z);
  ['#3f7040', '#4f8348', '#659755'].forEach((color, layer) => {
    for (const offsetM of [-0.6, 0, 0.6]) {
      const y =
        3.9 + layer * 0.4 + random.drawNumber(0, 0.5) - Math.abs(offsetM);
      fillSphere(color, [x + offsetM, y, z], 0.95 - layer * 0.15);
    }
  });
}

drawSky();
drawRoad();
// Far to near, so that nearer shapes cover farther ones.
const houseIndexes = listIntegers(0, HOUSE_COUNT).reverse();
for (const index of houseIndexes) {
  drawHouse(-1, 1 + index * HOUSE_WIDTH_M);
  drawHouse(1, 1 + index * HOUSE_WIDTH_M);
}
for (const index of houseIndexes) {
  drawTree(index % 2 === 0 ? -1 : 1, 11 + index * HOUSE_WIDTH_M);
}
