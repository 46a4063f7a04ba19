import { createStore } from 'zustand/vanilla';
import { isBatteryLow } from '../../schema/sensor.js';
import { SLOTS } from '../../schema/slots.js';
import { createSignal } from '../../utils/signal.js';
import { createClaims } from './claims.js';
import { createLinks } from './links.js';
import { watchNearby } from './nearby.js';
import { openPairedSensors } from './pairedSensors.js';
import { isRadioProblem } from './sensorService.js';

/** One account's sensors, by body slot: what is paired, how each link is, and their samples. */
export async function openKit({ sensors, storage }) {
  const paired = await openPairedSensors(storage);
  const links = createLinks(sensors);
  const claims = createClaims({ sensors, links });
  const store = createStore(() => ({ radio: 'unknown', sensors: [] }));
  const samples = createSignal();
  const restarts = createSignal();
  const lowBatteries = createSignal();
  const warned = new Set();
  let slotsById = new Map();

  const pairedNow = () => paired.store.getState().sensors;

  function publish() {
    const { radio } = sensors.store.getState();
    const withLink = (sensor) => {
      const { link = 'idle', cause = null } = links.store.getState()[sensor.id] ?? {};
      const isBlocked = link === 'connecting' && isRadioProblem(radio);
      return { ...sensor, link: isBlocked ? 'idle' : link, cause };
    };
    slotsById = new Map(pairedNow().map(({ id, bodySlot }) => [id, bodySlot]));
    store.setState({ radio, sensors: pairedNow().map(withLink) });
  }

  function noteBatteries(now, before) {
    for (const { id } of pairedNow()) {
      const battery = now[id]?.battery ?? null;
      if (battery !== null && battery !== before[id]?.battery) paired.noteBattery(id, battery);
    }
  }

  function onSample(id, tMs, wxyz, percent) {
    const slot = slotsById.get(id);
    if (!slot) return;
    samples.emit(slot, tMs, wxyz);
    if (isBatteryLow(percent) && !warned.has(id)) {
      warned.add(id);
      lowBatteries.emit({ slot, percent });
    }
  }

  const subscriptions = [
    paired.store.subscribe(publish),
    paired.store.subscribe(claims.refresh),
    links.store.subscribe(publish),
    links.store.subscribe(noteBatteries),
    links.onSample(onSample),
    sensors.store.subscribe(publish),
    sensors.onRestart((id) => slotsById.has(id) && restarts.emit(slotsById.get(id))),
  ];
  publish();

  return {
    store,

    /** Keeps the sensors in these slots connected, in this order, until it is released. */
    acquire(slots = SLOTS) {
      warned.clear();
      const inSlot = (slot) => pairedNow().filter(({ bodySlot }) => bodySlot === slot);
      return claims.add(() => slots.flatMap(inSlot).map(({ id }) => id));
    },

    watchNearby: () => watchNearby({ sensors, links, claims, pairedNow }),
    retry: claims.retry,
    setSuspended: claims.setSuspended,
    onSample: samples.on,
    onRestart: restarts.on,
    /** Heard once for a sensor after each `acquire`. */
    onLowBattery: lowBatteries.on,
    assign: paired.assign,
    rename: paired.rename,
    forget: paired.forget,
    noteCalibration: paired.noteCalibration,

    close() {
      claims.close();
      links.close();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
