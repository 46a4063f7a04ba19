import { createClassRun } from '../../src/coach/classRun.js';
import { scheduleClass } from '../../src/coach/schedule.js';
import { sessionScore } from '../../src/coach/scoring.js';
import { createBodyTracker } from '../../src/coach/tracking/bodyTracker.js';
import { createPractitioner } from './practitioner.js';
import { createWornSensor } from './wornSensor.js';

const TICK_MS = 200;

/** Takes a class through the real engine without waiting for it, and gives what a session records. */
export function simulateSession({ yogaClass, posesById, slots, manner, random }) {
  const feedbackLevel = 'standard';
  const practitioner = createPractitioner(random);
  const sensors = slots.map((slot) => [slot, createWornSensor(slot, random)]);
  const readAll = (tMs) =>
    sensors.map(([slot, sensor]) => [slot, sensor.read(practitioner.segmentAt(slot, tMs), tMs)]);
  const tracker = createBodyTracker(Object.fromEntries(readAll(0)), 0);
  const run = createClassRun({
    schedule: scheduleClass(yogaClass.steps, posesById),
    level: feedbackLevel,
  });

  for (let tMs = 0, isOver = false; !isOver; tMs += TICK_MS) {
    for (const [slot, quat] of readAll(tMs)) tracker.addSample(slot, tMs, quat);
    const { events, step } = run.advance(tMs / 1000, tracker.getBody(tMs));
    isOver = !step;
    for (const { kind } of isOver ? [] : events) {
      if (kind === 'leadIn') practitioner.enter(step.pose, { manner, slots }, tMs);
      if (kind === 'cue') practitioner.hearCue(step.pose, { manner }, tMs);
    }
  }

  const poses = run.results();
  return {
    classId: yogaClass.id,
    classTitle: yogaClass.title,
    durationSec: Math.round(run.practisedSec()),
    overallScore: sessionScore(poses),
    sensorsUsed: slots.length,
    feedbackLevel,
    poses,
  };
}
