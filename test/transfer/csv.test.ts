import { MINUTE_MS } from '@/lib/time/durations';

import { MADRID, START_TS } from './support/fixtures';
import { readContent } from './support/history';

const CLEAN_TEXT = `time,lat,lon,elevation,accuracy,speed,provider
2024-06-15T10:00:00Z,40.42,-3.7,1034.5,8,1.5,gps
2024-06-15T10:01:00Z,40.421,-3.701,,,-1,network
`;
const EXPECTED_FIXES = [
  {
    ...MADRID,
    timestamp: START_TS,
    utcOffsetMin: 120,
    altitudeM: 1034.5,
    accuracyM: 8,
    speedMps: 1.5,
  },
  {
    lat: 40.421,
    lon: -3.701,
    timestamp: START_TS + MINUTE_MS,
    altitudeM: null,
    accuracyM: null,
    speedMps: null,
  },
];

function convertToDecimalComma(text: string) {
  return text.replaceAll(',', ';').replaceAll('.', ',');
}

function createCsv(...times: string[]) {
  return ['time,lat,lon', ...times.map(time => `${time},40.42,-3.7`)].join(
    '\n',
  );
}

test.each<[string, (text: string) => string]>([
  ['no changes', text => text],
  ['a byte-order mark', text => `\uFEFF${text}`],
  ['CRLF line ends', text => text.replaceAll('\n', '\r\n')],
  ['mixed line ends', text => text.replace('\n', '\r')],
  ['no final line end', text => text.trim()],
  ['semicolons', text => text.replaceAll(',', ';')],
  ['tabs', text => text.replaceAll(',', '\t')],
  ['spaces after separators', text => text.replaceAll(',', ', ')],
  ['quoted cells', text => text.replace(/[^,\n]+/g, '"$&"')],
  ['decimal commas', convertToDecimalComma],
  [
    'thousands points',
    text => convertToDecimalComma(text).replace('1034', '1.034'),
  ],
  ['thousands commas', text => text.replace('1034.5', '"1,034.5"')],
  ['typographic minus signs', text => text.replaceAll(',-', ',−')],
  ['hemisphere letters', text => text.replace(/-(3\.\d+)/g, '$1° W')],
  [
    'a hemisphere column',
    text => text.replace('lon', 'lon,E/W').replace(/-(3\.\d+)/g, '$1,W'),
  ],
  ['units in cells', text => text.replace(',8,1.5', ',8 m,1.5 m/s')],
  [
    'a date column at midnight',
    text => text.replace('time', 'date,time').replaceAll('T', ' 00:00:00,'),
  ],
  [
    'an ambiguous local time beside the exact one',
    text => `local time,${text.replace(/^2024/gm, '05/06/2024 12:00,$&')}`,
  ],
  ['upper case', text => text.toUpperCase()],
  [
    'long headers',
    text =>
      text.replace('time,lat,lon', 'Date/Time,Latitude (deg),Longitude (deg)'),
  ],
  [
    'reversed columns',
    text => text.replace(/.+/g, row => row.split(',').reverse().join()),
  ],
  ['a title', text => `sep=,\nMy walk; June\nLat: 40.4, Lon: -3.7\n\n${text}`],
  ['empty rows', text => text.replaceAll('\n', '\n \n,,,\n')],
  ['day-first dates', text => text.replaceAll('2024-06-15T', '15/06/2024 ')],
  ['month-first dates', text => text.replaceAll('2024-06-15T', '6/15/24 ')],
  ['local times', text => text.replace(/T10(.{6})Z/g, ' 12$1')],
  [
    'UTC named in the header',
    text => text.replace('time', 'time (UTC)').replaceAll('Z', ''),
  ],
  [
    'a date column',
    text => text.replace('time', 'date,time').replaceAll('T', ','),
  ],
  [
    'Unix times',
    text => text.replace(/2024.*Z/g, time => `${Date.parse(time)}`),
  ],
])('reads a file with %s', async (_name, transform) => {
  const { fixes, preview } = await readContent(transform(CLEAN_TEXT));

  expect(fixes).toMatchObject(EXPECTED_FIXES);
  expect(preview.skippedCounts).toEqual({
    noTime: 0,
    invalid: 0,
    inaccurate: 0,
  });
});

test('reads the marks of a trace', async () => {
  const rows = ['', 'rest', 'Resume'].map(
    (mark, index) => `${START_TS + index},40.42,-3.7,${mark}`,
  );

  const { fixes } = await readContent(
    ['timestamp_ms,lat,lon,mark', ...rows].join('\n'),
  );

  expect(fixes.map(fix => fix.mark)).toEqual([null, 'rest', 'resume']);
});

test('a speed in other units is not read as metres per second', async () => {
  const { fixes } = await readContent(
    CLEAN_TEXT.replace('speed', 'speed (km/h)'),
  );

  expect(fixes[0]?.speedMps).toBeNull();
});

test('quoted line breaks survive chunk boundaries', async () => {
  const rows = Array.from(
    { length: 4000 },
    (_, index) => `"é,\r\n""note""\n",${START_TS + index},40.42,-3.7`,
  );

  const { preview } = await readContent(
    ['annotation,time,lat,lon', ...rows].join('\r\n'),
  );

  expect(preview).toMatchObject({
    pointCount: 4000,
    skippedCounts: { noTime: 0, invalid: 0 },
  });
});

test('bad rows are counted and skipped', async () => {
  const badRows =
    'Total,80.841,-7.401\n2024-06-15T10:02:00Z,#N/A,-3.7\n2024-06-15T10:03:00Z,0,0\n';

  const { preview } = await readContent(CLEAN_TEXT + badRows);

  expect(preview).toMatchObject({
    pointCount: 2,
    skippedCounts: { noTime: 1, invalid: 2 },
  });
});

test('the preview counts times that were assumed to be local', async () => {
  const { preview } = await readContent(
    createCsv('2024-06-15 12:00', '2024-06-15 12:01Z'),
  );

  expect(preview.localTimeCount).toBe(1);
});

test.each([
  ['13/06/2024', '2024-06-05T10:00:00Z'],
  ['05/13/2024', '2024-05-06T10:00:00Z'],
])(
  'a later date %s settles 05/06/2024 as %s',
  async (laterDate, expectedTime) => {
    const times = Array(3000).fill('05/06/2024 12:00');

    const { fixes } = await readContent(
      createCsv(...times, `${laterDate} 12:00`),
    );

    expect(fixes[0]?.timestamp).toBe(Date.parse(expectedTime));
  },
);

test.each([
  ['05.06.2024 12:00', '2024-06-05T10:00:00Z'],
  ['06/06/2024 12:00', '2024-06-06T10:00:00Z'],
])('%s is not ambiguous', async (time, expectedTime) => {
  const { fixes } = await readContent(createCsv(time));

  expect(fixes[0]?.timestamp).toBe(Date.parse(expectedTime));
});

test.each([
  ['05/06/2024 12:00', 'ambiguousDate'],
  ['24/06/15 12:00', 'ambiguousDate'],
  ['45458.4375', 'unreadableTimes'],
  ['1.71845E+12', 'unreadableTimes'],
  ['12:00:00', 'unreadableTimes'],
])('refuses the time %s as %s and quotes it', async (example, code) => {
  await expect(readContent(createCsv(example))).rejects.toMatchObject({
    code,
    values: { example },
  });
});

test.each([
  ['noTimeColumn', 'lat,lon\n40.42,-3.7'],
  ['noPositionColumns', 'time,lat\n2024-06-15T10:00:00Z,40.42'],
  ['noRecords', 'time,lat,lon\n'],
  ['noValidPositions', 'time,lat,lon\n2024-06-15T10:00:00Z,40,42,3,7'],
  ['malformed', CLEAN_TEXT.replace('gps', '"gps')],
])('refuses a table with the code %s', async (code, text) => {
  await expect(readContent(text)).rejects.toMatchObject({ code });
});
