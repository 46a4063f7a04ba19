import { vec3 } from 'gl-matrix';
import {
  X,
  Z,
  compose,
  fromWxyz,
  inverse,
  toDegree,
  toWxyz,
  turnAbout,
} from '../../src/coach/rotation.js';
import { gravityFelt } from './packets.js';

const WIGGLE = { ms: 1600, hz: 3, deg: 30 };
const ACCELEROMETER_NOISE_G = 0.001;

/** What a sensor's chips measure, given the orientation that `read(tMs)` says it has. */
export function createMotion({ read, random, jitterDeg }) {
  let previous = null;
  let wiggledMs = -Infinity;

  function orientationAt(tMs) {
    const held = compose(turnAbout(Z, random.normal(jitterDeg)), fromWxyz(read(tMs)));
    if (tMs - wiggledMs > WIGGLE.ms) return held;
    const phase = (2 * Math.PI * WIGGLE.hz * (tMs - wiggledMs)) / 1000;
    return compose(held, turnAbout(X, WIGGLE.deg * Math.sin(phase)));
  }

  function turnRate(orientation, tMs) {
    if (!previous || tMs === previous.tMs) return [0, 0, 0];
    const step = compose(inverse(previous.orientation), orientation);
    return vec3.scale([], step, (toDegree(2) * Math.sign(step[3]) * 1000) / (tMs - previous.tMs));
  }

  return {
    measure(tMs) {
      const orientation = orientationAt(tMs);
      const wxyz = toWxyz(orientation);
      const turnDegPerSec = turnRate(orientation, tMs);
      const accelerationG = gravityFelt(wxyz).map((g) => g + random.normal(ACCELEROMETER_NOISE_G));
      previous = { orientation, tMs };
      return { tMs, wxyz, accelerationG, turnDegPerSec };
    },
    wiggle() {
      wiggledMs = performance.now();
    },
  };
}
