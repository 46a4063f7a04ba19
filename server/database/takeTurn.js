/** Makes transactions that name the same hash run one after another, on every copy of the server. */
export const takeTurn = (tx, hash) =>
  tx.query('SELECT pg_advisory_xact_lock($1)', [hash.readBigInt64BE()]);
