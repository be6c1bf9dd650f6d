import { useTranslation } from 'react-i18next';

import { useMapComponents } from '@/components/map/map-context';
import { useSetting } from '@/hooks/use-settings';
import type { MapCanvasProps } from '@/services/map';

export function AppMap(
  props: Omit<MapCanvasProps, 'layer' | 'accessibilityLabel'>,
) {
  const { t } = useTranslation();
  const { Canvas } = useMapComponents();
  const layer = useSetting('mapLayer');
  return (
    <Canvas layer={layer} accessibilityLabel={t('map.label')} {...props} />
  );
}
