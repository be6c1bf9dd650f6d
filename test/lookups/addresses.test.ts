import { DAY_MS } from '@/lib/time/durations';
import { recordFixes } from '@/location/record-fixes';
import { startAddressBackfill } from '@/lookups/address-backfill';
import { deleteAllData } from '@/runtime/deletion';
import { openRuntime } from '@/runtime/runtime';

import { createVisit, getPosition } from '../support/fixes';
import { createTestServices } from '../support/services';
import { listStays } from '../support/tables';

let runtime;
let reverseGeocode;

const resolveAt = (northM, priority = 'placeDetail') =>
  runtime.addresses.resolveAddress(getPosition(northM), priority);
const getRequestedLatitudes = () =>
  reverseGeocode.mock.calls.map(([lat]) => lat);
const getLatitudes = (...northMs) =>
  northMs.map(northM => getPosition(northM).lat);
const readCacheRows = () =>
  runtime.database.execute('SELECT * FROM address_cache');

beforeEach(async () => {
  jest.useFakeTimers();
  reverseGeocode = jest.fn(async () => ({ address: 'Mill Lane' }));
  const clock = { getTime: () => Date.now(), getTimeZone: () => 'UTC' };
  runtime = await openRuntime(
    createTestServices({ clock, fallbackLookups: { reverseGeocode } }),
  );
});

afterEach(() => jest.useRealTimers());

describe('the resolver', () => {
  test('sends at most one request a second', async () => {
    [0, 100, 200].forEach(northM => resolveAt(northM));
    await jest.advanceTimersByTimeAsync(1999);
    expect(reverseGeocode).toHaveBeenCalledTimes(2);
  });

  test('serves what the owner is looking at before the background', async () => {
    [0, 100].forEach(northM => resolveAt(northM, 'background'));
    await jest.advanceTimersByTimeAsync(10);
    resolveAt(200);
    await jest.advanceTimersByTimeAsync(3000);
    expect(getRequestedLatitudes()).toEqual(getLatitudes(0, 200, 100));
  });

  test('answers from the cache while offline', async () => {
    await resolveAt(0);
    runtime.services.isOnline.setValue(false);
    expect(await resolveAt(2)).toBe('Mill Lane');
  });

  test.each([
    [90 * DAY_MS - 1, 1],
    [90 * DAY_MS, 2],
  ])(
    'a repeat after %i ms makes %i requests in all',
    async (delayMs, requestCount) => {
      await resolveAt(0);
      await jest.advanceTimersByTimeAsync(delayMs);
      await resolveAt(0);
      expect(reverseGeocode).toHaveBeenCalledTimes(requestCount);
    },
  );

  test('caches nothing after a refusal', async () => {
    reverseGeocode.mockRejectedValue(new Error('refused'));
    await expect(resolveAt(0)).rejects.toThrow('refused');
    expect(await readCacheRows()).toEqual([]);
  });

  test('does not cache a reply that arrives after all data was deleted', async () => {
    reverseGeocode.mockImplementation(async () => {
      await deleteAllData(runtime);
      return { address: 'Mill Lane' };
    });
    await resolveAt(0);
    expect(await readCacheRows()).toEqual([]);
  });
});

describe('the backfill', () => {
  async function runBackfill(durationMs: number) {
    const stopBackfill = startAddressBackfill(runtime);
    await jest.advanceTimersByTimeAsync(durationMs);
    stopBackfill();
  }

  beforeEach(() =>
    recordFixes(
      runtime.history,
      [0, 500, 0, 900].map((northM, hour) =>
        createVisit(hour * 3600, hour * 3600 + 900, northM),
      ),
    ),
  );

  test('asks newest first, once for each cache key', async () => {
    await runBackfill(9000);
    expect(getRequestedLatitudes()).toEqual(getLatitudes(900, 0, 500));
  });

  test('gives every stay its address', async () => {
    await runBackfill(9000);
    expect(
      (await listStays(runtime.history)).map(stay => stay.address),
    ).toEqual(Array(4).fill('Mill Lane'));
  });

  test('doubles its delay after each refusal', async () => {
    reverseGeocode.mockRejectedValue(new Error('refused'));
    await runBackfill(14_000);
    expect(reverseGeocode).toHaveBeenCalledTimes(2);
  });

  test('sends nothing while the app is in the background', async () => {
    runtime.services.isForeground.setValue(false);
    await runBackfill(9000);
    expect(reverseGeocode).not.toHaveBeenCalled();
  });
});
