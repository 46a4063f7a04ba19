import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import FakeTimers from '@sinonjs/fake-timers';
import { poses } from '../../content/index.js';
import { createStudio } from '../../dev/simulation/studio.js';
import { speakingSec } from '../../src/coach/schedule.js';
import { openPractices } from '../../src/services/practice/practices.js';
import { openKit } from '../../src/services/sensors/kit.js';
import { createSensorService } from '../../src/services/sensors/sensorService.js';
import { createVoice } from '../../src/services/voice/voice.js';

export const posesById = Object.fromEntries(poses.map((pose) => [pose.id, pose]));

/** A class of `[poseId, holdSec]` steps. */
export const classOf = (...steps) => ({
  id: 'test-class',
  title: 'Test class',
  steps: steps.map(([poseId, holdSec, more]) => ({ poseId, holdSec, note: '', ...more })),
});

export const installClock = () =>
  FakeTimers.install({
    toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'performance'],
  });

/** A speech engine whose `behaviour` is speaks, errors or neverAnswers. */
export function createSpeech() {
  let timer;
  const speech = {
    behaviour: 'speaks',
    lines: [],
    isOpen: false,
    open: () => (speech.isOpen = true),
    close: () => (speech.isOpen = false),
    stop: () => clearTimeout(timer),
    speak(text, { volume, onStart, onDone, onError }) {
      speech.lines.push({ text, volume, atMs: performance.now() });
      if (speech.behaviour === 'errors') timer = setTimeout(onError);
      if (speech.behaviour !== 'speaks') return;
      onStart();
      timer = setTimeout(onDone, speakingSec(text) * 1000);
    },
  };
  return speech;
}

/**
 * The real practice service, kit and drivers over the simulated studio, on fake timers.
 * `choices` go to the studio. `close` checks that nothing is left running.
 */
export async function startPracticeRig({ openVideo, ...choices } = {}) {
  const clock = installClock();
  const records = new Map();
  const storage = {
    read: async (name, schema) => (records.has(name) ? schema.parse(records.get(name)) : null),
    write: async (name, value) => void records.set(name, structuredClone(value)),
    remove: async (name) => void records.delete(name),
  };
  const [saved, felt] = [[], []];
  const speech = createSpeech();
  const voice = createVoice({ speech });
  const studio = createStudio({ seed: 1, ...choices });
  const sensors = createSensorService({
    createBleManager: studio.radio.createManager,
    askPermission: async () => true,
  });
  const kit = await openKit({ sensors, storage });
  await studio.pairWith(kit);

  /** As at each launch of the app. */
  const launch = () =>
    openPractices({
      storage,
      sessions: { save: async (session) => void saved.push(session) },
      newId: randomUUID,
      kit,
      voice,
      haptics: { success: () => felt.push('success'), warning: () => felt.push('warning') },
      openVideo,
    });
  const practices = await launch();
  studio.attend(practices);

  const wait = (seconds) => clock.tickAsync(seconds * 1000);

  return {
    clock,
    studio,
    kit,
    speech,
    voice,
    storage,
    practices,
    saved,
    felt,
    launch,
    wait,
    heard: () => speech.lines.map(({ text }) => text),

    start: (yogaClass, settings) =>
      practices.start({
        yogaClass,
        posesById,
        settings: { feedbackLevel: 'standard', voiceOn: true, cueVolume: 1, ...settings },
      }),

    async waitUntil(isTrue, limitSec = 120) {
      for (let sec = 0; sec < limitSec && !isTrue(); sec += 0.05) await wait(0.05);
      assert.ok(isTrue(), `Still false after ${limitSec} s: ${isTrue}`);
    },

    async close() {
      try {
        practices.close();
        kit.close();
        await wait(10);
        const { connected, subscriptions } = studio.radio.usage();
        assert.deepEqual(
          { connected, subscriptions, timers: clock.countTimers(), isAudioOpen: speech.isOpen },
          { connected: [], subscriptions: 0, timers: 0, isAudioOpen: false },
        );
      } finally {
        clock.uninstall();
      }
    },
  };
}
