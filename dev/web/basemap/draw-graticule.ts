import type { Map as LeafletMap } from 'leaflet';

import { listIntegers } from '../../town/grid';
import type { Scene } from './scene';

const STEPS_DEGREES = [
  0.0005, 0.001, 0.002, 0.005, 0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 30,
  60,
];
const MIN_SPACING_PX = 72;
const LABEL_MARGIN_PX = 5;

function formatDegrees(
  degrees: number,
  positiveSuffix: string,
  negativeSuffix: string,
) {
  const magnitude = Number(Math.abs(degrees).toFixed(4));
  return `${magnitude}°${degrees < 0 ? negativeSuffix : positiveSuffix}`;
}

/** Labelled lines of latitude and longitude, which give a track outside the town its scale. */
export function drawGraticule(
  map: LeafletMap,
  { context, palette }: Scene,
): void {
  const size = map.getSize();
  const view = map.getBounds();
  const degreesPerPixel = (view.getEast() - view.getWest()) / size.x;
  const step = STEPS_DEGREES.find(
    degrees => degrees / degreesPerPixel >= MIN_SPACING_PX,
  )!;
  const listMultiples = (min: number, max: number) =>
    listIntegers(Math.floor(min / step), Math.floor(max / step)).map(
      index => index * step,
    );

  context.font = '400 9px Roboto, sans-serif';
  context.fillStyle = palette.graticuleLabel;
  const lines = new Path2D();

  for (const lat of listMultiples(view.getSouth(), view.getNorth())) {
    const { y } = map.latLngToContainerPoint([lat, view.getWest()]);
    lines.rect(0, y, size.x, 1);
    context.fillText(
      formatDegrees(lat, 'N', 'S'),
      LABEL_MARGIN_PX,
      y - LABEL_MARGIN_PX,
    );
  }
  for (const lon of listMultiples(view.getWest(), view.getEast())) {
    const { x } = map.latLngToContainerPoint([0, lon]);
    const { lng: wrappedLon } = map.wrapLatLng([0, lon]);
    lines.rect(x, 0, 1, size.y);
    context.fillText(
      formatDegrees(wrappedLon, 'E', 'W'),
      x + LABEL_MARGIN_PX,
      2 * LABEL_MARGIN_PX,
    );
  }

  context.fillStyle = palette.graticule;
  context.fill(lines);
}
