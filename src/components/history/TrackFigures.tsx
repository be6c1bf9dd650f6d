import { useTranslation } from 'react-i18next';

import { FigureRow } from '@/components/ui/FigureRow';
import { formatLength, formatTimeSpan, type UnitSystem } from '@/i18n/format';
import { SECOND_MS } from '@/lib/time/durations';

type Props = {
  stats: { distanceM: number; movingS: number; elapsedS: number };
  units: UnitSystem;
};

export function TrackFigures({ stats, units }: Props) {
  const { t } = useTranslation();
  return (
    <FigureRow
      figures={[
        {
          label: t('figures.distance'),
          value: formatLength(stats.distanceM, units),
        },
        {
          label: t('figures.moving'),
          value: formatTimeSpan(stats.movingS * SECOND_MS),
        },
        {
          label: t('figures.elapsed'),
          value: formatTimeSpan(stats.elapsedS * SECOND_MS),
        },
      ]}
    />
  );
}
