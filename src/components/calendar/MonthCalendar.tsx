import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import {
  ChevronDownIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
} from '@/components/ui/icons';
import { RoundButton } from '@/components/ui/RoundButton';
import { formatCalendarDay } from '@/i18n/format';
import { type CalendarRange, getMonthRange } from '@/lib/time/calendar-day';

import { MonthGrid, type MonthGridProps } from './MonthGrid';

const MONTHS_PER_YEAR = 12;

type Props = MonthGridProps & { onChangeMonth(month: CalendarRange): void };

/** Tapping the title switches to a year of months, so that any date is a few taps away. */
export function MonthCalendar({ onChangeMonth, ...gridProps }: Props) {
  const { t } = useTranslation();
  const { month, today } = gridProps;
  const [scale, setScale] = useState<'month' | 'year'>('month');
  const isYearScale = scale === 'year';
  const year = month.firstDay.slice(0, 4);
  const pageSize = isYearScale ? MONTHS_PER_YEAR : 1;
  const yearMonths = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    getMonthRange(`${year}-01-01`, index),
  );

  function selectMonth(selectedMonth: CalendarRange) {
    onChangeMonth(selectedMonth);
    setScale('month');
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-between">
        <RoundButton
          variant="plain"
          icon={ChevronLeftIcon}
          label={t(`calendar.previous.${scale}`)}
          onPress={() =>
            onChangeMonth(getMonthRange(month.firstDay, -pageSize))
          }
        />
        <ActionButton
          variant="plain"
          className="shrink flex-row-reverse"
          icon={isYearScale ? undefined : ChevronDownIcon}
          label={
            isYearScale ? year : formatCalendarDay(month.firstDay, 'monthYear')
          }
          onPress={() => setScale(isYearScale ? 'month' : 'year')}
        />
        <RoundButton
          variant="plain"
          icon={ChevronRightIcon}
          label={t(`calendar.next.${scale}`)}
          isDisabled={(isYearScale ? `${year}-12-31` : month.lastDay) >= today}
          onPress={() => onChangeMonth(getMonthRange(month.firstDay, pageSize))}
        />
      </View>
      {isYearScale ? (
        <View className="h-72 flex-row flex-wrap content-around">
          {yearMonths.map(yearMonth => (
            <ActionButton
              key={yearMonth.firstDay}
              variant={
                yearMonth.firstDay === month.firstDay ? 'secondary' : 'plain'
              }
              className="w-1/3"
              label={formatCalendarDay(yearMonth.firstDay, 'month')}
              isDisabled={yearMonth.firstDay > today}
              onPress={() => selectMonth(yearMonth)}
            />
          ))}
        </View>
      ) : (
        <MonthGrid {...gridProps} />
      )}
    </View>
  );
}
