import { circle, polyline } from 'leaflet';
import { useEffect } from 'react';

import type { MapCircleProps, MapLineProps } from '@/services/map';

import { ensurePane, unwrapPoints, useMapContext } from './map-context';

/** An SVG path. Flows read its data-testid, data-point-count and stroke attributes. */
export function MapLine({
  points,
  color,
  width,
  zIndex,
  testID,
}: MapLineProps) {
  const { map, centralLon } = useMapContext();

  useEffect(() => {
    const line = polyline(unwrapPoints(points, centralLon), {
      color,
      weight: width,
      interactive: false,
      pane: ensurePane(map, 'shapes', zIndex),
    }).addTo(map);
    if (testID) {
      line.getElement()!.setAttribute('data-testid', testID);
      line.getElement()!.setAttribute('data-point-count', `${points.length}`);
    }
    return () => {
      line.remove();
    };
  }, [map, centralLon, points, color, width, zIndex, testID]);

  return null;
}

export function MapCircle({
  center: { lat, lon },
  radiusM,
  fillColor,
  strokeColor,
}: MapCircleProps) {
  const { map, centralLon } = useMapContext();

  useEffect(() => {
    const shape = circle(unwrapPoints([{ lat, lon }], centralLon)[0]!, {
      radius: radiusM,
      color: strokeColor,
      weight: 1,
      fillColor,
      fillOpacity: 1,
      interactive: false,
    }).addTo(map);
    return () => {
      shape.remove();
    };
  }, [map, centralLon, lat, lon, radiusM, fillColor, strokeColor]);

  return null;
}
