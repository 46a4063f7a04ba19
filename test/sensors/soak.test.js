import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STREAM_FAULTS } from '../../dev/radio/streamFaults.js';
import { createRandom } from '../../dev/simulation/random.js';
import { SLOTS } from '../../src/schema/slots.js';
import { classOf, startPracticeRig } from '../support/practiceRig.js';
import { MAKES } from '../support/sensorRig.js';

const SEED = 1;
const WORN = SLOTS.slice(0, 6);
const FAULT_COUNT = 100;
const HOUR_SEC = 3600;
const ROUND = ['mountain', 'chair', 'warrior-2-left', 'warrior-2-right', 'tree-left'];
const HOUR_LONG_CLASS = classOf(
  ...Array.from({ length: 50 }, (_, step) => [ROUND[step % ROUND.length], 65]),
);

const streamFault = (name) => (sensor) => {
  sensor.setFault(name);
  return () => sensor.setFault('none');
};

// Each begins a fault, and returns what ends it.
const FAULTS = [
  ...Object.keys(STREAM_FAULTS)
    .filter((name) => name !== 'none')
    .map(streamFault),
  (sensor) => {
    sensor.setFault('frozen');
    return sensor.thaw;
  },
  (sensor) => {
    sensor.switchOff();
    return sensor.switchOn;
  },
  (sensor) => {
    sensor.setInRange(false);
    return () => sensor.setInRange(true);
  },
  ...['connect', 'discover'].map((step) => (sensor) => {
    sensor.hangAt(step);
    sensor.setInRange(false);
    sensor.setInRange(true);
    return () => sensor.hangAt(null);
  }),
  (_, radio) => {
    radio.setState('PoweredOff');
    return () => radio.setState('PoweredOn');
  },
];

/** Faults on different sensors overlap freely. One sensor has one at a time. */
function scheduleFaults({ radio, sensorOn }, random) {
  const faulty = new Set();
  for (let count = 0; count < FAULT_COUNT; count += 1) {
    setTimeout(
      () => {
        const slot = random.pick(WORN.filter((each) => !faulty.has(each)));
        const mend = random.pick(FAULTS)(sensorOn(slot), radio);
        faulty.add(slot);
        setTimeout(() => faulty.delete(slot) && mend(), 1000 * random.between(1, 25));
      },
      1000 * random.between(0, HOUR_SEC - 60),
    );
  }
}

test('an hour of good form with 100 radio faults gives no cue and leaks nothing', async (t) => {
  const makeOf = (slot) => MAKES[SLOTS.indexOf(slot) % MAKES.length];
  const rig = await startPracticeRig({
    seed: SEED,
    manner: 'good',
    wornCount: WORN.length,
    rateHz: 10,
    makeOf,
  });
  t.after(rig.close);
  const { radio } = rig.studio;
  const links = () => rig.kit.store.getState().sensors.map(({ link }) => link);
  radio.setGatt133Share(0.25);
  const practice = rig.start(HOUR_LONG_CLASS);
  await rig.waitUntil(() => practice.store.getState().status === 'running');
  const { subscriptions } = radio.usage();
  let restarts = 0;
  rig.kit.onRestart(() => (restarts += 1));

  scheduleFaults(rig.studio, createRandom(SEED));
  await rig.wait(HOUR_SEC);
  assert.ok(restarts > FAULT_COUNT / 2);
  assert.deepEqual(
    links(),
    WORN.map(() => 'live'),
  );
  assert.equal(radio.usage().subscriptions, subscriptions);
  assert.equal(radio.usage().overlaps, 0);

  await rig.waitUntil(() => rig.practices.store.getState().unsaved, 600);
  const { poses, overallScore } = rig.practices.store.getState().unsaved.session;
  assert.deepEqual(
    poses.flatMap(({ cues }) => cues),
    [],
  );
  assert.ok(poses.every(({ score }) => score !== null));
  assert.ok(overallScore >= 99);
});
