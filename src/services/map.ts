import type { ComponentType, ReactNode } from 'react';

import type { GeoBounds } from '@/lib/geo/bounds';
import type { Coordinates } from '@/lib/geo/coordinates';

export type MapLayer = 'standard' | 'satellite';

export type CameraTarget = {
  /** The camera moves when key changes, and with the insets until the owner pans or zooms. */
  key: string;
  /** Fitted inside the insets. One point is shown at street level; none leaves the camera still. */
  points: Coordinates[];
};

export type MapCanvasProps = {
  layer: MapLayer;
  camera: CameraTarget;
  /** The heights that overlays cover. The camera and the provider's logo avoid them. */
  insets: { top: number; bottom: number };
  accessibilityLabel: string;
  onPress?(position: Coordinates): void;
  onLongPress?(position: Coordinates): void;
  onViewportChange?(viewport: GeoBounds): void;
  children?: ReactNode;
};

export type MapLineProps = {
  points: Coordinates[];
  /** Any React Native colour string; may include alpha. */
  color: string;
  width: number;
  zIndex: number;
  testID?: string;
};

export type MapCircleProps = {
  center: Coordinates;
  radiusM: number;
  fillColor: string;
  strokeColor: string;
};

export type MapMarkerProps = {
  position: Coordinates;
  /** Which point of the content lies on position. */
  anchor: 'center' | 'bottom';
  zIndex: number;
  accessibilityLabel: string;
  onPress?(): void;
  /** Rasterised once on the phone: change the marker's key to change its content. */
  children: ReactNode;
};

/** Canvas fills its parent. The other components are rendered as its descendants. */
export type MapComponents = {
  Canvas: ComponentType<MapCanvasProps>;
  Line: ComponentType<MapLineProps>;
  Circle: ComponentType<MapCircleProps>;
  Marker: ComponentType<MapMarkerProps>;
};
