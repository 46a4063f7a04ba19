import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { SLOTS } from '../../schema/slots.js';
import { isRadioProblem } from './sensorService.js';
import { startStand } from './stand.js';
import {
  CALIBRATED,
  NO_BLUETOOTH,
  SEE_PHONE,
  announceMissing,
  describeFailure,
} from './warmUpWords.js';

const WARM_UP = {
  tickMs: 100,
  offerMs: 10_000,
  // After saying which sensors are missing, so that nobody has to walk to the phone.
  goOnMs: 15_000,
  // After these, it waits for a tap rather than talk to an empty room.
  automaticTries: 5,
};

/**
 * Takes the paired sensors in `slots` from connecting to calibrated, by voice. The caller holds
 * `kit.acquire`. `outcome` is `{ standing }`, empty when going on without sensors, or null if
 * cancelled. `phase` is connecting, posing, measuring, stopped or done.
 */
export function startWarmUp({ kit, voice, haptics, slots = SLOTS }) {
  const linkOf = (slot) =>
    kit.store.getState().sensors.find(({ bodySlot }) => bodySlot === slot)?.link;
  const isLive = (slot) => linkOf(slot) === 'live';
  const store = createStore(() => ({
    phase: 'connecting',
    slots: slots.filter(linkOf),
    offering: false,
    progress: 0,
    failure: null,
  }));
  let finish;
  const outcome = new Promise((resolve) => (finish = resolve));
  let waitingSinceMs = performance.now();
  let announcedMs = null;
  let stand = null;
  let tries = 0;
  let ended = false;

  function show(change) {
    if (!shallow(store.getState(), { ...store.getState(), ...change })) store.setState(change);
  }

  function end(result) {
    ended = true;
    clearInterval(ticker);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    finish(result);
  }

  function startOver(change) {
    stand = null;
    waitingSinceMs = performance.now();
    announcedMs = null;
    show({ phase: 'connecting', offering: false, progress: 0, failure: null, ...change });
    tick();
  }

  function beginStand() {
    stand = startStand({ slots: store.getState().slots, voice });
    tries += 1;
    show({ phase: 'posing', offering: false });
  }

  function awaitMissing(missing, othersAreLive, nowMs) {
    const { radio } = kit.store.getState();
    if (radio !== 'ready') waitingSinceMs = nowMs;
    const offering = nowMs - waitingSinceMs >= WARM_UP.offerMs;
    show({ offering });
    if (!offering || missing.some((slot) => linkOf(slot) === 'connecting')) {
      announcedMs = null;
    } else if (announcedMs === null) {
      announcedMs = nowMs;
      voice.narrate(announceMissing(missing, othersAreLive));
    } else if (!othersAreLive) {
      announcedMs = nowMs;
    } else if (nowMs - announcedMs >= WARM_UP.goOnMs) {
      keepOnly(isLive);
    }
  }

  function followStand(result) {
    if (result.status === 'done') {
      haptics.success();
      voice.narrate(CALIBRATED, { isStatus: true });
      kit.noteCalibration(result.standing);
      show({ phase: 'done', progress: 1, failure: null });
      end({ standing: result.standing });
    } else if (result.status === 'failed') {
      haptics.warning();
      const stopped = tries >= WARM_UP.automaticTries;
      const { title, advice } = describeFailure(result);
      voice.narrate(`${title}. ${stopped ? SEE_PHONE : advice}`);
      startOver({ failure: result, phase: stopped ? 'stopped' : 'connecting' });
    } else {
      show({ phase: result.status, progress: result.progress });
    }
  }

  function tick() {
    const state = store.getState();
    const missing = state.slots.filter((slot) => !isLive(slot));
    if (state.phase === 'stopped') return;
    if (state.slots.length === 0) end({ standing: {} });
    else if (stand) followStand(stand.resultAt(performance.now()));
    else if (missing.length === 0) beginStand();
    else awaitMissing(missing, missing.length < state.slots.length, performance.now());
  }

  const keepOnly = (keeps) => startOver({ slots: store.getState().slots.filter(keeps) });

  function announceRadio({ radio }, before) {
    if (isRadioProblem(radio) && radio !== before?.radio) voice.narrate(NO_BLUETOOTH);
  }

  /** A tap cuts short whatever is being said. */
  const onTap = (action) => (value) => {
    if (ended) return;
    voice.stop();
    tries = 0;
    action(value);
  };

  const ticker = setInterval(tick, WARM_UP.tickMs);
  const subscriptions = [
    kit.onSample((slot, tMs, wxyz) => stand?.addSample(slot, tMs, wxyz)),
    kit.onRestart((slot) => stand?.noteRestart(slot)),
    kit.store.subscribe(announceRadio),
  ];
  tick();
  if (!ended) announceRadio(kit.store.getState());

  return {
    store,
    outcome,
    retry: onTap(() => startOver()),
    goOnWithConnected: onTap(() => keepOnly(isLive)),
    leaveOut: onTap((slot) => keepOnly((other) => other !== slot)),
    goOnWithoutSensors: onTap(() => end({ standing: {} })),
    cancel: onTap(() => end(null)),
  };
}
