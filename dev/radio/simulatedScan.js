import { bleError } from './bleError.js';

const ADVERTS_EVERY_MS = 250;
const THROTTLE = { starts: 5, withinMs: 30_000 };
const BLANK = { name: null, localName: null, serviceUUIDs: null, manufacturerData: null };

/** Scanning as Android does it: errors go to the listener, and too many starts are refused. */
export function createSimulatedScan({ advertising, obstacle }) {
  const startsMs = [];
  // Starting again without stopping leaks the earlier listener, as it does in the library.
  const timers = [];
  let throttled = 0;

  function refusal() {
    const recent = startsMs.filter((atMs) => performance.now() - atMs < THROTTLE.withinMs);
    if (recent.length < THROTTLE.starts) return obstacle();
    throttled += 1;
    return 'scanRefused';
  }

  return {
    async start(_services, _options, listener) {
      const refused = refusal();
      if (refused) {
        await Promise.resolve();
        listener(bleError(refused), null);
        return;
      }
      startsMs.push(performance.now());
      const report = (device) =>
        listener(null, {
          ...BLANK,
          ...device.firmware().advert,
          id: device.id,
          rssi: device.rssi(),
        });
      timers.push(setInterval(() => obstacle() ?? advertising().forEach(report), ADVERTS_EVERY_MS));
    },
    stop: async () => clearInterval(timers.pop()),
    hasRun: () => startsMs.length > 0,
    usage: () => ({ scans: timers.length, throttledScans: throttled }),
  };
}
