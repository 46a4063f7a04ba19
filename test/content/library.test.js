import assert from 'node:assert/strict';
import { test } from 'node:test';
import { poses } from '../../content/index.js';
import { measureAngle } from '../../src/coach/angles.js';
import { measurableRules } from '../../src/coach/coverage.js';
import { toleranceAt } from '../../src/coach/feedbackLevels.js';
import { postureToBody } from '../../src/coach/posture.js';
import { degreesApart } from '../../src/coach/rotation.js';
import { POSE_CATEGORIES, poseSchema } from '../../src/schema/pose.js';

const rules = poses.flatMap((pose) => pose.rules);
const coached = poses.filter((pose) => pose.category !== 'rest');
const formsOf = (pose) => [pose.posture, pose.easierPosture].map(postureToBody);
const wordCount = (text) => text.split(' ').length;

test('the library has at least 32 poses, in every category, each with its own id', () => {
  assert.ok(new Set(poses.map((pose) => pose.family)).size >= 32);
  assert.deepEqual([...new Set(poses.map((pose) => pose.category))], POSE_CATEGORIES);
  const ids = [...poses, ...rules].map(({ id }) => id);
  assert.deepEqual([...new Set(ids)], ids);
});

test('a pose is the same after being sent as JSON', () => {
  for (const pose of poses)
    assert.deepEqual(poseSchema.parse(JSON.parse(JSON.stringify(pose))), pose);
});

test('rest is left in peace, and every other pose has at least two rules', () => {
  for (const pose of poses) {
    if (pose.category === 'rest') assert.deepEqual(pose.rules, [], pose.id);
    else assert.ok(pose.rules.length >= 2, pose.id);
  }
});

test('chest and pelvis alone have something to check in every coached pose', () => {
  for (const pose of coached) {
    assert.notDeepEqual(measurableRules(pose.rules, ['chest', 'pelvis']), [], pose.id);
  }
});

test('cues are eight plain words at most, and no two in a pose are alike', () => {
  for (const pose of poses) {
    const cues = pose.rules.flatMap((rule) => [rule.cueBelow, rule.cueAbove]).filter(Boolean);
    assert.deepEqual([...new Set(cues)], cues, pose.id);
    for (const cue of cues) {
      assert.ok(wordCount(cue) <= 8, cue);
      assert.doesNotMatch(cue, /\d|degree|flex|pelvis|rotat|deeper|further/i);
    }
  }
});

test('narration is short', () => {
  for (const { id, instruction, easierOption, caution } of poses) {
    assert.ok(wordCount(instruction) <= 22, id);
    for (const line of [easierOption, caution ?? '']) assert.ok(wordCount(line) <= 12, line);
  }
});

test('a direction has a cue exactly when its measure can leave the band that way', () => {
  for (const rule of rules) {
    const isUnsigned = /Tilt|Flexion|Elevation|Bend|Spread/.test(rule.jointAngle);
    const most = /Level|Inward|Square/.test(rule.jointAngle) ? 90 : 180;
    const toleranceDeg = toleranceAt('attentive', rule);
    assert.equal(
      rule.cueBelow !== null,
      rule.targetDeg - toleranceDeg > (isUnsigned ? 0 : -most),
      rule.id,
    );
    assert.equal(rule.cueAbove !== null, rule.targetDeg + toleranceDeg < most, rule.id);
  }
});

test('the full pose and its easier option sit at least 5° inside every band, at Attentive', () => {
  for (const pose of coached) {
    for (const body of formsOf(pose)) {
      for (const rule of pose.rules) {
        const offDeg = Math.abs((measureAngle(rule.jointAngle, body) ?? NaN) - rule.targetDeg);
        assert.ok(toleranceAt('attentive', rule) - offDeg >= 5, `${rule.id} is ${offDeg}° off`);
      }
    }
  }
});

test('an easier option is never mistaken for resting', () => {
  for (const pose of coached) {
    const [full, easier] = formsOf(pose);
    for (const slot of ['chest', 'pelvis']) {
      assert.ok(
        degreesApart(full[slot].segmentToWorld, easier[slot].segmentToWorld) <= 40,
        pose.id,
      );
    }
  }
});

test('no rule measures the depth of a fold, a twist or a backbend', () => {
  const depthMeasures = [
    [
      /fold|pyramid|puppy|cat|cow|sphinx|cobra|locust|camel|bridge|dancer/,
      /ForwardLean|spineBend|HipFlexion|(chest|pelvis)Tilt/,
    ],
    [/twist/, /spineTwist/],
    [
      /side-bend|gate|reverse-warrior|triangle|side-angle/,
      /SideLean|shoulderLevel|spineBend|chestTilt/,
    ],
  ];
  for (const [families, depth] of depthMeasures) {
    const theirs = rules.filter(({ poseId }) => families.test(poseId));
    assert.ok(theirs.length > 0);
    for (const rule of theirs) assert.doesNotMatch(rule.jointAngle, depth, rule.id);
  }
});

test('the two sides of a pose mirror each other in angles and in words', () => {
  const sidesNamed = (pose) =>
    [
      pose.name,
      pose.instruction,
      pose.easierOption,
      ...pose.rules.flatMap((rule) => [rule.label, rule.cueText]),
    ]
      .join(' ')
      .toLowerCase()
      .match(/\b(left|right)\b/g)
      .map((side) => side === pose.side);
  const missesOf = (pose) =>
    formsOf(pose).flatMap((body) =>
      pose.rules.map((rule) =>
        Math.abs(measureAngle(rule.jointAngle, body) - rule.targetDeg).toFixed(3),
      ),
    );

  for (const left of poses.filter(({ side }) => side === 'left')) {
    const right = poses.find(({ id }) => id === `${left.family}-right`);
    assert.deepEqual(sidesNamed(right), sidesNamed(left), left.family);
    assert.deepEqual(missesOf(right), missesOf(left), left.family);
  }
});

// Medians over the photographs in Yoga-82: trunk from upright, then the more bent knee and its thigh.
const PUBLISHED_DEG = {
  'warrior-1-left': [5, 73, 77],
  'warrior-2-left': [3, 70, 74],
  'side-angle-left': [56, 83, 84],
  'triangle-left': [77, 8, 35],
  'low-lunge-left': [15, 110, 108],
  chair: [29, 91, 61],
  'forward-fold': [137, 8, 6],
  'downward-dog': [138, 6, 36],
  plank: [76, 6, 70],
  bridge: [122, 112, 110],
  boat: [31, 11, 143],
};

test('postures are within 10° of what people are measured to hold', () => {
  for (const [id, medians] of Object.entries(PUBLISHED_DEG)) {
    const [body] = formsOf(poses.find((pose) => pose.id === id));
    const [chest, pelvis, ...leg] = [
      'chestTilt',
      'pelvisTilt',
      'leftKneeFlexion',
      'leftThighTilt',
    ].map((name) => measureAngle(name, body));
    [(chest + pelvis) / 2, ...leg].forEach((deg, index) =>
      assert.ok(Math.abs(deg - medians[index]) <= 10, `${id}: ${deg}° for ${medians[index]}°`),
    );
  }
});
