import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { MapPinCheckIcon } from '@/components/ui/icons';
import { PageList } from '@/components/ui/PageList';
import { useTabBarInset } from '@/components/ui/PillTabBar';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useSetting } from '@/hooks/use-settings';
import { useRankedPlaces, useStayResults } from '@/hooks/use-stay-search';
import type { Stay } from '@/lib/stays/stay';
import {
  hasActiveConditions,
  type StayCriteria,
} from '@/lib/stays/stay-filter';
import type { RankedPlace } from '@/lib/stays/stay-statistics';
import { LookupAttribution } from '@/screens/place/LookupNotes';

import { RankedPlaceRow, StayRow } from './StayRows';

type Row = Stay | RankedPlace;

function renderRow({ item }: { item: Row }) {
  return 'startTs' in item ? (
    <StayRow stay={item} />
  ) : (
    <RankedPlaceRow place={item} />
  );
}

function getRowKey(row: Row) {
  return 'startTs' in row ? `stay-${row.startTs}` : `place-${row.lastStartTs}`;
}

function NoMatches({ criteria }: { criteria: StayCriteria }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const minutes = useSetting('stayMinMinutes');
  const isFiltered = hasActiveConditions(criteria);
  return (
    <EmptyState
      icon={MapPinCheckIcon}
      title={t('stays.empty')}
      detail={
        isFiltered
          ? t('stays.emptyFiltered')
          : t('stays.emptyUnfiltered', { minutes })
      }
      action={
        isFiltered
          ? undefined
          : {
              label: t('importing.title'),
              onPress: () => navigation.navigate('Import'),
            }
      }
    />
  );
}

type Props = {
  criteria: StayCriteria;
  isRanked: boolean;
  header: ReactElement;
};

/** One list serves both views, so switching between them keeps the header in place. */
export function StayResultList({ criteria, isRanked, header }: Props) {
  const tabBarInset = useTabBarInset();
  const listRef = useRef<FlashListRef<Row>>(null);
  const staysQuery = useStayResults(criteria, !isRanked);
  const placesQuery = useRankedPlaces(criteria, isRanked);
  const query = isRanked ? placesQuery : staysQuery;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  return (
    <PageList<Row>
      ref={listRef}
      data={query.data}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={3}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.data ? (
          <NoMatches criteria={criteria} />
        ) : (
          <QueryFallback query={query} />
        )
      }
      ListFooterComponent={
        <LookupAttribution name="reverseGeocode" className="py-2 text-center" />
      }
      bottomInset={tabBarInset}
    />
  );
}
