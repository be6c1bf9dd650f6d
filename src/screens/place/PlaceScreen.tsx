import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { View } from 'react-native';

import { MapTopBar, useMapTopInset } from '@/components/map/MapTopBar';
import { PinMarker } from '@/components/map/PinMarker';
import { useMeasuredHeight } from '@/hooks/use-measured-height';
import { formatCoordinates } from '@/lib/geo/coordinates';
import type { DescribedPosition } from '@/lib/stays/place-label';
import { AppMap } from '@/screens/shared/AppMap';
import { BackButton } from '@/screens/shared/BackButton';

import { ESTIMATED_SHEET_HEIGHT, PlaceDetailSheet } from './PlaceDetailSheet';

type Props = StaticScreenProps<{
  position: DescribedPosition;
  venueName?: string;
}>;

export function PlaceScreen({ route }: Props) {
  const { position, venueName } = route.params;
  const navigation = useNavigation();
  const top = useMapTopInset();
  const [bottom, measureSheet] = useMeasuredHeight(ESTIMATED_SHEET_HEIGHT);
  return (
    <View className="flex-1">
      <AppMap
        camera={{ key: formatCoordinates(position), points: [position] }}
        insets={{ top, bottom }}
      >
        <PinMarker position={position} />
      </AppMap>
      <MapTopBar>
        <BackButton />
      </MapTopBar>
      <PlaceDetailSheet
        position={position}
        venueName={venueName}
        onLayout={measureSheet}
        onClose={navigation.goBack}
      />
    </View>
  );
}
