import { expect, test } from './support/fixtures.js';

async function startCoachedClass(user, holdSec, manner = 'beginner') {
  await user.signUp();
  await user.createClass('Coached', ['mountain', holdSec]);
  await user.pairSensors(2);
  await user.configureSimulation({ manner });
  await user.startClass('Coached');
}

test('a fault is cued once, and its correction gets "Good"', async ({ user }) => {
  await startCoachedClass(user, 20);
  await user.waitUntilVisible(user.getByTestId('caption-cue'));
  const cueText = await user.getByTestId('caption-cue').innerText();
  await user.waitUntilVisible(user.getByTestId('caption-good'));

  const spokenLines = await user.getSpokenLines();
  expect(spokenLines.slice(spokenLines.indexOf(cueText))).toEqual([cueText, 'Good']);
  await user.waitUntilVisible(user.getByRole('group', 'Corrections made: 1 of 1'));
  await expect(user.getByTestId('pose-result')).toContainText(cueText);
});

test('session detail shows the same scores and cues as the summary', async ({ user }) => {
  await startCoachedClass(user, 15);
  await user.waitUntilVisible(user.getByRole('heading', 'Your practice'));
  const scoreLabel = await user
    .getByRole('img', /^Overall score: \d+ out/)
    .getAttribute('aria-label');
  const poseResults = await user.getByTestId('pose-result').allInnerTexts();
  expect(poseResults).toEqual([expect.stringContaining('Corrected')]);

  await user.tap('Save');
  await user.getByTestId('session-row').click();
  await expect(user.getByText('Standard feedback')).toBeVisible();
  await expect(user.getByRole('img', scoreLabel)).toBeVisible();
  expect(await user.getByTestId('pose-result').allInnerTexts()).toEqual(poseResults);
});

test('the score ring names the body regions that it covers', async ({ user }) => {
  await startCoachedClass(user, 60, 'good');
  await user.waitUntilVisible(user.getByRole('img', 'Live score: 100 out of 100'));
  await expect(user.getByText('Trunk only')).toBeVisible();
});

for (const [slot, make] of [
  ['chest', 'WitMotion'],
  ['pelvis', 'Movella'],
]) {
  test(`the banner shows while a ${make} sensor is switched off`, async ({ user }) => {
    await startCoachedClass(user, 300, 'good');
    await user.waitUntilVisible(user.getByText('Aligned'));
    const banner = user.getByText(`Sensor ${slot} lost — reconnecting`);

    await user.configureSimulation({ switchedOff: [slot] });
    await user.waitUntilVisible(banner);
    await user.configureSimulation({ switchedOff: [] });
    await user.advanceClock(40);
    await expect(banner).toHaveCount(0);
  });
}

test('losing every sensor suspends scoring without lowering the score', async ({ user }) => {
  await startCoachedClass(user, 40, 'good');
  await user.waitUntilVisible(user.getByText('Aligned'));
  await user.advanceClock(4);
  await user.configureSimulation({ switchedOff: ['chest', 'pelvis'] });

  await user.waitUntilVisible(user.getByRole('img', 'Live score: none'));
  await user.waitUntilVisible(user.getByRole('img', 'Overall score: 100 out of 100'));
});

test('when speech fails, the screen says so and cues are still captioned', async ({
  user,
  page,
}) => {
  await startCoachedClass(user, 20);
  await page.evaluate(() => {
    speechSynthesis.speak = (utterance) => utterance.onerror({});
  });
  await user.waitUntilVisible(user.getByTestId('caption-good'));
  await expect(user.getByText('No voice on this device')).toBeVisible();
});

test('the dev panel’s demo reaches a "Good" within 60 s', async ({ user, page }) => {
  await user.openPath();
  await page.getByText('Dev panel').click();
  await page.getByRole('button', { name: /^Demo/ }).click();
  await page.waitForURL(/practice/);
  const startMs = await page.evaluate(() => performance.now());
  await user.waitUntilVisible(user.getByTestId('caption-good'));

  const goodAtMs = await page.evaluate(
    () => globalThis.spoken.find(({ text }) => text === 'Good').atMs,
  );
  expect(goodAtMs - startMs).toBeLessThan(60_000);
});
