// Checks of the trunk that many poses share. A band is [lowest, highest] in degrees.

export const within = (deg) => [-deg, deg];

export const chestUpright = (band = within(13)) => ({
  angle: 'chestForwardLean',
  band,
  label: 'Upright chest',
  aim: 'Keep your shoulders over your hips.',
  below: 'Bring your chest forward, over your hips.',
  above: 'Lift your chest and draw your shoulders back.',
});

export const chestCentred = (deg = 11) => ({
  angle: 'chestSideLean',
  band: within(deg),
  label: 'Centred chest',
  aim: 'Keep both sides of your waist long.',
  below: 'Bring your chest a little to the left.',
  above: 'Bring your chest a little to the right.',
});

export const hipsLevel = (band = within(11)) => ({
  angle: 'hipLevel',
  band,
  label: 'Level hips',
  aim: 'Keep your hips level.',
  below: 'Lower your right hip a little.',
  above: 'Lower your left hip a little.',
});
