import { fromByteArray, toByteArray } from 'base64-js';

/**
 * What a driver may do with its sensor, in bytes. A channel is `[service, characteristic]`.
 * Closing ends every subscription and timer, so a driver has nothing to tidy up.
 */
export function createGatt(manager, id, onBroken) {
  const subscriptions = [];
  const timeouts = [];
  const intervals = [];
  let closed = false;

  const whileOpen =
    (action) =>
    (...values) => {
      if (closed) throw new Error('The connection has closed.');
      return action(...values);
    };

  return {
    listen: whileOpen((channel, onBytes) => {
      const onValue = (error, characteristic) => {
        if (closed) return;
        if (error) onBroken();
        else if (characteristic.value) onBytes(toByteArray(characteristic.value));
      };
      subscriptions.push(manager.monitorCharacteristicForDevice(id, ...channel, onValue));
    }),

    read: whileOpen(async (channel) => {
      const { value } = await manager.readCharacteristicForDevice(id, ...channel);
      return toByteArray(value ?? '');
    }),

    write: whileOpen((channel, bytes) =>
      manager.writeCharacteristicWithResponseForDevice(id, ...channel, fromByteArray(bytes)),
    ),

    /** A write without response. */
    send: whileOpen((channel, bytes) =>
      manager.writeCharacteristicWithoutResponseForDevice(id, ...channel, fromByteArray(bytes)),
    ),

    wait: whileOpen((ms) => new Promise((resolve) => timeouts.push(setTimeout(resolve, ms)))),

    /** Runs now and then every `ms`. One failure is let go, as a broken link reports itself. */
    repeat: whileOpen((ms, task) => {
      const run = () => task().catch(() => {});
      intervals.push(setInterval(run, ms));
      run();
    }),

    close() {
      closed = true;
      subscriptions.forEach((subscription) => subscription.remove());
      timeouts.forEach((timer) => clearTimeout(timer));
      intervals.forEach((timer) => clearInterval(timer));
    },
  };
}
