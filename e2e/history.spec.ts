import { createWalk, MORNING_WALK } from './support/positions';
import { expect, test } from './support/test';

test.beforeEach(async ({ app, simulator }) => {
  await simulator.openOnboarded();
  await simulator.injectPositions(MORNING_WALK);
  await app.openTab('History');
});

test('acceptance 2, track drawing: 20 fixes give a line of 1.90 km in 19 min', async ({
  app,
  map,
}) => {
  await expect(map.getLines('track-line')).toHaveCount(1);
  await expect(app.getFigure('Distance')).toHaveText('1.90 km');
  await expect(app.getFigure('Elapsed')).toHaveText('19 min');
});

test('acceptance 3, gap handling: a 15 min gap splits the line and adds nothing', async ({
  app,
  map,
  simulator,
}) => {
  await simulator.injectPositions(
    createWalk('06-12 09:34', { origin: { x: 3000, y: 0 } }),
  );

  await expect(map.getLines('track-line')).toHaveCount(2);
  await expect(app.getFigure('Distance')).toHaveText('3.80 km');
  await expect(app.getFigure('Moving')).toHaveText('38 min');
  await expect(app.getFigure('Elapsed')).toHaveText('53 min');
});

test('a date range adds up its days', async ({ app, simulator }) => {
  await simulator.injectPositions(createWalk('06-03 09:00'));

  await app.pressButton(/^Choose dates/);
  await app.selectOption('Date range');
  await app.pressButton('Wednesday, 3 June 2026, has history');
  await app.pressButton('Friday, 12 June 2026, has history');

  await expect(app.getFigure('Distance')).toHaveText('3.80 km');
});

test('a range of over 31 days is refused', async ({ app }) => {
  await app.pressButton(/^Choose dates/);
  await app.selectOption('Date range');
  await app.pressButton(/, 12 June 2026/);
  await app.pressButton('Previous month');
  await app.pressButton(/, 12 May 2026/);

  await expect(app.dialog).toContainText(
    'That is 32 days. Choose 31 days or fewer.',
  );
});

test('colour by speed separates a walk from a drive and shows a legend', async ({
  page,
  app,
  map,
  simulator,
}) => {
  await simulator.injectPositions(
    createWalk('06-12 09:20', {
      fixCount: 5,
      stepM: 900,
      origin: { x: 1900, y: 900 },
    }),
  );

  await page.getByRole('switch', { name: 'Colour by speed' }).click();

  await expect(app.getText('km/h')).toBeVisible();
  await expect(map.getLines('track-line')).toHaveCount(2);
  const [walkLine, driveLine] = await map.readLines('track-line');
  expect(walkLine!.color).not.toBe(driveLine!.color);
});

test('dragging a trim handle selects part of the track', async ({
  page,
  app,
  map,
}) => {
  const startHandle = page.getByRole('slider', { name: 'Selection start' });
  await startHandle.hover();
  const { y, height } = (await startHandle.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(page.viewportSize()!.width / 2, y + height / 2, {
    steps: 5,
  });
  await page.mouse.up();

  await expect(app.getButton(/Selected/)).toContainText('900 m · 9 min');
  await expect(map.getLines('dimmed-line')).toHaveCount(1);
});

test('a selection of one fix cannot be saved', async ({ app, simulator }) => {
  await simulator.injectPositions(createWalk('06-11 09:00', { fixCount: 2 }));
  await app.pressButton('Previous day');
  await app.pressButton(/^100 m · 1 min/);
  await app.pressButton('Start later');
  await expect(app.getText('Selected 09:01–09:01')).toBeVisible();

  await app.pressButton('Save route');

  await expect(app.getText('Select a longer section')).toBeInViewport();
  await expect(app.dialog).toBeHidden();
});

test('forget a stretch: its fixes go, and the line breaks there', async ({
  app,
  map,
}) => {
  await app.pressButton(/Drag the ends to trim/);
  await app.getButton('Start later').click({ clickCount: 8 });
  await app.getButton('End earlier').click({ clickCount: 8 });
  await expect(app.getText('Selected 09:08–09:11')).toBeVisible();

  await app.pressButton('Forget');
  await expect(app.dialog).toContainText('4 fixes');
  await app.pressButton('Delete');

  await expect(app.getFigure('Distance')).toHaveText('1.40 km');
  await expect(map.getLines('track-line')).toHaveCount(2);
});
