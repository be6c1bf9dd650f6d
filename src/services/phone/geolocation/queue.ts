import type {
  BackgroundGeolocation,
  Location,
} from 'react-native-background-geolocation';

import { MINUTE_MS } from '@/lib/time/durations';
import type { QueuedPosition } from '@/services/position-source';
import type { KeyValueStorage } from '@/services/services';

export type QueueLibraries = {
  geolocation: Pick<
    BackgroundGeolocation,
    'destroyLocation' | 'destroyLocations' | 'getLocations'
  >;
  storage: KeyValueStorage;
};

/** `starting` lasts from the start of tracking until its first current location. */
type MotionState = 'starting' | 'moving' | 'resting';

/** The MotionState after the last position removed. A rest must outlive the process. */
const MOTION_STORAGE_KEY = 'motion-state';

/** While GPS warms up, the library can record the last known location, however old. */
function isCachedLocation(location: Location): boolean {
  return location.age > MINUTE_MS;
}

function getNextMotionState(
  state: MotionState,
  location: Location,
): MotionState {
  // A cached location is usually a duplicate, whose mark would be lost.
  const isStillResting = state === 'resting' && isCachedLocation(location);
  return location.is_moving && !isStillResting ? 'moving' : 'resting';
}

/** The library reports an unknown speed or accuracy as -1, or omits it. */
function parseMeasurement(value: number | undefined): number | null {
  return value === undefined || value < 0 ? null : value;
}

function parseLocation(location: Location, state: MotionState): QueuedPosition {
  const { latitude, longitude, accuracy, speed, altitude } = location.coords;
  return {
    id: location.uuid,
    lat: latitude,
    lon: longitude,
    timestamp: new Date(location.timestamp).getTime(),
    accuracyM: parseMeasurement(accuracy),
    speedMps: parseMeasurement(speed),
    altitudeM: altitude ?? null,
    mark: state === 'resting' ? 'rest' : null,
  };
}

/** The library's persistent queue, with the first position after each rest marked. */
export function createPositionQueue({ geolocation, storage }: QueueLibraries) {
  /** The state after each position of the batch last read. */
  const statesById = new Map<string, MotionState>();
  let lastRemovedTs = 0;

  async function readMotionState(): Promise<MotionState> {
    const state = await storage.getItem(MOTION_STORAGE_KEY);
    return state === 'moving' || state === 'resting' ? state : 'starting';
  }

  async function writeMotionState(state: MotionState) {
    if (state !== (await readMotionState())) {
      await storage.setItem(MOTION_STORAGE_KEY, state);
    }
  }

  /** Destroys the locations that it does not return. */
  async function selectPositions(locations: Location[], minIntervalMs: number) {
    const positions: QueuedPosition[] = [];
    let state = await readMotionState();
    let previousTs = lastRemovedTs;
    for (const location of locations) {
      const position = parseLocation(location, state);
      const isBelowMinInterval =
        state === 'moving' &&
        location.is_moving &&
        Math.abs(position.timestamp - previousTs) < minIntervalMs;
      const predatesTracking =
        state === 'starting' && isCachedLocation(location);
      if (location.sample || isBelowMinInterval || predatesTracking) {
        await geolocation.destroyLocation(location.uuid);
        continue;
      }
      state = getNextMotionState(state, location);
      statesById.set(position.id, state);
      previousTs = position.timestamp;
      positions.push(position);
    }
    return positions;
  }

  async function readBatch(
    limit: number,
    minIntervalMs: number,
  ): Promise<QueuedPosition[]> {
    statesById.clear();
    // Typed as Object[] because a locationTemplate, which the app does not set, can reshape them.
    const locations = (await geolocation.getLocations({ limit })) as Location[];
    if (locations.length === 0) {
      return [];
    }
    const positions = await selectPositions(locations, minIntervalMs);
    return positions.length > 0 ? positions : readBatch(limit, minIntervalMs);
  }

  async function removeBatch(positions: QueuedPosition[]) {
    const lastPosition = positions.at(-1);
    const state = lastPosition && statesById.get(lastPosition.id);
    if (state) {
      // Written first: a crash then repeats only committed positions, whose marks are ignored.
      await writeMotionState(state);
      lastRemovedTs = lastPosition.timestamp;
    }
    for (const { id } of positions) {
      await geolocation.destroyLocation(id);
    }
  }

  return {
    readBatch,
    removeBatch,
    resetMotionState: () => writeMotionState('starting'),
    async removeAll() {
      await geolocation.destroyLocations();
      await writeMotionState('starting');
    },
  };
}
