// Stands a body on the floor in front of the camera.
import { createCamera } from './camera.js';
import { boundsOf } from './outline.js';
import { dressSkeleton } from './parts.js';
import { buildSkeleton } from './skeleton.js';

const LEVEL_CAMERA = createCamera({ from: 0, above: 0 }, 0);

export const boundsOfParts = (parts) => boundsOf(parts.flatMap((part) => part.rows.flat()));

export function stageBody(body, posture, view) {
  const skeleton = buildSkeleton(body, posture);
  const floorZ = -boundsOfParts(dressSkeleton(skeleton, LEVEL_CAMERA)).bottom;
  const camera = createCamera(view, floorZ);
  return { body, posture, view, skeleton, floorZ, camera, parts: dressSkeleton(skeleton, camera) };
}
