import type { ColorName } from '@/lib/theme/palette';

import type { LucideIcon } from './icons';
import { usePalette } from './theme';

type Props = { icon: LucideIcon; color?: ColorName; size?: number };

export function ThemedIcon({
  icon: Glyph,
  color = 'primary',
  size = 20,
}: Props) {
  const palette = usePalette();
  return <Glyph color={palette[color]} size={size} strokeWidth={2.25} />;
}
