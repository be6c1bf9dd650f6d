import { type Bounds, bounds } from 'leaflet';

import { BUSINESSES } from '../../town/businesses';
import type { TownPoint } from '../../town/geometry';
import { RIVER_ROW, warpGridPoint } from '../../town/grid';
import { LAKE_CENTER, PARKS, TOWN_NAME, WARDS } from '../../town/landscape';
import { type StreetKind, STREETS } from '../../town/streets';
import type { Scene } from './scene';

const LABEL_STYLES = {
  town: { font: '600 15px', color: 'placeLabel', minZoom: 0, maxZoom: 12.6 },
  ward: { font: '600 10px', color: 'placeLabel', minZoom: 12.6, maxZoom: 15.6 },
  lake: {
    font: 'italic 500 12px',
    color: 'waterLabel',
    minZoom: 11.8,
    maxZoom: 20,
  },
  river: {
    font: 'italic 500 10px',
    color: 'waterLabel',
    minZoom: 13.8,
    maxZoom: 20,
  },
  park: { font: '500 10.5px', color: 'parkLabel', minZoom: 13.6, maxZoom: 20 },
  mainStreet: {
    font: '500 10px',
    color: 'streetLabel',
    minZoom: 14,
    maxZoom: 20,
  },
  street: {
    font: '400 10px',
    color: 'streetLabel',
    minZoom: 15.4,
    maxZoom: 20,
  },
  business: {
    font: '500 10.5px',
    color: 'placeLabel',
    minZoom: 16.4,
    maxZoom: 20,
  },
} as const;

type Label = {
  text: string;
  style: keyof typeof LABEL_STYLES;
  point: TownPoint;
  /** Clockwise from horizontal. */
  angleRadians?: number;
};

/** In vertices, of which a block has four. */
const STREET_LABEL_INTERVAL = 24;
const LABEL_PADDING_PX = 9;
const MAX_LABEL_WIDTH_PX = 160;

function computeUprightAngle(from: TownPoint, to: TownPoint) {
  return -Math.atan((to.y - from.y) / (to.x - from.x));
}

function listStreetLabels(
  kind: StreetKind,
  style: Label['style'],
  vertexOffsets: number[],
): Label[] {
  return STREETS.filter(street => street.kind === kind).flatMap(
    ({ name, points }) =>
      points.flatMap((point, index) =>
        vertexOffsets.includes(index % STREET_LABEL_INTERVAL)
          ? {
              text: name,
              style,
              point,
              angleRadians: computeUprightAngle(
                points[index - 2]!,
                points[index + 2]!,
              ),
            }
          : [],
      ),
  );
}

/** In order of priority: a label that overlaps an earlier one is omitted. */
const LABELS: Label[] = [
  { text: TOWN_NAME, style: 'town', point: { x: 0, y: 0 } },
  { text: 'The Mere', style: 'lake', point: warpGridPoint(LAKE_CENTER) },
  ...WARDS.map(({ name, point }): Label => ({
    text: name.toUpperCase(),
    style: 'ward',
    point,
  })),
  ...PARKS.map(({ name, west, south, east, north }): Label => ({
    text: name,
    style: 'park',
    point: warpGridPoint([(west + east) / 2, south + (north - south) * 0.3]),
  })),
  ...[6, 12.4, 24.6, 30.4].map((column): Label => ({
    text: 'River Wend',
    style: 'river',
    point: warpGridPoint([column, RIVER_ROW]),
    angleRadians: computeUprightAngle(
      warpGridPoint([column - 0.5, RIVER_ROW]),
      warpGridPoint([column + 0.5, RIVER_ROW]),
    ),
  })),
  ...listStreetLabels('main', 'mainStreet', [6]),
  ...listStreetLabels('riverside', 'mainStreet', [6]),
  ...listStreetLabels('main', 'street', [18]),
  ...listStreetLabels('riverside', 'street', [18]),
  ...listStreetLabels('residential', 'street', [6, 18]),
  ...BUSINESSES.flatMap(({ name, point }): Label[] =>
    name ? [{ text: name, style: 'business', point }] : [],
  ),
];

export function drawLabels(scene: Scene): void {
  const { context, palette, zoom } = scene;
  const occupiedBoxes: Bounds[] = [];
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineJoin = 'round';
  context.lineWidth = 2.5;

  for (const { text, style, point, angleRadians = 0 } of LABELS) {
    const { font, color, minZoom, maxZoom } = LABEL_STYLES[style];
    if (
      zoom < minZoom ||
      zoom >= maxZoom ||
      !scene.isInView(point, MAX_LABEL_WIDTH_PX)
    ) {
      continue;
    }
    context.font = `${font} Roboto, sans-serif`;
    context.letterSpacing = style === 'ward' ? '1.2px' : '0.2px';

    const { x, y } = scene.projectPoint(point);
    const halfLength = context.measureText(text).width / 2;
    const halfWidth = halfLength * Math.cos(angleRadians) + LABEL_PADDING_PX;
    const halfHeight =
      halfLength * Math.abs(Math.sin(angleRadians)) + LABEL_PADDING_PX;
    const box = bounds(
      [x - halfWidth, y - halfHeight],
      [x + halfWidth, y + halfHeight],
    );
    if (occupiedBoxes.some(occupied => occupied.overlaps(box))) {
      continue;
    }
    occupiedBoxes.push(box);

    context.save();
    context.translate(x, y);
    context.rotate(angleRadians);
    context.strokeStyle =
      color === 'waterLabel' ? palette.water : palette.labelHalo;
    context.strokeText(text, 0, 0);
    context.fillStyle = palette[color];
    context.fillText(text, 0, 0);
    context.restore();
  }
}
