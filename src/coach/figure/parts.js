// Dresses a skeleton. A part is { name, material, slot, rows, isFar }, with rows of ellipses.
import { LIMBS } from '../posture.js';
import { ANKLE, HEAD, LIMB_FLESH, THROAT, TORSO } from './anatomy.js';
import { pointOn } from './skeleton.js';

// A limb whose root is this far behind the spine is on the far side of the body.
const FAR_SIDE_CM = { leg: 4, arm: 9 };

function limbLayer(limb, skeleton, camera) {
  const bones = skeleton[limb.name];
  const isLeg = limb.kind === 'leg';
  const spineDepth = camera.point(skeleton[isLeg ? 'hips' : 'shoulders'].origin).depth;
  const [root, joint, tip] = bones.map((bone) => camera.point(bone.origin).depth - spineDepth);
  const [upper, lower, end] = bones.map((bone, index) =>
    camera.ellipses(bone, LIMB_FLESH[limb.kind][index]),
  );
  const isFar = root < -FAR_SIDE_CM[limb.kind];
  const part = (name, material, slot, ...rows) => ({ name, material, slot, rows, isFar });
  const parts = isLeg
    ? [
        part(`${limb.name}Foot`, 'skin', limb.lower, camera.ellipses(bones[1], ANKLE), end),
        part(limb.lower, 'leggings', limb.lower, lower),
        part(limb.upper, 'leggings', limb.upper, upper),
      ]
    : [
        part(limb.upper, 'skin', limb.upper, upper),
        part(limb.lower, 'skin', limb.lower, lower, end),
      ];
  const rank = (isFar ? -1 : 1) * (isLeg ? 1 : 2);
  return { rank, depth: joint + tip, parts };
}

function trunkParts(skeleton, camera) {
  const torso = (...names) =>
    names.flatMap((name) => camera.ellipses(skeleton[name], [TORSO[name]]));
  const onHead = (...names) => names.map((name) => camera.ellipses(skeleton.head, HEAD[name]));
  const face = { name: 'face', material: 'skin', rows: onHead('face', 'nose') };
  const hair = { name: 'hair', material: 'hair', rows: onHead('hair', 'bun') };
  const facing =
    camera.point(pointOn(skeleton.head, [1, 0, 0])).depth -
    camera.point(skeleton.head.origin).depth;
  return [
    {
      name: 'pelvis',
      material: 'leggings',
      slot: 'pelvis',
      rows: [torso('hips', 'belly', 'waist')],
    },
    {
      name: 'chest',
      material: 'top',
      slot: 'chest',
      rows: [torso('waist', 'ribs', 'breast', 'shoulders')],
    },
    { name: 'neck', material: 'skin', rows: [camera.ellipses(skeleton.neck, THROAT)] },
    ...(facing < -0.5 ? [face, hair] : [hair, face]),
  ];
}

/** The parts from back to front. */
export function dressSkeleton(skeleton, camera) {
  return [
    { rank: 0, parts: trunkParts(skeleton, camera) },
    ...LIMBS.map((limb) => limbLayer(limb, skeleton, camera)),
  ]
    .sort((a, b) => a.rank - b.rank || a.depth - b.depth)
    .flatMap((layer) => layer.parts);
}
