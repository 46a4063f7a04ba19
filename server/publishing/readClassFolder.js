import { readdir, readFile, stat } from 'node:fs/promises';
import { join, normalize } from 'node:path';
import { LIMITS } from '../../src/schema/limits.js';
import { inspectVideo } from './inspectVideo.js';
import { likelyMeant } from './mistakes.js';
import { plainWords } from './poseNames.js';
import { readClassFile } from './readClassFile.js';
import { formatVideoTime, roundTime } from './times.js';

const CLASS_FILE_KB = 100;

export const isSameName = (a, b) => a.localeCompare(b, 'en', { sensitivity: 'accent' }) === 0;

async function readClassText(folder, fileNames) {
  const found = fileNames.filter((name) => /^class\.ya?ml$/i.test(name));
  if (found.length !== 1) throw new Error(`Put one file named class.yaml in ${folder}.`);
  const path = join(folder, found[0]);
  if ((await stat(path)).size > CLASS_FILE_KB * 1024) {
    throw new Error(`Keep class.yaml under ${CLASS_FILE_KB} KB.`);
  }
  const bytes = await readFile(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error('Save class.yaml as plain text in the UTF-8 encoding.');
  }
}

async function findVideo(folder, fileNames, { values: { video }, blame }) {
  if (!video) return {};
  const wanted = normalize(video);
  const fileName = fileNames.includes(wanted)
    ? wanted
    : fileNames.find((name) => isSameName(name, wanted));
  if (!fileName) {
    const meant = likelyMeant(wanted, fileNames);
    const hint = meant ? ` Did you mean “${meant}”?` : '';
    blame('video', `There is no file “${video}” beside class.yaml.${hint}`);
    return {};
  }
  const path = join(folder, fileName);
  const { fault, durationSec } = await inspectVideo(path);
  if (fault)
    blame('video', `“${video}” ${fault}. Export it as mp4 with 8-bit H.264 and AAC sound.`);
  return { path, durationSec };
}

// A time that has a mistake of its own is undefined, and fails neither comparison.
function checkTimes(steps, videoSec) {
  let previousEndSec = 0;
  for (const [index, { values, blame }] of steps.entries()) {
    const endSec = roundTime(values.at + values.hold);
    if (values.at < previousEndSec) {
      const times = [values.at, previousEndSec].map(formatVideoTime);
      blame('at', `This hold starts at ${times[0]}, before step ${index} ends at ${times[1]}.`);
    }
    if (endSec > videoSec) {
      const times = [endSec, videoSec].map(formatVideoTime);
      const field = values.at < videoSec ? 'hold' : 'at';
      blame(field, `This hold ends at ${times[0]}, after the video ends at ${times[1]}.`);
    }
    previousEndSec = endSec;
  }
}

function chooseId({ values: { id, title }, blame }) {
  if (id !== '' || !title) return id;
  const fromTitle = plainWords(title).join('-').slice(0, LIMITS.idLength);
  if (!fromTitle)
    blame('id', 'This title needs an id in the letters a to z, such as morning-flow.');
  return fromTitle;
}

/** The class file, checked against its video, with the class's `id` and the `videoPath`. */
export async function readClassFolder(folder) {
  const fileNames = await readdir(folder).catch((cause) => {
    throw new Error(`${folder} isn’t a folder that can be opened.`, { cause });
  });
  const file = readClassFile(await readClassText(folder, fileNames));
  const video = await findVideo(folder, fileNames, file);
  checkTimes(file.steps, video.durationSec);
  return { ...file, id: chooseId(file), videoPath: video.path };
}
