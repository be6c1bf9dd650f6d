import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { GroundCircle } from '@/components/map/GroundCircle';
import { MapBottomPanel } from '@/components/map/MapBottomPanel';
import { MapTopBar, useMapTopInset } from '@/components/map/MapTopBar';
import { PinMarker } from '@/components/map/PinMarker';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { RadiusField } from '@/components/ui/RadiusField';
import { useMeasuredHeight } from '@/hooks/use-measured-height';
import { useRuntime } from '@/hooks/use-runtime';
import { useSetting } from '@/hooks/use-settings';
import { useStayFilter, useStayFilterActions } from '@/hooks/use-stay-filter';
import type { Coordinates } from '@/lib/geo/coordinates';
import { METRES_PER_DEGREE } from '@/lib/geo/distance';
import { AREA_RADIUS_RANGE_M } from '@/lib/stays/stay-filter';
import { AppMap } from '@/screens/shared/AppMap';
import { BackButton } from '@/screens/shared/BackButton';
import { NamedPlaceMarkers } from '@/screens/shared/NamedPlaceMarkers';

/** Points that make the camera show the largest possible circle. */
function getInitialCameraPoints({ lat, lon }: Coordinates): Coordinates[] {
  const radiusDegrees = AREA_RADIUS_RANGE_M.max / METRES_PER_DEGREE;
  return [
    { lat: lat - radiusDegrees, lon },
    { lat: lat + radiusDegrees, lon },
  ];
}

export function PinPickerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recorder } = useRuntime();
  const units = useSetting('units');
  const filter = useStayFilter();
  const { updateFilter } = useStayFilterActions();
  const top = useMapTopInset();
  const [bottom, measurePanel] = useMeasuredHeight(300);
  const [pin, setPin] = useState(
    () => filter.pin ?? recorder.state.getState().position,
  );
  const [radiusM, setRadiusM] = useState<number | null>(filter.radiusM);
  const area = pin && radiusM !== null ? { pin, radiusM } : null;

  function movePin(position: Coordinates) {
    Keyboard.dismiss();
    setPin(position);
  }

  function applyArea(newArea: typeof area) {
    updateFilter(newArea ?? { pin: null });
    navigation.goBack();
  }

  return (
    <View className="flex-1">
      <AppMap
        camera={{
          key: 'initial',
          points: pin ? getInitialCameraPoints(pin) : [],
        }}
        insets={{ top, bottom }}
        onPress={movePin}
        onLongPress={movePin}
      >
        <NamedPlaceMarkers onPress={movePin} />
        {area && (
          <GroundCircle
            center={area.pin}
            radiusM={area.radiusM}
            color="primary"
          />
        )}
        {pin && <PinMarker position={pin} />}
      </AppMap>
      <MapTopBar>
        <BackButton />
      </MapTopBar>
      <MapBottomPanel onLayout={measurePanel}>
        <View>
          <AppText variant="heading" role="heading">
            {t('stays.pin.title')}
          </AppText>
          <AppText color="muted-foreground">
            {t('stays.pin.instruction')}
          </AppText>
        </View>
        <RadiusField
          initialRadiusM={filter.radiusM}
          rangeM={AREA_RADIUS_RANGE_M}
          units={units}
          onChange={setRadiusM}
        />
        <View className="flex-row gap-2">
          {filter.pin && (
            <ActionButton
              variant="secondary"
              className="flex-1"
              label={t('stays.pin.remove')}
              onPress={() => applyArea(null)}
            />
          )}
          <ActionButton
            className="flex-1"
            label={t('stays.pin.apply')}
            isDisabled={!area}
            onPress={() => applyArea(area)}
          />
        </View>
      </MapBottomPanel>
    </View>
  );
}
