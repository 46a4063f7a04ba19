import { Problem } from '../utils/Problem.js';
import { createSignInApi } from './signInApi.js';

export const signedOut = () => new Problem('signedOut', 'Please sign in again to go on.');

const isUnauthorized = ({ status, code }) => status === 401 && code === 'unauthorized';

/**
 * Requests made as one account. `onEnded('expired' | 'deleted')` is called only on the server's own
 * word: a refused refresh, or news that the account is gone.
 */
export function createAccountApi({ send, tokens: firstTokens, saveTokens, onEnded }) {
  const signInApi = createSignInApi(send);
  let tokens = firstTokens;
  let savedTokens = firstTokens;
  let saving = null;
  let refreshing = null;
  let isClosed = false;

  // If the keychain refuses, the new tokens work from memory and the next request tries again.
  async function keepTokens() {
    const unsaved = tokens;
    saving ??= saveTokens(unsaved)
      .then(() => (savedTokens = unsaved))
      .catch(() => {})
      .finally(() => (saving = null));
    await saving;
  }

  async function refresh() {
    try {
      tokens = await signInApi.refresh(tokens.refreshToken);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      // A refresh is also refused once the account is deleted, and then nothing may be kept.
      const reason = await signInApi.ownerOf(tokens.accessToken).catch((refusal) => refusal);
      if (reason.code === 'accountDeleted') throw reason;
      if (!isClosed) onEnded('expired');
      throw signedOut();
    } finally {
      refreshing = null;
    }
  }

  async function sendAsAccount(method, path, options, mayRefresh) {
    if (!isClosed && tokens !== savedTokens) await keepTokens();
    if (isClosed) throw signedOut();
    const used = tokens;
    try {
      return await send(method, path, { ...options, accessToken: used.accessToken });
    } catch (error) {
      if (isClosed || !mayRefresh || !isUnauthorized(error)) throw error;
      // A slow 401 may arrive after another request has already renewed the tokens.
      if (used === tokens) await (refreshing ??= refresh());
      return sendAsAccount(method, path, options, false);
    }
  }

  async function sendOrEnd(method, path, options) {
    try {
      return await sendAsAccount(method, path, options, true);
    } catch (error) {
      if (error.code === 'accountDeleted' && !isClosed) onEnded('deleted');
      throw error;
    }
  }

  return {
    request: (method, path, body, replySchema) => sendOrEnd(method, path, { body, replySchema }),
    getIfChanged: (path, etag, replySchema) => sendOrEnd('GET', path, { etag, replySchema }),
    revoke: () => signInApi.revoke(tokens.refreshToken),
    /** Once this resolves, no request is sent and no token is written. */
    async close() {
      isClosed = true;
      await saving;
    },
  };
}
