import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { createTransport } from 'nodemailer';
import { NO_SUBSCRIPTION } from '../src/schema/subscription.js';
import accountRoutes from './account/routes.js';
import { createAccessTokens } from './auth/accessTokens.js';
import { authoriseByDefault, PUBLIC } from './auth/authorise.js';
import { createEmailCodes } from './auth/emailCodes.js';
import authRoutes from './auth/routes.js';
import { createSignIns } from './auth/signIns.js';
import poseRoutes from './classes/poseRoutes.js';
import classRoutes from './classes/routes.js';
import { refuseUnknownRoute, replyWithError } from './http/errors.js';
import { loggerOptions, RouteLog } from './http/logging.js';
import sessionRoutes from './sessions/routes.js';

const BODY_BYTES = 128 * 1024;

const SUBJECTS = [authRoutes, accountRoutes, poseRoutes, classRoutes, sessionRoutes];

export async function buildApp({ db, settings }) {
  const app = Fastify({
    logger: loggerOptions(settings.logLevel),
    logController: new RouteLog(),
    trustProxy: settings.trustProxy,
    bodyLimit: BODY_BYTES,
    requestTimeout: 60_000,
    frameworkErrors: replyWithError,
  });
  app.setErrorHandler(replyWithError).setNotFoundHandler(refuseUnknownRoute);
  await app.register(helmet);

  const accessTokens = await createAccessTokens(settings.tokenSecret);
  const signIns = createSignIns({ db, accessTokens });
  const mailer = createTransport(settings.smtpUrl, { from: settings.mailFrom });
  const emailCodes = createEmailCodes({ db, settings, mailer, signIns });
  const subscriptions = { statusOf: async () => NO_SUBSCRIPTION };

  authoriseByDefault(app, { db, accessTokens });
  for (const routes of SUBJECTS)
    app.register(routes, { db, settings, signIns, emailCodes, subscriptions });
  app.get('/health', PUBLIC, async () => {
    await db.query('SELECT 1');
    return { status: 'ok' };
  });
  return app;
}
