const CODES = {
  cancelled: 2,
  Unsupported: 100,
  Unauthorized: 101,
  PoweredOff: 102,
  Unknown: 103,
  Resetting: 104,
  disconnected: 201,
  unknownId: 204,
  notConnected: 205,
  serviceMissing: 302,
  notDiscovered: 303,
  characteristicMissing: 404,
  scanRefused: 600,
  locationOff: 601,
};

/** An error with the code that react-native-ble-plx would give it. */
export const bleError = (name, details) =>
  Object.assign(new Error(name), { errorCode: CODES[name] }, details);
