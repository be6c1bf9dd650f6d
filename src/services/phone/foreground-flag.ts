import type { AppState } from 'react-native';

import type { ObservableFlag } from '@/services/services';

export function createForegroundFlag(
  appState: Pick<AppState, 'addEventListener' | 'currentState'>,
): ObservableFlag {
  // iOS is `inactive` under a permission prompt or Control Centre, with the app still open.
  const getValue = () =>
    appState.currentState === 'active' || appState.currentState === 'inactive';

  return {
    getValue,
    subscribe(listener) {
      let previousValue = getValue();
      const subscription = appState.addEventListener('change', () => {
        if (getValue() !== previousValue) {
          previousValue = getValue();
          listener();
        }
      });
      return () => subscription.remove();
    },
  };
}
