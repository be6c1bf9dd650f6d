import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StayCard } from '@/components/stays/StayCard';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MapPinIcon, TagIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { useTimeZone, useToday } from '@/hooks/use-clock';
import { useAddress } from '@/hooks/use-lookups';
import { useStartNavigation } from '@/hooks/use-start-navigation';
import { formatDayWithWeekday, formatTotalHours } from '@/i18n/format';
import { abbreviateSubtitle, getPlaceLabel } from '@/lib/stays/place-label';
import type { Stay } from '@/lib/stays/stay';
import type { RankedPlace } from '@/lib/stays/stay-statistics';
import {
  getCalendarDay,
  getCalendarDayAtOffset,
} from '@/lib/time/calendar-day';
import { useOpenTab } from '@/screens/shared/use-open-tab';

export function StayRow({ stay }: { stay: Stay }) {
  const navigation = useNavigation();
  const today = useToday();
  const timeZone = useTimeZone();
  const startNavigation = useStartNavigation();
  const { openHistoryDay } = useOpenTab();
  const { address } = useAddress(stay, 'listRow');
  const position = { ...stay, address };
  return (
    <StayCard
      stay={position}
      today={today}
      onOpenDay={() => openHistoryDay(getCalendarDay(stay.startTs, timeZone))}
      onOpenStreetView={() => navigation.navigate('StreetView', { position })}
      onNavigate={() => startNavigation(stay)}
      onShowOnMap={() => navigation.navigate('Place', { position })}
    />
  );
}

export function RankedPlaceRow({ place }: { place: RankedPlace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { title, subtitle } = getPlaceLabel(place);
  const lastDay = getCalendarDayAtOffset(
    place.lastStartTs,
    place.lastUtcOffsetMin,
  );
  const visits = t('stays.visits', {
    count: place.stayCount,
    date: formatDayWithWeekday(lastDay, today),
  });
  return (
    <Card testID="ranked-place" className="mb-2.5 px-3.5 py-1">
      <ListRow
        icon={place.placeName ? TagIcon : MapPinIcon}
        tone="stay"
        title={title}
        details={[abbreviateSubtitle(subtitle), visits]}
        trailing={
          <AppText variant="label">{formatTotalHours(place.totalMs)}</AppText>
        }
        onPress={() => navigation.navigate('Place', { position: place })}
      />
    </Card>
  );
}
