import type { Page } from '@playwright/test';

import { measureDistanceM } from '@/lib/geo/distance';

import { MORNING_WALK } from './support/positions';
import { expect, test } from './support/test';

async function replayTrace(page: Page, lines: string[]) {
  await page.getByRole('button', { name: 'Simulator' }).click();
  await page.getByLabel('Replay a trace CSV').setInputFiles({
    name: 'trace.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}

test('recorded history survives a reload', async ({ app, simulator }) => {
  await simulator.openOnboarded();
  await simulator.injectPositions(MORNING_WALK);

  await simulator.reloadApp();

  await expect(app.getFigure('Distance')).toHaveText('1.90 km');
});

test('a replayed trace is recorded, and its date is reported', async ({
  page,
  app,
  simulator,
}) => {
  await simulator.openOnboarded();

  await replayTrace(page, [
    'timestamp_ms,lat,lon',
    ...MORNING_WALK.map(
      ({ timestamp, lat, lon }) => `${timestamp},${lat},${lon}`,
    ),
  ]);

  await expect(page.getByText('See 12 Jun 2026 in History')).toBeVisible();
  await expect(app.getFigure('Distance')).toHaveText('1.90 km');
});

test('a malformed trace is reported with its row', async ({
  page,
  simulator,
}) => {
  await simulator.openOnboarded();

  await replayTrace(page, ['timestamp_ms,lat,lon', '1781280000000,north,5.6']);

  await expect(page.getByText('row 1: missing or invalid lat')).toBeVisible();
});

test('the simulated walk moves on from the end of the sample', async ({
  simulator,
}) => {
  const readPosition = async () =>
    (await simulator.readLocationState()).position;
  await simulator.openSample({ dayCount: 1 });
  const startPosition = await readPosition();

  await expect.poll(readPosition).not.toEqual(startPosition);

  expect(measureDistanceM(startPosition, await readPosition())).toBeLessThan(
    20,
  );
});

test('a wide window shows the sample beside a panel that can reset it', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/?days=2');
  const phone = page.getByTitle('Yesterway').contentFrame();
  await expect(phone.getByTestId('track-line')).not.toHaveCount(0, {
    timeout: 30_000,
  });

  await page.getByRole('button', { name: 'Reset to empty' }).click();

  await expect(page.getByLabel('Permission')).toHaveValue('undetermined');
  await expect(phone.getByTestId('track-line')).toHaveCount(0);
});
