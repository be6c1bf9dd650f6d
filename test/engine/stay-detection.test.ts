import { fillMissingStayAddresses } from '@/db/address-spans';
import { getAddressKey } from '@/lib/geo/coordinates';
import { measureDistanceM } from '@/lib/geo/distance';
import { rebuildStays } from '@/location/rebuild-stays';
import { markPause, recordFixes } from '@/location/record-fixes';

import { createFix, getPosition, getWindow } from '../support/fixes';
import { createRecordedHistory } from '../support/history-context';
import { listStays } from '../support/tables';

const detectStays = async (...fixes) =>
  listStays(await createRecordedHistory(fixes));

/** One fix a minute, alternating between two points 30 m apart. */
const createStayFixes = (minutes: number) =>
  Array.from({ length: minutes + 1 }, (_, minute) =>
    createFix(minute * 60, (minute % 2) * 30),
  );

const applyThresholds = (history, radiusM, minMinutes) =>
  rebuildStays({
    ...history,
    getStayThresholds: () => ({ radiusM, minMinutes }),
  });

test('15 minutes within 30 m and a fix 500 m away make one closed stay', async () => {
  expect(
    await detectStays(...createStayFixes(15), createFix(960, 500)),
  ).toMatchObject([{ ...getWindow(0, 900), status: 'closed', fixCount: 16 }]);
});

test('exactly the minimum duration is a stay', async () => {
  expect(await detectStays(...createStayFixes(10))).toHaveLength(1);
});

test('a millisecond less is not a stay', async () => {
  expect(await detectStays(createFix(0, 0), createFix(599.999, 20))).toEqual(
    [],
  );
});

test('the stay that holds the newest fix is open', async () => {
  expect(await detectStays(...createStayFixes(12))).toMatchObject([
    { status: 'open' },
  ]);
});

test('pausing closes the open stay', async () => {
  const history = await createRecordedHistory(createStayFixes(12));
  await markPause(history);
  expect(await listStays(history)).toMatchObject([{ status: 'closed' }]);
});

test('a stay does not reach across a pause', async () => {
  const history = await createRecordedHistory(createStayFixes(12));
  await markPause(history);
  await recordFixes(history, [createFix(30_000, 0)]);
  expect(await listStays(history)).toMatchObject([getWindow(0, 720)]);
});

test.each([
  [86_400, 1],
  [86_401, 0],
])('a gap of %i s at one position gives %i stays', async (gapS, stayCount) => {
  expect(await detectStays(createFix(0, 0), createFix(gapS, 10))).toHaveLength(
    stayCount,
  );
});

test('the approach does not move the centre away from where the time was spent', async () => {
  const approach = [
    createFix(0, -90),
    createFix(20, -60),
    createFix(40, -30),
    createFix(60, 0),
  ];
  const [stay] = await detectStays(
    ...approach,
    createFix(7200, 250, { mark: 'rest' }),
  );
  expect(measureDistanceM(stay, getPosition(0))).toBeLessThan(1);
});

test('a stay on longitude 180 has its centre there', async () => {
  const [stay] = await detectStays(
    createFix(0, 0, { lon: 179.9998 }),
    createFix(600, 0, { lon: -179.9998 }),
  );
  expect(Math.abs(stay.lon)).toBeCloseTo(180, 6);
});

test('the weekday is that of the local start time', async () => {
  const fixes = createStayFixes(10).map(fix => ({
    ...fix,
    utcOffsetMin: -420,
  }));
  expect(await detectStays(...fixes)).toMatchObject([{ weekday: 0 }]);
});

test('a smaller radius applies to past stays', async () => {
  const history = await createRecordedHistory(createStayFixes(15));
  await applyThresholds(history, 25, 10);
  expect(await listStays(history)).toEqual([]);
});

describe('an address looked up during a stay', () => {
  let history;

  beforeEach(async () => {
    history = await createRecordedHistory(createStayFixes(15));
    const [stay] = await listStays(history);
    await history.database.runTransaction(transaction =>
      fillMissingStayAddresses(transaction, getAddressKey(stay), '1 Mill Lane'),
    );
  });

  test('returns with the stay after a rebuild removed it', async () => {
    await applyThresholds(history, 100, 60);
    await applyThresholds(history, 150, 5);
    expect(await listStays(history)).toMatchObject([
      { address: '1 Mill Lane' },
    ]);
  });

  test('is kept by a later part that a rebuild splits off', async () => {
    await recordFixes(history, [
      createFix(960, 60),
      createFix(30_000, 300, { mark: 'rest' }),
    ]);
    await applyThresholds(history, 25, 10);
    expect(await listStays(history)).toMatchObject([
      { address: '1 Mill Lane' },
    ]);
  });
});
