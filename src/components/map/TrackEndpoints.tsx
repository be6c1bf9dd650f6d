import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isLine } from '@/lib/tracks/segments';
import type { TrackSegment } from '@/lib/tracks/track';

import { MAP_Z_INDEX, useMapComponents } from './map-context';

export function TrackEndpoints({ segments }: { segments: TrackSegment[] }) {
  const { t } = useTranslation();
  const { Marker } = useMapComponents();
  const lines = segments.filter(isLine);
  const start = lines[0]?.[0];
  const end = lines.at(-1)?.at(-1);
  if (!start || !end) {
    return null;
  }
  return (
    <>
      <Marker
        position={start}
        anchor="center"
        zIndex={MAP_Z_INDEX.endpoint}
        accessibilityLabel={t('map.trackStart')}
      >
        <View className="h-4 w-4 rounded-full border-4 border-trip bg-white" />
      </Marker>
      <Marker
        position={end}
        anchor="center"
        zIndex={MAP_Z_INDEX.endpoint}
        accessibilityLabel={t('map.trackEnd')}
      >
        <View className="h-4 w-4 rounded border-2 border-casing bg-foreground" />
      </Marker>
    </>
  );
}
