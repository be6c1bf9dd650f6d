import type { Page } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 700;

export type MapDriver = ReturnType<typeof createMapDriver>;

export function createMapDriver(page: Page) {
  // A role query skips the maps of screens that are mounted but not shown.
  const canvas = page.getByRole('application');

  return {
    canvas,

    /** Use toHaveCount: a straight line has no area, so it is not "visible". */
    getLines: (testID: string) => canvas.getByTestId(testID),

    readLines: (testID: string) =>
      canvas.getByTestId(testID).evaluateAll(paths =>
        paths.map(path => ({
          pointCount: Number(path.getAttribute('data-point-count')),
          color: path.getAttribute('stroke'),
        })),
      ),

    getMarkers: (label: string | RegExp) => canvas.getByLabel(label),

    /** position is in pixels from the map's top left corner. */
    longPress: (position = { x: 195, y: 300 }) =>
      canvas.click({ position, delay: LONG_PRESS_DURATION_MS }),
  };
}
