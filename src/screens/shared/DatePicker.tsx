import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { StatusText } from '@/components/ui/StatusText';
import { useToday } from '@/hooks/use-clock';
import { useDaysWithData } from '@/hooks/use-history';
import {
  type CalendarDay,
  type CalendarRange,
  countCalendarDays,
  createCalendarRange,
  getMonthRange,
} from '@/lib/time/calendar-day';

type Props = {
  mode: 'day' | 'range';
  selection: CalendarRange | null;
  maxDayCount?: number;
  onSelect(range: CalendarRange): void;
};

export function DatePicker({
  mode,
  selection,
  maxDayCount = Infinity,
  onSelect,
}: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(() =>
    getMonthRange(selection?.lastDay ?? today),
  );
  const [anchorDay, setAnchorDay] = useState<CalendarDay | null>(null);
  const [error, setError] = useState<string | null>(null);
  const daysWithData = useDaysWithData(month).data ?? [];
  const firstDay = mode === 'range' ? anchorDay : null;

  function selectDay(day: CalendarDay) {
    const range = createCalendarRange(firstDay ?? day, day);
    const dayCount = countCalendarDays(range);
    if (mode === 'range' && firstDay === null) {
      setAnchorDay(day);
    } else if (dayCount > maxDayCount) {
      setError(t('calendar.tooLong', { dayCount, maxDayCount }));
    } else {
      setAnchorDay(null);
      setError(null);
      onSelect(range);
    }
  }

  return (
    <View>
      <MonthCalendar
        month={month}
        selection={firstDay ? createCalendarRange(firstDay) : selection}
        daysWithData={daysWithData}
        today={today}
        onChangeMonth={setMonth}
        onSelectDay={selectDay}
      />
      <View className="min-h-5 items-center">
        {mode === 'range' && (
          <StatusText
            tone={error ? 'error' : 'hint'}
            message={
              error ??
              t(firstDay ? 'calendar.pickLastDay' : 'calendar.pickFirstDay')
            }
          />
        )}
      </View>
    </View>
  );
}
