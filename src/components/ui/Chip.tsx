import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import type { LucideIcon } from './icons';
import { ThemedIcon } from './ThemedIcon';

type Props = {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
  accessibilityLabel,
}: Props) {
  const color = isSelected ? 'primary' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-full justify-center active:opacity-60"
    >
      <View
        className={cx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3',
          isSelected ? 'border-primary/40 bg-accent' : 'border-border bg-card',
        )}
      >
        {icon && <ThemedIcon icon={icon} color={color} size={15} />}
        <AppText
          variant="secondaryLabel"
          color={color}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
