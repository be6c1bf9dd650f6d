import { type ComponentType, useEffect, useMemo, useState } from 'react';
import { useColorScheme, View } from 'react-native';
import type * as Maps from 'react-native-maps';

import { splitAtAntimeridian } from '@/lib/geo/antimeridian';
import type {
  MapCircleProps,
  MapLineProps,
  MapMarkerProps,
} from '@/services/map';

import { convertToLatLng } from './geometry';

const MARKER_ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
/** Long enough for a marker's content to be laid out and drawn. */
const MARKER_TRACKING_MS = 500;

export function createMapLine(Polyline: ComponentType<Maps.MapPolylineProps>) {
  return function MapLine({
    points,
    color,
    width,
    zIndex,
    testID,
  }: MapLineProps) {
    const lines = useMemo(
      () => splitAtAntimeridian(points).map(line => line.map(convertToLatLng)),
      [points],
    );
    return lines.map((coordinates, index) => (
      <Polyline
        key={index}
        coordinates={coordinates}
        strokeColor={color}
        strokeWidth={width}
        lineCap="round"
        lineJoin="round"
        zIndex={zIndex}
        testID={testID}
      />
    ));
  };
}

export function createMapCircle(Circle: ComponentType<Maps.MapCircleProps>) {
  return function MapCircle({
    center,
    radiusM,
    fillColor,
    strokeColor,
  }: MapCircleProps) {
    return (
      <Circle
        center={convertToLatLng(center)}
        radius={radiusM}
        fillColor={fillColor}
        strokeColor={strokeColor}
        strokeWidth={1}
      />
    );
  };
}

export function createMapMarker(Marker: ComponentType<Maps.MapMarkerProps>) {
  return function MapMarker({
    position,
    anchor,
    zIndex,
    accessibilityLabel,
    onPress,
    children,
  }: MapMarkerProps) {
    // A tracked marker is rasterised on every frame, so tracking stops once the
    // content has been drawn in the current theme.
    const theme = useColorScheme() ?? 'light';
    const [drawnTheme, setDrawnTheme] = useState<string | null>(null);
    useEffect(() => {
      const timer = setTimeout(() => setDrawnTheme(theme), MARKER_TRACKING_MS);
      return () => clearTimeout(timer);
    }, [theme]);

    return (
      <Marker
        key={theme}
        coordinate={convertToLatLng(position)}
        anchor={MARKER_ANCHORS[anchor]}
        zIndex={zIndex}
        accessibilityLabel={accessibilityLabel}
        tracksViewChanges={drawnTheme !== theme}
        stopPropagation
        onPress={() => onPress?.()}
      >
        <View collapsable={false}>{children}</View>
      </Marker>
    );
  };
}
