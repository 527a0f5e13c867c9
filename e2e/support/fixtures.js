import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import { storeSignIn, unlockApp } from './signIn';
import { createUser } from '../../dev/testAccounts.mjs';
import { buildRateTable } from '../../test/builders';

export { expect };

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  services: ({}, provide) => provide(JSON.parse(process.env.E2E_SERVICES)),

  /** `createDriver({ rates, records, depotId, name, isAdmin })` makes a $30/h full-time driver. */
  createDriver: ({ services }, provide) =>
    provide(({ rates, records, ...options } = {}) =>
      createUser(services, {
        ...options,
        records: { rate_table: [buildRateTable(rates)], ...records },
      }),
    ),

  /**
   * `openPhone({ user, now })` opens the app in a new browser context and returns its page. With
   * `user` it is signed in and unlocked. `now` is the instant at which its clock starts.
   */
  openPhone: async ({ browser, services }, provide) => {
    const contexts = [];
    const pageErrors = [];
    await provide(async ({ user, now, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      // Chromium treats a page that a route fulfils as public, and would deny it the loopback API.
      await context.grantPermissions(['local-network-access']);
      await context.addInitScript((url) => (globalThis.DUTYLINE_API_URL = url), services.apiUrl);
      // Fulfilled from disk, so that the app can be relaunched while offline.
      await context.route(`${services.webUrl}/**`, (route) => {
        const { pathname } = new URL(route.request().url());
        const file = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
        return route.fulfill({ path: path.join(services.webBuildDirectory, file) });
      });
      if (now) await context.clock.setSystemTime(new Date(now));
      if (user) await storeSignIn(context, user);

      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto(services.webUrl);
      if (user) await unlockApp(page);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
