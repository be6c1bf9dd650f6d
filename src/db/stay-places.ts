import type { TimeWindow } from '@/lib/time/time-window';

import type { SqlTransaction } from './database';

/** Links each stay that starts in window to the nearest place whose circle contains it. */
export async function assignStayPlaces(
  transaction: SqlTransaction,
  window: TimeWindow,
): Promise<void> {
  await transaction.execute(
    `UPDATE stays SET place_id = (
       SELECT id FROM (
         SELECT id, min_dot_product,
           places.unit_x * stays.unit_x + places.unit_y * stays.unit_y
             + places.unit_z * stays.unit_z AS dot_product
         FROM places)
       WHERE dot_product >= min_dot_product
       ORDER BY dot_product DESC, id LIMIT 1)
     WHERE start_ts BETWEEN ? AND ?`,
    [window.startTs, window.endTs],
  );
}
