// Tells identical sensors apart by which one is being turned quickly back and forth. Picking one
// up, strapping it on or walking with it reverses too seldom to count.
import { vec3 } from 'gl-matrix';
import { compose, degreesApart, fromWxyz, inverse } from './rotation.js';

const WIGGLE = {
  stepDeg: 8,
  windowMs: 1500,
  reversals: 4,
  // When another sensor reverses this often, they are probably in the same hand.
  rivalReversals: 2,
  movingMs: 600,
};

export function createWiggleWatch() {
  const sensors = new Map();

  function addSample(id, tMs, wxyz) {
    const now = fromWxyz(wxyz);
    if (!sensors.has(id)) {
      sensors.set(id, { anchor: now, axis: [0, 0, 0], steppedMs: -Infinity, reversalsMs: [] });
    }
    const sensor = sensors.get(id);
    if (degreesApart(sensor.anchor, now) < WIGGLE.stepDeg) return;
    const step = compose(inverse(sensor.anchor), now);
    const axis = vec3.scale([], step, Math.sign(step[3]));
    const reversalsMs = recentReversals(id, tMs);
    if (vec3.dot(axis, sensor.axis) < 0) reversalsMs.push(tMs);
    sensors.set(id, { anchor: now, axis, steppedMs: tMs, reversalsMs });
  }

  const recentReversals = (id, nowMs) =>
    sensors.get(id)?.reversalsMs.filter((atMs) => nowMs - atMs <= WIGGLE.windowMs) ?? [];

  /** The one of these sensors that alone is being wiggled, or null. */
  function wiggledAmong(ids, nowMs) {
    const reversals = (id) => recentReversals(id, nowMs).length;
    const lively = ids.filter((id) => reversals(id) >= WIGGLE.rivalReversals);
    return lively.length === 1 && reversals(lively[0]) >= WIGGLE.reversals ? lively[0] : null;
  }

  const isMoving = (id, nowMs) => nowMs - sensors.get(id)?.steppedMs <= WIGGLE.movingMs;

  return { addSample, wiggledAmong, isMoving };
}
