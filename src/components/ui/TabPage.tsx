import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';

type Props = { title: string; action?: ReactNode; children: ReactNode };

export function TabPage({ title, action, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-[60px] flex-row items-center gap-3 px-4 py-2">
        <AppText variant="title" role="heading" className="flex-1">
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}
