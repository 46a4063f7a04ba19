// Imitates react-native-ble-plx's BleManager, with Android's habits, over simulated sensors.
import { createSignal } from '../../src/utils/signal.js';
import { bleError } from './bleError.js';
import { createSimulatedDevice } from './simulatedDevice.js';
import { createSimulatedLink } from './simulatedLink.js';
import { createSimulatedScan } from './simulatedScan.js';

/**
 * `rateHz` overrides the rate that the app sets. An attempt beyond `maxLinks` hangs.
 * With `mustScanFirst`, an ID is unknown until a scan, as on iOS.
 */
export function createSimulatedRadio({
  random,
  devices: descriptions,
  rateHz,
  maxLinks = Infinity,
  mustScanFirst = false,
}) {
  const build = (description) => createSimulatedDevice(description, { random, rateHz });
  const devices = new Map(descriptions.map((description) => [description.id, build(description)]));
  const links = new Map();
  const stateChanges = createSignal();
  const disconnections = createSignal();
  const subscriptions = new Set();
  let state = 'PoweredOn';
  let locationOn = true;
  let gatt133Share = 0;
  let overlaps = 0;

  const connectedIds = () => [...links.keys()].filter((id) => links.get(id).connected);
  const radioObstacle = () => (state === 'PoweredOn' ? null : state);
  const scan = createSimulatedScan({
    advertising: () =>
      [...devices.values()].filter((one) => one.isReachable() && !links.get(one.id)?.connected),
    obstacle: () => radioObstacle() ?? (locationOn ? null : 'locationOff'),
  });

  function subscription(unsubscribe) {
    const handle = { remove: () => void (subscriptions.delete(handle) && unsubscribe()) };
    subscriptions.add(handle);
    return handle;
  }

  function linkTo(id) {
    if (!links.get(id)?.connected) throw bleError('notConnected');
    return links.get(id);
  }

  async function connectToDevice(id) {
    if (radioObstacle()) throw bleError(state);
    if (!devices.has(id) || (mustScanFirst && !scan.hasRun())) throw bleError('unknownId');
    links.get(id)?.end(bleError('cancelled'));
    if (links.size > connectedIds().length || scan.usage().scans > 0) overlaps += 1;
    const link = createSimulatedLink({
      device: devices.get(id),
      canConnect: () => connectedIds().length < maxLinks,
      isRefused: () => random.chance(gatt133Share),
      onEnd() {
        links.delete(id);
        disconnections.emit(id);
      },
    });
    links.set(id, link);
    await link.connect();
    return { id };
  }

  const write = async (id, ...request) => linkTo(id).write(...request);

  const manager = {
    onStateChange(listener, emitCurrentState) {
      const handle = subscription(stateChanges.on(listener));
      const emitCurrent = () => subscriptions.has(handle) && listener(state);
      if (emitCurrentState) Promise.resolve().then(emitCurrent);
      return handle;
    },
    startDeviceScan: scan.start,
    stopDeviceScan: scan.stop,
    connectToDevice,
    async cancelDeviceConnection(id) {
      if (!links.has(id)) throw bleError('notConnected');
      links.get(id).end(bleError('cancelled'));
      return { id };
    },
    onDeviceDisconnected: (id, listener) =>
      subscription(disconnections.on((ended) => ended === id && listener(null, { id }))),
    requestMTUForDevice: async (id, mtu) => linkTo(id) && { id, mtu },
    readRSSIForDevice: async (id) => linkTo(id) && { id, rssi: devices.get(id).rssi() },
    discoverAllServicesAndCharacteristicsForDevice: async (id) => linkTo(id).discover(),
    servicesForDevice: async (id) => linkTo(id).services(),
    readCharacteristicForDevice: async (id, ...request) => linkTo(id).read(...request),
    writeCharacteristicWithResponseForDevice: write,
    writeCharacteristicWithoutResponseForDevice: write,
    monitorCharacteristicForDevice: (id, ...request) =>
      subscription(linkTo(id).monitor(...request)),
  };

  return {
    createManager: () => manager,
    device: (id) => devices.get(id).controls,
    setState(next) {
      state = next;
      stateChanges.emit(state);
      if (radioObstacle()) links.forEach((link) => link.end(bleError(state)));
    },
    /** The share of connection attempts that are refused. */
    setGatt133Share(share) {
      gatt133Share = share;
    },
    /** Android 11 and older cannot scan while location is off. */
    setLocationOn(on) {
      locationOn = on;
    },
    /** What the app holds now, and how often it connected during a scan or another attempt. */
    usage: () => ({
      connected: connectedIds(),
      attempts: links.size - connectedIds().length,
      subscriptions: subscriptions.size,
      overlaps,
      ...scan.usage(),
    }),
  };
}
