// Decides when a hold's cues are given and when they count as corrected.
import { cueIntervalSec } from './feedbackLevels.js';
import { toTenths } from './scoring.js';

export const CUE_TIMING = {
  faultSec: 1.5,
  correctedSec: 1,
  windowSec: 10,
  // A cue this close to the end could not be followed.
  quietEndSec: 2,
};

// Clock readings are sums of fractions, so an exact comparison can come out a tick late.
export const hasLasted = (seconds, sinceSec, atSec) => atSec - sinceSec >= seconds - 1e-6;

function standingOf(reading) {
  if (!reading) return 'unmeasured';
  if (reading.missDeg === 0) return 'aligned';
  return reading.offDeg < 0 ? 'below' : 'above';
}

const wordingFor = (rule, standing) =>
  (standing === 'below' ? rule.cueBelow : rule.cueAbove) ?? rule.cueText;

const mostUrgentFirst = (a, b) =>
  Number(b.rule.safety) - Number(a.rule.safety) || b.reading.missDeg - a.reading.missDeg;

export function createCues({ rules, level, holdSec }) {
  const watches = rules.map((rule) => ({ rule, standing: 'unmeasured', sinceSec: 0 }));
  const intervalSec = cueIntervalSec(level);
  const given = [];

  // A sensor that has just fallen silent proves nothing, so a stale reading confirms nothing.
  const hasStood = (watch, seconds, atSec) =>
    !watch.reading.isStale && hasLasted(seconds, watch.sinceSec, atSec);

  const isUnanswered = (cue) => cue.correctedAtSec === null;

  /** The uncorrected cues whose correction window is still open. */
  const getOpenCues = (atSec) =>
    given.filter((cue) => isUnanswered(cue) && toTenths(atSec - cue.atSec) <= CUE_TIMING.windowSec);

  const isAligned = (cue) => cue.watch.standing === 'aligned';

  const wasJustCued = (watch, atSec) =>
    given.some(
      (cue) =>
        cue.watch === watch &&
        cue.standing === watch.standing &&
        isUnanswered(cue) &&
        !hasLasted(CUE_TIMING.windowSec + intervalSec, cue.atSec, atSec),
    );

  const isDue = (watch, atSec) =>
    watch.reading?.missDeg > 0 &&
    hasStood(watch, CUE_TIMING.faultSec, atSec) &&
    !wasJustCued(watch, atSec);

  return {
    observe(atSec, readings) {
      for (const watch of watches) {
        watch.reading = readings.find(({ rule }) => rule === watch.rule);
        const standing = standingOf(watch.reading);
        if (standing !== watch.standing) Object.assign(watch, { standing, sinceSec: atSec });
      }
    },

    /** Marks the cues that have just been followed, and returns the "Good" that they earn. */
    takePraise(atSec) {
      const openCues = getOpenCues(atSec);
      const correctedCues = openCues.filter(
        (cue) => isAligned(cue) && hasStood(cue.watch, CUE_TIMING.correctedSec, atSec),
      );
      if (correctedCues.length === 0) return null;
      for (const cue of correctedCues) cue.correctedAtSec = atSec;

      const { rule } = correctedCues.at(-1).watch;
      // Without the rule's label, "Good" would be taken to confirm the latest cue.
      const isForEarlierCue = correctedCues.at(-1) !== openCues.at(-1);
      const text = isForEarlierCue ? `Good: ${rule.label.toLowerCase()}.` : 'Good';
      return { kind: 'good', text, ruleId: rule.id, isForEarlierCue };
    },

    /** Records and returns the cue to give now. Ask only when it can be given at once. */
    takeCue(atSec) {
      if (holdSec - atSec < CUE_TIMING.quietEndSec) return null;
      if (given.length > 0 && !hasLasted(intervalSec, given.at(-1).atSec, atSec)) return null;
      // A correction in progress gets its "Good" before the next cue.
      if (getOpenCues(atSec).some(isAligned)) return null;
      const [watch] = watches.filter((each) => isDue(each, atSec)).sort(mostUrgentFirst);
      if (!watch) return null;
      const text = wordingFor(watch.rule, watch.standing);
      given.push({ watch, standing: watch.standing, text, atSec, correctedAtSec: null });
      return { kind: 'cue', text, ruleId: watch.rule.id };
    },

    events: () =>
      given.map((cue) => ({
        ruleId: cue.watch.rule.id,
        text: cue.text,
        atSec: toTenths(cue.atSec),
        corrected: !isUnanswered(cue),
        correctedAtSec: isUnanswered(cue) ? null : toTenths(cue.correctedAtSec),
      })),
  };
}
