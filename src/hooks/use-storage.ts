import { useQueryClient } from '@tanstack/react-query';

import { readDatabaseSizeBytes } from '@/db/storage';
import { countStoredData } from '@/db/storage-counts';
import { i18n } from '@/i18n/i18n';
import type { TimeWindow } from '@/lib/time/time-window';
import { deleteAllData, deleteHistoryRange } from '@/runtime/deletion';

import { showToastMessage } from './toasts';
import { useAction } from './use-action';
import { useDatabaseQuery } from './use-database-query';
import { RUNTIME_QUERY_KEY } from './use-open-runtime';
import { useRuntime } from './use-runtime';

export function useStoredCounts(window: TimeWindow) {
  return useDatabaseQuery({
    key: ['stored-counts'],
    topics: ['fixes', 'stays', 'routes'],
    window,
    read: async session => ({
      ...(await countStoredData(session, window)),
      sizeBytes: await readDatabaseSizeBytes(session),
    }),
  });
}

function useDeletion(deleteData: () => Promise<void>, onSuccess: () => void) {
  const queryClient = useQueryClient();
  return useAction(
    async () => {
      await deleteData();
      // Cached results hold the deleted positions too.
      void queryClient.resetQueries({
        predicate: query => query.queryKey[0] !== RUNTIME_QUERY_KEY,
      });
    },
    {
      onSuccess,
      onError: () => showToastMessage('error', i18n.t('errors.delete')),
    },
  );
}

export function useDeleteWindow(
  { startTs, endTs }: TimeWindow,
  onSuccess: () => void,
) {
  const runtime = useRuntime();
  return useDeletion(
    () => deleteHistoryRange(runtime, { startTs, beforeTs: endTs + 1 }),
    onSuccess,
  );
}

export function useDeleteAllData(onSuccess: () => void) {
  const runtime = useRuntime();
  return useDeletion(() => deleteAllData(runtime), onSuccess);
}
