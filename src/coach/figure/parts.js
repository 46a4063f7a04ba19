// Dresses a skeleton. A part is { name, material, slot, rows, isFar }, with rows of ellipses.
// Its slot is the sensor that moves it: the chest's carries the head, and a shin's its foot.
import { ARMS, LIMBS } from '../posture.js';
import { HEAD, INSTEP, LIMB_FLESH, NECKLINE, SHOULDER_FLESH, THROAT, TORSO } from './anatomy.js';
import { pointOn } from './skeleton.js';

// A limb whose root is this far behind or before the spine is on the far or near side of the body.
const ASIDE_CM = { leg: 5, arm: 11 };
// An upper arm this far forward crosses the top; otherwise the top covers its shoulder.
const ARM_AHEAD_CM = 6;
const KNEE_AHEAD_CM = 20;
// A wrist or ankle this far back is hidden by the body.
const BEHIND_CM = -20;
// The head is never covered, as it is what shows which way the figure faces.
export const LAYERS = {
  farArm: 0,
  farLeg: 1,
  shoulder: 2,
  trunk: 3,
  leg: 4,
  overLegs: 5,
  legAhead: 6,
  arm: 7,
  cued: 8,
  head: 9,
};

function limbView(limb, root, skeleton, camera) {
  const bones = skeleton[limb.name];
  const depths = bones.map(
    (bone) => camera.point(bone.origin).depth - camera.point(root.origin).depth,
  );
  const isFar = depths[0] < -ASIDE_CM[limb.kind];
  return {
    depths,
    isFar,
    rows: bones.map((bone, index) => camera.ellipses(bone, LIMB_FLESH[limb.kind][index])),
    part: (name, material, slot, layer, ...rows) => ({
      name,
      material,
      slot,
      rows,
      isFar,
      layer,
      depth: depths[1] + depths[2],
    }),
  };
}

function legParts(limb, skeleton, camera) {
  const { depths, isFar, rows, part } = limbView(limb, skeleton.hips, skeleton, camera);
  const [, shin, foot] = skeleton[limb.name];
  const instep = [camera.ellipses(shin, INSTEP.shin), camera.ellipses(foot, INSTEP.foot)];
  const nearLayer = depths[1] > KNEE_AHEAD_CM ? LAYERS.legAhead : LAYERS.leg;
  const layer = isFar ? LAYERS.farLeg : nearLayer;
  return [
    part(limb.upper, 'leggings', limb.upper, layer, rows[0]),
    part(
      limb.end,
      'skin',
      limb.lower,
      depths[2] < BEHIND_CM ? LAYERS.farLeg : layer,
      rows[2],
      ...instep,
    ),
    part(limb.lower, 'leggings', limb.lower, layer, rows[1]),
  ];
}

function armParts(limb, skeleton, camera) {
  const { depths, isFar, rows, part } = limbView(limb, skeleton.shoulders, skeleton, camera);
  const layerOf = (isAhead) => {
    if (isFar && depths[2] < ARM_AHEAD_CM) return LAYERS.farArm;
    return isAhead ? LAYERS.arm : LAYERS.shoulder;
  };
  // These blend the arm into the neck above it and the ribs below it.
  const [joint, deltoid] = camera.ellipses(skeleton[limb.name][0], SHOULDER_FLESH.arm);
  const [nape, ribs] = camera.ellipses(skeleton.shoulders, SHOULDER_FLESH.trunk(limb.outward));
  const forearmLayer = layerOf(depths[2] > BEHIND_CM);
  return [
    part(
      `${limb.name}Shoulder`,
      'skin',
      limb.upper,
      layerOf(false),
      [nape, joint],
      [ribs, deltoid],
    ),
    part(
      limb.upper,
      'skin',
      limb.upper,
      layerOf(Math.max(depths[0], depths[1]) > ARM_AHEAD_CM),
      rows[0],
    ),
    part(limb.lower, 'skin', limb.lower, forearmLayer, rows[1]),
    part(limb.end, 'skin', limb.lower, forearmLayer, rows[2]),
  ];
}

function trunkParts(skeleton, camera) {
  const part = (name, material, slot, ...rows) => ({
    name,
    material,
    slot,
    rows,
    layer: LAYERS.trunk,
    depth: 0,
  });
  const garment = (name) =>
    TORSO[name].flatMap(([link, flesh]) => camera.ellipses(skeleton[link], [flesh]));
  const onHead = (...names) => names.map((name) => camera.ellipses(skeleton.head, HEAD[name]));

  const face = part('face', 'face', 'chest', ...onHead('face', 'chin', 'nose'));
  const hair = part('hair', 'hair', 'chest', ...onHead('hair', 'bun'));
  const noseward =
    camera.point(pointOn(skeleton.head, [1, 0, 0])).depth -
    camera.point(skeleton.head.origin).depth;
  const isTurnedAway = noseward < -0.6;
  return [
    part('pelvis', 'leggings', 'pelvis', garment('leggings')),
    part('chest', 'top', 'chest', garment('top')),
    part(
      'neck',
      'skin',
      'chest',
      camera.ellipses(skeleton.neck, THROAT),
      camera.ellipses(skeleton.shoulders, NECKLINE),
    ),
    ...(isTurnedAway ? [face, hair] : [hair, face]).map((each) => ({
      ...each,
      layer: LAYERS.head,
    })),
  ];
}

/** The parts from back to front. */
export function dressSkeleton(skeleton, camera) {
  return LIMBS.flatMap((limb) =>
    (limb.kind === 'leg' ? legParts : armParts)(limb, skeleton, camera),
  )
    .concat(trunkParts(skeleton, camera))
    .sort((a, b) => a.layer - b.layer || a.depth - b.depth);
}
