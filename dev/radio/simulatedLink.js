import { fromByteArray, toByteArray } from 'base64-js';
import { bleError } from './bleError.js';

const TAKES_MS = { connect: 150, discover: 100 };

/** The phone's side of one connection, from the attempt on. `onEnd` hears of failed attempts too. */
export function createSimulatedLink({ device, canConnect, isRefused, onEnd }) {
  const monitors = new Set();
  const waits = new Set();
  const stopWatching = device.onVanish(() => link.connected && end(bleError('disconnected')));
  let discovered = false;

  /** Hangs for as long as the step cannot be taken, as a phone does. */
  const take = (step, isPossible) =>
    new Promise((resolve, reject) => {
      const wait = { reject };
      wait.timer = setInterval(() => {
        if (device.hangsAt(step) || !isPossible()) return;
        clearInterval(wait.timer);
        waits.delete(wait);
        resolve();
      }, TAKES_MS[step]);
      waits.add(wait);
    });

  function end(error) {
    link.connected = false;
    stopWatching();
    for (const { timer, reject } of waits) {
      clearInterval(timer);
      reject(error);
    }
    onEnd();
    monitors.forEach((stop) => stop(bleError('disconnected')));
  }

  function check(service, characteristic) {
    if (!discovered) throw bleError('notDiscovered');
    const characteristics = device.firmware().services[service];
    if (!characteristics) throw bleError('serviceMissing');
    if (!characteristics.includes(characteristic)) throw bleError('characteristicMissing');
  }

  const link = {
    connected: false,
    end,

    async connect() {
      await take('connect', () => device.isReachable() && canConnect());
      if (isRefused()) {
        const error = bleError('disconnected', { androidErrorCode: 133 });
        end(error);
        throw error;
      }
      link.connected = true;
    },

    async discover() {
      await take('discover', device.isReachable);
      discovered = true;
    },

    services() {
      if (!discovered) throw bleError('notDiscovered');
      return Object.keys(device.firmware().services).map((uuid) => ({ uuid }));
    },

    read(service, characteristic) {
      check(service, characteristic);
      return { value: fromByteArray(device.firmware().read(characteristic)) };
    },

    write(service, characteristic, value) {
      check(service, characteristic);
      device.write(characteristic, toByteArray(value));
      return { value };
    },

    /** Returns the function that ends it, which the listener hears as an error. */
    monitor(service, characteristic, listener) {
      check(service, characteristic);
      const unsubscribe = device.onNotification((source, bytes) => {
        if (source === characteristic) listener(null, { value: fromByteArray(bytes) });
      });
      function stop(error) {
        if (!monitors.delete(stop)) return;
        unsubscribe();
        device.setSubscribed(characteristic, false);
        listener(error, null);
      }
      monitors.add(stop);
      device.setSubscribed(characteristic, true);
      return () => stop(bleError('cancelled'));
    },
  };
  return link;
}
