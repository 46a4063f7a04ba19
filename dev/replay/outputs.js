// The two outputs of the replay command.
import { measureAngle } from '../../src/coach/angles.js';
import { createHold } from '../../src/coach/hold.js';
import { JOINT_ANGLES } from '../../src/schema/jointAngles.js';
import { TICK_MS } from '../../src/services/practice/lesson.js';

const ROW_INTERVAL_MS = 1000;

export function formatAnglesCsv({ startMs, endMs, getBody }) {
  const lines = [['tMs', ...JOINT_ANGLES].join(',')];
  const firstRowMs = Math.ceil(startMs / ROW_INTERVAL_MS) * ROW_INTERVAL_MS;
  for (let tMs = firstRowMs; tMs <= endMs; tMs += ROW_INTERVAL_MS) {
    const body = getBody(tMs);
    const cells = JOINT_ANGLES.map((name) => measureAngle(name, body)?.toFixed(1) ?? '');
    lines.push([tMs, ...cells].join(','));
  }
  return lines.join('\n');
}

/** The PoseResult of one hold from the end of calibration to the end of the recording. */
export function getPoseResult({ startMs, endMs, getBody }, pose, level) {
  const hold = createHold({ pose, level, holdSec: (endMs - startMs) / 1000 });
  const advanceTo = (tMs) => hold.advance((tMs - startMs) / 1000, getBody(tMs));
  for (let tMs = startMs; tMs < endMs; tMs += TICK_MS) advanceTo(tMs);
  advanceTo(endMs);
  return { sessionId: 'replay', ...hold.result(0) };
}
