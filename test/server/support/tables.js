import { setTimeout as sleep } from 'node:timers/promises';

/** Every row of every table in PostgreSQL's own list, as text: `{ users: ['(…)'], … }`. */
export async function dumpTables(db) {
  const tables = await db.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const dump = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await db.query(`SELECT whole::text FROM ${tablename} AS whole ORDER BY 1`);
    dump[tablename] = rows.map(({ whole }) => whole);
  }
  return dump;
}

/** Whether any table holds this text, plainly or as bytes. */
export async function isStored(db, text) {
  const everything = JSON.stringify(await dumpTables(db));
  return [text, Buffer.from(text).toString('hex')].some((form) => everything.includes(form));
}

/** Moves a table's times back, as if `interval` had passed. */
export function letTimePass(db, table, interval, columns = ['expires_at']) {
  const changes = columns.map((column) => `${column} = ${column} - $1::interval`);
  return db.query(`UPDATE ${table} SET ${changes}`, [interval]);
}

/** Waits until `request` is held up by a lock, or has been answered. */
export async function untilBlocked(db, request) {
  let isAnswered = false;
  request.finally(() => (isAnswered = true));
  const waiting = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  while (!isAnswered && (await db.query(waiting)).rowCount === 0) await sleep(5);
}
