import { PUBLIC } from '../auth/authorise.js';

export default async function healthRoute(app, { db }) {
  app.get('/health', PUBLIC, async () => {
    await db.query('SELECT 1');
    return { status: 'ok' };
  });
}
