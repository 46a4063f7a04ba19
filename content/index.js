import { expandPose } from './expandPose.js';
import allFours from './poses/allFours.js';
import balance from './poses/balance.js';
import kneeling from './poses/kneeling.js';
import lunges from './poses/lunges.js';
import prone from './poses/prone.js';
import rest from './poses/rest.js';
import seated from './poses/seated.js';
import standing from './poses/standing.js';
import standingFolds from './poses/standingFolds.js';
import supine from './poses/supine.js';

export { starterClasses } from './starterClasses.js';

const BY_CATEGORY = {
  standing: [...standing, ...standingFolds, ...lunges],
  balance,
  kneeling: [...allFours, ...kneeling],
  prone,
  seated,
  supine,
  rest,
};

export const poses = Object.entries(BY_CATEGORY).flatMap(([category, written]) =>
  written.flatMap((pose) => expandPose({ category, ...pose })),
);
