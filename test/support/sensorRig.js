import assert from 'node:assert/strict';
import FakeTimers from '@sinonjs/fake-timers';
import { createSimulatedRadio } from '../../dev/radio/simulatedRadio.js';
import { createRandom } from '../../dev/simulation/random.js';
import { createWornSensor } from '../../dev/simulation/wornSensor.js';
import { openKit } from '../../src/services/sensors/kit.js';
import { createSensorService } from '../../src/services/sensors/sensorService.js';

export const MAKES = ['witmotion', 'movella'];
const UPRIGHT = [0, 0, 0, 1];

function createMemoryStorage() {
  const records = new Map();
  return {
    read: async (name, schema) => (records.has(name) ? schema.parse(records.get(name)) : null),
    write: async (name, value) => void records.set(name, structuredClone(value)),
  };
}

/**
 * The real kit over the simulated radio, on fake timers. Each sensor's ID is the slot that it is
 * worn on, and makes alternate unless `make` is given. After the test, nothing may be left running.
 */
export async function startSensorRig(t, options = {}) {
  const { worn = ['chest', 'pelvis'], paired = worn, make, others = [], seed = 1 } = options;
  const toFake = [
    'setTimeout',
    'clearTimeout',
    'setInterval',
    'clearInterval',
    'performance',
    'Date',
  ];
  const clock = FakeTimers.install({ now: new Date('2027-01-07T09:00:00Z'), toFake });
  const random = createRandom(seed);
  const rig = {
    clock,
    allowed: true,
    asked: 0,
    /** Per slot, a function from the time to the segment's orientation. */
    segments: {},
    /** Per slot, a function from the time to what the sensor reads, when it is not worn. */
    readings: {},
    samples: [],
    restarts: [],
    spoken: [],
    felt: [],
    storage: createMemoryStorage(),
  };

  const devices = worn.map((slot, index) => {
    const sensor = createWornSensor(slot, random);
    return {
      id: slot,
      make: make ?? MAKES[index % MAKES.length],
      read: (tMs) =>
        rig.readings[slot]?.(tMs) ?? sensor.read(rig.segments[slot]?.(tMs) ?? UPRIGHT, tMs),
      onRestart: sensor.restart,
      ...options.device,
    };
  });
  const radio = createSimulatedRadio({
    random,
    devices: [...devices, ...others],
    ...options.radio,
  });
  radio.setGatt133Share(options.gatt133Share ?? 0);
  const sensors = createSensorService({
    createBleManager: radio.createManager,
    async askPermission() {
      rig.asked += 1;
      return rig.allowed;
    },
  });
  const kit = await openKit({ sensors, storage: rig.storage });
  for (const slot of paired) await kit.assign(slot, slot);
  kit.onSample((slot, tMs, wxyz) => rig.samples.push({ slot, tMs, wxyz }));
  kit.onRestart((slot) => rig.restarts.push(slot));

  function assertIdle() {
    const { connected, attempts, subscriptions, scans } = radio.usage();
    assert.deepEqual(
      { connected, attempts, subscriptions, scans, timers: clock.countTimers() },
      { connected: [], attempts: 0, subscriptions: 0, scans: 0, timers: 0 },
    );
  }

  t.after(async () => {
    try {
      kit.close();
      await clock.tickAsync(3000);
      assertIdle();
    } finally {
      clock.uninstall();
    }
  });

  const sensorIn = (slot) => kit.store.getState().sensors.find(({ bodySlot }) => bodySlot === slot);

  return Object.assign(rig, {
    radio,
    sensors,
    kit,
    assertIdle,
    sensorIn,
    linkOf: (slot) => sensorIn(slot).link,
    liveSlots: () => paired.filter((slot) => sensorIn(slot).link === 'live'),
    wait: (seconds) => clock.tickAsync(seconds * 1000),
    /** What reaches the coach from this slot during the next while. */
    async listen(slot, seconds) {
      rig.samples.length = 0;
      await rig.wait(seconds);
      return rig.samples.filter((sample) => sample.slot === slot);
    },
    voice: { narrate: async (text) => void rig.spoken.push(text), stop() {}, open: () => () => {} },
    haptics: { success: () => rig.felt.push('success'), warning: () => rig.felt.push('warning') },
  });
}
