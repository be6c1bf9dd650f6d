import Papa from 'papaparse';
import { z } from 'zod';

import type { QueuedPosition } from '@/services/position-source';

const numberSchema = z.string().min(1).transform(Number).pipe(z.number());
const emptyCellSchema = z
  .literal('')
  .optional()
  .transform(() => null);

const rowSchema = z.object({
  timestamp_ms: numberSchema,
  lat: numberSchema,
  lon: numberSchema,
  accuracy_m: emptyCellSchema.or(numberSchema),
  speed_mps: emptyCellSchema.or(numberSchema),
  altitude_m: emptyCellSchema.or(numberSchema),
  mark: emptyCellSchema.or(z.enum(['rest', 'resume'])),
});

/** Returns a trace's positions unfiltered and in file order, as a phone delivered them. */
export function parseTraceCsv(text: string): Omit<QueuedPosition, 'id'>[] {
  const { data: rows } = Papa.parse(text, {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: header => header.trim().toLowerCase(),
    transform: cell => cell.trim(),
  });
  if (rows.length === 0) {
    throw new Error('Trace has no rows below its header');
  }

  return rows.map((cells, index) => {
    const { data: row, error } = rowSchema.safeParse(cells);
    if (error) {
      const columns = error.issues.map(issue => issue.path[0]).join(', ');
      throw new Error(`Trace row ${index + 1}: missing or invalid ${columns}`);
    }
    return {
      timestamp: Math.round(row.timestamp_ms),
      lat: row.lat,
      lon: row.lon,
      accuracyM: row.accuracy_m,
      speedMps: row.speed_mps,
      altitudeM: row.altitude_m,
      mark: row.mark,
    };
  });
}
