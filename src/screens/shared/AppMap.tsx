import { useIsFocused } from '@react-navigation/native';
import { createContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';

import { useMapComponents } from '@/components/map/map-context';
import { useSetting } from '@/hooks/use-settings';
import type { GeoBounds } from '@/lib/geo/bounds';
import type { MapCanvasProps } from '@/services/map';

/** What the enclosing map shows. Null until it has been laid out. */
export const MapViewportContext = createContext<GeoBounds | null>(null);

type Props = Omit<
  MapCanvasProps,
  'layer' | 'accessibilityLabel' | 'onViewportChange'
>;

export function AppMap(canvasProps: Props) {
  const { t } = useTranslation();
  const { Canvas } = useMapComponents();
  const layer = useSetting('mapLayer');
  const [viewport, setViewport] = useState<GeoBounds | null>(null);
  const isBehindStatusBar = useIsFocused() && canvasProps.insets.top > 0;

  return (
    <MapViewportContext value={viewport}>
      {layer === 'satellite' && isBehindStatusBar && (
        <StatusBar barStyle="light-content" />
      )}
      <Canvas
        layer={layer}
        accessibilityLabel={t('map.label')}
        onViewportChange={setViewport}
        {...canvasProps}
      />
    </MapViewportContext>
  );
}
