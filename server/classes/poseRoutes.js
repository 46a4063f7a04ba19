import { hash } from 'node:crypto';
import { poses } from '../../content/index.js';

export default async function poseRoutes(app) {
  const body = JSON.stringify({ poses });
  const etag = `"${hash('sha256', body, 'base64url')}"`;

  app.get('/poses', (request, reply) => {
    reply.headers({ etag, 'cache-control': 'private, no-cache' });
    // A proxy that compresses the reply puts W/ before its tag.
    if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
    return reply.type('application/json').send(body);
  });
}
