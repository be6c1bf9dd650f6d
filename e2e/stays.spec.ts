import { convertToCoordinates } from '../dev/town/geometry';
import { VENUES } from '../dev/town/venues';
import { createStay, createWalk, parseLocalTime } from './support/positions';
import { expect, test } from './support/test';

test.beforeEach(async ({ app, simulator }) => {
  await simulator.openOnboarded();
  await app.openTab('Stays');
});

test('acceptance 7, stay detection: 15 min within 30 m is one closed stay', async ({
  app,
  simulator,
}) => {
  await simulator.injectPositions(
    createWalk('06-12 18:00', { fixCount: 16, stepM: 2 }),
  );
  await expect(app.stayCards).toHaveText([/ongoing/]);

  await simulator.injectPositions([
    {
      ...convertToCoordinates({ x: 500, y: 0 }),
      timestamp: parseLocalTime('06-12 18:16'),
    },
  ]);

  await expect(app.stayCards).toHaveText([/18:00–18:15.*15 min/]);
});

test('acceptance 12, hand-offs: Navigate and Street view use the stay’s coordinates', async ({
  page,
  app,
  simulator,
}) => {
  await simulator.setDeviceState({ hasMapsApp: true });
  await simulator.injectPositions(
    createStay('06-12 09:00', 30, { x: 0, y: 0 }),
  );

  await app.pressButton('Navigate');
  await expect
    .poll(simulator.readOpenedUrls)
    .toEqual(['google.navigation:q=52.480000,5.620000&mode=d']);

  await app.pressButton('Street view');
  const imagery = page.getByTitle('Street imagery');
  await expect(imagery).toHaveAttribute('src', /lat=52.480000&lon=5.620000/);
  await expect(imagery.contentFrame().getByRole('img')).toBeVisible();
});

test.describe('with four stays', () => {
  test.beforeEach(async ({ app, simulator }) => {
    await simulator.injectPositions([
      ...createStay('06-01 09:00', 180, VENUES.studio),
      ...createStay('06-06 09:00', 30, VENUES.heronCafe),
      ...createStay('06-06 23:30', 20, VENUES.diner),
      ...createStay('06-07 12:00', 45, VENUES.heronCafe),
    ]);
    await expect(app.getFigure('Stays')).toHaveText('4');
  });

  test('acceptance 8, stay filter: Mon–Fri lists Monday but not Saturday', async ({
    app,
  }) => {
    await app.pressButton(/^Days of the week/);
    await app.selectOption('Mon–Fri');
    await app.pressButton('Done');

    await expect(app.stayCards).toHaveText([/Mon, 1 Jun · 09:00/]);
  });

  test('acceptance 9, overnight window: 22:00–06:00 matches 23:30 but not 12:00', async ({
    app,
  }) => {
    await app.pressButton(/^Time of day/);
    await app.fillField('From', '22:00');
    await app.fillField('To', '06:00');
    await app.pressButton('Done');

    await expect(app.stayCards).toHaveText([/23:30–23:50/]);
  });

  test('the filter survives a restart until it is cleared', async ({
    app,
    simulator,
  }) => {
    await app.pressButton(/^Minimum duration/);
    await app.fillField('Minutes', '45');
    await app.pressButton('Done');

    await simulator.reloadApp();
    await app.openTab('Stays');
    await expect(app.getFigure('Stays')).toHaveText('2');

    await app.pressButton('Clear filters');
    await expect(app.getFigure('Stays')).toHaveText('4');
  });

  test('a pin matches the stays within its radius', async ({ app }) => {
    // The pin starts at the newest fix, 500 m east of the café and under 300 m from the studio.
    await app.pressButton('Near a pin');
    await app.fillField('Radius in metres', '300');
    await app.pressButton('Search here');

    await expect(app.stayCards).toHaveText([/Mon, 1 Jun/]);
  });

  test('a pattern cell finds the stays under way in that hour', async ({
    app,
  }) => {
    await app.pressButton('Monday 10:00, 1.0 hours');

    await expect(app.stayCards).toHaveText([/Mon, 1 Jun · 09:00–12:00/]);
  });

  test('the pattern of places ranks them by hours', async ({ page, app }) => {
    await app.selectOption('Places');

    await expect(page.getByTestId('ranked-place')).toHaveText([
      /1 visit.*3.0 h/,
      /2 visits.*1.3 h/,
      /1 visit.*0.3 h/,
    ]);
  });

  test('a stay opens its day in History', async ({ app }) => {
    await app.pressButton(/Sun, 7 Jun/);

    await expect(app.getButton('Choose dates: Sun, 7 Jun')).toBeVisible();
  });
});
