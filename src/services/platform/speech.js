import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

// These fail during a phone call, or with no speech engine. The voice then reports its own silence.
const ignore = () => {};

export const systemSpeech = {
  open() {
    // A playback session sounds with an iPhone's silent switch on, and lets the user's music play.
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' })
      .then(() => setIsAudioActiveAsync(true))
      .catch(ignore);
    // Starts Android's engine, so that the first line is not late.
    Speech.getAvailableVoicesAsync().catch(ignore);
  },
  close: () => setIsAudioActiveAsync(false).catch(ignore),
  // The lines are English whatever the phone's language is.
  speak: (text, options) => Speech.speak(text, { language: 'en', ...options }),
  stop: () => Speech.stop().catch(ignore),
};
