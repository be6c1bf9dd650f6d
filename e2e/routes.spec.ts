import { createWalk, MORNING_WALK } from './support/positions';
import { expect, test } from './support/test';

test.beforeEach(async ({ app, simulator }) => {
  await simulator.openOnboarded();
  await simulator.injectPositions([
    ...createWalk('06-11 18:00'),
    ...MORNING_WALK,
  ]);
  await app.openTab('History');
});

test('acceptance 4, save and recall: a section trimmed by stepper reopens with its stats', async ({
  app,
  map,
}) => {
  await app.pressButton(/Drag the ends to trim/);
  await app.pressButton('Start later');
  await app.pressButton('End earlier');
  await expect(app.getText('1.70 km · 17 min')).toBeVisible();
  await app.saveRoute('Morning walk');

  await app.openTab('Routes');
  await app.pressButton(/^Morning walk/);

  await expect(app.getFigure('Distance')).toHaveText('1.70 km');
  await expect(app.getFigure('Elapsed')).toHaveText('17 min');
  await expect(map.getLines('track-line')).toHaveCount(1);
});

test('acceptance 5, empty name: saving is refused with a message', async ({
  app,
}) => {
  await app.pressButton('Save route');
  await app.fillField('Name', '  ');
  await app.pressButton('Save');

  await expect(app.dialog).toContainText('Enter a name');
});

test('acceptance 6, rename and delete: the list follows both', async ({
  app,
}) => {
  await app.saveRoute('Morning walk');
  await app.openTab('Routes');

  await app.pressButton('Actions for Morning walk');
  await app.pressButton('Rename');
  await app.submitName('River walk');
  await expect(app.getText('River walk')).toBeVisible();

  await app.pressButton('Actions for River walk');
  await app.pressButton('Delete');
  await expect(app.dialog).toContainText('Delete this route?');
  await app.pressButton('Delete');
  await expect(
    app.getText('Save a section from History to see it here'),
  ).toBeVisible();
});

test('a double tap on Save stores one route', async ({ app }) => {
  await app.pressButton('Save route');
  await app.fillField('Name', 'Morning walk');

  await app.getButton('Save').dblclick();

  await app.openTab('Routes');
  await expect(app.getText('Morning walk')).toHaveCount(1);
});

test.describe('with two routes', () => {
  test.beforeEach(async ({ app }) => {
    await app.saveRoute('Morning walk');
    await app.pressButton('Previous day');
    await expect(app.getButton(/trip 18:00/)).toBeVisible();
    await app.saveRoute('Evening walk');
    await app.openTab('Routes');
  });

  test('routes are listed newest first and found by name', async ({ app }) => {
    await expect(app.getText(/ walk$/)).toHaveText([
      'Morning walk',
      'Evening walk',
    ]);

    await app.fillField('Search by name', 'EVEN');

    await expect(app.getText(/ walk$/)).toHaveText(['Evening walk']);
  });

  test('a double tap on Delete removes one route', async ({ app }) => {
    await app.pressButton('Actions for Morning walk');
    await app.pressButton('Delete');
    await expect(app.dialog).toContainText('Delete this route?');

    await app.getButton('Delete').dblclick();

    await expect(app.getText(/ walk$/)).toHaveText(['Evening walk']);
  });

  test('deleting before a date leaves an older route its stats, marked "History removed"', async ({
    app,
  }) => {
    await app.openTab('Map');
    await app.pressButton('Settings');
    await app.pressButton('Delete history before a date');
    await app.pressButton(/, 12 June 2026/);
    await expect(app.dialog).toContainText(/20 fixes.*1 saved route/);
    await app.pressButton('Delete');
    await app.pressButton('Back');

    await app.openTab('Routes');

    await expect(app.getButton(/^Evening walk/)).toContainText(
      /History removed.*1.90 km · 19 min/,
    );
    await expect(app.getButton(/^Morning walk/)).not.toContainText(
      'History removed',
    );
  });
});
