import { VENUES } from '../dev/town/venues';
import { createStay, MORNING_WALK } from './support/positions';
import { expect, test } from './support/test';

test.beforeEach(async ({ app, simulator }) => {
  await simulator.openOnboarded();
  await app.pressButton('Settings');
});

test('a sampling mode applies at once', async ({ app, simulator }) => {
  await app.selectOption(/^Precise/);

  await expect
    .poll(simulator.readLocationState)
    .toMatchObject({ samplingMode: 'precise' });
});

test('miles replace kilometres', async ({ app, simulator }) => {
  await simulator.injectPositions(MORNING_WALK);

  await app.selectOption('Miles');
  await app.pressButton('Back');

  await expect(app.getFigure('Distance')).toHaveText('1.18 mi');
  await app.openTab('History');
  await expect(app.getText('1.18 mi trip')).toBeVisible();
  await expect(app.getText(/\d km/)).toHaveCount(0);
});

test('a stay threshold rebuilds past stays', async ({ app, simulator }) => {
  await simulator.injectPositions([
    ...createStay('06-10 08:00', 15, VENUES.heronCafe),
    ...createStay('06-10 09:00', 60, VENUES.studio),
  ]);

  await app.pressButton(/^Shortest stay/);
  await app.fillField('Minutes', '20');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await app.openTab('Stays');
  await expect(app.stayCards).toHaveText([/09:00–10:00/]);
});
