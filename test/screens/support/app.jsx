import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import Root from '@/Root';
import '../../../index.js';
import { backend } from './device.js';

const [[ProductionApp]] = registerRootComponent.mock.calls;
const CLOCK_STEP_MS = 250;

const getServices = () => screen.UNSAFE_getByType(Root).props.services;
export const getAccount = () => getServices().auth.store.getState().account;

export const advanceClock = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Advances the fake clock until the text is rendered. */
export async function waitForText(text, timeoutMs = 60_000) {
  for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += CLOCK_STEP_MS) {
    if (screen.queryAllByText(text).length > 0) return;
    await advanceClock(CLOCK_STEP_MS);
  }
  throw new Error(`Text ${text} was not rendered within ${timeoutMs} ms`);
}

export async function pressText(text) {
  await waitForText(text);
  fireEvent.press(screen.getAllByText(text).at(-1));
  await advanceClock(CLOCK_STEP_MS);
}

async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceClock(CLOCK_STEP_MS);
}

/** Mounts the production entry with a new account, and presses `setupButtonLabel` on Setup. */
export async function signUp(setupButtonLabel = 'Skip') {
  const email = `${crypto.randomUUID()}@example.com`;
  render(<ProductionApp />);
  await waitForText('Send me a code');
  await fillField('E-mail address', email);
  await pressText('Send me a code');
  await fillField('Sign-in code', backend.codeFor(email));
  await waitForText('Set up your coach');
  await fillField('Your name', 'Tester');
  await pressText(setupButtonLabel);
}

export async function signOut() {
  const { auth } = getServices();
  if (auth.store.getState().account) await act(() => auth.signOut());
  await advanceClock(CLOCK_STEP_MS);
}

/** Registers hooks that sign out after each test, and fail it on any console error. */
export function registerAppHooks() {
  beforeAll(() => {
    jest.useFakeTimers();
    jest.spyOn(console, 'error');
  });
  beforeEach(() => jest.clearAllMocks());
  afterEach(async () => {
    await signOut();
    expect(console.error).not.toHaveBeenCalled();
  });
}
