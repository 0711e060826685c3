import { defineConfig } from '@playwright/test';

import { launchOptions, VIEWPORTS } from './test/e2e/support/browser';

const PREVIEW_DIR = process.env.PREVIEW_DIR ?? 'dev/dist';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8790';
const baseURL = `http://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  // The tests mostly wait for phases to pass, so even two cores can carry three.
  workers: 3,
  timeout: 150_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    launchOptions,
    viewport: VIEWPORTS.landscape,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx sirv ${PREVIEW_DIR} --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    url: baseURL,
  },
});
