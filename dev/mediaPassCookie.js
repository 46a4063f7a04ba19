// A browser's video element cannot send an Authorization header, so the gateway carries the media
// pass in a cookie.
import { parse as parseCookies, serialize as serializeCookie } from 'cookie';

const COOKIE_NAME = 'mediaPass';
const COOKIE_OPTIONS = { path: '/api/media', httpOnly: true, sameSite: 'strict' };

export function registerMediaPassRoute(gateway, serverUrl) {
  gateway.post('/api/media/:key/pass', async ({ params, headers }, reply) => {
    const response = await fetch(`${serverUrl}/media/${encodeURIComponent(params.key)}/pass`, {
      method: 'POST',
      headers: { authorization: headers.authorization ?? '' },
    });
    const body = await response.json();
    if (response.ok)
      reply.header('set-cookie', serializeCookie(COOKIE_NAME, body.pass, COOKIE_OPTIONS));
    return reply.code(response.status).send(body);
  });
}

export function addMediaPassHeader(request, headers) {
  const pass = parseCookies(headers.cookie ?? '')[COOKIE_NAME];
  return pass ? { authorization: `Bearer ${pass}`, ...headers } : headers;
}
