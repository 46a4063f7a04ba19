// A band is [lowest, highest] in degrees.

export const around = (centreDeg, deg) => [centreDeg - deg, centreDeg + deg];
export const within = (deg) => around(0, deg);
