import { usePalette } from '@/components/ui/theme';
import type { Coordinates } from '@/lib/geo/coordinates';
import { applyOpacity, type ColorName } from '@/lib/theme/palette';

import { useMapComponents } from './map-context';

type Props = { center: Coordinates; radiusM: number; color: ColorName };

export function GroundCircle({ center, radiusM, color }: Props) {
  const { Circle } = useMapComponents();
  const palette = usePalette();
  return (
    <Circle
      center={center}
      radiusM={radiusM}
      fillColor={applyOpacity(palette[color], 0.25)}
      strokeColor={applyOpacity(palette[color], 0.5)}
    />
  );
}
