import { cx } from 'class-variance-authority';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import type { LucideIcon } from './icons';
import { ThemedIcon } from './ThemedIcon';

type Props<Value> = {
  label: string;
  options: { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-row bg-muted"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'foreground' : 'muted-foreground';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-1 active:opacity-60"
          >
            <View
              // Android loses the radius of a flattened view that later gains a background.
              collapsable={false}
              className={cx(
                'grow flex-row items-center justify-center gap-1.5 rounded-lg px-1',
                isSelected && 'bg-card',
              )}
            >
              {option.icon && (
                <ThemedIcon icon={option.icon} color={color} size={16} />
              )}
              <AppText
                variant="secondaryLabel"
                color={color}
                className="shrink text-center"
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
