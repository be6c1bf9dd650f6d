import { z } from 'zod';

import { i18n } from '@/i18n/i18n';
import type { LookupServices } from '@/services/lookups';

import { fetchValidatedJson } from './fetch-json';
import { buildEndpointUrl } from './server-url';

const API_SUFFIX = /\/reverse(\.php)?$/;

const replySchema = z.union([
  z.object({ display_name: z.string().trim().min(1) }),
  // Sent with HTTP status 200.
  z.object({ error: z.literal('Unable to geocode') }),
]);

export class AddressNotFoundError extends Error {}

export function createNominatimClient(
  serverUrl: string,
  timeoutMs = 10_000,
): LookupServices['reverseGeocode'] {
  return async (lat, lon) => {
    const url = buildEndpointUrl(serverUrl, API_SUFFIX, '/reverse', {
      format: 'jsonv2',
      lat: lat.toFixed(6),
      lon: lon.toFixed(6),
      'accept-language': i18n.language,
    });
    const reply = await fetchValidatedJson(url, replySchema, { timeoutMs });
    if ('error' in reply) {
      throw new AddressNotFoundError('Server has no address for the position');
    }
    return { address: reply.display_name };
  };
}
