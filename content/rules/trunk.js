// Checks that the chest and pelvis sensors can make on their own.
import { around, within } from './bands.js';

// Once the trunk tips over, a strap that sits crooked round the body reads as one side being higher.
const TIPPED_LEVEL = within(17);

export const chestUpright = (band = within(14)) => ({
  angle: 'chestForwardLean',
  band,
  label: 'Upright chest',
  aim: 'Keep your shoulders over your hips.',
  below: 'Bring your chest forward, over your hips.',
  above: 'Draw your shoulders back, over your hips.',
});

/** Raised arms tip the breastbone back. */
export const chestUprightArmsRaised = chestUpright([-24, 13]);

export const chestLeaning = (band) => ({
  angle: 'chestForwardLean',
  band,
  label: 'Chest angle',
  aim: 'Lean from your hips with a long back.',
  below: 'Tip your chest forward a little.',
  above: 'Lift your chest a little higher.',
});

export const chestCentred = (deg = 12) => ({
  angle: 'chestSideLean',
  band: within(deg),
  label: 'Centred chest',
  aim: 'Keep both sides of your waist long.',
  below: 'Bring your chest a little to the left.',
  above: 'Bring your chest a little to the right.',
});

/** For side bends, where the chest tends to fall forward. */
export const chestInLine = (band) => ({
  angle: 'chestForwardLean',
  band,
  label: 'Open chest',
  aim: 'Bend sideways without tipping forward or back.',
  below: 'Bring your chest forward a little.',
  above: 'Draw your shoulders back and open your chest.',
});

/** For deep side bends. Unlike a lean or a level, this angle does not depend on the bend's depth. */
export const chestFacingSideways = {
  angle: 'chestFacingDown',
  band: [-25, 28],
  label: 'Open chest',
  aim: 'Keep your chest open, facing the side of your mat.',
  below: 'Turn your chest away from the ceiling.',
  above: 'Turn your chest away from the floor.',
};

export const chestSquare = (band) => ({
  angle: 'spineTwist',
  band,
  label: 'Chest in line with hips',
  aim: 'Face your chest the same way as your hips.',
  below: 'Turn your chest a little to the left.',
  above: 'Turn your chest a little to the right.',
});

/** The same check for poses that lean to the left, where "left" and "right" are hard to follow. */
export const chestOpen = (band) => ({
  ...chestSquare(band),
  aim: 'Keep your chest from turning to the floor.',
  below: 'Ease your right shoulder forward a little.',
  above: 'Ease your right shoulder back a little.',
});

// The measure has no sign, so the cue must suit a sagging back and a rounded one.
export const backLong = (deg, above = 'Firm your belly and flatten your back.') => ({
  angle: 'spineBend',
  band: within(deg),
  label: 'Long back',
  aim: 'Keep your back long and flat.',
  below: null,
  above,
  safety: true,
});

export const sittingTall = {
  angle: 'pelvisForwardLean',
  band: [-40, 14],
  label: 'Upright hips',
  aim: 'Sit up on your sitting bones.',
  below: 'Roll your hips forward onto your sitting bones.',
  above: 'Roll your hips back onto your sitting bones.',
};

export const hipsLevel = (band = TIPPED_LEVEL) => ({
  angle: 'hipLevel',
  band,
  label: 'Level hips',
  aim: 'Keep your hips level.',
  below: 'Lower your right hip a little.',
  above: 'Lower your left hip a little.',
});

export const hipsGrounded = (band) => ({
  ...hipsLevel(band),
  aim: 'Rest evenly on both hips.',
  below: 'Settle your right hip down onto the mat.',
  above: 'Settle your left hip down onto the mat.',
});

export const shouldersLevel = (band = TIPPED_LEVEL) => ({
  angle: 'shoulderLevel',
  band,
  label: 'Level shoulders',
  aim: 'Keep your shoulders level.',
  below: 'Lower your right shoulder a little.',
  above: 'Lower your left shoulder a little.',
});

/** Lifts the low shoulder, since lowering the high one would deepen the fold. */
export const shouldersLevelInFold = (band) => ({
  ...shouldersLevel(band),
  below: 'Lift your left shoulder away from the floor.',
  above: 'Lift your right shoulder away from the floor.',
});

export const shouldersGrounded = {
  ...shouldersLevel(),
  aim: 'Rest evenly on both shoulders.',
  below: 'Settle your right shoulder down onto the mat.',
  above: 'Settle your left shoulder down onto the mat.',
};

/** For poses that lean to the left with the right side on top. */
export const shouldersStacked = (deg) => ({
  angle: 'shoulderLevel',
  band: around(-90, deg),
  label: 'Stacked shoulders',
  aim: 'Keep one shoulder above the other.',
  below: null,
  above: 'Roll your right shoulder up above your left.',
});
