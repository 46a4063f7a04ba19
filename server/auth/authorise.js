import DataLoader from 'dataloader';
import { accountDeleted, unauthorized } from './refusals.js';

/** Route options that opt out of authorisation. */
export const PUBLIC = { config: { public: true } };

/** For each token's claims, whether its account and its sign-in still exist. */
async function lookUp(db, claims) {
  const { rows } = await db.query({
    name: 'look up sign-ins',
    text: `SELECT (SELECT true FROM users WHERE id = claimed.user_id) AS "hasAccount",
             (SELECT true FROM sign_ins WHERE id = claimed.sign_in_id) AS "isSignedIn"
           FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS claimed (user_id, sign_in_id, place)
           ORDER BY place`,
    values: [claims.map(({ userId }) => userId), claims.map(({ signInId }) => signInId)],
  });
  return rows;
}

/** Makes every route of `app` ask for an access token, and gives it `request.userId`. */
export function authoriseByDefault(app, { db, accessTokens }) {
  // Requests that arrive together share a query. No answer is kept, so a sign-out or a deletion
  // holds on every copy of the server at once.
  const standings = new DataLoader((claims) => lookUp(db, claims), {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  /** A public route that takes other proof too can call this itself, as `app.authorise`. */
  async function authorise(request) {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const claims = token && accessTokens.read(token);
    if (!claims) throw unauthorized();
    const { hasAccount, isSignedIn } = await standings.load(claims);
    // Told even to an expired token, so that a phone that missed the deletion still clears itself.
    if (!hasAccount) throw accountDeleted();
    if (!isSignedIn || claims.isExpired) throw unauthorized();
    request.userId = claims.userId;
  }

  app.decorateRequest('userId', null);
  app.decorate('authorise', authorise);
  app.addHook('onRequest', async (request) => {
    if (!request.is404 && !request.routeOptions.config.public) await authorise(request);
  });
}
