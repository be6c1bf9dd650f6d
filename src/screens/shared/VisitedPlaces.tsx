import { useNavigation } from '@react-navigation/native';

import { StayMarkers } from '@/components/map/StayMarkers';
import type { DescribedPosition } from '@/lib/stays/place-label';
import type { Stay } from '@/lib/stays/stay';

import { NamedPlaceMarkers } from './NamedPlaceMarkers';

/** Markers and names for stays. Pressing one opens its Place Detail. */
export function VisitedPlaces({ stays }: { stays: Stay[] }) {
  const navigation = useNavigation();
  const openPlace = (position: DescribedPosition) =>
    navigation.navigate('Place', { position });
  return (
    <>
      <StayMarkers stays={stays} onPress={openPlace} />
      <NamedPlaceMarkers stays={stays} onPress={openPlace} />
    </>
  );
}
