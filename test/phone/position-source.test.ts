import {
  AccuracyAuthorization,
  AuthorizationStatus,
} from '@transistorsoft/background-geolocation-types';
import type { Permission } from 'react-native';

import {
  createPhonePositionSource,
  type GeolocationLibraries,
} from '@/services/phone/geolocation/position-source';

import {
  createGeolocationStandIn,
  createLocation,
} from './stand-ins/geolocation';
import { createStorageStandIn } from './stand-ins/key-value-storage';

const START_TS = Date.UTC(2026, 5, 1);
const IOS = { OS: 'ios', Version: '18.0' } as const;
const ANDROID_9 = { OS: 'android', Version: 28 } as const;
const ANDROID_14 = { OS: 'android', Version: 34 } as const;
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const BACKGROUND_LOCATION = 'android.permission.ACCESS_BACKGROUND_LOCATION';

function createSource(
  platform: GeolocationLibraries['platform'],
  androidGrants: Permission[] = [FINE_LOCATION, BACKGROUND_LOCATION],
) {
  const { library, native } = createGeolocationStandIn();
  const request = jest.fn();
  const source = createPhonePositionSource({
    geolocation: library,
    storage: createStorageStandIn(),
    platform,
    permissionsAndroid: {
      check: async permission => androidGrants.includes(permission),
      request,
    },
  });
  source.initialize();
  return { source, native, request };
}

describe('config', () => {
  test.each([
    ['batterySaver', 60_000],
    ['balanced', 15_000],
    ['precise', 5000],
  ] as const)(
    'on Android, %s samples every %d ms',
    async (mode, intervalMs) => {
      const { source, native } = createSource(ANDROID_14);
      await source.startTracking(mode);

      expect(native.config.geolocation).toMatchObject({
        distanceFilter: 0,
        locationUpdateInterval: intervalMs,
        fastestLocationUpdateInterval: intervalMs,
      });
    },
  );

  test('applies a new sampling mode while tracking', async () => {
    const { source, native } = createSource(IOS);
    await source.startTracking('precise');
    await source.startTracking('batterySaver');

    expect(native.config.geolocation?.distanceFilter).toBe(50);
  });

  test('keeps recording after termination and reboot', async () => {
    const { source, native } = createSource(ANDROID_14);
    await source.startTracking('balanced');

    expect(native.config.app).toMatchObject({
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
  });

  test('keeps queued positions for over a year', async () => {
    const { source, native } = createSource(IOS);
    await source.startTracking('balanced');

    expect(native.config.persistence?.maxDaysToPersist).toBeGreaterThan(365);
  });

  test('names no server', async () => {
    const { source, native } = createSource(IOS);
    await source.startTracking('balanced');

    expect(Object.keys(native.config).sort()).toEqual([
      'activity',
      'app',
      'geolocation',
      'logger',
      'persistence',
    ]);
  });

  test('stops requiring background permission once the owner declines it', async () => {
    const { source, native } = createSource(IOS);
    native.promptAnswer = AuthorizationStatus.WhenInUse;
    await source.requestPermission('background');

    expect(native.config.geolocation?.locationAuthorizationRequest).toBe(
      'WhenInUse',
    );
  });
});

describe('permissions', () => {
  test('reports reduced accuracy on iOS', async () => {
    const { source, native } = createSource(IOS);
    native.provider.accuracyAuthorization = AccuracyAuthorization.Reduced;

    expect(await source.getStatus()).toMatchObject({ isPrecise: false });
  });

  test('reports approximate location on Android, where the library does not', async () => {
    const { source } = createSource(ANDROID_14, [BACKGROUND_LOCATION]);

    expect(await source.getStatus()).toMatchObject({ isPrecise: false });
  });

  test.each([
    [ANDROID_9, 'background'],
    [ANDROID_14, 'foreground'],
  ])(
    'on %j, fine location alone is %s permission',
    async (platform, permission) => {
      const { source } = createSource(platform, [FINE_LOCATION]);

      expect(await source.getStatus()).toMatchObject({ permission });
    },
  );

  test('asks Android to allow the recording notification', async () => {
    const { source, request } = createSource(ANDROID_14);
    await source.requestPermission('background');

    expect(request).toHaveBeenCalledWith(
      'android.permission.POST_NOTIFICATIONS',
    );
  });
});

describe('queue', () => {
  async function drainSeconds(platform: GeolocationLibraries['platform']) {
    const { source, native } = createSource(platform);
    await source.startTracking('balanced');
    native.queue = [0, 5, 10, 14, 15, 20, 30].map(second =>
      createLocation(START_TS + second * 1000, second * 20),
    );
    const seconds: number[] = [];
    let batch = await source.readQueue(2);
    while (batch.length > 0) {
      seconds.push(
        ...batch.map(({ timestamp }) => (timestamp - START_TS) / 1000),
      );
      await source.removeFromQueue(batch);
      batch = await source.readQueue(2);
    }
    return seconds;
  }

  test('thins positions to the sampling interval on iOS', async () => {
    expect(await drainSeconds(IOS)).toEqual([0, 15, 30]);
  });

  test('keeps every position on Android', async () => {
    expect(await drainSeconds(ANDROID_14)).toEqual([0, 5, 10, 14, 15, 20, 30]);
  });

  test('never thins the start or the end of a rest', async () => {
    const { source, native } = createSource(IOS);
    await source.startTracking('batterySaver');
    native.queue = [
      createLocation(START_TS, 0),
      createLocation(START_TS + 1000, 0, { is_moving: false }),
      createLocation(START_TS + 2000, 0),
    ];

    expect(await source.readQueue(10)).toMatchObject([
      { mark: null },
      { mark: null },
      { mark: 'rest' },
    ]);
  });

  test('reads unknown measurements as null', async () => {
    const { source, native } = createSource(IOS);
    native.queue = [
      createLocation(START_TS, 0, { coords: { accuracy: -1, speed: -1 } }),
    ];

    expect(await source.readQueue(1)).toMatchObject([
      { accuracyM: null, speedMps: null, altitudeM: null },
    ]);
  });
});
