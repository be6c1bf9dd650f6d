import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { test as baseTest, expect } from './support/test';

type AddressServer = { url: string; requestedPaths: string[] };

const test = baseTest.extend<{ addressServer: AddressServer }>({
  async addressServer({ baseURL }, provide) {
    const requestedPaths: string[] = [];
    const server = createServer((request, response) => {
      requestedPaths.push(request.url!);
      response.writeHead(200, {
        'Content-Type': 'application/json',
        // Only the browser needs these; a phone has no same-origin policy.
        'Access-Control-Allow-Origin': baseURL,
        'Access-Control-Allow-Headers': '*',
      });
      response.end(
        JSON.stringify({ display_name: '1 Loopback Lane, Testham' }),
      );
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const { port } = server.address() as AddressInfo;

    await provide({ url: `http://127.0.0.1:${port}`, requestedPaths });

    server.close();
  },
});

test('an address server entered in Settings answers Place Detail', async ({
  app,
  map,
  simulator,
  addressServer,
}) => {
  await simulator.openOnboarded();
  await app.pressButton('Settings');
  await app.pressButton(/^Services/);
  await app.pressButton(/^Nominatim server/);
  await app.fillField('Server address', `${addressServer.url}?key=abc`);
  await app.pressButton('Test');
  await expect(app.dialog).toContainText('The server answered correctly');
  await app.pressButton('Save');
  await app.pressButton('Back');
  await app.pressButton('Back');

  await map.longPress();

  await expect(app.placeDetail).toContainText('1 Loopback Lane');
  await expect(app.placeDetail).toContainText('© OpenStreetMap contributors');
  expect(addressServer.requestedPaths.at(-1)).toMatch(/^\/reverse\?.*key=abc/);
});
