// The state behind the native module mocks.
import { poses, starterClasses } from '../../../content/index.js';
import { createStudio } from '../../../dev/simulation/studio.js';
import { createMemoryBackend } from '../../support/memoryBackend.js';

export const VIDEO_CLASS = {
  id: 'video-class',
  title: 'Video class',
  teacherName: 'Plumbline Studio',
  level: 'beginner',
  videoKey: 'video-key.mp4',
  steps: [{ poseId: 'mountain', holdSec: 20, holdAtSec: 5 }],
};

export const backend = createMemoryBackend({ poses, classes: [...starterClasses, VIDEO_CLASS] });
export const simulation = createStudio({ seed: 1, rateHz: 10 });
export const keychain = new Map();
export const files = new Map();
