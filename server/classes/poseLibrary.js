import { poses } from '../../content/index.js';

export const posesById = Object.fromEntries(poses.map((pose) => [pose.id, pose]));

export const isPoseId = (id) => Object.hasOwn(posesById, id);
