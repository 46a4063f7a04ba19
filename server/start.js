import { starterClasses } from '../content/index.js';
import { buildApp } from './app.js';
import { upsertCatalogueClass } from './classes/storeClass.js';
import { openDatabase } from './database/database.js';
import { migrate } from './database/migrate.js';
import { readSettings } from './settings.js';

const STOP_GRACE_MS = 8000;

/** Lets requests in flight finish, but doesn't wait for a whole video. */
async function stop(app) {
  // Connections that are busy now would otherwise be kept alive once answered.
  app.server.keepAliveTimeout = 1;
  const timer = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
  await app.close();
  clearTimeout(timer);
}

/** Checks the settings in `env`, migrates, loads the starter classes and listens. */
export async function startServer(env) {
  const settings = readSettings(env);
  await migrate(settings.databaseUrl);
  const db = openDatabase(settings.databaseUrl);
  const app = await buildApp({ db, settings });
  app.addHook('onClose', db.close);
  try {
    for (const yogaClass of starterClasses) await upsertCatalogueClass(db, yogaClass);
    const url = await app.listen({ host: settings.host, port: settings.port });
    return { url, app, close: () => stop(app) };
  } catch (error) {
    await app.close();
    throw error;
  }
}
