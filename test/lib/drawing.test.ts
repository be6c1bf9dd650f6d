import { splitAtWindow } from '@/lib/tracks/clipping';
import { createKeyframes, interpolateFrame } from '@/lib/tracks/playback';
import { splitIntoSegments } from '@/lib/tracks/segments';
import { splitBySpeedBand } from '@/lib/tracks/speed-bands';

import {
  createFix,
  createVisit,
  createWalkFixes,
  getPosition,
  getTs,
  getWindow,
} from '../support/fixes';

test('a selection between two vertices highlights the part of the line between its ends', () => {
  const segments = splitIntoSegments([createFix(0, 0), createFix(400, 800)]);
  const [[start, end]] = splitAtWindow(segments, getWindow(100, 200)).inside;
  expect([start.lat, end.lat]).toEqual(
    [200, 400].map(northM => expect.closeTo(getPosition(northM).lat, 9)),
  );
});

test('a walk followed by a drive has two colours', () => {
  const segments = splitIntoSegments([
    ...createWalkFixes(3),
    createFix(180, 1000),
  ]);
  expect(
    splitBySpeedBand(segments).map(run => [run.color, run.points.length]),
  ).toEqual([
    ['speed-1', 3],
    ['speed-3', 2],
  ]);
});

test('a speed that changes at every step gives a bounded number of lines', () => {
  const fixes = Array.from({ length: 2500 }, (_, index) =>
    createFix(index * 60, Math.floor(index / 2) * 900),
  );
  expect(splitBySpeedBand(splitIntoSegments(fixes)).length).toBeLessThanOrEqual(
    300,
  );
});

test('playback spends less time on an eight-hour stay than on a ten-minute walk', () => {
  const segments = splitIntoSegments([
    createVisit(0, 28_800, 0),
    ...createWalkFixes(10, 28_860, 100),
  ]);
  const keyframes = createKeyframes(
    segments,
    [getWindow(0, 28_800)],
    getWindow(0, 29_400),
  );
  expect(interpolateFrame(keyframes, 0.2).timestamp).toBeGreaterThan(
    getTs(28_800),
  );
});

test('playback does not move the marker during a gap', () => {
  const segments = splitIntoSegments([createFix(0, 0), createFix(9000, 5000)]);
  const keyframes = createKeyframes(segments, [], getWindow(0, 9000));
  expect(interpolateFrame(keyframes, 0.5)).toEqual({
    ...getPosition(0),
    timestamp: getTs(4500),
  });
});
