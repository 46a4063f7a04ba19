// WitMotion's 20-byte frames: a two-byte header, then nine little-endian int16 values.
const FRAME_BYTES = 20;
const MARK = 0x55;
const MOTION = 0x61;
const REGISTER = 0x71;
const NOTHING = new Uint8Array(0);

const G_PER_STEP = 16 / 32768;
const DEG_PER_SEC_PER_STEP = 2000 / 32768;
const HALF_RADIANS_PER_STEP = Math.PI / 32768 / 2;

export const VOLTAGE_REGISTER = 0x64;
// The maker's table: hundredths of a volt, and the charge from there up.
const CHARGE_STEPS = [
  [396, 100],
  [393, 90],
  [387, 75],
  [382, 60],
  [379, 50],
  [377, 40],
  [373, 30],
  [370, 20],
  [368, 15],
  [350, 10],
  [340, 5],
  [1, 0],
];

function readMotion(view, at) {
  const roll = view.getInt16(at + 14, true) * HALF_RADIANS_PER_STEP;
  const pitch = view.getInt16(at + 16, true) * HALF_RADIANS_PER_STEP;
  const yaw = view.getInt16(at + 18, true) * HALF_RADIANS_PER_STEP;
  const { sin, cos } = Math;
  const cr = cos(roll);
  const sr = sin(roll);
  const cp = cos(pitch);
  const sp = sin(pitch);
  const cy = cos(yaw);
  const sy = sin(yaw);
  return {
    accelerationG: [
      view.getInt16(at + 2, true) * G_PER_STEP,
      view.getInt16(at + 4, true) * G_PER_STEP,
      view.getInt16(at + 6, true) * G_PER_STEP,
    ],
    turnDegPerSec:
      Math.hypot(
        view.getInt16(at + 8, true),
        view.getInt16(at + 10, true),
        view.getInt16(at + 12, true),
      ) * DEG_PER_SEC_PER_STEP,
    wxyz: [
      cr * cp * cy + sr * sp * sy,
      sr * cp * cy - cr * sp * sy,
      cr * sp * cy + sr * cp * sy,
      cr * cp * sy - sr * sp * cy,
    ],
  };
}

/** Undefined for other registers, and for the zero volts that a busy sensor reports. */
function readCharge(view, at) {
  if (view.getInt16(at + 2, true) !== VOLTAGE_REGISTER) return undefined;
  const centivolts = view.getInt16(at + 4, true);
  return CHARGE_STEPS.find(([least]) => centivolts >= least)?.[1];
}

/** Whether the bytes from here on, if there are any, could be the start of a frame. */
function couldOpenFrame(bytes, at) {
  if (at >= bytes.length) return true;
  if (bytes[at] !== MARK) return false;
  return at + 1 === bytes.length || bytes[at + 1] === MOTION || bytes[at + 1] === REGISTER;
}

/** There is no checksum, so only its surroundings show that a frame was not cut off. */
function isFrame(bytes, at, packetStart) {
  if (!couldOpenFrame(bytes, at)) return false;
  if (at < packetStart && couldOpenFrame(bytes, packetStart)) return false;
  return (at === 0 && packetStart === 0) || couldOpenFrame(bytes, at + FRAME_BYTES);
}

/** Returns the function that takes notifications, each holding several frames or part of one. */
export function createFrameReader({ onMotion, onCharge }) {
  let leftOver = NOTHING;
  return (packet) => {
    const bytes = leftOver.length === 0 ? packet : Uint8Array.of(...leftOver, ...packet);
    const view = new DataView(bytes.buffer, bytes.byteOffset);
    let at = 0;
    while (at + FRAME_BYTES <= bytes.length) {
      if (!isFrame(bytes, at, leftOver.length)) {
        at += 1;
        continue;
      }
      if (bytes[at + 1] === MOTION) {
        onMotion(readMotion(view, at));
      } else {
        const percent = readCharge(view, at);
        if (percent !== undefined) onCharge(percent);
      }
      at += FRAME_BYTES;
    }
    leftOver = at === bytes.length ? NOTHING : bytes.subarray(at);
  };
}
