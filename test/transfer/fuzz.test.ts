import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { importErrors } from '@/i18n/en/import-errors';
import { ImportError } from '@/transfer/import-error';

import {
  createGpx,
  createRecords,
  createWalk,
  recordDay,
  START_TS,
} from './support/fixtures';
import {
  importContents,
  openTestHistory,
  writeBackupText,
} from './support/history';

const TIMES = {
  startTime: '2024-06-15T12:00:00+02:00',
  endTime: '2024-06-15T13:00:00+02:00',
};
const LOCATION = {
  latitudeE7: 404200000,
  longitudeE7: -37000000,
  name: 'Café',
  address: 'Calle Mayor',
};
const DURATION = {
  startTimestamp: TIMES.startTime,
  endTimestamp: TIMES.endTime,
};
const SEGMENTS = [
  {
    ...TIMES,
    startTimeTimezoneUtcOffsetMinutes: 120,
    visit: { topCandidate: { placeLocation: 'geo:40.42,-3.7' } },
  },
  {
    ...TIMES,
    activity: { start: { latLng: '40.42°, -3.7°' }, end: 'geo:40.43,-3.7' },
  },
  {
    ...TIMES,
    timelinePath: [
      { point: 'geo:40.42,-3.7', durationMinutesOffsetFromStartTime: '70' },
    ],
  },
];
const TEXTS_BY_FORMAT = {
  gpx: createGpx(createWalk(START_TS, 2), createWalk(START_TS + 1e6, 2)),
  csv: 'date,time,lat,lon,speed\n15/06/2024,"12:00",40.42,-3.7,1.5\n15/06/2024,12:01,40.421,-3.7,\n',
  records: JSON.stringify(createRecords(createWalk(START_TS, 3))),
  iphone: JSON.stringify(SEGMENTS),
  android: JSON.stringify({
    semanticSegments: SEGMENTS,
    rawSignals: [
      { position: { LatLng: '40.42°, -3.7°', timestamp: TIMES.endTime } },
    ],
  }),
  month: JSON.stringify({
    timelineObjects: [
      { placeVisit: { location: LOCATION, duration: DURATION } },
      {
        activitySegment: {
          startLocation: LOCATION,
          endLocation: LOCATION,
          duration: DURATION,
        },
      },
    ],
  }),
  backup: '',
};

const TOKEN = /("[^"]*"|-?\d+(?:\.\d+)?)/;
const REPLACEMENT_TOKENS = [
  'null',
  '[]',
  '{}',
  '[null]',
  'true',
  '""',
  '"__proto__"',
  '0',
  '-1',
  '0.5',
  '1e300',
  '1e999',
  '9007199254740993',
];

function mutateBytes(bytes: Uint8Array) {
  const editArbitrary = fc.tuple(
    fc.nat(bytes.length),
    fc.nat(3),
    fc.array(fc.nat(255), { maxLength: 3 }),
  );
  return fc
    .array(fc.noBias(editArbitrary), { minLength: 1, maxLength: 3 })
    .map(edits => {
      const result = Array.from(bytes);
      for (const [offset, deleteCount, insertedBytes] of edits) {
        result.splice(offset, deleteCount, ...insertedBytes);
      }
      return Uint8Array.from(result);
    });
}

/** Replaces whole strings and numbers, which often leaves the syntax valid. */
function mutateTokens(text: string) {
  const parts = text.split(TOKEN);
  const tokenCount = (parts.length - 1) / 2;
  const editArbitrary = fc.tuple(
    fc.nat(tokenCount - 1),
    fc.constantFrom(...REPLACEMENT_TOKENS),
  );
  return fc
    .array(fc.noBias(editArbitrary), { minLength: 1, maxLength: 2 })
    .map(edits => {
      const result = [...parts];
      for (const [tokenIndex, token] of edits) {
        result[2 * tokenIndex + 1] = token;
      }
      return strToU8(result.join(''));
    });
}

async function expectResultOrRefusal(bytes: Uint8Array) {
  const outcome = await importContents(await openTestHistory(), bytes).then(
    () => 'imported',
    error => (error instanceof ImportError ? error.code : error),
  );
  expect(['imported', ...Object.keys(importErrors)]).toContain(outcome);
}

beforeAll(async () => {
  const history = await openTestHistory();
  await recordDay(history, 0);
  TEXTS_BY_FORMAT.backup = await writeBackupText(history);
});

test.each(Object.keys(TEXTS_BY_FORMAT) as (keyof typeof TEXTS_BY_FORMAT)[])(
  'a corrupted %s file ends in a result or a named refusal',
  async format => {
    const text = TEXTS_BY_FORMAT[format];
    const fileArbitrary = fc.oneof(
      mutateBytes(strToU8(text)),
      mutateTokens(text),
    );

    await fc.assert(fc.asyncProperty(fileArbitrary, expectResultOrRefusal));
  },
);

test('a corrupted zip ends in a result or a named refusal', async () => {
  const zip = zipSync(
    { 'Records.json': strToU8(TEXTS_BY_FORMAT.records) },
    { mtime: START_TS },
  );

  await fc.assert(fc.asyncProperty(mutateBytes(zip), expectResultOrRefusal));
});
