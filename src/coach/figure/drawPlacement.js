// The standing figure that shows where sensors are worn.
import { postureSchema } from '../../schema/pose.js';
import { LIMBS } from '../posture.js';
import { drawScene } from './drawFigure.js';
import { pointOn } from './skeleton.js';

// For each limb's two sensors: how far out from the bone, and how far down it, in centimetres.
const WORN_AT = {
  leg: [
    [6.5, 20],
    [4, 17],
  ],
  arm: [
    [3.5, 14],
    [2, 22],
  ],
};

/**
 * The figure from the 'front' or the 'back', as `{ viewBox, shapes: [{ key, d, fill }], markers }`.
 * `markers` is `[{ slot, x, y }]` in the view box's units (centimetres), for the sensors seen from
 * there: the chest's only from the front, and the pelvis's only from the back.
 */
export function drawPlacement(seenFrom) {
  const isFront = seenFrom === 'front';
  const { drawing, skeleton, camera } = drawScene(
    postureSchema.parse({
      view: { from: isFront ? 0 : 180 },
      leftLeg: { lift: 4, out: 90, planted: 15 },
      rightLeg: { lift: 4, out: 90, planted: 15 },
      leftArm: { lift: 20, out: 90 },
      rightArm: { lift: 20, out: 90 },
    }),
    { mirrored: false },
  );
  const marker = (slot, bone, offset) => {
    const { x, y } = camera.point(pointOn(bone, offset));
    return { slot, x, y };
  };
  const markers = [
    isFront
      ? marker('chest', skeleton.breast, [11, 0, 1])
      : marker('pelvis', skeleton.belly, [-9, 0, 0]),
    ...LIMBS.flatMap(({ name, kind, upper, lower, outward }) =>
      WORN_AT[kind].map(([out, down], index) =>
        marker([upper, lower][index], skeleton[name][index], [0, outward * out, -down]),
      ),
    ),
  ];
  return { ...drawing, markers };
}
