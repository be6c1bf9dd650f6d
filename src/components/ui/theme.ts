import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';

import { getPalette } from '@/lib/theme/palette';

function subscribeToAppearance(listener: () => void) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function useIsDarkMode() {
  return (
    useSyncExternalStore(subscribeToAppearance, Appearance.getColorScheme) ===
    'dark'
  );
}

export function usePalette() {
  return getPalette(useIsDarkMode());
}

export const sharedStyles = StyleSheet.create({
  shadow: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.14)' },
  passThrough: { pointerEvents: 'box-none' },
});
