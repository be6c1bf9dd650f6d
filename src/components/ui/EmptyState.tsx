import { View } from 'react-native';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import type { LucideIcon } from './icons';
import { Illustration } from './Illustration';

type Props = {
  icon: LucideIcon;
  title: string;
  detail: string;
  action?: { label: string; onPress(): void };
};

export function EmptyState({ icon, title, detail, action }: Props) {
  return (
    <View className="w-full max-w-sm gap-2 self-center px-5 py-4">
      <Illustration icon={icon} />
      <AppText variant="heading" className="mt-1 text-center">
        {title}
      </AppText>
      <AppText color="muted-foreground" className="text-center">
        {detail}
      </AppText>
      {action && <ActionButton {...action} className="mt-3" />}
    </View>
  );
}
