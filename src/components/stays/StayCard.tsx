import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import {
  BinocularsIcon,
  type LucideIcon,
  MapIcon,
  MapPinIcon,
  NavigationIcon,
  TagIcon,
} from '@/components/ui/icons';
import { LinkButton } from '@/components/ui/LinkButton';
import { ListRow } from '@/components/ui/ListRow';
import { AppText } from '@/components/ui/AppText';
import { formatTimeSpan } from '@/i18n/format';
import { formatDatedWindow } from '@/i18n/format-window';
import { abbreviateSubtitle, getPlaceLabel } from '@/lib/stays/place-label';
import type { Stay } from '@/lib/stays/stay';
import type { CalendarDay } from '@/lib/time/calendar-day';
import { createUniformOffsets } from '@/lib/time/time-window';

const MIN_WIDTH_FOR_ICONS = 350;

type Props = {
  stay: Stay;
  today: CalendarDay;
  onOpenDay(): void;
  onOpenStreetView(): void;
  onNavigate(): void;
  onShowOnMap(): void;
};

export function StayCard({ stay, today, ...actions }: Props) {
  const { t } = useTranslation();
  const { title, subtitle } = getPlaceLabel(stay);
  const utcOffsetsMin = createUniformOffsets(stay.utcOffsetMin);
  const hasRoomForIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const getOptionalIcon = (icon: LucideIcon) =>
    hasRoomForIcons ? icon : undefined;

  return (
    <Card testID="stay-card" className="mb-2.5 px-3.5 pt-1">
      <ListRow
        icon={getOptionalIcon(stay.placeName ? TagIcon : MapPinIcon)}
        tone="stay"
        title={title}
        details={[
          abbreviateSubtitle(subtitle),
          formatDatedWindow(stay, utcOffsetsMin, today),
        ]}
        trailing={
          <AppText
            variant="label"
            color={stay.status === 'open' ? 'primary' : 'foreground'}
          >
            {stay.status === 'open'
              ? t('stays.ongoing')
              : formatTimeSpan(stay.endTs - stay.startTs)}
          </AppText>
        }
        accessibilityHint={t('stays.openDayHint')}
        onPress={actions.onOpenDay}
      />
      <View className="mt-1 flex-row flex-wrap justify-between gap-x-1.5 border-t border-border">
        <LinkButton
          icon={getOptionalIcon(BinocularsIcon)}
          label={t('place.streetView')}
          onPress={actions.onOpenStreetView}
        />
        <LinkButton
          icon={getOptionalIcon(NavigationIcon)}
          label={t('stays.navigate')}
          onPress={actions.onNavigate}
        />
        <LinkButton
          icon={getOptionalIcon(MapIcon)}
          label={t('stays.showOnMap')}
          onPress={actions.onShowOnMap}
        />
      </View>
    </Card>
  );
}
