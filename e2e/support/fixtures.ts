import { test as baseTest, expect } from '@playwright/test';

import { getApiUrl } from '../../test/support/devApi';
import { AppPage } from './AppPage';

/** Chromium logs every failed request, including those that a test forces. */
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Adds the `app` fixture, which fails its test on an uncaught exception or a console error or warning. */
export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page, context }, runTest, testInfo) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !NETWORK_ERROR_PATTERN.test(message.text())) {
        errors.push(message.text());
      }
    });
    await context.addInitScript((apiUrl) => {
      globalThis.TALLYPORT_TEST_API_URL = apiUrl;
    }, getApiUrl());
    // Without Metro's sockets, a file saved during the run does not reload the page.
    await context.routeWebSocket(/\/(hot|message)$/, () => {});

    const app = new AppPage(page, testInfo.project.name);
    await runTest(app);

    await app.restoreRequests();
    expect(errors).toEqual([]);
  },
});

export { expect };
export { callApi, createAccount, createSession } from '../../test/support/devApi';
