import type {
  BackgroundGeolocation,
  Location,
} from 'react-native-background-geolocation';

import type { QueuedPosition } from '@/services/position-source';
import type { KeyValueStorage } from '@/services/services';

export type QueueLibraries = {
  geolocation: Pick<
    BackgroundGeolocation,
    'destroyLocation' | 'destroyLocations' | 'getLocations'
  >;
  storage: KeyValueStorage;
};

/** Whether the last position removed from the queue was stationary. It must outlive the process. */
const REST_STORAGE_KEY = 'was-at-rest';

/** The library reports an unknown speed or accuracy as -1, or omits it. */
function parseMeasurement(value: number | undefined): number | null {
  return value === undefined || value < 0 ? null : value;
}

function parseLocation(location: Location, wasAtRest: boolean): QueuedPosition {
  const { latitude, longitude, accuracy, speed, altitude } = location.coords;
  return {
    id: location.uuid,
    lat: latitude,
    lon: longitude,
    timestamp: new Date(location.timestamp).getTime(),
    accuracyM: parseMeasurement(accuracy),
    speedMps: parseMeasurement(speed),
    altitudeM: altitude ?? null,
    mark: wasAtRest ? 'rest' : null,
  };
}

/** The library's persistent queue, with the first position after each rest marked. */
export function createPositionQueue({ geolocation, storage }: QueueLibraries) {
  /** The stationary positions of the batch last read. */
  const stationaryIds = new Set<string>();
  let lastRemovedTs = 0;

  async function readRestFlag() {
    return (await storage.getItem(REST_STORAGE_KEY)) === 'true';
  }

  async function writeRestFlag(wasAtRest: boolean) {
    if (wasAtRest !== (await readRestFlag())) {
      await storage.setItem(REST_STORAGE_KEY, String(wasAtRest));
    }
  }

  /** Destroys samples, and moving locations less than minIntervalMs after the previous one. */
  async function thinLocations(locations: Location[], minIntervalMs: number) {
    const positions: QueuedPosition[] = [];
    let wasAtRest = await readRestFlag();
    let previousTs = lastRemovedTs;
    for (const location of locations) {
      const position = parseLocation(location, wasAtRest);
      const isTooSoon =
        Math.abs(position.timestamp - previousTs) < minIntervalMs;
      if (location.sample || (isTooSoon && location.is_moving && !wasAtRest)) {
        await geolocation.destroyLocation(location.uuid);
        continue;
      }
      positions.push(position);
      previousTs = position.timestamp;
      wasAtRest = !location.is_moving;
      if (wasAtRest) {
        stationaryIds.add(position.id);
      }
    }
    return positions;
  }

  async function readBatch(
    limit: number,
    minIntervalMs: number,
  ): Promise<QueuedPosition[]> {
    stationaryIds.clear();
    // Typed as Object[] because a locationTemplate, which the app does not set, can reshape them.
    const locations = (await geolocation.getLocations({ limit })) as Location[];
    if (locations.length === 0) {
      return [];
    }
    const positions = await thinLocations(locations, minIntervalMs);
    return positions.length > 0 ? positions : readBatch(limit, minIntervalMs);
  }

  async function removeBatch(positions: QueuedPosition[]) {
    const lastPosition = positions.at(-1);
    if (!lastPosition) {
      return;
    }
    // Written first: a crash then repeats only committed positions, whose marks are ignored.
    await writeRestFlag(stationaryIds.has(lastPosition.id));
    lastRemovedTs = lastPosition.timestamp;
    for (const { id } of positions) {
      await geolocation.destroyLocation(id);
    }
  }

  return {
    readBatch,
    removeBatch,
    clearRestFlag: () => writeRestFlag(false),
    async removeAll() {
      await geolocation.destroyLocations();
      await writeRestFlag(false);
    },
  };
}
