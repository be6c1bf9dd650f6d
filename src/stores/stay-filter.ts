import { z } from 'zod';

import type { KeyValueStorage } from '@/services/services';

import { loadPersistedStore } from './persisted-store';

export function loadStayFilterStore(storage: KeyValueStorage) {
  return loadPersistedStore(storage, 'stay-filter', z.object({}));
}
