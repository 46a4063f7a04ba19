import { expectAccessible } from './support/accessibility.js';
import { test } from './support/fixtures.js';
import { PHONES } from './support/phones.js';

const MAX_LENGTH_NAME = 'W'.repeat(40);
const MAX_LENGTH_TITLE = 'A very long title for a slow Sunday morning beside a window.';

const checkScreen = (user, heading) => expectAccessible(user, user.getByRole('heading', heading));

async function openAndCheckScreen(user, buttonName, heading) {
  await user.tap(buttonName);
  await checkScreen(user, heading);
}

async function signUpWithLongClass(user) {
  await user.signUp(MAX_LENGTH_NAME);
  await user.createClass(MAX_LENGTH_TITLE, ['standing-side-bend-right', 120]);
}

for (const size of ['small', 'large']) {
  test.describe(`on a ${size} phone`, () => {
    test.use({ viewport: PHONES[size] });

    test('the onboarding screens are accessible', async ({ user }) => {
      await user.openPath();
      await checkScreen(user, 'Plumbline');
      await openAndCheckScreen(user, 'Your data', 'What we keep');
      await user.tap('Back');
      await user.signIn();
      await checkScreen(user, 'Set up your coach');
      await user.fillField('Your name', MAX_LENGTH_NAME);
      await openAndCheckScreen(user, 'Pair sensors', 'Wiggle the sensor for your chest');
      await user.tap('Back');
      await expectAccessible(user, user.getByRole('radiogroup', 'Length'));
    });

    test('the settings screens are accessible', async ({ user }) => {
      await user.signUp(MAX_LENGTH_NAME);
      await user.pairSensors(2);
      await user.openTab('Settings');
      await checkScreen(user, 'Settings');
      await openAndCheckScreen(user, /^Sensors/, 'Sensors');
      await user.tap('Back');
      await user.tap(/^Subscription/);
      await expectAccessible(user, user.getByRole('radio', /Yearly/));
      await user.tap('Back');
      await openAndCheckScreen(user, 'Export data', 'Export data');
      await user.tap('Close');
      await openAndCheckScreen(user, 'Delete account', 'Delete your account?');
    });

    test('the designer screens are accessible', async ({ user }) => {
      await signUpWithLongClass(user);
      await user.openTab('Designer');
      await checkScreen(user, 'Designer');
      await openAndCheckScreen(user, /^A very long/, 'Edit class');
      await openAndCheckScreen(user, 'Add poses', 'Add poses');
      await user.tap('Close');
      await user.tap(/^Standing Side Bend/);
      await expectAccessible(user, user.getByRole('button', 'Remove pose'));
    });

    test('the practice and review screens are accessible', async ({ user }) => {
      await signUpWithLongClass(user);
      await user.pairSensors(2);
      await user.configureSimulation({ manner: 'stubborn' });
      await openAndCheckScreen(user, /^A very long/, MAX_LENGTH_TITLE);
      await user.tap('Start');
      await expectAccessible(user, user.getByTestId('caption-cue'));
      await user.advanceClock(3);
      await openAndCheckScreen(user, 'End', 'End this class?');
      await openAndCheckScreen(user, 'End class', 'Your practice');
      await openAndCheckScreen(user, 'Save', 'Timeline');
      await openAndCheckScreen(user, /^A very long/, 'Pose by pose');
    });
  });
}
