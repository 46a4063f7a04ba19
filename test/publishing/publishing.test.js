import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { publishClass } from '../../server/publishing/publishClass.js';
import { yogaClassSchema } from '../../src/schema/yogaClass.js';
import { startTestServer } from '../support/testServer.js';
import { CLASS_TEXT, classFolder, EDITED_VIDEO, EXAMPLE_FOLDER } from './classFolder.js';

const server = await startTestServer();
after(server.close);
const user = await server.signIn();
const env = { DATABASE_URL: server.env.DATABASE_URL, MEDIA_DIR: server.env.MEDIA_DIR };

const titled = (title) => CLASS_TEXT.replace('Café Flow', title);
const publish = (text, video) => publishClass(classFolder(text, video), env);
const open = async (id) =>
  yogaClassSchema.parse((await user.request('GET', `/classes/${id}`)).body);
const everything = async () => [
  (await server.db.query('TABLE classes')).rows,
  readdirSync(env.MEDIA_DIR),
];

const runCommand = (args, settings) =>
  spawnSync(
    process.execPath,
    [join(import.meta.dirname, '../../server/publishing/main.js'), ...args],
    {
      env: { ...process.env, ...env, ...settings },
      encoding: 'utf8',
    },
  );

test('the command publishes the example class', async () => {
  const { status, stdout } = runCommand([EXAMPLE_FOLDER]);
  assert.deepEqual(
    [status, stdout],
    [0, 'Published “Two-Minute Reset” by Plumbline Studio (id: two-minute-reset).\n'],
  );
  const { level, premium, videoKey } = await open('two-minute-reset');
  assert.deepEqual([level, premium], ['beginner', false]);
  assert.equal((await user.request('GET', `/media/${videoKey}`)).status, 200);
});

test('the command fails with the cause', () => {
  const { status, stderr } = runCommand([EXAMPLE_FOLDER], { MEDIA_DIR: '' });
  assert.equal(status, 1);
  assert.match(stderr, /^Nothing was published\. Set MEDIA_DIR/);
});

test('a class carries its teacher and its times in the video', async () => {
  await publish(CLASS_TEXT);
  const { teacherName, ownerId, durationSec, steps } = await open('cafe-flow');
  assert.deepEqual([teacherName, ownerId, durationSec], ['Plumbline Studio', null, 110]);
  assert.deepEqual(steps, [
    { order: 0, poseId: 'mountain', holdAtSec: 10, holdSec: 30, note: 'Breathe.' },
    { order: 1, poseId: 'warrior-2-left', holdAtSec: 90, holdSec: 20, note: '' },
  ]);
});

test('publishing again updates in place, and only a changed video gets a new key', async () => {
  await publish(titled('Evening'));
  const first = await open('evening');
  assert.equal((await publish(titled('Evening'))).isNew, false);
  await server.restart();
  assert.deepEqual(await open('evening'), first);

  const renamed = `id: evening\n${titled('Late Evening')}`;
  await publish(renamed);
  const { title, videoKey } = await open('evening');
  assert.deepEqual([title, videoKey], ['Late Evening', first.videoKey]);

  await publish(renamed, EDITED_VIDEO);
  const newKey = (await open('evening')).videoKey;
  assert.notEqual(newKey, videoKey);
  assert.deepEqual(
    readdirSync(env.MEDIA_DIR).filter((name) => name.startsWith('evening')),
    [newKey],
  );
});

test('a mistake or a clash with anyone else’s class changes nothing', async () => {
  await publish(titled('Noon'));
  const steps = [{ poseId: 'mountain', holdSec: 10 }];
  await user.request('PUT', '/classes/my-own', { title: 'Private', level: 'beginner', steps });
  const before = await everything();
  for (const [text, expected] of [
    [titled('Noon').replace('hold: 20', 'hold: 2'), /step 2 hold/],
    [titled('First Steps'), /line 1, title: .*a starter class/],
    [`id: my-own\n${CLASS_TEXT}`, /line 1, id: .*a user’s own class/],
    [titled('Noon').replace('Plumbline', 'Another'), /title: .*“Noon” by Plumbline Studio/],
    [titled('Noon+'), /title: .*“Noon” by Plumbline Studio/],
  ]) {
    await assert.rejects(publish(text, EDITED_VIDEO), expected);
  }
  assert.deepEqual(await everything(), before);
});

test('of two teachers who publish one title at once, one is refused', async () => {
  const texts = [titled('Dawn'), titled('Dawn').replace('Plumbline', 'Another')];
  const results = await Promise.allSettled(texts.map((text) => publish(text)));
  const published = results.filter(({ value }) => value).map(({ value }) => value.teacherName);
  assert.deepEqual(published, [(await open('dawn')).teacherName]);
});

test('a video that can’t be stored publishes nothing', async () => {
  const before = await everything();
  const folder = classFolder(titled('Night'));
  await assert.rejects(
    publishClass(folder, { ...env, MEDIA_DIR: join(folder, 'class.yaml') }),
    /MEDIA_DIR/,
  );
  assert.deepEqual(await everything(), before);
});

test('--change-teacher corrects the teacher of a published class', async () => {
  await publish(titled('Dusk').replace('Studio', 'Stduio'));
  runCommand([classFolder(titled('Dusk')), '--change-teacher']);
  assert.equal((await open('dusk')).teacherName, 'Plumbline Studio');
});
