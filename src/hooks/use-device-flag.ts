import { useSyncExternalStore } from 'react';

import { useRuntime } from './use-runtime';

export function useDeviceFlag(name: 'isOnline' | 'isForeground'): boolean {
  const flag = useRuntime().services[name];
  return useSyncExternalStore(flag.subscribe, flag.getValue);
}
