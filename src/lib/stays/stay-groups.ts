import { measureDistanceM } from '@/lib/geo/distance';

import type { StayGroup } from './stay-statistics';

/** Adds each group to the first earlier one within minDistanceM, so that no two markers overlap. */
export function mergeNearbyGroups(
  groups: StayGroup[],
  minDistanceM: number,
): StayGroup[] {
  const mergedGroups: StayGroup[] = [];
  for (const group of groups) {
    const target = mergedGroups.find(
      merged => measureDistanceM(merged, group) < minDistanceM,
    );
    if (target) {
      target.stayCount += group.stayCount;
      target.totalMs += group.totalMs;
      target.corners = [...target.corners, ...group.corners];
    } else {
      mergedGroups.push({ ...group });
    }
  }
  return mergedGroups;
}
