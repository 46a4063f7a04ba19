import { createSignal } from '../../src/utils/signal.js';
import { FIRMWARE } from './firmware.js';
import { createMotion } from './motion.js';
import { STREAM_FAULTS } from './streamFaults.js';

/** One sensor: `controls` is what a person or the world can do to it, the rest is for the radio. */
export function createSimulatedDevice(
  { id, make, read, onRestart, battery = 90, rssi = -58, jitterDeg = 0.02 },
  { random, rateHz },
) {
  const notifications = createSignal();
  const vanishings = createSignal();
  const motion = createMotion({ read, random, jitterDeg });
  const state = { on: true, inRange: true, battery, hangsAt: null, subscribed: false };
  let firmware, packetsFor, timer;
  let streamingHz = 0;

  function setFault(name) {
    packetsFor = STREAM_FAULTS[name](firmware, random);
  }

  function boot() {
    firmware = FIRMWARE[make]({ notify: notifications.emit, battery: () => state.battery });
    setFault('none');
  }

  function sendMeasurement() {
    for (const packet of packetsFor(motion.measure(performance.now()))) {
      notifications.emit(firmware.streamsOn, packet);
    }
  }

  function refreshStream() {
    const settings = firmware.settings();
    const hz = state.subscribed && settings.streaming ? (rateHz ?? settings.rateHz) : 0;
    if (hz === streamingHz) return;
    streamingHz = hz;
    clearInterval(timer);
    if (hz > 0) timer = setInterval(sendMeasurement, 1000 / hz);
  }

  boot();

  return {
    id,
    firmware: () => firmware,
    isReachable: () => state.on && state.inRange,
    hangsAt: (step) => state.hangsAt === step,
    rssi: () => Math.round(rssi + random.normal(2)),
    onNotification: notifications.on,
    onVanish: vanishings.on,
    setSubscribed(characteristic, subscribed) {
      if (characteristic === firmware.streamsOn) state.subscribed = subscribed;
      refreshStream();
    },
    write(characteristic, bytes) {
      firmware.write(characteristic, bytes);
      refreshStream();
    },

    controls: {
      switchOff() {
        state.on = false;
        vanishings.emit();
      },
      switchOn() {
        if (state.on) return;
        state.on = true;
        boot();
        onRestart?.();
      },
      /** Out of range it loses its link, but keeps its heading. */
      setInRange(inRange) {
        state.inRange = inRange;
        if (!inRange) vanishings.emit();
      },
      /** Reported at once, as if it had just been asked. */
      setBattery(percent) {
        state.battery = percent;
        firmware.reportBattery();
      },
      wiggle: motion.wiggle,
      /** One of STREAM_FAULTS, until 'none' is set or the sensor is switched off and on. */
      setFault,
      /** Its fusion starts again, with another heading, while the link stays up. */
      thaw() {
        setFault('none');
        onRestart?.();
      },
      /** Never answers at 'connect' or 'discover', until null is set. */
      hangAt(step) {
        state.hangsAt = step;
      },
      settings: () => firmware.settings(),
    },
  };
}
