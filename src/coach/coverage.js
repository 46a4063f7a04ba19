// What a set of sensors can check.
import { SLOTS } from '../schema/slots.js';

const REGIONS = { trunk: /chest|pelvis/, legs: /Thigh|Shin/, arms: /UpperArm|Wrist/ };

export const measurableRules = (rules, slots) =>
  rules.filter((rule) => rule.requiredSlots.every((slot) => slots.includes(slot)));

/** The slots that these rules use, the most used first. */
export function slotsByUsefulness(rules) {
  const uses = (slot) => rules.filter((rule) => rule.requiredSlots.includes(slot)).length;
  return SLOTS.filter(uses).sort((a, b) => uses(b) - uses(a));
}

/** Which of a pose's rules are being measured, in words: "Whole pose", "Trunk only", or null. */
export function describeCoverage(measuredRules, allRules) {
  if (measuredRules.length === 0) return null;
  if (measuredRules.length === allRules.length) return 'Whole pose';
  const regions = Object.keys(REGIONS).filter((region) =>
    measuredRules.some((rule) => rule.requiredSlots.some((slot) => REGIONS[region].test(slot))),
  );
  if (regions.length === Object.keys(REGIONS).length) return 'Part of the pose';
  const words = regions.length === 1 ? `${regions[0]} only` : regions.join(' and ');
  return words[0].toUpperCase() + words.slice(1);
}
