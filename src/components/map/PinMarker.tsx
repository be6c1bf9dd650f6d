import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '@/components/ui/theme';
import type { Coordinates } from '@/lib/geo/coordinates';

import { MAP_Z_INDEX, useMapComponents } from './map-context';

const PIN_PATH = 'M16 41C9 32 2 24.5 2 16a14 14 0 0 1 28 0c0 8.5-7 16-14 25Z';

export function PinMarker({ position }: { position: Coordinates }) {
  const { t } = useTranslation();
  const { Marker } = useMapComponents();
  const palette = usePalette();
  return (
    <Marker
      position={position}
      anchor="bottom"
      zIndex={MAP_Z_INDEX.pin}
      accessibilityLabel={t('map.pin')}
    >
      <Svg width={32} height={42}>
        <Path
          d={PIN_PATH}
          fill={palette.primary}
          stroke="white"
          strokeWidth={2}
        />
        <Circle cx={16} cy={16} r={5} fill="white" />
      </Svg>
    </Marker>
  );
}
