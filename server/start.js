import { starterClasses } from '../content/index.js';
import { buildApp } from './app.js';
import { upsertCatalogueClass } from './classes/storeClass.js';
import { openDatabase } from './database/database.js';
import { migrate } from './database/migrate.js';
import { readSettings } from './settings.js';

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
    return { url, app, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
