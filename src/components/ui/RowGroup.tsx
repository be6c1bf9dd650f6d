import { cx } from 'class-variance-authority';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';

type Props = { title?: string; footer?: string; children: ReactNode };

/** A bordered group of rows under a caption. */
export function RowGroup({ title, footer, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title !== undefined && (
        <AppText variant="caption" role="heading" className="px-4">
          {title}
        </AppText>
      )}
      <Card className="px-4">
        {rows.map((row, index) => (
          <View
            key={row.key}
            className={cx(index > 0 && 'border-t border-border')}
          >
            {row}
          </View>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="secondary" className="px-4">
          {footer}
        </AppText>
      )}
    </View>
  );
}
