import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { Y, Z, compose, degreesApart, toWxyz, turnAbout } from '../../src/coach/rotation.js';
import { MAKES, startSensorRig } from '../support/sensorRig.js';

async function startStreaming(t, options) {
  const rig = await startSensorRig(t, { worn: ['chest'], ...options });
  rig.kit.acquire();
  await rig.wait(3);
  rig.restarts.length = 0;
  return Object.assign(rig, { chest: rig.radio.device('chest') });
}

const ON_EDGE = [0.5, 0.5, 0.5, 0.5];

for (const make of MAKES) {
  describe(make, () => {
    test('streams its orientation at 20 Hz without touching the store', async (t) => {
      const rig = await startStreaming(t, { make });
      rig.readings.chest = () => ON_EDGE;
      const state = rig.kit.store.getState();
      const samples = await rig.listen('chest', 30);
      assert.ok(samples.length > 590 && samples.length <= 600);
      assert.ok(samples.every(({ wxyz }) => degreesApart(wxyz, ON_EDGE) < 0.2));
      assert.equal(rig.kit.store.getState(), state);
    });

    for (const fault of ['bursts', 'split', 'short', 'stray']) {
      test(`stays live and true through ${fault} packets`, async (t) => {
        const rig = await startStreaming(t, { make });
        const state = rig.kit.store.getState();
        rig.readings.chest = () => ON_EDGE;
        rig.chest.setFault(fault);
        const samples = await rig.listen('chest', 60);
        assert.ok(samples.length > (fault === 'short' ? 780 : 1180));
        assert.ok(samples.every(({ wxyz }) => degreesApart(wxyz, ON_EDGE) < 0.2));
        assert.equal(rig.kit.store.getState(), state);
        assert.deepEqual(rig.restarts, []);
      });
    }

    for (const fault of ['silent', 'zeros', 'frozen', 'repeating']) {
      test(`a ${fault} stream stops at once, and is lost after 1 s`, async (t) => {
        const rig = await startStreaming(t, { make });
        rig.segments.chest = (tMs) => turnAbout(Y, tMs / 100);
        rig.chest.setFault(fault);
        assert.ok((await rig.listen('chest', 0.9)).length <= 1);
        assert.equal(rig.linkOf('chest'), 'live');
        assert.deepEqual(await rig.listen('chest', 0.3), []);
        assert.equal(rig.linkOf('chest'), 'lost');

        rig.chest.setFault('none');
        await rig.wait(0.2);
        assert.equal(rig.linkOf('chest'), 'live');
      });
    }

    test('a new heading after a freeze is announced before its first sample', async (t) => {
      const rig = await startStreaming(t, { make });
      rig.chest.setFault('frozen');
      await rig.wait(0.7);
      const restartsSeen = [];
      rig.kit.onSample(() => restartsSeen.push(rig.restarts.length));
      rig.chest.thaw();
      await rig.wait(1);
      assert.deepEqual(new Set(restartsSeen), new Set([1]));
    });

    test('a gap in the radio keeps the heading, and a long one reconnects', async (t) => {
      const rig = await startStreaming(t, { make });
      for (const [seconds, restarts] of [
        [2, []],
        [8, ['chest']],
      ]) {
        rig.chest.setFault('silent');
        await rig.wait(seconds);
        rig.chest.setFault('none');
        await rig.wait(3);
        assert.deepEqual([rig.linkOf('chest'), rig.restarts], ['live', restarts]);
      }
    });

    test('warns once below 15% battery, 0% included, and again in the next class', async (t) => {
      const rig = await startStreaming(t, { make });
      assert.equal(rig.sensorIn('chest').lastBattery, 90);
      const warnings = [];
      rig.kit.onLowBattery(({ slot, percent }) => warnings.push(`${slot} ${percent}`));
      for (const percent of [15, 10, 15, 0]) {
        rig.chest.setBattery(percent);
        await rig.wait(1);
        assert.equal(rig.sensorIn('chest').lastBattery, percent);
      }
      rig.kit.acquire();
      await rig.wait(1);
      assert.deepEqual(warnings, ['chest 10', 'chest 0']);
    });
  });
}

describe('a WitMotion whose angles do not change', () => {
  async function startResting(t) {
    const rig = await startStreaming(t, { make: 'witmotion', device: { jitterDeg: 0 } });
    rig.readings.chest = () => ON_EDGE;
    await rig.wait(1);
    return rig;
  }

  /** Turns it by 20°, then leaves it still. */
  function turn(rig, axis, degPerSec) {
    const startMs = performance.now();
    const turnAt = (tMs) => turnAbout(axis, Math.min(20, (degPerSec * (tMs - startMs)) / 1000));
    rig.readings.chest = (tMs) => toWxyz(compose(turnAt(tMs), ON_EDGE));
  }

  test('stays live for as long as it is really still', async (t) => {
    const rig = await startResting(t);
    const state = rig.kit.store.getState();
    const samples = await rig.listen('chest', 120);
    assert.equal(new Set(samples.map(({ wxyz }) => wxyz.join())).size, 1);
    turn(rig, Y, 60);
    await rig.wait(2);
    assert.equal(rig.kit.store.getState(), state);
    assert.deepEqual(rig.restarts, []);
  });

  test('stays lost after a turn that only its gyroscope felt', async (t) => {
    const rig = await startResting(t);
    rig.chest.setFault('frozen');
    turn(rig, Z, 30);
    await rig.wait(0.1);
    assert.equal((await rig.listen('chest', 30)).length, 0);
  });

  test('is lost after a tilt too slow for its gyroscope', async (t) => {
    const rig = await startResting(t);
    rig.chest.setFault('frozen');
    turn(rig, Y, 2);
    await rig.wait(4);
    assert.equal(rig.linkOf('chest'), 'lost');
  });
});

test('a WitMotion is told to leave its compass out, again after it restarts', async (t) => {
  const rig = await startStreaming(t, { make: 'witmotion' });
  assert.equal(rig.chest.settings().usesCompass, false);
  rig.chest.switchOff();
  rig.chest.switchOn();
  assert.equal(rig.chest.settings().usesCompass, true);
  await rig.wait(3);
  assert.equal(rig.chest.settings().usesCompass, false);
});
