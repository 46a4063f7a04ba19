import { createStore } from 'zustand/vanilla';
import { pairedSensorsSchema } from '../../schema/sensor.js';
import { SLOTS } from '../../schema/slots.js';
import { createQueue } from '../storage/queue.js';

const RECORD = 'sensors';
const UNCALIBRATED = { calibratedAt: null, calibrationQuat: [1, 0, 0, 0] };

const bySlot = (a, b) => SLOTS.indexOf(a.bodySlot) - SLOTS.indexOf(b.bodySlot);
const edit = (id, change) => (sensors) =>
  sensors.map((sensor) => (sensor.id === id ? { ...sensor, ...change } : sensor));

/** A slot holds one sensor: a paired one swaps with its occupant, and a new one replaces it. */
function withAssignment(sensors, id, bodySlot, details) {
  const known = sensors.find((sensor) => sensor.id === id);
  const occupant = sensors.find((sensor) => sensor.bodySlot === bodySlot);
  if (known && known === occupant) return sensors;
  const swapped = known && occupant ? [{ ...occupant, bodySlot: known.bodySlot }] : [];
  const moved = [{ id, nickname: 'Sensor', lastBattery: null, ...details, ...known, bodySlot }];
  return [
    ...sensors.filter((sensor) => sensor !== known && sensor !== occupant),
    ...[...moved, ...swapped].map((sensor) => ({ ...sensor, ...UNCALIBRATED })),
  ].sort(bySlot);
}

/** The pairings. They stay on the phone, since iOS gives a sensor another ID on each one. */
export async function openPairedSensors(storage) {
  const stored = await storage.read(RECORD, pairedSensorsSchema);
  const store = createStore(() => ({ sensors: stored ?? [] }));
  const inTurn = createQueue();

  /** Changes apply in turn, and show only once they are stored. */
  const save = (change) =>
    inTurn(async () => {
      const sensors = pairedSensorsSchema.parse(change(store.getState().sensors));
      await storage.write(RECORD, sensors);
      store.setState({ sensors });
    });

  /** For what is measured afresh in every class: a full phone must not stop one. */
  const note = (change) =>
    save(change).catch(() => store.setState(({ sensors }) => ({ sensors: change(sensors) })));

  return {
    store,
    assign: (id, slot, details) => save((sensors) => withAssignment(sensors, id, slot, details)),
    rename: (id, nickname) => save(edit(id, { nickname })),
    forget: (id) => save((sensors) => sensors.filter((sensor) => sensor.id !== id)),
    noteBattery: (id, lastBattery) => note(edit(id, { lastBattery })),
    noteCalibration(standing) {
      const calibratedAt = new Date().toISOString();
      const calibrated = (sensor) => {
        const calibrationQuat = standing[sensor.bodySlot];
        return calibrationQuat ? { ...sensor, calibratedAt, calibrationQuat } : sensor;
      };
      return note((sensors) => sensors.map(calibrated));
    },
  };
}
