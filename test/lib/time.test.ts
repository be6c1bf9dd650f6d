import { getCalendarDay, getDayWindow } from '@/lib/time/calendar-day';
import { resolveDatePreset } from '@/lib/time/date-presets';
import { HOUR_MS } from '@/lib/time/durations';
import { parseMinuteOfDay } from '@/lib/time/time-of-day';

test.each([
  ['2026-03-29', 'Europe/Berlin', 23],
  ['2026-10-25', 'Europe/Berlin', 25],
  ['2026-09-06', 'America/Santiago', 23],
  ['2026-03-29', '+05:30', 24],
])('%s in %s lasts %i hours', (day, timeZone, hours) => {
  const { startTs, endTs } = getDayWindow(day, timeZone);
  expect(endTs - startTs).toBe(hours * HOUR_MS);
});

test('the calendar day follows the time zone', () => {
  expect(
    getCalendarDay(Date.parse('2026-01-01T03:00Z'), 'America/Los_Angeles'),
  ).toBe('2025-12-31');
});

test.each([
  ['thisWeek', '2026-03-01', '2026-02-23', '2026-03-01'],
  ['lastMonth', '2026-03-31', '2026-02-01', '2026-02-28'],
  ['last90Days', '2026-03-31', '2026-01-01', '2026-03-31'],
  ['lastYear', '2024-02-29', '2023-01-01', '2023-12-31'],
])('%s on %s is %s to %s', (preset, today, firstDay, lastDay) => {
  expect(resolveDatePreset(preset, today)).toEqual({ firstDay, lastDay });
});

test.each([
  ['9', 540],
  ['22', 1320],
  ['930', 570],
  ['0930', 570],
  [' 9.30 ', 570],
  ['０９：３０', 570],
  ['9:30 PM', 1290],
  ['12am', 0],
  ['24:00', 0],
  ['24:01', null],
  ['9:60', null],
  ['9:5', null],
  ['13pm', null],
  ['', null],
])('the typed time %j is minute %p', (text, expected) => {
  expect(parseMinuteOfDay(text)).toBe(expected);
});
