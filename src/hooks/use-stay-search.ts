import { useState } from 'react';

import { countArrivals, readPatternGrid } from '@/db/stay-patterns';
import {
  countStaysWithoutAddress,
  rankPlaces,
  searchStays,
  summarizeStays,
} from '@/db/stay-search';
import type { Stay } from '@/lib/stays/stay';
import type { StayCriteria } from '@/lib/stays/stay-filter';
import type { RankedPlace } from '@/lib/stays/stay-statistics';
import { findUsualArrival, sumArrivals } from '@/lib/stays/usual-arrival';

import { useDatabaseQuery, usePagedDatabaseQuery } from './use-database-query';

/** The returned criteria follow latestCriteria between searches, so fast typing cannot queue them up. */
export function useStayOverview(latestCriteria: StayCriteria) {
  const [criteria, setCriteria] = useState(latestCriteria);
  const query = useDatabaseQuery({
    key: ['stay-overview', criteria],
    topics: ['stays'],
    read: async session => ({
      summary: await summarizeStays(session, criteria),
      grid: await readPatternGrid(session, criteria),
      withoutAddressCount: criteria.addressQuery.trim()
        ? await countStaysWithoutAddress(session, criteria)
        : 0,
    }),
  });
  if (
    !query.isFetching &&
    JSON.stringify(criteria) !== JSON.stringify(latestCriteria)
  ) {
    setCriteria(latestCriteria);
  }
  return { criteria, overview: query.data };
}

export function useStayResults(criteria: StayCriteria, isEnabled: boolean) {
  return usePagedDatabaseQuery<Stay>({
    key: ['stay-results', criteria],
    topics: ['stays'],
    readPage: (session, page) =>
      searchStays(session, criteria, page.lastRow, page.limit),
    isEnabled,
  });
}

export function useRankedPlaces(criteria: StayCriteria, isEnabled: boolean) {
  return usePagedDatabaseQuery<RankedPlace>({
    key: ['ranked-places', criteria],
    topics: ['stays'],
    readPage: (session, page) => rankPlaces(session, criteria, page),
    isEnabled,
  });
}

export function useArrivalStatistics(criteria: StayCriteria) {
  return useDatabaseQuery({
    key: ['arrival-statistics', criteria],
    topics: ['stays'],
    read: async session => {
      const arrivals = await countArrivals(session, criteria);
      return {
        stayCount: sumArrivals(arrivals),
        usualArrival: findUsualArrival(arrivals),
      };
    },
  });
}
