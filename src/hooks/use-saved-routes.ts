import {
  deleteSavedRoute,
  insertSavedRoute,
  readSavedRoutes,
  renameSavedRoute,
} from '@/db/saved-routes';
import { readTrack } from '@/db/tracks';
import type { TimeWindow } from '@/lib/time/time-window';
import type { SavedRoute } from '@/lib/tracks/saved-route';

import { useDatabaseAction } from './use-action';
import { useDatabaseQuery } from './use-database-query';
import { useRuntime } from './use-runtime';

const THUMBNAIL_VERTEX_COUNT = 80;

export function useSavedRoutes() {
  return useDatabaseQuery({
    key: ['routes'],
    topics: ['routes'],
    read: readSavedRoutes,
  });
}

export function useRouteThumbnail({
  startTs,
  endTs,
  isHistoryRemoved,
}: SavedRoute) {
  const window = { startTs, endTs };
  const query = useDatabaseQuery({
    key: ['route-thumbnail'],
    topics: ['fixes'],
    window,
    read: session => readTrack(session, window, THUMBNAIL_VERTEX_COUNT),
    isEnabled: !isHistoryRemoved,
  });
  // In a recycled row, the placeholder is another route's line.
  return query.isPlaceholderData ? undefined : query.data?.segments;
}

export function useSaveRoute(window: TimeWindow, onSuccess: () => void) {
  const { clock } = useRuntime().services;
  return useDatabaseAction(
    (transaction, name: string) =>
      insertSavedRoute(transaction, { name, window, nowTs: clock.getTime() }),
    onSuccess,
  );
}

export function useRenameRoute(id: number, onSuccess: () => void) {
  const { clock } = useRuntime().services;
  return useDatabaseAction(
    (transaction, name: string) =>
      renameSavedRoute(transaction, { id, name, nowTs: clock.getTime() }),
    onSuccess,
  );
}

export function useDeleteRoute(onSuccess: () => void) {
  return useDatabaseAction(deleteSavedRoute, onSuccess);
}
