import type NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { ObservableFlag } from '@/services/services';

export function createOnlineFlag(
  netInfo: Pick<typeof NetInfo, 'addEventListener' | 'configure'>,
): ObservableFlag {
  // By default NetInfo polls a Google address to test reachability.
  netInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore(() => true);
  // isConnected is null while unknown, when a lookup is still worth trying.
  netInfo.addEventListener(({ isConnected }) =>
    store.setState(isConnected !== false),
  );
  return { getValue: store.getState, subscribe: store.subscribe };
}
