import { z } from 'zod';

import { type Coordinates, RADIANS_PER_DEGREE } from '@/lib/geo/coordinates';
import { METRES_PER_DEGREE, sortByDistance } from '@/lib/geo/distance';
import type { LookupServices } from '@/services/lookups';

import { fetchValidatedJson } from './fetch-json';
import { buildEndpointUrl } from './server-url';

const API_SUFFIX = /\/api(\/search)?$/;
const SEARCH_RADIUS_M = 100;

const replySchema = z.object({
  features: z.array(
    z.object({
      id: z.string(),
      geometry: z.object({
        coordinates: z.tuple([z.number(), z.number()], z.number()),
      }),
    }),
  ),
});

function formatBoundingBox({ lat, lon }: Coordinates): string {
  const latRadius = SEARCH_RADIUS_M / METRES_PER_DEGREE;
  const lonRadius = latRadius / Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    Math.max(lon - lonRadius, -180),
    Math.max(lat - latRadius, -90),
    Math.min(lon + lonRadius, 180),
    Math.min(lat + latRadius, 90),
  ]
    .map(degrees => degrees.toFixed(6))
    .join();
}

export function createPanoramaxClient(
  serverUrl: string,
  timeoutMs = 10_000,
): LookupServices['imageryAt'] {
  return async (lat, lon) => {
    const searchUrl = buildEndpointUrl(serverUrl, API_SUFFIX, '/api/search', {
      bbox: formatBoundingBox({ lat, lon }),
      limit: '10',
    });
    const reply = await fetchValidatedJson(searchUrl, replySchema, {
      timeoutMs,
    });
    const pictures = reply.features.map(({ id, geometry }) => ({
      id,
      lon: geometry.coordinates[0],
      lat: geometry.coordinates[1],
    }));
    const [nearestPicture] = sortByDistance(pictures, { lat, lon });
    if (!nearestPicture) {
      return null;
    }
    const viewerParams = { focus: 'pic', pic: nearestPicture.id };
    return { url: buildEndpointUrl(serverUrl, API_SUFFIX, '/', viewerParams) };
  };
}
