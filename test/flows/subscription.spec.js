import { text } from 'node:stream/consumers';
import Papa from 'papaparse';
import { expect, test } from './support/fixtures.js';
import { saveSessions } from './support/sessions.js';

/** `buttonName` is the button to press in the local store's payment sheet. */
async function runCheckout(user, buttonName) {
  await user.tap(/^Subscribe for/);
  await user.page.getByRole('button', { name: buttonName, exact: true }).click();
}

async function downloadExport(user, optionName) {
  await user.tap('Export data');
  const downloadPromise = user.page.waitForEvent('download');
  await user.tap(optionName);
  const download = await downloadPromise;
  return text(await download.createReadStream());
}

test.beforeEach(({ user }) => user.signUp());

test.describe('the Paywall, opened from a locked class', () => {
  async function buyAndOpenClass(user) {
    await user.tap(/^Monthly/, 'radio');
    await runCheckout(user, 'Pay');
    await expect(user.getByText(/Premium monthly, paid until/)).toBeVisible();
    await user.tap('Done');
    await user.tap(/Plumbline Studio Intermediate/);
  }

  test.beforeEach(async ({ user }) => {
    await user.tap('Intermediate', 'radio');
    await user.tap(/Needs Premium/);
  });

  test('unlocks the class after a purchase', async ({ user }) => {
    await buyAndOpenClass(user);
    await expect(user.getByRole('button', 'Start')).toBeVisible();
  });

  test('stays open after a cancelled payment', async ({ user }) => {
    await runCheckout(user, 'Cancel payment');
    await expect(user.getByText('You haven’t been charged')).toBeVisible();
    await expect(user.getByRole('heading', 'Plumbline Premium')).toBeVisible();
  });

  test('shows an error after a declined payment', async ({ user }) => {
    await runCheckout(user, 'Decline the card');
    await expect(user.getByRole('alert')).toBeVisible();
    await expect(user.getByRole('heading', 'Plumbline Premium')).toBeVisible();
  });

  test('returns when the subscription expires', async ({ user }) => {
    await buyAndOpenClass(user);
    await user.withDevPanel((panel) =>
      panel.getByRole('button', { name: 'Let the subscription expire' }).click(),
    );
    await expect(user.getByRole('heading', 'Plumbline Premium')).toBeVisible();
  });

  test('says when there is nothing to restore', async ({ user }) => {
    await user.tap('Restore purchases');
    await expect(user.getByText('no current subscription to restore')).toBeVisible();
  });

  test('restores a purchase made on another device', async ({ user, page }) => {
    const accountId = await page.evaluate(
      () => globalThis.plumbline.services.auth.store.getState().account.userId,
    );
    await page.request.post(`${process.env.PLUMBLINE_URL}/store/control/buy`, {
      data: { accountId, plan: 'yearly' },
    });
    await user.tap('Restore purchases');
    await expect(user.getByRole('heading', 'You have Premium')).toBeVisible();
  });
});

test('5 unsynced sessions export as 5 CSV rows while offline', async ({ user, context }) => {
  await context.setOffline(true);
  await saveSessions(user, 5);
  await user.openTab('Settings');
  const csv = await downloadExport(user, /^Session totals/);
  const { data: rows } = Papa.parse(csv, { header: true, skipEmptyLines: true });
  expect(rows.map((row) => row['Session ID']).sort()).toEqual([
    'day-1',
    'day-2',
    'day-3',
    'day-4',
    'day-5',
  ]);
});

test('the JSON export requires a subscription', async ({ user }) => {
  await saveSessions(user, 2);
  await user.openTab('Settings');
  await user.tap('Export data');
  await user.tap(/^Everything/);
  await runCheckout(user, 'Pay');
  await user.tap('Done');
  const json = await downloadExport(user, /^Everything/);
  expect(JSON.parse(json).sessions).toHaveLength(2);
});
