import { createAuth } from '../../src/services/account/auth.js';
import { createSignal } from '../../src/utils/signal.js';

const never = () => new Promise(() => {});

/**
 * The app's data layer on a phone whose disk, keychain and network a test controls.
 * `backend` has `url`, `fetch` and `codeFor(email)`.
 */
export function createTestPhone(backend, overrides) {
  let run = null;

  const phone = {
    disk: new Map(),
    keychain: null,
    /** Every request made, as "GET /profile". */
    requests: [],
    deviceClearings: 0,
    /** Stands between the app and the backend. `pass()` sends the request on. */
    network: (request, pass) => pass(),
    /** Called before each use of the disk or keychain. It may throw, or kill the app. */
    beforeAccess: (operation, key) => {},

    get state() {
      return phone.auth.store.getState();
    },
    get account() {
      return phone.state.account;
    },
    get index() {
      return phone.account.sessions.store.getState().index;
    },

    goOffline: () => (phone.network = () => Promise.reject(new TypeError('No network'))),
    goOnline: () => (phone.network = (request, pass) => pass()),
    wake: () => run.wake.emit(),

    /** From here on, nothing that the running app does reaches the world. */
    kill() {
      if (!run) return;
      run.isDead = true;
      phone.account?.sync.close();
    },

    async start() {
      phone.kill();
      run = { wake: createSignal(), isDead: false };
      phone.auth = createAuth({ ...platformFor(run), ...overrides });
      await phone.auth.start();
    },

    /** Signs in and waits for the first sync. */
    async signIn(email) {
      if (!run) await phone.start();
      const { requestId } = await phone.auth.requestCode(email);
      await phone.auth.verifyCode({ email, requestId, code: backend.codeFor(email) });
      await phone.account.sync.changes();
    },
  };

  function platformFor(thisRun) {
    const { disk } = phone;
    async function access(operation, key, action) {
      if (!thisRun.isDead) await phone.beforeAccess(operation, key);
      return thisRun.isDead ? never() : action();
    }
    // One at a time, since iOS gives a batch no atomicity.
    async function each(items, action) {
      for (const item of items) await action(item);
    }

    return {
      apiUrl: backend.url,
      async fetch(url, init) {
        if (thisRun.isDead) throw new TypeError('Killed');
        const request = `${init.method} ${new URL(url).pathname}`;
        phone.requests.push(request);
        return phone.network(request, () => backend.fetch(url, init), { url, ...init });
      },
      deviceStorage: {
        getAllKeys: () => access('list', '', () => [...disk.keys()]),
        getItem: (key) => access('read', key, () => disk.get(key) ?? null),
        multiSet: (pairs) =>
          each(pairs, ([key, text]) => access('write', key, () => disk.set(key, text))),
        multiRemove: (keys) => each(keys, (key) => access('remove', key, () => disk.delete(key))),
      },
      tokenStore: {
        read: () => access('read', 'keychain', () => phone.keychain),
        write: (value) => access('write', 'keychain', () => (phone.keychain = value)),
        clear: () => access('remove', 'keychain', () => (phone.keychain = null)),
      },
      connectivity: { onWake: thisRun.wake.on },
      extendAccount: async () => ({}),
      clearDevice: () => access('remove', 'caches', () => phone.deviceClearings++),
    };
  }

  return phone;
}
