import { Pressable } from 'react-native';

import { AppText } from './AppText';
import type { LucideIcon } from './icons';
import { ThemedIcon } from './ThemedIcon';

type Props = {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  color?: 'primary' | 'destructive';
};

export function LinkButton({ label, onPress, icon, color = 'primary' }: Props) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 min-w-11 flex-row items-center gap-1.5 self-start active:opacity-60"
    >
      {icon && <ThemedIcon icon={icon} color={color} size={16} />}
      <AppText variant="secondaryLabel" color={color} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}
