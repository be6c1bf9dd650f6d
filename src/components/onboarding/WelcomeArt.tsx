import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { LucideIcon } from '@/components/ui/icons';
import { sharedStyles, usePalette } from '@/components/ui/theme';
import { ThemedIcon } from '@/components/ui/ThemedIcon';

const STREETS_PATH =
  'M-60 0H380M-60 60H380M-60 125H380M-60 190H380M-60 250H380M0-60V300M64-60V300M128-60V300M192-60V300M256-60V300M320-60V300';
const TRACK_PATH = 'M64 190V125H128V60H256';
const STAY_CENTERS = [
  { cx: 64, cy: 190 },
  { cx: 128, cy: 60 },
];

/** A day on a street map, with icon as a badge in the corner. */
export function WelcomeArt({ icon }: { icon: LucideIcon }) {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      className="max-h-80 min-h-40 grow overflow-hidden rounded-[28px] bg-accent"
    >
      <View className="absolute inset-0">
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 320 250"
          preserveAspectRatio="xMidYMid slice"
        >
          <G transform="rotate(-8 160 125)" fill="none" strokeLinejoin="round">
            <Rect
              x={128}
              y={60}
              width={64}
              height={65}
              fill={palette['speed-1']}
              opacity={0.2}
            />
            <Path
              d={STREETS_PATH}
              stroke={palette.card}
              strokeWidth={11}
              opacity={0.85}
            />
            <Path d={TRACK_PATH} stroke={palette.trip} strokeWidth={5} />
            {STAY_CENTERS.map(center => (
              <G key={center.cx}>
                <Circle {...center} r={23} fill={palette.stay} opacity={0.25} />
                <Circle
                  {...center}
                  r={9}
                  fill={palette.stay}
                  stroke="white"
                  strokeWidth={3}
                />
              </G>
            ))}
            <Circle cx={256} cy={60} r={19} fill={palette.trip} opacity={0.2} />
            <Circle
              cx={256}
              cy={60}
              r={8}
              fill={palette.trip}
              stroke="white"
              strokeWidth={3}
            />
          </G>
        </Svg>
      </View>
      <View
        className="absolute bottom-5 right-5 h-16 w-16 items-center justify-center rounded-full bg-primary"
        style={sharedStyles.shadow}
      >
        <ThemedIcon icon={icon} color="on-primary" size={30} />
      </View>
    </View>
  );
}
