// Plays the documented behaviour of react-native-background-geolocation. Its
// queue, config and state are native, so they outlive the app's process.
import * as types from '@transistorsoft/background-geolocation-types';
import type {
  Config,
  Coords,
  Location,
  ProviderChangeEvent,
  State,
} from 'react-native-background-geolocation';

import { METRES_PER_DEGREE } from '@/lib/geo/distance';
import type { GeolocationLibraries } from '@/services/phone/geolocation/position-source';

const { Always, Denied, WhenInUse } = types.AuthorizationStatus;
const TIMEOUT_ERROR_CODE = 408;
let locationCount = 0;

export type LocationOverrides = Partial<Omit<Location, 'coords'>> & {
  coords?: Partial<Coords>;
};

/** A moving location, northM metres north of a fixed origin. */
export function createLocation(
  timestamp: number,
  northM: number,
  overrides: LocationOverrides = {},
): Location {
  return {
    uuid: `location-${++locationCount}`,
    timestamp: new Date(timestamp).toISOString(),
    recorded_at: new Date(timestamp + (overrides.age ?? 0)).toISOString(),
    age: 0,
    odometer: 0,
    odometer_error: 0,
    is_moving: true,
    battery: { is_charging: false, level: 0.8 },
    activity: { type: 'walking', confidence: 100 },
    ...overrides,
    coords: {
      latitude: 48 + northM / METRES_PER_DEGREE,
      longitude: 11,
      accuracy: 10,
      speed: -1,
      ...overrides.coords,
    },
  };
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function createGeolocationStandIn() {
  const state: State = {
    enabled: false,
    isMoving: false,
    schedulerEnabled: false,
    trackingMode: types.TrackingMode.Location,
    odometer: 0,
    odometerError: 0,
    didLaunchInBackground: false,
    didDeviceReboot: false,
  };
  const provider: ProviderChangeEvent = {
    enabled: true,
    gps: true,
    network: true,
    status: Always,
    accuracyAuthorization: types.AccuracyAuthorization.Full,
  };
  const locationListeners = new Set<(location: Location) => void>();
  const providerListeners = new Set<(event: ProviderChangeEvent) => void>();

  const native = {
    state,
    provider,
    config: {} as Config,
    queue: [] as Location[],
    isReady: false,
    /** What getCurrentPosition measures. Null makes it time out. */
    currentLocation: null as Location | null,
    /** The most that the owner grants when prompted. */
    promptAnswer: Always as types.AuthorizationStatus,
  };

  /** Samples reach listeners but are not persisted. Events flow only after `ready`. */
  function recordLocation(location: Location) {
    if (!location.sample) {
      native.queue.push(location);
      state.isMoving = location.is_moving;
    }
    if (native.isReady) {
      locationListeners.forEach(listener => listener(location));
    }
  }

  async function updateState(changes: Partial<State> = {}) {
    return { ...Object.assign(state, changes) };
  }

  const library: GeolocationLibraries['geolocation'] = {
    ...types,
    logger: { destroyLog: jest.fn(async () => undefined) },
    ready(config) {
      Object.assign(native, { config, isReady: true });
      return updateState();
    },
    setConfig(changes) {
      const geolocation = {
        ...native.config.geolocation,
        ...changes.geolocation,
      };
      native.config = { ...native.config, ...changes, geolocation };
      return updateState();
    },
    start: () => updateState({ enabled: true, isMoving: false }),
    stop: () => updateState({ enabled: false, isMoving: false }),
    changePace: isMoving => updateState({ isMoving }),
    getState: updateState,
    getProviderState: async () => ({ ...provider }),
    async requestPermission(permission) {
      if (permission === types.Permission.Location) {
        const isAlwaysOffered =
          native.config.geolocation?.locationAuthorizationRequest === 'Always';
        provider.status =
          native.promptAnswer === Always && !isAlwaysOffered
            ? WhenInUse
            : native.promptAnswer;
      }
      return native.promptAnswer === Denied
        ? Promise.reject(Denied)
        : native.promptAnswer;
    },
    async getCurrentPosition({ persist } = {}) {
      if (!native.currentLocation) {
        return Promise.reject(TIMEOUT_ERROR_CODE);
      }
      if (persist) {
        recordLocation(native.currentLocation);
      }
      return native.currentLocation;
    },
    getLocations: async ({ limit } = {}) => native.queue.slice(0, limit),
    async destroyLocation(uuid) {
      native.queue = native.queue.filter(location => location.uuid !== uuid);
      return true;
    },
    async destroyLocations() {
      native.queue = [];
      return true;
    },
    onLocation: listener => addListener(locationListeners, listener),
    onProviderChange: listener => addListener(providerListeners, listener),
    // A motion change also reaches onLocation.
    onMotionChange: listener => addListener(new Set(), listener),
  };

  return {
    library,
    native,
    recordLocation,
    changeProvider(changes: Partial<ProviderChangeEvent>) {
      Object.assign(provider, changes);
      providerListeners.forEach(listener => listener(provider));
    },
    /** Discards what belongs to the JavaScript process. */
    disconnectProcess() {
      native.isReady = false;
      locationListeners.clear();
      providerListeners.clear();
    },
  };
}
