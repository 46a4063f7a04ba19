// WitMotion WT9011DCL and WT901BLECL.
import { createMotionCheck } from './witmotionCheck.js';
import { VOLTAGE_REGISTER, createFrameReader } from './witmotionFrames.js';

// These end in 9a34fb, not the Bluetooth base's 9b34fb, so short forms would not find them.
const uuid = (part) => `0000${part}-0000-1000-8000-00805f9a34fb`;
const SERVICE = uuid('ffe5');
const FRAMES = [SERVICE, uuid('ffe4')];
const COMMANDS = [SERVICE, uuid('ffe9')];

const command = (register, low, high = 0) => [0xff, 0xaa, register, low, high];
const UNLOCK = command(0x69, 0x88, 0xb5);
const READ_VOLTAGE = command(0x27, VOLTAGE_REGISTER);
// Set at each connection and never saved, so the sensor keeps its owner's settings for other apps.
const SETTINGS = {
  withoutCompass: command(0x24, 1),
  horizontalMounting: command(0x23, 0),
  normalOutput: command(0x96, 0),
  rate20Hz: command(0x03, 0x07),
};

const COMMAND_GAP_MS = 100;
const BATTERY_POLL_MS = 10_000;

export const witmotion = {
  make: 'WitMotion',
  service: SERVICE,
  recognises: ({ names }) => names.some((name) => name.includes('WT')),

  async start(gatt, stream) {
    for (const bytes of Object.values(SETTINGS).flatMap((setting) => [UNLOCK, setting])) {
      await gatt.send(COMMANDS, bytes);
      await gatt.wait(COMMAND_GAP_MS);
    }
    gatt.listen(
      FRAMES,
      createFrameReader({ onMotion: createMotionCheck(stream), onCharge: stream.battery }),
    );
    // Nothing says when notifications are on, and an earlier reply would be lost.
    await gatt.wait(COMMAND_GAP_MS);
    gatt.repeat(BATTERY_POLL_MS, () => gatt.send(COMMANDS, READ_VOLTAGE));
  },
};
