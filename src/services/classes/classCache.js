import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { isLocked } from '../../schema/subscription.js';
import { yogaClassSchema } from '../../schema/yogaClass.js';
import { NAMES } from '../storage/names.js';
import { suffixesAfter } from '../storage/records.js';

// Shape only, so that a newer server's poses still open in this release.
export const librarySchema = z.object({
  poses: z.array(z.looseObject({ id: z.string(), name: z.string(), rules: z.array(z.any()) })),
  etag: z.string().nullish(),
});
const idsSchema = z.array(z.string());

const idsOf = (items) => items.map((item) => item.id);
const byId = (items) => Object.fromEntries(items.map((item) => [item.id, item]));
const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** The phone's copy of the classes and poses, with premium steps shown only to a subscriber. */
export async function openClassCache({ storage, subscription }) {
  // The server has a copy of each of these records, so a read error counts as a cache miss.
  const readCached = (name, schema) => storage.read(name, schema).catch(() => null);
  const readClass = (id) => readCached(NAMES.yogaClass(id), yogaClassSchema);
  const listStoredIds = async () => suffixesAfter(NAMES.yogaClass(), await storage.names());
  const order = await readCached(NAMES.classOrder, idsSchema);
  const classIds = order ?? (await listStoredIds());
  let classes = (await Promise.all(classIds.map(readClass))).filter(Boolean);
  let library = await readCached(NAMES.poses, librarySchema);
  let posesById = byId(library?.poses ?? []);
  let deletedIds = (await storage.read(NAMES.deletedClasses, idsSchema)) ?? [];
  let hasList = order !== null || classes.length > 0;
  let written = order === null ? null : classes;

  const hasPosesFor = ({ coverPoseId, steps }) =>
    coverPoseId in posesById && steps.every((step) => step.poseId in posesById);

  function view() {
    const entitlement = subscription.store.getState().subscription;
    return {
      classes: classes
        .filter((each) => !deletedIds.includes(each.id) && hasPosesFor(each))
        .map((each) => (isLocked(each, entitlement) ? { ...each, steps: [] } : each)),
      posesById,
      loaded: hasList && library !== null,
      deletedIds,
    };
  }
  const store = createStore(view);
  const publish = () => store.setState(view());

  async function setClasses(next) {
    classes = next;
    publish();
    if (!hasList || isSame(next, written)) return;
    const before = byId(written ?? []);
    const changed = next.filter((each) => !isSame(each, before[each.id]));
    const ids = idsOf(next);
    await storage.writeAll(changed.map((each) => [NAMES.yogaClass(each.id), each]));
    await storage.write(NAMES.classOrder, ids);
    const storedIds = await listStoredIds();
    await storage.removeAll(storedIds.filter((id) => !ids.includes(id)).map(NAMES.yogaClass));
    written = next;
  }

  // The server has the change already, so a full disk must not make it look like a failure.
  const amend = (next) => setClasses(next).catch(() => {});

  return {
    store,
    publish,
    hasPosesFor,
    replaceAll(next) {
      hasList = true;
      return setClasses(next);
    },
    put: (latest) =>
      amend(
        idsOf(classes).includes(latest.id)
          ? classes.map((each) => (each.id === latest.id ? latest : each))
          : [...classes, latest],
      ),
    drop: (id) => amend(classes.filter((each) => each.id !== id)),
    posesEtag: () => library?.etag,
    async setLibrary(latest) {
      library = latest;
      posesById = byId(latest.poses);
      publish();
      // If this fails, the next start has an older tag or none, and fetches them again.
      await storage.write(NAMES.poses, latest).catch(() => {});
    },
    async setDeletedIds(ids) {
      await storage.write(NAMES.deletedClasses, ids);
      deletedIds = ids;
      publish();
    },
  };
}
