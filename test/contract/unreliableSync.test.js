import assert from 'node:assert/strict';
import { test } from 'node:test';
import FakeTimers from '@sinonjs/fake-timers';
import { createRandom } from '../../dev/simulation/random.js';
import { countRequests, dropRequest, idsOf, loseReply, OWNER, refusal } from '../data/setUp.js';
import { sampleSession } from '../support/sampleSessions.js';
import { createTestPhone } from '../support/testPhone.js';
import { startRealBackend } from './backends.js';

const SEED = Number(process.env.SEED ?? 5);
const CHANGES = 1000;
const CHANCE = {
  deletion: 0.3,
  faultyRequest: 0.15,
  waitForSync: 0.35,
  appKilled: 0.04,
  accessTokensExpire: 0.03,
};
const EVERY = { serverRestart: 170, signInsEnd: 400 };

async function serverSessions(server) {
  const { request } = await server.signIn(OWNER);
  const sessions = [];
  for (let page = { cursor: '', hasMore: true }; page.hasMore;) {
    page = (await request('GET', `/sessions?cursor=${page.cursor}`)).body;
    sessions.push(...page.sessions);
  }
  return sessions;
}

function createFaultyNetwork(random) {
  const delayed = [];
  const faults = {
    dropped: dropRequest,
    replyLost: loseReply,
    serverFault: refusal(500, 'internal'),
    proxyTimeout: (pass) => pass().then(() => new Response('Gateway Timeout', { status: 504 })),
    captivePortal: () => new Response('<h1>Wi-Fi</h1>'),
    arrivesLate(pass, request) {
      if (request.includes('/sessions')) delayed.push(pass);
      return dropRequest();
    },
  };
  const counts = Object.fromEntries(Object.keys(faults).map((fault) => [fault, 0]));

  function network(request, pass) {
    if (!random.chance(CHANCE.faultyRequest)) return pass();
    const fault = random.pick(Object.keys(faults));
    counts[fault]++;
    return faults[fault](pass, request);
  }
  const deliverDelayed = () => Promise.allSettled(delayed.splice(0).map((pass) => pass()));
  return { network, counts, deliverDelayed };
}

test('1,000 saves and deletions on two phones: none lost, doubled or brought back', async (t) => {
  const clock = FakeTimers.install({ now: Date.now(), toFake: ['Date'] });
  const server = await startRealBackend();
  const phones = [createTestPhone(server), createTestPhone(server)];
  t.after(async () => {
    phones.forEach((phone) => phone.kill());
    clock.uninstall();
    await server.close();
  });

  const random = createRandom(SEED);
  const { network, counts, deliverDelayed } = createFaultyNetwork(createRandom(-SEED));
  const kept = new Map();
  const deletedOn = new Map(phones.map((phone) => [phone, new Set()]));

  async function signInAll() {
    for (const phone of phones) {
      phone.goOnline();
      await phone.account?.sync.now();
      await phone.signIn(OWNER);
      phone.network = network;
    }
  }
  await Promise.all(phones.map((phone) => phone.start()));
  await signInAll();

  for (let change = 1; change <= CHANGES; change++) {
    const phone = random.pick(phones);
    if (random.chance(CHANCE.deletion) && phone.index.length > 0) {
      // Recent sessions are the ones with an upload still in doubt.
      const { id } = random.pick(random.chance(0.6) ? phone.index.slice(0, 3) : phone.index);
      await phone.account.sessions.remove(id);
      kept.delete(id);
      deletedOn.get(phone).add(id);
    } else {
      const session = sampleSession(change);
      await phone.account.sessions.save(session);
      kept.set(session.id, session);
    }

    if (random.chance(CHANCE.waitForSync)) await random.pick(phones).account.sync.changes();
    if (random.chance(CHANCE.appKilled)) await phone.start();
    if (change % 10 === 0) await deliverDelayed();
    if (random.chance(CHANCE.accessTokensExpire)) clock.tick('16:00');
    if (change % EVERY.serverRestart === 0) await server.restart();
    if (change % EVERY.signInsEnd === 0) {
      await server.db.query('DELETE FROM sign_ins');
      await signInAll();
    }
    assert.ok(!phone.index.some(({ id }) => deletedOn.get(phone).has(id)), `change ${change}`);
  }

  await deliverDelayed();
  phones.forEach((phone) => phone.goOnline());
  for (const phone of [...phones, ...phones]) await phone.account.sync.now();

  const expected = [...kept.values()].reverse();
  const newestFirst = (a, b) => b.startedAt.localeCompare(a.startedAt);
  assert.deepEqual((await serverSessions(server)).sort(newestFirst), expected);
  for (const phone of phones) {
    phone.goOffline();
    await phone.start();
    assert.deepEqual(
      await Promise.all(idsOf(phone.index).map(phone.account.sessions.get)),
      expected,
    );
    assert.deepEqual(await phone.auth.prepareSignOut(), { unsyncedSessions: 0, otherChanges: 0 });
    assert.ok(countRequests(phone, 'POST /auth/refresh') > 10);
  }
  assert.ok(Object.values(counts).every((count) => count > 20));
  t.diagnostic(`${kept.size} sessions kept through ${JSON.stringify(counts)}`);
});
