import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Coordinates } from '@/lib/geo/coordinates';

import { MAP_Z_INDEX, useMapComponents } from './map-context';

type Props = { position: Coordinates; name: string; onPress(): void };

export function PlaceNameMarker({ position, name, onPress }: Props) {
  const { Marker } = useMapComponents();
  return (
    <Marker
      key={name}
      position={position}
      anchor="bottom"
      zIndex={MAP_Z_INDEX.label}
      accessibilityLabel={name}
      onPress={onPress}
    >
      <View className="pb-3">
        <View className="max-w-32 rounded-full border border-border bg-card px-2 py-1">
          <AppText variant="small" color="foreground" numberOfLines={1}>
            {name}
          </AppText>
        </View>
      </View>
    </Marker>
  );
}
