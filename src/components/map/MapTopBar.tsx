import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from '@/components/ui/Overlay';

const BAR_MARGIN = 8;
const BAR_HEIGHT = 44;

/** The height that the status bar and one row of controls cover. */
export function useMapTopInset() {
  return useSafeAreaInsets().top + BAR_HEIGHT + 2 * BAR_MARGIN;
}

export function MapTopBar({ children }: { children: ReactNode }) {
  const top = useSafeAreaInsets().top + BAR_MARGIN;
  return (
    <Overlay
      className="absolute inset-x-4 flex-row items-center justify-between gap-2"
      style={{ top }}
    >
      {children}
    </Overlay>
  );
}
