import { type AddressSpan, findStayAddresses } from '@/lib/stays/address-span';
import { foldText } from '@/lib/text';
import type { TimeWindow } from '@/lib/time/time-window';

import { insertRows } from './bulk-insert';
import type { SqlSession, SqlTransaction } from './database';
import { readOverlappingStays, selectStays } from './stays';

const NO_LIMIT = -1;

/** The spans that share more than an instant with window, oldest first. */
export async function readAddressSpans(
  session: SqlSession,
  window: TimeWindow,
  limit = NO_LIMIT,
): Promise<AddressSpan[]> {
  const rows = await session.execute(
    `SELECT start_ts, end_ts, lat, lon, address, import_id FROM address_spans
     WHERE start_ts >= coalesce((SELECT max(start_ts) FROM address_spans WHERE start_ts <= ?), 0)
       AND start_ts < ? AND end_ts > ?
     ORDER BY start_ts LIMIT ?`,
    [window.startTs, window.endTs, window.startTs, limit],
  );
  return rows.map(
    ([startTs, endTs, lat, lon, address, importId]) =>
      ({ startTs, endTs, lat, lon, address, importId }) as AddressSpan,
  );
}

/** spans must not overlap stored spans. Call assignStayAddresses afterwards. */
export function insertAddressSpans(
  transaction: SqlTransaction,
  spans: AddressSpan[],
) {
  return insertRows(
    transaction,
    'INSERT INTO address_spans (start_ts, end_ts, lat, lon, address, import_id)',
    spans
      .filter(span => span.endTs > span.startTs)
      .map(span => [
        span.startTs,
        span.endTs,
        span.lat,
        span.lon,
        span.address,
        span.importId,
      ]),
  );
}

/** Removes window from the spans, keeping their parts before and after it. */
export async function cutAddressSpans(
  transaction: SqlTransaction,
  window: TimeWindow,
) {
  const spans = await readAddressSpans(transaction, window);
  const firstSpan = spans[0];
  const lastSpan = spans.at(-1);
  if (!firstSpan || !lastSpan) {
    return;
  }
  await transaction.execute(
    'DELETE FROM address_spans WHERE start_ts BETWEEN ? AND ?',
    [firstSpan.startTs, lastSpan.startTs],
  );
  await insertAddressSpans(transaction, [
    { ...firstSpan, endTs: window.startTs },
    { ...lastSpan, startTs: window.endTs },
  ]);
}

/** Sets the address of each stay that overlaps window from the stored spans. */
export async function assignStayAddresses(
  transaction: SqlTransaction,
  window: TimeWindow,
) {
  const stays = await readOverlappingStays(transaction, window);
  const spans = await readAddressSpans(transaction, {
    startTs: stays[0]?.startTs ?? 0,
    endTs: stays.at(-1)?.endTs ?? 0,
  });
  const addresses = findStayAddresses(stays, spans);
  for (const [index, stay] of stays.entries()) {
    const address = addresses[index] ?? null;
    if (address !== stay.address) {
      await transaction.execute(
        'UPDATE stays SET address = ?, folded_address = ? WHERE start_ts = ?',
        [address, address && foldText(address), stay.startTs],
      );
      transaction.publishChange({ topic: 'stays', window: stay });
    }
  }
}

/** Stores span in place of whatever it overlaps, and updates the stays in its time. */
export async function saveAddressSpan(
  transaction: SqlTransaction,
  span: AddressSpan,
) {
  await cutAddressSpans(transaction, span);
  await insertAddressSpans(transaction, [span]);
  await assignStayAddresses(transaction, span);
}

/** Deletes importId's spans that start in window. Call assignStayAddresses afterwards. */
export async function deleteImportedAddressSpans(
  transaction: SqlTransaction,
  window: TimeWindow,
  importId: number,
) {
  await transaction.execute(
    'DELETE FROM address_spans WHERE start_ts BETWEEN ? AND ? AND import_id = ?',
    [window.startTs, window.endTs, importId],
  );
}

/** Addresses looked up for imported stays have no import id; they go when no fix is left in their time. */
export async function deleteOrphanedAddressSpans(
  transaction: SqlTransaction,
  window: TimeWindow,
) {
  await transaction.execute(
    `DELETE FROM address_spans
     WHERE start_ts BETWEEN ? AND ? AND import_id IS NULL AND start_ts > coalesce(
       (SELECT timestamp FROM fixes WHERE arrived_ts < end_ts ORDER BY arrived_ts DESC LIMIT 1), 0)`,
    [window.startTs, window.endTs],
  );
}

export async function fillMissingStayAddresses(
  transaction: SqlTransaction,
  addressKey: string,
  address: string,
) {
  const stays = await selectStays(
    transaction,
    'INDEXED BY stays_address_key WHERE address_key = ? AND address IS NULL',
    [addressKey],
  );
  for (const { startTs, endTs, lat, lon } of stays) {
    await saveAddressSpan(transaction, {
      startTs,
      endTs,
      lat,
      lon,
      address,
      importId: null,
    });
  }
}

/** An address that was looked up while a stay was open also holds for the rest of that stay. */
export async function extendAddressSpans(
  transaction: SqlTransaction,
  window: TimeWindow,
) {
  const stays = await readOverlappingStays(transaction, window);
  for (const { startTs, endTs, address } of stays.filter(
    stay => stay.address !== null,
  )) {
    await transaction.execute(
      `UPDATE address_spans SET end_ts = max(end_ts, ?)
       WHERE start_ts = (SELECT max(start_ts) FROM address_spans WHERE start_ts < ?)
         AND end_ts > ? AND address = ? AND import_id IS NULL`,
      [endTs, endTs, startTs, address],
    );
  }
}
