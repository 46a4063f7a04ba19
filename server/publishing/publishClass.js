import { starterClasses } from '../../content/index.js';
import { upsertCatalogueClass } from '../classes/storeClass.js';
import { openDatabase } from '../database/database.js';
import { migrate } from '../database/migrate.js';
import { addVideo, removeVideo, videoKeyOf } from '../media/videoFiles.js';
import { mistakesError } from './mistakes.js';
import { isSameName, readClassFolder } from './readClassFolder.js';

function requireSetting(env, name) {
  if (!env[name]?.trim()) throw new Error(`Set ${name} to the value that the server uses.`);
  return env[name].trim();
}

/** Whose class already has this id, unless it is an earlier version of this one. */
function findClash({ id, values }, stored, allowTeacherChange) {
  if (starterClasses.some((starter) => starter.id === id)) return 'a starter class';
  if (!stored) return null;
  if (stored.ownerId) return 'a user’s own class';
  // Two titles can give one id, so only an id that was written down may change a title.
  const isSameClass = values.id || isSameName(stored.title, values.title);
  const isSameTeacher = isSameName(stored.teacherName, values.teacher);
  const isEarlierVersion = isSameClass && (isSameTeacher || allowTeacherChange);
  return isEarlierVersion ? null : `“${stored.title}” by ${stored.teacherName}`;
}

async function lockStoredClass(tx, id) {
  await tx.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [`publish ${id}`]);
  const { rows } = await tx.query(
    `SELECT owner_id AS "ownerId", title, teacher_name AS "teacherName", video_key AS "videoKey"
     FROM classes WHERE id = $1 ORDER BY owner_id NULLS FIRST LIMIT 1`,
    [id],
  );
  return rows[0];
}

async function toClass({ id, values, steps, videoPath }) {
  const { title, teacher, level, premium, description } = values;
  return {
    id,
    title,
    teacherName: teacher,
    level,
    premium,
    description,
    videoKey: await videoKeyOf(id, videoPath),
    steps: steps.map(({ values: { pose, hold, note, at } }) => ({
      poseId: pose,
      holdSec: hold,
      note,
      holdAtSec: at,
    })),
  };
}

/** Publishes or updates the class in `directory`, or rejects with every mistake and changes nothing. */
export async function publishClass(directory, env, { allowTeacherChange = false } = {}) {
  const databaseUrl = requireSetting(env, 'DATABASE_URL');
  const mediaDir = requireSetting(env, 'MEDIA_DIR');
  const file = await readClassFolder(directory);
  if (file.mistakes.length > 0) throw mistakesError(file.mistakes);
  const yogaClass = await toClass(file);

  await migrate(databaseUrl);
  const db = openDatabase(databaseUrl);
  const earlier = await db
    .transaction(async (tx) => {
      const stored = await lockStoredClass(tx, file.id);
      const clash = findClash(file, stored, allowTeacherChange);
      if (clash) {
        const message = `The id “${file.id}” belongs to ${clash}. Give this class another with “id:”.`;
        file.blame(file.values.id ? 'id' : 'title', message);
        throw mistakesError(file.mistakes);
      }
      await upsertCatalogueClass(tx, yogaClass);
      await addVideo(mediaDir, yogaClass.videoKey, file.videoPath);
      return stored;
    })
    .finally(db.close);

  if (earlier?.videoKey && earlier.videoKey !== yogaClass.videoKey) {
    // The class is published by now, and a file that no class names is never served.
    await removeVideo(mediaDir, earlier.videoKey).catch(() => {});
  }
  return { ...yogaClass, isNew: !earlier };
}
