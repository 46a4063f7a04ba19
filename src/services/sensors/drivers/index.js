import { movella } from './movella.js';
import { witmotion } from './witmotion.js';

export const DRIVERS = [witmotion, movella];
