// A class's hold on the sensors: their samples in, the body and their troubles out.
import { slotsByUsefulness } from '../../coach/coverage.js';
import { createBodyTracker } from '../../coach/tracking/bodyTracker.js';
import { filterSegments } from '../../coach/tracking/segments.js';
import { createTrunkSwapDetector } from '../../coach/trunkSwap.js';
import { SLOTS, TRUNK_SLOTS } from '../../schema/slots.js';

// Long enough to outlast the calibration, when most batteries are first read.
const BATTERY_WARNING_MS = 45_000;

export function startSensing({ kit, rules }) {
  const sensorAt = (slot) => kit.store.getState().sensors.find(({ bodySlot }) => bodySlot === slot);
  const pairedSlots = [...new Set([...slotsByUsefulness(rules), ...SLOTS])].filter(sensorAt);
  let tracker = null;
  let swapDetector = createTrunkSwapDetector();
  // Step order → the detector that was active when the step's hold began.
  const swapDetectorsByOrder = [];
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

    /** `heldStep` is the scheduled step being held, or null during a lead-in. */
    measureBody(nowMs, heldStep) {
      const body = tracker?.getBody(nowMs) ?? {};
      if (heldStep) swapDetectorsByOrder[heldStep.order] ??= swapDetector;
      swapDetector.update(heldStep?.pose ?? null, body, nowMs / 1000);
      return swapDetector.isSwapped()
        ? filterSegments(body, (slot) => !TRUNK_SLOTS.includes(slot))
        : body;
    },

    wasTrunkSwapped: (order) => swapDetectorsByOrder[order]?.isSwapped() ?? false,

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
