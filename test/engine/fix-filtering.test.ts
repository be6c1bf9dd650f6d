import { DAY_MS } from '@/lib/time/durations';
import { markPause, recordFixes } from '@/location/record-fixes';

import {
  BASE_TS,
  createFix,
  createWalkFixes,
  getPosition,
} from '../support/fixes';
import { createRecordedHistory, TEST_NOW_TS } from '../support/history-context';
import { listStoredFixes } from '../support/tables';

/** Each stored fix as "arrival" or "arrival-departure" in seconds, with "|" before a break. */
async function describeStoredFixes(history) {
  return (await listStoredFixes(history)).map(fix => {
    const seconds = [fix.arrivedTs, fix.timestamp].map(
      ts => (ts - BASE_TS) / 1000,
    );
    return (fix.startsSegment ? '|' : '') + [...new Set(seconds)].join('-');
  });
}

async function filterFixes(...fixes) {
  return describeStoredFixes(await createRecordedHistory(fixes));
}

describe('accuracy', () => {
  test.each([
    [100, ['0']],
    [null, ['0']],
    [100.1, []],
  ])('of %s m stores %j', async (accuracyM, expected) => {
    expect(await filterFixes(createFix(0, 0, { accuracyM }))).toEqual(expected);
  });
});

describe('invalid values', () => {
  const futureTs = TEST_NOW_TS + DAY_MS + 1;
  test.each([
    { lat: 90.1 },
    { lon: -180.1 },
    { lat: NaN },
    { lon: Infinity },
    { arrivedTs: 0, timestamp: 0 },
    { arrivedTs: NaN, timestamp: NaN },
    { arrivedTs: futureTs, timestamp: futureTs },
  ])('%p is dropped', async overrides => {
    const fixes = [
      createFix(0, 0),
      createFix(60, 100, overrides),
      createFix(120, 200),
    ];
    expect(await filterFixes(...fixes)).toEqual(['0', '120']);
  });
});

describe('jumps', () => {
  test('exactly 70 m/s is kept', async () => {
    expect(await filterFixes(createFix(0, 0), createFix(10, 700))).toEqual([
      '0',
      '10',
    ]);
  });

  test('a faster fix is dropped', async () => {
    expect(await filterFixes(createFix(0, 0), createFix(10, 701))).toEqual([
      '0',
    ]);
  });

  test('three that agree over 60 s are kept, after a break', async () => {
    const jumps = [
      createFix(10, 90_000),
      createFix(40, 90_100),
      createFix(70, 90_200),
    ];
    expect(await filterFixes(createFix(0, 0), ...jumps)).toEqual([
      '0',
      '|10',
      '40',
      '70',
    ]);
  });

  test('three that agree over less than 60 s stay dropped', async () => {
    const jumps = [
      createFix(10, 90_000),
      createFix(40, 90_100),
      createFix(69, 90_200),
    ];
    expect(await filterFixes(createFix(0, 0), ...jumps)).toEqual(['0']);
  });

  test('three that disagree stay dropped', async () => {
    const jumps = [
      createFix(10, 90_000),
      createFix(40, 40_000),
      createFix(70, 90_200),
    ];
    expect(await filterFixes(createFix(0, 0), ...jumps)).toEqual(['0']);
  });

  test('a kept fix between them resets the count', async () => {
    const fixes = [
      createFix(0, 0),
      createFix(10, 90_000),
      createFix(40, 90_100),
      createFix(50, 50),
      createFix(70, 90_200),
    ];
    expect(await filterFixes(...fixes)).toEqual(['0', '50']);
  });
});

describe('collapsing', () => {
  test('a stationary fix within 5 m moves only the timestamp', async () => {
    const history = await createRecordedHistory([
      createFix(0, 0),
      createFix(60, 5),
    ]);
    expect(await describeStoredFixes(history)).toEqual(['0-60']);
    expect(await listStoredFixes(history)).toMatchObject([getPosition(0)]);
  });

  test('a slow walk is measured from the stored position', async () => {
    expect(
      await filterFixes(createFix(0, 0), createFix(60, 4), createFix(120, 8)),
    ).toEqual(['0-60', '120']);
  });

  test('a reported speed of 0.5 m/s prevents it', async () => {
    expect(
      await filterFixes(createFix(0, 0), createFix(60, 2, { speedMps: 0.5 })),
    ).toEqual(['0', '60']);
  });

  test('an unmarked gap prevents it', async () => {
    expect(await filterFixes(createFix(0, 0), createFix(601, 0))).toEqual([
      '0',
      '601',
    ]);
  });
});

describe('a rest', () => {
  const createRestFix = overrides =>
    createFix(30_000, 280, { mark: 'rest', ...overrides });

  test('lasts until the departure at walking speed', async () => {
    expect(await filterFixes(createFix(0, 0), createRestFix())).toEqual([
      '0-29800',
      '30000',
    ]);
  });

  test('lasts until the departure at a higher reported speed', async () => {
    expect(
      await filterFixes(createFix(0, 0), createRestFix({ speedMps: 14 })),
    ).toEqual(['0-29980', '30000']);
  });

  test('never moves a timestamp back', async () => {
    expect(await filterFixes(createFix(29_950, 0), createRestFix())).toEqual([
      '29950',
      '30000',
    ]);
  });

  test('passes from a dropped fix to the next kept one', async () => {
    const fixes = [
      createFix(0, 0),
      createRestFix({ accuracyM: 900 }),
      createFix(30_010, 280),
    ];
    expect(await filterFixes(...fixes)).toEqual(['0-29810', '30010']);
  });

  test('passes on from a fix with an impossible time', async () => {
    const fixes = [
      createFix(0, 0),
      createRestFix({ arrivedTs: 0, timestamp: 0 }),
      createFix(30_010, 280),
    ];
    expect(await filterFixes(...fixes)).toEqual(['0-29810', '30010']);
  });
});

describe('a pause', () => {
  test('prevents collapsing', async () => {
    const history = await createRecordedHistory([createFix(0, 0)]);
    await markPause(history);
    await recordFixes(history, [createFix(60, 0)]);
    expect(await describeStoredFixes(history)).toEqual(['0', '|60']);
  });

  test('prevents the jump test', async () => {
    expect(
      await filterFixes(
        createFix(0, 0),
        createFix(10, 90_000, { mark: 'resume' }),
      ),
    ).toEqual(['0', '|10']);
  });

  test('is not cancelled by a duplicate', async () => {
    const history = await createRecordedHistory(createWalkFixes(2));
    await markPause(history);
    await recordFixes(history, createWalkFixes(3));
    expect(await describeStoredFixes(history)).toEqual(['0', '60', '|120']);
  });
});

describe('a late fix', () => {
  test('inside a segment is skipped', async () => {
    expect(await filterFixes(...createWalkFixes(2), createFix(30, 70))).toEqual(
      ['0', '60'],
    );
  });

  test('inside a gap is kept', async () => {
    expect(
      await filterFixes(
        createFix(0, 0),
        createFix(5000, 900),
        createFix(2000, 400),
      ),
    ).toEqual(['0', '2000', '5000']);
  });
});
