import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { poses, starterClasses } from '../../content/index.js';
import { startLocalStore } from '../../dev/store/localStore.js';
import { storeClass, upsertCatalogueClass } from '../../server/classes/storeClass.js';
import { yogaClassSchema } from '../../src/schema/yogaClass.js';
import { startTestServer } from '../support/testServer.js';
import { assertRefused, inParallel, tally } from './support/replies.js';
import { sampleDraft } from './support/sampleDraft.js';
import { subscribe } from './support/subscribe.js';

const store = await startLocalStore();
const server = await startTestServer(store.env);
after(() => Promise.all([server.close(), store.close()]));

const save = (account, id, change) => account.request('PUT', `/classes/${id}`, sampleDraft(change));

async function listAll(account, cursor = '') {
  const { classes, nextCursor } = (await account.request('GET', `/classes?cursor=${cursor}`)).body;
  return nextCursor ? [...classes, ...(await listAll(account, nextCursor))] : classes;
}

const idsOf = (classes) => classes.map(({ id }) => id);
const ownClasses = async (account) => (await listAll(account)).filter(({ ownerId }) => ownerId);

test('the pose library is sent once, then confirmed by its tag', async () => {
  const { accessToken: token } = await server.signIn();
  const { body, headers } = await server.request('GET', '/poses', { token });
  assert.deepEqual(idsOf(body.poses), idsOf(poses));
  const etag = headers.get('etag');
  for (const [tag, status] of [
    [etag, 304],
    [`W/${etag}`, 304],
    ['"older"', 200],
  ]) {
    const reply = await server.request('GET', '/poses', {
      token,
      headers: { 'if-none-match': tag },
    });
    assert.equal(reply.status, status);
  }
});

test('the starter classes are listed in order, and a restart leaves them as they were', async () => {
  const account = await server.signIn();
  const classes = await listAll(account);
  assert.deepEqual(idsOf(classes), idsOf(starterClasses));
  for (const yogaClass of classes) assert.deepEqual(yogaClassSchema.parse(yogaClass), yogaClass);
  await server.restart();
  assert.deepEqual(await listAll(account), classes);
});

test('a premium class keeps its steps from all but subscribers', async () => {
  await upsertCatalogueClass(server.db, sampleDraft({ id: 'locked', premium: true }));
  const account = await server.signIn();
  const listed = async () => (await listAll(account)).find(({ id }) => id === 'locked');
  const { steps, durationSec } = await listed();
  assert.deepEqual(steps, []);
  assert.ok(durationSec > 30, 'its length shows, lead-in included');
  assertRefused(await account.request('GET', '/classes/locked'), 403, 'subscriptionRequired');

  await subscribe(account, store);
  assert.equal((await listed()).steps.length, 1);
  assert.deepEqual((await account.request('GET', '/classes/locked')).body, await listed());
});

test('a custom class is created, replaced and deleted, and can’t dress up as the catalogue', async () => {
  const account = await server.signIn();
  const claims = { ownerId: null, premium: true, videoKey: 'a.mp4', teacherName: 'Studio' };
  const { body: created } = await save(account, 'mine', {
    ...claims,
    id: 'other',
    title: ' Dawn ',
  });
  assert.deepEqual(created, {
    ...created,
    id: 'mine',
    title: 'Dawn',
    ownerId: account.userId,
    premium: false,
    videoKey: null,
    teacherName: null,
  });

  const steps = [{ poseId: 'mountain', holdSec: 5, holdAtSec: 900, order: 7 }];
  const { body: replaced } = await save(account, 'mine', { steps });
  assert.deepEqual(replaced.steps, [{ order: 0, poseId: 'mountain', holdSec: 5, note: '' }]);
  assert.deepEqual(await ownClasses(account), [replaced]);

  assert.equal((await account.request('DELETE', '/classes/mine')).status, 204);
  assertRefused(await account.request('GET', '/classes/mine'), 404, 'notFound');
});

test('the catalogue can’t be changed through the API', async () => {
  const account = await server.signIn();
  const before = await listAll(account);
  assertRefused(await save(account, 'first-steps'), 403, 'catalogueClass');
  await account.request('DELETE', '/classes/first-steps');
  assert.deepEqual(await listAll(account), before);
});

test('the limit of three holds for parallel saves, and still allows edits', async () => {
  const account = await server.signIn();
  const replies = await inParallel(12, (turn) => save(account, `class-${turn}`));
  assert.deepEqual(tally(replies), { 200: 3, 403: 9 });
  assertRefused(await save(account, 'fourth'), 403, 'classLimit');
  const [{ id }] = await ownClasses(account);
  assert.equal((await save(account, id, { title: 'Edited' })).body.title, 'Edited');
  await account.request('DELETE', `/classes/${id}`);
  assert.deepEqual(tally(await inParallel(4, () => save(account, 'retried'))), { 200: 4 });
});

test('a subscriber’s classes run over pages, and are all kept when the subscription lapses', async () => {
  const account = await server.signIn();
  const purchase = await subscribe(account, store);
  assert.deepEqual(tally(await inParallel(55, (turn) => save(account, `c${turn}`))), { 200: 55 });
  await upsertCatalogueClass(server.db, sampleDraft({ id: 'published-later' }));
  store.ledger.expire(account.userId);
  await account.request('POST', '/subscription', purchase);

  const classes = await listAll(account);
  assert.equal(new Set(idsOf(classes.slice(-55))).size, 55);
  assert.equal(classes.at(-56).id, 'published-later');
  assert.equal((await save(account, 'c54', { title: 'Edited' })).status, 200);
  assertRefused(await save(account, 'one-more'), 403, 'classLimit');
});

test('a wrong draft is refused by field and leaves the class as it was', async () => {
  const account = await server.signIn();
  const { body: saved } = await save(account, 'mine');
  const step = { poseId: 'mountain', holdSec: 30 };
  for (const [field, change] of [
    ['title', { title: '  ' }],
    ['title', { title: 'x'.repeat(61) }],
    ['level', { level: 'expert' }],
    ['steps', { steps: [] }],
    ['steps', { steps: undefined }],
    ['steps', { steps: Array(51).fill(step) }],
    ['steps.0', { steps: [null] }],
    ['steps.1.holdSec', { steps: [step, { ...step, holdSec: 301 }] }],
    ['steps.0.poseId', { steps: [{ ...step, poseId: 'constructor' }] }],
    ['steps.0.note', { steps: [{ ...step, note: 'half \ud83e' }] }],
  ]) {
    const reply = await save(account, 'mine', change);
    assertRefused(reply, 400, 'invalid');
    assert.deepEqual(Object.keys(reply.body.error.fields), [field]);
  }
  assert.deepEqual(await ownClasses(account), [saved]);
});

test('a custom class survives a catalogue class of its id, and a pose leaving the library', async () => {
  const account = await server.signIn();
  const steps = ['withdrawn', 'mountain'].map((poseId) => ({ poseId, holdSec: 30 }));
  await storeClass(server.db, account.userId, sampleDraft({ id: 'dusk', steps }));
  await upsertCatalogueClass(server.db, sampleDraft({ id: 'dusk' }));
  const [mine, ...others] = (await listAll(account)).filter(({ id }) => id === 'dusk');
  assert.deepEqual([mine.ownerId, mine.coverPoseId, others], [account.userId, 'mountain', []]);
  assert.deepEqual(mine.steps, [{ order: 0, poseId: 'mountain', holdSec: 30, note: '' }]);
});
