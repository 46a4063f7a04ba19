// What a set of sensors can check.
import { SLOTS } from '../schema/slots.js';
import { capitalise } from '../utils/format.js';

const REGIONS = { trunk: /chest|pelvis/, legs: /Thigh|Shin/, arms: /UpperArm|Wrist/ };

export const measurableRules = (rules, slots) =>
  rules.filter((rule) => rule.requiredSlots.every((slot) => slots.includes(slot)));

/** The slots that these rules use, the most used first. */
export function slotsByUsefulness(rules) {
  const uses = (slot) => rules.filter((rule) => rule.requiredSlots.includes(slot)).length;
  return SLOTS.filter(uses).sort((a, b) => uses(b) - uses(a));
}

/** The parts of the body that these rules look at: "Trunk only", "Trunk and legs", "Whole body". */
export function describeCoverage(rules) {
  const regions = Object.keys(REGIONS).filter((region) =>
    rules.some((rule) => rule.requiredSlots.some((slot) => REGIONS[region].test(slot))),
  );
  if (regions.length === Object.keys(REGIONS).length) return 'Whole body';
  return capitalise(regions.length === 1 ? `${regions[0]} only` : regions.join(' and '));
}
