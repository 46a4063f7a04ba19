// Changes are numbered from a sequence, but need not commit in that order: a reader that saw
// change 8 while 7 was still being written would move its cursor past 7 for good. So writers share
// a lock on the account from before they draw a number until they commit, and a reader takes that
// lock alone for an instant to learn the number up to which everything has settled.
const ACCOUNT_LOCK = 'hashtextextended($1::uuid::text, 0)';
const WHILE_WRITING = `FROM pg_advisory_xact_lock_shared(${ACCOUNT_LOCK})`;

// A page ends early once it holds this much, so that very long sessions can't make it huge.
const PAGE_BYTES = 1024 * 1024;

/** Stores a session once. Gives 'created', 'known' or 'deleted'. */
export async function saveSession(db, userId, session) {
  const { rowCount } = await db.query({
    name: 'save session',
    text: `INSERT INTO sessions (user_id, id, body) SELECT $1, $2, $3 ${WHILE_WRITING}
           ON CONFLICT (user_id, id) DO NOTHING`,
    values: [userId, session.id, JSON.stringify(session)],
  });
  if (rowCount === 1) return 'created';
  const kept = await db.query(
    'SELECT FROM sessions WHERE user_id = $1 AND id = $2 AND body IS NOT NULL',
    [userId, session.id],
  );
  return kept.rowCount === 1 ? 'known' : 'deleted';
}

/** Leaves a tombstone even for an unknown id, whose upload may still be on its way. */
export const deleteSession = (db, userId, id) =>
  db.query(
    `INSERT INTO sessions (user_id, id) SELECT $1, $2 ${WHILE_WRITING}
     ON CONFLICT (user_id, id) DO UPDATE SET body = NULL, change = excluded.change
     WHERE sessions.body IS NOT NULL`,
    [userId, id],
  );

// The inner limit is a subquery to hide it from the planner, which then walks the index in order.
// Shown the number, it may guess that the account is small, and sort its whole history.
const PAGE = `
  WITH ahead AS (
    SELECT * FROM sessions WHERE user_id = $1 AND change > $2 AND change < $3
    ORDER BY change LIMIT (SELECT $4 + 1)
  ), measured AS (
    SELECT *, sum(bytes) OVER in_order - bytes AS bytes_before,
      lead(true, 1, false) OVER in_order AS "hasMore"
    FROM ahead WINDOW in_order AS (ORDER BY change)
  )
  SELECT id, change, body::text, "hasMore" FROM measured
  WHERE bytes_before < ${PAGE_BYTES} ORDER BY change LIMIT $4`;

/** The changes after `cursor`, as JSON text: sessions were checked on the way in, and go out unparsed. */
export async function listChanges(db, userId, { cursor, limit }) {
  const settled = await db.query(
    `SELECT nextval('session_changes') AS change FROM pg_advisory_xact_lock(${ACCOUNT_LOCK})`,
    [userId],
  );
  const { rows } = await db.query(PAGE, [userId, cursor, settled.rows[0].change, limit]);
  const sessions = rows.filter(({ body }) => body).map(({ body }) => body);
  const rest = JSON.stringify({
    deletedIds: rows.filter(({ body }) => !body).map(({ id }) => id),
    cursor: rows.at(-1)?.change ?? cursor,
    hasMore: rows.at(-1)?.hasMore ?? false,
  });
  return `{"sessions":[${sessions.join(',')}],${rest.slice(1)}`;
}
