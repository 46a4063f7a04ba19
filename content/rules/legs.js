import { around, within } from './bands.js';
import { sideLabel } from './sides.js';

export const kneeBent = (side, band) => ({
  angle: `${side}KneeFlexion`,
  band,
  label: sideLabel(side, 'knee bend'),
  aim: `Keep a steady bend in your ${side} knee.`,
  below: `Bend your ${side} knee a little more.`,
  above: `Straighten your ${side} knee a little.`,
});

/** Sets only a minimum. The band's upper limit is beyond any measurable angle. */
export const kneeBentAtLeast = (side, minDeg) => ({
  ...kneeBent(side, [minDeg, 190]),
  above: null,
});

// Where both sides move as one, the left is measured and the cue speaks of both.
export const kneesBent = (band) => ({
  ...kneeBent('left', band),
  label: 'Knee bend',
  aim: 'Keep a steady bend in your knees.',
  below: 'Bend both knees a little more.',
  above: 'Straighten both knees a little.',
});

export const kneeStraight = (side, deg = 28) => ({
  angle: `${side}KneeFlexion`,
  band: within(deg),
  label: `Long ${side} leg`,
  aim: `Keep your ${side} leg long, without locking the knee.`,
  below: null,
  above: `Gently straighten your ${side} knee.`,
});

// A tilt has no sign, so its cue names the place to come back to.
export const kneeOverAnkle = (side, deg = 24) => ({
  angle: `${side}ShinTilt`,
  band: within(deg),
  label: sideLabel(side, 'knee over ankle'),
  aim: `Keep your ${side} knee over your ankle.`,
  below: null,
  above: `Stack your ${side} knee over your ankle.`,
  safety: true,
});

export const kneeTracking = (side, band = [-20, 14]) => ({
  angle: `${side}KneeInward`,
  band,
  label: sideLabel(side, 'knee in line'),
  aim: `Keep your ${side} knee in line with your toes.`,
  below: `Bring your ${side} knee in, over your foot.`,
  above: `Press your ${side} knee out, over your foot.`,
  safety: true,
});

export const legLifted = (side, band, part = 'leg') => ({
  angle: `${side}ThighTilt`,
  band,
  label: sideLabel(side, `${part} height`),
  aim: `Hold your ${side} ${part} at a steady height.`,
  below: `Lift your ${side} ${part} a little higher.`,
  above: `Lower your ${side} ${part} a little.`,
});

export const legGrounded = (side, band = around(90, 22)) => ({
  angle: `${side}ThighTilt`,
  band,
  label: sideLabel(side, 'leg grounded'),
  aim: `Let your ${side} leg rest on the mat.`,
  below: `Lower your ${side} hip towards the mat.`,
  above: `Lower your ${side} leg towards the mat.`,
});

export const hipOverKnee = (side, deg = 24) => ({
  angle: `${side}ThighTilt`,
  band: within(deg),
  label: sideLabel(side, 'hip over knee'),
  aim: `Keep your ${side} hip over your knee.`,
  below: null,
  above: `Stack your ${side} hip over your knee.`,
});

export const hipsOverKnees = (deg) => ({
  ...hipOverKnee('left', deg),
  label: 'Hips over knees',
  aim: 'Keep your hips over your knees.',
  above: 'Stack your hips over your knees.',
});

export const hipsSquare = (band) => ({
  angle: 'hipSquare',
  band,
  label: 'Square hips',
  aim: 'Face both hips to the front of your mat.',
  below: 'Draw your right hip forward a little.',
  above: 'Draw your left hip forward a little.',
});
