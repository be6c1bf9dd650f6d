import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useId } from 'react';

import type { ColorName } from '@/lib/theme/palette';

import { useTabBarInset } from './PillTabBar';
import { usePalette } from './theme';

/** Fades out content that scrolls behind the floating tab bar. */
export function TabBarScrim({ color }: { color: ColorName }) {
  const gradientId = useId();
  const stopColor = usePalette()[color];
  const height = useTabBarInset();
  return (
    <View
      aria-hidden
      className="absolute inset-x-0 bottom-0"
      style={{ height }}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={stopColor} stopOpacity={0} />
            <Stop offset="0.15" stopColor={stopColor} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
