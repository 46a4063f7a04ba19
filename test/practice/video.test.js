import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTimerClock } from '../../src/services/practice/timerClock.js';
import { classOf, posesById, startPracticeRig } from '../support/practiceRig.js';

const VIDEO_CLASS = {
  ...classOf(['mountain', 20, { holdAtSec: 6 }], ['chair', 20, { holdAtSec: 33 }]),
  videoKey: 'video.mp4',
};

/** As much of expo-video's player as the class uses. */
function createPlayer() {
  const head = createTimerClock();
  return {
    head,
    status: 'readyToPlay',
    playing: false,
    volume: 1,
    get currentTime() {
      return head.nowSec();
    },
    set currentTime(sec) {
      head.seek(sec);
    },
    play() {
      this.playing = true;
      head.play();
    },
    pause() {
      this.playing = false;
      head.pause();
    },
    addListener: () => ({ remove() {} }),
  };
}

async function begin(t, choices) {
  const player = createPlayer();
  const rig = await startPracticeRig({ ...choices, openVideo: async () => player });
  t.after(rig.close);
  const practice = rig.start(VIDEO_CLASS);
  const state = () => practice.store.getState();
  return {
    ...rig,
    player,
    practice,
    state,
    untilHolding: () => rig.waitUntil(() => state().view.phase === 'hold'),
  };
}

test('the video replaces the lead-ins, is lowered under a cue, and follows a skip', async (t) => {
  const { player, practice, state, wait, waitUntil, heard } = await begin(t);
  await waitUntil(() => state().view.caption?.kind === 'cue');
  assert.ok(Math.abs(player.currentTime - 7.5) < 0.2);
  assert.ok(player.volume < 0.5);
  await wait(8);
  assert.equal(player.volume, 1);
  practice.skip();
  assert.equal(player.currentTime, 26);
  assert.ok(!heard().includes(posesById.mountain.instruction));
});

test('buffering holds the countdown, and a long stall goes on by voice from the same moment', async (t) => {
  const { player, state, wait, untilHolding, heard } = await begin(t, { wornCount: 0 });
  await untilHolding();
  await wait(5);
  player.status = 'loading';
  player.head.pause();
  await wait(9);
  assert.deepEqual([state().view.secondsLeft, state().isVideoUnavailable], [15, false]);
  await wait(3.8);
  assert.deepEqual([state().view.secondsLeft, state().isVideoUnavailable], [13, true]);
  await wait(20);
  assert.ok(heard().includes(posesById.chair.instruction));
});

test('a video that cannot load gives the whole spoken class', async (t) => {
  const { player, state, untilHolding, heard } = await begin(t, { wornCount: 0 });
  player.status = 'error';
  await untilHolding();
  assert.equal(state().isVideoUnavailable, true);
  assert.ok(heard().includes(posesById.mountain.easierOption));
});

test('a video that the system pauses, as for a call, pauses the class', async (t) => {
  const { player, state, wait, untilHolding } = await begin(t, { wornCount: 0 });
  await untilHolding();
  player.pause();
  await wait(30);
  assert.deepEqual([state().status, state().isVideoUnavailable], ['paused', false]);
});

test('falling back from video to voice clears the caption', async (t) => {
  const { player, state, waitUntil } = await begin(t);
  await waitUntil(() => state().view.caption?.kind === 'good');
  player.status = 'error';
  await waitUntil(() => state().view.caption === null, 1);
});
