import { SECOND_MS } from '@/lib/time/durations';
import { getUtcOffsetMin } from '@/lib/time/local-time';
import type { IncomingFix } from '@/lib/tracks/fix';

import { createRandom } from '../random';
import {
  generateSchedule,
  type ScheduledTrip,
  type SchedulePeriod,
} from './schedule';
import { sampleTripFixes } from './trip-fixes';

export type SampleOptions = SchedulePeriod & {
  seed: number;
  samplingIntervalS: number;
};

type SampleDay = { trips: ScheduledTrip[]; fixes: IncomingFix[] };

/** Yields one day at a time, oldest first. Equal options give equal output. */
export function* generateSampleDays(
  options: SampleOptions,
): Generator<SampleDay> {
  const intervalMs = options.samplingIntervalS * SECOND_MS;
  // Separate generators keep the schedule independent of the sampling interval.
  const scheduleRandom = createRandom(options.seed);
  const noiseRandom = createRandom(options.seed + 1);

  for (const trips of generateSchedule(options, scheduleRandom)) {
    const fixes = trips.flatMap(trip => {
      const utcOffsetMin = getUtcOffsetMin(trip.startTs, options.timeZone);
      return sampleTripFixes(trip, { intervalMs, utcOffsetMin }, noiseRandom);
    });
    yield { trips, fixes: fixes.filter(fix => fix.timestamp <= options.endTs) };
  }
}
