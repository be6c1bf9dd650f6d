// The backup file's schema, shared by its reader and writer. See docs/files.md.
import { z } from 'zod';

import { validateName } from '@/lib/text';
import { UNBOUNDED_WINDOW } from '@/lib/time/time-window';
import type { IncomingFix, StoredFix } from '@/lib/tracks/fix';
import { settingsSchema } from '@/stores/settings';

import { toArray } from './values/json-values';
import { parseNumber } from './values/numbers';
import { isValidUtcOffset } from './values/times';

export const BACKUP_SIGNATURE = { format: 'yesterway-backup', version: 1 };

/** Service addresses decide where coordinates are sent, so no file may set them. */
export const portableSettingsSchema = settingsSchema.pick({
  samplingMode: true,
  stayRadiusM: true,
  stayMinMinutes: true,
  units: true,
});

const nameSchema = z
  .string()
  .trim()
  .refine(name => validateName(name) === null);
const timestampSchema = z.int().min(0).max(UNBOUNDED_WINDOW.endTs);
const windowShape = { startTs: timestampSchema, endTs: timestampSchema };
const coordinatesShape = {
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
};

export const namedPlaceSchema = z.object({
  name: nameSchema,
  ...coordinatesShape,
  radiusM: z.number().positive(),
});

export const savedRouteSchema = z
  .object({
    name: nameSchema,
    ...windowShape,
    distanceM: z.number().min(0),
    movingS: z.int().min(0),
    elapsedS: z.int().min(0),
    fixCount: z.int().min(0),
    isHistoryRemoved: z.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(route => route.startTs <= route.endTs);

export const addressSpanSchema = z
  .object({ ...windowShape, ...coordinatesShape, address: z.string().min(1) })
  .refine(span => span.startTs < span.endTs);

export type BackupContents = {
  settings: Partial<z.infer<typeof portableSettingsSchema>>;
  namedPlaces: z.infer<typeof namedPlaceSchema>[];
  savedRoutes: z.infer<typeof savedRouteSchema>[];
  addressSpans: z.infer<typeof addressSpanSchema>[];
};

export function encodeBackupFix(fix: StoredFix) {
  return [
    fix.arrivedTs,
    fix.timestamp - fix.arrivedTs,
    fix.lat,
    fix.lon,
    fix.utcOffsetMin,
    fix.startsSegment ? 1 : 0,
    fix.accuracyM,
    fix.speedMps,
    fix.altitudeM,
    fix.source,
  ];
}

/** Null if value is not a fix. The sink checks the ranges of its time and position. */
export function decodeBackupFix(value: unknown): IncomingFix | null {
  const fields = toArray(value);
  const arrivedTs = parseNumber(fields[0]) ?? NaN;
  const durationMs = parseNumber(fields[1]) ?? NaN;
  const utcOffsetMin = parseNumber(fields[4]);
  const isValid =
    Number.isInteger(arrivedTs) &&
    Number.isInteger(durationMs) &&
    durationMs >= 0 &&
    isValidUtcOffset(utcOffsetMin);
  if (!isValid) {
    return null;
  }
  return {
    kind: 'restored',
    arrivedTs,
    timestamp: arrivedTs + durationMs,
    lat: parseNumber(fields[2]) ?? NaN,
    lon: parseNumber(fields[3]) ?? NaN,
    utcOffsetMin,
    mark: parseNumber(fields[5]) === 1 ? 'resume' : null,
    accuracyM: parseNumber(fields[6]),
    speedMps: parseNumber(fields[7]),
    altitudeM: parseNumber(fields[8]),
    source: fields[9] === 'fg' ? 'fg' : 'bg',
  };
}
