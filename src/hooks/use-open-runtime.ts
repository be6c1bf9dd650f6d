import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { NewerDatabaseError } from '@/db/migrations';
import { openRuntime } from '@/runtime/runtime';
import type { Services } from '@/services/services';

export const RUNTIME_QUERY_KEY = 'runtime';

export function useOpenRuntime(services: Services) {
  const { data, error, isFetched, refetch } = useQuery({
    queryKey: [RUNTIME_QUERY_KEY],
    queryFn: async () => {
      const runtime = await openRuntime(services);
      // Reads the permission, so the first screen does not flash a wrong notice.
      await runtime.recorder.synchronize();
      return runtime;
    },
    structuralSharing: false,
  });
  const hasFailed = isFetched && !data;

  // iOS can launch the app in the background before the keychain is unlocked.
  useEffect(
    () =>
      hasFailed ? services.isForeground.subscribe(() => refetch()) : undefined,
    [hasFailed, refetch, services],
  );

  return {
    runtime: data,
    hasFailed,
    isNewerDatabase: error instanceof NewerDatabaseError,
    retry: () => refetch(),
  };
}
