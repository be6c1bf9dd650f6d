import { useTranslation } from 'react-i18next';

import { FigureRow } from '@/components/ui/FigureRow';
import { formatInteger, formatTotalHours, formatWeekday } from '@/i18n/format';
import type { StaySummary } from '@/lib/stays/stay-statistics';

export function StayFigures({ summary }: { summary: StaySummary }) {
  const { t } = useTranslation();
  const { stayCount, totalMs, mostCommonWeekday } = summary;
  return (
    <FigureRow
      figures={[
        {
          label: t('figures.stays', { count: stayCount }),
          value: formatInteger(stayCount),
        },
        { label: t('figures.total'), value: formatTotalHours(totalMs) },
        {
          label: t('figures.mostCommon'),
          value:
            mostCommonWeekday === null
              ? '–'
              : formatWeekday(mostCommonWeekday, 'long'),
        },
      ]}
    />
  );
}
