import { createStore } from 'zustand/vanilla';
import { isTemporary } from '../../api/http.js';
import { createSessionPull } from './sessionPull.js';
import { createSessionUpload } from './sessionUpload.js';
import { createSyncLoop } from './syncLoop.js';

function stateAfter(failure) {
  if (!failure) return 'idle';
  return failure.code === 'offline' ? 'offline' : 'failing';
}

/** Moves an account's data to and from the server. Its calls never reject: `store` has the outcome. */
export function createSync({ api, profile, subscription, sessions, classes }) {
  const store = createStore(() => ({ state: 'idle', hasPulled: sessions.pull().hasPulled }));
  const { sendDeletions, sendSessions } = createSessionUpload({ api, sessions });
  const pullSessions = createSessionPull({ api, sessions });
  let isCatalogueDue = false;

  async function refreshCatalogue() {
    if (!isCatalogueDue) return;
    isCatalogueDue = false;
    try {
      await Promise.all([subscription.refresh(), classes.refresh()]);
    } catch (error) {
      isCatalogueDue = true;
      throw error;
    }
  }

  async function exchange() {
    const failures = [];
    const attempt = (step) => step().catch((error) => failures.push(error));

    // The smallest request goes first. If the server answers it, a later failure is that step's own
    // and stops no other.
    await attempt(profile.sync);
    if (failures.some(isTemporary)) return failures[0];

    // A second phone shows its classes while years of history are still arriving.
    const catalogue = attempt(classes.sendDeletions).then(() => attempt(refreshCatalogue));
    for (const step of [sendDeletions, sendSessions, pullSessions]) await attempt(step);
    await catalogue;
    return failures[0];
  }

  const loop = createSyncLoop(async () => {
    store.setState({ state: 'syncing' });
    const failure = await exchange();
    store.setState({ state: stateAfter(failure), hasPulled: sessions.pull().hasPulled });
    return failure;
  });

  return {
    store,
    /** Exchanges sessions, settings and deletions. */
    changes: loop.run,
    /** The same, and refreshes the subscription and the classes. */
    now() {
      subscription.checkExpiry();
      isCatalogueDue = true;
      return loop.run();
    },
    close: loop.close,
  };
}
