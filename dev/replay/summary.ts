import type { AppDatabase } from '@/db/database';
import { readOverlappingStays } from '@/db/stays';
import { measureWindow } from '@/db/tracks';
import { UNBOUNDED_WINDOW } from '@/lib/time/time-window';
import type { Fix } from '@/lib/tracks/fix';
import { getRouteStats } from '@/lib/tracks/saved-route';
import { measureStepMm } from '@/lib/tracks/step';
import { readFixPages } from '@/transfer/writers/fix-pages';

async function countSegments(database: AppDatabase) {
  let segmentCount = 0;
  let previousFix: Fix | null = null;
  for await (const { fixes } of readFixPages(database, UNBOUNDED_WINDOW)) {
    for (const fix of fixes) {
      if (!previousFix || measureStepMm(previousFix, fix) === null) {
        segmentCount++;
      }
      previousFix = fix;
    }
  }
  return segmentCount;
}

export async function summarizeHistory(database: AppDatabase) {
  const stats = getRouteStats(await measureWindow(database, UNBOUNDED_WINDOW));
  const stays = await readOverlappingStays(database, UNBOUNDED_WINDOW);
  return {
    fixes: stats.fixCount,
    segments: await countSegments(database),
    distance_m: stats.distanceM,
    moving_s: stats.movingS,
    elapsed_s: stats.elapsedS,
    stays: stays.map(stay => ({
      start_ts: stay.startTs,
      end_ts: stay.endTs,
      center_lat: stay.lat,
      center_lon: stay.lon,
      weekday: stay.weekday,
      status: stay.status,
      address: stay.address,
    })),
  };
}
