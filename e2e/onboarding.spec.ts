import { expect, test } from './support/test';

test.beforeEach(({ simulator }) => simulator.openFresh());

test('acceptance 1, empty start: History and Saved Routes are empty', async ({
  app,
}) => {
  await app.pressButton('Allow');
  await expect(app.getText('Step 2 of 2')).toBeVisible();
  await app.pressButton('Allow');
  await expect(app.recordingSwitch).toBeChecked();

  await app.openTab('History');
  await expect(app.getText('No movement recorded yet')).toBeVisible();
  await app.openTab('Routes');
  await expect(
    app.getText('Save a section from History to see it here'),
  ).toBeVisible();
});

test('declining the second step records only while the app is open', async ({
  app,
}) => {
  await app.pressButton('Allow');
  await expect(app.getText('Step 2 of 2')).toBeVisible();
  await app.pressButton('Not now');

  await expect(app.recordingSwitch).toBeChecked();
  await expect(
    app.getText('Recording only while the app is open'),
  ).toBeVisible();
});

test('denying location leaves recording paused, with a link to settings', async ({
  app,
  simulator,
}) => {
  await simulator.setLocationState({ promptAnswer: 'denied' });

  await app.pressButton('Allow');

  await expect(app.recordingSwitch).not.toBeChecked();
  await app.pressButton(/^Location off — open settings/);
  await expect(app.getText('Opens system settings')).toBeVisible();
});
