import { usePalette } from '@/components/ui/theme';
import { applyOpacity } from '@/lib/theme/palette';
import { countVertices, isLine } from '@/lib/tracks/segments';
import { splitBySpeedBand } from '@/lib/tracks/speed-bands';
import { MAX_TRACK_VERTEX_COUNT, type TrackSegment } from '@/lib/tracks/track';

import { MAP_Z_INDEX, useMapComponents } from './map-context';

const LINE_WIDTH = 4.5;
const CASING_WIDTH = 9;
const DIMMED_OPACITY = 0.4;

type Props = { segments: TrackSegment[]; isColoredBySpeed?: boolean };

export function TrackLines({ segments, isColoredBySpeed = false }: Props) {
  const { Line } = useMapComponents();
  const palette = usePalette();
  const lines = segments.filter(isLine);
  const casings =
    2 * countVertices(lines) <= MAX_TRACK_VERTEX_COUNT ? lines : [];
  const runs = isColoredBySpeed
    ? splitBySpeedBand(lines)
    : lines.map(points => ({ points, color: 'trip' as const }));

  return (
    <>
      {casings.map((points, index) => (
        <Line
          key={index}
          points={points}
          color={palette.casing}
          width={CASING_WIDTH}
          zIndex={MAP_Z_INDEX.casing}
        />
      ))}
      {runs.map(({ points, color }, index) => (
        <Line
          key={index}
          testID="track-line"
          points={points}
          color={palette[color]}
          width={LINE_WIDTH}
          zIndex={MAP_Z_INDEX.line}
        />
      ))}
    </>
  );
}

/** The part of a track outside the selection. */
export function DimmedTrackLines({ segments }: Pick<Props, 'segments'>) {
  const { Line } = useMapComponents();
  const color = applyOpacity(usePalette().trip, DIMMED_OPACITY);
  return segments
    .filter(isLine)
    .map((points, index) => (
      <Line
        key={index}
        testID="dimmed-line"
        points={points}
        color={color}
        width={LINE_WIDTH}
        zIndex={MAP_Z_INDEX.dimmedLine}
      />
    ));
}
