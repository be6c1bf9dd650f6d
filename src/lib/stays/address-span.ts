import type { Coordinates } from '@/lib/geo/coordinates';
import { measureDistanceM } from '@/lib/geo/distance';
import type { TimeWindow } from '@/lib/time/time-window';

import type { Stay } from './stay';

/** How far a rebuilt stay's centre may lie outside its radius and keep an address. */
const ADDRESS_MARGIN_M = 50;

export type AddressSpan = TimeWindow &
  Coordinates & { address: string; importId: number | null };

/** The address of the nearby span that shares the most time with stay. */
function findStayAddress(stay: Stay, spans: AddressSpan[]): string | null {
  let address: string | null = null;
  let maxOverlapMs = 0;
  for (const span of spans) {
    const overlapMs =
      Math.min(span.endTs, stay.endTs) - Math.max(span.startTs, stay.startTs);
    if (
      overlapMs > maxOverlapMs &&
      measureDistanceM(span, stay) <= stay.radiusM + ADDRESS_MARGIN_M
    ) {
      address = span.address;
      maxOverlapMs = overlapMs;
    }
  }
  return address;
}

/** stays and spans are both in time order, so one pass pairs them. */
export function findStayAddresses(stays: Stay[], spans: AddressSpan[]) {
  let startIndex = 0;
  let endIndex = 0;
  return stays.map(stay => {
    while ((spans[startIndex]?.endTs ?? Infinity) <= stay.startTs) {
      startIndex++;
    }
    while ((spans[endIndex]?.startTs ?? Infinity) < stay.endTs) {
      endIndex++;
    }
    return findStayAddress(stay, spans.slice(startIndex, endIndex));
  });
}
