import { toByteArray } from 'base64-js';
import { DRIVERS } from './drivers/index.js';

const SCAN = {
  // Android refuses a sixth start within 30 s.
  startsApartMs: 7000,
  // Long enough to hear every sensor nearby before a connection interrupts.
  leastMs: 1200,
  options: { allowDuplicates: true, scanMode: 2 },
};
const PROBLEMS = { 101: 'denied', 601: 'locationOff' };

function makeOf({ name, localName, manufacturerData }) {
  const [low, high] = toByteArray(manufacturerData ?? '');
  const advert = { names: [name, localName].filter(Boolean), companyId: low | (high << 8) };
  return DRIVERS.find((driver) => driver.recognises(advert))?.make;
}

/** The one scan that all listeners share. `onProblem` hears what the user must fix, or null. */
export function createScanner({ getManager, isReady, onProblem }) {
  const listeners = new Set();
  let startedMs = -Infinity;
  let running = false;
  let pauses = 0;
  let timer;

  function stop() {
    if (!running) return;
    running = false;
    getManager()
      .stopDeviceScan()
      .catch(() => {});
  }

  function onResult(error, device) {
    if (error) {
      stop();
      onProblem(PROBLEMS[error.errorCode] ?? null);
      refresh();
      return;
    }
    onProblem(null);
    const make = makeOf(device);
    if (make) listeners.forEach((listener) => listener({ id: device.id, make, rssi: device.rssi }));
  }

  function refresh() {
    clearTimeout(timer);
    if (listeners.size === 0 || pauses > 0 || !isReady()) {
      stop();
      return;
    }
    if (running) return;
    const waitMs = startedMs + SCAN.startsApartMs - performance.now();
    if (waitMs > 0) {
      timer = setTimeout(refresh, Math.ceil(waitMs));
      return;
    }
    running = true;
    startedMs = performance.now();
    // No service filter, since a DOT advertises none.
    getManager().startDeviceScan(null, SCAN.options, onResult).catch(onResult);
  }

  return {
    refresh,

    scan(listener) {
      listeners.add(listener);
      refresh();
      return () => {
        listeners.delete(listener);
        refresh();
      };
    },

    /** Phones connect badly while they scan. */
    async pausedFor(task) {
      const restMs = startedMs + SCAN.leastMs - performance.now();
      if (running && restMs > 0) await new Promise((resolve) => setTimeout(resolve, restMs));
      pauses += 1;
      refresh();
      try {
        return await task();
      } finally {
        pauses -= 1;
        refresh();
      }
    },
  };
}
