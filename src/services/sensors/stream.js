import { vec4 } from 'gl-matrix';
import { degreesApart, isUnitQuaternion } from '../../coach/rotation.js';

// A sensor whose fusion stalls can resume with another heading, without ever disconnecting.
const STALL = { frames: 6, jumpDeg: 8 };

/**
 * What a driver reports one connection's values to. Bad and frozen values are held back from the
 * first one on, so that to the coach a faulty sensor is simply a silent one.
 */
export function createStream({ onSample, onRestart }) {
  let reported = null;
  let wxyz = null;
  let percent = null;
  let stalledFrames = 0;

  function unsound() {
    stalledFrames += 1;
  }

  return {
    reading(values) {
      if (!isUnitQuaternion(values) || (reported && vec4.exactEquals(values, reported))) {
        unsound();
        return;
      }
      const next = vec4.normalize([0, 0, 0, 0], values);
      if (!wxyz || (stalledFrames >= STALL.frames && degreesApart(next, wxyz) > STALL.jumpDeg)) {
        onRestart();
      }
      reported = values;
      wxyz = next;
      stalledFrames = 0;
      onSample(wxyz, percent);
    },

    /** The last reading again, from a driver that has other evidence that it still holds. */
    resting() {
      stalledFrames += 1;
      onSample(wxyz, percent);
    },

    unsound,

    battery(value) {
      if (value >= 0 && value <= 100) percent = value;
    },
  };
}
