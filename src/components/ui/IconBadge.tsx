import { cva } from 'class-variance-authority';
import { View } from 'react-native';

import type { LucideIcon } from './icons';
import { ThemedIcon } from './ThemedIcon';

const getBadgeClasses = cva(
  'h-10 w-10 items-center justify-center rounded-full',
  {
    variants: {
      tone: {
        primary: 'bg-accent',
        stay: 'bg-stay/20',
        trip: 'bg-trip/15',
        gap: 'bg-muted',
        destructive: 'bg-destructive/10',
      },
    },
  },
);

const ICON_COLORS = {
  primary: 'primary',
  stay: 'stay-foreground',
  trip: 'trip',
  gap: 'muted-foreground',
  destructive: 'destructive',
} as const;

export type BadgeTone = keyof typeof ICON_COLORS;

export function IconBadge({
  icon,
  tone = 'primary',
}: {
  icon: LucideIcon;
  tone?: BadgeTone;
}) {
  return (
    <View className={getBadgeClasses({ tone })}>
      <ThemedIcon icon={icon} color={ICON_COLORS[tone]} size={19} />
    </View>
  );
}
