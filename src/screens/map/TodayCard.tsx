import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import type { useHistoryView } from '@/hooks/use-history';
import { useSetting } from '@/hooks/use-settings';
import { formatLength, formatTimeSpan } from '@/i18n/format';

export function TodayCard({
  query,
}: {
  query: ReturnType<typeof useHistoryView>;
}) {
  const { t } = useTranslation();
  const units = useSetting('units');
  const isRecording = useSetting('isRecording');
  const view = query.data;

  if (!view) {
    return (
      query.isError && (
        <Card isFloating>
          <QueryFallback query={query} />
        </Card>
      )
    );
  }
  return (
    <Card isFloating className="px-4 py-3">
      <AppText variant="caption" className="mb-1">
        {t('common.today')}
      </AppText>
      {view.isEmpty ? (
        <>
          <AppText variant="heading">{t('common.noMovement')}</AppText>
          <AppText variant="secondary">
            {t(
              isRecording ? 'map.emptyWhileRecording' : 'map.emptyWhilePaused',
            )}
          </AppText>
        </>
      ) : (
        <FigureRow
          figures={[
            {
              label: t('figures.distance'),
              value: formatLength(view.totals.distanceMm / 1000, units),
            },
            {
              label: t('figures.moving'),
              value: formatTimeSpan(view.totals.movingMs),
            },
            {
              label: t('figures.stays', { count: view.stays.length }),
              value: String(view.stays.length),
            },
          ]}
        />
      )}
    </Card>
  );
}
