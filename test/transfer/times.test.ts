import { createTimeResolver } from '@/transfer/values/time-resolver';
import { parseTime } from '@/transfer/values/times';

import { MADRID } from './support/fixtures';

const TOKYO = { lat: 35.68, lon: 139.69 };
const resolveTime = createTimeResolver('America/Chicago');

test.each([
  ['2024-06-15T14:30:00Z', '2024-06-15T14:30:00Z', 120],
  ['2024-01-31T14:30:00.1234567Z', '2024-01-31T14:30:00.123Z', 60],
  ['2024-06-15 14:30:00+00:00', '2024-06-15T14:30:00Z', 120],
  ['2024-06-15T20:00:00+0530', '2024-06-15T14:30:00Z', 330],
  ['2024-06-15T11:00:00-03:30', '2024-06-15T14:30:00Z', -210],
  ['2024/06/15 14:30 UTC', '2024-06-15T14:30:00Z', 120],
  ['2024-06-15 16:30:00', '2024-06-15T14:30:00Z', 120],
  ['15 Jun 2024 4:30 pm', '2024-06-15T14:30:00Z', 120],
  ['June 15, 2024, 12:30:00 AM', '2024-06-14T22:30:00Z', 120],
  ['15-OCT-24 16:30', '2024-10-15T14:30:00Z', 120],
  ['2024-06-15T下午2:30:00Z', '2024-06-15T14:30:00Z', 120],
  ['1718461800', '2024-06-15T14:30:00Z', 120],
  ['1718461800.5', '2024-06-15T14:30:00.500Z', 120],
  [1718461800123, '2024-06-15T14:30:00.123Z', 120],
  ['1718461800123000', '2024-06-15T14:30:00.123Z', 120],
  ['2024-03-31T00:59:59Z', '2024-03-31T00:59:59Z', 60],
  ['2024-03-31T01:00:00Z', '2024-03-31T01:00:00Z', 120],
  ['2024-03-31 01:59:00', '2024-03-31T00:59:00Z', 60],
  ['2024-03-31 03:00:00', '2024-03-31T01:00:00Z', 120],
])('%s in Madrid is %s at offset %i', (value, expectedTime, utcOffsetMin) => {
  expect(resolveTime(parseTime(value)!, MADRID)).toEqual({
    timestamp: Date.parse(expectedTime),
    utcOffsetMin,
  });
});

test('a UTC time takes the zone of each position', () => {
  const time = parseTime('2024-06-15T14:30:00Z')!;

  const offsets = [MADRID, TOKYO].map(
    position => resolveTime(time, position).utcOffsetMin,
  );

  expect(offsets).toEqual([120, 540]);
});

test.each([
  '2024-02-30T10:00:00Z',
  '2024-13-01T10:00:00Z',
  '2024-06-15T25:00:00Z',
  '2024-06-15 10:00 CST',
  '2024-06-15',
  '10:30:00',
  '05/06/2024 10:30',
  '1.71846E+12',
  '45458.4375',
  '',
  null,
])('%p is not a time', value => {
  expect(parseTime(value)).toBeNull();
});
