import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import type { SqlSession } from '@/db/database';

import type { QueryDependencies } from './query-client';
import { useDeviceFlag } from './use-device-flag';
import { useRuntime } from './use-runtime';

// Pages grow, so the first is quick and a long scroll needs few of them.
const FIRST_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 1000;

export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isForeground = useDeviceFlag('isForeground');
  return isFocused && isForeground;
}

type QueryOptions<Data> = QueryDependencies & {
  /** Identifies the result together with window. */
  key: QueryKey;
  read(session: SqlSession): Promise<Data>;
  isEnabled?: boolean;
};

/**
 * Reads from the database, and again after each relevant commit while the screen
 * is visible. When the key changes, the previous result stays until the new one arrives.
 */
export function useDatabaseQuery<Data>({
  key,
  topics,
  window,
  read,
  isEnabled = true,
}: QueryOptions<Data>) {
  const { database } = useRuntime();
  const isVisible = useIsScreenVisible();
  return useQuery({
    queryKey: [...key, window],
    // One transaction, so that a read of several statements sees one state.
    queryFn: () => database.runTransaction(read),
    meta: { topics, window },
    enabled: isEnabled && isVisible,
    placeholderData: keepPreviousData,
  });
}

type PageRequest<Row> = { offset: number; lastRow: Row | null; limit: number };

type PagedQueryOptions<Row> = QueryDependencies & {
  key: QueryKey;
  readPage(session: SqlSession, page: PageRequest<Row>): Promise<Row[]>;
  isEnabled: boolean;
};

/** Like useDatabaseQuery, for a list that loads as it scrolls. */
export function usePagedDatabaseQuery<Row>({
  key,
  topics,
  readPage,
  isEnabled,
}: PagedQueryOptions<Row>) {
  const { database } = useRuntime();
  const isVisible = useIsScreenVisible();
  const firstPage: PageRequest<Row> = {
    offset: 0,
    lastRow: null,
    limit: FIRST_PAGE_SIZE,
  };
  return useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => readPage(database, pageParam),
    initialPageParam: firstPage,
    getNextPageParam: (rows, _pages, { offset, limit }) =>
      rows.length < limit
        ? undefined
        : {
            offset: offset + limit,
            lastRow: rows.at(-1)!,
            limit: Math.min(limit * 2, MAX_PAGE_SIZE),
          },
    select: data => data.pages.flatMap(page => page),
    meta: { topics },
    enabled: isEnabled && isVisible,
    placeholderData: keepPreviousData,
  });
}
