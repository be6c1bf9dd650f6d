import {
  readFixPresence,
  readHistoryView,
  readTimeline,
} from '@/db/history-view';
import { measureWindow, readTrack } from '@/db/tracks';
import { MINUTE_MS } from '@/lib/time/durations';
import { UNBOUNDED_WINDOW } from '@/lib/time/time-window';
import { countVertices } from '@/lib/tracks/segments';

import {
  createFix,
  createVisit,
  createWalkFixes,
  getPosition,
  getTs,
  getWindow,
} from '../support/fixes';
import { createRecordedHistory } from '../support/history-context';

const DAY_S = 86_400;

async function readWholeTrack(fixes, maxVertexCount?) {
  const { database } = await createRecordedHistory(fixes);
  return readTrack(database, UNBOUNDED_WINDOW, maxVertexCount);
}

test('20 fixes 100 m and 60 s apart measure 1.9 km and 19 minutes', async () => {
  const { totals } = await readWholeTrack(createWalkFixes(20));
  expect(totals).toMatchObject({
    distanceMm: 1_900_000,
    movingMs: 19 * MINUTE_MS,
    elapsedMs: 19 * MINUTE_MS,
  });
});

test('a gap splits the line and adds only elapsed time', async () => {
  const { totals, segments } = await readWholeTrack([
    ...createWalkFixes(2),
    ...createWalkFixes(2, 960, 1000),
  ]);
  expect(segments).toHaveLength(2);
  expect(totals).toMatchObject({
    distanceMm: 200_000,
    movingMs: 2 * MINUTE_MS,
    elapsedMs: 17 * MINUTE_MS,
  });
});

test('a step of exactly 10 minutes at exactly 0.5 m/s is moving', async () => {
  const { totals } = await readWholeTrack([
    createFix(0, 0),
    createFix(600, 300),
  ]);
  expect(totals.movingMs).toBe(10 * MINUTE_MS);
});

test('a slower step adds distance but no moving time', async () => {
  const { totals } = await readWholeTrack([
    createFix(0, 0),
    createFix(600, 299),
  ]);
  expect(totals).toMatchObject({ distanceMm: 299_000, movingMs: 0 });
});

test('a long track is simplified to the vertex limit', async () => {
  const zigzag = createWalkFixes(600).map((fix, index) => ({
    ...fix,
    lon: fix.lon + Math.sin(index / 3) / 100,
  }));
  const { segments } = await readWholeTrack(zigzag, 100);
  expect(countVertices(segments)).toBeLessThanOrEqual(100);
  expect(countVertices(segments)).toBeGreaterThan(50);
});

test('a single fix is an empty view', async () => {
  const { database } = await createRecordedHistory([createFix(0, 0)]);
  expect(await readHistoryView(database, UNBOUNDED_WINDOW)).toMatchObject({
    isEmpty: true,
  });
});

describe('a fix that spans two midnights', () => {
  const fixes = [createVisit(DAY_S - 3600, 3 * DAY_S, 0)];

  test('fills the day between them', async () => {
    const { database } = await createRecordedHistory(fixes);
    const totals = await measureWindow(database, getWindow(DAY_S, 2 * DAY_S));
    expect(totals.elapsedMs).toBe(DAY_S * 1000);
  });

  test('marks every day that it covers', async () => {
    const { database } = await createRecordedHistory(fixes);
    const midnightsTs = [-1, 0, 1, 2, 3, 4].map(day => getTs(day * DAY_S));
    expect(await readFixPresence(database, midnightsTs)).toEqual([
      false,
      true,
      true,
      true,
      false,
    ]);
  });
});

describe('the first trip after the clocks went forward overnight', () => {
  const fixes = [
    createFix(0, 0, { utcOffsetMin: 60 }),
    createFix(30_000, 280, { utcOffsetMin: 120, mark: 'rest' }),
  ];
  const expectedOffsets = { startTs: 120, endTs: 120 };

  test('has the new offset in the timeline', async () => {
    const { database } = await createRecordedHistory(fixes);
    const { stays } = await readHistoryView(database, UNBOUNDED_WINDOW);
    const { items } = await readTimeline(database, UNBOUNDED_WINDOW, stays);
    expect(items[1].utcOffsetsMin).toEqual(expectedOffsets);
  });

  test('has the new offset as a selection', async () => {
    const { database } = await createRecordedHistory(fixes);
    const totals = await measureWindow(database, getWindow(29_800, 30_000));
    expect(totals.utcOffsetsMin).toEqual(expectedOffsets);
  });
});

test('a gap around an isolated outlier runs between the fixes on either side', async () => {
  const { database } = await createRecordedHistory([
    createFix(0, 0),
    createFix(5000, 200_000),
    createFix(10_000, 900),
  ]);
  const { items } = await readTimeline(database, UNBOUNDED_WINDOW, []);
  expect(items).toMatchObject([
    { kind: 'gap', from: getPosition(0), to: getPosition(900) },
  ]);
});
