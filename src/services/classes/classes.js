import * as z from 'zod';
import { checkInput } from '../../api/checkInput.js';
import { isTemporary, noContent } from '../../api/http.js';
import { isLocked, isPremium } from '../../schema/subscription.js';
import { classDraftSchema, yogaClassSchema } from '../../schema/yogaClass.js';
import { Problem } from '../../utils/Problem.js';
import { createQueue } from '../storage/queue.js';
import { librarySchema, openClassCache } from './classCache.js';

// How long a class that is on the phone waits for a fresher one.
const PATIENCE_MS = 1500;

const pageSchema = z.object({
  classes: z.array(yogaClassSchema),
  nextCursor: z.string().nullable(),
});

const pathOf = (id) => `/classes/${encodeURIComponent(id)}`;

/** Classes open and are deleted offline. Saving needs the server, which holds the free limit. */
export async function openClasses({ api, storage, subscription, onChange }) {
  const cache = await openClassCache({ storage, subscription });
  // One exchange at a time, so that a slow list can't undo a save or a deletion.
  const withServer = createQueue();
  const inTurn = createQueue();

  const deletedIds = () => cache.store.getState().deletedIds;
  const changeDeletedIds = (change) => inTurn(() => cache.setDeletedIds(change(deletedIds())));

  async function fetchPoses() {
    const library = await api.getIfChanged('/poses', cache.posesEtag(), librarySchema);
    if (library) await cache.setLibrary(library);
  }

  async function fetchList(query = '') {
    const { classes, nextCursor } = await api.request('GET', `/classes${query}`, null, pageSchema);
    if (!nextCursor) return classes;
    return [...classes, ...(await fetchList(`?cursor=${encodeURIComponent(nextCursor)}`))];
  }

  const refresh = () =>
    withServer(async () => {
      const classes = await fetchList();
      await fetchPoses();
      await cache.replaceAll(classes);
    });

  async function fetchOne(id) {
    try {
      const yogaClass = await api.request('GET', pathOf(id), null, yogaClassSchema);
      if (!cache.hasPosesFor(yogaClass)) await fetchPoses();
      await cache.put(yogaClass);
      return yogaClass;
    } catch (error) {
      if (error.status === 404) await cache.drop(id);
      if (error.code === 'subscriptionRequired') await subscription.refresh().catch(() => {});
      throw error;
    }
  }

  async function open(id) {
    if (deletedIds().includes(id)) throw new Problem('notFound', 'This class has been deleted.');
    subscription.checkExpiry();
    const copy = cache.store.getState().classes.find((each) => each.id === id);
    const isUsable = copy?.steps.length > 0;
    let timer;
    try {
      return await new Promise((resolve, reject) => {
        if (isUsable) timer = setTimeout(() => resolve(copy), PATIENCE_MS);
        withServer(() => fetchOne(id)).then(resolve, reject);
      });
    } catch (error) {
      if (!copy || !isTemporary(error)) throw error;
      if (isUsable) return copy;
      if (!isLocked(copy, subscription.store.getState().subscription)) throw error;
      throw new Problem('subscriptionRequired', 'This class needs a subscription.');
    } finally {
      clearTimeout(timer);
    }
  }

  async function sendDeletions() {
    for (const id of deletedIds()) {
      await api.request('DELETE', pathOf(id), null, noContent).catch((error) => {
        if (![403, 404].includes(error.status)) throw error;
      });
      await cache.drop(id);
      await changeDeletedIds((ids) => ids.filter((each) => each !== id));
    }
  }

  subscription.store.subscribe((now, before) => {
    if (isPremium(now.subscription) === isPremium(before.subscription)) return;
    cache.publish();
    // Offline, the next sync fetches or erases the premium steps.
    refresh().catch(() => {});
  });

  return {
    store: cache.store,
    refresh,
    open,
    sendDeletions: () => withServer(sendDeletions),

    async save(id, draft) {
      const body = checkInput(classDraftSchema, draft);
      return withServer(async () => {
        // A class deleted offline must not count towards the limit.
        await sendDeletions();
        const saved = await api.request('PUT', pathOf(id), body, yogaClassSchema);
        await cache.put(saved);
        return saved;
      });
    },

    async remove(id) {
      await changeDeletedIds((ids) => [...new Set([...ids, id])]);
      onChange();
    },
  };
}
