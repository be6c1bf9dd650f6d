import type {
  BackgroundGeolocation,
  Logger,
} from 'react-native-background-geolocation';

import { SECOND_MS } from '@/lib/time/durations';
import {
  type PositionSource,
  SAMPLING_INTERVALS_S,
  type SamplingMode,
} from '@/services/position-source';

import { buildGeolocationConfig, type ConfigLibraries } from './config';
import {
  type PermissionLibraries,
  readPermissions,
  showPermissionPrompts,
} from './permissions';
import { createPositionQueue, type QueueLibraries } from './queue';

export type GeolocationLibraries = ConfigLibraries &
  PermissionLibraries &
  QueueLibraries & {
    geolocation: Pick<
      BackgroundGeolocation,
      | 'changePace'
      | 'getCurrentPosition'
      | 'getState'
      | 'onLocation'
      | 'onMotionChange'
      | 'onProviderChange'
      | 'ready'
      | 'start'
      | 'stop'
    > & { logger: Pick<Logger, 'destroyLog'> };
  };

type PhonePositionSource = PositionSource & {
  /**
   * Calls the library's `ready`, which it needs whenever the root component
   * mounts. A headless task must not call it: Android would then withhold every
   * event from the reopened app.
   */
  initialize(): void;
};

const POSITION_TIMEOUT_S = 15;

export function createPhonePositionSource(
  libraries: GeolocationLibraries,
): PhonePositionSource {
  const { geolocation, platform } = libraries;
  const queue = createPositionQueue(libraries);
  /** Null in a headless task, where the library runs on its persisted config. */
  let initialization: Promise<unknown> | null = null;
  /** The densest mode until startTracking names one, so that nothing is thinned too far. */
  let samplingMode: SamplingMode = 'precise';
  let appliedConfigJson: string | null = null;

  /** Returns the permissions that the config was built for. */
  async function applyConfig(method: 'ready' | 'setConfig') {
    const permissions = await readPermissions(libraries);
    const config = buildGeolocationConfig(libraries, samplingMode, permissions);
    const configJson = JSON.stringify(config);
    if (method === 'ready' || configJson !== appliedConfigJson) {
      await geolocation[method](config);
      appliedConfigJson = configJson;
    }
    return permissions;
  }

  return {
    initialize() {
      initialization = applyConfig('ready');
    },

    async getStatus() {
      await initialization;
      const { permission, isPrecise } = await readPermissions(libraries);
      const { enabled, isMoving } = await geolocation.getState();
      return { permission, isPrecise, isAtRest: enabled && !isMoving };
    },

    async requestPermission(level) {
      await initialization;
      await showPermissionPrompts(libraries, level);
      appliedConfigJson = null;
      await applyConfig('setConfig');
    },

    async startTracking(requestedMode) {
      if (!initialization) {
        return;
      }
      await initialization;
      samplingMode = requestedMode;
      const { permission } = await applyConfig('setConfig');
      const { enabled, isMoving } = await geolocation.getState();
      if (!enabled) {
        await queue.resetMotionState();
        await geolocation.start();
      }
      // The library starts at rest, and would miss the first 200 m. With
      // foreground permission it cannot wake from any rest by itself.
      if (!enabled || (permission === 'foreground' && !isMoving)) {
        await geolocation.changePace(true);
      }
    },

    async stopTracking() {
      await initialization;
      if ((await geolocation.getState()).enabled) {
        await geolocation.stop();
      }
    },

    async requestPosition() {
      try {
        await initialization;
        const { enabled } = await geolocation.getState();
        const { coords } = await geolocation.getCurrentPosition({
          persist: enabled,
          timeout: POSITION_TIMEOUT_S,
        });
        return { lat: coords.latitude, lon: coords.longitude };
      } catch {
        return null;
      }
    },

    readQueue(limit) {
      // Android applies the interval itself.
      const minIntervalS =
        platform.OS === 'ios' ? SAMPLING_INTERVALS_S[samplingMode] : 0;
      return queue.readBatch(limit, minIntervalS * SECOND_MS);
    },

    removeFromQueue: queue.removeBatch,

    async deleteStoredData() {
      await queue.removeAll();
      await geolocation.logger.destroyLog();
    },

    subscribe(listener) {
      const subscriptions = [
        geolocation.onLocation(
          location => {
            if (!location.sample) {
              listener();
            }
          },
          // Without this handler the library passes errors to the one above.
          () => undefined,
        ),
        geolocation.onMotionChange(() => listener()),
        geolocation.onProviderChange(() => listener()),
      ];
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}
