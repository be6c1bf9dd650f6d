import { cx } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { type BadgeTone, IconBadge } from './IconBadge';
import { CheckIcon, ChevronRightIcon, type LucideIcon } from './icons';
import { ThemedIcon } from './ThemedIcon';

type Props = {
  title: string;
  /** Lines under the title; empty ones are omitted. */
  details?: (string | null | undefined)[];
  value?: string;
  icon?: LucideIcon;
  tone?: BadgeTone;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  onPress?(): void;
  accessibilityHint?: string;
};

export function ListRow(props: Props) {
  const { title, details = [], value, icon, tone, isChecked, onPress } = props;
  const className = 'min-h-14 flex-row items-center gap-3 py-2';
  const content = (
    <>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <View className="flex-1">
        <AppText
          variant={icon || tone ? 'label' : 'body'}
          color={tone === 'destructive' ? 'destructive' : 'foreground'}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {details.filter(Boolean).map((detail, index) => (
          <AppText key={index} variant="secondary">
            {detail}
          </AppText>
        ))}
      </View>
      {value !== undefined && (
        <AppText color="muted-foreground" className="max-w-[45%] text-right">
          {value}
        </AppText>
      )}
      {props.trailing}
      {isChecked && <ThemedIcon icon={CheckIcon} />}
      {props.hasChevron && (
        <ThemedIcon
          icon={ChevronRightIcon}
          color="muted-foreground"
          size={18}
        />
      )}
    </>
  );

  if (!onPress) {
    return <View className={className}>{content}</View>;
  }
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      accessibilityHint={props.accessibilityHint}
      onPress={() => onPress()}
      className={cx(className, 'active:opacity-60')}
    >
      {content}
    </Pressable>
  );
}
