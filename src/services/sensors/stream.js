import { vec4 } from 'gl-matrix';
import { degreesApart, isUnitQuaternion } from '../../coach/rotation.js';

// A sensor whose fusion stalls can resume with another heading, without ever disconnecting.
const STALL = { frames: 6, jumpDeg: 8 };

/**
 * What a driver reports one sensor's values to. Bad and frozen values are held back from the first
 * one on, so that to the coach a faulty sensor is simply a silent one. It outlives a connection,
 * because a sensor can come back still frozen.
 */
export function createStream({ onSample, onRestart }) {
  let reported = null;
  let wxyz = null;
  let percent = null;
  let stalledFrames = 0;
  let unsoundFrames = 0;
  let mustChange = false;
  let hasNewHeading = true;

  function unsound() {
    stalledFrames += 1;
    unsoundFrames += 1;
  }

  function passOn() {
    if (hasNewHeading) onRestart();
    hasNewHeading = false;
    unsoundFrames = 0;
    onSample(wxyz, percent);
  }

  return {
    reading(values) {
      if (!isUnitQuaternion(values) || (reported && vec4.exactEquals(values, reported))) {
        unsound();
        return;
      }
      const next = vec4.normalize([0, 0, 0, 0], values);
      hasNewHeading ||= stalledFrames >= STALL.frames && degreesApart(next, wxyz) > STALL.jumpDeg;
      reported = values;
      wxyz = next;
      stalledFrames = 0;
      mustChange = false;
      passOn();
    },

    /** The last reading again, from a driver that has other evidence that it still holds. */
    resting() {
      stalledFrames += 1;
      if (!mustChange) passOn();
    },

    unsound,

    battery(value) {
      if (value >= 0 && value <= 100) percent = value;
    },

    noteDisconnection() {
      hasNewHeading = true;
      mustChange = unsoundFrames >= STALL.frames;
      percent = null;
    },
  };
}
