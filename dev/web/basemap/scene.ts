import type { Map as LeafletMap } from 'leaflet';

import { clampNumber } from '@/lib/numbers';

import {
  convertToCoordinates,
  convertToTownPoint,
  type TownPoint,
} from '../../town/geometry';
import type { Palette } from './palettes';

export const COUNTRYSIDE_RADIUS_M = 5000;

/** What one frame is drawn with. Sizes are in CSS pixels. */
export type Scene = ReturnType<typeof createScene>;

export function createScene(
  map: LeafletMap,
  context: CanvasRenderingContext2D,
  palette: Palette,
) {
  const size = map.getSize();
  const { lat, lng: lon } = map.getCenter();
  const center = convertToTownPoint({ lat, lon });

  function projectExactly(point: TownPoint) {
    const position = convertToCoordinates(point);
    return map
      .project([position.lat, position.lon])
      .subtract(map.getPixelBounds().min!);
  }

  // Mercator is treated as linear around the point of the town that is nearest the camera.
  const clampToTown = (metres: number) =>
    clampNumber(metres, -COUNTRYSIDE_RADIUS_M, COUNTRYSIDE_RADIUS_M);
  const anchor = { x: clampToTown(center.x), y: clampToTown(center.y) };
  const anchorPx = projectExactly(anchor);
  const pixelsPerMetre =
    projectExactly({ ...anchor, x: anchor.x + 1 }).x - anchorPx.x;

  function projectPoint({ x, y }: TownPoint) {
    return {
      x: anchorPx.x + (x - anchor.x) * pixelsPerMetre,
      y: anchorPx.y - (y - anchor.y) * pixelsPerMetre,
    };
  }

  function isInView(point: TownPoint, marginPx: number) {
    const { x, y } = projectPoint(point);
    return (
      x > -marginPx &&
      y > -marginPx &&
      x < size.x + marginPx &&
      y < size.y + marginPx
    );
  }

  return {
    context,
    palette,
    zoom: map.getZoom(),
    pixelsPerMetre,
    projectPoint,
    isInView,
  };
}
