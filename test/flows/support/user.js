import { randomInt, randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { recordSpeech } from './recordSpeech.js';

// The app and its sheets, without the dev panel.
const APP = 'body > div';

/** A person with the app open in `page`. Time flows by itself, and `wait` hurries it. */
export async function createUser(page, url, email = `${randomUUID().slice(0, 8)}@example.com`) {
  const app = page.locator(APP);
  // As a proxy would report it, so that users don't share the server's sign-in limits.
  await page
    .context()
    .setExtraHTTPHeaders({ 'x-forwarded-for': `10.${randomInt(256)}.${randomInt(256)}.1` });
  await page.clock.install();
  await page.addInitScript(recordSpeech);

  const user = {
    page,
    email,
    role: (role, name) => app.getByRole(role, { name, exact: typeof name === 'string' }),
    text: (text) =>
      app.getByText(text).filter({ visible: true }).and(app.locator(':not([aria-hidden=true] *)')),
    tagged: (testId) => app.getByTestId(testId).filter({ visible: true }),
    tap: (name, role = 'button') => user.role(role, name).last().click(),
    type: (label, text) => user.role('textbox', label).fill(text),
    openTab: (name) => user.tap(new RegExp(name), 'tab'),
    open: (path = '/') => page.goto(url + path),

    wait: (seconds) => page.clock.runFor(seconds * 1000),
    /** Hurries time on, half a second at once, until this shows. */
    async waitFor(locator, limitSec = 120) {
      for (let sec = 0; sec < limitSec && !(await locator.first().isVisible()); sec += 0.5)
        await user.wait(0.5);
      await expect(locator.first()).toBeVisible();
    },
    heard: () => page.evaluate(() => globalThis.spoken.map(({ text }) => text)),

    async readCode() {
      const reply = await page.request.get(`${url}/dev/mail`, { params: { to: email } });
      return (await reply.json()).mail.code;
    },

    /** Up to the accepted code. */
    async signIn() {
      if (!page.url().startsWith(url)) await user.open();
      await user.type('E-mail address', email);
      await user.tap('Send me a code');
      await expect(user.role('textbox', 'Sign-in code')).toBeVisible();
      await user.type('Sign-in code', await user.readCode());
    },

    /** A new account, as far as the Classes tab. */
    async join(name = 'Tester') {
      await user.signIn();
      await user.type('Your name', name);
      await user.tap('Skip');
      await expect(user.role('radiogroup', 'Length')).toBeVisible();
    },

    /** Sets the simulated practitioner's `manner`, `wornCount` or `switchedOff`. */
    steer: (choices) =>
      page.evaluate((change) => globalThis.plumbline.studio.store.setState(change), choices),

    /** Wears sensors that were paired on an earlier day. */
    async wearSensors(wornCount) {
      await user.steer({ wornCount });
      await page.evaluate(() => {
        const { studio, services } = globalThis.plumbline;
        return studio.pairWith(services.auth.store.getState().account.kit);
      });
    },

    /** Calls one of the account's services, to arrange what a test starts from. */
    arrange: (part, method, ...values) =>
      page.evaluate(
        ([part, method, values]) =>
          globalThis.plumbline.services.auth.store.getState().account[part][method](...values),
        [part, method, values],
      ),

    /** Opens the dev panel for `use`, then closes it again. */
    async withPanel(use) {
      const panel = page.getByRole('complementary', { name: 'Dev panel' });
      await panel.locator('summary').click();
      await use(panel);
      await panel.locator('summary').click();
    },
  };
  return user;
}
