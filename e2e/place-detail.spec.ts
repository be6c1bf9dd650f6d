import { expect, test } from './support/test';

const COORDINATES_PATTERN = /^52\.\d{6}, 5\.\d{6}$/;

function parseDistanceM(rowText: string): number {
  const [, value, unit] = rowText.match(/([\d.]+) (m|km)$/)!;
  return Number(value) * (unit === 'km' ? 1000 : 1);
}

test.beforeEach(({ simulator }) => simulator.openOnboarded());

test('a long press shows the address, and coordinates that can be copied', async ({
  app,
  map,
  simulator,
}) => {
  await map.longPress();
  await expect(map.getMarkers('Pin')).toBeVisible();
  await expect(app.placeDetail).toContainText('Eastmere');

  await app.pressButton('Copy coordinates');

  await expect
    .poll(simulator.readClipboard)
    .toBe(await app.getText(COORDINATES_PATTERN).textContent());
  expect(await simulator.readHapticCount()).toBe(1);
});

test('acceptance 10, nearby search: cafes are sorted and within 1 km', async ({
  page,
  app,
  map,
}) => {
  await map.longPress();
  await app.pressButton('Nearby');
  await app.selectOption('Cafe');

  const rows = page.getByTestId('nearby-place');
  await expect(page.getByRole('radio', { name: '1 km' })).toBeChecked();
  await expect(rows.filter({ hasNotText: 'Cafe' })).toHaveCount(0);
  await expect(rows.nth(2)).toBeVisible();
  const distancesM = (await rows.allInnerTexts()).map(parseDistanceM);
  expect(distancesM).toEqual(distancesM.toSorted((a, b) => a - b));
  expect(Math.max(...distancesM)).toBeLessThanOrEqual(1000);
});

test('a nearby result opens on the map with its own Place Detail', async ({
  page,
  app,
  map,
}) => {
  await map.longPress();
  await app.pressButton('Nearby');
  const row = page.getByTestId('nearby-place').filter({ hasText: '★' }).first();
  const [name] = (await row.innerText()).split('\n');

  await row.click();

  await expect(app.placeDetail.getByRole('heading')).toHaveText(name!);
  await expect(map.getMarkers('Pin')).toBeInViewport();
});

test('a failed nearby search can be retried', async ({
  app,
  map,
  simulator,
}) => {
  await simulator.setLookupModes({ nearby: 'failing' });
  await map.longPress();
  await app.pressButton('Nearby');
  await expect(app.getText('Search needs a connection')).toBeVisible();

  await simulator.setLookupModes({ nearby: 'empty' });
  await app.pressButton('Try again');

  await expect(app.getText('No places found in this radius')).toBeVisible();
});

test('acceptance 11, offline behaviour: coordinates show, and lookups say why not', async ({
  app,
  map,
  simulator,
}) => {
  await simulator.setDeviceState({ isOnline: false });

  await map.longPress();

  await expect(app.getText(COORDINATES_PATTERN)).toBeVisible();
  await expect(app.getText('Address unavailable offline')).toBeVisible();
  await app.pressButton('Nearby');
  await expect(app.getText('Search needs a connection')).toBeVisible();
});

test('a point without imagery says so', async ({ app, map, simulator }) => {
  await simulator.setLookupModes({ imagery: 'empty' });
  await map.longPress();

  await app.pressButton('Street view');

  await expect(app.getText('No imagery here')).toBeVisible();
});

test('without a maps app, walking directions open in the browser', async ({
  app,
  map,
  simulator,
}) => {
  await map.longPress();

  await app.selectOption('Walking');
  await app.pressButton('Navigate here');

  await expect
    .poll(simulator.readOpenedUrls)
    .toEqual([expect.stringMatching(/^https:.*travelmode=walking/)]);
});
