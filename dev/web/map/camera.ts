import { latLngBounds, type Map as LeafletMap } from 'leaflet';

import type { GeoBounds } from '@/lib/geo/bounds';
import { computeCameraBounds } from '@/lib/geo/bounds';
import type { Coordinates } from '@/lib/geo/coordinates';
import type { MapCanvasProps } from '@/services/map';

const PADDING_PX = 36;
const MIN_VISIBLE_HEIGHT_PX = 60;
const DURATION_S = 0.4;

export function moveCamera(
  map: LeafletMap,
  points: Coordinates[],
  {
    insets,
    isAnimated,
  }: { insets: MapCanvasProps['insets']; isAnimated: boolean },
): void {
  const bounds = computeCameraBounds(points);
  if (!bounds) {
    return;
  }
  const { north, south, west, east } = bounds;
  const top = insets.top + PADDING_PX;
  const bottom = Math.min(
    insets.bottom + PADDING_PX,
    map.getSize().y - top - MIN_VISIBLE_HEIGHT_PX,
  );
  map.flyToBounds(
    latLngBounds([south, west], [north, east < west ? east + 360 : east]),
    {
      paddingTopLeft: [PADDING_PX, top],
      paddingBottomRight: [PADDING_PX, bottom],
      duration: DURATION_S,
      animate: isAnimated && !matchMedia('(prefers-reduced-motion)').matches,
    },
  );
}

export function getViewport(map: LeafletMap): GeoBounds {
  const bounds = map.getBounds();
  const isWholeWorld = bounds.getEast() - bounds.getWest() >= 360;
  return {
    north: bounds.getNorth(),
    south: bounds.getSouth(),
    west: isWholeWorld ? -180 : bounds.getSouthWest().wrap().lng,
    east: isWholeWorld ? 180 : bounds.getNorthEast().wrap().lng,
  };
}
