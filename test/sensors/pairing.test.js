import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Y, turnAbout } from '../../src/coach/rotation.js';
import { SLOTS } from '../../src/schema/slots.js';
import { openPairedSensors } from '../../src/services/sensors/pairedSensors.js';
import { startPairing } from '../../src/services/sensors/pairing.js';
import { startSensorRig } from '../support/sensorRig.js';

const placesIn = ({ store }) =>
  Object.fromEntries(store.getState().sensors.map(({ id, bodySlot }) => [bodySlot, id]));
const foundIds = (pairing) => pairing.nearby.getState().found.map(({ id }) => id);

async function openPairing(t, options) {
  let pairing;
  t.after(() => pairing.close());
  const rig = await startSensorRig(t, { paired: [], ...options });
  pairing = startPairing(rig);
  await rig.wait(5);
  return { rig, pairing };
}

test('lists both makes with signal and battery, and drops a device that only looks like one', async (t) => {
  const others = [{ id: 'speaker', make: 'lookalike' }];
  const { rig, pairing } = await openPairing(t, { others });
  const attempts = t.mock.method(rig.radio.createManager(), 'connectToDevice');
  await rig.wait(30);

  const { found } = pairing.nearby.getState();
  assert.deepEqual(
    found.map(({ make, battery, link }) => [make, battery, link]),
    [
      ['WitMotion', 90, 'live'],
      ['Movella DOT', 90, 'live'],
    ],
  );
  assert.ok(found.every(({ rssi }) => rssi < -40 && rssi > -80));
  assert.deepEqual([attempts.mock.callCount(), rig.radio.usage().overlaps], [0, 0]);
});

test('each wiggled sensor takes the slot that was asked for', async (t) => {
  const { rig, pairing } = await openPairing(t);
  for (const id of ['pelvis', 'chest']) {
    rig.radio.device(id).wiggle();
    await rig.wait(1.2);
  }
  assert.deepEqual(placesIn(rig.kit), { chest: 'pelvis', pelvis: 'chest' });
  assert.match(rig.spoken.join('|'), /^Wiggle.*chest\.\|Wiggle.*pelvis\.\|Paired[^|]*$/);
  assert.equal(pairing.store.getState().stage, 'wearing');
});

test('picking a sensor up, walking with it or shaking two together assigns nothing', async (t) => {
  const { rig, pairing } = await openPairing(t);
  rig.segments.chest = (tMs) => turnAbout(Y, tMs / 5);
  await rig.wait(2);
  assert.deepEqual(pairing.store.getState().movingIds, ['chest']);
  rig.segments.chest = (tMs) => turnAbout(Y, 25 * Math.sin((2 * Math.PI * tMs) / 1100));
  await rig.wait(10);
  rig.segments.chest = null;
  await rig.wait(2);
  rig.radio.device('chest').wiggle();
  rig.radio.device('pelvis').wiggle();
  await rig.wait(5);
  assert.deepEqual(placesIn(rig.kit), {});
});

test('a fourth sensor can be paired on a phone that takes three links', async (t) => {
  const worn = SLOTS.slice(0, 4);
  const { rig } = await openPairing(t, { worn, radio: { maxLinks: 3 } });
  for (const id of worn) {
    await rig.wait(8);
    rig.radio.device(id).wiggle();
  }
  await rig.wait(2);
  assert.deepEqual(Object.values(placesIn(rig.kit)), worn);
});

test('reopening the screen never meets the scan throttle, and still finds the sensors', async (t) => {
  const rig = await startSensorRig(t, { paired: ['chest'] });
  for (let visit = 0; visit < 12; visit += 1) {
    const glance = startPairing(rig);
    await rig.wait(1.5);
    glance.close();
  }
  const pairing = startPairing(rig);
  await rig.wait(10);
  assert.deepEqual(foundIds(pairing), ['chest', 'pelvis']);
  pairing.close();
  const { throttledScans, scans, connected } = rig.radio.usage();
  assert.deepEqual([throttledScans, scans, connected], [0, 0, ['chest']]);
});

test('says when location must be on to scan, and goes on once it is', async (t) => {
  const rig = await startSensorRig(t, { paired: [] });
  rig.radio.setLocationOn(false);
  const pairing = startPairing(rig);
  await rig.wait(20);
  assert.equal(pairing.nearby.getState().scanProblem, 'locationOff');
  rig.radio.setLocationOn(true);
  await rig.wait(8);
  assert.equal(pairing.nearby.getState().scanProblem, null);
  assert.deepEqual(foundIds(pairing), ['chest', 'pelvis']);
  pairing.close();
});

test('a slot holds one sensor, moving one clears its calibration, and all is remembered', async (t) => {
  const { kit, storage, sensorIn } = await startSensorRig(t, { worn: SLOTS.slice(0, 3) });
  await kit.noteCalibration({ chest: [0, 1, 0, 0], pelvis: [0, 1, 0, 0] });
  await Promise.all([
    kit.assign('chest', 'pelvis'),
    kit.assign('spare', 'leftThigh'),
    kit.rename('chest', '  Red strap '),
  ]);
  assert.deepEqual(placesIn(kit), { chest: 'pelvis', pelvis: 'chest', leftThigh: 'spare' });
  assert.equal(sensorIn('pelvis').nickname, 'Red strap');
  assert.equal(sensorIn('chest').calibratedAt, null);

  await kit.forget('spare');
  assert.deepEqual(placesIn(await openPairedSensors(storage)), {
    chest: 'pelvis',
    pelvis: 'chest',
  });
});

test('a pairing that cannot be stored is reported, and does not show as done', async (t) => {
  const { rig, pairing } = await openPairing(t, { paired: ['chest'] });
  const full = new Error('full');
  t.mock.method(rig.storage, 'write', () => Promise.reject(full));
  rig.radio.device('pelvis').wiggle();
  await rig.wait(2);
  assert.equal(pairing.store.getState().error, full);
  assert.deepEqual(placesIn(rig.kit), { chest: 'chest' });

  await rig.kit.noteCalibration({ chest: [0, 1, 0, 0] });
  assert.notEqual(rig.sensorIn('chest').calibratedAt, null);
});
