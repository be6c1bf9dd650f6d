import lookUpTimeZone from '@photostructure/tz-lookup';

import type { Coordinates } from '@/lib/geo/coordinates';
import { DAY_MS, MINUTE_MS } from '@/lib/time/durations';
import { getUtcOffsetMin } from '@/lib/time/local-time';

import type { ParsedTime } from './times';

/** position must be valid. */
export type TimeResolver = (
  time: ParsedTime,
  position: Coordinates,
) => { timestamp: number; utcOffsetMin: number };

// Clocks change on a quarter hour of UTC, and at most once a day.
const TRANSITION_STEP_MS = 15 * MINUTE_MS;

// About 1 km, which is finer than tz-lookup's own borders.
const ZONE_CELLS_PER_DEGREE = 100;

/** Remembers the last cell, because consecutive records are nearly always in the same one. */
function createZoneFinder() {
  let cell = { row: NaN, column: NaN, timeZone: '' };
  return ({ lat, lon }: Coordinates) => {
    const row = Math.round(lat * ZONE_CELLS_PER_DEGREE);
    const column = Math.round(lon * ZONE_CELLS_PER_DEGREE);
    if (row !== cell.row || column !== cell.column) {
      const timeZone = lookUpTimeZone(
        row / ZONE_CELLS_PER_DEGREE,
        column / ZONE_CELLS_PER_DEGREE,
      );
      cell = { row, column, timeZone };
    }
    return cell.timeZone;
  };
}

/**
 * A written offset is kept. A UTC time gets the offset of the zone at its
 * position, and a time with no zone is read as local time there.
 */
export function createTimeResolver(phoneTimeZone: string): TimeResolver {
  const findTimeZone = createZoneFinder();
  const offsetsByZone = new Map<string, Map<number, number>>();

  function getCachedOffsetMin(timestamp: number, timeZone: string) {
    let offsets = offsetsByZone.get(timeZone);
    if (!offsets) {
      offsets = new Map();
      offsetsByZone.set(timeZone, offsets);
    }
    let offsetMin = offsets.get(timestamp);
    if (offsetMin === undefined) {
      offsetMin = getUtcOffsetMin(timestamp, timeZone);
      // NaN means that the phone's zone database lacks timeZone.
      if (Number.isNaN(offsetMin)) {
        offsetMin = getUtcOffsetMin(timestamp, phoneTimeZone);
      }
      offsets.set(timestamp, offsetMin);
    }
    return offsetMin;
  }

  function getOffsetMin(timestamp: number, timeZone: string) {
    const dayTs = timestamp - (timestamp % DAY_MS);
    const offsetMin = getCachedOffsetMin(dayTs, timeZone);
    if (offsetMin === getCachedOffsetMin(dayTs + DAY_MS, timeZone)) {
      return offsetMin;
    }
    const stepTs = timestamp - (timestamp % TRANSITION_STEP_MS);
    return getCachedOffsetMin(stepTs, timeZone);
  }

  function convertLocalToUtc(wallClockMs: number, timeZone: string) {
    const estimatedTs =
      wallClockMs - getOffsetMin(wallClockMs, timeZone) * MINUTE_MS;
    return wallClockMs - getOffsetMin(estimatedTs, timeZone) * MINUTE_MS;
  }

  return ({ wallClockMs, utcOffsetMin }, position) => {
    if (utcOffsetMin !== null && utcOffsetMin !== 0) {
      return {
        timestamp: wallClockMs - utcOffsetMin * MINUTE_MS,
        utcOffsetMin,
      };
    }
    const timeZone = findTimeZone(position);
    const timestamp =
      utcOffsetMin === 0
        ? wallClockMs
        : convertLocalToUtc(wallClockMs, timeZone);
    return { timestamp, utcOffsetMin: getOffsetMin(timestamp, timeZone) };
  };
}
