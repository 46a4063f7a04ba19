import { vec2 } from 'gl-matrix';
import figureColors from '../../constants/figureColors.js';
import { toRadian } from '../rotation.js';
import { tenths } from './outline.js';

// In centimetres. The far edge is drawn shorter by `taper` at each end, which suggests depth.
const MAT = { halfDepth: 46, minHalfLength: 58, overhang: 11, taper: 7, thickness: 1.8, corner: 4 };

function roundedPolygon(corners) {
  const towards = (from, index) => {
    const to = corners.at(index % corners.length);
    return vec2.lerp([], from, to, MAT.corner / vec2.distance(from, to));
  };
  const text = (...points) => points.flat().map(tenths).join(' ');
  const turns = corners.map(
    (corner, index) =>
      `${text(towards(corner, index - 1))}Q${text(corner, towards(corner, index + 1))}`,
  );
  return `M${turns.join('L')}Z`;
}

/** The mat under a figure with these bounds, seen from `aboveDeg` over the floor. */
export function drawMat(figure, aboveDeg) {
  const middle = (figure.left + figure.right) / 2;
  const halfLength = Math.max(MAT.minHalfLength, figure.right - middle + MAT.overhang);
  const [left, right] = [middle - halfLength, middle + halfLength];
  const near = Math.max(
    MAT.halfDepth * Math.sin(toRadian(aboveDeg)),
    figure.bottom + MAT.thickness,
  );
  const sheet = (drop) =>
    roundedPolygon([
      [left + MAT.taper, drop - near],
      [right - MAT.taper, drop - near],
      [right, drop + near],
      [left, drop + near],
    ]);
  return {
    bounds: { left, right, top: -near, bottom: near + MAT.thickness },
    shapes: [
      { key: 'matEdge', fill: figureColors.matEdge, d: sheet(MAT.thickness) },
      { key: 'mat', fill: figureColors.mat, d: sheet(0) },
    ],
  };
}
