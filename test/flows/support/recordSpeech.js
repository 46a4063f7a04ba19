/** Runs in the page: a speech engine that takes its time, and lists its lines in `spoken`. */
export function recordSpeech() {
  const MS_PER_WORD = 360;
  let timer;
  globalThis.spoken = [];
  speechSynthesis.speak = (utterance) => {
    globalThis.spoken.push({
      text: utterance.text,
      volume: utterance.volume,
      atMs: performance.now(),
    });
    utterance.onstart({});
    timer = setTimeout(() => utterance.onend({}), MS_PER_WORD * utterance.text.split(' ').length);
  };
  speechSynthesis.cancel = () => clearTimeout(timer);
}
