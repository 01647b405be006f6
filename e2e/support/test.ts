import { test as baseTest, expect } from '@playwright/test';
import { createPhone } from './createPhone';
import { startStack } from './startStack';

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture names from this pattern.
  server: async ({}, use) => {
    const server = await startStack();
    await use(server);
    await server.close();
  },

  /** Opens the app on a new phone, signed in as `user` when one is given. */
  openPhone: async ({ browser, server }, use) => {
    const contexts = [];
    const pageErrors = [];
    await use(async (user, path = 'home') => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
      const phone = await createPhone(context, server, user);
      await phone.openPath(path);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
