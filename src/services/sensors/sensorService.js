import { createStore } from 'zustand/vanilla';
import { createSignal } from '../../utils/signal.js';
import { createConnection } from './connection.js';
import { createScanner } from './scanner.js';
import { createStream } from './stream.js';

const RADIO_STATES = {
  PoweredOn: 'ready',
  PoweredOff: 'off',
  Unauthorized: 'denied',
  Unsupported: 'unsupported',
};

export const isRadioProblem = (radio) => radio !== 'ready' && radio !== 'unknown';

/** The app's interface to Bluetooth sensors, by hardware ID, over react-native-ble-plx. */
export function createSensorService({ createBleManager, askPermission }) {
  const store = createStore(() => ({ radio: 'unknown', scanProblem: null }));
  const samples = createSignal();
  const drops = createSignal();
  const restarts = createSignal();
  const connections = new Map();
  const connected = new Set();
  const streams = {};
  let manager, stateWatch, asking;
  let awake = false;

  const scanner = createScanner({
    getManager: () => manager,
    isReady: () => store.getState().radio === 'ready',
    onProblem(scanProblem) {
      if (scanProblem !== store.getState().scanProblem) store.setState({ scanProblem });
    },
  });

  function setRadio(radio) {
    store.setState({ radio, scanProblem: null });
    // Not every phone reports the links that go down with its radio.
    if (radio !== 'ready') connections.forEach((connection) => connection.close());
    scanner.refresh();
  }

  function watchRadio() {
    // Creating the manager is what makes iOS ask, so it waits until sensors are wanted.
    manager ??= createBleManager();
    stateWatch = manager.onStateChange((state) => setRadio(RADIO_STATES[state] ?? 'unknown'), true);
  }

  /** Asks for permission if need be, then keeps `radio` current. Call it again to ask again. */
  async function wake() {
    awake = true;
    try {
      asking ??= askPermission();
      const allowed = await asking;
      stateWatch?.remove();
      if (!awake) return;
      if (allowed) watchRadio();
      else setRadio('denied');
    } catch {
      setRadio('unsupported');
    } finally {
      asking = null;
    }
  }

  function sleep() {
    awake = false;
    stateWatch?.remove();
    setRadio('unknown');
  }

  /** Waits `patienceMs` for an answer, then resolves as a connection's `open` does. */
  async function connect(id, patienceMs) {
    disconnect(id);
    const stream = (streams[id] ??= createStream({
      onSample: (quat, battery) => samples.emit(id, quat, battery),
      onRestart: () => restarts.emit(id),
    }));
    const onEnd = () => {
      stream.noteDisconnection();
      connections.delete(id);
      if (connected.delete(id)) drops.emit(id);
    };
    const connection = createConnection({ manager, id, stream, onEnd });
    connections.set(id, connection);
    const result = await scanner.pausedFor(() => connection.open(patienceMs));
    if (result !== 'connected') return result;
    if (connections.get(id) !== connection) return 'failed';
    connected.add(id);
    return result;
  }

  function disconnect(id) {
    connected.delete(id);
    connections.get(id)?.close();
  }

  return {
    store,
    wake,
    sleep,
    scan: scanner.scan,
    connect,
    disconnect,
    isConnected: (id) => connected.has(id),
    /** A connected sensor no longer advertises, so its signal has to be asked for. */
    readSignal: async (id) => (await manager.readRSSIForDevice(id)).rssi,
    onSample: samples.on,
    onDrop: drops.on,
    /** The samples that follow may have another heading. */
    onRestart: restarts.on,
  };
}
