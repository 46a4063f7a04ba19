import { accountDeleted, unauthorized } from './refusals.js';

/** Route options that opt out of authorisation. */
export const PUBLIC = { config: { public: true } };

/** Makes every route of `app` ask for an access token, and gives it `request.userId`. */
export function authoriseByDefault(app, { db, accessTokens }) {
  /** A public route that takes other proof too can call this itself, as `app.authorise`. */
  async function authorise(request) {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const claims = token && (await accessTokens.read(token));
    if (!claims) throw unauthorized();
    const { rows } = await db.query(
      'SELECT EXISTS (SELECT FROM sign_ins WHERE id = $2) AS live FROM users WHERE id = $1',
      [claims.userId, claims.signInId],
    );
    // Told even to an expired token, so that a phone that missed the deletion still clears itself.
    if (rows.length === 0) throw accountDeleted();
    if (!rows[0].live || claims.expiresAtMs <= Date.now()) throw unauthorized();
    request.userId = claims.userId;
  }

  app.decorateRequest('userId', null);
  app.decorate('authorise', authorise);
  app.addHook('onRequest', async (request) => {
    if (!request.is404 && !request.routeOptions.config.public) await authorise(request);
  });
}
