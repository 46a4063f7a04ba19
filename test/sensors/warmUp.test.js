import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Y, turnAbout } from '../../src/coach/rotation.js';
import { SLOTS } from '../../src/schema/slots.js';
import { startWarmUp } from '../../src/services/sensors/warmUp.js';
import { startSensorRig } from '../support/sensorRig.js';

function begin(rig, slots) {
  rig.kit.acquire(slots);
  const warmUp = startWarmUp({ ...rig, slots });
  const run = { ...warmUp, state: warmUp.store.getState, result: undefined };
  warmUp.outcome.then((result) => (run.result = result));
  run.calibrated = () => Object.keys(run.result?.standing ?? {});
  run.until = async (phase) => {
    for (let tenths = 0; run.state().phase !== phase; tenths += 1) {
      assert.ok(tenths < 1200, `never reached ${phase}`);
      await rig.wait(0.1);
    }
  };
  return run;
}

test('connects, instructs and calibrates a swaying body with no tap', async (t) => {
  const rig = await startSensorRig(t);
  rig.segments.chest = (tMs) => turnAbout(Y, 1.5 * Math.sin(tMs / 500));
  const run = begin(rig);
  await rig.wait(11);

  assert.deepEqual(run.calibrated(), ['chest', 'pelvis']);
  assert.match(rig.spoken.join('|'), /^Stand tall[^|]*\|Hold still.\|Calibrated.$/);
  assert.deepEqual(rig.felt, ['success']);
  assert.match(rig.sensorIn('pelvis').calibratedAt, /^2027-01-07T09:00:/);
  assert.deepEqual(rig.sensorIn('chest').calibrationQuat, run.result.standing.chest);
});

test('with nothing paired it ends at once, and asks for no permission', async (t) => {
  const rig = await startSensorRig(t, { paired: [] });
  assert.deepEqual(await begin(rig).outcome, { standing: {} });
  assert.deepEqual([rig.asked, rig.spoken], [0, []]);
});

test('measures only once the instruction has been heard and the body has settled', async (t) => {
  const rig = await startSensorRig(t);
  rig.voice.narrate = () => new Promise((resolve) => setTimeout(resolve, 6000));
  rig.segments.chest = (tMs) => turnAbout(Y, Math.min(40, Math.max(0, (11_000 - tMs) / 100)));
  const run = begin(rig);

  await run.until('measuring');
  assert.ok(performance.now() > 11_000);
  await rig.wait(10);
  assert.deepEqual(rig.felt, ['success']);
});

test('movement fails it by name, and it tries again by itself', async (t) => {
  const rig = await startSensorRig(t);
  const run = begin(rig);
  await run.until('measuring');
  await rig.wait(1);
  rig.segments.pelvis = () => turnAbout(Y, 7);
  await rig.wait(0.5);

  assert.match(rig.spoken.slice(-2).join(' '), /^Your pelvis sensor moved\. .* Stand tall/);
  await run.until('done');
  assert.deepEqual(rig.felt, ['warning', 'success']);
});

test('a sensor that goes quiet fails it, and is waited for', async (t) => {
  const rig = await startSensorRig(t);
  const run = begin(rig);
  await run.until('measuring');
  rig.radio.device('chest').switchOff();
  await rig.wait(3);
  assert.deepEqual(run.state().failure, { status: 'failed', reason: 'silent', slot: 'chest' });
  assert.match(rig.spoken.at(-1), /^Your chest sensor went quiet/);

  rig.radio.device('chest').switchOn();
  await run.until('done');
  assert.deepEqual(run.calibrated(), ['chest', 'pelvis']);
});

test('a sensor left on the table fails it five times, then it waits for a choice', async (t) => {
  const rig = await startSensorRig(t);
  rig.readings.chest = () => [1, 0, 0, 0];
  const run = begin(rig);
  await run.until('stopped');
  await rig.wait(30);
  assert.equal(rig.spoken.filter((text) => /chest sensor is lying flat/.test(text)).length, 5);

  run.leaveOut('chest');
  await run.until('done');
  assert.deepEqual(run.calibrated(), ['pelvis']);
  assert.equal(rig.sensorIn('chest').calibratedAt, null);
});

test('after 10 s it offers to go on without a sensor that is off', async (t) => {
  const rig = await startSensorRig(t);
  rig.radio.device('chest').switchOff();
  const run = begin(rig);
  await rig.wait(9.8);
  assert.equal(run.state().offering, false);
  await rig.wait(0.4);
  assert.equal(run.state().offering, true);
  assert.match(rig.spoken.at(-1), /can’t reach your chest sensor/);

  run.goOnWithConnected();
  await run.until('done');
  assert.deepEqual(run.calibrated(), ['pelvis']);
});

test('left unanswered, it goes on with the others but never with none', async (t) => {
  const rig = await startSensorRig(t);
  rig.radio.device('chest').switchOff();
  const alone = begin(rig, ['chest']);
  const both = begin(rig);
  await rig.wait(60);
  assert.deepEqual(both.calibrated(), ['pelvis']);
  assert.equal(alone.result, undefined);

  alone.goOnWithoutSensors();
  assert.deepEqual(await alone.outcome, { standing: {} });
});

test('ten sensors that are slow to connect are all waited for', async (t) => {
  const rig = await startSensorRig(t, { worn: SLOTS, gatt133Share: 0.25 });
  const run = begin(rig);
  await run.until('done');
  assert.deepEqual(run.calibrated(), SLOTS);
});

test('says when Bluetooth is off, and carries on once it is on', async (t) => {
  const rig = await startSensorRig(t);
  rig.radio.setState('PoweredOff');
  const run = begin(rig);
  await rig.wait(40);
  assert.match(rig.spoken.join('|'), /^I can’t use Bluetooth[^|]*$/);

  rig.radio.setState('PoweredOn');
  await run.until('done');
  assert.deepEqual(run.calibrated(), ['chest', 'pelvis']);
});

test('cancelling gives null, and nothing more is said or stored', async (t) => {
  const rig = await startSensorRig(t);
  const run = begin(rig);
  await run.until('measuring');
  run.cancel();
  await rig.wait(10);
  assert.equal(run.result, null);
  assert.equal(rig.spoken.at(-1), 'Hold still.');
  assert.equal(rig.sensorIn('chest').calibratedAt, null);
});
