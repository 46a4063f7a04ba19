import { createStore } from 'zustand/vanilla';
import { checkInput } from '../../api/checkInput.js';
import { isRejection } from '../../api/http.js';
import { settingsChangeSchema, userSchema } from '../../schema/user.js';
import { NAMES } from '../storage/names.js';
import { createQueue } from '../storage/queue.js';

// Stands in for a damaged record until the next sync.
const blankUser = (id) => ({
  id,
  email: null,
  displayName: '',
  heightCm: null,
  feedbackLevel: 'standard',
  voiceOn: true,
  cueVolume: 1,
  createdAt: new Date().toISOString(),
});

/**
 * The server's last word on the user, under the settings changed here since. Only changed fields
 * are sent, so that two phones don't undo each other's settings.
 */
export async function openProfile({ userId, api, storage, onChange }) {
  let confirmed = (await storage.read(NAMES.profile, userSchema)) ?? blankUser(userId);
  let unsent = (await storage.read(NAMES.unsentSettings, settingsChangeSchema)) ?? {};
  const view = () => ({ user: { ...confirmed, ...unsent } });
  const store = createStore(view);
  const inTurn = createQueue();

  async function exchange(change) {
    if (Object.keys(change).length === 0) return api.request('GET', '/profile', null, userSchema);
    try {
      return await api.request('PATCH', '/profile', change, userSchema);
    } catch (error) {
      if (!isRejection(error)) throw error;
      return exchange({});
    }
  }

  async function setUnsent(change) {
    await storage.write(NAMES.unsentSettings, change);
    unsent = change;
    store.setState(view());
  }

  const unsentCount = () => Object.keys(unsent).length;
  const fieldsWhere = (change, test) => Object.fromEntries(Object.entries(change).filter(test));

  return {
    store,
    unsentCount,

    update: (patch) =>
      inTurn(async () => {
        const change = checkInput(settingsChangeSchema, patch);
        await setUnsent({ ...unsent, ...fieldsWhere(change, ([, value]) => value !== undefined) });
        onChange();
      }),

    async sync() {
      const sent = unsent;
      const user = await exchange(sent);
      await inTurn(async () => {
        if (unsentCount() === 0 && JSON.stringify(user) === JSON.stringify(confirmed)) return;
        await storage.write(NAMES.profile, user);
        confirmed = user;
        await setUnsent(fieldsWhere(unsent, ([field, value]) => value !== sent[field]));
      });
    },
  };
}
