import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { CalendarDaysIcon } from '@/components/ui/icons';
import { useTimeZone, useToday } from '@/hooks/use-clock';
import { formatCalendarRange } from '@/i18n/format';
import { getWindowRange } from '@/lib/time/calendar-day';
import type { ImportPreview } from '@/location/import/stage-import';

import { CountGroup } from './CountGroup';

type Props = { preview: ImportPreview; onConfirm(): void; onCancel(): void };

export function ImportPreviewStep({ preview, onConfirm, onCancel }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const timeZone = useTimeZone();
  const notes = [
    t('importing.preview.mergeNote'),
    preview.hasSettings && t('importing.preview.settingsNote'),
    preview.localTimeCount > 0 && t('importing.preview.localTimeNote'),
  ];

  return (
    <>
      <EmptyState
        icon={CalendarDaysIcon}
        title={t('importing.preview.title')}
        detail={
          preview.window
            ? formatCalendarRange(
                getWindowRange(preview.window, timeZone),
                today,
              )
            : ''
        }
      />
      <CountGroup
        title={t('importing.preview.found')}
        footer={notes.filter(Boolean).join(' ')}
        counts={{
          fixes: preview.pointCount,
          visits: preview.visitCount,
          routes: preview.routeCount,
          places: preview.placeCount,
        }}
      />
      <View className="gap-1">
        <ActionButton
          label={t('importing.preview.confirm')}
          onPress={onConfirm}
        />
        <ActionButton
          variant="plain"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </View>
      <CountGroup
        title={t('importing.preview.skipped')}
        counts={preview.skippedCounts}
      />
    </>
  );
}
