// Writes the README's pictures. Needs a running `npm run dev`.
import { chromium } from '@playwright/test';

import { createAppDriver } from '../e2e/support/app-driver';
import playwrightConfig from '../playwright.config';

const PREVIEW_URL = process.argv[2] ?? 'http://127.0.0.1:5183';
const ANIMATION_MS = 1500;

async function takeScreenshots() {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    timezoneId: 'UTC',
  });
  const { openTab, pressButton, selectOption, recordingSwitch } =
    createAppDriver(page);

  async function saveScreenshot(name: string) {
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: `docs/images/${name}.png` });
  }

  await page.goto(`${PREVIEW_URL}/?sample&now=2026-06-09T18:30Z`);
  await recordingSwitch.waitFor();
  await saveScreenshot('map');

  await openTab('History');
  await pressButton('Previous day');
  await saveScreenshot('history');

  await openTab('Stays');
  await pressButton(/^Time of day/);
  await selectOption('Lunchtime');
  await pressButton('Done');
  await saveScreenshot('stays');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('button', { name: 'Show on map' }).first().click();
  await saveScreenshot('place');
  await browser.close();
}

void takeScreenshots();
