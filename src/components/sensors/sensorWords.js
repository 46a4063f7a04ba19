import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { SIDES, SLOT_NAMES } from '@/schema/slots';
import { capitalise } from '@/utils/format';

export const slotTitle = (slot) => capitalise(SLOT_NAMES[slot]);

export const WORN_ON = Object.fromEntries([
  ['chest', 'Breastbone, facing forward.'],
  ['pelvis', 'Back of your waistband, facing back.'],
  ...SIDES.flatMap((side) => [
    [`${side}Thigh`, `Outer side, facing ${side}.`],
    [`${side}Shin`, `Outer side, facing ${side}.`],
    [`${side}UpperArm`, `Outer side, facing ${side}.`],
    [`${side}Wrist`, 'Worn like a watch.'],
  ]),
]);

export function describeCalibration(calibratedAt) {
  if (!calibratedAt) return 'Not calibrated yet';
  const day = isToday(calibratedAt) ? '' : ` on ${format(calibratedAt, 'd MMM')}`;
  return `Calibrated${day} at ${format(calibratedAt, 'HH:mm')}`;
}
