import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Brings the tables up to date. Copies that start together take turns. */
export const migrate = (databaseUrl) =>
  runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  }).catch((cause) => {
    const reason = cause.message || cause.code;
    throw new Error(`The database at DATABASE_URL can’t be prepared: ${reason}`, { cause });
  });
