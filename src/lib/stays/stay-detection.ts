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
  let cluster = initialCluster && { ...initialCluster };

  // Runs once for every fix without a JIT, so it avoids iterators and haversine.
  for (let index = 0; index < fixes.length; index++) {
    const fix = fixes[index]!;
    const weight = 1 + (fix.timestamp - fix.arrivedTs) / NOMINAL_SAMPLE_MS;
    if (cluster !== null) {
      const isBreak =
        fix.startsSegment || fix.arrivedTs - cluster.endTs > MAX_GAP_IN_STAY_MS;
      // Over a stay's radius, a flat projection is within centimetres of haversine.
      const latOffset = fix.lat - cluster.lat;
      const lonOffset = wrapLongitude(fix.lon - cluster.lon);
      const eastOffset = lonOffset * Math.cos(fix.lat * RADIANS_PER_DEGREE);
      const distanceM =
        METRES_PER_DEGREE *
        Math.sqrt(latOffset * latOffset + eastOffset * eastOffset);
      if (!isBreak && distanceM <= thresholds.radiusM) {
        cluster.weight += weight;
        const share = weight / cluster.weight;
        cluster.lat += latOffset * share;
        cluster.lon = wrapLongitude(cluster.lon + lonOffset * share);
        cluster.endTs = fix.timestamp;
        cluster.fixCount++;
        if (distanceM > cluster.radiusM) {
          cluster.radiusM = distanceM;
        }
        continue;
      }
      if (isClusterAStay(cluster, thresholds)) {
        closedStays.push(cluster);
      }
    }
    cluster = {
      startTs: fix.arrivedTs,
      endTs: fix.timestamp,
      lat: fix.lat,
      lon: fix.lon,
      radiusM: 0,
      fixCount: 1,
      weight,
      utcOffsetMin: fix.utcOffsetMin,
    };
  }
  return { closedStays, cluster };
}
