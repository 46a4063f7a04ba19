const EVERY_MS = 10 * 60 * 1000;

// Queries check expiry themselves. Sweeping only keeps these tables from holding what is of no use.
const EXPIRING_TABLES = [
  'email_codes',
  'sign_in_attempts',
  'familiar_networks',
  'social_visits',
  'social_tickets',
  'refresh_tokens',
  'sign_ins',
];

async function sweep(db) {
  for (const table of EXPIRING_TABLES) {
    await db.query(`DELETE FROM ${table} WHERE expires_at < now()`);
  }
}

/** Deletes expired rows when the server starts, and from time to time until it stops. */
export default async function sweeping(app, { db }) {
  const run = () => sweep(db).catch((err) => app.log.warn({ err }, 'sweep failed'));
  const timer = setInterval(run, EVERY_MS).unref();
  app.addHook('onReady', run);
  app.addHook('onClose', async () => clearInterval(timer));
}
