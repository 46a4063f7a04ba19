// An arm's tilt is 0 when it hangs, 90 when it is level and 180 when it points straight up.
import { around, within } from './bands.js';
import { sideLabel } from './sides.js';

export const armRaised = (side, deg = 50) => ({
  angle: `${side}UpperArmTilt`,
  band: around(180, deg),
  label: sideLabel(side, 'arm reach'),
  aim: `Keep reaching up through your ${side} arm.`,
  below: `Reach your ${side} arm up towards the ceiling.`,
  above: null,
});

export const armLevel = (side, band = around(90, 20)) => ({
  angle: `${side}UpperArmTilt`,
  band,
  label: sideLabel(side, 'arm height'),
  aim: `Keep your ${side} arm at shoulder height.`,
  below: `Lift your ${side} arm to shoulder height.`,
  above: `Lower your ${side} arm to shoulder height.`,
});

export const elbowStraight = (side) => ({
  angle: `${side}ElbowFlexion`,
  band: within(42),
  label: `Long ${side} arm`,
  aim: `Keep your ${side} arm long.`,
  below: null,
  above: `Gently straighten your ${side} elbow.`,
});

export const shoulderOver = (side, support, deg = 28) => ({
  angle: `${side}UpperArmTilt`,
  band: within(deg),
  label: sideLabel(side, `shoulder over ${support}`),
  aim: `Keep your ${side} shoulder over your ${support}.`,
  below: null,
  above: `Stack your ${side} shoulder over your ${support}.`,
  safety: true,
});

export const shouldersOver = (support) => ({
  ...shoulderOver('left', support),
  label: `Shoulders over ${support}s`,
  aim: `Keep your shoulders over your ${support}s.`,
  above: `Stack your shoulders over your ${support}s.`,
});
