import { stageImport } from '@/location/import/stage-import';
import type { ReadableFile } from '@/services/files';
import type { ImportErrorCode } from '@/transfer/import-error';

import { createFile } from './support/files';
import {
  createGpx,
  createPoint,
  createRecords,
  createWalk,
  recordDay,
  START_TS,
  wrapInGpx,
} from './support/fixtures';
import { dumpHistory, openTestHistory, readContent } from './support/history';

const PNG_HEADER = Uint8Array.from(
  Buffer.from('89504e470d0a1a0a0000000d494844520000000100000001', 'hex'),
);
const OVERSIZED_TEXT = 'x'.repeat(17 * 1024 ** 2);

test.each<[string, ImportErrorCode, unknown]>([
  ['an empty file', 'emptyFile', ''],
  ['a photo', 'notText', PNG_HEADER],
  ['prose', 'unknownFormat', 'Dear diary,\nI went for a walk.'],
  ['KML', 'unknownFormat', '<?xml version="1.0"?><kml></kml>'],
  [
    "another app's locations",
    'unknownFormat',
    { locations: [{ type: 'Feature' }] },
  ],
  [
    "Takeout's settings",
    'takeoutSettings',
    { createdTime: '2020', deviceSettings: [{}] },
  ],
  ['an empty month', 'noRecords', { timelineObjects: [] }],
  ['a GPX with no track', 'noRecords', '<gpx><wpt lat="40" lon="-3"/></gpx>'],
  ['a GPX with no times', 'noTimes', wrapInGpx('<trkpt lat="40" lon="-3"/>')],
  [
    'a GPX dated 1901',
    'noTimes',
    createGpx([createPoint(Date.UTC(1901, 0), 0)]),
  ],
  ['a truncated GPX', 'truncated', createGpx(createWalk()).slice(0, -30)],
  [
    'a GPX with a mismatched tag',
    'malformed',
    createGpx(createWalk()).replace('</time>', '</ele>'),
  ],
  [
    'only inaccurate records',
    'noAccuratePositions',
    createRecords([createPoint(START_TS, 0, { accuracyM: 101 })]),
  ],
  [
    'an oversized JSON record',
    'recordTooLarge',
    { locations: [OVERSIZED_TEXT] },
  ],
  ['an oversized CSV row', 'recordTooLarge', `time,lat,lon\n${OVERSIZED_TEXT}`],
  ['an oversized GPX element', 'recordTooLarge', wrapInGpx(OVERSIZED_TEXT)],
])('refuses %s as %s and names the file', async (_name, code, content) => {
  await expect(readContent(content, 'picked')).rejects.toMatchObject({
    code,
    values: { fileName: 'picked' },
  });
});

test('refuses over 200,000 positions in one hour', async () => {
  const row = [START_TS, 0, 40, -3, 0];
  const backup = {
    format: 'yesterway-backup',
    version: 1,
    fixes: Array(200_001).fill(row),
  };

  await expect(readContent(backup)).rejects.toMatchObject({
    code: 'tooManyRecords',
  });
});

test.each<[ImportErrorCode, Partial<ReadableFile>]>([
  ['tooLarge', { sizeBytes: 8 * 1024 ** 3 + 1 }],
  ['unreadableFile', { readBytes: () => Promise.reject(new Error('ENOENT')) }],
])('refuses a file as %s without parsing it', async (code, overrides) => {
  const file = { ...createFile('time,lat,lon'), ...overrides };

  await expect(
    stageImport(await openTestHistory(), [file]),
  ).rejects.toMatchObject({ code });
});

test('a truncated file picked after a good one changes nothing', async () => {
  const history = await openTestHistory();
  await recordDay(history, -1);
  const expectedDump = await dumpHistory(history);
  const text = createGpx(createWalk());
  const files = [
    createFile(text, 'good'),
    createFile(text.slice(0, -30), 'cut'),
  ];

  await expect(stageImport(history, files)).rejects.toMatchObject({
    values: { fileName: 'cut' },
  });

  expect(await dumpHistory(history)).toEqual(expectedDump);
});
