import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { vec4 } from 'gl-matrix';
import { movellaPacket, witmotionMotion, witmotionRegister } from '../../dev/radio/packets.js';
import { degreesApart } from '../../src/coach/rotation.js';
import { readMovellaQuat } from '../../src/services/sensors/drivers/movella.js';
import { createMotionCheck } from '../../src/services/sensors/drivers/witmotionCheck.js';
import { createFrameReader } from '../../src/services/sensors/drivers/witmotionFrames.js';
import { createStream } from '../../src/services/sensors/stream.js';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 3, numRuns: 300 });
const orientation = fc
  .array(fc.integer({ min: -1000, max: 1000 }), { minLength: 4, maxLength: 4 })
  .filter((values) => vec4.length(values) > 100)
  .map((values) => vec4.normalize([], values))
  // Roll and yaw mean nothing when the pitch is exactly upright.
  .filter(([w, x, y, z]) => Math.abs(2 * (w * y - z * x)) < 1 - 1e-9);
const orientations = fc.array(orientation, { minLength: 1, maxLength: 8 });

function readWitmotion(packets) {
  const seen = { decoded: [], passedOn: [], charges: [] };
  const check = createMotionCheck(
    createStream({ onSample: (wxyz) => seen.passedOn.push(wxyz), onRestart() {} }),
  );
  const read = createFrameReader({
    onMotion(motion) {
      seen.decoded.push(motion.wxyz);
      check(motion);
    },
    onCharge: (percent) => seen.charges.push(percent),
  });
  packets.forEach((packet) => read(Uint8Array.from(packet)));
  return seen;
}

function assertSame(actual, expected) {
  assert.equal(actual.length, expected.length);
  const apartDeg = (wxyz, index) => degreesApart(vec4.normalize([], wxyz), expected[index]);
  assert.ok(actual.map(apartDeg).every((deg) => deg < 0.05));
}

const frameOf = (wxyz) => [...witmotionMotion({ wxyz })];

test('a real WitMotion frame gives the quaternion that the sensor itself reported', () => {
  // Both captured from a WT901BLECL, and published in MrFreekie/stagewatch.
  const frame = Buffer.from('5561c5fdba06bc0300000300fdff5e2b700b8c51', 'hex');
  const own = vec4.normalize([], [17046, 5557, 15993, 22279]);
  assertSame(readWitmotion([frame]).passedOn, [own]);
});

test('a real WitMotion frame with frozen angles is held back', () => {
  // Captured from a WT901, and published in RGu0/WT901.
  const seen = readWitmotion([Buffer.from('556132057401fd058cffb4ff49003e00eaff0000', 'hex')]);
  assert.deepEqual([seen.decoded.length, seen.passedOn.length], [1, 0]);
});

test('WitMotion frames are read however they are packed into notifications', () => {
  const sizes = fc.array(fc.integer({ min: 1, max: 80 }), { minLength: 1 });
  holds(orientations, sizes, (sent, lengths) => {
    const bytes = sent.flatMap(frameOf);
    const packets = [];
    while (bytes.length) packets.push(bytes.splice(0, lengths[packets.length % lengths.length]));
    assertSame(readWitmotion(packets).decoded, sent);
  });
});

test('a cut-off frame or a scrap of noise costs no other frame, and makes none', () => {
  const cutOff = fc.tuple(orientation, fc.nat(19)).map(([wxyz, n]) => frameOf(wxyz).slice(0, n));
  holds(orientations, fc.oneof(cutOff, fc.uint8Array({ maxLength: 19 })), (sent, scrap) => {
    assertSame(readWitmotion(sent.flatMap((wxyz) => [scrap, frameOf(wxyz)])).decoded, sent);
  });
});

test('cut-off frames in a row are not joined into one', () => {
  const lengths = fc.array(fc.integer({ min: 2, max: 19 }), { minLength: 2 });
  holds(orientation, lengths, (wxyz, kept) => {
    const frame = frameOf(wxyz);
    assertSame(readWitmotion([...kept.map((n) => frame.slice(0, n)), frame]).decoded, [wxyz]);
  });
});

test('WitMotion volts become a charge, and zero volts or another register is ignored', () => {
  const volts = [411, 368, 367, 339, 0].map((value) => witmotionRegister(0x64, value));
  assert.deepEqual(
    readWitmotion([...volts, witmotionRegister(0x40, 380)]).charges,
    [100, 15, 10, 0],
  );
});

test('a DOT packet gives back its orientation', () => {
  holds(orientation, fc.nat(), (wxyz, tMs) => {
    assertSame([readMovellaQuat(movellaPacket(tMs, wxyz))], [wxyz]);
  });
});

test('only unit quaternions are passed on, whatever the values', () => {
  const values = fc.array(fc.oneof(fc.float(), fc.constant(0.51)), { minLength: 4, maxLength: 4 });
  holds(values, (wxyz) => {
    const lengths = [];
    createStream({ onSample: (q) => lengths.push(vec4.length(q)), onRestart() {} }).reading(wxyz);
    const expected = Math.abs(Math.hypot(...wxyz) - 1) <= 0.05 ? ['1.000000'] : [];
    assert.deepEqual(
      lengths.map((length) => length.toFixed(6)),
      expected,
    );
  });
});
