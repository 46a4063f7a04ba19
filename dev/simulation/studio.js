// The simulated room: a practitioner, the sensors that they wear, and the radio between them and the app.
import { createStore } from 'zustand/vanilla';
import { SLOTS } from '../../src/schema/slots.js';
import { createSimulatedRadio } from '../radio/simulatedRadio.js';
import { MANNERS, createPractitioner } from './practitioner.js';
import { createRandom } from './random.js';
import { createWornSensor } from './wornSensor.js';

// A mixed kit, so that both drivers always run.
const usualMakeOf = (slot) => (slot === 'pelvis' ? 'movella' : 'witmotion');

export const sensorIdOf = (slot) => `C4:7A:10:5E:2B:A${SLOTS.indexOf(slot)}`;

/** Steer it through its store. `wornCount` takes that many slots, from the most useful on. */
export function createStudio({ seed, makeOf = usualMakeOf, rateHz, ...choices }) {
  const store = createStore(() => ({
    manner: 'beginner',
    wornCount: 2,
    switchedOff: [],
    playback: null,
    ...choices,
  }));
  const practitioner = createPractitioner(createRandom(seed));
  // Drawn from for every sample, so the practitioner's choices have a source of their own.
  const random = createRandom(seed + 1000);
  let scene = null;

  const devices = SLOTS.map((slot) => {
    const sensor = createWornSensor(slot, random);
    const read = (tMs) =>
      store.getState().playback?.read(slot, tMs) ??
      sensor.read(practitioner.segmentAt(slot, tMs), tMs);
    return { id: sensorIdOf(slot), make: makeOf(slot), read, onRestart: sensor.restart };
  });
  const radio = createSimulatedRadio({ random, devices, rateHz });
  const sensorOn = (slot) => radio.device(sensorIdOf(slot));

  function switchSensors({ wornCount, switchedOff, playback }) {
    SLOTS.forEach((slot, index) => {
      const isWorn = playback ? playback.has(slot) : index < wornCount;
      if (isWorn && !switchedOff.includes(slot)) sensorOn(slot).switchOn();
      else sensorOn(slot).switchOff();
    });
  }

  const situation = () => ({
    manner: MANNERS[store.getState().manner],
    slots: scene.sensors.trackedSlots,
  });
  const enterPose = () => practitioner.enter(scene.step.pose, situation(), performance.now());

  function follow({ status, view }) {
    const before = scene;
    const { playback } = store.getState();
    if (status === 'gettingReady' || status === 'ended') {
      scene = null;
      playback?.rewind();
      return practitioner.stand(performance.now());
    }
    scene = view;
    playback?.play(performance.now());
    if (view.step.order !== before?.step.order) enterPose();
    else if (view.caption?.kind === 'cue' && view.caption !== before.caption)
      practitioner.hearCue(view.step.pose, situation(), performance.now());
  }

  switchSensors(store.getState());
  store.subscribe(switchSensors);
  store.subscribe(({ manner }, before) => scene && manner !== before.manner && enterPose());

  return {
    store,
    radio,
    sensorOn,
    /** Takes every class that this account starts. */
    attend: (practices) =>
      practices.store.subscribe(
        ({ active }, before) => active !== before.active && active?.store.subscribe(follow),
      ),
    /** Pairs the worn sensors where they are worn, without the pairing screen. */
    async pairWith(kit) {
      for (const slot of SLOTS.slice(0, store.getState().wornCount))
        await kit.assign(sensorIdOf(slot), slot);
    },
  };
}
