import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { PlaceNameMarker } from '@/components/map/PlaceNameMarker';
import { useNamedPlaces } from '@/hooks/use-named-places';
import { getLongitudeSpan, isInsideBounds } from '@/lib/geo/bounds';
import type { Coordinates } from '@/lib/geo/coordinates';
import { selectNonOverlappingLabels } from '@/lib/geo/label-placement';
import type { Stay } from '@/lib/stays/stay';

import { MapViewportContext } from './AppMap';

const MAX_LABEL_COUNT = 50;
const LABEL_WIDTH = 72;
const LABEL_HEIGHT = 24;

type Props = {
  /** If given, only the places of these stays are labelled. */
  stays?: Stay[];
  onPress(position: Coordinates): void;
};

export function NamedPlaceMarkers({ stays, onPress }: Props) {
  const viewport = use(MapViewportContext);
  const screenWidth = useWindowDimensions().width;
  const places = useNamedPlaces().data;
  if (!viewport || !places) {
    return null;
  }

  const degreesPerPoint = getLongitudeSpan(viewport) / screenWidth;
  const visiblePlaces = places.filter(
    place =>
      isInsideBounds(place, viewport) &&
      (stays?.some(stay => stay.placeId === place.id) ?? true),
  );
  const labelSize = {
    width: LABEL_WIDTH * degreesPerPoint,
    height: LABEL_HEIGHT * degreesPerPoint,
  };
  return selectNonOverlappingLabels(visiblePlaces, labelSize)
    .slice(0, MAX_LABEL_COUNT)
    .map(({ id, name, lat, lon }) => (
      <PlaceNameMarker
        key={id}
        position={{ lat, lon }}
        name={name}
        onPress={() => onPress({ lat, lon })}
      />
    ));
}
