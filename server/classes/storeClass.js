const CONTENT = [
  'title',
  'description',
  'teacher_name',
  'level',
  'premium',
  'video_key',
  'cover_pose_id',
  'steps',
];
const contentOf = (table) => CONTENT.map((column) => `${table}.${column}`);

/** Adds a class or replaces it in its place. `updatedAt` moves only if something changed. */
export function storeClass(db, ownerId, yogaClass) {
  const { id, title, description = '', teacherName, level, premium = false, videoKey } = yogaClass;
  const steps = yogaClass.steps.map(({ poseId, holdSec, note = '', holdAtSec }, order) => ({
    order,
    poseId,
    holdSec,
    note,
    holdAtSec,
  }));
  // Classes tend to open and close alike, so the middle tells them apart best.
  const coverPoseId = yogaClass.coverPoseId ?? steps[Math.floor((steps.length - 1) / 2)].poseId;
  return db.query(
    `INSERT INTO classes (owner_id, id, ${CONTENT})
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT ${ownerId ? '(owner_id, id)' : '(id) WHERE owner_id IS NULL'}
     DO UPDATE SET (${CONTENT}, updated_at) = (${contentOf('excluded')}, now())
     WHERE (${contentOf('classes')}) IS DISTINCT FROM (${contentOf('excluded')})`,
    [
      ownerId,
      id,
      title,
      description,
      teacherName,
      level,
      premium,
      videoKey,
      coverPoseId,
      JSON.stringify(steps),
    ],
  );
}

export const upsertCatalogueClass = (db, yogaClass) => storeClass(db, null, yogaClass);
