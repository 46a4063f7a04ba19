import { expect, test } from './support/fixtures.js';
import { saveSessions } from './support/sessions.js';

const EMPTY_TIMELINE_TEXT = 'Finish a practice to start your timeline';

function getStoredKeys(page) {
  return page.evaluate(() =>
    Object.keys(localStorage).filter((key) => key.startsWith('plumbline') || key === 'dev:tokens'),
  );
}

async function deleteAccount(user) {
  await user.openTab('Settings');
  await user.tap('Delete account');
  await expect(user.getByText('This doesn’t cancel a subscription')).toBeVisible();
  await user.tap('Delete everything');
  await expect(user.getByText('have been deleted')).toBeVisible();
}

test.beforeEach(({ user }) => user.signUp());

test('a new account has an empty timeline', async ({ user }) => {
  await user.openTab('Timeline');
  await expect(user.getByText(EMPTY_TIMELINE_TEXT)).toBeVisible();
  await expect(user.getByTestId('session-row')).toHaveCount(0);
});

test('a class finished offline syncs after reconnecting', async ({ user, otherPhone, context }) => {
  await context.setOffline(true);
  await user.startClass('First Steps');
  await expect(user.getByRole('heading', 'Mountain')).toBeVisible();
  await user.advanceClock(330);
  await user.tap('Save');
  await expect(user.getByTestId('session-row')).toContainText('Not synced');

  await context.setOffline(false);
  await expect(user.getByTestId('session-row')).not.toContainText('Not synced');
  await otherPhone.signIn();
  await otherPhone.openTab('Timeline');
  await expect(otherPhone.getByTestId('session-row')).toContainText('First Steps');
});

test('a cold start with the server unreachable shows classes and the timeline', async ({
  user,
  page,
}) => {
  // The browser must still fetch the bundle, so only API requests are blocked.
  await page.route('**/api/**', (route) => route.abort());
  await saveSessions(user, 1);
  await user.openPath();
  await expect(user.getByRole('button', /^First Steps/)).toBeVisible();
  await user.openTab('Timeline');
  await expect(user.getByTestId('session-row')).toContainText('Not synced');
});

test('settings sync to a second phone', async ({ user, otherPhone }) => {
  await user.openTab('Settings');
  await user.tap(/^Relaxed/, 'radio');
  await user.tap('Cue voice', 'switch');
  await expect(user.getByRole('switch', 'Cue voice')).not.toBeChecked();
  await user.callService('sync', 'now');

  await otherPhone.signIn();
  await otherPhone.openTab('Settings');
  await expect(otherPhone.getByRole('radio', /^Relaxed/)).toBeChecked();
  await expect(otherPhone.getByRole('switch', 'Cue voice')).not.toBeChecked();
});

test('the sample cue plays at the cue volume', async ({ user, page }) => {
  await user.openTab('Settings');
  await user.tap('Cue volume', 'slider');
  await expect(user.getByText('50%')).toBeVisible();
  await user.tap('Play a sample cue');
  expect(await page.evaluate(() => globalThis.spoken.map(({ volume }) => volume))).toEqual([0.5]);
});

test('a session deletion syncs to a second phone', async ({ user, otherPhone }) => {
  await saveSessions(user, 2);
  await user.callService('sync', 'now');
  await otherPhone.signIn();
  await otherPhone.openTab('Timeline');
  await expect(otherPhone.getByTestId('session-row')).toHaveCount(2);

  await user.openTab('Timeline');
  await user.getByTestId('session-row').first().click();
  await user.tap('Delete practice');
  await user.tap('Delete');
  await expect(user.getByTestId('session-row')).toHaveCount(1);
  await user.callService('sync', 'now');
  await otherPhone.callService('sync', 'now');
  await expect(otherPhone.getByTestId('session-row')).toHaveCount(1);
});

test('signing out offline warns about unsynced sessions', async ({ user, context }) => {
  await context.setOffline(true);
  await saveSessions(user, 1);
  await user.openTab('Settings');
  await user.tap('Sign out');
  await expect(user.getByRole('alert')).toContainText('1 practice');
  await expect(user.getByRole('button', 'Sign out and lose them')).toBeVisible();
});

test('signing out clears local storage', async ({ user, page }) => {
  await saveSessions(user, 1);
  await user.openTab('Settings');
  await user.tap('Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect(user.getByRole('textbox', 'E-mail address')).toBeVisible();
  await expect.poll(() => getStoredKeys(page)).toEqual([]);
});

test('deleting the account clears local storage', async ({ user, page }) => {
  await user.pairSensors(2);
  await saveSessions(user, 1);
  await deleteAccount(user);
  await expect.poll(() => getStoredKeys(page)).toEqual([]);
});

test('a deleted account’s address signs up with no history', async ({ user }) => {
  await saveSessions(user, 1);
  await user.callService('sync', 'now');
  await deleteAccount(user);
  await user.signUp();
  await user.openTab('Timeline');
  await expect(user.getByText(EMPTY_TIMELINE_TEXT)).toBeVisible();
});
