import { Mutex } from 'async-mutex';
import { z, type ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NumberRange } from '@/lib/numbers';
import type { KeyValueStorage } from '@/services/services';

export type PersistedStore<State> = Omit<StoreApi<State>, 'setState'> & {
  /** Applies changes at once. Rejects if they could not be written to storage. */
  updateState(changes: Partial<State>): Promise<void>;
  resetState(): Promise<void>;
};

export function createIntegerSchema(range: NumberRange, defaultValue: number) {
  return z.int().min(range.min).max(range.max).catch(defaultValue);
}

function parseStoredState<State>(json: string | null, schema: ZodType<State>) {
  try {
    return schema.parse(JSON.parse(json ?? '{}'));
  } catch {
    return schema.parse({});
  }
}

/** Every field of schema needs a `.catch` default, so one corrupt value resets only itself. */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<State>,
): Promise<PersistedStore<State>> {
  const initialState = parseStoredState(await storage.getItem(key), schema);
  const { setState, ...readonlyStore } = createStore(() => initialState);
  const writeMutex = new Mutex();

  function updateState(changes: Partial<State>) {
    setState(changes);
    return writeMutex.runExclusive(() =>
      storage.setItem(key, JSON.stringify(readonlyStore.getState())),
    );
  }

  return {
    ...readonlyStore,
    updateState,
    resetState: () => updateState(schema.parse({})),
  };
}
