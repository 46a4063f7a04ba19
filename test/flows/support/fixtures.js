import { test as base, expect } from '@playwright/test';
import { createUser } from './user.js';

// The browser logs every refused or dropped request, which tests cause on purpose.
const EXPECTED = /^Failed to load resource/;

export const test = base.extend({
  /** A new person on a new phone. Any console error fails the test. */
  async user({ page }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on(
      'console',
      (message) =>
        message.type() === 'error' && !EXPECTED.test(message.text()) && errors.push(message.text()),
    );
    await page.clock.install();
    await provide(await createUser(page, process.env.PLUMBLINE_URL));
    expect(errors).toEqual([]);
  },

  /** The same person on a second phone. */
  async otherPhone({ browser, user }, provide) {
    const context = await browser.newContext();
    await provide(await createUser(await context.newPage(), process.env.PLUMBLINE_URL, user.email));
    await context.close();
  },
});

export { expect };
