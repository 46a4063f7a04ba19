// What can go wrong between a measurement and its notifications. Each fault makes a function from
// a measurement to the packets that are sent for it.
const join = (packets) => Uint8Array.from(packets.flatMap((packet) => [...packet]));

export const STREAM_FAULTS = {
  none: (firmware) => (measured) => [firmware.pack(measured)],

  /** Connected, and saying nothing. */
  silent: () => () => [],

  zeros: (firmware) => (measured) => [firmware.zeros(measured)],

  /** The orientation sticks, while the clock, accelerometer and gyroscope carry on. */
  frozen(firmware) {
    let wxyz;
    return (measured) => [firmware.pack({ ...measured, wxyz: (wxyz ??= measured.wxyz) })];
  },

  /** The very same packet, again and again. */
  repeating(firmware) {
    let packet;
    return (measured) => [(packet ??= firmware.pack(measured))];
  },

  /** Four measurements arrive together: in one notification, if the make packs frames. */
  bursts(firmware) {
    const waiting = [];
    return (measured) => {
      if (waiting.push(firmware.pack(measured)) < 4) return [];
      const packets = waiting.splice(0);
      return firmware.packsFrames ? [join(packets)] : packets;
    };
  },

  /** Each frame's end arrives with the start of the next, if the make packs frames. */
  split(firmware, random) {
    let tail = [];
    return (measured) => {
      const frame = firmware.pack(measured);
      if (!firmware.packsFrames) return [frame];
      const cut = Math.floor(random.between(1, frame.length));
      const packet = join([tail, frame.subarray(0, cut)]);
      tail = frame.subarray(cut);
      return [packet];
    };
  },

  /** Some packets lose their end. */
  short: (firmware, random) => (measured) => {
    const packet = firmware.pack(measured);
    return [random.chance(0.3) ? packet.subarray(0, random.between(0, packet.length)) : packet];
  },

  /** Packets of another kind, and scraps of noise, come between the good ones. */
  stray: (firmware, random) => (measured) => {
    const noise = Uint8Array.from({ length: random.between(1, 12) }, () => random.between(0, 256));
    return [random.pick([noise, firmware.stray(measured)]), firmware.pack(measured)];
  },
};
