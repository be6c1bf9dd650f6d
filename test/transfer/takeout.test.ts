import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '@/lib/time/durations';

import { listStays } from '../support/tables';
import {
  createPoint,
  createRecords,
  createWalk,
  MADRID,
  START_TS,
} from './support/fixtures';
import {
  importContents,
  measureHistory,
  openTestHistory,
  readContent,
} from './support/history';

const MADRID_E7 = { latitudeE7: 404200000, longitudeE7: -37000000 };
const DURATION = {
  startTimestamp: '2024-06-15T10:00:00Z',
  endTimestamp: '2024-06-15T11:00:00Z',
};

function createMonth(location: object) {
  const placeVisit = {
    location: { ...MADRID_E7, ...location },
    duration: DURATION,
  };
  return { timelineObjects: [{ placeVisit }] };
}

describe('Records', () => {
  test('reads a record and ignores the same keys nested in it', async () => {
    const nested = {
      latitudeE7: 1,
      longitudeE7: 1,
      timestampMs: '1500000000000',
    };
    const record = {
      inferredLocation: [nested, nested],
      ...MADRID_E7,
      timestampMs: String(START_TS),
      accuracy: 20,
      velocity: 2,
      altitude: 650,
    };

    const { fixes } = await readContent({ locations: [record] });

    expect(fixes).toMatchObject([
      {
        ...MADRID,
        timestamp: START_TS,
        utcOffsetMin: 120,
        accuracyM: 20,
        speedMps: 2,
        altitudeM: 650,
      },
    ]);
  });

  test('repairs a negative coordinate written as unsigned', async () => {
    const longitudeE7 = MADRID_E7.longitudeE7 + 2 ** 32;

    const { fixes } = await readContent({
      locations: [{ ...MADRID_E7, longitudeE7, timestampMs: START_TS }],
    });

    expect(fixes).toMatchObject([MADRID]);
  });

  test('sorts shuffled records that span many staging writes', async () => {
    const walk = createWalk(START_TS, 9000);
    const [shuffledWalk] = fc.sample(
      fc.shuffledSubarray(walk, { minLength: walk.length }),
      1,
    );

    const { fixes } = await readContent(createRecords(shuffledWalk!));

    expect(fixes.map(fix => fix.timestamp)).toEqual(
      walk.map(point => point.timestamp),
    );
  });

  test('a night with no records is a stay', async () => {
    const history = await openTestHistory();
    const points = [
      createPoint(START_TS + 8 * HOUR_MS, 0),
      createPoint(START_TS, 0),
    ];

    await importContents(history, createRecords(points));

    expect(await listStays(history)).toMatchObject([
      { startTs: START_TS, endTs: START_TS + 8 * HOUR_MS },
    ]);
  });

  test('the report gives the cause of every skipped record', async () => {
    const { locations } = createRecords([
      ...createWalk(START_TS, 3),
      createPoint(START_TS, 0),
      createPoint(START_TS + 1000, 0, { accuracyM: 101 }),
      createPoint(START_TS + 2000, 50_000),
      createPoint(START_TS + 3000, 0, { lat: 91 }),
    ]);

    const report = await importContents(await openTestHistory(), {
      locations: [...locations, MADRID_E7],
    });

    expect(report).toMatchObject({
      window: { startTs: START_TS, endTs: START_TS + 2 * MINUTE_MS },
      addedCount: 3,
      skippedCounts: {
        covered: 1,
        inaccurate: 1,
        jump: 1,
        invalid: 1,
        noTime: 1,
      },
    });
  });
});

describe('monthly files', () => {
  test.each([
    [{ address: 'Calle Mayor 1\nMadrid' }, 'Calle Mayor 1, Madrid'],
    [
      { name: 'Café Luna', address: 'Calle Mayor 1' },
      'Café Luna, Calle Mayor 1',
    ],
    [
      { name: 'Calle Mayor 1', address: 'Calle Mayor 1, Madrid' },
      'Calle Mayor 1, Madrid',
    ],
    [{}, null],
  ])(
    'a visit at %j is a stay with the address %p',
    async (location, address) => {
      const history = await openTestHistory();

      await importContents(history, createMonth(location));

      expect(await listStays(history)).toMatchObject([
        { startTs: START_TS, endTs: START_TS + HOUR_MS, address },
      ]);
    },
  );

  test('a visit with no location falls back to its centre', async () => {
    const placeVisit = {
      centerLatE7: 404200000,
      centerLngE7: -37000000,
      duration: DURATION,
    };

    const { fixes } = await readContent({ timelineObjects: [{ placeVisit }] });

    expect(fixes).toMatchObject([MADRID]);
  });

  test('an activity gives its ends and its timed path, but not its waypoints', async () => {
    const pathPoint = { latE7: 404300000, lngE7: -37000000 };
    const activitySegment = {
      startLocation: MADRID_E7,
      endLocation: { ...MADRID_E7, latitudeE7: 404400000 },
      duration: {
        startTimestampMs: `${START_TS}`,
        endTimestampMs: `${START_TS + HOUR_MS}`,
      },
      waypointPath: { waypoints: [pathPoint] },
      simplifiedRawPath: {
        points: [{ ...pathPoint, timestamp: '2024-06-15T10:30:00Z' }],
      },
    };

    const { fixes } = await readContent({
      timelineObjects: [{ activitySegment }],
    });

    expect(fixes.map(fix => fix.lat)).toEqual([40.42, 40.43, 40.44]);
  });

  test('an empty month does not block the months picked with it', async () => {
    const report = await importContents(
      await openTestHistory(),
      { timelineObjects: [] },
      createMonth({}),
    );

    expect(report.addedCount).toBe(1);
  });

  test('picked with Records, visits give the stays and records give the trips', async () => {
    const history = await openTestHistory();
    const records = createRecords([
      createPoint(START_TS, 0),
      ...createWalk(START_TS + HOUR_MS, 11),
    ]);

    await importContents(
      history,
      records,
      createMonth({ address: 'Calle Mayor 1' }),
    );

    expect(await listStays(history)).toMatchObject([
      { address: 'Calle Mayor 1' },
    ]);
    expect((await measureHistory(history)).distanceMm / 1000).toBeCloseTo(
      1000,
      0,
    );
  });
});
