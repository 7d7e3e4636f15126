import { test as base, expect } from '@playwright/test';

import {
  createTranslator,
  type Language,
  type Translate,
} from '@/infrastructure/localization/translator';

import { PORTS } from './environment';

/** Chromium itself logs each failed request. The app cannot suppress these lines. */
const BROWSER_NETWORK_LOG = /^Failed to load resource|^WebSocket connection to/;

export const test = base.extend<{ t: Translate; consoleCheck: void }>({
  t: ({ locale }, provideFixture) => provideFixture(createTranslator(locale as Language)),

  /** Fails a test in which the app logs an error or a warning, or throws. */
  consoleCheck: [
    async ({ page }, runTest) => {
      const messages: string[] = [];
      page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !BROWSER_NETWORK_LOG.test(message.text())) messages.push(message.text());
      });
      // Metro's sockets would reload the page on a file change, and warn when a test goes offline.
      await page.routeWebSocket(
        ({ port }) => port === PORTS.PREVIEW_PORT,
        () => {},
      );
      await runTest();
      expect(messages, 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
