import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CalendarIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useToday } from '@/hooks/use-clock';
import { useDailyTotals } from '@/hooks/use-history';
import { useSetting } from '@/hooks/use-settings';
import {
  formatDayWithWeekday,
  formatLength,
  formatTimeSpan,
} from '@/i18n/format';
import type { CalendarDay, CalendarRange } from '@/lib/time/calendar-day';

type Props = { range: CalendarRange; onPressDay(day: CalendarDay): void };

export function DayList({ range, onPressDay }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const units = useSetting('units');
  const query = useDailyTotals(range);
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  return query.data.map(({ day, totals }) => (
    <View key={day} className="mx-5 border-t border-border">
      {totals.elapsedMs > 0 ? (
        <ListRow
          icon={CalendarIcon}
          title={formatDayWithWeekday(day, today)}
          details={[
            t('timeline.moving', { duration: formatTimeSpan(totals.movingMs) }),
          ]}
          value={formatLength(totals.distanceMm / 1000, units)}
          hasChevron
          onPress={() => onPressDay(day)}
        />
      ) : (
        <ListRow
          icon={CalendarIcon}
          tone="gap"
          title={formatDayWithWeekday(day, today)}
          details={[t('timeline.gap')]}
        />
      )}
    </View>
  ));
}
