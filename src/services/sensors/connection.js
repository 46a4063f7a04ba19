import { DRIVERS } from './drivers/index.js';
import { createGatt } from './gatt.js';

const CONNECTING = {
  // Android refuses about a quarter of attempts with GATT 133, and the next one usually works.
  tries: 3,
  retryMs: 500,
  setUpMs: 8000,
  mtu: 247,
};

// iOS may forget an ID until it sees the sensor in a scan again.
const isUnknownId = (error) => error.errorCode === 204;

/** One connection to one sensor, from the first attempt to its end, which `onEnd` hears once. */
export function createConnection({ manager, id, stream, onEnd }) {
  const gatt = createGatt(manager, id, close);
  const hangUp = () => manager.cancelDeviceConnection(id).catch(() => {});
  let closed = false;
  let disconnection, deadline, settle;

  function close() {
    if (closed) return;
    closed = true;
    clearTimeout(deadline);
    disconnection?.remove();
    gatt.close();
    hangUp();
    settle?.('failed');
    onEnd();
  }

  // The library's own timeout covers only the first step, and any of them can hang.
  function allow(ms) {
    clearTimeout(deadline);
    deadline = setTimeout(close, ms);
  }

  async function dial(patienceMs, triesLeft) {
    allow(patienceMs);
    try {
      await manager.connectToDevice(id, { autoConnect: false });
    } catch (error) {
      if (closed || triesLeft === 1 || isUnknownId(error)) throw error;
      await hangUp();
      await gatt.wait(CONNECTING.retryMs);
      await dial(patienceMs, triesLeft - 1);
    }
  }

  async function setUp(patienceMs) {
    await dial(patienceMs, CONNECTING.tries);
    if (closed) {
      // The phone finished connecting although it was told to stop.
      hangUp();
      return 'failed';
    }
    allow(CONNECTING.setUpMs);
    disconnection = manager.onDeviceDisconnected(id, close);
    // Every frame fits the default size, so a refusal does no harm.
    await manager.requestMTUForDevice(id, CONNECTING.mtu).catch(() => {});
    await manager.discoverAllServicesAndCharacteristicsForDevice(id);
    const services = await manager.servicesForDevice(id);
    const driver = DRIVERS.find(({ service }) => services.some(({ uuid }) => uuid === service));
    // An empty list is a discovery that went wrong, as every device has some service.
    if (!driver) return services.length > 0 ? 'notASensor' : 'failed';
    await driver.start(gatt, stream);
    return 'connected';
  }

  /** Resolves to 'connected', 'failed', 'unknownId' or 'notASensor'. */
  async function open(patienceMs) {
    if (closed) return 'failed';
    const result = await new Promise((resolve) => {
      settle = resolve;
      setUp(patienceMs).then(resolve, (error) =>
        resolve(isUnknownId(error) ? 'unknownId' : 'failed'),
      );
    });
    clearTimeout(deadline);
    if (result !== 'connected') close();
    return result;
  }

  return { open, close };
}
