import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapTopBar, useMapTopInset } from '@/components/map/MapTopBar';
import { PinMarker } from '@/components/map/PinMarker';
import { StayMarkers } from '@/components/map/StayMarkers';
import { DimmedTrackLines, TrackLines } from '@/components/map/TrackLines';
import { SettingsIcon } from '@/components/ui/icons';
import { Overlay } from '@/components/ui/Overlay';
import {
  HIDDEN_TAB_BAR_STYLE,
  useTabBarInset,
} from '@/components/ui/PillTabBar';
import { RoundButton } from '@/components/ui/RoundButton';
import { useTimeZone, useToday } from '@/hooks/use-clock';
import { useHistoryView } from '@/hooks/use-history';
import { useMeasuredHeight } from '@/hooks/use-measured-height';
import { useRuntime } from '@/hooks/use-runtime';
import type { Coordinates } from '@/lib/geo/coordinates';
import type { DescribedPosition } from '@/lib/stays/place-label';
import { getDayWindow } from '@/lib/time/calendar-day';
import {
  ESTIMATED_SHEET_HEIGHT,
  PlaceDetailSheet,
} from '@/screens/place/PlaceDetailSheet';
import { AppMap } from '@/screens/shared/AppMap';
import { NamedPlaceMarkers } from '@/screens/shared/NamedPlaceMarkers';

import { MapButtons } from './MapButtons';
import { OwnPositionMarker } from './OwnPositionMarker';
import { RecorderNotices } from './RecorderNotices';
import { RecordingPill } from './RecordingPill';
import { TodayCard } from './TodayCard';
import { useTodayCamera } from './use-today-camera';

export function TodayMapScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { services } = useRuntime();
  const topInset = useMapTopInset();
  const tabBarInset = useTabBarInset();
  const [cardsHeight, measureCards] = useMeasuredHeight(90);
  const [sheetHeight, measureSheet] = useMeasuredHeight(ESTIMATED_SHEET_HEIGHT);
  const [pin, setPin] = useState<DescribedPosition | null>(null);
  const query = useHistoryView(getDayWindow(useToday(), useTimeZone()));
  const { camera, centerCamera } = useTodayCamera(query.data, pin !== null);
  const segments = query.data?.segments ?? [];
  const stays = query.data?.stays ?? [];

  useEffect(() => {
    navigation.setOptions({
      tabBarStyle: pin ? HIDDEN_TAB_BAR_STYLE : undefined,
    });
  }, [navigation, pin]);

  function dropPin(position: DescribedPosition) {
    setPin(position);
    centerCamera(position);
  }

  function handleLongPress(position: Coordinates) {
    services.triggerHaptic();
    dropPin(position);
  }

  return (
    <View className="flex-1">
      <AppMap
        camera={camera}
        insets={{
          top: topInset,
          bottom: pin ? sheetHeight : tabBarInset + cardsHeight,
        }}
        onPress={() => setPin(null)}
        onLongPress={handleLongPress}
      >
        {pin ? (
          <DimmedTrackLines segments={segments} />
        ) : (
          <TrackLines segments={segments} />
        )}
        <StayMarkers stays={stays} onPress={dropPin} />
        <NamedPlaceMarkers onPress={dropPin} />
        <OwnPositionMarker />
        {pin && <PinMarker position={pin} />}
      </AppMap>
      <MapTopBar>
        <RecordingPill />
        <RoundButton
          icon={SettingsIcon}
          label={t('preferences.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </MapTopBar>
      {pin ? (
        <PlaceDetailSheet
          position={pin}
          onLayout={measureSheet}
          onClose={() => setPin(null)}
        />
      ) : (
        <Overlay
          className="absolute inset-x-4 gap-3"
          style={{ bottom: tabBarInset }}
        >
          <MapButtons onCenter={centerCamera} />
          <View className="gap-2" onLayout={measureCards}>
            <RecorderNotices />
            <TodayCard query={query} />
          </View>
        </Overlay>
      )}
    </View>
  );
}
