import { cx } from 'class-variance-authority';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ArrowRightIcon,
  CircleDashedIcon,
  FootprintsIcon,
  MapPinIcon,
  TagIcon,
} from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { formatLength, formatTimeSpan, type UnitSystem } from '@/i18n/format';
import { formatWindowEdges } from '@/i18n/format-window';
import { i18n } from '@/i18n/i18n';
import { measureDistanceM } from '@/lib/geo/distance';
import { getPlaceLabel } from '@/lib/stays/place-label';
import type { Stay } from '@/lib/stays/stay';
import { areWindowsEqual, type TimeWindow } from '@/lib/time/time-window';
import type { Timeline, TimelineItem } from '@/lib/tracks/timeline';

type Props = {
  timeline: Timeline;
  selection: TimeWindow | null;
  units: UnitSystem;
  onPressStay(stay: Stay): void;
  onPressTrip(trip: TimeWindow): void;
};

/** A stay that crosses midnight shows only the end that lies in this day. */
function formatItemTimes(item: TimelineItem): string {
  const { startTs: start, endTs: end } = formatWindowEdges(
    item,
    item.utcOffsetsMin,
    'HH:mm',
  );
  const stay = item.kind === 'stay' ? item.stay : null;
  const startsEarlier = stay !== null && stay.startTs < item.startTs;
  const endsLater =
    stay !== null && (stay.endTs > item.endTs || stay.status === 'open');
  if (startsEarlier) {
    return endsLater
      ? i18n.t('timeline.allDay')
      : i18n.t('timeline.until', { time: end });
  }
  return endsLater
    ? i18n.t('timeline.from', { time: start })
    : `${start}–${end}`;
}

function TimelineRow({
  item,
  units,
  onPressStay,
  onPressTrip,
}: { item: TimelineItem } & Omit<Props, 'timeline' | 'selection'>) {
  const { t } = useTranslation();
  const times = formatItemTimes(item);
  const duration = formatTimeSpan(item.endTs - item.startTs);

  if (item.kind === 'stay') {
    const { stay } = item;
    return (
      <ListRow
        icon={stay.placeName ? TagIcon : MapPinIcon}
        tone="stay"
        title={getPlaceLabel(stay).title}
        details={[times]}
        value={stay.status === 'open' ? t('stays.ongoing') : duration}
        onPress={() => onPressStay(stay)}
      />
    );
  }
  if (item.kind === 'gap') {
    const distance = formatLength(measureDistanceM(item.from, item.to), units);
    return (
      <ListRow
        icon={CircleDashedIcon}
        tone="gap"
        title={t('timeline.gap')}
        details={[times, t('timeline.gapDistance', { distance })]}
        value={duration}
      />
    );
  }
  return (
    <ListRow
      icon={ArrowRightIcon}
      tone="trip"
      title={t('timeline.trip', {
        distance: formatLength(item.distanceMm / 1000, units),
      })}
      details={[times]}
      value={duration}
      accessibilityHint={t('timeline.tripHint')}
      onPress={() => onPressTrip({ startTs: item.startTs, endTs: item.endTs })}
    />
  );
}

export function TimelineList({
  timeline,
  selection,
  units,
  onPressStay,
  onPressTrip,
}: Props) {
  const { t } = useTranslation();
  return (
    <View role="list" aria-label={t('timeline.title')}>
      {timeline.items.map(item => {
        const isSelected = selection && areWindowsEqual(item, selection);
        return (
          <View
            key={item.startTs}
            role="listitem"
            className={cx('px-5', isSelected && 'bg-accent/60')}
          >
            <View className="border-t border-border">
              <TimelineRow
                item={item}
                units={units}
                onPressStay={onPressStay}
                onPressTrip={onPressTrip}
              />
            </View>
          </View>
        );
      })}
      {timeline.withinStaysMm > 0 && (
        <View role="listitem" className="mx-5 border-t border-border">
          <ListRow
            icon={FootprintsIcon}
            tone="gap"
            title={t('timeline.withinStays')}
            details={[t('timeline.withinStaysDetail')]}
            value={formatLength(timeline.withinStaysMm / 1000, units)}
          />
        </View>
      )}
    </View>
  );
}
