import { HOUR_MS } from '@/lib/time/durations';

import { createWalk, MORNING_WALK } from './support/positions';
import { expect, test } from './support/test';

test.beforeEach(({ simulator }) => simulator.openOnboarded());

test('revoking the permission pauses recording and shows a toast', async ({
  app,
  simulator,
}) => {
  await expect(app.recordingSwitch).toBeChecked();

  await simulator.setLocationState({ permission: 'denied' });

  await expect(app.getText(/^Location access was turned off/)).toBeInViewport();
  await expect(app.recordingSwitch).not.toBeChecked();
});

test('approximate location shows a notice', async ({ app, simulator }) => {
  await simulator.setLocationState({ isPrecise: false });

  await expect(app.getText('Precise location is off')).toBeVisible();
});

test('a pause breaks the line and adds no distance', async ({
  app,
  map,
  simulator,
}) => {
  await simulator.injectPositions(MORNING_WALK);

  await app.recordingSwitch.click();
  await expect(app.recordingSwitch).not.toBeChecked();
  await app.recordingSwitch.click();
  await expect(app.recordingSwitch).toBeChecked();
  await simulator.injectPositions(
    createWalk('06-12 09:25', { origin: { x: 2500, y: 0 } }),
  );

  await expect(map.getLines('track-line')).toHaveCount(2);
  await expect(app.getFigure('Distance')).toHaveText('3.80 km');
});

test('today rolls over at midnight', async ({ app, map, simulator }) => {
  await simulator.injectPositions(MORNING_WALK);
  await expect(map.getLines('track-line')).toHaveCount(1);

  await simulator.advanceClock(6 * HOUR_MS);

  await expect(app.getText('No movement recorded yet')).toBeVisible();
  await expect(map.getLines('track-line')).toHaveCount(0);
});

test('the layer switch shows the satellite map', async ({ page, map }) => {
  await page.getByRole('switch', { name: 'Satellite' }).click();

  await expect(map.canvas).toHaveAttribute('data-style', 'satellite');
});
