import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { LucideIcon } from './icons';
import { sharedStyles, usePalette } from './theme';
import { ThemedIcon } from './ThemedIcon';

const TRACK_PATH = 'M18 92C44 92 40 60 66 60H114C140 60 136 28 162 28';

/** An icon on a short track between a stay and the current position. */
export function Illustration({ icon }: { icon: LucideIcon }) {
  const palette = usePalette();
  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={180} height={120}>
        <Circle cx={90} cy={60} r={56} fill={palette.accent} />
        <Path
          d={TRACK_PATH}
          fill="none"
          stroke={palette.trip}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="0.1 9"
        />
        <Circle cx={18} cy={92} r={16} fill={palette.stay} opacity={0.25} />
        <Circle
          cx={18}
          cy={92}
          r={7}
          fill={palette.stay}
          stroke="white"
          strokeWidth={2.5}
        />
        <Circle
          cx={162}
          cy={28}
          r={7}
          fill={palette.trip}
          stroke="white"
          strokeWidth={2.5}
        />
      </Svg>
      <View
        className="absolute h-16 w-16 items-center justify-center rounded-full bg-card"
        style={sharedStyles.shadow}
      >
        <ThemedIcon icon={icon} size={30} />
      </View>
    </View>
  );
}
