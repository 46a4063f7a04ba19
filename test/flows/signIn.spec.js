import { expect, test } from './support/fixtures.js';

async function requestCode(user, address = user.email) {
  await user.fillField('E-mail address', address);
  await user.tap('Send me a code');
}

const getCodeField = (user) => user.getByRole('textbox', 'Sign-in code');
const getSetupHeading = (user) => user.getByRole('heading', 'Set up your coach');

test.beforeEach(({ user }) => user.openPath());

test('an invalid address shows an error beside the field', async ({ user }) => {
  await requestCode(user, 'not an address');
  await expect(user.getByRole('alert')).toContainText('Enter an e-mail address');
});

test('letter case and spaces in the address and code are ignored', async ({ user }) => {
  await requestCode(user, ` ${user.email.toUpperCase()} `);
  await expect(getCodeField(user)).toBeVisible();
  const code = await user.readCode();
  await getCodeField(user).fill(` ${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(getSetupHeading(user)).toBeVisible();
});

test('a request that times out shows the retry message and can be retried', async ({
  user,
  page,
}) => {
  // A route handler that does nothing leaves the request pending.
  await page.route('**/email-code', () => {}, { times: 1 });
  await requestCode(user);
  await user.waitUntilVisible(user.getByText('We couldn’t reach Plumbline'), 12);
  await user.tap('Send me a code');
  await expect(getCodeField(user)).toBeVisible();
});

test('a wrong code shows an error', async ({ user }) => {
  await requestCode(user);
  await expect(getCodeField(user)).toBeVisible();
  const wrongCode = (await user.readCode()) === '000000' ? '111111' : '000000';
  await getCodeField(user).fill(wrongCode);
  await expect(user.getByRole('alert')).toContainText('That code isn’t right');
});

test('a new code can be requested after the countdown', async ({ user }) => {
  await requestCode(user);
  await expect(getCodeField(user)).toBeVisible();
  await user.waitUntilVisible(user.getByRole('button', 'Send a new code'), 32);
  await user.tap('Send a new code');
  await expect(user.getByText('You can ask for a new code')).toBeVisible();
  await getCodeField(user).fill(await user.readCode());
  await expect(getSetupHeading(user)).toBeVisible();
});

test('social sign-in returns from the provider to Setup', async ({ user }) => {
  await user.tap('Continue with Local provider');
  await expect(getSetupHeading(user)).toBeVisible();
});

test('Setup shows each error beside its field', async ({ user }) => {
  await user.signIn();
  await user.fillField('Height in cm (optional)', '1,72');
  await user.tap('Skip');
  await expect(user.getByRole('alert')).toHaveText(['Enter a name.', /in centimetres/]);
});

test('Setup accepts a height with a decimal comma and a unit', async ({ user }) => {
  await user.signIn();
  await user.fillField('Your name', 'Tester');
  await user.fillField('Height in cm (optional)', '172,5 cm');
  await user.tap('Skip');
  await user.openTab('Settings');
  await user.tap(/^Tester/);
  await expect(user.getByRole('textbox', 'Height in cm (optional)')).toHaveValue('172.5');
});

test('without sensors, the first pose is 3 taps from the accepted code', async ({ user, page }) => {
  await user.signIn();
  await expect(user.getByRole('textbox', 'Your name')).toBeFocused();
  await page.keyboard.type('Tester');
  await user.tap('Skip');
  await user.tap(/^First Steps/);
  await user.tap('Start');
  await user.waitUntilVisible(user.getByText(/^Hold$/));
});
