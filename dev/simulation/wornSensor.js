// An inexpensive sensor strapped on by a beginner.
import { X, Y, Z, compose, getUpVector, toWxyz, turnAbout } from '../../src/coach/rotation.js';
import { facingDeg } from '../../src/coach/tracking/mounting.js';
import { createWander } from './wander.js';

// The breastbone and the small of the back are easier to find than the side of a limb.
const TRUNK_STRAP_SHARE = 0.5;
const SKIN_SLOPE_DEG = 7;
// A gyroscope's bias changes as it warms up, so the heading does not drift evenly.
const UNEVEN_DRIFT = { minutes: 1, periodSec: [300, 1200] };

/**
 * Each option is a standard deviation, except `turnedDeg`: how far round the limb, to the left,
 * the sensor was put from where the diagram shows it.
 */
export function createWornSensor(
  slot,
  random,
  { strapDeg = 15, driftDegPerMin = 1, noiseDeg = 0.1, fleshDeg = 1.5, turnedDeg = 0 } = {},
) {
  const onTrunk = slot === 'chest' || slot === 'pelvis';
  const sensorToStrap = compose(
    turnAbout(Y, 90 + random.normal(SKIN_SLOPE_DEG)),
    turnAbout(Z, random.between(0, 360)),
  );
  let bearingDeg =
    facingDeg(slot) + turnedDeg + random.normal(strapDeg * (onTrunk ? TRUNK_STRAP_SHARE : 1));
  let headingDeg = random.between(0, 360);
  const drift = random.normal(driftDegPerMin);
  const unevenDrift = createWander(
    random,
    driftDegPerMin * UNEVEN_DRIFT.minutes,
    UNEVEN_DRIFT.periodSec,
  );
  // Flesh sags as a segment leaves the upright, and rolls round a limb more readily than it tips.
  const sags = [
    [X, fleshDeg],
    [Y, fleshDeg],
    [Z, onTrunk ? fleshDeg : 3 * fleshDeg],
  ].map(([axis, sd]) => ({ axis, forwardDeg: random.normal(sd), sidewaysDeg: random.normal(sd) }));

  function read(segmentToWorld, tMs) {
    const [forward, sideways] = getUpVector(segmentToWorld);
    return toWxyz(
      compose(
        turnAbout(Z, headingDeg + (drift * tMs) / 60_000 + unevenDrift(tMs)),
        turnAbout(X, random.normal(noiseDeg)),
        turnAbout(Y, random.normal(noiseDeg)),
        segmentToWorld,
        ...sags.map((sag) =>
          turnAbout(sag.axis, sag.forwardDeg * forward + sag.sidewaysDeg * sideways),
        ),
        turnAbout(Z, bearingDeg),
        sensorToStrap,
      ),
    );
  }

  return {
    read,
    /** Switched off and on: it forgets its heading. */
    restart() {
      headingDeg = random.between(0, 360);
    },
    /** The strap slides round the limb, to the left. */
    slip(deg) {
      bearingDeg += deg;
    },
  };
}
