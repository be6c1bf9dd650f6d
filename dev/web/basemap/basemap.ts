import type { Map as LeafletMap } from 'leaflet';

import { drawGraticule } from './draw-graticule';
import { drawLabels } from './draw-labels';
import { drawTown } from './draw-town';
import type { Palette } from './palettes';
import { COUNTRYSIDE_RADIUS_M, createScene } from './scene';

const TOWN_MIN_ZOOM = 9;

function drawBasemap(
  map: LeafletMap,
  canvas: HTMLCanvasElement,
  palette: Palette,
) {
  const size = map.getSize();
  if (size.x === 0) {
    return;
  }
  // Setting the size also clears the canvas and resets its context.
  canvas.width = size.x * devicePixelRatio;
  canvas.height = size.y * devicePixelRatio;
  const context = canvas.getContext('2d')!;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.fillStyle = palette.land;
  context.fillRect(0, 0, size.x, size.y);

  const scene = createScene(map, context, palette);
  if (
    scene.zoom > TOWN_MIN_ZOOM &&
    scene.isInView({ x: 0, y: 0 }, COUNTRYSIDE_RADIUS_M * scene.pixelsPerMetre)
  ) {
    drawTown(scene);
    drawLabels(scene);
  } else {
    drawGraticule(map, scene);
  }
}

/**
 * Draws the town on one canvas behind map's panes. Unlike tiles, it stays sharp
 * at fractional zoom levels. Returns the function that detaches it.
 */
export function attachBasemap(map: LeafletMap, palette: Palette): () => void {
  const canvas = document.createElement('canvas');
  const redraw = () => drawBasemap(map, canvas, palette);
  map.getContainer().prepend(canvas);
  map.on('move', redraw);
  redraw();
  return () => {
    map.off('move', redraw);
    canvas.remove();
  };
}
