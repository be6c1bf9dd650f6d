import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MapPinOffIcon } from '@/components/ui/icons';
import { usePalette } from '@/components/ui/theme';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { RADIANS_PER_DEGREE, wrapLongitude } from '@/lib/geo/coordinates';
import type { TrackSegment } from '@/lib/tracks/track';

const SIZE = 56;
const LINE_SIZE = 36;

function createPath(segments: TrackSegment[]): string {
  const origin = segments[0]![0]!;
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const points = segments.flatMap(segment =>
    segment.map(({ lat, lon }, index) => ({
      command: index === 0 ? 'M' : 'L',
      x: wrapLongitude(lon - origin.lon) * lonScale,
      y: -lat,
    })),
  );
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const scale = LINE_SIZE / (Math.max(right - left, bottom - top) || 1);
  const projectCoordinate = (value: number, center: number) =>
    (SIZE / 2 + (value - center) * scale).toFixed(1);

  return points
    .map(
      ({ command, x, y }) =>
        `${command}${projectCoordinate(x, (left + right) / 2)} ${projectCoordinate(y, (top + bottom) / 2)}`,
    )
    .join('');
}

type Props = {
  segments: TrackSegment[] | undefined;
  isHistoryRemoved: boolean;
};

export function RouteThumbnail({ segments = [], isHistoryRemoved }: Props) {
  const palette = usePalette();
  return (
    <View
      aria-hidden
      className="h-14 w-14 items-center justify-center rounded-row bg-muted"
    >
      {isHistoryRemoved && (
        <ThemedIcon icon={MapPinOffIcon} color="muted-foreground" />
      )}
      {!isHistoryRemoved && segments.length > 0 && (
        <Svg width={SIZE} height={SIZE}>
          <Path
            d={createPath(segments)}
            fill="none"
            stroke={palette.trip}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
