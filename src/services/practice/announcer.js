// Says a class aloud, so that it can be taken with eyes shut.
import { SLOT_NAMES, TRUNK_SLOTS } from '../../schema/slots.js';
import { listInWords } from '../../utils/format.js';

const HOLD_WORDS = ['Hold here.', 'Keep breathing.', 'And hold.'];
// Most dropouts mend sooner than this, and are not worth a word.
const LOST_FOR_MS = 5000;

export function createAnnouncer({ voice, haptics, settings }) {
  const lostSinceMs = new Map();
  const mentioned = new Set();

  function giveFeedback({ text }) {
    if (settings.voiceOn) voice.giveFeedback(text, settings.cueVolume);
  }

  function mentionOnce(topic, slots, wordsFor) {
    const fresh = slots.filter((slot) => !mentioned.has(topic + slot));
    if (fresh.length === 0) return;
    fresh.forEach((slot) => mentioned.add(topic + slot));
    const names = listInWords(fresh.map((slot) => SLOT_NAMES[slot]));
    voice.narrate(
      wordsFor(fresh.length > 2 ? 'sensors' : `${names} sensor${fresh.length > 1 ? 's' : ''}`),
      { isStatus: true },
    );
  }

  const narration = {
    leadIn({ step }) {
      voice.stopNarration();
      step.narration.forEach((line) => voice.narrate(line));
    },
    hold({ step }) {
      if (step.pose.rules.length > 0) voice.remark(HOLD_WORDS[step.order % HOLD_WORDS.length]);
    },
  };

  const feedback = {
    cue(event) {
      giveFeedback(event);
      haptics.warning();
    },
    good(event) {
      giveFeedback(event);
      haptics.success();
    },
    rest: giveFeedback,
  };

  return {
    isFree: () => voice.store.getState().speaking !== 'feedback',

    /** A teacher's video does its own narrating. */
    announce(event, { hasVideo }) {
      feedback[event.kind]?.(event);
      if (!hasVideo) narration[event.kind]?.(event);
    },

    mentionSensors({ lostSlots, slotsToCheck, lowBatterySlots, isTrunkSwapped }, nowMs) {
      for (const slot of lostSinceMs.keys())
        if (!lostSlots.includes(slot)) lostSinceMs.delete(slot);
      for (const slot of lostSlots) if (!lostSinceMs.has(slot)) lostSinceMs.set(slot, nowMs);
      const longLost = lostSlots.filter((slot) => nowMs - lostSinceMs.get(slot) > LOST_FOR_MS);
      mentionOnce(
        'lost',
        longLost,
        (sensors) => `I’ve lost your ${sensors}. Carry on while I reconnect.`,
      );
      mentionOnce('battery', lowBatterySlots, (sensors) => `Charge your ${sensors} after class.`);
      mentionOnce('check', slotsToCheck, (sensors) => `When you can, check your ${sensors}.`);
      if (isTrunkSwapped) {
        mentionOnce(
          'swap',
          TRUNK_SLOTS,
          (sensors) => `Your ${sensors} may be swapped. Pause to check them.`,
        );
      }
    },
  };
}
