import { saveAddressSpan } from '@/db/address-spans';
import { saveNamedPlace } from '@/db/places';
import { insertSavedRoute } from '@/db/saved-routes';
import { METRES_PER_DEGREE } from '@/lib/geo/distance';
import { DAY_MS, MINUTE_MS } from '@/lib/time/durations';
import type { IncomingFix } from '@/lib/tracks/fix';
import { markPause, recordFixes } from '@/location/record-fixes';

import type { NodeHistory } from '../../../dev/node/history';
import { createFix } from '../../support/fixes';
import { openTestHistory, writeBackupText } from './history';

/** 12:00 in Madrid. */
export const START_TS = Date.parse('2024-06-15T10:00:00Z');
/** West of Greenwich and ahead of UTC, so a lost sign or zone shows. */
export const MADRID = { lat: 40.42, lon: -3.7 };

export function createPoint(
  timestamp: number,
  northM: number,
  overrides: Partial<IncomingFix> = {},
): IncomingFix {
  return createFix(0, 0, {
    arrivedTs: timestamp,
    timestamp,
    lat: MADRID.lat + northM / METRES_PER_DEGREE,
    lon: MADRID.lon,
    utcOffsetMin: 120,
    ...overrides,
  });
}

/** Points 100 m and one minute apart. */
export function createWalk(
  startTs = START_TS,
  pointCount = 20,
  startNorthM = 0,
) {
  return Array.from({ length: pointCount }, (_, index) =>
    createPoint(startTs + index * MINUTE_MS, startNorthM + index * 100),
  );
}

export function wrapInGpx(...segments: string[]) {
  const track = segments.map(points => `<trkseg>${points}</trkseg>`).join('\n');
  return `<?xml version="1.0"?>\n<gpx version="1.1">\n<trk>${track}</trk>\n</gpx>\n`;
}

export function formatGpxPoints(points: IncomingFix[]) {
  const lines = points.map(
    ({ lat, lon, timestamp }) =>
      `<trkpt lat="${lat}" lon="${lon}"><time>${new Date(timestamp).toISOString()}</time></trkpt>`,
  );
  return lines.join('\n');
}

export function createGpx(...segments: IncomingFix[][]) {
  return wrapInGpx(...segments.map(formatGpxPoints));
}

export function createRecords(points: IncomingFix[]) {
  const locations = points.map(point => ({
    latitudeE7: Math.round(point.lat * 1e7),
    longitudeE7: Math.round(point.lon * 1e7),
    accuracy: point.accuracyM,
    timestamp: new Date(point.timestamp).toISOString(),
  }));
  return { locations };
}

/** Records a stay with an address and a named place, then a walk saved as a route. */
export async function recordDay(history: NodeHistory, dayIndex: number) {
  const startTs = START_TS + dayIndex * DAY_MS;
  const northM = dayIndex * 5000;
  const stay = [-18, -9].map(minutes =>
    createPoint(startTs + minutes * MINUTE_MS, northM, {
      altitudeM: -12.25,
      source: 'fg',
    }),
  );
  const { lat, lon, arrivedTs } = stay[0]!;
  await recordFixes(history, [...stay, ...createWalk(startTs, 5, northM)]);
  await markPause(history);
  await history.database.runTransaction(async transaction => {
    await saveAddressSpan(transaction, {
      startTs: arrivedTs,
      endTs: startTs,
      lat,
      lon,
      address: `Calle de Alcalá ${dayIndex}`,
      importId: null,
    });
    await saveNamedPlace(transaction, {
      name: `家 ${dayIndex}`,
      lat,
      lon,
      radiusM: 100,
    });
    await insertSavedRoute(transaction, {
      name: `"Walk" ${dayIndex} 🚶`,
      window: { startTs, endTs: startTs + 4 * MINUTE_MS },
      nowTs: startTs + DAY_MS,
    });
  });
}

/** Another phone's backup: the days before and after START_TS, and two changed settings. */
export async function createForeignBackup() {
  const history = await openTestHistory();
  await history.settings.updateState({ units: 'mi', stayMinMinutes: 30 });
  await recordDay(history, -1);
  await recordDay(history, 1);
  return writeBackupText(history);
}
