// Gives the demo account some weeks of improving practice, through the server's own API.
import { randomUUID } from 'node:crypto';
import { set, subDays } from 'date-fns';
import { poses, starterClasses } from '../content/index.js';
import { openDatabase } from '../server/database/database.js';
import { SLOTS } from '../src/schema/slots.js';
import { DEMO_EMAIL } from './demoLogin.js';
import { createRandom } from './simulation/random.js';
import { simulateSession } from './simulation/simulatedSession.js';

const DAYS_AGO = [40, 38, 35, 32, 29, 27, 24, 21, 19, 16, 13, 11, 8, 6, 4, 3, 1];
const WITHOUT_SENSORS = [32, 4];

// Queries the database, because signing in at every start would reach the sign-in rate limit.
async function isSeeded(databaseUrl) {
  const db = openDatabase(databaseUrl);
  const { rowCount } = await db
    .query("SELECT FROM users WHERE email = $1 AND display_name <> ''", [DEMO_EMAIL])
    .finally(db.close);
  return rowCount > 0;
}

export async function seedDemoAccount(caller, databaseUrl) {
  if (await isSeeded(databaseUrl)) return;
  const { request } = await caller.signIn(DEMO_EMAIL);

  const posesById = Object.fromEntries(poses.map((pose) => [pose.id, pose]));
  const freeClasses = starterClasses.filter(({ premium }) => !premium);
  const random = createRandom(1);
  for (const [index, daysAgo] of DAYS_AGO.entries()) {
    const skill = index / DAYS_AGO.length;
    const { status, body } = await request('POST', '/sessions', {
      id: randomUUID(),
      startedAt: set(subDays(new Date(), daysAgo), {
        hours: random.pick([7, 18]),
        minutes: Math.floor(random.between(0, 60)),
      }).toISOString(),
      ...simulateSession({
        yogaClass: freeClasses[index % freeClasses.length],
        posesById,
        slots: WITHOUT_SENSORS.includes(daysAgo) ? [] : SLOTS.slice(0, 2),
        manner: { errs: 1 - 0.5 * skill, listens: 0.8 * skill ** 2 },
        random,
      }),
    });
    if (status !== 201) throw new Error(`The demo history was refused: ${body.error.message}`);
  }
  await request('PATCH', '/profile', { displayName: 'Demo' });
}
