import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import type MapViewClass from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { computeCameraBounds } from '@/lib/geo/bounds';
import type { MapCanvasProps } from '@/services/map';

import {
  convertFromLatLng,
  convertToViewport,
  listFitCoordinates,
} from './geometry';
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from './map-styles';

const FIT_PADDING = { top: 32, right: 40, bottom: 32, left: 40 };

export function createMapCanvas(MapView: typeof MapViewClass) {
  return function MapCanvas({
    layer,
    camera,
    insets,
    accessibilityLabel,
    onPress,
    onLongPress,
    onViewportChange,
    children,
  }: MapCanvasProps) {
    const isDark = useColorScheme() === 'dark';
    const isMotionReduced = useReducedMotion();
    const [isMapReady, setIsMapReady] = useState(false);
    const [hasLayout, setHasLayout] = useState(false);
    const mapRef = useRef<MapViewClass>(null);
    const hasFittedRef = useRef(false);
    /** The camera key that the owner has panned or zoomed away from. */
    const overriddenKeyRef = useRef<string | null>(null);

    const fitCamera = useEffectEvent(() => {
      if (camera.key === overriddenKeyRef.current) {
        return;
      }
      overriddenKeyRef.current = null;
      const bounds = computeCameraBounds(camera.points);
      if (!bounds) {
        return;
      }
      mapRef.current?.fitToCoordinates(listFitCoordinates(bounds), {
        edgePadding: FIT_PADDING,
        animated: hasFittedRef.current && !isMotionReduced,
      });
      hasFittedRef.current = true;
    });

    // On Android a fit is ignored before the map is ready, throws before layout,
    // and is cut short by a change of padding.
    useEffect(() => {
      if (isMapReady && hasLayout) {
        fitCamera();
      }
    }, [isMapReady, hasLayout, camera.key, insets.top, insets.bottom]);

    return (
      <MapView
        ref={mapRef}
        provider="google"
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        // `hybrid` is satellite imagery with street names.
        mapType={layer === 'satellite' ? 'hybrid' : 'standard'}
        // Android reads userInterfaceStyle only at mount, whereas a custom style follows the theme.
        userInterfaceStyle="light"
        customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
        mapPadding={{ ...insets, left: 0, right: 0 }}
        paddingAdjustmentBehavior="never"
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        onMapReady={() => setIsMapReady(true)}
        onLayout={({ nativeEvent }) =>
          setHasLayout(nativeEvent.layout.height > 0)
        }
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') {
            onPress?.(convertFromLatLng(nativeEvent.coordinate));
          }
        }}
        // A tap on one of Google's own labels does not reach onPress.
        onPoiClick={({ nativeEvent }) =>
          onPress?.(convertFromLatLng(nativeEvent.coordinate))
        }
        onLongPress={({ nativeEvent }) =>
          onLongPress?.(convertFromLatLng(nativeEvent.coordinate))
        }
        onRegionChangeComplete={(region, { isGesture }) => {
          if (isGesture) {
            overriddenKeyRef.current = camera.key;
          }
          onViewportChange?.(convertToViewport(region));
        }}
      >
        {children}
      </MapView>
    );
  };
}
