import { z } from 'zod';

import type {
  LookupServices,
  NearbyCategory,
  NearbyPlace,
} from '@/services/lookups';

import { fetchValidatedJson } from './fetch-json';
import { buildEndpointUrl } from './server-url';

const API_SUFFIX = /\/api(\/interpreter)?$/;
const QUERY_TIMEOUT_S = 25;

type CategoryTag = { category: NearbyCategory; key: string; value: string };

const CATEGORY_TAGS: CategoryTag[] = [
  { category: 'restaurant', key: 'amenity', value: 'restaurant' },
  { category: 'cafe', key: 'amenity', value: 'cafe' },
  { category: 'convenienceStore', key: 'shop', value: 'convenience' },
  { category: 'gasStation', key: 'amenity', value: 'fuel' },
  { category: 'parking', key: 'amenity', value: 'parking' },
  { category: 'hospital', key: 'amenity', value: 'hospital' },
  { category: 'pharmacy', key: 'amenity', value: 'pharmacy' },
  { category: 'atm', key: 'amenity', value: 'atm' },
  { category: 'atm', key: 'atm', value: 'yes' },
];

const positionSchema = z.object({ lat: z.number(), lon: z.number() });

const elementSchema = positionSchema.partial().extend({
  center: positionSchema.optional(),
  tags: z.record(z.string(), z.string()).default({}),
});

const replySchema = z.object({
  elements: z.array(elementSchema),
  // After a timeout the server replies 200 with this remark and partial elements.
  remark: z
    .string()
    .refine(remark => !remark.startsWith('runtime error'))
    .optional(),
});

function parseElement(
  element: z.infer<typeof elementSchema>,
  categoryTags: CategoryTag[],
): NearbyPlace[] {
  const { lat, lon } = element.center ?? element;
  const tag = categoryTags.find(
    ({ key, value }) => element.tags[key] === value,
  );
  if (!tag || lat === undefined || lon === undefined) {
    return [];
  }
  return [
    { name: element.tags.name ?? null, category: tag.category, lat, lon },
  ];
}

export function createOverpassClient(
  serverUrl: string,
  timeoutMs = 30_000,
): LookupServices['searchNearby'] {
  return async (lat, lon, radiusM, category) => {
    const categoryTags = CATEGORY_TAGS.filter(
      tag => category === 'all' || tag.category === category,
    );
    const area = `around:${radiusM},${lat.toFixed(6)},${lon.toFixed(6)}`;
    const statements = categoryTags.map(
      ({ key, value }) => `nwr["${key}"="${value}"](${area});`,
    );
    // No limit: the server orders by id, so a limit could drop the nearest place.
    const data = `[out:json][timeout:${QUERY_TIMEOUT_S}];(${statements.join('')});out center;`;
    const url = buildEndpointUrl(serverUrl, API_SUFFIX, '/api/interpreter');
    const reply = await fetchValidatedJson(url, replySchema, {
      timeoutMs,
      form: { data },
    });
    return reply.elements.flatMap(element =>
      parseElement(element, categoryTags),
    );
  };
}
