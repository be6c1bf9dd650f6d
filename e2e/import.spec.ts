import { GOOGLE_TIMELINE_JSON } from './support/google-timeline';
import { MORNING_WALK } from './support/positions';
import { expect, test } from './support/test';

test.beforeEach(async ({ app, simulator }) => {
  await simulator.openOnboarded();
  await app.openTab('Stays');
  await app.pressButton('Import history');
});

test('a Google Timeline export becomes stays in their own local time', async ({
  app,
}) => {
  await app.chooseFile('Timeline.json', GOOGLE_TIMELINE_JSON);
  await app.pressButton('Import');
  await app.pressButton('Search stays');

  await expect(app.stayCards).toHaveText([/Tue, 4 Mar 2025 · 19:00–20:30/]);
});

test('undoing an import keeps the recorded history', async ({
  app,
  simulator,
}) => {
  await simulator.injectPositions(MORNING_WALK);
  await app.chooseFile('Timeline.json', GOOGLE_TIMELINE_JSON);
  await app.pressButton('Import');

  await app.pressButton(/^Undo last import/);
  await app.pressButton('Undo import');
  await expect(app.getText('Import undone')).toBeInViewport();

  await app.pressButton('Back');
  await expect(app.getText('No stays match these conditions')).toBeVisible();
  await app.openTab('Map');
  await expect(app.getFigure('Distance')).toHaveText('1.90 km');
});

test('a double tap on Import imports once', async ({ app }) => {
  await app.chooseFile('Timeline.json', GOOGLE_TIMELINE_JSON);

  await app.getButton('Import').dblclick();

  await expect(app.getText('Import complete')).toBeVisible();
  await expect(app.getButton(/^Undo last import/)).toContainText('3 fixes');
});

test('a truncated file is refused with the reason', async ({ app }) => {
  await app.chooseFile('Timeline.json', GOOGLE_TIMELINE_JSON.slice(0, -40));

  await expect(app.getText('Nothing was imported')).toBeVisible();
  await expect(
    app.getText(/^“Timeline.json” stops before its end/),
  ).toBeVisible();
});
