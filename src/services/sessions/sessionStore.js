import * as z from 'zod';
import { Problem } from '../../utils/Problem.js';
import { batchesOf } from '../storage/batches.js';
import { NAMES } from '../storage/names.js';
import { createQueue } from '../storage/queue.js';
import { suffixesAfter } from '../storage/records.js';
import { openSessionIndex } from './sessionIndex.js';
import { sessionRecordSchema, sessionShape } from './storedSession.js';

const pullSchema = z.object({
  cursor: z.string().nullable(),
  hasPulled: z.boolean(),
  hasMore: z.boolean().optional(),
});

/**
 * The phone's sessions. The app can be killed between any two writes, so each change first writes
 * the one record that decides it, and opening the store finishes the rest.
 */
export async function openSessionStore({ storage, onChange }) {
  const names = await storage.names();
  const index = await openSessionIndex(storage, names);
  const tombstones = new Set(suffixesAfter(NAMES.tombstone(), names));
  let pull = (await storage.read(NAMES.pull, pullSchema)) ?? { cursor: null, hasPulled: false };
  const inTurn = createQueue();

  const readRecord = (id) => storage.read(NAMES.session(id), sessionRecordSchema);

  async function writeRecords(records) {
    await storage.writeAll(records.map((record) => [NAMES.session(record.session.id), record]));
    await index.put(records);
  }

  async function erase(ids) {
    await index.drop(ids);
    await storage.removeAll(ids.map(NAMES.session));
  }

  async function savePull(next) {
    await storage.write(NAMES.pull, next);
    pull = next;
  }

  // The next pull starts from the beginning, which brings back those that the server has.
  async function giveUpOn(damagedIds) {
    if (damagedIds.length === 0) return;
    await savePull({ ...pull, cursor: null });
    await erase(damagedIds);
  }

  async function reconcile() {
    const stored = new Set(suffixesAfter(NAMES.session(), names));
    const damaged = index.ids().filter((id) => !stored.has(id) && !tombstones.has(id));
    const unlisted = [...stored].filter((id) => !index.entry(id) && !tombstones.has(id));
    for (const ids of batchesOf(unlisted)) {
      // A record that can't be read just now is left for the next start.
      const reads = await Promise.allSettled(ids.map(readRecord));
      damaged.push(...ids.filter((_, at) => reads[at].value === null));
      await index.put(reads.flatMap((read) => read.value ?? []));
    }
    // A full disk must not keep the account from opening.
    await Promise.allSettled([erase([...tombstones]), giveUpOn(damaged)]);
  }
  await reconcile();

  async function readOrGiveUp(id) {
    if (!index.entry(id)) return null;
    const record = await readRecord(id);
    if (!record) await giveUpOn([id]);
    return record;
  }

  return {
    store: index.store,

    /** Null when there is no such session, or its record is damaged. */
    async get(id) {
      if (!index.entry(id)) return null;
      const record = (await readRecord(id)) ?? (await inTurn(() => readOrGiveUp(id)));
      return record?.session ?? null;
    },

    /** As on the server, a session never changes: saving its id again does nothing. */
    save: (finished) =>
      inTurn(async () => {
        const { success, data: session } = sessionShape.safeParse(finished);
        if (!success)
          throw new Problem('invalid', 'This practice is incomplete and can’t be saved.');
        if (index.entry(session.id) || tombstones.has(session.id)) return;
        await writeRecords([{ state: 'unsent', session }]);
        onChange();
      }),

    // Even an unsent session gets a tombstone, as its upload may have arrived unanswered.
    remove: (id) =>
      inTurn(async () => {
        await storage.write(NAMES.tombstone(id), true);
        tombstones.add(id);
        // The deletion stands even if this fails: confirming it erases the record again.
        await erase([id]).catch(() => {});
        onChange();
      }),

    // The rest is for sync.
    pull: () => pull,
    unsentDeletions: () => [...tombstones],

    mark: (id, state) =>
      inTurn(async () => {
        const record = await readOrGiveUp(id);
        if (record) await writeRecords([{ ...record, state }]);
      }),

    confirmDeletion: (id) =>
      inTurn(async () => {
        await erase([id]);
        await storage.remove(NAMES.tombstone(id));
        tombstones.delete(id);
      }),

    applyPage: ({ sessions, deletedIds, cursor, hasMore }, askedCursor) =>
      inTurn(async () => {
        const isNews = ({ id }) => !index.entry(id)?.synced && !tombstones.has(id);
        await writeRecords(
          sessions.filter(isNews).map((session) => ({ state: 'synced', session })),
        );
        await erase(deletedIds);
        const wasRewound = pull.cursor !== askedCursor;
        if (!wasRewound) await savePull({ cursor, hasMore, hasPulled: pull.hasPulled || !hasMore });
      }),
  };
}
