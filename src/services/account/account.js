import { openClasses } from '../classes/classes.js';
import { openSessionStore } from '../sessions/sessionStore.js';
import { createSync } from '../sync/sync.js';
import { openProfile } from './profile.js';
import { openSubscription } from './subscription.js';

/** Everything that belongs to one user, opened from the phone alone. */
export async function openAccount({ userId, api, storage, extendAccount }) {
  const onChange = () => void sync.changes();
  const [profile, subscription, sessions] = await Promise.all([
    openProfile({ userId, api, storage, onChange }),
    openSubscription({ api, storage }),
    openSessionStore({ storage, onChange }),
  ]);
  const classes = await openClasses({ api, storage, subscription, onChange });
  const sync = createSync({ api, profile, subscription, sessions, classes });

  const core = { userId, api, storage, profile, subscription, sessions, classes, sync };
  const parts = await extendAccount(core);

  return {
    ...core,
    ...parts,

    /** What only this phone knows. */
    countUnsent: () => ({
      unsyncedSessions: sessions.store.getState().index.filter((entry) => !entry.synced).length,
      otherChanges:
        profile.unsentCount() +
        sessions.unsentDeletions().length +
        classes.store.getState().deletedIds.length,
    }),

    async close() {
      sync.close();
      // The parts go first, as they may have something to save.
      await Promise.allSettled(Object.values(parts).map(async (part) => part.close?.()));
      await Promise.all([api.close(), storage.close()]);
    },
  };
}
