import { cx } from 'class-variance-authority';
import { View, type ViewProps } from 'react-native';

import { sharedStyles } from './theme';

type Props = Omit<ViewProps, 'style'> & { isFloating?: boolean };

export function Card({ isFloating = false, className, ...viewProps }: Props) {
  return (
    <View
      className={cx('rounded-card border border-border bg-card', className)}
      style={isFloating && sharedStyles.shadow}
      {...viewProps}
    />
  );
}
