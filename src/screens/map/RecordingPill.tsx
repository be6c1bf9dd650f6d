import { cx } from 'class-variance-authority';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FloatingPill } from '@/components/ui/FloatingPill';
import { PauseIcon, PlayIcon } from '@/components/ui/icons';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { useCurrentTime } from '@/hooks/use-clock';
import {
  usePauseRecording,
  useRecorderState,
  useStartRecording,
} from '@/hooks/use-recorder';
import { useSetting } from '@/hooks/use-settings';
import { formatTimeSpan } from '@/i18n/format';
import { SECOND_MS } from '@/lib/time/durations';

/** A growing age reveals a recorder that the system has stopped. */
function useRecorderActivity(): string {
  const { t } = useTranslation();
  const nowTs = useCurrentTime();
  const isAtRest = useRecorderState('isAtRest');
  const lastFixTs = useRecorderState('lastFixTs');
  if (lastFixTs === null) {
    return t('map.locating');
  }
  const age = formatTimeSpan(Math.max(nowTs - lastFixTs, SECOND_MS));
  return isAtRest ? t('map.atRest') : t('map.fixAge', { age });
}

export function RecordingPill() {
  const { t } = useTranslation();
  const isRecording = useSetting('isRecording');
  const activity = useRecorderActivity();
  const start = useStartRecording();
  const pause = usePauseRecording();

  return (
    <FloatingPill
      role="switch"
      aria-checked={isRecording}
      onPress={() => (isRecording ? pause : start).run()}
    >
      <View
        className={cx(
          'h-2.5 w-2.5 rounded-full',
          isRecording ? 'bg-destructive' : 'bg-muted-foreground',
        )}
      />
      <AppText variant="label" maxFontSizeMultiplier={1.3}>
        {t(isRecording ? 'map.recording' : 'map.paused')}
      </AppText>
      {isRecording && (
        <AppText
          variant="secondary"
          className="shrink"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {`· ${activity}`}
        </AppText>
      )}
      <ThemedIcon
        icon={isRecording ? PauseIcon : PlayIcon}
        color="foreground"
        size={16}
      />
    </FloatingPill>
  );
}
