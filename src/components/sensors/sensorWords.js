import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { SIDES, SLOT_NAMES } from '@/schema/slots';
import { capitalise } from '@/utils/format';

export const slotTitle = (slot) => capitalise(SLOT_NAMES[slot]);

export const WORN_ON = Object.fromEntries([
  ['chest', 'On your breastbone, facing forward.'],
  ['pelvis', 'At the back of your waistband, facing backward.'],
  ...SIDES.flatMap((side) => [
    [`${side}Thigh`, `Halfway down the outer side, facing ${side}.`],
    [`${side}Shin`, `On the outer side of your calf, facing ${side}.`],
    [`${side}UpperArm`, `Halfway down the outer side, facing ${side}.`],
    [`${side}Wrist`, 'Like a watch, on the back of your wrist.'],
  ]),
]);

export function describeCalibration(calibratedAt) {
  if (!calibratedAt) return 'Not calibrated yet';
  const day = isToday(calibratedAt) ? '' : ` on ${format(calibratedAt, 'd MMM')}`;
  return `Calibrated${day} at ${format(calibratedAt, 'HH:mm')}`;
}
