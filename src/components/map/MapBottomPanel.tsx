import { KeyboardAvoidingView, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sharedStyles } from '@/components/ui/theme';

/** A fixed sheet over the bottom of a map. It rises with the keyboard. */
export function MapBottomPanel({
  onLayout,
  children,
}: Pick<ViewProps, 'onLayout' | 'children'>) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      className="absolute inset-0 justify-end"
      style={sharedStyles.passThrough}
    >
      <View
        className="gap-3 rounded-t-sheet bg-card px-5 pt-5"
        style={[sharedStyles.shadow, { paddingBottom: insets.bottom + 16 }]}
        onLayout={onLayout}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
