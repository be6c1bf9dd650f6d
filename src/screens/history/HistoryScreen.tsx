import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { RangeSwitcher } from '@/components/history/RangeSwitcher';
import { MapTopBar } from '@/components/map/MapTopBar';
import { useTabBarInset } from '@/components/ui/PillTabBar';
import { useToday } from '@/hooks/use-clock';
import { useRangeView } from '@/hooks/use-history';
import { useMeasuredHeight } from '@/hooks/use-measured-height';
import { usePlayer } from '@/hooks/use-player';
import { useSelection } from '@/hooks/use-selection';
import {
  type CalendarRange,
  createCalendarRange,
} from '@/lib/time/calendar-day';

import { HistoryCalendarDialog } from './HistoryCalendarDialog';
import { HistoryMap } from './HistoryMap';
import { HistorySheet, useSheetPeekHeight } from './HistorySheet';

type Props = { route: { params?: { range?: CalendarRange } } };

export function HistoryScreen({ route }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const range = route.params?.range ?? createCalendarRange(today);
  const query = useRangeView(range);
  const view = query.data;
  const viewKey = JSON.stringify(view?.window ?? null);
  const selection = useSelection(view?.totals.extent ?? null, viewKey);
  const playback = usePlayer(`${viewKey}${JSON.stringify(selection.window)}`);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [summaryHeight, measureSummary] = useMeasuredHeight(190);
  const sheetHeight =
    summaryHeight + useSheetPeekHeight(view) + useTabBarInset();

  function changeRange(newRange: CalendarRange) {
    // Storing no range for today lets the screen roll over at midnight.
    const isToday = newRange.firstDay === today;
    navigation.dispatch(
      CommonActions.setParams({ range: isToday ? undefined : newRange }),
    );
    setIsCalendarOpen(false);
  }

  return (
    <View className="flex-1">
      <HistoryMap
        view={view}
        selection={selection.window}
        player={playback.player}
        bottomInset={sheetHeight}
      />
      <MapTopBar>
        <RangeSwitcher
          range={range}
          today={today}
          onChange={changeRange}
          onOpenCalendar={() => setIsCalendarOpen(true)}
        />
      </MapTopBar>
      <HistorySheet
        query={query}
        selection={selection}
        playback={playback}
        collapsedHeight={sheetHeight}
        onLayoutSummary={measureSummary}
        onChangeRange={changeRange}
      />
      {isCalendarOpen && (
        <HistoryCalendarDialog
          range={range}
          onSelect={changeRange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </View>
  );
}
