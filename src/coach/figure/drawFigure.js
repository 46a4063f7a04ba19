import figureColors from '../../constants/figureColors.js';
import { postureToBody } from '../posture.js';
import { createCamera } from './camera.js';
import { boundsOf, outline, tenths } from './outline.js';
import { dressSkeleton } from './parts.js';
import { buildSkeleton } from './skeleton.js';

const boundsOfParts = (parts) => boundsOf(parts.flatMap((part) => part.rows.flat()));

/** `{ viewBox, shapes: [{ key, d, fill }] }`, back to front. */
export function drawFigure(posture) {
  const skeleton = buildSkeleton(postureToBody(posture), posture);
  const floorZ = -boundsOfParts(dressSkeleton(skeleton, createCamera({ from: 0, above: 0 }, 0)))
    .bottom;
  const camera = createCamera(posture.view, floorZ);
  const parts = dressSkeleton(skeleton, camera);
  const { left, right, top } = boundsOfParts(parts);
  const shapes = parts.map(({ name, material, rows, isFar }) => ({
    key: name,
    d: rows.map(outline).join(''),
    fill: figureColors.plain[material][isFar ? 1 : 0],
  }));
  const mat = {
    key: 'mat',
    d: `M${tenths(left - 10)} 0H${tenths(right + 10)}v4H${tenths(left - 10)}Z`,
    fill: figureColors.mat,
  };
  return {
    viewBox: [left - 14, top - 6, right - left + 28, 16 - top].map(tenths).join(' '),
    shapes: [mat, ...shapes],
    skeleton,
    camera,
  };
}
