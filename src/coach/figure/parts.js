// Dresses a skeleton. A part is { name, material, slot, rows, layer }, with rows of ellipses.
// Its slot is the sensor that moves it: the chest's carries the head, and a shin's its foot.
import { LIMBS } from '../posture.js';
import { HEAD, INSTEP, LIMB_FLESH, NECKLINE, SHOULDER_FLESH, THROAT, TORSO } from './anatomy.js';
import { pointOn } from './skeleton.js';

// Depths from the spine towards the viewer, in centimetres, past which a limb changes layer.
const DEPTH = { farHip: -5, farShoulder: -11, overChest: 6, overLap: 20, hidden: -20 };
// Once the nose points this much away from the viewer, the hair covers the face.
const TURNED_AWAY = -0.6;

// The head is never covered, as it is what shows which way the figure faces.
export const LAYERS = {
  farArm: 0,
  farLeg: 1,
  shoulder: 2,
  trunk: 3,
  leg: 4,
  overLegs: 5,
  lap: 6,
  arm: 7,
  cued: 8,
  head: 9,
};

function seeLimb({ name, kind }, root, skeleton, camera) {
  const rootDepth = camera.point(root.origin).depth;
  return skeleton[name].map((bone, index) => ({
    bone,
    depth: camera.point(bone.origin).depth - rootDepth,
    rows: [camera.ellipses(bone, LIMB_FLESH[kind][index])],
  }));
}

function legParts(limb, skeleton, camera) {
  const [thigh, shin, foot] = seeLimb(limb, skeleton.hips, skeleton, camera);
  const isFar = thigh.depth < DEPTH.farHip;
  const nearLayer = shin.depth > DEPTH.overLap ? LAYERS.lap : LAYERS.leg;
  const layer = isFar ? LAYERS.farLeg : nearLayer;
  const leg = { material: 'leggings', isFar, layer, depth: shin.depth + foot.depth };
  return [
    { ...leg, name: limb.upper, slot: limb.upper, rows: thigh.rows },
    {
      ...leg,
      name: limb.end,
      slot: limb.lower,
      material: 'skin',
      layer: foot.depth < DEPTH.hidden ? LAYERS.farLeg : layer,
      rows: [
        ...foot.rows,
        camera.ellipses(shin.bone, INSTEP.shin),
        camera.ellipses(foot.bone, INSTEP.foot),
      ],
    },
    { ...leg, name: limb.lower, slot: limb.lower, rows: shin.rows },
  ];
}

/** Blends an arm into the neck above it and the ribs below it. */
function shoulderRows(limb, skeleton, camera) {
  const onArm = camera.ellipses(skeleton[limb.name][0], SHOULDER_FLESH.arm);
  const onTrunk = camera.ellipses(skeleton.shoulders, SHOULDER_FLESH.trunk(limb.outward));
  return onTrunk.map((ellipse, index) => [ellipse, onArm[index]]);
}

function armParts(limb, skeleton, camera) {
  const [upper, fore, hand] = seeLimb(limb, skeleton.shoulders, skeleton, camera);
  const isFar = upper.depth < DEPTH.farShoulder;
  const part = (name, slot, rows, isAhead) => {
    const nearLayer = isAhead ? LAYERS.arm : LAYERS.shoulder;
    const layer = isFar && hand.depth < DEPTH.overChest ? LAYERS.farArm : nearLayer;
    return { name, material: 'skin', slot, rows, isFar, layer, depth: fore.depth + hand.depth };
  };
  return [
    part(`${limb.name}Shoulder`, limb.upper, shoulderRows(limb, skeleton, camera), false),
    part(limb.upper, limb.upper, upper.rows, Math.max(upper.depth, fore.depth) > DEPTH.overChest),
    part(limb.lower, limb.lower, fore.rows, hand.depth > DEPTH.hidden),
    part(limb.end, limb.lower, hand.rows, hand.depth > DEPTH.hidden),
  ];
}

function trunkParts(skeleton, camera) {
  const trunk = { layer: LAYERS.trunk, depth: 0 };
  const garment = (slot, material) => {
    const row = TORSO[material].flatMap(([link, flesh]) =>
      camera.ellipses(skeleton[link], [flesh]),
    );
    return { ...trunk, name: slot, material, slot, rows: [row] };
  };
  const rows = [
    camera.ellipses(skeleton.neck, THROAT),
    camera.ellipses(skeleton.shoulders, NECKLINE),
  ];
  return [
    garment('pelvis', 'leggings'),
    garment('chest', 'top'),
    { ...trunk, name: 'neck', material: 'skin', slot: 'chest', rows },
  ];
}

function headParts({ head }, camera) {
  const parts = Object.entries(HEAD).map(([name, rows]) => ({
    name,
    material: name,
    slot: 'chest',
    layer: LAYERS.head,
    depth: 0,
    rows: rows.map((row) => camera.ellipses(head, row)),
  }));
  const noseward = camera.point(pointOn(head, [1, 0, 0])).depth - camera.point(head.origin).depth;
  return noseward < TURNED_AWAY ? parts.reverse() : parts;
}

/** The parts from back to front. */
export function dressSkeleton(skeleton, camera) {
  return [
    ...LIMBS.flatMap((limb) => (limb.kind === 'leg' ? legParts : armParts)(limb, skeleton, camera)),
    ...trunkParts(skeleton, camera),
    ...headParts(skeleton, camera),
  ].sort((a, b) => a.layer - b.layer || a.depth - b.depth);
}
