/** Where sensors are worn, from most to least useful. */
export const SLOT_NAMES = {
  chest: 'chest',
  pelvis: 'pelvis',
  leftThigh: 'left thigh',
  rightThigh: 'right thigh',
  leftShin: 'left shin',
  rightShin: 'right shin',
  leftUpperArm: 'left upper arm',
  rightUpperArm: 'right upper arm',
  leftWrist: 'left wrist',
  rightWrist: 'right wrist',
};

export const SLOTS = Object.keys(SLOT_NAMES);

export const TRUNK_SLOTS = ['chest', 'pelvis'];

export const SIDES = ['left', 'right'];

/** Builds { [slot]: getValue(slot) }. */
export function mapSlots(slots, getValue) {
  const values = {};
  for (const slot of slots) values[slot] = getValue(slot);
  return values;
}
