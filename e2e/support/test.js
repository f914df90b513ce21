import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../../server/test/support/startTestServer.js';
import { createPhoneContext, PREVIEW_ORIGIN } from './phone.js';

export const test = baseTest.extend({
  /** The real server, which also works with the fixtures in server/test/support. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer(process.env.TEMPLATE_DATABASE_URL, {
        CORS_ORIGINS: PREVIEW_ORIGIN,
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** `openApp(user, contextOptions)` opens the app on a new phone. An uncaught error in the app fails the test. */
  async openApp({ browser, server }, provide) {
    const contexts = [];
    const uncaughtErrors = [];

    await provide(async (user, contextOptions) => {
      const context = await createPhoneContext(browser, server.url, user, contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
      await page.goto(PREVIEW_ORIGIN);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
