import * as z from 'zod';
import { Problem } from '../utils/Problem.js';

const TIME_LIMIT_MS = 10_000;
const NO_CONTENT = 204;
const NOT_MODIFIED = 304;

const refusalSchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), fields: z.unknown().optional() }),
});

/** The reply schema of a route that answers 204. */
export const noContent = z.null();

const offline = () =>
  new Problem('offline', 'We couldn’t reach Plumbline. Check your connection and try again.');

/** Whether the server gave no verdict on the request, so that it may succeed later. */
export const isTemporary = ({ code, status }) =>
  code === 'offline' || status === 429 || status >= 500;

/** Whether the server read what was sent and will not take it. */
export const isRejection = ({ status }) => [400, 409, 413, 422].includes(status);

/**
 * Makes `send`, which resolves to the server's reply or rejects with its refusal. An answer of any
 * other shape came from a captive portal or a proxy, and counts as being offline.
 * Given an `etag`, it resolves to null if nothing has changed, and adds the new one otherwise.
 */
export function createHttp({ apiUrl, fetch }) {
  async function exchange(method, path, { body, accessToken, etag }, signal) {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        // The system's HTTP cache is on disk, and outlives a sign-out.
        'cache-control': 'no-store',
        ...(etag && { 'if-none-match': etag }),
        ...(body && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: body && JSON.stringify(body),
      // The API never redirects, and following a portal's redirect would hand it the body.
      redirect: 'error',
      signal,
    });
    const isEmpty = [NO_CONTENT, NOT_MODIFIED].includes(response.status);
    return { response, json: isEmpty ? null : await response.json() };
  }

  function exchangeInTime(method, path, options) {
    const controller = new AbortController();
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(offline());
        controller.abort();
      }, TIME_LIMIT_MS);
      exchange(method, path, options, controller.signal)
        .finally(() => clearTimeout(timer))
        .then(resolve, () => reject(offline()));
    });
  }

  return async function send(method, path, { replySchema = z.unknown(), ...options }) {
    const { response, json } = await exchangeInTime(method, path, options);
    if (options.etag && response.status === NOT_MODIFIED) return null;
    const { success, data } = (response.ok ? replySchema : refusalSchema).safeParse(json);
    if (!success) throw offline();
    if (response.ok)
      return 'etag' in options ? { ...data, etag: response.headers.get('etag') } : data;
    throw new Problem(data.error.code, data.error.message, {
      status: response.status,
      fields: data.error.fields,
      retryAfterSec: Number(response.headers.get('retry-after')) || 0,
    });
  };
}
