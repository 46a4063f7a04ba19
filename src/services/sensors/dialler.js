const DIALLING = {
  // Short at first, so that a sensor left switched off does not hold up the others.
  patienceMs: [3000, 4000, 8000],
  backOffMs: [500, 1000, 2000, 4000, 6000],
  // A sensor that has failed this often is probably off, and gives way to any other.
  unlikelyAfter: 3,
  // No phone is known to take fewer links.
  leastPhoneLimit: 3,
};
const stepOf = (steps, failures) => steps[Math.min(failures, steps.length - 1)];
const dueMs = (entry) => (entry.failures === 0 ? 0 : entry.dueMs);
const isLikely = (entry) => entry.failures < DIALLING.unlikelyAfter;

/**
 * Keeps the wanted sensors connected: one attempt at a time, most useful first, with back-off.
 * `onFailure(id, cause)` hears 'notFound', 'phoneFull' or 'notASensor'.
 */
export function createDialler({ sensors, onFailure }) {
  let entries = [];
  let dialling = null;
  let mostHeld = 0;
  let timer, stopScan;

  const entryOf = (id) => entries.find((entry) => entry.id === id);
  const held = () => entries.filter(({ id }) => sensors.isConnected(id));
  const unconnected = () =>
    entries.filter(({ id, ignored }) => !ignored && !sensors.isConnected(id));
  const mayBeFull = () => held().length >= Math.max(mostHeld, DIALLING.leastPhoneLimit);

  function backOff(entry) {
    entry.dueMs = performance.now() + stepOf(DIALLING.backOffMs, entry.failures);
    entry.failures += 1;
    entry.advertising = false;
  }

  // A phone with no link to spare fails just as it does for a sensor that is off. Only a scan can
  // tell which it is.
  function watchForAdverts() {
    if (unconnected().some(({ failures, needsScan }) => needsScan || (failures && mayBeFull()))) {
      stopScan ??= sensors.scan(({ id }) => {
        const entry = entryOf(id);
        if (entry?.failures > 0) entry.advertising = true;
      });
    } else {
      stopScan?.();
      stopScan = null;
    }
  }

  /** On a full phone, the least useful sensor gives up its link. Returns the one left out. */
  function makeRoomFor(entry) {
    const least = held().at(-1);
    if (entries.indexOf(least) < entries.indexOf(entry)) return entry;
    sensors.disconnect(least.id);
    least.failures = DIALLING.backOffMs.length;
    entry.failures = 0;
    return least;
  }

  function noteFailure(entry, result) {
    if (result === 'notASensor') {
      entry.ignored = true;
      onFailure(entry.id, result);
      return;
    }
    const full = entry.advertising && mayBeFull();
    const leftOut = full ? makeRoomFor(entry) : entry;
    entry.advertising = false;
    backOff(leftOut);
    onFailure(leftOut.id, full ? 'phoneFull' : 'notFound');
  }

  async function dial(entry) {
    dialling = entry;
    const result = await sensors.connect(entry.id, stepOf(DIALLING.patienceMs, entry.failures));
    entry.needsScan = result === 'unknownId';
    mostHeld = Math.max(mostHeld, held().length);
    if (result !== 'connected' && entries.includes(entry)) noteFailure(entry, result);
    dialling = null;
    advance();
  }

  function advance() {
    clearTimeout(timer);
    watchForAdverts();
    if (sensors.store.getState().radio !== 'ready') return;
    const waiting = unconnected()
      .filter((entry) => !dialling || (isLikely(entry) && !isLikely(dialling)))
      .sort((a, b) => dueMs(a) - dueMs(b));
    if (waiting.length === 0) return;
    const nowMs = performance.now();
    const due = waiting.filter((entry) => dueMs(entry) <= nowMs);
    if (due.length === 0) timer = setTimeout(advance, Math.ceil(dueMs(waiting[0]) - nowMs));
    else if (dialling) sensors.disconnect(dialling.id);
    else dial(due.find(isLikely) ?? due[0]);
  }

  function redial(id) {
    sensors.disconnect(id);
    const entry = entryOf(id);
    if (entry) backOff(entry);
    advance();
  }

  function startAfresh() {
    for (const entry of entries) entry.failures = 0;
    advance();
  }

  const subscriptions = [
    sensors.onDrop(redial),
    sensors.store.subscribe((now, before) => now.radio !== before.radio && startAfresh()),
  ];

  return {
    want(ids) {
      const unwanted = entries.filter(({ id }) => !ids.includes(id));
      entries = ids.map((id) => entryOf(id) ?? { id, failures: 0 });
      unwanted.forEach(({ id }) => sensors.disconnect(id));
      if (ids.length === 0) mostHeld = 0;
      advance();
    },
    redial,
    startAfresh,
    /** Only sound samples end the back-off: a sensor can connect and then send nothing. */
    noteWorking(id) {
      entryOf(id).failures = 0;
    },
    close: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
