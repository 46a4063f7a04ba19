// A class's hold on the sensors: their samples in, the body and their troubles out.
import { slotsByUsefulness } from '../../coach/coverage.js';
import { createBodyTracker } from '../../coach/tracking/bodyTracker.js';
import { filterSegments } from '../../coach/tracking/segments.js';
import { TRUNK_SLOTS, createTrunkSwapDetector } from '../../coach/trunkSwap.js';
import { SLOTS } from '../../schema/slots.js';

// Long enough to outlast the calibration, when most batteries are first read.
const BATTERY_WARNING_MS = 45_000;

export function startSensing({ kit, rules }) {
  const sensorAt = (slot) => kit.store.getState().sensors.find(({ bodySlot }) => bodySlot === slot);
  const pairedSlots = [...new Set([...slotsByUsefulness(rules), ...SLOTS])].filter(sensorAt);
  let tracker = null;
  let swapDetector = createTrunkSwapDetector();
  let trackedSlots = [];
  let release = null;
  const lowSinceMs = {};

  const subscriptions = [
    kit.onSample((slot, tMs, quat) => tracker?.addSample(slot, tMs, quat)),
    kit.onLowBattery(({ slot }) => (lowSinceMs[slot] = performance.now())),
    kit.onRestart((slot) => tracker?.markRestarted(slot)),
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
      swapDetector = createTrunkSwapDetector();
      if (trackedSlots.length === 0) letGo();
    },

    /** `heldPose` is the pose being held, or null during a lead-in. */
    measureBody(nowMs, heldPose) {
      const body = tracker?.getBody(nowMs) ?? {};
      swapDetector.update(heldPose, body, nowMs / 1000);
      return swapDetector.isSwapped()
        ? filterSegments(body, (slot) => !TRUNK_SLOTS.includes(slot))
        : body;
    },

    status: () => ({
      trackedSlots,
      isRadioOff: kit.store.getState().radio === 'off',
      lostSlots: trackedSlots.filter((slot) => sensorAt(slot)?.link !== 'live'),
      lowBatterySlots: trackedSlots.filter(
        (slot) => performance.now() - lowSinceMs[slot] < BATTERY_WARNING_MS,
      ),
      isTrunkSwapped: swapDetector.isSwapped(),
      slotsToCheck: tracker?.getRejectedSlots() ?? [],
    }),

    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      letGo();
    },
  };
}
