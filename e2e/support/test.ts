import {
  test as baseTest,
  type ConsoleMessage,
  expect,
} from '@playwright/test';

import { type AppDriver, createAppDriver } from './app-driver';
import { createMapDriver, type MapDriver } from './map-driver';
import {
  createSimulatorDriver,
  type SimulatorDriver,
} from './simulator-driver';

export { expect };

type Fixtures = {
  /** Console errors and warnings, page errors and external requests. Any entry fails the flow. */
  browserProblems: string[];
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

export const test = baseTest.extend<Fixtures>({
  browserProblems: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      context.on('console', message => {
        if (isProblemMessage(message)) {
          problems.push(`Console ${message.type()}: ${message.text()}`);
        }
      });
      context.on('weberror', webError => {
        problems.push(`Page error: ${webError.error().stack}`);
      });
      context.on('request', request => {
        if (isExternalUrl(new URL(request.url()))) {
          problems.push(`External request: ${request.url()}`);
        }
      });

      await provide(problems);

      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  simulator: ({ page }, provide) => provide(createSimulatorDriver(page)),
  map: ({ page }, provide) => provide(createMapDriver(page)),
  app: ({ page }, provide) => provide(createAppDriver(page)),
});
