import { strToU8, Zip, ZipDeflate, type ZipOptions, zipSync } from 'fflate';

import { DAY_MS } from '@/lib/time/durations';

import {
  createGpx,
  createRecords,
  createWalk,
  START_TS,
  wrapInGpx,
} from './support/fixtures';
import { readContent } from './support/history';

const RECORDS = JSON.stringify(createRecords(createWalk(START_TS, 3000)));
const DIRECTORY_SIGNATURE = 'PK\x01\x02';

function createZip(textsByPath: Record<string, string>, options?: ZipOptions) {
  const entries = Object.entries(textsByPath).map(([path, text]) => [
    path,
    strToU8(text),
  ]);
  return zipSync(Object.fromEntries(entries), options);
}

/** A zip of RECORDS whose central directory header has been edited in place. */
function createEditedZip(
  editHeader: (header: Buffer) => void,
  options?: ZipOptions,
) {
  const zip = createZip({ 'Records.json': RECORDS }, options);
  const view = Buffer.from(zip.buffer);
  editHeader(view.subarray(view.lastIndexOf(DIRECTORY_SIGNATURE)));
  return zip;
}

/** Moves the entry's size and the directory's location into Zip64 fields. */
function createZip64(sizeBytes: number) {
  const sizeField = Buffer.alloc(8);
  sizeField.writeUIntLE(sizeBytes, 0, 6);
  // fflate refuses to write the Zip64 field's id, 1, so another id is overwritten.
  const zip = Buffer.from(
    createEditedZip(
      header => {
        header.fill(0xff, 24, 28);
        header.writeUInt16LE(1, 46 + header.readUInt16LE(28));
      },
      { extra: { 9999: sizeField } },
    ),
  );
  const body = zip.subarray(0, -22);
  const endRecord = zip.subarray(-22);

  const zip64EndRecord = Buffer.alloc(56);
  zip64EndRecord.write('PK\x06\x06');
  endRecord.copy(zip64EndRecord, 40, 12, 16);
  endRecord.copy(zip64EndRecord, 48, 16, 20);
  const locator = Buffer.alloc(20);
  locator.write('PK\x06\x07');
  locator.writeUInt32LE(body.length, 8);
  endRecord.fill(0xff, 12, 20);
  return Uint8Array.from(
    Buffer.concat([body, zip64EndRecord, locator, endRecord]),
  );
}

test('finds history under translated names and ignores everything else', async () => {
  const zip = createZip({
    'Takeout/Archiv_Übersicht.html': '<html></html>',
    'Takeout/Fotos/Bild.jpg': '\0'.repeat(100),
    'Takeout/Chrome/Verlauf.json': '{"broken',
    'Takeout/Fit/Orte.csv': 'time,lat,lon\n12:00,40.42,-3.7',
    'Takeout/Karten/Plan.gpx': wrapInGpx('<trkpt lat="40" lon="-3"/>'),
    'Takeout/Standortverlauf/Einstellungen.json': '{"deviceSettings":[]}',
    'Takeout/Standortverlauf/2024_MÄRZ.json': '{"timelineObjects":[]}',
    'Takeout/Standortverlauf/Datensätze.json': RECORDS,
    'Wanderung.gpx': createGpx(createWalk(START_TS - DAY_MS, 20)),
  });

  expect((await readContent(zip)).preview.pointCount).toBe(3020);
});

test('reads an uncompressed entry', async () => {
  const zip = createZip({ 'Records.json': RECORDS }, { level: 0 });

  expect((await readContent(zip)).preview.pointCount).toBe(3000);
});

test('reads a streamed zip, whose local headers have no sizes', async () => {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate('Records.json');
  zip.add(entry);
  entry.push(strToU8(RECORDS), true);
  zip.end();

  const { preview } = await readContent(Uint8Array.from(Buffer.concat(chunks)));

  expect(preview.pointCount).toBe(3000);
});

test('reads a Zip64 archive', async () => {
  expect(
    (await readContent(createZip64(RECORDS.length))).preview.pointCount,
  ).toBe(3000);
});

test('a truncated history file inside a zip refuses the import by its path', async () => {
  const zip = createZip({ 'a.json': RECORDS, 'b.json': RECORDS.slice(0, -9) });

  await expect(readContent(zip, 'takeout.zip')).rejects.toMatchObject({
    code: 'truncated',
    values: { fileName: 'takeout.zip/b.json' },
  });
});

test.each([
  [
    'no history',
    'emptyArchive',
    createZip({ 'Settings.json': '{"deviceSettings":[]}' }),
  ],
  ['no entries', 'emptyArchive', createZip({})],
  [
    'a missing end',
    'damagedArchive',
    createZip({ 'Records.json': RECORDS }).subarray(0, 5000),
  ],
  [
    'corrupt data',
    'damagedArchive',
    createZip({ 'Records.json': RECORDS }).fill(0xff, 42, 90),
  ],
  ['an understated size', 'damagedArchive', createZip64(100)],
  ['over 8 GB of content', 'tooLarge', createZip64(8 * 1024 ** 3 + 1)],
  [
    'a password',
    'unsupportedArchive',
    createEditedZip(header => header.writeUInt16LE(1, 8)),
  ],
])('refuses a zip with %s as %s', async (_name, code, zip) => {
  await expect(readContent(zip)).rejects.toMatchObject({ code });
});
