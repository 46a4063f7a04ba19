import { expandPose } from './expandPose.js';
import rest from './poses/rest.js';
import standing from './poses/standing.js';

export { starterClasses } from './starterClasses.js';

export const poses = Object.entries({ standing, rest }).flatMap(([category, written]) =>
  written.flatMap((pose) => expandPose({ category, ...pose })),
);
