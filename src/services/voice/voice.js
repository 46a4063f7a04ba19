import { createStore } from 'zustand/vanilla';
import { speakingSec } from '../../coach/schedule.js';

// A speech engine may never call back, so each line is given up after this long.
const getTimeoutMs = (text) => (1.5 * speakingSec(text) + 1.5) * 1000;

/**
 * The app's one voice: a line at a time, with feedback before narration.
 * `speaking` in its store is the kind of line being spoken: 'feedback', 'narration' or null.
 */
export function createVoice({ speech }) {
  const store = createStore(() => ({ isAvailable: true, speaking: null }));
  let waiting = [];
  let current = null;
  let holders = 0;

  function speakNext() {
    const line = waiting.find(({ kind }) => kind === 'feedback') ?? waiting[0];
    waiting = waiting.filter((other) => other !== line);
    current = line ? { line, hasStarted: false } : null;
    store.setState({ speaking: line?.kind ?? null });
    if (!line) return;

    const attempt = current;
    function finish(wasHeard) {
      if (current !== attempt) return;
      clearTimeout(attempt.timer);
      store.setState({ isAvailable: wasHeard });
      line.resolve();
      speakNext();
    }
    attempt.timer = setTimeout(() => {
      cutOff().resolve();
      store.setState({ isAvailable: attempt.hasStarted });
      speakNext();
    }, getTimeoutMs(line.text));
    speech.speak(line.text, {
      volume: line.volume,
      onStart: () => (attempt.hasStarted = true),
      onDone: () => finish(true),
      onStopped: () => finish(true),
      onError: () => finish(false),
    });
  }

  function cutOff() {
    const { line, timer } = current;
    current = null;
    clearTimeout(timer);
    speech.stop();
    return line;
  }

  const say = (line) =>
    new Promise((resolve) => {
      // Narration that is interrupted starts again afterwards: it may be a caution.
      if (line.kind === 'feedback' && current?.line.kind === 'narration') {
        const interrupted = cutOff();
        if (!interrupted.isPassing) waiting.unshift(interrupted);
      }
      waiting.push({ ...line, resolve });
      if (!current) speakNext();
    });

  function drop(isUnwanted) {
    const dropped = waiting.filter(isUnwanted);
    waiting = waiting.filter((line) => !isUnwanted(line));
    if (current && isUnwanted(current.line)) {
      dropped.push(cutOff());
      speakNext();
    }
    dropped.forEach((line) => line.resolve());
  }

  return {
    store,
    /** `stopNarration` does not cancel a line with `isStatus` set. */
    narrate: (text, { isStatus = false } = {}) =>
      say({ kind: 'narration', text, volume: 1, isStatus }),
    /** Narration that is only worth saying now: never queued, and never repeated. */
    remark: (text) =>
      void (current ?? say({ kind: 'narration', text, volume: 1, isPassing: true })),
    giveFeedback: (text, volume) => say({ kind: 'feedback', text, volume }),
    stopNarration: () => drop(({ kind, isStatus }) => kind === 'narration' && !isStatus),
    stop: () => drop(() => true),

    /** Holds the audio session until the returned function is called. */
    open() {
      if (holders++ === 0) speech.open();
      return () => {
        if (--holders === 0) speech.close();
      };
    },
  };
}
