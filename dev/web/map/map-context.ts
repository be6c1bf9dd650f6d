import type { LatLngTuple, Map as LeafletMap } from 'leaflet';
import { createContext, use } from 'react';

import { type Coordinates, wrapLongitude } from '@/lib/geo/coordinates';

/** Leaflet's own overlay and marker panes start at these values. */
const BASE_Z_INDEXES = { shapes: 400, markers: 600 };

/** centralLon is the multiple of 180 nearest to the camera; overlays are drawn on that copy of the world. */
export const MapContext = createContext<{
  map: LeafletMap;
  centralLon: number;
} | null>(null);

export function useMapContext() {
  return use(MapContext)!;
}

/** Leaflet orders shapes by pane only, so each zIndex has its own. Returns the pane's name. */
export function ensurePane(
  map: LeafletMap,
  group: keyof typeof BASE_Z_INDEXES,
  zIndex: number,
): string {
  const name = `${group}-${zIndex}`;
  if (!map.getPane(name)) {
    map.createPane(name).style.zIndex = String(BASE_Z_INDEXES[group] + zIndex);
  }
  return name;
}

/** Lets longitudes run past 180, so that a line never jumps across the world. */
export function unwrapPoints(
  points: Coordinates[],
  centralLon: number,
): LatLngTuple[] {
  let unwrappedLon = centralLon;
  return points.map(({ lat, lon }) => {
    unwrappedLon += wrapLongitude((lon - unwrappedLon) % 360);
    return [lat, unwrappedLon];
  });
}
