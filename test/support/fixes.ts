import fc from 'fast-check';

import { wrapLongitude } from '@/lib/geo/coordinates';
import { METRES_PER_DEGREE } from '@/lib/geo/distance';
import { SECOND_MS } from '@/lib/time/durations';
import type { IncomingFix } from '@/lib/tracks/fix';

/** Midnight UTC at the start of a Monday. */
export const BASE_TS = Date.UTC(2025, 5, 2);
export const ORIGIN = { lat: 48, lon: 11 };

export const getTs = (seconds: number) =>
  BASE_TS + Math.round(seconds * SECOND_MS);

export const getPosition = (northM: number) => ({
  lat: ORIGIN.lat + northM / METRES_PER_DEGREE,
  lon: ORIGIN.lon,
});

export function getWindow(startS: number, endS: number) {
  return { startTs: getTs(startS), endTs: getTs(endS) };
}

/** A point, `seconds` after BASE_TS and northM metres north of ORIGIN. */
export function createFix(
  seconds: number,
  northM: number,
  overrides: Partial<IncomingFix> = {},
): IncomingFix {
  return {
    kind: 'point',
    ...getPosition(northM),
    arrivedTs: getTs(seconds),
    timestamp: getTs(seconds),
    utcOffsetMin: 0,
    accuracyM: 10,
    speedMps: null,
    altitudeM: null,
    source: 'bg',
    mark: null,
    ...overrides,
  };
}

export function createVisit(
  startS: number,
  endS: number,
  northM: number,
  overrides: Partial<IncomingFix> = {},
) {
  return createFix(startS, northM, {
    kind: 'visit',
    timestamp: getTs(endS),
    ...overrides,
  });
}

/** Fixes 100 m and 60 s apart. */
export function createWalkFixes(fixCount: number, startS = 0, startNorthM = 0) {
  return Array.from({ length: fixCount }, (_, index) =>
    createFix(startS + index * 60, startNorthM + index * 100),
  );
}

const stepArbitrary = fc.record({
  durationS: fc.constantFrom(
    5,
    30,
    30,
    60,
    240,
    240,
    600,
    601,
    3600,
    30_000,
    90_000,
  ),
  northM: fc.constantFrom(0, 0, 3, -20, 20, -60, 60, 150, 400, 50_000),
  eastDegrees: fc.constantFrom(0, 0, 0.0004, -0.0004),
  accuracyM: fc.constantFrom(10, 10, 10, 10, null, 500),
  speedMps: fc.constantFrom(null, null, 0, 3),
  mark: fc.constantFrom(
    null,
    null,
    null,
    null,
    null,
    null,
    'rest',
    'rest',
    'resume',
  ),
});

/** Unfiltered recordings with stays, gaps, jumps, rests and pauses, some on longitude 180. */
export const recordingArbitrary = fc
  .tuple(
    fc.constantFrom(ORIGIN.lon, 180),
    fc.array(stepArbitrary, { minLength: 1, maxLength: 60, size: 'max' }),
  )
  .map(([startLon, steps]) => {
    let seconds = 0;
    let totalNorthM = 0;
    let lon = startLon;
    return steps.map(({ durationS, northM, eastDegrees, ...fields }) => {
      seconds += durationS;
      totalNorthM += northM;
      lon = wrapLongitude(lon + eastDegrees);
      return createFix(seconds, totalNorthM, { ...fields, lon });
    });
  });

/** A recording and a window whose ends lie on or between its fixes. */
export const recordingWithWindowArbitrary = recordingArbitrary.chain(fixes => {
  const timestampArbitrary = fc
    .tuple(
      fc.constantFrom(...fixes),
      fc.constantFrom(0, 0, -1, 2000, -1_000_000),
    )
    .map(([fix, offsetMs]) => fix.timestamp + offsetMs);
  return fc.tuple(timestampArbitrary, timestampArbitrary).map(([a, b]) => ({
    fixes,
    window: { startTs: Math.min(a, b), endTs: Math.max(a, b) },
  }));
});
