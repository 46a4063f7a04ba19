// Reads each cue as a listener would, from where the joints are rather than from the coach's angles.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { vec2, vec3 } from 'gl-matrix';
import { poses } from '../../content/index.js';
import { faultsOf } from '../../dev/simulation/formFaults.js';
import { buildSkeleton, pointOn } from '../../src/coach/figure/skeleton.js';
import { postureToBody } from '../../src/coach/posture.js';
import { X, Y, Z, rotate } from '../../src/coach/rotation.js';

const sideSign = (side) => (side === 'left' ? 1 : -1);
const axis = (bone, which) => rotate(bone.rotation, which);
const joints = (bones) => bones.map(({ origin }) => origin);

function landmarks(skeleton, side) {
  const [hip, knee, ankle] = joints(skeleton[`${side}Leg`]);
  const [shoulder, elbow, wrist] = joints(skeleton[`${side}Arm`]);
  const chest = skeleton.shoulders;
  const outward = sideSign(side);
  const level = (vector) => vec3.normalize([], [vector[0], vector[1], 0]);
  const kneeAxis = level(axis(skeleton[`${side}Leg`][1], Y));
  const leftOf = (bone) => level(axis(bone, Y));
  const aheadOf = (bone) => vec3.cross([], leftOf(bone), Z);
  return {
    hipHeight: hip[2],
    shoulderHeight: pointOn(chest, [0, outward, 0])[2] - chest.origin[2],
    shoulderAhead: outward * vec3.dot(axis(chest, Y), axis(skeleton.hips, X)),
    chestAhead: vec3.dot(axis(chest, Z), aheadOf(chest)),
    chestToSide: outward * vec3.dot(axis(chest, Z), vec3.cross([], Z, level(axis(chest, X)))),
    chestTurnedToSide: outward * vec3.dot(axis(chest, X), axis(skeleton.hips, Y)),
    chestFacingUp: axis(chest, X)[2],
    chestHeight: chest.origin[2],
    hipsRolledAhead: vec3.dot(axis(skeleton.hips, Z), aheadOf(skeleton.hips)),
    hipAhead:
      vec3.dot(
        hip,
        level(vec3.subtract([], skeleton.leftLeg[1].origin, skeleton.rightLeg[1].origin)),
      ) * Math.sign(skeleton.leftLeg[1].origin[0]),
    backLength: vec3.length(chest.origin),
    legLength: vec3.distance(hip, ankle),
    armLength: vec3.distance(shoulder, wrist),
    kneeHeight: knee[2] - hip[2],
    elbowHeight: elbow[2] - shoulder[2],
    kneeOut: outward * vec3.dot(vec3.subtract([], knee, ankle), kneeAxis),
    kneeOffAnkle: vec2.distance(knee, ankle),
    hipOffKnee: vec2.distance(hip, knee),
    shoulderOffElbow: vec2.distance(shoulder, elbow),
  };
}

const MEANINGS = [
  [/^Lower your \w+ hip towards/, 'kneeHeight', 'more'],
  [/^(Lower|Settle) your \w+ hip /, 'hipHeight', 'less'],
  [/^Roll your \w+ hip up/, 'hipHeight', 'more'],
  [/^Draw your \w+ hip forward/, 'hipAhead', 'more'],
  [/^(Lower|Settle) your \w+ shoulder |shoulder settles/, 'shoulderHeight', 'less'],
  [/^Lift your \w+ shoulder |shoulder up/, 'shoulderHeight', 'more'],
  [/shoulder forward/, 'shoulderAhead', 'more'],
  [/shoulder back/, 'shoulderAhead', 'less'],
  [/chest forward/, 'chestAhead', 'more'],
  [/(shoulders|chest) back/, 'chestAhead', 'less'],
  [/^Bring your chest a little to/, 'chestToSide', 'more'],
  [/^Turn your chest away from the floor/, 'chestFacingUp', 'more'],
  [/^Turn your chest away from the ceiling/, 'chestFacingUp', 'less'],
  [/^Turn your chest/, 'chestTurnedToSide', 'more'],
  [/^Lift your chest|^Lower your hips/, 'chestHeight', 'more'],
  [/^Lift your hips/, 'chestHeight', 'less'],
  [/^Roll your hips forward/, 'hipsRolledAhead', 'more'],
  [/^Roll your hips back/, 'hipsRolledAhead', 'less'],
  [/flatten your back/, 'backLength', 'more'],
  [/^Bend .*knee/, 'legLength', 'less'],
  [/straighten .*knee/i, 'legLength', 'more'],
  [/straighten .*elbow/, 'armLength', 'more'],
  [/^Lift .*(leg|knee)/, 'kneeHeight', 'more'],
  [/^Lower .*(leg|knee)/, 'kneeHeight', 'less'],
  [/^(Lift|Reach) your \w+ arm/, 'elbowHeight', 'more'],
  [/^Lower your \w+ arm/, 'elbowHeight', 'less'],
  [/knee out/, 'kneeOut', 'more'],
  [/knee in/, 'kneeOut', 'less'],
  [/^Stack .*over your ankle/, 'kneeOffAnkle', 'less'],
  [/^Stack .*over your knee/, 'hipOffKnee', 'less'],
  [/^Stack .*over your (wrist|elbow)/, 'shoulderOffElbow', 'less'],
];

test('every cue names the side and the direction that lead back to the pose', () => {
  const misleading = poses.flatMap((pose) =>
    faultsOf(pose, 10).flatMap(({ cue, body }) => {
      const meaning = MEANINGS.find(([words]) => words.test(cue));
      assert.ok(meaning, `Add the meaning of "${cue}"`);
      const [, landmark, change] = meaning;
      const side = /\bright\b/.test(cue.split('above')[0]) ? 'right' : 'left';
      const [before, after] = [body, postureToBody(pose.posture)].map(
        (each) => landmarks(buildSkeleton(each, pose.posture), side)[landmark],
      );
      const isRight = (change === 'more' ? after - before : before - after) > 0.01;
      return isRight ? [] : `${pose.id}: ${cue}`;
    }),
  );
  assert.deepEqual(misleading, []);
});
