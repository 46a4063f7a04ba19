// Keeps the last thing said on the screen for as long as it is true.
import { CUE_TIMING } from './cues.js';

const GOOD_SEC = 3;

function isStillTrue(caption, form, classSec) {
  const ageSec = classSec - caption.shownAtSec;
  if (caption.kind === 'good') return ageSec < GOOD_SEC;
  if (!form) return false;
  if (caption.kind === 'rest') return !form.inPose;
  const reading = form.readings.find(({ rule }) => rule.id === caption.ruleId);
  if (!reading) return false;
  // Back in the band, the cue stays until its "Good" replaces it.
  if (reading.missDeg === 0) return ageSec < CUE_TIMING.windowSec;
  return Math.sign(reading.offDeg) === caption.sign;
}

/** The caption after one of a class run's frames, given the one before it. */
export function nextCaption(caption, { events, form }, classSec) {
  const said = events.findLast(({ text, isForEarlierCue }) => text && !isForEarlierCue);
  if (!said) return caption && isStillTrue(caption, form, classSec) ? caption : null;
  const reading = form?.readings.find(({ rule }) => rule.id === said.ruleId);
  return { ...said, shownAtSec: classSec, sign: Math.sign(reading?.offDeg) };
}
