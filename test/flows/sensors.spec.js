import { expect, test } from './support/fixtures.js';

const CALIBRATED = /^Calibrated at \d\d:\d\d$/;

const setBluetooth = (user, label) =>
  user.withDevPanel((panel) => panel.getByLabel('Bluetooth').selectOption({ label }));

async function wiggleWhenAsked(user, place) {
  await user.waitUntilVisible(user.getByText(`Wiggle the sensor for your ${place}`));
  await user.withDevPanel((panel) =>
    panel
      .getByRole('group', { name: `Worn on the ${place}` })
      .getByText('Wiggle')
      .click(),
  );
}

test('a newcomer pairs both makes and reaches the first pose in 9 taps and 60 s', async ({
  user,
}) => {
  await user.signIn();
  await expect(user.getByRole('textbox', 'Your name')).toBeVisible();
  // From here only `advanceClock` moves the app's clock, so a slow machine adds nothing to the 60 s.
  const now = () => user.page.evaluate(() => Date.now());
  await user.page.clock.pauseAt((await now()) + 30_000);
  const beganMs = await now();
  let taps = 0;
  async function tap(name, role = 'button') {
    await user.waitUntilVisible(user.getByRole(role, name));
    await user.tap(name, role);
    taps += 1;
  }

  await tap('Your name', 'textbox');
  await user.fillField('Your name', 'Tester');
  await tap('Pair sensors');
  await wiggleWhenAsked(user, 'chest');
  await wiggleWhenAsked(user, 'pelvis');
  await user.waitUntilVisible(user.getByText('Now put them on'));
  for (const [make, place] of [
    ['WitMotion', 'Chest'],
    ['Movella DOT', 'Pelvis'],
  ]) {
    await expect(user.getByRole('button', new RegExp(make))).toHaveText(
      new RegExp(`ID C4:7A.*${place}.*Strong signal.*Battery 90%`),
    );
  }

  await tap('Calibrate');
  await user.waitUntilVisible(user.getByText(CALIBRATED));
  await expect(user.getByText(CALIBRATED)).toHaveCount(2);
  expect(await user.getSpokenLines()).toContain('Calibrated.');

  await tap(/First Steps/);
  await tap('Start');
  await user.waitUntilVisible(user.getByText(/^Pose 1 of/));
  expect(taps).toBeLessThanOrEqual(9);
  expect((await now()) - beganMs).toBeLessThanOrEqual(60_000);
});

test('each Bluetooth problem is explained, with a way to practise anyway', async ({ user }) => {
  await user.signIn();
  await setBluetooth(user, 'Denied');
  await user.fillField('Your name', 'Tester');
  await user.tap('Pair sensors');
  await expect(user.getByText(/choose Plumbline and allow Bluetooth/)).toBeVisible();
  await expect(user.getByRole('button', 'Open settings')).toBeVisible();
  await setBluetooth(user, 'Off');
  await expect(user.getByText('Bluetooth is off')).toBeVisible();
  await setBluetooth(user, 'Unsupported');
  await expect(user.getByText('This device can’t use sensors')).toBeVisible();
  await user.tap('Practise without sensors');

  await user.pairSensors(2);
  await setBluetooth(user, 'Denied');
  await user.tap(/First Steps/);
  await user.tap('Start');
  await expect(user.getByText('Bluetooth isn’t allowed')).toBeVisible();
  await user.tap('Practise without sensors');
  await user.waitUntilVisible(user.getByText(/^Pose 1 of/));
});

test('a class names the sensor that was left off, and goes on with the other', async ({ user }) => {
  await user.signUp();
  await user.pairSensors(2);
  await user.configureSimulation({ switchedOff: ['pelvis'] });
  await user.tap(/First Steps/);
  await user.tap('Start');
  await user.waitUntilVisible(user.getByText('Can’t reach your pelvis sensor'));
  await user.tap('Go on with 1 sensor');
  await user.waitUntilVisible(user.getByText(/^Pose 1 of/));
  expect(await user.getSpokenLines()).toContain('Calibrated.');
});

test('sensors are paired by hand, renamed, reassigned, remembered and forgotten', async ({
  user,
}) => {
  const card = (place) => user.getByRole('group', `${place} sensor`);
  const tapOn = (place, name) => card(place).getByRole('button', { name }).click();
  await user.signUp();
  await user.openTab('Settings');
  await user.tap(/^Sensors/);
  await expect(user.getByText('No sensors paired')).toBeVisible();

  await user.tap('Pair sensors');
  await user.tap(/^WitMotion/);
  await user.tap('Chest');
  await user.tap(/^Movella DOT/);
  await user.tap('Left thigh');
  await user.tap('Back');
  await expect(card('Left thigh')).toContainText('Not calibrated yet');

  await tapOn('Left thigh', 'Rename');
  await user.fillField('Sensor name', '  ');
  await user.tap('Save');
  await expect(user.getByText('Enter a name.')).toBeVisible();
  await user.fillField('Sensor name', ' Red strap ');
  await user.tap('Save');
  await tapOn('Left thigh', 'Reassign');
  await user.tap('Pelvis');

  await user.tap('Calibrate');
  await user.waitUntilVisible(card('Pelvis').getByText(CALIBRATED));
  await tapOn('Chest', 'Forget');
  await user.tap('Forget sensor');
  await expect(user.getByText('Chest')).toHaveCount(0);

  await user.page.reload();
  await expect(card('Pelvis')).toHaveText(/Red strap.*Calibrated at.*Connected/);
  await expect(card('Chest')).toHaveCount(0);
});
