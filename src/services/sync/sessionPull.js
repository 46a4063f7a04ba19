import * as z from 'zod';
import { isRejection } from '../../api/http.js';
import { sessionShape } from '../sessions/storedSession.js';

const FULL_PAGE = 50;

const pageSchema = z.object({
  sessions: z.array(sessionShape),
  deletedIds: z.array(z.string()),
  cursor: z.string(),
  hasMore: z.boolean(),
});

/** Makes the function that fetches every change since the phone's cursor. */
export function createSessionPull({ api, sessions }) {
  let limit = FULL_PAGE;

  // Pages shrink after a failure, so that a slow link still gets one through within the time limit.
  async function fetchPage(cursor) {
    const after = cursor ? `&cursor=${encodeURIComponent(cursor)}` : '';
    try {
      const page = await api.request('GET', `/sessions?limit=${limit}${after}`, null, pageSchema);
      limit = Math.min(limit + 1, FULL_PAGE);
      return page;
    } catch (error) {
      if (cursor && isRejection(error)) return fetchPage(null);
      if (error.code === 'offline') limit = Math.ceil(limit / 2);
      throw error;
    }
  }

  return async function pullSessions() {
    for (;;) {
      const { cursor } = sessions.pull();
      const page = await fetchPage(cursor);
      await sessions.applyPage(page, cursor);
      if (!page.hasMore && sessions.pull().cursor === page.cursor) return;
    }
  };
}
