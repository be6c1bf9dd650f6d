import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import {
  CircleAlertIcon,
  ClockIcon,
  CrosshairIcon,
  MapPinOffIcon,
} from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { useAction } from '@/hooks/use-action';
import { useRecorderState, useStartRecording } from '@/hooks/use-recorder';
import { useRuntime } from '@/hooks/use-runtime';

type NoticeProps = Pick<
  ComponentProps<typeof ListRow>,
  'icon' | 'tone' | 'onPress'
> & {
  name: 'writeError' | 'locationOff' | 'approximate' | 'foregroundOnly';
};

function Notice({ name, ...rowProps }: NoticeProps) {
  const { t } = useTranslation();
  return (
    <Card isFloating className="px-3 py-1">
      <ListRow
        title={t(`map.notices.${name}.title`)}
        details={[t(`map.notices.${name}.detail`)]}
        hasChevron
        {...rowProps}
      />
    </Card>
  );
}

/** The most serious reason why recording is incomplete, if there is one. */
export function RecorderNotices() {
  const { recorder, services } = useRuntime();
  const permission = useRecorderState('permission');
  const isPrecise = useRecorderState('isPrecise');
  const hasWriteError = useRecorderState('hasWriteError');
  const startRecording = useStartRecording();
  const openSettings = useAction(services.links.openSystemSettings);

  const allowBackground = useAction(async () => {
    await recorder.requestPermission('background');
    // The system stops prompting after a refusal.
    if (recorder.state.getState().permission !== 'background') {
      await services.links.openSystemSettings();
    }
  });

  if (hasWriteError) {
    return (
      <Notice
        name="writeError"
        icon={CircleAlertIcon}
        tone="destructive"
        onPress={recorder.synchronize}
      />
    );
  }
  if (permission === 'denied' || permission === 'undetermined') {
    return (
      <Notice
        name="locationOff"
        icon={MapPinOffIcon}
        tone="stay"
        onPress={startRecording.run}
      />
    );
  }
  if (!isPrecise) {
    return (
      <Notice
        name="approximate"
        icon={CrosshairIcon}
        tone="stay"
        onPress={openSettings.run}
      />
    );
  }
  if (permission === 'foreground') {
    return (
      <Notice
        name="foregroundOnly"
        icon={ClockIcon}
        onPress={allowBackground.run}
      />
    );
  }
  return null;
}
