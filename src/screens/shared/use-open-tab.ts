import { useNavigation } from '@react-navigation/native';

import { useStayFilterActions } from '@/hooks/use-stay-filter';
import type { StayFilter } from '@/lib/stays/stay-filter';
import { type CalendarDay, createCalendarRange } from '@/lib/time/calendar-day';

/** Each function also closes any screens above the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();
  const { updateFilter } = useStayFilterActions();
  return {
    openHistoryDay(day: CalendarDay) {
      const params = { range: createCalendarRange(day) };
      navigation.navigate('Tabs', { screen: 'History', params }, { pop: true });
    },

    openStays(filter: StayFilter) {
      updateFilter(filter);
      navigation.navigate(
        'Tabs',
        { screen: 'Stays', params: { view: 'list' } },
        { pop: true },
      );
    },
  };
}
