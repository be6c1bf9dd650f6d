import { UTCDate } from '@date-fns/utc';
import { cx } from 'class-variance-authority';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatCalendarDay, formatWeekday } from '@/i18n/format';
import {
  type CalendarDay,
  type CalendarRange,
  listCalendarDays,
} from '@/lib/time/calendar-day';
import { WEEKDAYS_FROM_MONDAY } from '@/lib/time/time-of-day';

/** Always six, so that the buttons around the grid stay in place from month to month. */
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

export type MonthGridProps = {
  month: CalendarRange;
  selection: CalendarRange | null;
  daysWithData: CalendarDay[];
  /** Later days are disabled. */
  today: CalendarDay;
  onSelectDay(day: CalendarDay): void;
};

function DayCell({
  day,
  selection,
  daysWithData,
  today,
  onSelectDay,
}: MonthGridProps & { day: CalendarDay }) {
  const { t } = useTranslation();
  const isFirst = day === selection?.firstDay;
  const isLast = day === selection?.lastDay;
  const isEnd = isFirst || isLast;
  const isInRange =
    selection !== null && day >= selection.firstDay && day <= selection.lastDay;
  const hasData = daysWithData.includes(day);
  const date = formatCalendarDay(day, 'full');
  const unselectedColor = day === today ? 'primary' : 'foreground';

  return (
    <Pressable
      role="button"
      aria-label={hasData ? t('calendar.dayWithData', { date }) : date}
      disabled={day > today}
      onPress={() => onSelectDay(day)}
      className={cx(
        'h-11 flex-1 items-center justify-center active:opacity-60',
        day > today && 'opacity-30',
      )}
    >
      {isInRange && !isFirst && (
        <View className="absolute left-0 h-10 w-1/2 bg-accent" />
      )}
      {isInRange && !isLast && (
        <View className="absolute right-0 h-10 w-1/2 bg-accent" />
      )}
      <View
        collapsable={false}
        className={cx(
          'h-10 w-10 items-center justify-center rounded-full',
          isEnd && 'bg-primary',
        )}
      >
        <AppText
          variant={isEnd || day === today ? 'label' : 'body'}
          color={isEnd ? 'on-primary' : unselectedColor}
          maxFontSizeMultiplier={1.3}
        >
          {new UTCDate(day).getDate()}
        </AppText>
        {hasData && (
          <View
            className={cx(
              'absolute bottom-1 h-1 w-1 rounded-full',
              isEnd ? 'bg-on-primary' : 'bg-trip',
            )}
          />
        )}
      </View>
    </Pressable>
  );
}

export function MonthGrid(props: MonthGridProps) {
  const days = listCalendarDays(props.month);
  const firstColumn = WEEKDAYS_FROM_MONDAY.indexOf(
    new UTCDate(props.month.firstDay).getDay(),
  );
  return (
    <View>
      <View aria-hidden className="h-6 flex-row">
        {WEEKDAYS_FROM_MONDAY.map(weekday => (
          <AppText key={weekday} variant="small" className="flex-1 text-center">
            {formatWeekday(weekday, 'short')}
          </AppText>
        ))}
      </View>
      {WEEK_INDEXES.map(weekIndex => (
        <View key={weekIndex} className="h-11 flex-row">
          {WEEKDAYS_FROM_MONDAY.map((weekday, column) => {
            const day = days[weekIndex * 7 + column - firstColumn];
            return day ? (
              <DayCell key={weekday} {...props} day={day} />
            ) : (
              <View key={weekday} className="flex-1" />
            );
          })}
        </View>
      ))}
    </View>
  );
}
