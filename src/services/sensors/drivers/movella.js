// Movella DOT, sold earlier as Xsens DOT.
const uuid = (part) => `1517${part}-4947-11e9-8646-d663bd873d93`;
const channel = (service, characteristic) => [uuid(service), uuid(characteristic)];

const SETTINGS = channel('1000', '1002');
const CONTROL = channel('2000', '2001');
const SHORT_PAYLOAD = channel('2000', '2004');
const BATTERY = channel('3000', '3001');

const COMPANY_ID = 0x0886;
const QUATERNION_MODE = 5;
const START = [1, 1, QUATERNION_MODE];
const STOP = [1, 0, QUATERNION_MODE];
const RATE_20_HZ = Object.assign(new Uint8Array(32), { 0: 0x10, 24: 20 });
const PACKET_BYTES = 20;

/** A packet is a timestamp, then w, x, y and z as floats. */
export function readMovellaQuat(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  return [
    view.getFloat32(4, true),
    view.getFloat32(8, true),
    view.getFloat32(12, true),
    view.getFloat32(16, true),
  ];
}

export const movella = {
  make: 'Movella DOT',
  service: uuid('2000'),
  recognises: ({ names, companyId }) =>
    companyId === COMPANY_ID || names.some((name) => /(movella|xsens) dot/i.test(name)),

  async start(gatt, stream) {
    const onBattery = ([percent]) => stream.battery(percent);
    gatt.listen(BATTERY, onBattery);
    onBattery(await gatt.read(BATTERY));

    // Another app may have left it streaming, and its rate cannot change until it stops.
    await gatt.write(CONTROL, STOP);
    // Some phones cannot make so long a write. The sensor then keeps its 60 Hz, which also works.
    await gatt.write(SETTINGS, RATE_20_HZ).catch(() => {});
    gatt.listen(SHORT_PAYLOAD, (bytes) => {
      if (bytes.length === PACKET_BYTES) stream.reading(readMovellaQuat(bytes));
    });
    await gatt.write(CONTROL, START);
  },
};
