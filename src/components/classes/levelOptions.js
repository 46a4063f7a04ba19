import { CLASS_LEVELS } from '@/schema/yogaClass';
import { capitalise } from '@/utils/format';

export const LEVEL_OPTIONS = CLASS_LEVELS.map((value) => ({ value, label: capitalise(value) }));
