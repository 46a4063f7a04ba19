import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { poses } from '../../content/index.js';
import { classFormSchema, profileFormSchema } from '../../src/schema/forms.js';
import { searchPoses } from '../../src/utils/searchPoses.js';

const readHeight = (heightCm) => profileFormSchema.safeParse({ displayName: 'Tester', heightCm });
const readHold = (holdSec) =>
  classFormSchema.safeParse({
    title: 'Mine',
    level: 'beginner',
    steps: [{ poseId: 'mountain', holdSec, note: '' }],
  });

test('a height is read as people type it', () => {
  const typed = {
    172: 172,
    '172,5': 172.5,
    172.5: 172.5,
    '172 cm': 172,
    ' 172CM ': 172,
    '': null,
    ' ': null,
  };
  for (const [text, heightCm] of Object.entries(typed))
    assert.equal(readHeight(text).data.heightCm, heightCm);
});

test('other units and nonsense are refused, naming the unit wanted', () => {
  for (const text of ['1,72', '1.72 m', '5\'8"', '1e2', '0xAC', '-172', '17 2', '1720']) {
    assert.match(readHeight(text).error.issues[0].message, /in centimetres, from 50 to 250/);
  }
});

test('any text gives a height in range, none, or a message', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\d ,.cm-]{0,7}$/), (text) => {
      const { data, error } = readHeight(text);
      assert.ok(error || data.heightCm === null || (data.heightCm >= 50 && data.heightCm <= 250));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a hold is 5 to 300 whole seconds, with its error at its own field', () => {
  for (const text of ['30', ' 30 s', '30 Seconds'])
    assert.equal(readHold(text).data.steps[0].holdSec, 30);
  for (const text of ['', '4', '301', '7,5', '2 mins'])
    assert.deepEqual(readHold(text).error.issues[0].path, ['steps', 0, 'holdSec']);
});

test('pose search ignores case, accents, apostrophes and word order', () => {
  const found = (query) => searchPoses(poses, query).map(({ id }) => id);
  assert.deepEqual(found('  UTKAṬĀSANA '), ['chair']);
  assert.deepEqual(found('left warrior 2'), ['warrior-2-left']);
  assert.deepEqual(found("child's"), found('childs'));
  assert.ok(found('childs').length > 0);
});
