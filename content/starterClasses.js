import free from './classes/free.js';
import premium from './classes/premium.js';

export const starterClasses = [...free, ...premium].map((written) => ({
  ...written,
  premium: premium.includes(written),
  teacherName: 'Plumbline Studio',
}));
