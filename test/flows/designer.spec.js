import { expect, test } from './support/fixtures.js';
import { saveSessions } from './support/sessions.js';

test.beforeEach(async ({ user }) => {
  await user.signUp();
  await user.openTab('Designer');
});

test('an empty class shows an error for the title and for the steps', async ({ user }) => {
  await user.tap('New class');
  await user.tap('Save and preview');
  await expect(user.getByRole('alert')).toHaveText(['Enter a title.', 'Add at least one pose.']);
});

test('a fourth class on the free tier opens the Paywall', async ({ user }) => {
  for (const title of ['One', 'Two', 'Three']) await user.createClass(title, ['mountain', 10]);
  await expect(user.getByText('3 of 3 free classes used')).toBeVisible();
  await user.tap('New class');
  await expect(user.getByRole('heading', 'Plumbline Premium')).toBeVisible();
});

test('a deleted class’s session shows "Deleted class"', async ({ user }) => {
  const { id: classId } = await user.createClass('One', ['mountain', 10]);
  await saveSessions(user, 1, { classId });
  await user.tap(/^One/);
  await user.tap('Delete class');
  await user.tap('Delete');
  await user.openTab('Timeline');
  await expect(user.getByTestId('session-row')).toContainText('Deleted class');
});

test.describe('a draft with three poses', () => {
  const TITLE = 'My <b>flow</b>';

  test.beforeEach(async ({ user }) => {
    await user.tap('New class');
    await user.fillField('Title', TITLE);
    await user.tap('Add poses');
    for (const poseName of ['Mountain', 'Chair', 'Plank']) {
      await user.fillField('Search poses', poseName);
      await user.tap(`Add ${poseName}`);
    }
    await user.tap('Done · 3 poses');
  });

  test('is reordered by dragging', async ({ user, page }) => {
    const handle = user.getByRole('img', /^Reorder Mountain/);
    await handle.hover();
    const { x, y, height } = await handle.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + 20, y + 2.7 * height, { steps: 12 });
    await page.mouse.up();
    await expect(user.getByTestId('step')).toHaveText([/Chair/, /Plank/, /Mountain/]);
  });

  test('is reordered with Move up', async ({ user }) => {
    await user.getByTestId('step').nth(1).click();
    await user.tap('Move up');
    await user.tap('Done');
    await expect(user.getByTestId('step')).toHaveText([/Chair/, /Mountain/, /Plank/]);
  });

  test('shows an error for a hold under 5 s', async ({ user }) => {
    await user.getByTestId('step').first().click();
    await user.fillField('Hold in seconds', '4');
    await user.getByRole('textbox', 'Hold in seconds').blur();
    await expect(user.getByRole('alert')).toHaveText('Hold for 5 to 300 whole seconds.');
  });

  test('speaks a step’s note in its lead-in', async ({ user }) => {
    await user.getByTestId('step').first().click();
    await user.fillField('Note (optional)', 'Think long.');
    await user.tap('Done');
    await user.tap('Save and preview');
    await user.tap('Start');
    await user.waitUntilVisible(user.getByText(/^Hold$/));
    expect(await user.getSpokenLines()).toContain('Think long.');
  });

  test('is no longer listed as a draft after saving', async ({ user }) => {
    await user.tap('Save and preview');
    await expect(user.getByRole('heading', TITLE)).toBeVisible();
    await user.tap('Back');
    await expect(user.getByText('1 of 3 free classes used')).toBeVisible();
    await expect(user.getByText(/Draft|Unsaved/)).toHaveCount(0);
  });

  test('survives a failed save and a restart', async ({ user, context }) => {
    await context.setOffline(true);
    await user.tap('Save and preview');
    await expect(user.getByRole('alert')).toContainText('We couldn’t reach Plumbline');
    await context.setOffline(false);

    await user.openPath('/designer');
    await user.tap(/^My <b>flow.*Draft/);
    await expect(user.getByTestId('step')).toHaveCount(3);
  });
});
