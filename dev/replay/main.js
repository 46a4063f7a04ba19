// npm run replay: runs a recording through the coach. See docs/body-tracking.md.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { poses } from '../../content/index.js';
import { FEEDBACK_LEVELS } from '../../src/schema/user.js';
import { Problem } from '../../src/utils/Problem.js';
import { formatAnglesCsv, getPoseResult } from './outputs.js';
import { parseRecording } from './recording.js';
import { startReplay } from './replay.js';

const USAGE = `Usage: npm run -s replay -- FILE --angles
       npm run -s replay -- FILE --pose ID [--level ${FEEDBACK_LEVELS.join('|')}]`;

const createUsageError = (cause) => new Problem('usage', `${cause}\n${USAGE}`);

function findPose(poseId) {
  const pose = poses.find(({ id }) => id === poseId.trim().toLowerCase());
  if (!pose) {
    const poseIds = poses.map(({ id }) => id).join(', ');
    throw createUsageError(`Unknown --pose "${poseId}". Expected one of: ${poseIds}.`);
  }
  return pose;
}

function parseArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      angles: { type: 'boolean', default: false },
      pose: { type: 'string' },
      level: { type: 'string', default: 'standard' },
    },
  });
  const level = values.level.trim().toLowerCase();
  if (positionals.length !== 1) {
    throw createUsageError(`Expected 1 FILE argument, got ${positionals.length}.`);
  }
  if (values.angles === Boolean(values.pose)) {
    throw createUsageError('Expected exactly one of --angles and --pose.');
  }
  if (!FEEDBACK_LEVELS.includes(level))
    throw createUsageError(`Unknown --level "${values.level}".`);
  return { filePath: positionals[0], pose: values.pose ? findPose(values.pose) : null, level };
}

try {
  const { filePath, pose, level } = parseArguments();
  const replay = startReplay(parseRecording(readFileSync(filePath, 'utf8')));
  console.log(
    pose ? JSON.stringify(getPoseResult(replay, pose, level), null, 2) : formatAnglesCsv(replay),
  );
  for (const slot of replay.getRejectedSlots()) {
    console.error(
      `Sensor ${slot} was rejected as misplaced or slipped. Its angles are unmeasured from then on.`,
    );
  }
} catch (error) {
  // Problems and Node's argument and file errors have a code. Any other error is a bug.
  if (!error.code) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
