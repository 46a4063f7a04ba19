import fastifyStatic from '@fastify/static';
import { poses } from '../../content/index.js';
import { figureSvg } from '../../src/coach/figure/svg.js';
import { isPremium } from '../../src/schema/subscription.js';
import { readUser } from '../account/users.js';
import { PUBLIC } from '../auth/authorise.js';
import { Refusal } from '../http/Refusal.js';
import { createPasses } from './passes.js';

const VIDEO_KEY = /^\w[\w.-]*$/;
const posesByImageKey = new Map(poses.map((pose) => [pose.imageKey, pose]));

// A refused range comes with the file's real length.
const sendRangeHeaders = async (request, reply, error) => void reply.headers(error.headers ?? {});

// On iOS, expo-video caches the body of any range response as video data, whatever its status.
async function omitRangeErrorBody(request, reply, payload) {
  return request.headers.range && reply.statusCode >= 400 ? '' : payload;
}

export default async function mediaRoutes(app, { db, settings, subscriptions }) {
  const passes = createPasses(settings.tokenSecret);
  await app.register(fastifyStatic, {
    root: settings.mediaDir,
    serve: false,
    cacheControl: false,
    // The folder appears with the first published video.
    suppressWarning: true,
  });

  async function authoriseByPassOrToken(request) {
    const pass = request.headers.authorization?.replace(/^Bearer +/i, '');
    const holderId = await passes.holderOf(pass, request.params.key);
    if (holderId) request.userId = (await readUser(db, holderId)).id;
    else await app.authorise(request);
  }

  const classWithVideo = async (key) =>
    (await db.query('SELECT premium FROM classes WHERE owner_id IS NULL AND video_key = $1', [key]))
      .rows[0];

  /** A file is served only while a class names it, and only to those who may take that class. */
  async function guardKey({ userId, params: { key } }) {
    if (posesByImageKey.has(key)) return;
    const yogaClass = VIDEO_KEY.test(key) && (await classWithVideo(key));
    if (!yogaClass) throw new Refusal(404, 'notFound', 'That picture or video isn’t available.');
    if (yogaClass.premium && !isPremium(await subscriptions.statusOf(userId))) {
      throw new Refusal(403, 'subscriptionRequired', 'This video needs a subscription.');
    }
  }

  app.get(
    '/media/:key',
    {
      ...PUBLIC,
      onRequest: authoriseByPassOrToken,
      preHandler: guardKey,
      onError: sendRangeHeaders,
      onSend: omitRangeErrorBody,
    },
    ({ params: { key } }, reply) => {
      const pose = posesByImageKey.get(key);
      reply.header('cache-control', 'private, no-cache');
      return pose ? reply.type('image/svg+xml').send(figureSvg(pose)) : reply.sendFile(key);
    },
  );

  app.post('/media/:key/pass', { preHandler: guardKey }, async ({ userId, params }) => ({
    pass: await passes.issue(userId, params.key),
  }));
}
