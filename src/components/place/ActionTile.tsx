import { cx } from 'class-variance-authority';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { LucideIcon } from '@/components/ui/icons';
import { ThemedIcon } from '@/components/ui/ThemedIcon';

type Props = {
  icon: LucideIcon;
  label: string;
  isPrimary?: boolean;
  onPress(): void;
};

export function ActionTile({ icon, label, isPrimary = false, onPress }: Props) {
  const color = isPrimary ? 'on-primary' : 'primary';
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={cx(
        'min-h-[70px] flex-1 items-center justify-center gap-1.5 rounded-row px-1.5 py-2 active:opacity-70',
        isPrimary ? 'bg-primary' : 'bg-accent',
      )}
    >
      <ThemedIcon icon={icon} color={color} size={22} />
      <AppText
        variant="secondaryLabel"
        color={color}
        className="text-center"
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
