import { createStore } from 'zustand/vanilla';
import { getTransitionSec } from '../../coach/schedule.js';
import { startWarmUp } from '../sensors/warmUp.js';
import { createAnnouncer } from './announcer.js';
import { createLesson } from './lesson.js';
import { startSensing } from './sensing.js';
import { createVideoClock } from './videoClock.js';

// Time to get from the phone to the mat.
const COUNT_IN_MS = 4000;
// Skips closer together than this are a double tap.
const SKIP_DEBOUNCE_MS = 300;

/**
 * One class from Start to its end. Its status is gettingReady (also while recalibrating),
 * countingIn, running, paused or ended. `onProgress` and `onEnd` get the practice so far.
 */
export function startPractice({
  yogaClass,
  posesById,
  settings,
  kit,
  voice,
  haptics,
  openVideo,
  onProgress,
  onEnd,
}) {
  const { steps, videoKey } = yogaClass;
  const sensing = startSensing({
    kit,
    rules: steps.flatMap(({ poseId }) => posesById[poseId].rules),
  });
  const closeVoice = voice.open();
  let sensorsUsed = 0;
  let isAway = false;
  let countInTimer = null;
  let videoClock = null;
  let lastSkipMs = -Infinity;

  const soFar = () => ({
    poses: lesson.getResults(),
    durationSec: Math.round(lesson.practisedSec()),
    sensorsUsed,
  });

  const lesson = createLesson({
    steps,
    posesById,
    level: settings.feedbackLevel,
    sensing,
    announcer: createAnnouncer({ voice, haptics, settings }),
    onView: (view) => store.setState({ view }),
    onPoseDone: () => onProgress(soFar()),
    onFinished: () => end('That’s the end of the class. Well done.'),
  });

  const store = createStore(() => ({
    status: 'gettingReady',
    warmUp: null,
    videoPlayer: null,
    isVideoUnavailable: false,
    view: {
      step: lesson.firstStep,
      phase: 'leadIn',
      progress: 0,
      score: null,
      body: {},
      sensors: sensing.status(),
    },
  }));
  const is = (...statuses) => statuses.includes(store.getState().status);

  function run() {
    if (isAway) return store.setState({ status: 'paused' });
    store.setState({ status: 'running' });
    lesson.play();
  }

  function countIn(text, durationMs = COUNT_IN_MS) {
    store.setState({ status: 'countingIn' });
    voice.narrate(text);
    countInTimer = setTimeout(run, durationMs);
  }

  function halt(status) {
    clearTimeout(countInTimer);
    lesson.pause();
    store.setState(({ view }) => ({ status, view: { ...view, score: null } }));
  }

  function pause() {
    if (!is('running', 'countingIn')) return;
    halt('paused');
    voice.stop();
    onProgress(soFar());
  }

  function resume({ afterCalibration = false } = {}) {
    const { step, phase, sensors } = store.getState().view;
    if (phase === 'leadIn') {
      // Pausing discards queued narration, and calibration takes the user out of position.
      if (afterCalibration || !lesson.hasVideo()) lesson.restartLeadIn();
      run();
    } else if (sensors.trackedSlots.length > 0) {
      // Walking back from the phone must not be scored as the pose.
      const transitionMs = 1000 * getTransitionSec('standing', step.pose.position);
      countIn(`Come back into ${step.pose.name}.`, Math.max(COUNT_IN_MS, transitionMs));
    } else {
      run();
    }
  }

  function end(farewell) {
    if (is('ended')) return;
    halt('ended');
    store.getState().warmUp?.cancel();
    sensing.stop();
    videoClock?.close();
    if (farewell) {
      voice.stopNarration();
      voice.narrate(farewell).then(closeVoice);
    } else {
      voice.stop();
      closeVoice();
    }
    onEnd(soFar());
  }

  async function calibrate() {
    sensing.connect();
    const warmUp = startWarmUp({ kit, voice, haptics, slots: sensing.pairedSlots });
    store.setState({ status: 'gettingReady', warmUp });
    const outcome = await warmUp.outcome;
    if (!outcome || is('ended')) return end();
    sensing.track(outcome.standing);
    const sensors = sensing.status();
    sensorsUsed = Math.max(sensorsUsed, sensors.trackedSlots.length);
    store.setState(({ view }) => ({ warmUp: null, view: { ...view, sensors } }));
  }

  function goOnWithoutVideo() {
    videoClock.close();
    videoClock = null;
    lesson.followVoice();
    store.setState({ isVideoUnavailable: true });
  }

  async function loadVideo() {
    const videoPlayer = await openVideo(videoKey);
    if (is('ended')) return videoPlayer.release();
    videoClock = createVideoClock(videoPlayer, {
      voice,
      onUnavailable: goOnWithoutVideo,
      onInterrupted: pause,
    });
    lesson.followVideo(videoClock);
    store.setState({ videoPlayer });
  }

  async function begin() {
    await Promise.all([videoKey && loadVideo(), sensing.pairedSlots.length > 0 && calibrate()]);
    if (is('ended')) return;
    if (sensorsUsed > 0) run();
    else countIn('Step onto your mat, and let’s begin.');
  }
  begin();

  return {
    store,
    canRecalibrate: sensing.pairedSlots.length > 0,
    pause,
    resume: () => is('paused') && resume(),
    end: () => end(),

    skip() {
      if (performance.now() - lastSkipMs < SKIP_DEBOUNCE_MS) return;
      lastSkipMs = performance.now();
      if (is('countingIn')) {
        clearTimeout(countInTimer);
        run();
      }
      if (!is('running')) return;
      voice.stop();
      lesson.skip();
    },

    async recalibrate() {
      if (!is('paused')) return;
      await calibrate();
      if (!is('ended')) resume({ afterCalibration: true });
    },

    /** Leaving the app pauses the class. Coming back does not resume it. */
    setAway(away) {
      isAway = away;
      if (away) pause();
    },

    /** Call when the screen has gone: a video player must outlive its view. */
    close() {
      end();
      store.getState().videoPlayer?.release();
    },
  };
}
