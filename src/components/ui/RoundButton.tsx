import { cva } from 'class-variance-authority';
import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { LucideIcon } from './icons';
import { sharedStyles } from './theme';
import { ThemedIcon } from './ThemedIcon';

const PRESSED_SCALE = 1.05;
const PRESS_TIMING = { duration: 55 };

const getButtonClasses = cva(
  'h-11 w-11 items-center justify-center rounded-full active:opacity-80',
  {
    variants: {
      variant: {
        floating: 'border border-border bg-card',
        checked: 'bg-primary',
        tinted: 'bg-accent',
        plain: '',
      },
    },
  },
);

type Props = {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: 'floating' | 'tinted' | 'plain';
  /** Makes the button a switch. */
  isChecked?: boolean;
  isDisabled?: boolean;
};

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'floating',
  isChecked,
  isDisabled = false,
}: Props) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(
    () => ({ transform: [{ scale: scale.get() }] }),
    [scale],
  );
  const enabledColor = isChecked ? 'on-primary' : 'primary';

  return (
    <Animated.View style={scaleStyle}>
      <Pressable
        role={isChecked === undefined ? 'button' : 'switch'}
        aria-label={label}
        aria-checked={isChecked}
        disabled={isDisabled}
        onPress={() => onPress()}
        onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
        onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
        className={getButtonClasses({
          variant: isChecked ? 'checked' : variant,
        })}
        style={variant === 'floating' && sharedStyles.shadow}
      >
        <ThemedIcon
          icon={icon}
          color={isDisabled ? 'gap' : enabledColor}
          size={22}
        />
      </Pressable>
    </Animated.View>
  );
}
