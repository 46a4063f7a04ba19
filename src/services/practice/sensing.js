// A class's hold on the sensors: their samples in, the body and their troubles out.
import { slotsByUsefulness } from '../../coach/coverage.js';
import { createBodyTracker } from '../../coach/tracking/bodyTracker.js';
import { LIMITS } from '../../schema/limits.js';
import { SLOTS } from '../../schema/slots.js';

export function startSensing({ kit, rules }) {
  const sensorAt = (slot) => kit.store.getState().sensors.find(({ bodySlot }) => bodySlot === slot);
  const pairedSlots = [...new Set([...slotsByUsefulness(rules), ...SLOTS])].filter(sensorAt);
  let tracker = null;
  let trackedSlots = [];
  let release = null;

  const subscriptions = [
    kit.onSample((slot, tMs, quat) => tracker?.addSample(slot, tMs, quat)),
    kit.onRestart((slot) => tracker?.restart(slot)),
  ];

  function letGo() {
    release?.();
    release = null;
  }

  return {
    pairedSlots,
    connect() {
      release ??= kit.acquire(pairedSlots);
    },

    /** Starts afresh from a calibration. An empty one means going on without sensors. */
    track(standing) {
      trackedSlots = Object.keys(standing);
      tracker = createBodyTracker(standing, performance.now());
      if (trackedSlots.length === 0) letGo();
    },

    bodyAt: (nowMs) => tracker?.bodyAt(nowMs) ?? {},

    status: () => ({
      sensorCount: trackedSlots.length,
      lostSlots: trackedSlots.filter((slot) => sensorAt(slot)?.link !== 'live'),
      lowBatterySlots: trackedSlots.filter(
        (slot) => (sensorAt(slot)?.lastBattery ?? 100) < LIMITS.lowBatteryPercent,
      ),
      slotsToCheck: tracker?.slotsToCheck() ?? [],
    }),

    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      letGo();
    },
  };
}
