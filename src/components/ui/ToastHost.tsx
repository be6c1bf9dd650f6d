import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from './AppText';
import { CircleAlertIcon, CircleCheckIcon, type LucideIcon } from './icons';
import { sharedStyles } from './theme';
import { ThemedIcon } from './ThemedIcon';

/** Clears the row of controls at the top of every screen. */
const TOP_MARGIN = 64;

function ToastContent({
  icon,
  message,
}: {
  icon: LucideIcon;
  message?: string;
}) {
  return (
    <View
      className="mx-4 flex-row items-center gap-2.5 rounded-card bg-foreground px-4 py-3"
      style={sharedStyles.shadow}
    >
      <View>
        <ThemedIcon icon={icon} color="background" size={18} />
      </View>
      <AppText color="background" className="shrink">
        {message}
      </AppText>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => (
    <ToastContent icon={CircleCheckIcon} message={text1} />
  ),
  error: ({ text1 }) => <ToastContent icon={CircleAlertIcon} message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + TOP_MARGIN} />;
}
