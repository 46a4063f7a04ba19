import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createWiggleWatch } from '../../coach/wiggle.js';
import { SLOTS, SLOT_NAMES } from '../../schema/slots.js';

const PAIRING = { tickMs: 150, longSearchMs: 12_000 };

export const wigglePrompt = (slot) => `Wiggle the sensor for your ${SLOT_NAMES[slot]}`;

/** "WitMotion 3F2A", from the end of its hardware ID. */
export const defaultNickname = ({ id, make }) =>
  `${make ?? 'Sensor'} ${id.replace(/\W/g, '').slice(-4).toUpperCase()}`;

/**
 * Finds sensors and asks for each free slot in turn, the most useful first. The sensor that is
 * wiggled takes the slot. `stage` is searching, connecting, wiggling or wearing.
 */
export function startPairing({ kit, voice, haptics }) {
  const nearby = kit.watchNearby();
  const watch = createWiggleWatch();
  const beganMs = performance.now();
  const store = createStore(() => ({
    stage: 'searching',
    askedSlot: null,
    movingIds: [],
    isTakingLong: false,
    error: null,
  }));
  let saving = false;
  let hasPaired = false;

  async function assign(id, slot) {
    const sensor = nearby.store.getState().found.find((each) => each.id === id);
    await kit.assign(id, slot, { nickname: defaultNickname(sensor), lastBattery: sensor.battery });
    hasPaired = true;
    store.setState({ error: null });
    haptics.success();
  }

  async function assignWiggled(id, slot) {
    saving = true;
    await assign(id, slot).catch((error) => store.setState({ error }));
    saving = false;
  }

  function stageOf(unpaired, freeSlot) {
    if (freeSlot && unpaired.some(({ link }) => link === 'live')) return 'wiggling';
    if (freeSlot && unpaired.some(({ link }) => link === 'connecting')) return 'connecting';
    return hasPaired ? 'wearing' : 'searching';
  }

  function announce({ stage, askedSlot }, before) {
    if (stage === before.stage && askedSlot === before.askedSlot) return;
    voice.stop();
    if (askedSlot) voice.narrate(`${wigglePrompt(askedSlot)}.`);
    else if (stage === 'wearing') voice.narrate('Paired. Put each one on, then tap Calibrate.');
  }

  function tick() {
    const nowMs = performance.now();
    const { found } = nearby.store.getState();
    const { sensors } = kit.store.getState();
    const unpaired = found.filter(({ id }) => !sensors.some((sensor) => sensor.id === id));
    const freeSlot = SLOTS.find((slot) => !sensors.some(({ bodySlot }) => bodySlot === slot));
    const stage = stageOf(unpaired, freeSlot);
    const askedSlot = stage === 'wiggling' ? freeSlot : null;

    const before = store.getState();
    const movingIds = found.map(({ id }) => id).filter((id) => watch.isMoving(id, nowMs));
    const next = {
      ...before,
      stage,
      askedSlot,
      movingIds: shallow(movingIds, before.movingIds) ? before.movingIds : movingIds,
      isTakingLong: nowMs - beganMs >= PAIRING.longSearchMs,
    };
    if (!shallow(next, before)) store.setState(next);

    const unpairedIds = unpaired.map(({ id }) => id);
    const wiggledId = askedSlot && !saving && watch.wiggledAmong(unpairedIds, nowMs);
    if (wiggledId) assignWiggled(wiggledId, askedSlot);
  }

  const ticker = setInterval(tick, PAIRING.tickMs);
  const endings = [
    () => clearInterval(ticker),
    store.subscribe(announce),
    nearby.onSample(watch.addSample),
    nearby.close,
    voice.stop,
    voice.open(),
  ];

  return { store, nearby: nearby.store, assign, close: () => endings.forEach((end) => end()) };
}
