import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const APP_PORT = process.env.TALLYPORT_TEST_APP_PORT ?? '8089';
const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };

/** CHROMIUM_PATH, else a Chromium on PATH, else the one from `npx playwright install chromium`. */
function findChromium(): string | undefined {
  const searchPath: string = process.env.PATH ?? '';
  const candidates = searchPath
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

const runningAppUrl = process.env.TALLYPORT_TEST_APP_URL;
const LARGE_TEXT_SPEC = 'largeText.spec.ts';
const screenshotProject = { testDir: 'e2e/screenshots', testIgnore: LARGE_TEXT_SPEC };

export default defineConfig({
  globalSetup: './e2e/support/startServer.ts',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: runningAppUrl ?? `http://localhost:${APP_PORT}`,
    actionTimeout: 30_000,
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys', use: PHONE },
    { name: 'phone', ...screenshotProject, use: PHONE },
    { name: 'dark', ...screenshotProject, use: { ...PHONE, colorScheme: 'dark' } },
    { name: 'desktop', ...screenshotProject, use: { viewport: { width: 1440, height: 900 } } },
    {
      name: 'narrow',
      ...screenshotProject,
      use: { ...PHONE, viewport: { width: 320, height: 640 } },
    },
    {
      name: 'large-text',
      testDir: 'e2e/screenshots',
      testMatch: LARGE_TEXT_SPEC,
      // Twice a phone's height holds what a phone shows at the normal text size.
      use: { ...PHONE, viewport: { width: 390, height: 1688 } },
    },
  ],
  webServer: runningAppUrl
    ? undefined
    : {
        command: `npx expo start dev --port ${APP_PORT}`,
        // Requesting the entry bundle compiles it before the first test's timeout starts.
        url: `http://localhost:${APP_PORT}/dev/index.tsx.bundle?platform=web&dev=true&hot=false&transform.engine=hermes&transform.routerRoot=app&transform.reactCompiler=true&unstable_transformProfile=hermes-stable`,
        env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_METRO_LAZY: '1' },
        timeout: 600_000,
      },
});
