import { createStore } from 'zustand/vanilla';
import { createSignal } from '../../utils/signal.js';
import { createDialler } from './dialler.js';

const WATCH = {
  everyMs: 100,
  lostMs: 1000,
  // Longer than the 2.7 s for which a WitMotion has been seen to stall and then recover.
  redialMs: 5000,
};

/**
 * The health of each wanted sensor's link, judged by its samples and not by what the phone says.
 * The store maps a hardware ID to `{ link, cause, battery }`, and is not updated per sample.
 */
export function createLinks(sensors) {
  const store = createStore(() => ({}));
  const samples = createSignal();
  const heardMs = new Map();
  let watchdog = null;
  let lastCheckMs = 0;

  const update = (id, change) => store.setState((all) => ({ [id]: { ...all[id], ...change } }));

  function markDown(id, cause) {
    const before = store.getState()[id];
    if (!before) return;
    const link = before.link === 'live' || before.link === 'lost' ? 'lost' : 'unreachable';
    // A full phone stays the explanation through attempts that had no scan between them.
    if (before.cause === 'phoneFull' && cause === 'notFound') return;
    if (link !== before.link || cause !== before.cause) update(id, { link, cause });
  }

  const dialler = createDialler({ sensors, onFailure: markDown });

  function checkSilence() {
    const nowMs = performance.now();
    // A gap between checks means that the app was suspended, so the sample timeouts restart.
    if (nowMs - lastCheckMs >= WATCH.lostMs) heardMs.clear();
    lastCheckMs = nowMs;
    for (const id of Object.keys(store.getState())) {
      if (!sensors.isConnected(id) || !heardMs.has(id)) heardMs.set(id, nowMs);
      const silentMs = nowMs - heardMs.get(id);
      if (silentMs >= WATCH.redialMs) {
        markDown(id, 'silent');
        dialler.redial(id);
      } else if (silentMs >= WATCH.lostMs && store.getState()[id].link === 'live') {
        markDown(id, 'silent');
      }
    }
  }

  function onSample(id, wxyz, battery) {
    const before = store.getState()[id];
    if (!before) return;
    const tMs = performance.now();
    heardMs.set(id, tMs);
    if (before.link !== 'live' || (battery !== null && battery !== before.battery)) {
      dialler.noteWorking(id);
      update(id, { link: 'live', cause: null, battery: battery ?? before.battery });
    }
    samples.emit(id, tMs, wxyz, battery);
  }

  /** Connects these, the first before the rest, and lets go of every other. */
  function want(ids) {
    const before = store.getState();
    const fresh = { link: 'connecting', cause: null, battery: null };
    store.setState(Object.fromEntries(ids.map((id) => [id, before[id] ?? fresh])), true);
    dialler.want(ids);
    if (ids.length > 0) {
      watchdog ??= setInterval(checkSilence, WATCH.everyMs);
    } else {
      clearInterval(watchdog);
      watchdog = null;
      heardMs.clear();
    }
  }

  const subscriptions = [
    sensors.onSample(onSample),
    sensors.onDrop((id) => markDown(id, 'notFound')),
    dialler.close,
  ];

  return {
    store,
    want,
    retryNow: dialler.startAfresh,
    onSample: samples.on,
    close() {
      want([]);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
