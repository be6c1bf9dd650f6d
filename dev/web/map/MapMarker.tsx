import { divIcon, marker } from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarkerProps } from '@/services/map';

import { ensurePane, unwrapPoints, useMapContext } from './map-context';

export function MapMarker({
  position: { lat, lon },
  anchor,
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps) {
  const { map, centralLon } = useMapContext();
  const [container] = useState(() => document.createElement('div'));

  useEffect(() => {
    const layer = marker(unwrapPoints([{ lat, lon }], centralLon)[0]!, {
      icon: divIcon({ html: container, className: '', iconSize: [0, 0] }),
      keyboard: false,
      pane: ensurePane(map, 'markers', zIndex),
    }).addTo(map);
    return () => {
      layer.remove();
    };
  }, [map, centralLon, container, lat, lon, zIndex]);

  const props = {
    className: 'map-marker',
    'data-anchor': anchor,
    'aria-label': accessibilityLabel,
    children,
  };
  return createPortal(
    onPress ? (
      <button {...props} onClick={() => onPress()} />
    ) : (
      <div {...props} role="img" />
    ),
    container,
  );
}
