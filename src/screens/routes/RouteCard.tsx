import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { RouteThumbnail } from '@/components/routes/RouteThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EllipsisIcon } from '@/components/ui/icons';
import { RoundButton } from '@/components/ui/RoundButton';
import { useTimeZone, useToday } from '@/hooks/use-clock';
import { useRouteThumbnail } from '@/hooks/use-saved-routes';
import { useSetting } from '@/hooks/use-settings';
import {
  formatDayWithWeekday,
  formatLength,
  formatTimeSpan,
} from '@/i18n/format';
import { getCalendarDay } from '@/lib/time/calendar-day';
import { SECOND_MS } from '@/lib/time/durations';
import type { SavedRoute } from '@/lib/tracks/saved-route';

type Props = { route: SavedRoute; onOpen(): void; onOpenMenu(): void };

export function RouteCard({ route, onOpen, onOpenMenu }: Props) {
  const { t } = useTranslation();
  const units = useSetting('units');
  const segments = useRouteThumbnail(route);
  const date = formatDayWithWeekday(
    getCalendarDay(route.startTs, useTimeZone()),
    useToday(),
  );

  return (
    <Card className="mb-2.5 flex-row items-center pr-1">
      <Pressable
        role="button"
        onPress={onOpen}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3 active:opacity-60"
      >
        <RouteThumbnail
          segments={segments}
          isHistoryRemoved={route.isHistoryRemoved}
        />
        <View className="flex-1">
          <AppText variant="label" numberOfLines={2}>
            {route.name}
          </AppText>
          <AppText variant="secondary">
            {route.isHistoryRemoved
              ? `${date} · ${t('routes.historyRemoved')}`
              : date}
          </AppText>
          <AppText variant="secondary">
            {`${formatLength(route.distanceM, units)} · ${formatTimeSpan(route.elapsedS * SECOND_MS)}`}
          </AppText>
        </View>
      </Pressable>
      <RoundButton
        variant="plain"
        icon={EllipsisIcon}
        label={t('routes.menu', { name: route.name })}
        onPress={onOpenMenu}
      />
    </Card>
  );
}
