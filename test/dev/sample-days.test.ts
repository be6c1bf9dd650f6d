import { getCalendarDay, getDayStartTs } from '@/lib/time/calendar-day';
import { MINUTE_MS } from '@/lib/time/durations';

import {
  generateSampleDays,
  type SampleOptions,
} from '../../dev/town/life/sample-days';

const TIME_ZONE = 'America/New_York';

function generateFixes(overrides: Partial<SampleOptions> = {}) {
  const days = generateSampleDays({
    seed: 1,
    dayCount: 2,
    samplingIntervalS: 60,
    endTs: Date.parse('2026-11-20T18:00-05:00'),
    timeZone: TIME_ZONE,
    ...overrides,
  });
  return [...days].flatMap(day => day.fixes);
}

test('equal options generate equal fixes', () => {
  expect(generateFixes()).toEqual(generateFixes());
});

test('timestamps increase throughout a year with two clock changes', () => {
  const fixes = generateFixes({ dayCount: 365 });

  const outOfOrderFixes = fixes
    .slice(1)
    .filter((fix, index) => fix.timestamp <= fixes[index]!.timestamp);

  expect(outOfOrderFixes).toEqual([]);
});

test.each(['00:30', '04:00', '12:45', '23:55'])(
  'at %s, today has a track that reaches the present',
  time => {
    const endTs = Date.parse(`2026-11-20T${time}-05:00`);
    const midnightTs = getDayStartTs(
      getCalendarDay(endTs, TIME_ZONE),
      TIME_ZONE,
    );

    const todayFixes = generateFixes({ endTs }).filter(
      fix => fix.timestamp >= midnightTs,
    );

    expect(todayFixes.length).toBeGreaterThan(10);
    expect(endTs - todayFixes.at(-1)!.timestamp).toBeLessThanOrEqual(MINUTE_MS);
  },
);
