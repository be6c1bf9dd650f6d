import { VENUES } from '../dev/town/venues';
import { createStay } from './support/positions';
import { expect, test } from './support/test';

test.beforeEach(async ({ app, simulator }) => {
  await simulator.openOnboarded();
  await simulator.injectPositions([
    ...createStay('06-12 08:00', 30, VENUES.heronCafe),
    ...createStay('06-12 09:00', 60, VENUES.studio),
  ]);
  await app.openTab('History');
  await app.pressButton('Timeline');
});

test('the timeline lists stays, trips and gaps in order', async ({ page }) => {
  const entries = page
    .getByRole('list', { name: 'Timeline' })
    .getByRole('listitem');

  await expect(entries).toHaveText([
    /08:00–08:30.*30 min/,
    /500 m trip.*08:30–08:31/,
    /Nothing recorded.*08:31–09:00.*in a straight line, not counted/,
    /09:00–10:00.*1 h/,
    /500 m trip.*10:00–10:01/,
  ]);
});

test('a trip in the timeline becomes the selection', async ({ app }) => {
  await app.pressButton(/trip 08:30–08:31/);

  await expect(app.getText('Selected 08:30–08:31')).toBeVisible();
});

test('a stay in the timeline opens Place Detail', async ({ app }) => {
  await app.pressButton(/09:00–10:00/);

  await expect(app.placeDetail).toContainText('Quay Street');
  await expect(app.placeDetail).toContainText('1 stay here');
});
