import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/components/ui/theme';
import { getWindowFraction } from '@/lib/progress';
import type { TimeWindow } from '@/lib/time/time-window';
import type { TrackSegment } from '@/lib/tracks/track';

const VIEW_BOX_WIDTH = 1000;

export type TimelineBandsProps = {
  extent: TimeWindow;
  selection: TimeWindow;
  segments: TrackSegment[];
  stays: TimeWindow[];
};

function createBandPath(windows: TimeWindow[], extent: TimeWindow): string {
  const getX = (timestamp: number) =>
    (getWindowFraction(extent, timestamp) * VIEW_BOX_WIDTH).toFixed(1);
  return windows
    .map(
      ({ startTs, endTs }) =>
        `M${getX(startTs)} 0H${getX(endTs)}V1H${getX(startTs)}Z`,
    )
    .join('');
}

/** Stays are painted over segments, and segments over the grey of gaps. */
export function TimelineBands({
  extent,
  selection,
  segments,
  stays,
}: TimelineBandsProps) {
  const palette = usePalette();
  const segmentWindows = segments.map(segment => ({
    startTs: segment[0]!.arrivedTs,
    endTs: segment.at(-1)!.timestamp,
  }));
  const unselectedWindows = [
    { startTs: extent.startTs, endTs: selection.startTs },
    { startTs: selection.endTs, endTs: extent.endTs },
  ];
  return (
    <View aria-hidden className="h-9 overflow-hidden rounded-md">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX_WIDTH} 1`}
        preserveAspectRatio="none"
      >
        <Path d={createBandPath([extent], extent)} fill={palette.gap} />
        <Path d={createBandPath(segmentWindows, extent)} fill={palette.trip} />
        <Path d={createBandPath(stays, extent)} fill={palette['stay-band']} />
        <Path
          d={createBandPath(unselectedWindows, extent)}
          fill={palette.card}
          opacity={0.55}
        />
      </Svg>
    </View>
  );
}
