import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { parseRecording } from '../../dev/replay/recording.js';
import { Y, turnAbout } from '../../src/coach/rotation.js';
import { SLOTS } from '../../src/schema/slots.js';
import { readIdealSensor } from '../support/idealSensor.js';

const HEADER = 'tMs,slot,w,x,y,z';
const COMMAND_PATH = join(import.meta.dirname, '../../dev/replay/main.js');

function formatRecording(samples) {
  return [HEADER, ...samples.map(({ tMs, slot, quat }) => [tMs, slot, ...quat].join(','))].join(
    '\n',
  );
}

/** A 15 s recording of chest and pelvis, where the trunk leans forward by `getLeanDeg(tMs)`. */
function createRecording(getLeanDeg) {
  const samples = [];
  for (let tMs = 0; tMs <= 15_000; tMs += 40) {
    for (const slot of ['chest', 'pelvis']) {
      samples.push({ tMs, slot, quat: readIdealSensor(slot, turnAbout(Y, getLeanDeg(tMs))) });
    }
  }
  return formatRecording(samples);
}

function runReplay(t, recording, ...args) {
  const directory = mkdtempSync(join(tmpdir(), 'plumbline-replay-'));
  t.after(() => rmSync(directory, { recursive: true }));
  const filePath = join(directory, 'recording.csv');
  if (recording !== null) writeFileSync(filePath, recording);
  return spawnSync(process.execPath, [COMMAND_PATH, filePath, ...args], { encoding: 'utf8' });
}

describe('parseRecording', () => {
  const component = fc.integer({ min: -10_000, max: 10_000 }).map((value) => value / 10_000);
  const anySamples = fc
    .array(
      fc.record({
        slot: fc.constantFrom(...SLOTS),
        quat: fc.tuple(component, component, component, component),
      }),
      { minLength: 1 },
    )
    .map((rows) => rows.map(({ slot, quat }, index) => ({ tMs: index * 20, slot, quat })));

  const EQUIVALENT_FORMATS = {
    'plain CSV': (text) => text,
    'CRLF line endings': (text) => text.replaceAll('\n', '\r\n'),
    'a byte order mark': (text) => `\uFEFF${text}`,
    'upper case': (text) => text.toUpperCase(),
    'padded cells': (text) => text.replaceAll(',', ' , '),
    'blank lines': (text) => `\n${text.replaceAll('\n', '\n\n')}\n`,
    'semicolons and decimal commas': (text) => text.replaceAll(',', ';').replaceAll('.', ','),
  };

  for (const [formatName, convert] of Object.entries(EQUIVALENT_FORMATS)) {
    test(`round-trips ${formatName}`, () => {
      const property = fc.property(anySamples, (samples) => {
        assert.deepEqual(parseRecording(convert(formatRecording(samples))), samples);
      });
      fc.assert(property, { seed: 1, numRuns: 30 });
    });
  }

  const INVALID_INPUTS = [
    ['an empty file', '', /Line 1: the file is empty/],
    ['a missing column', 'tMs,slot,w,x,y\n0,chest,1,0,0', /Line 1: missing column z/],
    [
      'a truncated row',
      `${HEADER}\n0,chest,1,0,0,0\n20,chest,1,0`,
      /Line 3: expected 6 values, got 4/,
    ],
    ['an unknown slot', `${HEADER}\n0,head,1,0,0,0`, /Line 2: slot must be one of .* got "head"/],
    ['an empty cell', `${HEADER}\n0,chest,1,,0,0`, /Line 2: x must be a number/],
    [
      'decreasing timestamps',
      `${HEADER}\n9,chest,1,0,0,0\n5,chest,1,0,0,0`,
      /Line 3: tMs decreases/,
    ],
  ];

  for (const [inputName, text, expectedMessage] of INVALID_INPUTS) {
    test(`names the line of ${inputName}`, () => {
      assert.throws(() => parseRecording(text), expectedMessage);
    });
  }
});

describe('the replay command', () => {
  const leanRecording = createRecording((tMs) => (tMs >= 5000 && tMs < 8000 ? 30 : 0));

  test('--angles prints a row per second, with empty cells for unmeasured angles', (t) => {
    const { stdout } = runReplay(t, leanRecording, '--angles');
    const { data } = Papa.parse(stdout.trim(), { header: true, dynamicTyping: true });
    const rows = data
      .slice(0, 4)
      .map(({ tMs, chestTilt, leftKneeFlexion }) => [tMs, chestTilt, leftKneeFlexion]);
    assert.deepEqual(rows, [
      [3000, 0, null],
      [4000, 0, null],
      [5000, 30, null],
      [6000, 30, null],
    ]);
  });

  test('--pose prints cue times from the start of the hold', (t) => {
    const { cues } = JSON.parse(runReplay(t, leanRecording, '--pose', 'mountain').stdout);
    assert.deepEqual(
      cues.map(({ ruleId, atSec, correctedAtSec }) => ({ ruleId, atSec, correctedAtSec })),
      [{ ruleId: 'mountain.chestForwardLean', atSec: 3.5, correctedAtSec: 6 }],
    );
  });

  test('exits with status 1 when a sensor moves during calibration', (t) => {
    const { status, stderr } = runReplay(
      t,
      createRecording((tMs) => (tMs > 1500 ? 6 : 0)),
      '--angles',
    );
    assert.equal(status, 1);
    assert.match(stderr, /^Calibration failed: chest moved more than 5°/);
  });

  test('exits with status 1 when the file is missing', (t) => {
    const { status, stderr } = runReplay(t, null, '--angles');
    assert.equal(status, 1);
    assert.match(stderr, /no such file/);
  });
});
