import {
  type Coordinates,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from '@/lib/geo/coordinates';
import { METRES_PER_DEGREE } from '@/lib/geo/distance';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/durations';
import type { TimeWindow } from '@/lib/time/time-window';
import type { Fix } from '@/lib/tracks/fix';

import type { StayThresholds } from './stay';

const MAX_GAP_IN_STAY_MS = DAY_MS;

/** A collapsed fix weighs as much as the samples it replaces, at this interval. */
const NOMINAL_SAMPLE_MS = 15 * SECOND_MS;

/** Consecutive fixes near their running centroid, which is lat and lon. */
export type Cluster = TimeWindow &
  Coordinates & {
    radiusM: number;
    fixCount: number;
    weight: number;
    utcOffsetMin: number;
  };

export function isClusterAStay(cluster: Cluster, thresholds: StayThresholds) {
  return cluster.endTs - cluster.startTs >= thresholds.minMinutes * MINUTE_MS;
}

function getFixWeight(dwellMs: number): number {
  return 1 + dwellMs / NOMINAL_SAMPLE_MS;
}

function createCluster({
  arrivedTs,
  timestamp,
  lat,
  lon,
  utcOffsetMin,
}: Fix): Cluster {
  const weight = getFixWeight(timestamp - arrivedTs);
  return {
    startTs: arrivedTs,
    endTs: timestamp,
    lat,
    lon,
    radiusM: 0,
    fixCount: 1,
    weight,
    utcOffsetMin,
  };
}

/**
 * Adds fixes to cluster from firstIndex on, and returns the index of the first that
 * does not belong. Local variables are faster than fields without a JIT.
 */
function extendCluster(
  cluster: Cluster,
  fixes: Fix[],
  firstIndex: number,
  maxRadiusM: number,
): number {
  let { endTs, lat, lon, radiusM, weight } = cluster;
  let index = firstIndex;
  for (; index < fixes.length; index++) {
    const fix = fixes[index]!;
    const { arrivedTs, timestamp } = fix;
    // Over a stay's radius, a flat projection is within centimetres of haversine.
    const latOffset = fix.lat - lat;
    const lonOffset = wrapLongitude(fix.lon - lon);
    const eastOffset = lonOffset * Math.cos(lat * RADIANS_PER_DEGREE);
    const distanceM =
      METRES_PER_DEGREE *
      Math.sqrt(latOffset * latOffset + eastOffset * eastOffset);
    if (
      distanceM > maxRadiusM ||
      fix.startsSegment ||
      arrivedTs - endTs > MAX_GAP_IN_STAY_MS
    ) {
      break;
    }
    const fixWeight =
      timestamp === arrivedTs ? 1 : getFixWeight(timestamp - arrivedTs);
    weight += fixWeight;
    const share = fixWeight / weight;
    lat += latOffset * share;
    lon = wrapLongitude(lon + lonOffset * share);
    endTs = timestamp;
    radiusM = distanceM > radiusM ? distanceM : radiusM;
  }
  cluster.endTs = endTs;
  cluster.lat = lat;
  cluster.lon = lon;
  cluster.radiusM = radiusM;
  cluster.weight = weight;
  cluster.fixCount += index - firstIndex;
  return index;
}

/**
 * Continues initialCluster through fixes. Returns the stays that closed, and the
 * cluster that holds the last fix, from which a later call can resume.
 */
export function clusterFixes(
  fixes: Fix[],
  initialCluster: Cluster | null,
  thresholds: StayThresholds,
): { closedStays: Cluster[]; cluster: Cluster | null } {
  const closedStays: Cluster[] = [];
  const { radiusM } = thresholds;
  let cluster = initialCluster && { ...initialCluster };
  let index = cluster ? extendCluster(cluster, fixes, 0, radiusM) : 0;

  while (index < fixes.length) {
    if (cluster && isClusterAStay(cluster, thresholds)) {
      closedStays.push(cluster);
    }
    cluster = createCluster(fixes[index]!);
    index = extendCluster(cluster, fixes, index + 1, radiusM);
  }
  return { closedStays, cluster };
}
