import type BottomSheet from '@gorhom/bottom-sheet';
import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutChangeEvent,
  Pressable,
  useWindowDimensions,
  View,
} from 'react-native';

import { TimelineList } from '@/components/history/TimelineList';
import { TrackFigures } from '@/components/history/TrackFigures';
import { useMapTopInset } from '@/components/map/MapTopBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { FootprintsIcon } from '@/components/ui/icons';
import { useTabBarInset } from '@/components/ui/PillTabBar';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Sheet, SheetHandle } from '@/components/ui/Sheet';
import { TabBarScrim } from '@/components/ui/TabBarScrim';
import { useBackButton } from '@/components/ui/use-back-button';
import type { RangeView, useRangeView } from '@/hooks/use-history';
import type { usePlayer } from '@/hooks/use-player';
import type { SelectionControls } from '@/hooks/use-selection';
import { useSetting } from '@/hooks/use-settings';
import {
  type CalendarRange,
  createCalendarRange,
} from '@/lib/time/calendar-day';
import type { TimeWindow } from '@/lib/time/time-window';
import { getRouteStats } from '@/lib/tracks/saved-route';
import { PlaybackControls } from '@/screens/shared/Playback';

import { DayList } from './DayList';
import { SelectionTools } from './SelectionTools';
import { TrimPanel } from './TrimPanel';

const PEEK_HEIGHT = 114;
const MIN_SCREEN_HEIGHT_FOR_PEEK = 740;

// The sheet follows only vertical drags, leaving horizontal ones to the sliders.
const ACTIVE_OFFSET_Y: [number, number] = [-8, 8];

/** How much shows below the summary while collapsed: the selection's tools, or two timeline rows. */
export function useSheetPeekHeight(view: RangeView | undefined) {
  const isTallScreen =
    useWindowDimensions().height >= MIN_SCREEN_HEIGHT_FOR_PEEK;
  return view?.isEmpty === false && isTallScreen ? PEEK_HEIGHT : 0;
}

type Props = {
  query: ReturnType<typeof useRangeView>;
  selection: SelectionControls;
  playback: ReturnType<typeof usePlayer>;
  collapsedHeight: number;
  onLayoutSummary(event: LayoutChangeEvent): void;
  onChangeRange(range: CalendarRange): void;
};

export function HistorySheet({
  query,
  selection,
  playback,
  collapsedHeight,
  onLayoutSummary,
  onChangeRange,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useSetting('units');
  const topInset = useMapTopInset();
  const tabBarInset = useTabBarInset();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const view = query.data?.isEmpty ? undefined : query.data;
  const extent = view?.totals.extent;
  const areToolsHidden = useSheetPeekHeight(view) === 0;
  const expandSheet = () => sheetRef.current?.expand();

  function collapseSheet() {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    sheetRef.current?.collapse();
  }

  function selectTrip(trip: TimeWindow) {
    selection.setWindow(trip);
    collapseSheet();
  }

  useBackButton(collapseSheet, useIsFocused() && isExpanded);

  return (
    <>
      <Sheet
        ref={sheetRef}
        snapPoints={[collapsedHeight, '100%']}
        topInset={topInset}
        enableDynamicSizing={false}
        animateOnMount={false}
        activeOffsetY={ACTIVE_OFFSET_Y}
        onChange={index => setIsExpanded(index > 0)}
      >
        <BottomSheetScrollView
          ref={scrollRef}
          contentContainerStyle={{ paddingBottom: tabBarInset }}
        >
          <View className="px-5 pb-2" onLayout={onLayoutSummary}>
            <SheetHandle />
            {!query.data && <QueryFallback query={query} />}
            {query.data?.isEmpty && (
              <EmptyState
                icon={FootprintsIcon}
                title={t('common.noMovement')}
                detail={t('history.emptyDetail')}
              />
            )}
            {view && (
              <TrackFigures stats={getRouteStats(view.totals)} units={units} />
            )}
            {view && playback.isOpen && (
              <View className="pt-6">
                <PlaybackControls player={playback.player} />
              </View>
            )}
            {view && extent && !playback.isOpen && (
              <TrimPanel
                view={view}
                extent={extent}
                selection={selection}
                player={playback.player}
                onShowTools={() => areToolsHidden && expandSheet()}
              />
            )}
            <Pressable
              role="button"
              aria-label={t('timeline.title')}
              aria-expanded={isExpanded}
              className="absolute inset-x-0 top-0 h-11"
              onPress={isExpanded ? collapseSheet : expandSheet}
            />
          </View>
          {view && selection.window && !playback.isOpen && (
            <SelectionTools window={selection.window} selection={selection} />
          )}
          {view?.timeline && (
            <TimelineList
              timeline={view.timeline}
              selection={selection.window}
              units={units}
              onPressStay={position =>
                navigation.navigate('Place', { position })
              }
              onPressTrip={selectTrip}
            />
          )}
          {view && !view.timeline && (
            <DayList
              range={view.range}
              onPressDay={day => onChangeRange(createCalendarRange(day))}
            />
          )}
        </BottomSheetScrollView>
      </Sheet>
      <TabBarScrim color="card" />
    </>
  );
}
