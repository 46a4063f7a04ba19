import assert from 'node:assert/strict';
import FakeTimers from '@sinonjs/fake-timers';
import { poses } from '../../content/index.js';
import { createMemoryBackend } from '../support/memoryBackend.js';
import { createTestPhone } from '../support/testPhone.js';

export const OWNER = 'owner@example.com';
export const OTHER = 'other@example.com';
export const DAY_MS = 24 * 60 * 60 * 1000;

export const DRAFT = {
  title: 'Mine',
  level: 'beginner',
  steps: [{ poseId: 'mountain', holdSec: 30 }],
};
const classes = [
  { ...DRAFT, id: 'free', title: 'Free' },
  { ...DRAFT, id: 'paid', title: 'Paid', premium: true },
];

export const subscribedFor = (days) => ({
  plan: 'monthly',
  status: 'active',
  expiresAt: new Date(Date.now() + days * DAY_MS).toISOString(),
});

export const idsOf = (items) => items.map((item) => item.id);
export const countRequests = (phone, request) =>
  phone.requests.filter((each) => each === request).length;
export const keyEndingWith = (phone, name) =>
  [...phone.disk.keys()].find((key) => key.endsWith(name));

/** Networks for `phone.network`: `on('POST /sessions', loseReply)`. */
export const on = (target, handle) => (request, pass, details) =>
  request === target ? handle(pass, details) : pass();
export const dropRequest = () => Promise.reject(new TypeError('Network request failed'));
export const loseReply = (pass) => pass().then(dropRequest);
export const hang = () => new Promise(() => {});
export const refusal = (status, code, headers) => () =>
  Response.json({ error: { code, message: 'Refused.' } }, { status, headers });

/** Lets the next such request reach the backend, and keeps its reply until the result is called. */
export function holdReply(phone, target) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  phone.network = on(target, async (pass) => {
    phone.goOnline();
    const reply = await pass();
    await released;
    return reply;
  });
  return release;
}

/** For `phone.beforeAccess`. */
export const failing = (operation, keyPattern) => (each, key) => {
  if (each === operation && keyPattern.test(key)) throw new Error('Native failure');
};

export function assertCleared(phone) {
  assert.equal(phone.state.status, 'signedOut');
  assert.deepEqual([...phone.disk.keys()], []);
  assert.equal(phone.keychain, null);
  assert.ok(phone.deviceClearings > 0);
}

/** A fake clock, a backend, and a phone on which OWNER is signed in. */
export async function setUp(t, overrides) {
  const clock = FakeTimers.install({
    now: Date.parse('2027-03-01T12:00:00Z'),
    toFake: ['Date', 'setTimeout', 'clearTimeout'],
  });
  const settle = () => clock.tickAsync(0);
  const phones = [];
  t.after(async () => {
    phones.forEach((phone) => phone.kill());
    await settle();
    clock.uninstall();
  });
  const backend = createMemoryBackend({ poses, classes });

  async function addPhone(email = OWNER) {
    const phone = createTestPhone(backend, overrides);
    phones.push(phone);
    await (email ? phone.signIn(email) : phone.start());
    return phone;
  }

  return { clock, backend, addPhone, settle, phone: await addPhone() };
}

/**
 * Runs `act` once for each write that it makes, killing the app just before that write, and calls
 * `check` after the next start. `prepare` gives a fresh phone each time.
 */
export async function killAtEveryWrite({ settle, prepare, act, check }) {
  for (let survived = 0; ; survived++) {
    const phone = await prepare(`user-${survived}@example.com`);
    let writes = 0;
    phone.beforeAccess = (operation) => {
      if (['write', 'remove'].includes(operation) && writes++ === survived) phone.kill();
    };
    act(phone);
    await settle();
    if (writes <= survived) return survived;
    phone.beforeAccess = () => {};
    await phone.start();
    await settle();
    await check(phone, survived);
  }
}
