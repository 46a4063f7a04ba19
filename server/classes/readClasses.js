import { poses } from '../../content/index.js';
import { classDurationSec } from '../../src/coach/schedule.js';
import { isPoseId, posesById } from './poseLibrary.js';

const PAGE_SIZE = 50;

// The catalogue and the caller's own classes. Should a teacher publish under an id that the caller
// already uses, the caller keeps seeing their own.
const VISIBLE = `
  SELECT position, id, title, description, owner_id AS "ownerId", teacher_name AS "teacherName",
    level, premium, video_key AS "videoKey", cover_pose_id AS "coverPoseId", steps,
    updated_at AS "updatedAt"
  FROM classes
  WHERE (owner_id = $1
    OR owner_id IS NULL AND id NOT IN (SELECT id FROM classes WHERE owner_id = $1))`;

const LIST_ORDER = '(owner_id IS NOT NULL)::int, position';

/** A cursor is a place in LIST_ORDER. */
export const CLASS_CURSOR = { pattern: /^[01]-\d{1,18}$/, start: '0-0' };
const cursorAt = ({ ownerId, position }) => `${ownerId ? 1 : 0}-${position}`;

function toClass({ position, ...stored }) {
  // A pose that has left the library costs its own steps, not the class or the list.
  const steps = stored.steps
    .filter(({ poseId }) => isPoseId(poseId))
    .map((step, order) => ({ ...step, order }));
  const coverPoseId = [stored.coverPoseId, steps[0]?.poseId, poses[0].id].find(isPoseId);
  return { ...stored, steps, coverPoseId, durationSec: classDurationSec(steps, posesById) };
}

export async function listClasses(db, userId, cursor) {
  const { rows } = await db.query(
    `${VISIBLE} AND (${LIST_ORDER}) > ($2, $3) ORDER BY ${LIST_ORDER} LIMIT $4`,
    [userId, ...cursor.split('-'), PAGE_SIZE + 1],
  );
  const page = rows.slice(0, PAGE_SIZE);
  return {
    classes: page.map(toClass),
    nextCursor: rows.length > PAGE_SIZE ? cursorAt(page.at(-1)) : null,
  };
}

export async function findClass(db, userId, id) {
  const { rows } = await db.query(`${VISIBLE} AND id = $2`, [userId, id]);
  return rows.map(toClass)[0];
}
