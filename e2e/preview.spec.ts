import type { Page } from '@playwright/test';

import { MINUTE_MS } from '@/lib/time/durations';

import { convertToCoordinates } from '../dev/town/geometry';
import { DEFAULT_NOW } from './support/simulator-driver';
import { expect, test } from './support/test';

/** 1 km eastwards in ten minutes, ending 20 minutes ago. */
const WALK_POSITIONS = Array.from({ length: 11 }, (_, index) => ({
  ...convertToCoordinates({ x: index * 100.1, y: 0 }),
  timestamp: Date.parse(DEFAULT_NOW) + (index - 30) * MINUTE_MS,
}));

const getDistanceFigure = (page: Page) =>
  page.getByRole('group', { name: /^Distance/ });

async function replayTrace(page: Page, lines: string[]) {
  await page.getByRole('button', { name: 'Simulator' }).click();
  await page
    .getByLabel('Replay a trace CSV')
    .setInputFiles({
      name: 'trace.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(lines.join('\n')),
    });
}

test('recorded history survives a reload', async ({ page, simulator }) => {
  await simulator.openOnboarded();
  await simulator.injectPositions(WALK_POSITIONS);

  await simulator.reloadApp();

  await expect(getDistanceFigure(page)).toContainText('1.00 km');
});

test('a replayed trace is recorded, and its date is reported', async ({
  page,
  simulator,
}) => {
  await simulator.openOnboarded();

  await replayTrace(page, [
    'timestamp_ms,lat,lon',
    ...WALK_POSITIONS.map(
      ({ timestamp, lat, lon }) => `${timestamp},${lat},${lon}`,
    ),
  ]);

  await expect(page.getByText('See 12 Jun 2026 in History')).toBeVisible();
  await expect(getDistanceFigure(page)).toContainText('1.00 km');
});

test('a malformed trace is reported with its row', async ({
  page,
  simulator,
}) => {
  await simulator.openOnboarded();

  await replayTrace(page, ['timestamp_ms,lat,lon', '1781280000000,north,5.6']);

  await expect(page.getByText('row 1: missing or invalid lat')).toBeVisible();
});

test('the simulated walk extends today’s track', async ({
  page,
  simulator,
  map,
}) => {
  await simulator.openOnboarded();
  await simulator.setLocationState({ hasSignal: true });
  await expect
    .poll(simulator.readLocationState)
    .toMatchObject({ samplingMode: 'balanced' });

  await page.clock.runFor(MINUTE_MS);

  await expect(map.getLines('track-line')).toHaveCount(1);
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
