import { cva } from 'class-variance-authority';
import { ActivityIndicator, Pressable } from 'react-native';

import { AppText } from './AppText';
import type { LucideIcon } from './icons';
import { usePalette } from './theme';
import { ThemedIcon } from './ThemedIcon';

const getButtonClasses = cva(
  'min-h-11 flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary',
        secondary: 'bg-accent',
        plain: '',
        destructive: 'bg-destructive',
      },
      isCompact: { true: 'px-3', false: 'px-5' },
      isDisabled: { true: 'opacity-50' },
    },
  },
);

const CONTENT_COLORS = {
  primary: 'on-primary',
  secondary: 'primary',
  plain: 'primary',
  destructive: 'on-primary',
} as const;

type Props = {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  isCompact?: boolean;
  className?: string;
};

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isCompact = false,
  className,
}: Props) {
  const palette = usePalette();
  const color = CONTENT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={getButtonClasses({
        variant,
        isCompact,
        isDisabled,
        className,
      })}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isBusy && <ThemedIcon icon={icon} color={color} size={18} />}
      <AppText variant="label" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
