import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HistoryIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { useArrivalStatistics } from '@/hooks/use-stay-search';
import { formatWeekday } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import type { Coordinates } from '@/lib/geo/coordinates';
import { EMPTY_STAY_FILTER } from '@/lib/stays/stay-filter';
import type { UsualArrival } from '@/lib/stays/usual-arrival';
import { formatMinuteOfDay } from '@/lib/time/time-of-day';
import { useOpenTab } from '@/screens/shared/use-open-tab';

function formatUsualArrival({ days, hour }: UsualArrival): string {
  const time = formatMinuteOfDay(hour * 60);
  return typeof days === 'number'
    ? i18n.t('place.usually.weekday', {
        weekday: formatWeekday(days, 'long'),
        time,
      })
    : i18n.t(`place.usually.${days ?? 'anyDay'}`, { time });
}

export function PlaceStaysRow({
  area,
}: {
  area: Coordinates & { radiusM: number };
}) {
  const { t } = useTranslation();
  const { openStays } = useOpenTab();
  const { lat, lon, radiusM } = area;
  const criteria = { ...EMPTY_STAY_FILTER, pin: { lat, lon }, radiusM };
  const statistics = useArrivalStatistics(criteria).data;

  return (
    <View className="mt-3 min-h-16 justify-end border-t border-border">
      {statistics?.stayCount === 0 && (
        <ListRow icon={HistoryIcon} tone="gap" title={t('place.noStays')} />
      )}
      {statistics && statistics.stayCount > 0 && (
        <ListRow
          icon={HistoryIcon}
          tone="stay"
          title={t('place.stayCount', { count: statistics.stayCount })}
          details={[
            statistics.usualArrival &&
              formatUsualArrival(statistics.usualArrival),
          ]}
          hasChevron
          onPress={() => openStays(criteria)}
        />
      )}
    </View>
  );
}
