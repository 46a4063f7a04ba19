// A WitMotion's angles stay exactly the same when it rests, but also when its fusion has frozen.
// The accelerometer and gyroscope values in the same frame tell the two apart.
import { vec3, vec4 } from 'gl-matrix';
import { toRadian } from '../../../coach/rotation.js';

const CHECK = {
  frameSec: 1 / 20,
  // No body is ever in free fall, so less than this is a frame of zeros.
  leastG: 0.1,
  // Within these, the accelerometer feels little but gravity.
  calm: { withinG: 0.1, degPerSec: 60 },
  movingTiltDeg: 25,
  restingTiltDeg: 5,
  restingDegPerSec: 3,
  unreportedTurnDeg: 2,
};
const MOVING_AGREEMENT = Math.cos(toRadian(CHECK.movingTiltDeg));
const RESTING_AGREEMENT = Math.cos(toRadian(CHECK.restingTiltDeg));

/** The part of the acceleration that points up, if the angles are true. */
const upwardG = (q, g) =>
  2 * (q[1] * q[3] - q[0] * q[2]) * g[0] +
  2 * (q[2] * q[3] + q[0] * q[1]) * g[1] +
  (1 - 2 * (q[1] * q[1] + q[2] * q[2])) * g[2];

/** Returns the function that takes one connection's motion frames and passes on the sound ones. */
export function createMotionCheck(stream) {
  let previous = null;
  let lastChange = null;
  let unreportedDeg = 0;

  function isResting({ accelerationG, turnDegPerSec }, sizeG) {
    // A live accelerometer is never quite steady.
    if (vec3.exactEquals(accelerationG, previous.accelerationG)) return false;
    if (turnDegPerSec > CHECK.restingDegPerSec) {
      unreportedDeg += turnDegPerSec * CHECK.frameSec;
      return false;
    }
    // Gravity is compared with its own earlier direction, so an accelerometer's offset cancels.
    lastChange.restingG ??= vec3.normalize([], accelerationG);
    return (
      unreportedDeg < CHECK.unreportedTurnDeg &&
      vec3.dot(accelerationG, lastChange.restingG) >= RESTING_AGREEMENT * sizeG
    );
  }

  return (motion) => {
    const { wxyz, accelerationG, turnDegPerSec } = motion;
    const sizeG = vec3.length(accelerationG);
    const calm = Math.abs(sizeG - 1) < CHECK.calm.withinG && turnDegPerSec < CHECK.calm.degPerSec;

    if (sizeG < CHECK.leastG || (calm && upwardG(wxyz, accelerationG) < MOVING_AGREEMENT * sizeG)) {
      stream.unsound();
    } else if (lastChange === null || !vec4.exactEquals(wxyz, lastChange.wxyz)) {
      lastChange = { wxyz, restingG: null };
      unreportedDeg = 0;
      stream.reading(wxyz);
    } else if (isResting(motion, sizeG)) {
      stream.resting();
    } else {
      stream.unsound();
    }
    previous = motion;
  };
}
