import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SLOTS } from '../../src/schema/slots.js';
import { startSensorRig } from '../support/sensorRig.js';

test('connects one at a time in the order asked, through GATT 133 on a quarter of attempts', async (t) => {
  const rig = await startSensorRig(t, { worn: SLOTS, gatt133Share: 0.25, seed: 2 });
  const attempts = t.mock.method(rig.radio.createManager(), 'connectToDevice');
  const order = SLOTS.slice(2).reverse();
  rig.kit.acquire(order);
  await rig.wait(15);
  assert.ok(attempts.mock.callCount() > order.length);
  assert.deepEqual(rig.radio.usage().connected, order);
  assert.equal(rig.radio.usage().overlaps, 0);
  assert.equal(rig.linkOf('chest'), 'idle');
});

for (const step of ['connect', 'discover']) {
  test(`a sensor that hangs at ${step} holds up the others only briefly`, async (t) => {
    const rig = await startSensorRig(t);
    rig.radio.device('chest').hangAt(step);
    rig.kit.acquire();
    await rig.wait(9.5);
    assert.deepEqual([rig.linkOf('chest'), rig.linkOf('pelvis')], ['unreachable', 'live']);
    rig.radio.device('chest').hangAt(null);
    await rig.wait(5);
    assert.equal(rig.linkOf('chest'), 'live');
  });
}

test('a sensor switched off is lost at once, retried ever less often, and comes back', async (t) => {
  const rig = await startSensorRig(t);
  rig.kit.acquire();
  await rig.wait(3);
  const attempts = t.mock.method(rig.radio.createManager(), 'connectToDevice');
  rig.radio.device('chest').switchOff();
  assert.equal(rig.linkOf('chest'), 'lost');
  await rig.wait(30);
  const early = attempts.mock.callCount();
  await rig.wait(60);
  assert.ok((attempts.mock.callCount() - early) / 2 < early);
  assert.deepEqual([rig.linkOf('chest'), rig.linkOf('pelvis')], ['lost', 'live']);

  rig.restarts.length = 0;
  rig.radio.device('chest').switchOn();
  await rig.wait(8);
  assert.deepEqual([rig.linkOf('chest'), rig.restarts], ['live', ['chest']]);
});

test('sensors left off do not keep a dropped one waiting', async (t) => {
  const rig = await startSensorRig(t, { worn: SLOTS.slice(0, 6) });
  SLOTS.slice(2, 6).forEach((slot) => rig.radio.device(slot).switchOff());
  rig.kit.acquire();
  await rig.wait(100);
  rig.radio.device('chest').setInRange(false);
  await rig.wait(1);
  rig.radio.device('chest').setInRange(true);
  await rig.wait(3);
  assert.equal(rig.linkOf('chest'), 'live');
});

for (const maxLinks of [7, 3]) {
  test(`a phone that takes ${maxLinks} links keeps them for the most useful sensors`, async (t) => {
    const worn = SLOTS.slice(0, maxLinks + 2);
    const rig = await startSensorRig(t, { worn, radio: { maxLinks, rateHz: 4 } });
    rig.kit.acquire();
    await rig.wait(40);
    assert.deepEqual(rig.liveSlots(), worn.slice(0, maxLinks));
    assert.equal(rig.linkOf(worn.at(-1)), 'unreachable');
    assert.equal(rig.sensorIn(worn.at(-1)).cause, 'phoneFull');

    rig.radio.device('chest').switchOff();
    await rig.wait(40);
    assert.equal(rig.liveSlots().length, maxLinks);
    rig.restarts.length = 0;
    rig.radio.device('chest').switchOn();
    await rig.wait(45);
    assert.deepEqual(rig.liveSlots(), worn.slice(0, maxLinks));
    assert.deepEqual(rig.restarts, ['chest']);
    assert.equal(rig.radio.usage().throttledScans, 0);
  });
}

test('a sensor that is simply off takes no link from a less useful one', async (t) => {
  const rig = await startSensorRig(t, { worn: SLOTS.slice(0, 5), radio: { rateHz: 4 } });
  rig.radio.device('chest').switchOff();
  rig.kit.acquire();
  await rig.wait(90);
  assert.deepEqual(rig.restarts, SLOTS.slice(1, 5));
  assert.equal(rig.sensorIn('chest').cause, 'notFound');
});

test('scans for a sensor whose ID the phone has forgotten', async (t) => {
  const rig = await startSensorRig(t, { radio: { mustScanFirst: true } });
  rig.kit.acquire();
  await rig.wait(9);
  assert.deepEqual(rig.liveSlots(), ['chest', 'pelvis']);
  assert.equal(rig.radio.usage().scans, 0);
});

test('every link comes back after Bluetooth is switched off and on', async (t) => {
  const rig = await startSensorRig(t);
  rig.kit.acquire();
  await rig.wait(3);
  rig.radio.setState('PoweredOff');
  await rig.wait(60);
  assert.deepEqual([rig.kit.store.getState().radio, rig.linkOf('pelvis')], ['off', 'lost']);
  rig.radio.setState('PoweredOn');
  await rig.wait(2);
  assert.deepEqual(rig.liveSlots(), ['chest', 'pelvis']);
});

test('a 30 s timer stall causes no reconnection', async (t) => {
  const rig = await startSensorRig(t);
  rig.kit.acquire();
  await rig.wait(3);
  const state = rig.kit.store.getState();
  rig.clock.jump(30_000);
  await rig.wait(3);
  assert.equal(rig.kit.store.getState(), state);
  assert.deepEqual(rig.restarts, ['chest', 'pelvis']);
});

test('asks for permission only when sensors are wanted, and again on request', async (t) => {
  const rig = await startSensorRig(t);
  const radio = () => rig.kit.store.getState().radio;
  rig.allowed = false;
  await rig.wait(5);
  assert.equal(rig.asked, 0);
  rig.kit.acquire();
  await rig.wait(30);
  assert.deepEqual([rig.asked, radio(), rig.linkOf('chest')], [1, 'denied', 'idle']);

  rig.allowed = true;
  rig.kit.retry();
  await rig.wait(3);
  assert.deepEqual([radio(), rig.linkOf('chest')], ['ready', 'live']);
  rig.radio.setState('Unauthorized');
  assert.equal(radio(), 'denied');
  rig.radio.setState('Unsupported');
  assert.equal(radio(), 'unsupported');
});

test('keeps the links between two screens, and lets everything go soon after the last', async (t) => {
  const rig = await startSensorRig(t);
  const releaseFirst = rig.kit.acquire();
  await rig.wait(3);
  releaseFirst();
  await rig.wait(15);
  const releaseSecond = rig.kit.acquire();
  releaseFirst();
  await rig.wait(30);
  assert.deepEqual(rig.liveSlots(), ['chest', 'pelvis']);
  assert.deepEqual(rig.restarts, ['chest', 'pelvis']);

  releaseSecond();
  await rig.wait(21);
  assert.equal(rig.linkOf('chest'), 'idle');
  rig.assertIdle();
});

test('leaves nothing behind, at whatever moment of connecting it is released', async (t) => {
  const rig = await startSensorRig(t, { gatt133Share: 0.25, radio: { rateHz: 2 } });
  for (let seconds = 0; seconds < 2; seconds += 0.07) {
    const release = rig.kit.acquire();
    await rig.wait(seconds);
    release();
    await rig.wait(21);
    rig.assertIdle();
  }
});

test('links close in the background and reconnect in the foreground', async (t) => {
  const rig = await startSensorRig(t);
  rig.kit.acquire();
  await rig.wait(3);
  rig.kit.setSuspended(true);
  assert.deepEqual(rig.radio.usage().connected, []);
  rig.kit.setSuspended(false);
  await rig.wait(3);
  assert.deepEqual(rig.liveSlots(), ['chest', 'pelvis']);
});
