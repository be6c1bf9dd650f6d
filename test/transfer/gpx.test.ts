import fc from 'fast-check';

import { measureWindow } from '@/db/tracks';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/durations';
import { UNBOUNDED_WINDOW } from '@/lib/time/time-window';
import type { IncomingFix } from '@/lib/tracks/fix';
import { recordFixes } from '@/location/record-fixes';
import { exportGpx } from '@/transfer/writers/gpx';

import type { NodeHistory } from '../../dev/node/history';
import { recordingArbitrary } from '../support/fixes';
import { listStays } from '../support/tables';
import { createExportRecorder } from './support/files';
import {
  createGpx,
  createPoint,
  createWalk,
  formatGpxPoints,
  MADRID,
  START_TS,
  wrapInGpx,
} from './support/fixtures';
import {
  importContents,
  measureHistory,
  openTestHistory,
  readContent,
} from './support/history';

async function writeGpxText(
  { database }: NodeHistory,
  window = UNBOUNDED_WINDOW,
  name = 'Walk',
) {
  const files = createExportRecorder();
  await exportGpx({ database, files }, { window, name });
  return files.output.text;
}

async function measureImport(...contents: unknown[]) {
  const history = await openTestHistory();
  await importContents(history, ...contents);
  return measureHistory(history);
}

describe('reading', () => {
  const cleanText = wrapInGpx(
    '<trkpt lat="40.42" lon="-3.7">\n<ele>650.5</ele><time>2024-06-15T10:00:00Z</time><hdop>250</hdop>' +
      '<extensions><speed>1.5</speed><hAcc>8</hAcc></extensions></trkpt>',
  );

  test.each<[string, (text: string) => string]>([
    ['no changes', text => text],
    ['a byte-order mark and a blank line first', text => `\uFEFF\n${text}`],
    ['CRLF line ends', text => text.replaceAll('\n', '\r\n')],
    ['namespace prefixes', text => text.replace(/<(\/?)(?=\w)/g, '<$1g:')],
    ['single quotes', text => text.replaceAll('"', "'")],
    ['decimal commas', text => text.replaceAll('.', ',')],
    ['a time with no zone', text => text.replace('00Z', '00')],
    ['a time in CDATA', text => text.replace(/2024.*Z/, ' <![CDATA[$&]]> ')],
    [
      'a timed waypoint',
      text =>
        text.replace(
          '<trk>',
          '<wpt lat="1" lon="2"><time>2024-01-01T00:00:00Z</time></wpt><trk>',
        ),
    ],
    [
      'an empty track',
      text => text.replace('<trk>', '<trk><trkseg/></trk><trk>'),
    ],
  ])('reads a point with %s', async (_name, transform) => {
    const { fixes } = await readContent(transform(cleanText));

    expect(fixes).toMatchObject([
      {
        ...MADRID,
        timestamp: START_TS,
        utcOffsetMin: 120,
        altitudeM: 650.5,
        speedMps: 1.5,
        accuracyM: 8,
      },
    ]);
  });

  test('reads every point of a file that spans many chunks', async () => {
    const walk = createWalk(START_TS, 3000);

    const { fixes } = await readContent(createGpx(walk));

    expect(fixes.map(fix => fix.lat)).toEqual(walk.map(point => point.lat));
  });

  test('no distance crosses a segment boundary, even when an untimed point starts the segment', async () => {
    const walk = createWalk(START_TS, 4);
    const text = wrapInGpx(
      formatGpxPoints(walk.slice(0, 2)),
      `<trkpt lat="40" lon="-3"/>${formatGpxPoints(walk.slice(2))}`,
    );

    expect((await measureImport(text)).distanceMm).toBe(200_000);
  });

  test.each<[string, (segments: IncomingFix[][]) => IncomingFix[][]]>([
    ['segments', segments => segments.reverse()],
    [
      'segments and points',
      segments => segments.reverse().map(points => points.reverse()),
    ],
  ])(
    '%s in newest-first order keep their boundaries',
    async (_name, reorder) => {
      const walk = createWalk(START_TS, 6);

      const { fixes } = await readContent(
        createGpx(...reorder([walk.slice(0, 3), walk.slice(3)])),
      );

      expect(fixes.map(fix => fix.mark)).toEqual([
        'resume',
        null,
        null,
        'resume',
        null,
        null,
      ]);
    },
  );

  test('two equal positions in a row are a rest', async () => {
    const history = await openTestHistory();
    const endTs = START_TS + 30 * HOUR_MS;

    await importContents(
      history,
      createGpx([createPoint(START_TS, 0), createPoint(endTs, 0)]),
    );

    expect(await listStays(history)).toMatchObject([
      { startTs: START_TS, endTs },
    ]);
  });
});

describe('two records of one walk', () => {
  const firstRecord = createGpx(createWalk(START_TS, 20));
  const secondRecord = createGpx(
    createWalk(START_TS + 7 * SECOND_MS, 19).map(point => ({
      ...point,
      lon: point.lon + 0.000236,
    })),
  );

  test('give one distance when picked together', async () => {
    expect((await measureImport(firstRecord, secondRecord)).distanceMm).toBe(
      1_900_000,
    );
  });

  test('give one distance when imported in turn', async () => {
    const history = await openTestHistory();

    await importContents(history, firstRecord);
    await importContents(history, secondRecord);

    expect((await measureHistory(history)).distanceMm).toBe(1_900_000);
  });
});

describe('export', () => {
  test('any recorded history imports back with the same distance', async () => {
    await fc.assert(
      fc.asyncProperty(recordingArbitrary, async trace => {
        const history = await openTestHistory();
        await recordFixes(history, trace);
        const { distanceMm, fixCount } = await measureHistory(history);
        fc.pre(fixCount > 0);

        const totals = await measureImport(await writeGpxText(history));

        expect(totals).toMatchObject({ distanceMm, fixCount });
      }),
    );
  });

  test('visits that meet at one instant import back as two stays', async () => {
    const [history, copy] = [await openTestHistory(), await openTestHistory()];
    const visits = [0, 1].map(index => ({
      startTime: START_TS + index * HOUR_MS,
      endTime: START_TS + (index + 1) * HOUR_MS,
      visit: { topCandidate: { placeLocation: `geo:4${index},-3.7` } },
    }));
    await importContents(history, visits);

    await importContents(copy, await writeGpxText(history));

    expect(await listStays(copy)).toMatchObject([
      { lat: 40, endTs: START_TS + HOUR_MS },
      { lat: 41, endTs: START_TS + 2 * HOUR_MS },
    ]);
  });

  test('a selection that starts during a rest is cut to its window', async () => {
    const history = await openTestHistory();
    await recordFixes(history, [
      createPoint(START_TS - 9 * MINUTE_MS, 0),
      ...createWalk(START_TS, 2000),
    ]);
    const window = {
      startTs: START_TS - MINUTE_MS,
      endTs: START_TS + 30 * HOUR_MS,
    };

    const totals = await measureImport(await writeGpxText(history, window));

    expect(totals).toEqual(await measureWindow(history.database, window));
  });

  test('a gap separates two segments', async () => {
    const history = await openTestHistory();
    await recordFixes(history, [
      ...createWalk(),
      ...createWalk(START_TS + HOUR_MS),
    ]);

    expect((await writeGpxText(history)).match(/<trkseg>/g)).toHaveLength(2);
  });

  test('markup in a name stays text', async () => {
    const text = await writeGpxText(
      await openTestHistory(),
      UNBOUNDED_WINDOW,
      '</name> & \0🚶',
    );

    expect(text).toContain('<name>&lt;/name&gt; &amp; 🚶</name>');
  });

  test('a coordinate near zero has no exponent', async () => {
    const history = await openTestHistory();
    await recordFixes(history, [createPoint(START_TS, 0, { lon: 1e-7 })]);

    expect(await writeGpxText(history)).toMatch(/lon="0\.00000010*"/);
  });
});
