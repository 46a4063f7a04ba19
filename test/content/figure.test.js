import assert from 'node:assert/strict';
import { test } from 'node:test';
import { poses } from '../../content/index.js';
import { drawFigure } from '../../src/coach/figure/drawFigure.js';
import { drawPlacement } from '../../src/coach/figure/drawPlacement.js';
import { boundsOfParts, stageBody } from '../../src/coach/figure/stage.js';
import { figureSvg } from '../../src/coach/figure/svg.js';
import { LIMBS, postureToBody } from '../../src/coach/posture.js';
import { SLOTS } from '../../src/schema/slots.js';
import { overflowCm } from './drawings.js';

const TOUCHING_CM = 2.5;

function partsOnMat(posture) {
  const { parts } = stageBody(postureToBody(posture), posture, { from: 0, above: 0 });
  return parts
    .filter((part) => -boundsOfParts([part]).bottom <= TOUCHING_CM)
    .map(({ name }) => name);
}

function bearsWeight({ family, category, position, side }) {
  if (family === 'side-plank') return [`${side}Hand`, `${side}Foot`];
  if (/plank|downward-dog/.test(family)) return ['leftHand', 'rightHand', 'leftFoot', 'rightFoot'];
  if (category === 'balance') return [`${side}Foot`];
  const knees = { left: ['rightShin'], right: ['leftShin'] }[side] ?? ['leftShin', 'rightShin'];
  return {
    standing: ['leftFoot', 'rightFoot'],
    kneeling: knees,
    prone: ['pelvis'],
    seated: ['pelvis'],
    supine: ['chest', 'hair'],
  }[position];
}

test('whatever bears weight or is planted touches the mat, in every pose and easier option', () => {
  const floating = poses.flatMap((pose) =>
    ['posture', 'easierPosture'].flatMap((form) => {
      const onMat = partsOnMat(pose[form]);
      const planted = LIMBS.filter(({ name }) => 'planted' in pose[form][name]).map(
        ({ end }) => end,
      );
      return [...bearsWeight(pose), ...planted]
        .filter((name) => !onMat.includes(name))
        .map((name) => `${pose.id} ${form}: ${name}`);
    }),
  );
  assert.deepEqual(floating, []);
});

test('every pose has a picture of its own, in few shapes, inside its frame', () => {
  assert.equal(new Set(poses.map(figureSvg)).size, poses.length);
  for (const pose of poses) {
    const drawing = drawFigure(pose.posture);
    assert.ok(drawing.shapes.length <= 18, pose.id);
    assert.equal(overflowCm(drawing), 0, pose.id);
    assert.match(
      figureSvg(pose),
      /^<svg [^<>]+>(<path d="[MCLQZ\d. -]+" fill="#\w{6}"\/>)+<\/svg>$/,
    );
  }
});

test('the placement figure marks every slot, on the wearer’s own left and right', () => {
  const [front, back] = ['front', 'back'].map((from) => drawPlacement(from).markers);
  assert.deepEqual(new Set([...front, ...back].map(({ slot }) => slot)), new Set(SLOTS));
  const onLimbs = (markers) => markers.filter(({ slot }) => /left|right/.test(slot));
  for (const { slot, x } of onLimbs(front)) assert.equal(x > 0, slot.startsWith('left'), slot);
  for (const { slot, x } of onLimbs(back)) assert.equal(x < 0, slot.startsWith('left'), slot);
});
