// What the warm-up says. Its panel shows the same sentences.
import { SLOT_NAMES } from '../../schema/slots.js';
import { listInWords } from '../../utils/format.js';

const MOST_NAMED = 3;

/** "your chest sensor", "your chest and pelvis sensors", "5 sensors". */
export function nameSensors(slots) {
  if (slots.length > MOST_NAMED) return `${slots.length} sensors`;
  const names = listInWords(slots.map((slot) => SLOT_NAMES[slot]));
  return `your ${names} ${slots.length === 1 ? 'sensor' : 'sensors'}`;
}

export const STAND_TALL = 'Stand tall, feet parallel, palms facing your thighs. Look ahead.';
export const HOLD_STILL = 'Hold still.';
export const CALIBRATED = 'Calibrated.';
export const SEE_PHONE = 'Your phone shows what you can do.';

const FAILURES = {
  moved: { what: 'moved', advice: 'Check that it’s snug, and keep still.' },
  silent: { what: 'went quiet', advice: 'Check that it’s switched on.' },
  flat: { what: 'is lying flat', advice: 'Put it on, and stand up.' },
};

export function describeFailure({ reason, slot }) {
  const { what, advice } = FAILURES[reason];
  return { title: `Your ${SLOT_NAMES[slot]} sensor ${what}`, advice };
}

export function announceMissing(missing, othersAreLive) {
  const next = othersAreLive ? 'We’ll go on with the others in a moment.' : SEE_PHONE;
  return `I can’t reach ${nameSensors(missing)}. ${next}`;
}

export const NO_BLUETOOTH = `I can’t use Bluetooth. ${SEE_PHONE}`;
