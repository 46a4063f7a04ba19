import { expect, test } from './support/fixtures.js';

test.describe('a class without sensors', () => {
  test.beforeEach(async ({ user }) => {
    await user.signUp();
    await user.createClass('Short', ['mountain', 20], ['chair', 15]);
    await user.startClass('Short');
    await user.waitUntilVisible(user.getByText(/^Hold$/));
  });

  test('is saved as unscored', async ({ user }) => {
    await user.waitUntilVisible(user.getByRole('heading', 'Your practice'));
    await user.tap('Save');
    await expect(user.getByTestId('session-row')).toContainText('Unscored');
    await expect(user.getByRole('img', /Score chart/)).toHaveCount(0);
  });

  test('resumes when the End confirmation is cancelled', async ({ user }) => {
    await user.tap('End');
    await user.tap('Keep practising');
    await user.waitUntilVisible(user.getByRole('heading', 'Chair'));
  });

  test('pauses when the app goes to the background', async ({ user, page }) => {
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await expect(user.getByRole('button', 'Resume')).toBeVisible();
    const countdownText = await user.getByRole('timer').innerText();
    await user.advanceClock(30);
    expect(await user.getByRole('timer').innerText()).toBe(countdownText);
  });

  test('is not added to the timeline when discarded', async ({ user }) => {
    await user.advanceClock(2);
    await user.tap('End');
    await user.tap('End class');
    await user.tap('Discard');
    await user.tap('Discard practice');
    await user.openTab('Timeline');
    await expect(user.getByText('Finish a practice to start your timeline')).toBeVisible();
  });

  test('offers its finished poses after the app is killed mid-class', async ({ user, page }) => {
    await user.waitUntilVisible(user.getByRole('heading', 'Chair'));
    await page.reload();
    await expect(user.getByText('Plumbline closed during this class')).toBeVisible();
    await expect(user.getByTestId('pose-result')).toHaveText([/Mountain.*Held 0:20/]);
  });

  test('can be saved after the app is killed on the summary', async ({ user }) => {
    await user.waitUntilVisible(user.getByRole('heading', 'Your practice'));
    await user.openPath();
    await user.tap('Save');
    await expect(user.getByTestId('session-row')).toHaveCount(1);
  });
});

test.describe('a video class', () => {
  const SECOND_STEP_START_SEC = 27;

  function getVideoProperty(page, name) {
    return page.locator('video').evaluate((video, propertyName) => video[propertyName], name);
  }

  async function startVideo(user) {
    await user.signUp();
    await user.startClass('Two-Minute Reset');
    await expect.poll(() => getVideoProperty(user.page, 'currentTime')).toBeGreaterThan(0.5);
  }

  test('plays the video instead of the spoken lead-in', async ({ user }) => {
    await startVideo(user);
    expect(await user.getSpokenLines()).toEqual(['Step onto your mat, and let’s begin.']);
  });

  test('seeks the video when a pose is skipped', async ({ user, page }) => {
    await startVideo(user);
    await user.tap('Skip pose');
    await expect(user.getByRole('heading', 'Upward Salute')).toBeVisible();
    expect(await getVideoProperty(page, 'currentTime')).toBeGreaterThanOrEqual(
      SECOND_STEP_START_SEC,
    );
  });

  test('pauses the video with the class', async ({ user, page }) => {
    await startVideo(user);
    await user.tap('Pause');
    expect(await getVideoProperty(page, 'paused')).toBe(true);
  });

  test('falls back to pictures and voice when offline', async ({ user, context }) => {
    await user.signUp();
    await context.setOffline(true);
    await user.startClass('Two-Minute Reset');
    await user.waitUntilVisible(user.getByText('Video unavailable offline'));
    await user.waitUntilVisible(user.getByText(/^Hold$/));
    expect(await user.getSpokenLines()).toContain('Mountain.');
  });
});
