// The bytes that real sensors send, written from the published layouts and not from the drivers.
import { Z, fromWxyz, inverse, rotate, toDegree } from '../../src/coach/rotation.js';

const clamp = (value, limit) => Math.max(-limit, Math.min(limit, value));

function witmotionFrame(kind, values) {
  const view = new DataView(new ArrayBuffer(20));
  view.setUint16(0, 0x5500 | kind);
  values.forEach((value, index) => view.setInt16(2 + 2 * index, Math.round(value), true));
  return new Uint8Array(view.buffer);
}

const rollPitchYaw = ([w, x, y, z]) => [
  Math.atan2(2 * (w * x + y * z), 1 - 2 * (x * x + y * y)),
  Math.asin(clamp(2 * (w * y - z * x), 1)),
  Math.atan2(2 * (w * z + x * y), 1 - 2 * (y * y + z * z)),
];

/** What the accelerometer of a sensor at rest reads, in g. */
export const gravityFelt = (wxyz) => rotate(inverse(fromWxyz(wxyz)), Z);

export const witmotionMotion = ({
  wxyz,
  accelerationG = gravityFelt(wxyz),
  turnDegPerSec = [0, 0, 0],
}) =>
  witmotionFrame(0x61, [
    ...accelerationG.map((g) => (g / 16) * 32768),
    ...turnDegPerSec.map((rate) => clamp((rate / 2000) * 32768, 32767)),
    ...rollPitchYaw(wxyz).map((angle) => (toDegree(angle) / 180) * 32768),
  ]);

export const witmotionZeros = () => witmotionFrame(0x61, []);

export const witmotionRegister = (register, value) => witmotionFrame(0x71, [register, value]);

export function movellaPacket(tMs, values) {
  const view = new DataView(new ArrayBuffer(20));
  view.setUint32(0, tMs * 1000, true);
  values.forEach((value, index) => view.setFloat32(4 + 4 * index, value, true));
  return new Uint8Array(view.buffer);
}
