import { deleteNamedPlace, readNamedPlaces, saveNamedPlace } from '@/db/places';

import { useDatabaseAction } from './use-action';
import { useDatabaseQuery } from './use-database-query';

export function useNamedPlaces() {
  return useDatabaseQuery({
    key: ['places'],
    topics: ['places'],
    read: readNamedPlaces,
  });
}

export function useSaveNamedPlace(onSuccess: () => void) {
  return useDatabaseAction(saveNamedPlace, onSuccess);
}

export function useDeleteNamedPlace(onSuccess: () => void) {
  return useDatabaseAction(deleteNamedPlace, onSuccess);
}
