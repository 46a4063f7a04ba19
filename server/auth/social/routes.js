import formbody from '@fastify/formbody';
import * as z from 'zod';
import { parseInput } from '../../http/parseInput.js';
import { Refusal } from '../../http/Refusal.js';
import { createIdentify } from '../attempts.js';
import { PUBLIC } from '../authorise.js';
import { issueTicket, spendTicket } from './tickets.js';
import { closeVisit, discountVisit, openVisit } from './visits.js';

// The standard's word for it, and Apple's.
const CANCELLED = ['access_denied', 'user_cancelled_authorize'];

const thirtyTwoBytes = z.string().regex(/^[\w-]{43}$/);
const answerSchema = z.looseObject({ state: thirtyTwoBytes });
const redemptionSchema = z.object({ ticket: z.string(), codeVerifier: z.string() });

/** Redirects to where `work` says. The browser goes back to the app even if that fails. */
async function redirectAfter(reply, redirectUri, work) {
  const toApp = (outcome) => `${redirectUri}?${new URLSearchParams(outcome)}`;
  const url = await work(toApp).catch((err) => {
    reply.log.warn({ err }, 'social sign-in failed');
    return toApp({ error: 'failed' });
  });
  return reply.redirect(url, 303);
}

export default async function socialRoutes(app, { db, settings, providers, identities, signIns }) {
  const identify = createIdentify(settings.tokenSecret);
  const startSchema = z.object({
    codeChallenge: thirtyTwoBytes,
    redirectUri: z.enum(settings.social.redirectUrls, 'Sign-in can’t return to that address.'),
  });

  function providerOf({ params }) {
    if (providers.has(params.provider)) return providers.get(params.provider);
    throw new Refusal(404, 'notFound', 'That way of signing in isn’t available.');
  }

  app.get('/auth/providers', PUBLIC, () => ({
    providers: [...providers.values()].map(({ id, name }) => ({ id, name })),
  }));

  app.get('/auth/social/:provider/start', PUBLIC, (request, reply) => {
    const provider = providerOf(request);
    const asked = parseInput(startSchema, request.query);
    const { network } = identify({ ip: request.ip });
    return redirectAfter(reply, asked.redirectUri, async () => {
      const visit = await db.transaction((tx) =>
        openVisit(tx, { ...asked, network, provider: provider.id }),
      );
      return provider.signInUrl(visit);
    });
  });

  async function receiveAnswer(request, reply) {
    const provider = providerOf(request);
    const answer = parseInput(answerSchema, request.body ?? request.query);
    const visit = await closeVisit(db, provider.id, answer.state);
    const redirectUri = visit?.redirectUri ?? settings.social.redirectUrls[0];
    return redirectAfter(reply, redirectUri, async (toApp) => {
      if (!visit) return toApp({ error: 'failed' });
      if (CANCELLED.includes(answer.error)) return toApp({ error: 'cancelled' });
      const person = await provider.identify(answer, visit);
      return db.transaction(async (tx) => {
        await discountVisit(tx, visit);
        const userId = await identities.accountOf(tx, person);
        if (!userId) return toApp({ error: 'useEmail' });
        return toApp({ ticket: await issueTicket(tx, userId, visit.codeChallenge) });
      });
    });
  }

  // In a scope of its own, since no other route should accept a form.
  app.register(async (scope) => {
    await scope.register(formbody);
    const url = '/auth/social/:provider/callback';
    scope.route({ ...PUBLIC, method: ['GET', 'POST'], url, handler: receiveAnswer });
  });

  app.post('/auth/social', PUBLIC, ({ body }) => {
    const redemption = parseInput(redemptionSchema, body);
    return db.transaction(async (tx) => {
      const userId = await spendTicket(tx, redemption);
      if (!userId) {
        throw new Refusal(400, 'signInExpired', 'That sign-in has expired. Please try again.');
      }
      return signIns.begin(tx, userId);
    });
  });
}
