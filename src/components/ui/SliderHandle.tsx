import type { ReactNode } from 'react';
import { View } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = {
  label: string;
  valueText: string;
  fraction: number;
  /** Called by a screen reader's adjust gesture. */
  onStep(direction: 1 | -1): void;
  children: ReactNode;
};

/** A 44-point box centred on fraction, inside a SliderSurface. */
export function SliderHandle({
  label,
  valueText,
  fraction,
  onStep,
  children,
}: Props) {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={event =>
        onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      className="absolute -ml-[22px] h-11 w-11 items-center justify-center"
      style={{ left: `${fraction * 100}%` }}
    >
      {children}
    </View>
  );
}
