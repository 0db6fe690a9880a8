import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './tools/chromium';

const STATIC_SERVER_PORT = 4173;

/** The address of a running `npm run dev`. Without it, the tests serve dev/dist/. */
const previewUrl = process.env.PREVIEW_URL;

// Workers inherit the variable, so each run has one output directory of its own.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: previewUrl ? 1 : '100%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${STATIC_SERVER_PORT}`,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    colorScheme: 'dark',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'captureScreenshots.ts' },
  ],
  webServer: previewUrl
    ? undefined
    : { command: `sirv dev/dist --dev --quiet --port ${STATIC_SERVER_PORT}`, port: STATIC_SERVER_PORT },
});
