import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TrackFigures } from '@/components/history/TrackFigures';
import { MapBottomPanel } from '@/components/map/MapBottomPanel';
import { MapTopBar, useMapTopInset } from '@/components/map/MapTopBar';
import { TrackEndpoints } from '@/components/map/TrackEndpoints';
import { TrackLines } from '@/components/map/TrackLines';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { EllipsisIcon, MapPinOffIcon, PlayIcon } from '@/components/ui/icons';
import { RoundButton } from '@/components/ui/RoundButton';
import { useToday } from '@/hooks/use-clock';
import { useHistoryView } from '@/hooks/use-history';
import { useMeasuredHeight } from '@/hooks/use-measured-height';
import { usePlayer } from '@/hooks/use-player';
import { useSavedRoutes } from '@/hooks/use-saved-routes';
import { useSetting } from '@/hooks/use-settings';
import { formatDatedWindow } from '@/i18n/format-window';
import { createKeyframes } from '@/lib/tracks/playback';
import type { SavedRoute } from '@/lib/tracks/saved-route';
import { AppMap } from '@/screens/shared/AppMap';
import { BackButton } from '@/screens/shared/BackButton';
import { PlaybackControls, PlaybackMarker } from '@/screens/shared/Playback';
import { VisitedPlaces } from '@/screens/shared/VisitedPlaces';

import { RouteMenu } from './RouteMenu';

function RouteView({ route }: { route: SavedRoute }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const units = useSetting('units');
  const top = useMapTopInset();
  const [bottom, measurePanel] = useMeasuredHeight(180);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { player, isOpen: isPlayerOpen } = usePlayer(String(route.id));
  const query = useHistoryView({ startTs: route.startTs, endTs: route.endTs });
  const view = route.isHistoryRemoved ? undefined : query.data;
  const segments = view?.segments ?? [];

  return (
    <View className="flex-1">
      {route.isHistoryRemoved ? (
        <View
          className="flex-1 justify-center"
          style={{ paddingTop: top, paddingBottom: bottom }}
        >
          <EmptyState
            icon={MapPinOffIcon}
            title={t('routes.historyRemoved')}
            detail={t('routes.historyRemovedDetail')}
          />
        </View>
      ) : (
        <AppMap
          camera={{
            key: view ? 'route' : 'loading',
            points: segments.flat(),
          }}
          insets={{ top, bottom }}
        >
          <TrackLines segments={segments} />
          {view && <VisitedPlaces stays={view.stays} />}
          <TrackEndpoints segments={segments} />
          <PlaybackMarker player={player} />
        </AppMap>
      )}
      <MapTopBar>
        <BackButton />
        <RoundButton
          icon={EllipsisIcon}
          label={t('routes.menu', { name: route.name })}
          onPress={() => setIsMenuOpen(true)}
        />
      </MapTopBar>
      <MapBottomPanel onLayout={measurePanel}>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <AppText variant="heading" role="heading" numberOfLines={3}>
              {route.name}
            </AppText>
            {view && (
              <AppText color="muted-foreground">
                {formatDatedWindow(route, view.totals.utcOffsetsMin, today)}
              </AppText>
            )}
          </View>
          {view && !isPlayerOpen && (
            <RoundButton
              variant="tinted"
              icon={PlayIcon}
              label={t('playback.play')}
              onPress={() =>
                player.open(createKeyframes(segments, view.stays, route))
              }
            />
          )}
        </View>
        <TrackFigures stats={route} units={units} />
        {isPlayerOpen && <PlaybackControls player={player} />}
      </MapBottomPanel>
      {isMenuOpen && (
        <RouteMenu
          route={route}
          onClose={() => setIsMenuOpen(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </View>
  );
}

export function RouteScreen({
  route: { params },
}: StaticScreenProps<{ id: number }>) {
  const route = useSavedRoutes().data?.find(({ id }) => id === params.id);
  return route && <RouteView route={route} />;
}
