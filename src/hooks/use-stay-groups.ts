import { groupStaysByCell } from '@/db/stay-patterns';
import { type GeoBounds, getLongitudeSpan } from '@/lib/geo/bounds';
import { RADIANS_PER_DEGREE } from '@/lib/geo/coordinates';
import { METRES_PER_DEGREE } from '@/lib/geo/distance';
import type { StayCriteria } from '@/lib/stays/stay-filter';
import { mergeNearbyGroups } from '@/lib/stays/stay-groups';

import { useDatabaseQuery } from './use-database-query';

const WORLD: GeoBounds = { south: -90, north: 90, west: -180, east: 180 };
const EXTENT_CELL_DEGREES = 0.005;
const CELLS_ACROSS_VIEWPORT = 20;
const MARKERS_ACROSS_VIEWPORT = 8;
const MAX_CELL_COUNT = 1500;
const MAX_MARKER_COUNT = 150;

/** Points that a camera must fit to show every match. */
export function useStayExtent(criteria: StayCriteria) {
  return useDatabaseQuery({
    key: ['stay-extent', criteria],
    topics: ['stays'],
    read: async session => ({
      key: JSON.stringify(criteria),
      points: await groupStaysByCell(session, criteria, {
        viewport: WORLD,
        cellDegrees: EXTENT_CELL_DEGREES,
        limit: MAX_CELL_COUNT,
      }),
    }),
  });
}

/** The matches in viewport, clustered for its scale. */
export function useStayGroups(
  criteria: StayCriteria,
  viewport: GeoBounds | null,
) {
  return useDatabaseQuery({
    key: ['stay-groups', criteria, viewport],
    topics: ['stays'],
    read: async session => {
      if (!viewport) {
        return [];
      }
      const { south, north } = viewport;
      const widthDegrees = getLongitudeSpan(viewport);
      const widthM =
        widthDegrees *
        METRES_PER_DEGREE *
        Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
      // A power of two, so that panning does not move the cell borders.
      const cellDegrees =
        2 ** Math.round(Math.log2(widthDegrees / CELLS_ACROSS_VIEWPORT));
      const cells = await groupStaysByCell(session, criteria, {
        viewport,
        cellDegrees,
        limit: MAX_CELL_COUNT,
      });
      return mergeNearbyGroups(cells, widthM / MARKERS_ACROSS_VIEWPORT).slice(
        0,
        MAX_MARKER_COUNT,
      );
    },
  });
}
