// How each make advertises, answers commands and packs a measurement. Each boot starts afresh.
import { movellaPacket, witmotionMotion, witmotionRegister, witmotionZeros } from './packets.js';

const wit = (part) => `0000${part}-0000-1000-8000-00805f9a34fb`;
const dot = (part) => `1517${part}-4947-11e9-8646-d663bd873d93`;

const WIT_RATES_HZ = { 6: 10, 7: 20, 8: 50, 9: 100 };
const WIT_PERCENTS = [100, 90, 75, 60, 50, 40, 30, 20, 15, 10, 5, 0];
const WIT_CENTIVOLTS = [410, 394, 390, 384, 380, 378, 375, 371, 369, 360, 345, 330];

function witmotion({ notify, battery }) {
  const registers = { 0x03: 6, 0x24: 0 };
  let unlocked = false;

  function reportBattery() {
    const step = WIT_PERCENTS.findIndex((percent) => battery() >= percent);
    notify(wit('ffe4'), witmotionRegister(0x64, WIT_CENTIVOLTS[step]));
  }

  return {
    advert: { name: 'WT901BLE67', localName: 'WT901BLE67', serviceUUIDs: [wit('ffe5')] },
    services: { [wit('ffe5')]: [wit('ffe4'), wit('ffe9')] },
    streamsOn: wit('ffe4'),
    packsFrames: true,
    settings: () => ({
      streaming: true,
      rateHz: WIT_RATES_HZ[registers[0x03]],
      usesCompass: registers[0x24] === 0,
    }),
    reportBattery,
    write(characteristic, [first, second, register, low, high]) {
      if (characteristic !== wit('ffe9') || first !== 0xff || second !== 0xaa) return;
      if (register === 0x69) unlocked = low === 0x88 && high === 0xb5;
      else if (register === 0x27 && low === 0x64) reportBattery();
      else if (unlocked) registers[register] = low;
    },
    pack: witmotionMotion,
    zeros: witmotionZeros,
    stray: () => witmotionRegister(0x40, 2940),
  };
}

function movella({ notify, battery }) {
  const settings = { streaming: false, rateHz: 60, usesCompass: true };
  const batteryBytes = () => Uint8Array.of(battery(), 0);
  return {
    // Often no name at all: only the company ID, 0x0886.
    advert: { manufacturerData: 'hgg=' },
    services: {
      [dot('1000')]: [dot('1002')],
      [dot('2000')]: [dot('2001'), dot('2004')],
      [dot('3000')]: [dot('3001')],
    },
    streamsOn: dot('2004'),
    settings: () => settings,
    reportBattery: () => notify(dot('3001'), batteryBytes()),
    read: batteryBytes,
    write(characteristic, bytes) {
      if (characteristic === dot('2001')) settings.streaming = bytes[1] === 1 && bytes[2] === 5;
      const setsRate = characteristic === dot('1002') && bytes.length === 32 && bytes[0] === 0x10;
      if (setsRate && !settings.streaming) settings.rateHz = bytes[24];
    },
    pack: ({ tMs, wxyz }) => movellaPacket(tMs, wxyz),
    zeros: ({ tMs }) => movellaPacket(tMs, []),
    // An acceleration packet, from another mode on the same characteristic.
    stray: ({ tMs }) => movellaPacket(tMs, [3, 5.2, -2.3]),
  };
}

/** Named like a WitMotion sensor, with other services. */
const lookalike = () => ({
  advert: { name: 'WT-Speaker' },
  services: { '49535343-fe7d-4ae5-8fa9-9fafd205e455': [] },
  settings: () => ({ streaming: false }),
});

export const FIRMWARE = { witmotion, movella, lookalike };
