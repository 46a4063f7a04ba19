import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { exportHistory } from '../../src/services/export/exportHistory.js';
import { sampleSession } from '../support/sampleSessions.js';
import { dropRequest, keyEndingWith, on, OWNER, setUp, subscribedFor } from './setUp.js';

process.env.TZ = 'Asia/Kolkata';

async function exported({ account }, kind) {
  let file;
  await exportHistory(kind, { account, shareSheet: { share: async (shared) => (file = shared) } });
  return file;
}

const rowsOf = ({ text }) =>
  Papa.parse(text, { header: true, delimiter: ',', newline: '\r\n', skipEmptyLines: true }).data;
const columnOf = (file, heading) => rowsOf(file).map((row) => row[heading]);

const cue = {
  ruleId: 'knee',
  text: 'Bend, gently.',
  atSec: 3.2,
  corrected: true,
  correctedAtSec: 6.8,
};
const pose = { order: 0, poseId: 'chair', poseName: 'Chair', score: 81.6, holdSec: 30, rules: [] };
const practice = sampleSession(0, {
  classTitle: 'Détente 🧘',
  overallScore: 81.6,
  poses: [
    { ...pose, cues: [cue, { ...cue, atSec: 20, corrected: false, correctedAtSec: null }] },
    { ...pose, order: 1, poseName: 'Rest', score: null, cues: [] },
  ],
});
const unscored = sampleSession(1, { overallScore: null, sensorsUsed: 0, poses: [] });

test('totals export offline, in local time, with a byte order mark and no false zero', async (t) => {
  const { phone } = await setUp(t);
  phone.goOffline();
  await Promise.all([unscored, practice].map(phone.account.sessions.save));
  assert.deepEqual(await exported(phone, 'totals'), {
    fileName: 'plumbline-sessions-2027-03-01.csv',
    mimeType: 'text/csv',
    text: [
      '\ufeffStarted,Class,Duration (s),Score,Feedback level,Sensors,Poses,Cues given,Cues corrected,Session ID',
      '2017-01-01 13:00:00,Détente 🧘,90,82,standard,6,2,2,1,day-0',
      '2017-01-02 13:00:00,First steps,90,,standard,0,0,0,0,day-1',
      '',
    ].join('\r\n'),
  });
});

test('cue exports need a subscription, and leave out no session, pose or cue', async (t) => {
  const { phone, backend } = await setUp(t);
  await Promise.all([unscored, practice].map(phone.account.sessions.save));
  for (const kind of ['cuesCsv', 'cuesJson']) {
    await assert.rejects(exported(phone, kind), { code: 'subscriptionRequired' });
  }

  backend.setSubscription(OWNER, subscribedFor(30));
  const rows = rowsOf(await exported(phone, 'cuesCsv'));
  assert.deepEqual(
    rows.map((row) => Object.values(row).slice(6).join('|')),
    [
      '1|Chair|82|30|Bend, gently.|3|yes|7|day-0',
      '1|Chair|82|30|Bend, gently.|20|no||day-0',
      '2|Rest||30|||||day-0',
      '||||||||day-1',
    ],
  );
  const { text } = await exported(phone, 'cuesJson');
  assert.deepEqual(JSON.parse(text), { version: 1, sessions: [practice, unscored] });
});

test('any title comes back as the same text, and never as a formula', async (t) => {
  const { phone } = await setUp(t);
  const unit = fc.constantFrom(...'=+-@＝\t\r\n",; aé🧘');
  const titles = fc.sample(fc.string({ unit, minLength: 1 }), { seed: 6, numRuns: 300 });
  for (const [day, classTitle] of titles.entries()) {
    await phone.account.sessions.save(sampleSession(day, { classTitle }));
  }
  const isHarmless = (title) => /^[\n",; aé🧘]/u.test(title);
  assert.deepEqual(
    columnOf(await exported(phone, 'totals'), 'Class'),
    titles.map((title) => (isHarmless(title) ? title : `'${title}`)),
  );
});

test('an export first fetches other phones’ sessions, and any that are damaged here', async (t) => {
  const { phone, backend, addPhone, settle } = await setUp(t);
  backend.setSubscription(OWNER, subscribedFor(30));
  await phone.account.sessions.save(practice);
  await (await addPhone()).account.sessions.save(unscored);
  await settle();
  phone.disk.set(keyEndingWith(phone, 'session:day-0'), '{');
  const { text } = await exported(phone, 'cuesJson');
  assert.deepEqual(JSON.parse(text).sessions, [practice, unscored]);
});

test('an empty or half-fetched history, or a failed share, is explained', async (t) => {
  const { phone, addPhone } = await setUp(t);
  await assert.rejects(exported(phone, 'totals'), { code: 'nothingToExport' });

  await phone.account.sessions.save(practice);
  const broken = { account: phone.account, shareSheet: { share: dropRequest } };
  await assert.rejects(exportHistory('totals', broken), { code: 'shareFailed' });

  const second = await addPhone(null);
  second.network = on('GET /sessions', dropRequest);
  await second.signIn(OWNER);
  await assert.rejects(exported(second, 'totals'), { code: 'offline', message: /isn’t all/ });
});

test('an export is refused while a known page of history has not been fetched', async (t) => {
  const { phone } = await setUp(t);
  for (let day = 0; day < 60; day++)
    await phone.account.api.request('POST', '/sessions', sampleSession(day));
  phone.network = on('GET /sessions', (send) => send().finally(phone.goOffline));
  await assert.rejects(exported(phone, 'totals'), { code: 'offline' });
});
