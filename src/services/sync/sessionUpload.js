import * as z from 'zod';
import { isRejection, noContent } from '../../api/http.js';

// After this many failures, a session no longer holds up those behind it.
const TRIES_IN_ORDER = 3;

/** Sends the phone's deletions, and its new sessions from the oldest. */
export function createSessionUpload({ api, sessions }) {
  const failures = new Map();
  // A rejected session is offered once more at each start, as the server may have been updated.
  const rejectedSinceStart = new Set();

  async function upload(id) {
    const session = await sessions.get(id);
    if (!session) return;
    try {
      await api.request('POST', '/sessions', session, z.object({ id: z.literal(id) }));
    } catch (error) {
      if (error.code === 'sessionDeleted') return sessions.confirmDeletion(id);
      if (!isRejection(error)) throw error;
      rejectedSinceStart.add(id);
      return sessions.mark(id, 'rejected');
    }
    await sessions.mark(id, 'synced');
  }

  return {
    async sendDeletions() {
      for (const id of sessions.unsentDeletions()) {
        try {
          await api.request('DELETE', `/sessions/${encodeURIComponent(id)}`, null, noContent);
        } catch (error) {
          // The server holds nothing under an id that it won't accept.
          if (!isRejection(error)) throw error;
        }
        await sessions.confirmDeletion(id);
      }
    },

    async sendSessions() {
      const { index } = sessions.store.getState();
      const waiting = index.filter(({ id, synced }) => !synced && !rejectedSinceStart.has(id));
      let lastError = null;
      for (const { id } of waiting.reverse()) {
        try {
          await upload(id);
        } catch (error) {
          lastError = error;
          if (error.retryAfterSec) break;
          failures.set(id, (failures.get(id) ?? 0) + 1);
          if (failures.get(id) < TRIES_IN_ORDER) break;
        }
      }
      if (lastError) throw lastError;
    },
  };
}
