import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { poses } from '../../content/index.js';
import { drawLiveFigure } from '../../src/coach/figure/drawLiveFigure.js';
import { postureToBody } from '../../src/coach/posture.js';
import { X, Y, Z, compose, turnAbout } from '../../src/coach/rotation.js';
import figureColors from '../../src/constants/figureColors.js';
import { SLOTS } from '../../src/schema/slots.js';
import { coordinatesOf, overflowCm } from './drawings.js';

const RUNS = { seed: 1, numRuns: 60 };
const anyDeg = fc.integer({ min: -180, max: 180 });
const poseNamed = (id) => poses.find((pose) => pose.id === id);
const shapesIn = ({ shapes }, ...fills) => ({
  shapes: shapes.filter(({ fill }) => fills.flat().includes(fill)),
});
const shows = (drawing, fills) => shapesIn(drawing, fills).shapes.length > 0;
const turned = ({ segmentToWorld }, deg, headingKnown) => ({
  segmentToWorld: compose(turnAbout(Z, deg), segmentToWorld),
  headingKnown,
});

function centreOf(drawing) {
  const values = coordinatesOf(drawing);
  return [0, 1].map(
    (axis) =>
      values.reduce((sum, value, index) => sum + (index % 2 === axis ? value : 0), 0) /
      (values.length / 2),
  );
}

test('the picture is the same whichever way the user faces, even with a heading lost', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...poses),
      anyDeg,
      fc.constantFrom(...SLOTS),
      anyDeg,
      (pose, facingDeg, lostSlot, lostDeg) => {
        const body = postureToBody(pose.posture);
        const elsewhere = Object.fromEntries(
          SLOTS.map((slot) => [slot, turned(body[slot], facingDeg, true)]),
        );
        elsewhere[lostSlot] = turned(body[lostSlot], lostDeg, false);
        const [[x, y], [sameX, sameY]] = [body, elsewhere].map((each) =>
          centreOf(drawLiveFigure(pose, each)),
        );
        assert.ok(Math.hypot(x - sameX, y - sameY) < 0.05);
      },
    ),
    RUNS,
  );
});

test('any body, with any sensors, is drawn with sound paths in an unmoving frame', () => {
  const anySegment = fc.record({
    segmentToWorld: fc
      .tuple(anyDeg, anyDeg, anyDeg)
      .map((degs) => compose(...[X, Y, Z].map((axis, index) => turnAbout(axis, degs[index])))),
    headingKnown: fc.boolean(),
  });
  const anyBody = fc.dictionary(fc.constantFrom(...SLOTS), anySegment);
  fc.assert(
    fc.property(fc.constantFrom(...poses), anyBody, fc.subarray(SLOTS), (pose, body, cued) => {
      const drawing = drawLiveFigure(pose, body, cued);
      assert.equal(drawing.viewBox, drawLiveFigure(pose, postureToBody(pose.posture)).viewBox);
      assert.ok(coordinatesOf(drawing).every(Number.isFinite));
      assert.equal(new Set(drawing.shapes.map(({ key }) => key)).size, drawing.shapes.length);
    }),
    RUNS,
  );
});

test('someone taking the easier option stays in the frame', () => {
  for (const pose of poses)
    assert.equal(overflowCm(drawLiveFigure(pose, postureToBody(pose.easierPosture))), 0, pose.id);
});

test('a lean to the left shows to the left of the screen, as in a mirror', () => {
  const chest = { segmentToWorld: turnAbout(X, -25), headingKnown: true };
  const [headX] = centreOf(
    shapesIn(drawLiveFigure(poseNamed('mountain'), { chest }), figureColors.plain.hair),
  );
  assert.ok(headX < -15);
});

test('parts without a sensor are muted, and are never shown as cued', () => {
  const pose = poseNamed('warrior-2-left');
  const { chest } = postureToBody(pose.posture);
  const drawing = drawLiveFigure(pose, { chest }, ['leftThigh']);
  assert.ok(shows(drawing, figureColors.plain.top));
  assert.ok(shows(drawing, figureColors.muted.leggings));
  assert.ok(!shows(drawing, figureColors.plain.leggings));
  assert.ok(!shows(drawing, figureColors.highlighted.leggings));
});

test('a cued limb on the far side is drawn in amber over the near one', () => {
  const pose = poseNamed('bridge');
  const { shapes } = drawLiveFigure(pose, postureToBody(pose.posture), ['rightShin']);
  const lastOf = ([fill]) => shapes.findLastIndex((shape) => shape.fill === fill);
  assert.ok(lastOf(figureColors.highlighted.leggings) > lastOf(figureColors.plain.leggings));
});
