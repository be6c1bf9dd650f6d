import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import { View } from 'react-native';

import { sharedStyles } from './theme';

const SHEET_TIMING = { duration: 280 };

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return (
    <View
      className="rounded-t-sheet bg-card"
      style={[style, sharedStyles.shadow]}
    />
  );
}

/** Goes at the top of a sheet's content, so that measuring the content measures the sheet. */
export function SheetHandle() {
  return (
    <View className="mb-3.5 mt-2 h-1 w-9 self-center rounded-full bg-gap" />
  );
}

export function Sheet(props: BottomSheetProps & { ref?: Ref<BottomSheet> }) {
  const animationConfigs = useBottomSheetTimingConfigs(SHEET_TIMING);
  return (
    <BottomSheet
      // By default iOS exposes the whole sheet as one element, hiding its controls.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={animationConfigs}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      {...props}
    />
  );
}
