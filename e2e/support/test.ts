import {
  test as baseTest,
  type BrowserContext,
  type ConsoleMessage,
  expect,
  type Page,
} from '@playwright/test';

import { type AppDriver, createAppDriver } from './app-driver';
import { createMapDriver, type MapDriver } from './map-driver';
import {
  createSimulatorDriver,
  type SimulatorDriver,
} from './simulator-driver';

export { expect };

type Fixtures = {
  simulator: SimulatorDriver;
  map: MapDriver;
  app: AppDriver;
};

/** Reanimated announces the reduced-motion setting, which the config enables for speed. */
const REDUCED_MOTION_NOTICE = '[Reanimated] Reduced motion setting is enabled';

function isProblemMessage(message: ConsoleMessage) {
  return (
    ['error', 'warning'].includes(message.type()) &&
    !message.text().startsWith(REDUCED_MOTION_NOTICE)
  );
}

function isExternalUrl({ hostname }: URL) {
  return hostname !== '' && hostname !== '127.0.0.1';
}

function collectProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('console', message => {
    if (isProblemMessage(message)) {
      problems.push(`Console ${message.type()}: ${message.text()}`);
    }
  });
  page.on('pageerror', error => problems.push(`Page error: ${error.stack}`));
  page.on('request', request => {
    if (isExternalUrl(new URL(request.url()))) {
      problems.push(`External request: ${request.url()}`);
    }
  });
  return problems;
}

export const test = baseTest.extend<Fixtures, { profile: BrowserContext }>({
  // One profile for each worker keeps compiled code cached, and stores SQLite much
  // faster than an incognito context. Opening the app resets the install.
  profile: [
    async ({ playwright, launchOptions }, provide, { project }) => {
      const context = await playwright.chromium.launchPersistentContext('', {
        ...launchOptions,
        baseURL: project.use.baseURL,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        // Never equal to UTC, so that confusing local time with UTC fails a flow.
        timezoneId: 'Europe/Amsterdam',
        permissions: ['clipboard-read', 'clipboard-write'],
        reducedMotion: 'reduce',
      });
      await provide(context);
      await context.close();
    },
    { scope: 'worker' },
  ],

  /** A console error or warning, a page error or an external request fails the flow. */
  async page({ profile }, provide) {
    const page = await profile.newPage();
    const problems = collectProblems(page);
    await provide(page);
    await page.close();
    expect(problems).toEqual([]);
  },

  simulator: ({ page }, provide) => provide(createSimulatorDriver(page)),
  map: ({ page }, provide) => provide(createMapDriver(page)),
  app: ({ page }, provide) => provide(createAppDriver(page)),
});
