import fc from 'fast-check';

import { SECOND_MS } from '@/lib/time/durations';

import { createPoint, START_TS } from './fixtures';

const stepArbitrary = fc.record({
  durationS: fc.constantFrom(1, 15, 60, 400, 600, 601, 30_000),
  distanceM: fc.constantFrom(0, 3, 20, 90, 400, 20_000),
  speedMps: fc.constantFrom(null, 0, 1.25),
  accuracyM: fc.constantFrom(null, 4.5, 100),
  altitudeM: fc.constantFrom(null, -12.25, 650),
  utcOffsetMin: fc.constantFrom(120, 0, -210),
  source: fc.constantFrom('fg', 'bg'),
  mark: fc.constantFrom(null, null, null, 'rest', 'resume'),
});

/** Recorder output with walks, rests, gaps, pauses and jumps. */
export const traceArbitrary = fc
  .array(stepArbitrary, { minLength: 1, maxLength: 40, size: 'max' })
  .map(steps => {
    let timestamp = START_TS;
    let northM = 0;
    return steps.map(({ durationS, distanceM, ...fields }) => {
      timestamp += durationS * SECOND_MS;
      northM += distanceM;
      return createPoint(timestamp, northM, fields);
    });
  });
