import pg from 'pg';
import { Refusal } from '../http/Refusal.js';

// The app gives up after 10 s, and should hear a 503 before that.
const TIMEOUTS = { connectionTimeoutMillis: 5000, query_timeout: 8000 };

// SQLSTATE classes: connection lost, out of resources, shutting down.
const OUTAGE = /^(08|53|57)/;

function refuseOutage(error) {
  if (error instanceof pg.DatabaseError && !OUTAGE.test(error.code)) throw error;
  throw new Refusal(503, 'unavailable', 'Plumbline is busy just now. Please try again shortly.', {
    retryAfterSec: 5,
    cause: error,
  });
}

const queriesOn = (connection) => ({
  query: (text, values) => connection.query(text, values).catch(refuseOutage),
});

/** A pool whose calls reject with a 503 while PostgreSQL is away, and work again once it is back. */
export function openDatabase(connectionString) {
  const pool = new pg.Pool({ connectionString, keepAlive: true, ...TIMEOUTS });
  // The pool replaces a broken connection, and any query on it rejects. Unheard, the same error
  // would also end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  /** Runs `work({ query })` as one transaction, which is undone if it throws. */
  async function transaction(work) {
    const client = await pool.connect().catch(refuseOutage);
    const tx = queriesOn(client);
    let isBroken = false;
    try {
      await tx.query('BEGIN');
      const result = await work(tx);
      await tx.query('COMMIT');
      return result;
    } catch (error) {
      // Closing a connection that has stopped answering undoes the work too, with no second wait.
      isBroken = error.code === 'unavailable';
      if (!isBroken) await tx.query('ROLLBACK').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  return { ...queriesOn(pool), transaction, close: () => pool.end() };
}
