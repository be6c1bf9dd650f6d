import { HOUR_MS, MINUTE_MS } from '@/lib/time/durations';

import { listStays } from '../support/tables';
import { MADRID, START_TS } from './support/fixtures';
import {
  importContents,
  openTestHistory,
  readContent,
} from './support/history';

const NOON_TO_ONE = {
  startTime: '2024-06-15T12:00:00.000+02:00',
  endTime: '2024-06-15T13:00:00.000+02:00',
};
const EXPECTED_VISIT = {
  kind: 'visit',
  ...MADRID,
  arrivedTs: START_TS,
  timestamp: START_TS + HOUR_MS,
  utcOffsetMin: 120,
};

function createVisit(placeLocation: unknown, times = NOON_TO_ONE) {
  return { ...times, visit: { topCandidate: { placeLocation } } };
}

describe('Android', () => {
  const visit = createVisit({ latLng: '40.42°, -3.7°' });

  test('a visit is one fix from its start to its end', async () => {
    const { fixes } = await readContent({ semanticSegments: [visit] });

    expect(fixes).toMatchObject([EXPECTED_VISIT]);
  });

  test('a separate offset field overrides the offset in the time', async () => {
    const segment = { ...visit, startTimeTimezoneUtcOffsetMinutes: 540 };

    const { fixes } = await readContent({ semanticSegments: [segment] });

    expect(fixes).toMatchObject([{ ...EXPECTED_VISIT, utcOffsetMin: 540 }]);
  });

  test("an activity's two ends are points", async () => {
    const activity = {
      start: { latLng: '40.42°, -3.7°' },
      end: { latLng: '40.5°, -3.6°' },
    };

    const { fixes } = await readContent({
      semanticSegments: [{ ...NOON_TO_ONE, activity }],
    });

    expect(fixes).toMatchObject([
      { kind: 'point', ...MADRID, timestamp: START_TS },
      { kind: 'point', lat: 40.5, lon: -3.6, timestamp: START_TS + HOUR_MS },
    ]);
  });

  test('raw positions are read and other signals are not counted', async () => {
    const position = {
      LatLng: '40.42°, -3.7°',
      timestamp: NOON_TO_ONE.startTime,
      accuracyMeters: 13,
      altitudeMeters: 650,
      speedMetersPerSecond: 1.5,
    };

    const { fixes, preview } = await readContent({
      userLocationProfile: { frequentPlaces: [] },
      rawSignals: [{ wifiScan: {} }, { position }, { activityRecord: {} }],
    });

    expect(fixes).toMatchObject([
      { ...MADRID, accuracyM: 13, altitudeM: 650, speedMps: 1.5 },
    ]);
    expect(preview.skippedCounts).toEqual({
      noTime: 0,
      invalid: 0,
      inaccurate: 0,
    });
  });

  test('path points and nested visits inside a visit leave one stay', async () => {
    const history = await openTestHistory();
    const nestedVisit = createVisit(
      { latLng: '40.425°, -3.7°' },
      { ...NOON_TO_ONE, endTime: '2024-06-15T12:30:00+02:00' },
    );
    const timelinePath = ['12:00', '12:40', '13:00'].map(time => ({
      point: '40.43°, -3.7°',
      time: `2024-06-15T${time}:00+02:00`,
    }));

    const report = await importContents(history, {
      semanticSegments: [{ ...NOON_TO_ONE, timelinePath }, nestedVisit, visit],
    });

    expect(report).toMatchObject({
      addedCount: 1,
      skippedCounts: { covered: 4 },
    });
    expect(await listStays(history)).toMatchObject([
      { ...MADRID, startTs: START_TS, endTs: START_TS + HOUR_MS },
    ]);
  });
});

describe('iPhone', () => {
  test('a visit is read and a memory is ignored', async () => {
    const memory = { ...NOON_TO_ONE, timelineMemory: {} };

    const { fixes } = await readContent([
      memory,
      createVisit('geo:40.42,-3.7'),
    ]);

    expect(fixes).toMatchObject([EXPECTED_VISIT]);
  });

  test("a path point's time is its minute offset, in the zone of its position", async () => {
    const timelinePath = [
      { point: 'geo:40.42,-3.7', durationMinutesOffsetFromStartTime: '49' },
    ];

    const { fixes } = await readContent([
      { startTime: '2024-06-15T10:00:00.000Z', timelinePath },
    ]);

    expect(fixes).toMatchObject([
      { timestamp: START_TS + 49 * MINUTE_MS, utcOffsetMin: 120 },
    ]);
  });

  test('a visit with no position is counted and skipped', async () => {
    const { preview } = await readContent([
      createVisit(null),
      createVisit('geo:40.42,-3.7'),
    ]);

    expect(preview).toMatchObject({
      visitCount: 1,
      skippedCounts: { invalid: 1 },
    });
  });
});
