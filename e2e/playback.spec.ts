import { MORNING_WALK } from './support/positions';
import { startRenderLog, takeRenderedNames } from './support/render-log';
import { expect, test } from './support/test';

test.beforeEach(async ({ page, app, simulator }) => {
  await startRenderLog(page);
  await simulator.openOnboarded();
  await simulator.injectPositions(MORNING_WALK);
  await app.openTab('History');
  await app.pressButton('Play');
});

test('playback can be paused and scrubbed', async ({ page, app, map }) => {
  const handle = page.getByRole('slider', { name: 'Playback time' });
  await app.pressButton('Pause');
  const { y, height } = (await handle.boundingBox())!;

  await page.mouse.click(page.viewportSize()!.width / 2, y + height / 2);

  await expect(handle).toHaveAttribute('aria-valuetext', '09:09');
  await expect(app.getButton('Play')).toBeVisible();
  await expect(map.getMarkers('Playback position')).toBeInViewport();
});

test('playback moves the marker without rendering the screen around it', async ({
  page,
  map,
}) => {
  async function waitForMarkerToAdvance() {
    const readMarkerX = async () =>
      (await map.getMarkers('Playback position').boundingBox())!.x;
    const startX = await readMarkerX();
    await expect.poll(readMarkerX).toBeGreaterThan(startX + 20);
  }

  await waitForMarkerToAdvance();
  expect(await takeRenderedNames(page)).toContain('HistoryScreen');

  await waitForMarkerToAdvance();

  const names = await takeRenderedNames(page);
  expect(names).toContain('PlaybackMarker');
  expect(
    names.filter(name => /^(History|MapCanvas|MapLine)/.test(name)),
  ).toEqual([]);
});
