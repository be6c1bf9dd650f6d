import type { PermissionsAndroid, Platform } from 'react-native';
import type { BackgroundGeolocation } from 'react-native-background-geolocation';

import type {
  PermissionLevel,
  PositionSourceStatus,
} from '@/services/position-source';

export type PermissionLibraries = {
  geolocation: Pick<
    BackgroundGeolocation,
    | 'AccuracyAuthorization'
    | 'AuthorizationStatus'
    | 'Permission'
    | 'getProviderState'
    | 'requestPermission'
    | 'setConfig'
  >;
  permissionsAndroid: Pick<PermissionsAndroid, 'check' | 'request'>;
  platform: Pick<Platform, 'OS' | 'Version'>;
};

export type GrantedPermissions = Omit<PositionSourceStatus, 'isAtRest'> & {
  canUseMotion: boolean;
};

const ANDROID_10_API_LEVEL = 29;
const ANDROID_13_API_LEVEL = 33;

async function readAndroidPermissions({
  permissionsAndroid,
  platform,
}: PermissionLibraries): Promise<GrantedPermissions> {
  const [isPrecise, hasBackground, hasMotion] = await Promise.all([
    permissionsAndroid.check('android.permission.ACCESS_FINE_LOCATION'),
    permissionsAndroid.check('android.permission.ACCESS_BACKGROUND_LOCATION'),
    permissionsAndroid.check('android.permission.ACTIVITY_RECOGNITION'),
  ]);
  // Background location and motion became separate permissions in Android 10.
  const areBothImplied = Number(platform.Version) < ANDROID_10_API_LEVEL;
  return {
    permission: hasBackground || areBothImplied ? 'background' : 'foreground',
    isPrecise,
    canUseMotion: hasMotion || areBothImplied,
  };
}

export async function readPermissions(
  libraries: PermissionLibraries,
): Promise<GrantedPermissions> {
  const { geolocation, platform } = libraries;
  const { Always, NotDetermined, WhenInUse } = geolocation.AuthorizationStatus;
  const { enabled, status, accuracyAuthorization } =
    await geolocation.getProviderState();

  if (!enabled || (status !== Always && status !== WhenInUse)) {
    const permission = status === NotDetermined ? 'undetermined' : 'denied';
    return { permission, isPrecise: true, canUseMotion: false };
  }
  // On Android the library reports full accuracy whatever the owner granted.
  if (platform.OS === 'android') {
    return readAndroidPermissions(libraries);
  }
  return {
    permission: status === Always ? 'background' : 'foreground',
    isPrecise: accuracyAuthorization === geolocation.AccuracyAuthorization.Full,
    // iOS asks only once, so the library may always try.
    canUseMotion: true,
  };
}

/** The library rejects a denied request with a bare AuthorizationStatus number. */
function ignoreDenial(error: unknown) {
  if (typeof error !== 'number') {
    throw error;
  }
}

/** Changes the library's config, which the caller must then restore. */
export async function showPermissionPrompts(
  { geolocation, permissionsAndroid, platform }: PermissionLibraries,
  level: PermissionLevel,
): Promise<void> {
  const { Location, Motion } = geolocation.Permission;
  await geolocation.setConfig({
    geolocation: {
      locationAuthorizationRequest:
        level === 'background' ? 'Always' : 'WhenInUse',
    },
  });
  await geolocation.requestPermission(Location).catch(ignoreDenial);
  if (level === 'foreground') {
    return;
  }
  // Without motion sensing, a phone at rest wakes several hundred metres late.
  await geolocation.setConfig({
    activity: { disableMotionActivityUpdates: false },
  });
  await geolocation.requestPermission(Motion).catch(ignoreDenial);
  if (
    platform.OS === 'android' &&
    Number(platform.Version) >= ANDROID_13_API_LEVEL
  ) {
    await permissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }
}
