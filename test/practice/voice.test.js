import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createVoice } from '../../src/services/voice/voice.js';
import { createSpeech, installClock } from '../support/practiceRig.js';

function setUp(t, behaviour = 'speaks') {
  const clock = installClock();
  t.after(() => clock.uninstall());
  const speech = Object.assign(createSpeech(), { behaviour });
  return {
    clock,
    speech,
    voice: createVoice({ speech }),
    heard: () => speech.lines.map(({ text }) => text),
  };
}

test('feedback interrupts narration, which is then said again', async (t) => {
  const { clock, voice, heard } = setUp(t);
  voice.narrate('Mind your knees.');
  voice.narrate('Breathe.');
  voice.giveFeedback('Lift your chest.', 1);
  await clock.runAllAsync();
  assert.deepEqual(heard(), [
    'Mind your knees.',
    'Lift your chest.',
    'Mind your knees.',
    'Breathe.',
  ]);
});

test('feedback never interrupts feedback, and has its own volume', async (t) => {
  const { clock, voice, speech, heard } = setUp(t);
  voice.giveFeedback('Lift your chest.', 0.4);
  voice.giveFeedback('Good', 0.4);
  assert.deepEqual(heard(), ['Lift your chest.']);
  await clock.runAllAsync();
  assert.deepEqual(
    speech.lines.map(({ volume }) => volume),
    [0.4, 0.4],
  );
});

test('stopping narration lets a cue finish, and settles what was dropped', async (t) => {
  const { voice, heard } = setUp(t);
  voice.giveFeedback('Lift your chest.', 1);
  const dropped = voice.narrate('Breathe.');
  voice.stopNarration();
  await dropped;
  assert.equal(voice.store.getState().speaking, 'feedback');
  assert.deepEqual(heard(), ['Lift your chest.']);
});

for (const behaviour of ['errors', 'neverAnswers']) {
  test(`an engine that ${behaviour} blocks nothing, and is reported until it speaks`, async (t) => {
    const { clock, voice, speech, heard } = setUp(t, behaviour);
    voice.giveFeedback('One', 1);
    voice.giveFeedback('Two', 1);
    await clock.runAllAsync();
    assert.deepEqual(heard(), ['One', 'Two']);
    assert.deepEqual(voice.store.getState(), { isAvailable: false, speaking: null });

    speech.behaviour = 'speaks';
    voice.narrate('Three');
    await clock.runAllAsync();
    assert.equal(voice.store.getState().isAvailable, true);
  });
}
