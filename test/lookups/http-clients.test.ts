import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { testServer } from '@/lookups/server-test';
import {
  AddressNotFoundError,
  createNominatimClient,
} from '@/services/http/nominatim';
import { createOverpassClient } from '@/services/http/overpass';
import { createPanoramaxClient } from '@/services/http/panoramax';
import {
  normalizeServerUrl,
  validateServerUrl,
} from '@/services/http/server-url';

let origin: string;
let reply: { status: number; body: string } | null;
let lastRequest;

const server = createServer(async (request, response) => {
  const { pathname, searchParams } = new URL(request.url!, origin);
  lastRequest = {
    method: request.method,
    pathname,
    query: Object.fromEntries(searchParams),
    form: Object.fromEntries(new URLSearchParams(await text(request))),
  };
  if (reply) {
    response.writeHead(reply.status).end(reply.body);
  }
});

function setReply(body: unknown, status = 200) {
  reply = {
    status,
    body: typeof body === 'string' ? body : JSON.stringify(body),
  };
}

beforeAll(async () => {
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  origin = `http://127.0.0.1:${server.address().port}`;
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

describe('Nominatim', () => {
  test('returns the display name', async () => {
    setReply({ display_name: '18, Quay Street', lat: '48', lon: '11' });
    expect(await createNominatimClient(origin)(48, 11)).toEqual({
      address: '18, Quay Street',
    });
  });

  test.each(['/geo', '/geo/', '/geo/reverse'])(
    'the path %s and a key reach the reverse endpoint',
    async path => {
      setReply({ display_name: 'Mill Lane' });
      await createNominatimClient(`${origin}${path}?key=a%3Db`)(48, -1e-7);
      expect(lastRequest.pathname).toBe('/geo/reverse');
      expect(lastRequest.query).toEqual({
        key: 'a=b',
        format: 'jsonv2',
        lat: '48.000000',
        lon: '-0.000000',
        'accept-language': 'en',
      });
    },
  );

  test('rejects an error inside HTTP 200', async () => {
    setReply({ error: 'Unable to geocode' });
    await expect(createNominatimClient(origin)(48, 11)).rejects.toThrow(
      AddressNotFoundError,
    );
  });

  test('a regional server passes the connection test', async () => {
    setReply({ error: 'Unable to geocode' });
    await expect(testServer('reverseGeocode', origin)).resolves.toBeUndefined();
  });
});

describe('Overpass', () => {
  test('posts one statement for each tag of the category', async () => {
    setReply({ elements: [] });
    await createOverpassClient(origin)(48, 11, 500, 'atm');
    const area = '(around:500,48.000000,11.000000)';
    expect(lastRequest).toMatchObject({
      method: 'POST',
      pathname: '/api/interpreter',
      form: {
        data: `[out:json][timeout:25];(nwr["amenity"="atm"]${area};nwr["atm"="yes"]${area};);out center;`,
      },
    });
  });

  test('reads nodes, and ways by their centre', async () => {
    setReply({
      elements: [
        {
          type: 'node',
          id: 1,
          lat: 48.1,
          lon: 11.1,
          tags: { amenity: 'cafe', name: 'Heron' },
        },
        {
          type: 'way',
          id: 1,
          center: { lat: 48.2, lon: 11.2 },
          tags: { amenity: 'fuel', atm: 'yes' },
        },
      ],
    });
    expect(await createOverpassClient(origin)(48, 11, 500, 'all')).toEqual([
      { name: 'Heron', category: 'cafe', lat: 48.1, lon: 11.1 },
      { name: null, category: 'gasStation', lat: 48.2, lon: 11.2 },
    ]);
  });

  test('rejects a runtime error inside HTTP 200', async () => {
    setReply({ elements: [], remark: 'runtime error: Query timed out' });
    await expect(
      createOverpassClient(origin)(48, 11, 500, 'all'),
    ).rejects.toMatchObject({ reason: 'malformed' });
  });
});

describe('Panoramax', () => {
  test('links to the picture that is nearest on the ground', async () => {
    setReply({
      features: [
        { id: 'north', geometry: { coordinates: [11, 60.0004] } },
        { id: 'east&west', geometry: { coordinates: [11.0006, 60] } },
      ],
    });
    expect(await createPanoramaxClient(`${origin}/api`)(60, 11)).toEqual({
      url: `${origin}/?focus=pic&pic=east%26west`,
    });
  });

  test('searches a box of 100 m around the point', async () => {
    setReply({ features: [] });
    await createPanoramaxClient(origin)(60, 11);
    expect(lastRequest).toMatchObject({
      pathname: '/api/search',
      query: { bbox: '10.998201,59.999101,11.001799,60.000899' },
    });
  });

  test('returns null when there is no picture', async () => {
    setReply({ features: [], links: [] });
    expect(await createPanoramaxClient(origin)(48, 11)).toBeNull();
  });
});

describe.each([
  ['Nominatim', createNominatimClient],
  ['Overpass', createOverpassClient],
  ['Panoramax', createPanoramaxClient],
])('%s failures', (_name, createClient) => {
  test.each([
    [429, '<html>Too many requests</html>', 'refused'],
    [200, '<html>Sign in to this Wi-Fi</html>', 'malformed'],
    [200, '{"elements": [', 'malformed'],
    [200, '{}', 'malformed'],
  ])('HTTP %i with %s is %s', async (status, body, reason) => {
    setReply(body, status);
    await expect(
      createClient(origin)(48, 11, 500, 'cafe'),
    ).rejects.toMatchObject({ reason });
  });

  test('no reply is a timeout', async () => {
    reply = null;
    await expect(
      createClient(origin, 50)(48, 11, 500, 'cafe'),
    ).rejects.toMatchObject({ reason: 'timeout' });
  });
});

test.each([
  [' maps.example.org/geo?key=1 ', null],
  ['http://localhost:8080', null],
  ['http://[::1]', null],
  ['http://maps.example.org', 'insecure'],
  ['http://127.0.0.1.example.org', 'insecure'],
  ['ftp://localhost', 'insecure'],
  ['https://user:secret@maps.example.org', 'credentials'],
  ['', 'malformed'],
  ['my server', 'malformed'],
])('the server address %j has the error %p', (address, expected) => {
  expect(validateServerUrl(normalizeServerUrl(address))).toBe(expected);
});
