import { MINUTE_MS } from '@/lib/time/durations';

import type { InjectedPosition } from '../../dev/stand-ins/position-source';
import { convertToCoordinates, type TownPoint } from '../../dev/town/geometry';

const STAY_FIX_INTERVAL_MIN = 5;

/** localTime is `MM-dd HH:mm` in the summer of 2026, in the flows' time zone. */
export function parseLocalTime(localTime: string): number {
  return Date.parse(`2026-${localTime.replace(' ', 'T')}+02:00`);
}

/** Positions one minute apart, heading east. The defaults give 1.90 km in 19 min. */
export function createWalk(
  startTime: string,
  { fixCount = 20, stepM = 100, origin = { x: 0, y: 0 } } = {},
): InjectedPosition[] {
  return Array.from({ length: fixCount }, (_, index) => ({
    ...convertToCoordinates({ x: origin.x + index * stepM, y: origin.y }),
    timestamp: parseLocalTime(startTime) + index * MINUTE_MS,
  }));
}

/** Positions at point for durationMin, a multiple of 5, then one 500 m away that closes the stay. */
export function createStay(
  startTime: string,
  durationMin: number,
  point: TownPoint,
): InjectedPosition[] {
  const startTs = parseLocalTime(startTime);
  const insidePositions = Array.from(
    { length: durationMin / STAY_FIX_INTERVAL_MIN + 1 },
    (_, index) => ({
      ...convertToCoordinates(point),
      timestamp: startTs + index * STAY_FIX_INTERVAL_MIN * MINUTE_MS,
    }),
  );
  const exitPosition = {
    ...convertToCoordinates({ x: point.x + 500, y: point.y }),
    timestamp: startTs + (durationMin + 1) * MINUTE_MS,
  };
  return [...insidePositions, exitPosition];
}

/** Today, from 09:00 to 09:19. */
export const MORNING_WALK = createWalk('06-12 09:00');
