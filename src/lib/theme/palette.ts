import palettes from './palette.json';

export type Palette = typeof palettes.light;
export type ColorName = keyof Palette;

export function getPalette(isDark: boolean): Palette {
  return isDark ? palettes.dark : palettes.light;
}

/** hexColor is `#rrggbb`; opacity is from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
