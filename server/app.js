import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import accountRoutes from './account/routes.js';
import { createAccessTokens } from './auth/accessTokens.js';
import { authoriseByDefault } from './auth/authorise.js';
import { createEmailCodes } from './auth/email/emailCodes.js';
import emailRoutes from './auth/email/routes.js';
import tokenRoutes from './auth/routes.js';
import { createSignIns } from './auth/signIns.js';
import { createIdentities } from './auth/social/identities.js';
import { createProviders } from './auth/social/providers.js';
import socialRoutes from './auth/social/routes.js';
import poseRoutes from './classes/poseRoutes.js';
import classRoutes from './classes/routes.js';
import healthRoute from './database/healthRoute.js';
import sweeping from './database/sweep.js';
import { refuseUnknownRoute, replyWithError } from './http/errors.js';
import { loggerOptions, RouteLog } from './http/logging.js';
import mediaRoutes from './media/routes.js';
import sessionRoutes from './sessions/routes.js';
import subscriptionRoutes from './subscription/routes.js';
import { createSubscriptions } from './subscription/subscriptions.js';

const BODY_BYTES = 128 * 1024;

const SUBJECTS = [
  emailRoutes,
  socialRoutes,
  tokenRoutes,
  accountRoutes,
  poseRoutes,
  classRoutes,
  sessionRoutes,
  subscriptionRoutes,
  mediaRoutes,
  healthRoute,
  sweeping,
];

function createParts({ db, settings, log }) {
  const accessTokens = createAccessTokens(settings.tokenSecret);
  const signIns = createSignIns({ db, accessTokens });
  const providers = createProviders(settings.social);
  return {
    db,
    settings,
    accessTokens,
    signIns,
    providers,
    identities: createIdentities({ settings, providers, log }),
    emailCodes: createEmailCodes({ db, settings, signIns }),
    subscriptions: createSubscriptions({ db, settings, log }),
  };
}

export async function buildApp({ db, settings }) {
  const app = Fastify({
    logger: loggerOptions(settings.logLevel),
    logController: new RouteLog(),
    trustProxy: settings.trustProxy,
    bodyLimit: BODY_BYTES,
    requestTimeout: 60_000,
    frameworkErrors: replyWithError,
    // A request that arrives on an open connection while the server stops is still answered.
    return503OnClosing: false,
  });
  app.setErrorHandler(replyWithError).setNotFoundHandler(refuseUnknownRoute);
  app.removeContentTypeParser('text/plain');
  await app.register(helmet);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  const parts = createParts({ db, settings, log: app.log });
  authoriseByDefault(app, parts);
  for (const subject of SUBJECTS) app.register(subject, parts);
  return app;
}
