import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { poses } from '../../content/index.js';
import { mistakesError } from '../../server/publishing/mistakes.js';
import { poseIdSchema } from '../../server/publishing/poseNames.js';
import { readClassFile } from '../../server/publishing/readClassFile.js';
import { readClassFolder } from '../../server/publishing/readClassFolder.js';
import { formatVideoTime, secondsSchema } from '../../server/publishing/times.js';
import { CLASS_TEXT, classFolder, EXAMPLE_FOLDER, VIDEO } from './classFolder.js';

const edited = (from, to) => CLASS_TEXT.replace(from, to);

async function read(text, video) {
  const { id, values, steps, mistakes } = await readClassFolder(classFolder(text, video));
  if (mistakes.length > 0) throw mistakesError(mistakes);
  const { title, teacher, level, premium, description } = values;
  return {
    id,
    title,
    teacher,
    level,
    premium,
    description,
    steps: steps.map((step) => step.values),
  };
}

test('a class reads the same however it was typed or saved', async () => {
  const expected = {
    id: 'cafe-flow',
    title: 'Café Flow',
    teacher: 'Plumbline Studio',
    level: 'beginner',
    premium: false,
    description: 'Short and steady.',
    steps: [
      { pose: 'mountain', at: 10, hold: 30, note: 'Breathe.' },
      { pose: 'warrior-2-left', at: 90, hold: 20, note: '' },
    ],
  };
  for (const text of [
    CLASS_TEXT,
    `\ufeff${edited(/\n/g, ' \r\n')}`,
    CLASS_TEXT.normalize('NFD'),
    edited(/\n/g, '\r'),
    edited(/ /g, '\u00a0'),
    edited(/: /g, ':'),
    edited(/: (.+)/g, ': “$1”'),
    edited(/: (.+)/g, ': ‘$1’ # a comment'),
    edited(/[a-z]+:|beginner|no\n|video\.mp4/g, (word) => word.toUpperCase()),
    edited('Short and steady.', '|\n  Short and\n  steady.'),
    `\`\`\`yaml\n${CLASS_TEXT}\`\`\`\n`,
    edited('beginner', 'Ｂｅｇｉｎｎｅｒ.').replace('1:30', '１：３０'),
    edited('mountain', 'Mountain Pose'),
    edited('mountain', 'Tāḍāsana'),
    edited('warrior-2-left', 'Warrior II (left)'),
    edited('video.mp4', './video.mp4 # the final cut'),
  ]) {
    assert.deepEqual(await read(text), expected, text);
  }
});

test('a title that looks like a number or an answer stays as written', async () => {
  for (const title of ['007', 'No', 'null', '1.50', '“Slow” and “steady”']) {
    assert.equal((await read(edited('Café Flow', title))).title, title);
  }
});

test('times are read in each usual spelling', () => {
  const spellings = [
    '90',
    '90 s',
    '90sec',
    '90 seconds',
    '1:30',
    '01:30',
    '0:01:30',
    '1.5 min',
    '1,5 min',
    '1m30s',
    '1 min 30 s',
  ];
  for (const time of spellings) assert.equal(secondsSchema.parse(time), 90, time);
  for (const time of [
    '',
    '-5',
    '1:75',
    '1:3',
    '1.30',
    '1,200',
    '1h30',
    '1e2',
    '5 breaths',
    '500 ms',
  ]) {
    assert.equal(secondsSchema.safeParse(time).success, false, time);
  }
  const readsBack = (ms) => secondsSchema.parse(formatVideoTime(ms / 1000)) === ms / 1000;
  fc.assert(fc.property(fc.nat(12 * 3_600_000), readsBack), { seed: 1, numRuns: 2000 });
});

test('every pose is found by its id and by its name', () => {
  for (const { id, name } of poses) {
    assert.deepEqual([poseIdSchema.parse(id), poseIdSchema.parse(name)], [id, id]);
  }
});

test('each mistake is named once, by line and field', async () => {
  for (const [from, to, expected] of [
    ['teacher', 'techer', /line 2, techer: .*Did you mean “teacher”/],
    ['note', 'colour', /line 11, step 1 colour: .*pose, at, hold, note/],
    ['level: beginner', 'level: easy', /line 3, level: .*beginner, intermediate, advanced/],
    ['premium: no\n', '', /premium: This field is missing/],
    ['premium: no', 'premium: no\nPremium: yes', /line 5, premium: .*twice/],
    ['Café Flow', 'x'.repeat(61), /line 1, title: .*60 characters/],
    ['Café Flow', 'Flow #2', /line 1, title: .*quotes/],
    ['Café Flow', '#1 Flow', /line 1, title: .*quotes/],
    ['level:', 'id: flow #2\nlevel:', /line 3, id: .*quotes/],
    ['video.mp4', 'take #2.mp4', /line 6, video: .*quotes/],
    ['Breathe.', 'Use block # 2 here.', /step 1 note: .*quotes/],
    ['premium: no', 'premium: yes', /line 4, premium: Beginner classes are free/],
    ['Café Flow', '[Flow]', /line 1, title: .*quotes/],
    ['Café Flow', '*Flow*', /line 1, title: .*quotes/],
    ['Café Flow', '&More Flow', /line 1, title: .*quotes/],
    ['Café Flow', '朝のヨガ', /id: .*needs an id/],
    ['title', 'id: ../up\ntitle', /line 1, id: /],
    ['Breathe.', 'Remember: breathe.', /line 11, note: .*quotes/],
    ['    at: 10', '\tat: 10', /line 9.*tabs/],
    ['mountain', 'moutain', /line 8, step 1 pose: .*Did you mean mountain\?/],
    ['warrior-2-left', 'Warrior Two', /step 2 pose: .*warrior-2-left or warrior-2-right/],
    ['hold: 30', 'hold: 4', /line 10, step 1 hold: .*5 to 300/],
    ['1:30', '1.30', /line 13, step 2 at: .*1:30 or 1.30 s/],
    ['1:30', '0:39', /step 2 at: .*starts at 0:39, before step 1 ends at 0:40/],
    ['1:30', '10:00', /step 2 at: .*after the video ends/],
    ['hold: 20', 'hold: 5 min', /step 2 hold: .*ends at 6:30, after the video ends/],
    [/steps:.*/s, 'steps:', /line 7, steps: List 1 to 50/],
    [/steps:.*/s, 'steps:\n  - mountain', /line 8, step 1: /],
    ['video.mp4', 'vidoe.mp4', /line 6, video: .*Did you mean “video.mp4”/],
    ['video.mp4', join(EXAMPLE_FOLDER, 'video.mp4'), /line 6, video: .*beside class.yaml/],
    [/.*/s, '', /line 1: .*title:/],
  ]) {
    const { message } = await read(edited(from, to)).catch((error) => error);
    assert.match(String(message), expected, `${to} gave ${message}`);
    assert.equal(message.split('\n').length, 2, message);
  }
});

test('mistakes in fields, the video and the times come in one list', async () => {
  const text = edited('beginner', 'easy').replace('1:30', '0:20');
  await assert.rejects(read(text, 'not a video'), /level: .*\n.*video: .*\n.*step 2 at: /);
});

test('a file in another encoding, or far too long, is refused with the cause', async () => {
  await assert.rejects(read(Buffer.from(CLASS_TEXT, 'latin1')), /UTF-8/);
  await assert.rejects(read(Buffer.from(`\ufeff${CLASS_TEXT}`, 'utf16le')), /UTF-8/);
  await assert.rejects(read(CLASS_TEXT.repeat(1000)), /under 100 KB/);
});

test('a video that a phone could not play is refused', async () => {
  const patched = (from, to) =>
    Buffer.from(VIDEO.toString('latin1').replaceAll(from, to), 'latin1');
  for (const [video, expected] of [
    ['', /video: .*can’t be read as an mp4/],
    [CLASS_TEXT, /video: .*can’t be read as an mp4/],
    [VIDEO.subarray(0, VIDEO.length / 2), /video: .*cut short/],
    [patched('avcC\x01\x64', 'avcC\x01\x6e'), /video: .*picture format/],
    [patched(/mp4a|esds/g, 'sowt'), /video: .*sound format/],
    [patched('soun', 'meta'), /video: .*no sound/],
    [patched('vide', 'meta'), /video: .*no picture/],
  ]) {
    await assert.rejects(read(CLASS_TEXT, video), expected);
  }
});

test('no slip of the keyboard ends in anything but a class or a list of mistakes', () => {
  const slip = fc.tuple(
    fc.nat(CLASS_TEXT.length),
    fc.nat(12),
    fc.constantFrom('', ...'\n\t :-#&*!?[]{}"\'|>%@“\0'),
  );
  const isHandled = (slips) => {
    const text = slips.reduce(
      (typed, [at, lost, key]) => typed.slice(0, at) + key + typed.slice(at + lost),
      CLASS_TEXT,
    );
    try {
      return readClassFile(text).mistakes.every(({ line, message }) => line > 0 && message);
    } catch (error) {
      return error.message.startsWith('Fix these');
    }
  };
  fc.assert(fc.property(fc.array(slip, { maxLength: 3 }), isHandled), { seed: 1, numRuns: 600 });
});
