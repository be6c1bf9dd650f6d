import { type Query, QueryClient } from '@tanstack/react-query';

import type { DataChange, DataTopic } from '@/db/database';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/durations';
import { doWindowsOverlap, type TimeWindow } from '@/lib/time/time-window';
import type { Runtime } from '@/runtime/runtime';

/** The stored data that a query reads. With no window, it reads all times. */
export type QueryDependencies = { topics: DataTopic[]; window?: TimeWindow };

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: QueryDependencies;
  }
}

/** A long job commits many times a second. */
const REFRESH_DELAY_DURING_JOB_MS = SECOND_MS;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: MINUTE_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function isQueryAffected({ meta }: Query, { topic, window }: DataChange) {
  if (!meta?.topics.includes(topic)) {
    return false;
  }
  return !window || !meta.window || doWindowsOverlap(window, meta.window);
}

/** Refetches the queries that each commit affects. Returns the stop function. */
export function startQueryInvalidation(
  { database, jobs }: Runtime,
  queryClient: QueryClient,
) {
  let affectedQueries = new Set<Query>();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  async function refreshQueries() {
    const queries = affectedQueries;
    affectedQueries = new Set();
    timeoutId = undefined;
    const filters = { predicate: (query: Query) => queries.has(query) };
    // Invalidation alone would accept the result of a first fetch that began before the commit.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }

  const unsubscribe = database.subscribe(change => {
    for (const query of queryClient.getQueryCache().getAll()) {
      if (isQueryAffected(query, change)) {
        affectedQueries.add(query);
      }
    }
    const delayMs = jobs.state.getState().kind
      ? REFRESH_DELAY_DURING_JOB_MS
      : 0;
    timeoutId ??= setTimeout(refreshQueries, delayMs);
  });
  const unsubscribeFromJobs = jobs.state.subscribe(({ kind }) => {
    if (kind === null) {
      clearTimeout(timeoutId);
      void refreshQueries();
    }
  });

  return () => {
    unsubscribe();
    unsubscribeFromJobs();
    clearTimeout(timeoutId);
  };
}
