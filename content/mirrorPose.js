// A one-sided pose is written for the left; this makes the right.

const OPPOSITES = { left: 'right', right: 'left', Left: 'Right', Right: 'Left' };

// These are positive towards the left, so a mirror changes their sign.
const LEFTWARD_ANGLES = /SideLean|Level|spineTwist|hipSquare/;

const swapSides = (text) =>
  text && text.replace(/\b([Ll]eft|[Rr]ight)(?![a-z])/g, (side) => OPPOSITES[side]);

// Subtracting avoids -0, which JSON cannot carry.
const opposite = (deg) => 0 - deg;

const mirrorTrunkPart = ({ lean, side, turn }) => ({
  lean,
  side: opposite(side),
  turn: opposite(turn),
});

const mirrorPosture = (posture) => ({
  view: { ...posture.view, from: opposite(posture.view.from) },
  pelvis: mirrorTrunkPart(posture.pelvis),
  chest: mirrorTrunkPart(posture.chest),
  head: mirrorTrunkPart(posture.head),
  leftLeg: posture.rightLeg,
  rightLeg: posture.leftLeg,
  leftArm: posture.rightArm,
  rightArm: posture.leftArm,
});

function mirrorRule(rule) {
  const flips = LEFTWARD_ANGLES.test(rule.angle);
  return {
    ...rule,
    angle: swapSides(rule.angle),
    band: flips ? rule.band.map(opposite).reverse() : rule.band,
    label: swapSides(rule.label),
    aim: swapSides(rule.aim),
    below: swapSides(flips ? rule.above : rule.below),
    above: swapSides(flips ? rule.below : rule.above),
  };
}

export const mirrorPose = (pose) => ({
  ...pose,
  instruction: swapSides(pose.instruction),
  easierOption: swapSides(pose.easierOption),
  caution: swapSides(pose.caution ?? null),
  posture: mirrorPosture(pose.posture),
  easierPosture: mirrorPosture(pose.easierPosture),
  rules: pose.rules.map(mirrorRule),
});
