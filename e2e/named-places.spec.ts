import Papa from 'papaparse';

import { VENUES } from '../dev/town/venues';
import { createStay } from './support/positions';
import { expect, test } from './support/test';

test.beforeEach(async ({ app, simulator }) => {
  await simulator.openOnboarded();
  await simulator.setDeviceState({ isOnline: false });
  await simulator.injectPositions([
    ...createStay('05-06 09:00', 195, VENUES.client),
    ...createStay('05-13 09:00', 240, VENUES.studio),
    ...createStay('05-20 13:00', 135, VENUES.client),
    ...createStay('06-10 09:00', 60, VENUES.client),
  ]);
  await app.openTab('Stays');
  await app.getButton('Show on map').first().click();
  await app.pressButton('Name this place');
  await app.submitName('Foundry & Co');
});

test('a named place labels a later stay on the map and in the timeline', async ({
  page,
  app,
  map,
  simulator,
}) => {
  await app.pressButton('Back');

  await simulator.injectPositions(createStay('06-12 09:00', 30, VENUES.client));
  await app.openTab('History');

  await expect(map.getMarkers('Stay at Foundry & Co')).toBeVisible();
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText(
    'Foundry & Co',
  );
});

test('a named place can be renamed and removed', async ({ app }) => {
  await app.pressButton('Edit place');
  await app.submitName('Ironworks');
  await expect(app.placeDetail.getByRole('heading')).toHaveText('Ironworks');

  await app.pressButton('Edit place');
  await app.pressButton('Remove name');
  await expect(app.getButton('Name this place')).toBeVisible();
});

test('a client’s timesheet for last month has the hours on screen', async ({
  app,
}) => {
  await app.pressButton('Back');
  await app.fillField('Address or place name', 'foundry & co');
  await app.pressButton(/^Dates/);
  await app.selectOption('Last month');
  await expect(app.getFigure('Total')).toHaveText('5.5 h');

  const csvText = await app.exportFile('Export as CSV');

  const { data: rows } = Papa.parse(csvText, {
    header: true,
    skipEmptyLines: true,
  });
  expect(rows).toMatchObject([
    { Place: 'Foundry & Co', Arrival: '2026-05-20 13:00', Hours: '2.25' },
    { Place: 'Foundry & Co', Arrival: '2026-05-06 09:00', Hours: '3.25' },
  ]);
});
