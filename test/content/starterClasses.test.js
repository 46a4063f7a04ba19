import assert from 'node:assert/strict';
import { test } from 'node:test';
import { poses, starterClasses } from '../../content/index.js';
import { classDurationSec, scheduleClass } from '../../src/coach/schedule.js';
import { classDraftSchema } from '../../src/schema/yogaClass.js';

const posesById = Object.fromEntries(poses.map((pose) => [pose.id, pose]));
const minutesOf = ({ steps }) => Math.round(classDurationSec(steps, posesById) / 60);

test('there are at least eight classes, and the four or more for beginners are the free ones', () => {
  assert.ok(new Set(starterClasses.map(({ id }) => id)).size >= 8);
  assert.ok(starterClasses.filter(({ premium }) => !premium).length >= 4);
  for (const { id, level, premium } of starterClasses)
    assert.equal(premium, level !== 'beginner', id);
});

test('the first class lasts five minutes and is coaching within 12 s', () => {
  const [first] = starterClasses;
  const [opening] = scheduleClass(first.steps, posesById);
  assert.deepEqual(
    [first.id, first.premium, minutesOf(first), opening.pose.id],
    ['first-steps', false, 5, 'mountain'],
  );
  assert.ok(opening.holdStartSec <= 12);
});

test('every pose is taught in some class', () => {
  const taught = new Set(starterClasses.flatMap(({ steps }) => steps.map(({ poseId }) => poseId)));
  assert.deepEqual(taught, new Set(Object.keys(posesById)));
});

for (const yogaClass of starterClasses) {
  test(`${yogaClass.title} is a sound class: gentle start, even sides, quiet end`, () => {
    const { steps } = classDraftSchema.parse(yogaClass);
    const holdsOn = (side) =>
      steps
        .filter(({ poseId }) => posesById[poseId].side === side)
        .map(({ poseId, holdSec }) => [posesById[poseId].family, holdSec]);

    assert.ok(minutesOf(yogaClass) >= 5 && minutesOf(yogaClass) <= 30);
    assert.ok(steps.some(({ poseId }) => poseId === yogaClass.coverPoseId));
    assert.deepEqual(holdsOn('right'), holdsOn('left'));
    assert.match(steps[0].poseId, /mountain|easy-seat|child|rest/);
    assert.match(steps.at(-1).poseId, /corpse|easy-seat/);
  });
}
