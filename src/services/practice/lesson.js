// The running class: on each tick of its clock, body in, then voice and screen out.
import { nextCaption } from '../../coach/caption.js';
import { createClassRun } from '../../coach/classRun.js';
import { describeCoverage } from '../../coach/coverage.js';
import { scheduleClass } from '../../coach/schedule.js';
import { createTimerClock } from './timerClock.js';

export const TICK_MS = 50;
const REDRAW_MS = 200;

function viewOfForm(form) {
  const readings = form?.readings ?? [];
  return {
    score: readings.length > 0 ? Math.round(form.liveScore) : null,
    inPose: form?.inPose,
    isAligned: readings.every(({ missDeg }) => missDeg === 0),
    coverage: describeCoverage(readings.map(({ rule }) => rule)),
  };
}

export function createLesson({
  steps,
  posesById,
  level,
  sensing,
  announcer,
  onView,
  onPoseDone,
  onFinished,
}) {
  const spokenSchedule = scheduleClass(
    steps.map((step) => ({ ...step, holdAtSec: undefined })),
    posesById,
  );
  const videoSchedule = scheduleClass(steps, posesById);
  const run = createClassRun({ schedule: spokenSchedule, level });
  const timerClock = createTimerClock();
  let clock = timerClock;
  let ticker = null;
  let caption = null;
  let drawnAtMs = -Infinity;

  const hasVideo = () => clock !== timerClock;

  function tick() {
    const nowMs = performance.now();
    const classSec = clock.nowSec();
    const body = sensing.measureBody(nowMs, run.getHeldStep());
    const frame = run.advance(classSec, body, { canSpeak: announcer.isFree() });
    const { events, step, phase, progress, secondsLeft, form } = frame;
    for (const event of events) announcer.announce(event, { hasVideo: hasVideo() });
    if (!step) return onFinished();
    if (events.some(({ kind }) => kind === 'poseDone')) onPoseDone();

    caption = nextCaption(caption, frame, classSec);
    if (events.length === 0 && nowMs - drawnAtMs < REDRAW_MS) return;
    drawnAtMs = nowMs;
    const sensors = sensing.status();
    announcer.mentionSensors(sensors, nowMs);
    onView({
      step,
      phase,
      progress,
      secondsLeft: Math.ceil(secondsLeft),
      caption,
      body,
      sensors,
      ...viewOfForm(form),
    });
  }

  function changeClock(newClock, schedule) {
    clock = newClock;
    caption = null;
    clock.seek(run.reschedule(schedule));
    if (ticker) clock.play();
  }

  /** Scores measured before a sensor swap was detected are invalid. */
  function getResults() {
    return run
      .results()
      .map((result) =>
        sensing.wasTrunkSwapped(result.order) ? { ...result, score: null, rules: [] } : result,
      );
  }

  return {
    firstStep: spokenSchedule[0],
    getResults,
    hasVideo,
    practisedSec: run.practisedSec,
    followVideo: (videoClock) => changeClock(videoClock, videoSchedule),
    followVoice: () => changeClock(timerClock, spokenSchedule),
    restartLeadIn: () => changeClock(clock, hasVideo() ? videoSchedule : spokenSchedule),

    play() {
      clock.play();
      ticker = setInterval(tick, TICK_MS);
      tick();
    },

    pause() {
      clearInterval(ticker);
      ticker = null;
      clock.pause();
    },

    skip() {
      clock.seek(run.skip());
      onPoseDone();
      tick();
    },
  };
}
