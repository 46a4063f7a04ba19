import { createStore } from 'zustand/vanilla';

const SIGNAL_EVERY_MS = 2000;

/**
 * The sensors in range, paired or not, as `{ id, make, rssi, battery, link, cause }`. Each is
 * connected as it is found, since only then does it tell its battery and movement.
 */
export function watchNearby({ sensors, links, claims, pairedNow }) {
  const store = createStore(() => ({ found: [], scanProblem: null }));
  // One that is already connected will not be heard advertising.
  const sightings = new Map(
    pairedNow()
      .filter(({ id }) => sensors.isConnected(id))
      .map(({ id }) => [id, { id, make: null, rssi: null }]),
  );
  let closed = false;

  function publish() {
    const found = [...sightings.values()]
      .map((sighting) => ({ ...sighting, ...links.store.getState()[sighting.id] }))
      .filter(({ cause }) => cause !== 'notASensor');
    store.setState({ found, scanProblem: sensors.store.getState().scanProblem });
  }

  // New sensors come first, so that they can be told apart even on a phone with few links. They
  // may be someone else's, so they get no grace afterwards.
  function wantedIds() {
    const isPaired = (id) => pairedNow().some((sensor) => sensor.id === id);
    const ids = [...sightings.keys()];
    return [...ids.filter((id) => !closed && !isPaired(id)), ...ids.filter(isPaired)];
  }

  function onSighting(sighting) {
    const isNew = !sightings.has(sighting.id);
    sightings.set(sighting.id, sighting);
    if (isNew) claims.refresh();
  }

  async function readSignals() {
    const read = async (sighting) => {
      sighting.rssi = await sensors.readSignal(sighting.id);
    };
    const connected = [...sightings.values()].filter(({ id }) => sensors.isConnected(id));
    await Promise.allSettled(connected.map(read));
    if (!closed) publish();
  }

  const signalTimer = setInterval(readSignals, SIGNAL_EVERY_MS);
  const endings = [
    links.store.subscribe(publish),
    sensors.store.subscribe(publish),
    sensors.scan(onSighting),
    claims.add(wantedIds, { scans: true }),
  ];
  readSignals();

  return {
    store,
    /** `(id, tMs, wxyz)` */
    onSample: links.onSample,
    close() {
      closed = true;
      clearInterval(signalTimer);
      endings.forEach((end) => end());
    },
  };
}
