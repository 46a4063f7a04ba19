import { randomInt, randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { recordSpeech } from './recordSpeech.js';

// Matches the app and its modals, but not the dev panel.
const APP_SELECTOR = 'body > div';
const CLOCK_STEP_SEC = 0.5;

/** A page object for one user. `advanceClock` and `waitUntilVisible` need `page.clock.install()`. */
export async function createUser(page, url, email = `${randomUUID().slice(0, 8)}@example.com`) {
  const app = page.locator(APP_SELECTOR);
  // A distinct client IP keeps tests from sharing the server's sign-in rate limits.
  await page
    .context()
    .setExtraHTTPHeaders({ 'x-forwarded-for': `10.${randomInt(256)}.${randomInt(256)}.1` });
  await page.addInitScript(recordSpeech);

  const user = {
    page,
    email,
    getByRole: (role, name) => app.getByRole(role, { name, exact: typeof name === 'string' }),
    getByText: (text) =>
      app.getByText(text).filter({ visible: true }).and(app.locator(':not([aria-hidden=true] *)')),
    getByTestId: (testId) => app.getByTestId(testId).filter({ visible: true }),
    tap: (name, role = 'button') => user.getByRole(role, name).last().click(),
    fillField: (label, text) => user.getByRole('textbox', label).fill(text),
    openTab: (name) => user.tap(new RegExp(name), 'tab'),
    openPath: (path = '/') => page.goto(url + path),

    advanceClock: (seconds) => page.clock.runFor(seconds * 1000),

    /** Advances the clock until `locator` is visible, for at most `timeoutSec` of app time. */
    async waitUntilVisible(locator, timeoutSec = 120) {
      for (let elapsedSec = 0; elapsedSec < timeoutSec; elapsedSec += CLOCK_STEP_SEC) {
        if (await locator.first().isVisible()) return;
        await user.advanceClock(CLOCK_STEP_SEC);
      }
      await expect(locator.first()).toBeVisible();
    },

    getSpokenLines: () => page.evaluate(() => globalThis.spoken.map(({ text }) => text)),

    async readCode() {
      const response = await page.request.get(`${url}/dev/mail`, { params: { to: email } });
      return (await response.json()).mail.code;
    },

    /** Ends when the code has been entered. */
    async signIn() {
      if (!page.url().startsWith(url)) await user.openPath();
      await user.fillField('E-mail address', email);
      await user.tap('Send me a code');
      await expect(user.getByRole('textbox', 'Sign-in code')).toBeVisible();
      await user.fillField('Sign-in code', await user.readCode());
    },

    /** Creates an account, skips pairing, and ends on the Classes tab. */
    async signUp(displayName = 'Tester') {
      await user.signIn();
      await user.fillField('Your name', displayName);
      await user.tap('Skip');
      await expect(user.getByRole('radiogroup', 'Length')).toBeVisible();
    },

    /** Sets the simulation's `manner`, `wornCount` or `switchedOff`. */
    configureSimulation: (settings) =>
      page.evaluate((change) => globalThis.plumbline.studio.store.setState(change), settings),

    /** Pairs sensors without going through the pairing screen. */
    async pairSensors(wornCount) {
      await user.configureSimulation({ wornCount });
      await page.evaluate(() => {
        const { studio, services } = globalThis.plumbline;
        return studio.pairWith(services.auth.store.getState().account.kit);
      });
    },

    /** Calls a method of one of the account's services, for test setup. */
    callService: (serviceName, methodName, ...args) =>
      page.evaluate(
        (call) => {
          const { account } = globalThis.plumbline.services.auth.store.getState();
          return account[call.serviceName][call.methodName](...call.args);
        },
        { serviceName, methodName, args },
      ),

    /** Saves a custom class. Each of `steps` is `[poseId, holdSec]`. */
    createClass: (title, ...steps) =>
      user.callService('classes', 'save', randomUUID(), {
        title,
        level: 'beginner',
        steps: steps.map(([poseId, holdSec]) => ({ poseId, holdSec })),
      }),

    async startClass(title) {
      await user.tap(new RegExp(`^${title}`));
      await user.tap('Start');
    },

    /** Opens the dev panel, passes its locator to `callback`, then closes it. */
    async withDevPanel(callback) {
      const panel = page.getByRole('complementary', { name: 'Dev panel' });
      await panel.locator('summary').click();
      await callback(panel);
      await panel.locator('summary').click();
    },
  };
  return user;
}
