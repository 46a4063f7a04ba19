import Papa from 'papaparse';
import { SLOTS } from '../../src/schema/slots.js';

export function parseRecording(text) {
  const { data } = Papa.parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true });
  return data
    .filter(({ slot }) => SLOTS.includes(slot))
    .map(({ tMs, slot, w, x, y, z }) => ({ tMs, slot, quat: [w, x, y, z] }));
}
