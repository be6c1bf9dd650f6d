import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const port = process.env.E2E_PORT ?? '5184';
const baseURL = `http://127.0.0.1:${port}`;
const viteOptions = '--config dev/web/vite.config.mts --logLevel error';

const executablePath =
  process.env.CHROMIUM_PATH ??
  execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL,
    launchOptions: {
      executablePath,
      // Blocks other hosts. Request interception would too, but it disables the HTTP cache.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --port ${port}`,
    // Keeps React's development warnings in the bundle.
    env: { NODE_ENV: 'development' },
    url: baseURL,
    timeout: 180_000,
  },
});
