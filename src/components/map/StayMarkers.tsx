import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPlaceLabel } from '@/lib/stays/place-label';
import type { Stay } from '@/lib/stays/stay';

import { GroundCircle } from './GroundCircle';
import { MAP_Z_INDEX, useMapComponents } from './map-context';

/** Native markers are slow to create. */
const MAX_STAY_COUNT = 100;
const MIN_CIRCLE_RADIUS_M = 40;

/** The longest stay at each location, longest first. */
function selectDistinctStays(stays: Stay[]): Stay[] {
  const longestFirst = [...stays].sort(
    (a, b) => b.endTs - b.startTs - (a.endTs - a.startTs),
  );
  const staysByLocation = new Map<string | number, Stay>();
  for (const stay of longestFirst) {
    const key = stay.placeId ?? `${stay.lat.toFixed(3)},${stay.lon.toFixed(3)}`;
    if (!staysByLocation.has(key)) {
      staysByLocation.set(key, stay);
    }
  }
  return Array.from(staysByLocation.values()).slice(0, MAX_STAY_COUNT);
}

type Props = { stays: Stay[]; onPress(stay: Stay): void };

function StayMarker({
  stay,
  onPress,
}: { stay: Stay } & Pick<Props, 'onPress'>) {
  const { t } = useTranslation();
  const { Marker } = useMapComponents();
  return (
    <>
      <GroundCircle
        center={stay}
        radiusM={Math.max(stay.radiusM, MIN_CIRCLE_RADIUS_M)}
        color="stay"
      />
      <Marker
        position={stay}
        anchor="center"
        zIndex={MAP_Z_INDEX.stay}
        accessibilityLabel={t('map.stayAt', {
          place: getPlaceLabel(stay).title,
        })}
        onPress={() => onPress(stay)}
      >
        <View className="h-11 w-11 items-center justify-center">
          <View className="h-[22px] w-[22px] rounded-full border-[3px] border-white bg-stay" />
        </View>
      </Marker>
    </>
  );
}

export function StayMarkers({ stays, onPress }: Props) {
  return selectDistinctStays(stays).map(stay => (
    <StayMarker key={stay.startTs} stay={stay} onPress={onPress} />
  ));
}
