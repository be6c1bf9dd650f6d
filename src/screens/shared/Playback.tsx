// The only components that subscribe to the player, and so the only ones to render each frame.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { PositionMarker } from '@/components/map/PositionMarker';
import { AppText } from '@/components/ui/AppText';
import { PauseIcon, PlayIcon, XIcon } from '@/components/ui/icons';
import { RoundButton } from '@/components/ui/RoundButton';
import { SliderHandle } from '@/components/ui/SliderHandle';
import { SliderSurface } from '@/components/ui/SliderSurface';
import { useRecordedUtcOffset } from '@/hooks/use-history';
import { formatLocalTime } from '@/lib/time/local-time';
import { formatHourMinute } from '@/lib/time/time-of-day';
import { getHourEndTs } from '@/lib/tracks/hour-summary';
import type { Player } from '@/stores/player';

const SEEK_STEP = 0.05;

export function PlaybackMarker({ player }: { player: Player }) {
  const { t } = useTranslation();
  const frame = useStore(player.state, state => state.frame);
  return (
    frame && <PositionMarker position={frame} label={t('playback.marker')} />
  );
}

export function PlaybackControls({ player }: { player: Player }) {
  const { t } = useTranslation();
  const { frame, progress, isPlaying } = useStore(player.state);
  const timestamp = Math.round(frame?.timestamp ?? 0);
  const utcOffsetMin = useRecordedUtcOffset(getHourEndTs(timestamp)) ?? null;
  const time =
    utcOffsetMin === null ? '' : formatHourMinute(timestamp, utcOffsetMin);

  return (
    <View className="gap-1">
      <SliderSurface onTap={player.seek} onDrag={player.seek}>
        <View className="h-1.5 overflow-hidden rounded-full bg-border">
          <View
            className="h-full bg-trip"
            style={{ width: `${progress * 100}%` }}
          />
        </View>
        <SliderHandle
          label={t('playback.position')}
          valueText={time}
          fraction={progress}
          onStep={direction => player.seek(progress + direction * SEEK_STEP)}
        >
          <View className="h-6 w-6 rounded-full border-[3px] border-card bg-trip" />
        </SliderHandle>
      </SliderSurface>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText variant="heading">{time}</AppText>
          <AppText variant="secondary">
            {utcOffsetMin !== null &&
              formatLocalTime(
                timestamp,
                utcOffsetMin,
                t('datePatterns.weekdayDay'),
              )}
          </AppText>
        </View>
        <RoundButton
          variant="tinted"
          icon={isPlaying ? PauseIcon : PlayIcon}
          label={t(isPlaying ? 'playback.pause' : 'playback.play')}
          onPress={isPlaying ? player.pause : player.play}
        />
        <RoundButton
          variant="tinted"
          icon={XIcon}
          label={t('playback.close')}
          onPress={player.close}
        />
      </View>
    </View>
  );
}
