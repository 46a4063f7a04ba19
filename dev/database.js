import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEVELOPMENT_DATABASE = 'plumbline_dev';
const NO_SUCH_DATABASE = '3D000';

const role = process.env.PGUSER ?? userInfo().username;
const user = encodeURIComponent(role);

// PGPORT and PGPASSWORD fill in what these leave out.
const LOCAL_SERVERS = [
  // Homebrew and Postgres.app trust local connections.
  `postgres://${user}@127.0.0.1/postgres`,
  // Debian, Ubuntu, Fedora and Arch know the user through their socket.
  `postgres://${user}@localhost/postgres?host=/var/run/postgresql`,
  // The Docker image and the graphical installers have only this role.
  'postgres://postgres@127.0.0.1/postgres',
];

const ADVICE = `Start PostgreSQL and give yourself a role that may create databases:
  macOS:  brew services start postgresql   (or open Postgres.app)
  Linux:  sudo service postgresql start && sudo -u postgres createuser --createdb ${role}
Or name a server: DATABASE_URL=postgres://user:password@host:5432/plumbline`;

function withAdvice(what, errors) {
  const reasons = new Set(errors.map((error) => `  ${error.message || error.code}`));
  return new Error([`${what}:`, ...reasons, '', ADVICE].join('\n'));
}

const withDatabase = (url, name) => Object.assign(new URL(url), { pathname: name }).href;

async function run(url, statement) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** The address of a database that exists, from which others can be created. */
async function findServer() {
  const given = process.env.DATABASE_URL;
  const errors = [];
  for (const url of given ? [given, withDatabase(given, 'postgres')] : LOCAL_SERVERS) {
    try {
      await run(url, 'SELECT 1');
      return url;
    } catch (error) {
      errors.push(error);
    }
  }
  throw withAdvice('PostgreSQL can’t be reached', errors);
}

const createDatabase = (serverUrl, name) =>
  run(
    serverUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
  ).catch((error) => {
    throw withAdvice(`The database ${name} can’t be created`, [error]);
  });

/** The address in DATABASE_URL, or of a local database. It is created if it is missing. */
export async function ensureDatabase() {
  const serverUrl = await findServer();
  const url = process.env.DATABASE_URL || withDatabase(serverUrl, DEVELOPMENT_DATABASE);
  await run(url, 'SELECT 1').catch((error) => {
    if (error.code !== NO_SUCH_DATABASE) throw withAdvice('The database can’t be opened', [error]);
    return createDatabase(serverUrl, decodeURIComponent(new URL(url).pathname.slice(1)));
  });
  return url;
}

/** An empty database on the same server, for one test or benchmark. */
export async function createScratchDatabase() {
  const serverUrl = await findServer();
  const name = `plumbline_scratch_${randomBytes(6).toString('hex')}`;
  await createDatabase(serverUrl, name);
  return {
    url: withDatabase(serverUrl, name),
    drop: () => run(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
