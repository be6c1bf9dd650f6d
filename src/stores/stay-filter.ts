import { z } from 'zod';

import { hasValidCoordinates } from '@/lib/geo/coordinates';
import {
  AREA_RADIUS_RANGE_M,
  EMPTY_STAY_FILTER,
  MIN_MINUTES_RANGE,
  type StayFilter,
} from '@/lib/stays/stay-filter';
import { DATE_PRESETS } from '@/lib/time/date-presets';
import { MINUTES_PER_DAY } from '@/lib/time/durations';
import type { KeyValueStorage } from '@/services/services';

import { createIntegerSchema, loadPersistedStore } from './persisted-store';

const minuteSchema = createIntegerSchema(
  { min: 0, max: MINUTES_PER_DAY - 1 },
  0,
);

const stayFilterSchema = z.object({
  pin: z
    .object({ lat: z.number(), lon: z.number() })
    .refine(hasValidCoordinates)
    .nullable()
    .catch(null),
  radiusM: createIntegerSchema(AREA_RADIUS_RANGE_M, EMPTY_STAY_FILTER.radiusM),
  addressQuery: z.string().catch(''),
  dates: z
    .union([
      z.enum(DATE_PRESETS),
      z.object({ firstDay: z.iso.date(), lastDay: z.iso.date() }),
    ])
    .nullable()
    .catch(null),
  fromMinute: minuteSchema,
  toMinute: minuteSchema,
  weekdays: z.array(z.int().min(0).max(6)).catch([]),
  minMinutes: createIntegerSchema(MIN_MINUTES_RANGE, 0),
  excludesNamedPlaces: z.boolean().catch(false),
  matchesOverlap: z.boolean().catch(false),
});

export function loadStayFilterStore(storage: KeyValueStorage) {
  return loadPersistedStore<StayFilter>(
    storage,
    'stay-filter',
    stayFilterSchema,
  );
}
