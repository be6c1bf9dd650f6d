import { useStore } from 'zustand';

import type { Settings } from '@/stores/settings';

import { showWriteError } from './toasts';
import { useRuntime } from './use-runtime';

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useStore(useRuntime().settings, settings => settings[key]);
}

export function useUpdateSettings() {
  const { settings } = useRuntime();
  return (changes: Partial<Settings>) =>
    settings.updateState(changes).catch(showWriteError);
}
