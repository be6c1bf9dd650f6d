import { useTranslation } from 'react-i18next';

import { SpeedLegend } from '@/components/history/SpeedLegend';
import { useMapTopInset } from '@/components/map/MapTopBar';
import { TrackEndpoints } from '@/components/map/TrackEndpoints';
import { DimmedTrackLines, TrackLines } from '@/components/map/TrackLines';
import { GaugeIcon } from '@/components/ui/icons';
import { Overlay } from '@/components/ui/Overlay';
import { RoundButton } from '@/components/ui/RoundButton';
import type { RangeView } from '@/hooks/use-history';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';
import type { TimeWindow } from '@/lib/time/time-window';
import { splitAtWindow } from '@/lib/tracks/clipping';
import { AppMap } from '@/screens/shared/AppMap';
import { PlaybackMarker } from '@/screens/shared/Playback';
import { VisitedPlaces } from '@/screens/shared/VisitedPlaces';
import type { Player } from '@/stores/player';

import { useHistoryCamera } from './use-history-camera';

const LEGEND_HEIGHT = 28;

type Props = {
  view: RangeView | undefined;
  selection: TimeWindow | null;
  player: Player;
  bottomInset: number;
};

export function HistoryMap({ view, selection, player, bottomInset }: Props) {
  const { t } = useTranslation();
  const top = useMapTopInset();
  const units = useSetting('units');
  const isColoredBySpeed = useSetting('isSpeedColorEnabled');
  const updateSettings = useUpdateSettings();
  const camera = useHistoryCamera(view, selection);
  const segments = view?.segments ?? [];
  const { inside, outside } = selection
    ? splitAtWindow(segments, selection)
    : { inside: segments, outside: [] };
  const hasTrack = view?.isEmpty === false;

  return (
    <>
      <AppMap
        camera={camera}
        insets={{
          top: top + (isColoredBySpeed ? LEGEND_HEIGHT : 0),
          bottom: bottomInset,
        }}
      >
        <DimmedTrackLines segments={outside} />
        <TrackLines segments={inside} isColoredBySpeed={isColoredBySpeed} />
        {view && <VisitedPlaces stays={view.stays} />}
        <TrackEndpoints segments={inside} />
        <PlaybackMarker player={player} />
      </AppMap>
      {hasTrack && isColoredBySpeed && (
        <Overlay className="absolute inset-x-4 items-center" style={{ top }}>
          <SpeedLegend units={units} />
        </Overlay>
      )}
      {hasTrack && (
        <Overlay
          className="absolute right-4 mb-3"
          style={{ bottom: bottomInset }}
        >
          <RoundButton
            icon={GaugeIcon}
            label={t('history.colorBySpeed')}
            isChecked={isColoredBySpeed}
            onPress={() =>
              updateSettings({ isSpeedColorEnabled: !isColoredBySpeed })
            }
          />
        </Overlay>
      )}
    </>
  );
}
