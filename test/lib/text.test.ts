import { formatLength, formatTimeSpan } from '@/i18n/format';
import { formatDatedWindow } from '@/i18n/format-window';
import { getPlaceLabel } from '@/lib/stays/place-label';
import { validateName } from '@/lib/text';

import { getWindow, ORIGIN } from '../support/fixes';

test.each([
  ['only spaces', '   ', 'empty'],
  ['60 emoji between spaces', ` ${'🚲'.repeat(60)} `, null],
  ['61 letters', 'a'.repeat(61), 'tooLong'],
])('validating a name of %s', (_description, name, expected) => {
  expect(validateName(name)).toBe(expected);
});

test.each([
  [850, 'km', '850 m'],
  [999.6, 'km', '1.00 km'],
  [1900, 'km', '1.90 km'],
  [9996, 'km', '10.0 km'],
  [1_234_567, 'km', '1,235 km'],
  [100, 'mi', '328 ft'],
  [1900, 'mi', '1.18 mi'],
])('%d m in %s reads %s', (lengthM, units, expected) => {
  expect(formatLength(lengthM, units)).toBe(expected);
});

test.each([
  [0, '0 min'],
  [12, '12 s'],
  [3599, '1 h'],
  [5760, '1 h 36 min'],
  [180_000, '2 d 2 h'],
])('%i s reads %s', (seconds, expected) => {
  expect(formatTimeSpan(seconds * 1000)).toBe(expected);
});

test.each([
  [3600, 'Mon, 2 Jun · 09:00–10:00'],
  [86_400, 'Mon, 2 Jun · 09:00 – Tue\u00a009:00'],
  [7 * 86_400, 'Mon, 2 Jun · 09:00 – Mon, 9 Jun\u00a009:00'],
])('a window of %i s in Tokyo reads %s', (endS, expected) => {
  expect(
    formatDatedWindow(
      getWindow(0, endS),
      { startTs: 540, endTs: 540 },
      '2025-12-01',
    ),
  ).toBe(expected);
});

test.each([
  [{}, '48.000000, 11.000000', ''],
  [{ address: '18, Quay Street, Eastmere' }, '18 Quay Street', 'Eastmere'],
  [
    { address: 'Mill Lane\nEastmere', placeName: 'Home' },
    'Home',
    'Mill Lane, Eastmere',
  ],
])('a position with %j is labelled %j', (fields, title, subtitle) => {
  expect(getPlaceLabel({ ...ORIGIN, ...fields })).toEqual({ title, subtitle });
});
