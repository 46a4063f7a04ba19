import * as z from 'zod';
import { tokensSchema } from '../../api/signInApi.js';
import { Problem } from '../../utils/Problem.js';
import { openSessionStore } from '../sessions/sessionStore.js';
import { NAMES } from '../storage/names.js';
import { openAccountRecords, openDeviceRecords } from '../storage/records.js';

const TENANT = 'tenant';

const tenantSchema = z.object({
  userId: z.string(),
  // All but the first say what was under way, so that the next start can finish it.
  stage: z.enum(['signedIn', 'deleting', 'deleted', 'signedOut', 'expired']),
});

async function usingKeychain(action) {
  try {
    return await action();
  } catch (cause) {
    const message = 'Plumbline couldn’t use this phone’s secure storage. Please try again.';
    throw new Problem('keychain', message, { cause });
  }
}

/** Leaves what only this phone has: unsent sessions, deletions and settings, drafts and pairings. */
async function eraseServerCopies(storage) {
  const { index } = (await openSessionStore({ storage })).store.getState();
  const isCopy = (name) => [NAMES.yogaClass(), NAMES.indexMonth()].some((p) => name.startsWith(p));
  // The cursor goes first: it must never claim sessions that the phone no longer has.
  await storage.remove(NAMES.pull);
  await storage.removeAll([
    ...[NAMES.profile, NAMES.subscription, NAMES.classOrder, NAMES.poses],
    ...(await storage.names()).filter(isCopy),
    ...index.filter((entry) => entry.synced).map((entry) => NAMES.session(entry.id)),
  ]);
}

/**
 * Which account occupies this phone. The record is in AsyncStorage, which an uninstall erases while
 * the iOS keychain lives on, so tokens count only while it names their owner.
 */
export function createTenancy({ deviceStorage, tokenStore }) {
  const device = openDeviceRecords(deviceStorage);
  const mark = (userId, stage) => device.write(TENANT, { userId, stage });
  const vacate = () => device.remove(TENANT);
  const saveTokens = (userId, tokens) =>
    usingKeychain(() => tokenStore.write({ userId, ...tokens }));

  const readTenant = () => device.read(TENANT, tenantSchema);

  async function eraseData({ userId, stage }) {
    const storage = openAccountRecords(deviceStorage, userId);
    if (stage === 'expired') await eraseServerCopies(storage);
    else await storage.removeAll(await storage.names());
  }

  return {
    read: readTenant,
    /** A full disk must not keep anyone from signing out or deleting their account. */
    note: (userId, stage) => mark(userId, stage).catch(() => {}),
    /** If the disk is too full for that, signing in again is the lesser surprise. */
    callOffDeletion: (userId) => mark(userId, 'signedIn').catch(vacate),
    vacate,
    saveTokens,
    clearTokens: () => usingKeychain(() => tokenStore.clear()),

    async tokensOf(userId) {
      const stored = await usingKeychain(() => tokenStore.read());
      return stored?.userId === userId ? tokensSchema.safeParse(stored).data : null;
    },

    async moveIn(user, tokens) {
      // The record is about to be overwritten, so an unfinished erasure must complete first.
      const previous = await readTenant();
      if (previous && previous.stage !== 'signedIn') await eraseData(previous);
      await mark(user.id, 'signedIn');
      await openAccountRecords(deviceStorage, user.id).write(NAMES.profile, user);
      await saveTokens(user.id, tokens);
    },

    eraseData,
  };
}
