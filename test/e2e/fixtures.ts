import { test as base, expect } from '@playwright/test';
import { createTemporaryDatabase } from '../../dev/backend/database';
import { PhoneDriver } from '../../dev/web/phoneDriver';
import { startStack, type Stack } from '../../dev/web/stack';

export { expect };

/** Each worker has its own server and database. A test fails on any uncaught error or React error in the page. */
export const test = base.extend<
  { driver: PhoneDriver; setBackendFault: (mode: string) => Promise<unknown> },
  { stack: Stack }
>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const database = await createTemporaryDatabase();
      const stack = await startStack('development', database.url);
      await use(stack);
      await stack.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ stack }, use) => use(stack.url),
  async setBackendFault({ request }, use) {
    const setMode = mode => request.put('/api/dev/fault', { data: { mode } });
    await use(setMode);
    await setMode('none');
  },
  async driver({ page }, use) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errors.push(message.text());
    });
    await use(new PhoneDriver(page));
    expect(errors).toEqual([]);
  },
});
