import 'leaflet/dist/leaflet.css';
import './map.css';

import { Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsDarkMode } from '@/components/ui/theme';
import type { Coordinates } from '@/lib/geo/coordinates';
import type { MapCanvasProps } from '@/services/map';

import { TOWN_CENTER } from '../../town/geometry';
import { attachBasemap } from '../basemap/basemap';
import { PALETTES } from '../basemap/palettes';
import { getViewport, moveCamera } from './camera';
import { MapContext } from './map-context';
import { addPressListeners } from './press-gestures';

function createMap(container: HTMLElement) {
  return new LeafletMap(container, {
    center: [TOWN_CENTER.lat, TOWN_CENTER.lon],
    zoom: 14,
    minZoom: 1,
    maxZoom: 19,
    zoomSnap: 0,
    // The basemap redraws on every move, which a CSS zoom animation does not report.
    zoomAnimation: false,
    trackResize: false,
    zoomControl: false,
    attributionControl: false,
  });
}

export function MapCanvas({
  layer,
  camera,
  insets,
  accessibilityLabel,
  onPress,
  onLongPress,
  onViewportChange,
  children,
}: MapCanvasProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const appliedFitKey = useRef<string>(null);
  const overriddenKey = useRef<string>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [centralLon, setCentralLon] = useState(0);
  const colorScheme = useIsDarkMode() ? 'dark' : 'light';
  const style = layer === 'satellite' ? layer : colorScheme;

  const emitPress = useEffectEvent((position: Coordinates) =>
    onPress?.(position),
  );
  const emitLongPress = useEffectEvent((position: Coordinates) =>
    onLongPress?.(position),
  );
  const handleDragStart = useEffectEvent(() => {
    overriddenKey.current = camera.key;
  });
  const handleMoveEnd = useEffectEvent((movedMap: LeafletMap) => {
    setCentralLon(Math.round(movedMap.getCenter().lng / 180) * 180);
    onViewportChange?.(getViewport(movedMap));
  });

  useEffect(() => {
    const container = containerRef.current!;
    const newMap = createMap(container);
    addPressListeners(newMap, {
      onPress: emitPress,
      onLongPress: emitLongPress,
    });
    newMap.on('dragstart', () => handleDragStart());
    newMap.on('moveend', () => handleMoveEnd(newMap));

    // A hidden screen has no size, and nothing can be fitted into it.
    const resizeObserver = new ResizeObserver(() => {
      setIsLaidOut(container.clientHeight > 0);
      if (container.clientHeight > 0) {
        handleMoveEnd(newMap.invalidateSize());
      }
    });
    resizeObserver.observe(container);
    setMap(newMap);

    return () => {
      resizeObserver.disconnect();
      newMap.remove();
    };
  }, []);

  useEffect(
    () => (map ? attachBasemap(map, PALETTES[style]) : undefined),
    [map, style],
  );

  useEffect(() => {
    const fitKey = [camera.key, insets.top, insets.bottom].join();
    const isPending =
      fitKey !== appliedFitKey.current &&
      camera.key !== overriddenKey.current &&
      camera.points.length > 0;
    if (map && isLaidOut && isPending) {
      const isAnimated = appliedFitKey.current !== null;
      appliedFitKey.current = fitKey;
      overriddenKey.current = null;
      moveCamera(map, camera.points, { insets, isAnimated });
    }
  }, [map, isLaidOut, camera, insets]);

  return (
    <>
      <div
        ref={containerRef}
        className="map-canvas"
        role="application"
        aria-label={accessibilityLabel}
        data-testid="map"
        data-style={style}
      />
      {map && <MapContext value={{ map, centralLon }}>{children}</MapContext>}
    </>
  );
}
