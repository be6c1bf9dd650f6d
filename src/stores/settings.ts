import { z } from 'zod';

import { DEFAULT_STAY_THRESHOLDS, type StayThresholds } from '@/lib/stays/stay';
import { validateServerUrl } from '@/services/http/server-url';
import { SAMPLING_MODES } from '@/services/position-source';
import type { KeyValueStorage } from '@/services/services';

import {
  createIntegerSchema,
  loadPersistedStore,
  type PersistedStore,
} from './persisted-store';

export const UNIT_SYSTEMS = ['km', 'mi'] as const;
export const STAY_RADIUS_RANGE_M = { min: 25, max: 500 };
export const STAY_MINUTES_RANGE = { min: 1, max: 120 };

const serverUrlSchema = z
  .string()
  .refine(url => validateServerUrl(url) === null)
  .nullable()
  .catch(null);

export const settingsSchema = z.object({
  samplingMode: z.enum(SAMPLING_MODES).catch('balanced'),
  stayRadiusM: createIntegerSchema(
    STAY_RADIUS_RANGE_M,
    DEFAULT_STAY_THRESHOLDS.radiusM,
  ),
  stayMinMinutes: createIntegerSchema(
    STAY_MINUTES_RANGE,
    DEFAULT_STAY_THRESHOLDS.minMinutes,
  ),
  units: z.enum(UNIT_SYSTEMS).catch('km'),
  mapLayer: z.enum(['standard', 'satellite']).catch('standard'),
  travelMode: z.enum(['driving', 'walking']).catch('driving'),
  isSpeedColorEnabled: z.boolean().catch(false),
  isRecording: z.boolean().catch(false),
  isOnboardingDone: z.boolean().catch(false),
  lastBackupTs: z.int().nullable().catch(null),
  addressServerUrl: serverUrlSchema,
  nearbyServerUrl: serverUrlSchema,
  imageryServerUrl: serverUrlSchema,
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsStore = PersistedStore<Settings>;

export function loadSettingsStore(storage: KeyValueStorage) {
  return loadPersistedStore(storage, 'settings', settingsSchema);
}

export function selectStayThresholds({
  stayRadiusM,
  stayMinMinutes,
}: Settings): StayThresholds {
  return { radiusM: stayRadiusM, minMinutes: stayMinMinutes };
}
