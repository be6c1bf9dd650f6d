import { useTranslation } from 'react-i18next';

import { PlaceNameMarker } from '@/components/map/PlaceNameMarker';
import { PositionMarker } from '@/components/map/PositionMarker';
import { useNamedPlaces } from '@/hooks/use-named-places';
import { useRecorderState } from '@/hooks/use-recorder';
import type { Coordinates } from '@/lib/geo/coordinates';
import { sortByDistance } from '@/lib/geo/distance';
import type { Stay } from '@/lib/stays/stay';

const MAX_PLACE_COUNT = 50;

export function OwnPositionMarker() {
  const { t } = useTranslation();
  const position = useRecorderState('position');
  return (
    position && (
      <PositionMarker position={position} label={t('map.ownPosition')} />
    )
  );
}

type Props = { stays: Stay[]; onPress(position: Coordinates): void };

/** Labels the nearest named places that none of stays already labels. */
export function NamedPlaceMarkers({ stays, onPress }: Props) {
  const position = useRecorderState('position');
  const places = useNamedPlaces().data ?? [];
  return (position ? sortByDistance(places, position) : places)
    .filter(place => !stays.some(stay => stay.placeId === place.id))
    .slice(0, MAX_PLACE_COUNT)
    .map(({ id, name, lat, lon }) => (
      <PlaceNameMarker
        key={id}
        position={{ lat, lon }}
        name={name}
        onPress={() => onPress({ lat, lon })}
      />
    ));
}
