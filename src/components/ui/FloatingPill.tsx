import { cx } from 'class-variance-authority';
import { Pressable, type PressableProps } from 'react-native';

import { sharedStyles } from './theme';

export function FloatingPill({
  className,
  ...pressableProps
}: Omit<PressableProps, 'style'>) {
  return (
    <Pressable
      className={cx(
        'min-h-11 shrink flex-row items-center justify-center gap-2 rounded-full border border-border bg-card px-4 active:bg-muted',
        className,
      )}
      style={sharedStyles.shadow}
      {...pressableProps}
    />
  );
}
