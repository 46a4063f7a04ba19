import { createHold } from './hold.js';

/**
 * Walks a scheduled class along its clock. `advance` returns where the class is and what has just
 * happened: events of kind leadIn, hold, poseDone and finished, and whatever the hold says.
 */
export function createClassRun({ schedule, level }) {
  const done = [];
  let hold = null;
  let isAnnounced = false;
  let classSec = 0;
  let practisedSec = 0;

  const currentStep = () => schedule[done.length];
  const startHold = ({ pose, holdSec }) => createHold({ pose, level, holdSec });

  function finishStep() {
    const step = currentStep();
    done.push((hold ?? startHold(step)).result(step.order));
    hold = null;
    isAnnounced = false;
  }

  function advance(nowSec, body, options) {
    practisedSec += Math.max(0, nowSec - classSec);
    classSec = Math.max(classSec, nowSec);
    const events = [];

    while (currentStep() && classSec >= currentStep().endSec) {
      hold ??= startHold(currentStep());
      const { say } = hold.advance(currentStep().holdSec, body, options);
      finishStep();
      events.push(...(say ? [say] : []), { kind: 'poseDone' });
    }

    const step = currentStep();
    if (!step) return { events: [...events, { kind: 'finished' }] };

    if (!isAnnounced) events.push({ kind: 'leadIn', step });
    isAnnounced = true;
    const progress = classSec / schedule.at(-1).endSec;
    if (classSec < step.holdStartSec) {
      return { events, step, progress, phase: 'leadIn', secondsLeft: step.holdStartSec - classSec };
    }

    if (!hold) events.push({ kind: 'hold', step });
    hold ??= startHold(step);
    const { say, ...form } = hold.advance(classSec - step.holdStartSec, body, options);
    if (say) events.push(say);
    return { events, step, progress, phase: 'hold', secondsLeft: step.endSec - classSec, form };
  }

  return {
    advance,

    /** Ends the current step with the time really held, and returns where the clock should go. */
    skip() {
      classSec = currentStep().endSec;
      finishStep();
      return classSec;
    },

    /** Moves to other timings of the same steps, and returns where the clock should go. */
    reschedule(newSchedule) {
      const heldSec = classSec - currentStep().holdStartSec;
      schedule = newSchedule;
      // A lead-in starts again, so that all of it is heard.
      if (!hold) isAnnounced = false;
      classSec = hold ? currentStep().holdStartSec + heldSec : currentStep().startSec;
      return classSec;
    },

    getHeldStep: () => (hold ? currentStep() : null),

    /** The poses so far, with the one being held. */
    results: () => (hold ? [...done, hold.result(done.length)] : [...done]),
    practisedSec: () => practisedSec,
  };
}
