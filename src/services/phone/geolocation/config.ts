import type { Platform } from 'react-native';
import type {
  BackgroundGeolocation,
  Config,
} from 'react-native-background-geolocation';

import { system } from '@/i18n/en/system';
import { SECOND_MS } from '@/lib/time/durations';
import {
  SAMPLING_INTERVALS_S,
  type SamplingMode,
} from '@/services/position-source';

import type { GrantedPermissions } from './permissions';

export type ConfigLibraries = {
  geolocation: Pick<
    BackgroundGeolocation,
    'DesiredAccuracy' | 'LocationFilterPolicy' | 'LogLevel' | 'PersistMode'
  >;
  platform: Pick<Platform, 'OS'>;
};

/** iOS samples by distance alone. Each is a little less than a walker covers in one interval. */
const IOS_DISTANCE_FILTERS_M: Record<SamplingMode, number> = {
  batterySaver: 50,
  balanced: 15,
  precise: 5,
};

/** The library's default discards a queued position after one day. */
const QUEUE_RETENTION_DAYS = 3650;

/** Sets no `http.url`, so the library uploads nothing. */
export function buildGeolocationConfig(
  { geolocation, platform }: ConfigLibraries,
  samplingMode: SamplingMode,
  { permission, canUseMotion }: GrantedPermissions,
): Config {
  const intervalMs = SAMPLING_INTERVALS_S[samplingMode] * SECOND_MS;
  const hasBackgroundPermission = permission === 'background';
  return {
    geolocation: {
      desiredAccuracy: geolocation.DesiredAccuracy.High,
      // Android ignores the intervals unless distanceFilter is 0.
      distanceFilter:
        platform.OS === 'ios' ? IOS_DISTANCE_FILTERS_M[samplingMode] : 0,
      disableElasticity: true,
      locationUpdateInterval: intervalMs,
      fastestLocationUpdateInterval: intervalMs,
      // The app's own rules filter and collapse fixes.
      allowIdenticalLocations: true,
      filter: {
        policy: geolocation.LocationFilterPolicy.PassThrough,
        trackingAccuracyThreshold: 0,
      },
      // The library prompts for whatever its config needs, so it needs only what is granted.
      locationAuthorizationRequest: hasBackgroundPermission
        ? 'Always'
        : 'WhenInUse',
      disableLocationAuthorizationAlert: true,
    },
    activity: { disableMotionActivityUpdates: !canUseMotion },
    app: {
      stopOnTerminate: !hasBackgroundPermission,
      startOnBoot: hasBackgroundPermission,
      enableHeadless: true,
      notification: {
        ...system.notification,
        smallIcon: 'drawable/ic_notification',
      },
      backgroundPermissionRationale: system.backgroundPermissionRationale,
    },
    persistence: {
      persistMode: geolocation.PersistMode.Location,
      maxDaysToPersist: QUEUE_RETENTION_DAYS,
      locationsOrderDirection: 'ASC',
      disableProviderChangeRecord: true,
    },
    // The library's log contains coordinates.
    logger: { logLevel: geolocation.LogLevel.Off },
  };
}
