import { View } from 'react-native';

import type { Coordinates } from '@/lib/geo/coordinates';

import { MAP_Z_INDEX, useMapComponents } from './map-context';

export function PositionMarker({
  position,
  label,
}: {
  position: Coordinates;
  label: string;
}) {
  const { Marker } = useMapComponents();
  return (
    <Marker
      position={position}
      anchor="center"
      zIndex={MAP_Z_INDEX.position}
      accessibilityLabel={label}
    >
      <View className="h-10 w-10 items-center justify-center rounded-full bg-trip/20">
        <View className="h-[18px] w-[18px] rounded-full border-[3px] border-white bg-trip" />
      </View>
    </Marker>
  );
}
