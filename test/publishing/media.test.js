import assert from 'node:assert/strict';
import { rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { poses } from '../../content/index.js';
import { publishClass } from '../../server/publishing/publishClass.js';
import { figureSvg } from '../../src/coach/figure/svg.js';
import { startStoreServer } from '../subscription/storeServer.js';
import { CLASS_TEXT, classFolder, VIDEO } from './classFolder.js';

const { server, submit, subscribe } = await startStoreServer();
const { MEDIA_DIR } = server.env;

async function publishVideo(id, premium) {
  const classText = CLASS_TEXT.replace('beginner', 'advanced').replace(
    'premium: no',
    `premium: ${premium}\nid: ${id}`,
  );
  return (await publishClass(classFolder(classText), server.env)).videoKey;
}
const [free, premium] = [
  await publishVideo('free', false),
  await publishVideo('p'.repeat(64), true),
];

const get = (key, token, headers) => server.request('GET', `/media/${key}`, { token, headers });
const statusOf = async (...request) => (await get(...request)).status;
const askForPass = (user, key) => user.request('POST', `/media/${key}/pass`);

test('a video is served whole or by range, and never for a shared cache', async () => {
  const { accessToken } = await server.signIn();
  const whole = await get(free, accessToken);
  assert.equal(whole.body, new TextDecoder().decode(VIDEO));
  assert.equal(whole.headers.get('content-type'), 'video/mp4');
  assert.match(whole.headers.get('cache-control'), /^private/);

  const part = await get(free, accessToken, { range: 'bytes=4-7' });
  assert.deepEqual(
    [part.status, part.body, part.headers.get('content-range')],
    [206, 'ftyp', `bytes 4-7/${VIDEO.length}`],
  );
  const past = await get(free, accessToken, { range: `bytes=${VIDEO.length}-` });
  assert.deepEqual(
    [past.status, past.headers.get('content-range')],
    [416, `bytes */${VIDEO.length}`],
  );
});

test('a pose’s picture is served by its imageKey, to those signed in', async () => {
  const [pose] = poses;
  const { body, headers } = await get(pose.imageKey, (await server.signIn()).accessToken);
  assert.deepEqual([body, headers.get('content-type')], [figureSvg(pose), 'image/svg+xml']);
  for (const key of [pose.imageKey, free, 'unknown.mp4']) assert.equal(await statusOf(key), 401);
});

test('only a file that a class names is served', async () => {
  const user = await server.signIn();
  writeFileSync(join(MEDIA_DIR, 'stray.mp4'), VIDEO);
  const roundabout = [
    `./${premium}`,
    `../${basename(MEDIA_DIR)}/${premium}`,
    `${premium}\0`,
    premium.toUpperCase(),
  ];
  for (const key of ['stray.mp4', ...roundabout].map(encodeURIComponent)) {
    for (const { status } of [await get(key, user.accessToken), await askForPass(user, key)]) {
      assert.ok([404, 414].includes(status), `${key} gave ${status}`);
    }
  }
});

test('a class whose file has gone gets a 404', async () => {
  const key = await publishVideo('lost', false);
  rmSync(join(MEDIA_DIR, key));
  assert.equal(await statusOf(key, (await server.signIn()).accessToken), 404);
});

test('premium video needs a subscription, even with a pass', async () => {
  const { user, purchase } = await subscribe();
  const { pass } = (await askForPass(user, premium)).body;
  for (const token of [pass, user.accessToken]) assert.equal(await statusOf(premium, token), 200);
  purchase.state = 'refunded';
  await submit(user, purchase);
  for (const token of [pass, user.accessToken]) assert.equal(await statusOf(premium, token), 403);
  assert.equal((await askForPass(user, premium)).body.error.code, 'subscriptionRequired');
});

test('a pass outlasts the access token, and ends after six hours', async (t) => {
  const user = await server.signIn();
  const { pass } = (await askForPass(user, free)).body;
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 5 * 3_600_000 });
  assert.deepEqual(
    [await statusOf(free, user.accessToken), await statusOf(free, pass)],
    [401, 200],
  );
  t.mock.timers.tick(3_601_000);
  assert.equal(await statusOf(free, pass), 401);
});

test('an error response to a range request has an empty body', async () => {
  const response = await fetch(`${server.url}/media/${free}`, { headers: { range: 'bytes=4-7' } });
  assert.deepEqual([response.status, await response.text()], [401, '']);
});

test('a pass opens nothing else, and ends with the account', async () => {
  const { user } = await subscribe();
  const { pass } = (await askForPass(user, free)).body;
  for (const route of [`GET /media/${premium}`, `POST /media/${free}/pass`, 'GET /profile']) {
    assert.equal((await server.request(...route.split(' '), { token: pass })).status, 401, route);
  }
  await user.request('DELETE', '/account');
  assert.equal((await get(free, pass)).body.error.code, 'accountDeleted');
});
