import { createStore } from 'zustand/vanilla';
import { createAccountApi, signedOut } from '../../api/accountApi.js';
import { createHttp, isTemporary } from '../../api/http.js';
import { Problem } from '../../utils/Problem.js';
import { createQueue } from '../storage/queue.js';
import { openAccountRecords } from '../storage/records.js';
import { openAccount } from './account.js';
import { deleteOnServer } from './deletion.js';
import { createSignIn } from './signIn.js';
import { createTenancy } from './tenancy.js';

const NOT_CLEARED = 'Some of your data is still on this phone. Open Plumbline again to clear it.';

/** Who is signed in, and every way into and out of an account. */
export function createAuth({
  apiUrl: givenUrl,
  fetch = globalThis.fetch,
  deviceStorage,
  tokenStore,
  connectivity,
  browserSignIn,
  extendAccount,
  clearDevice,
}) {
  const store = createStore(() => ({ status: 'starting', account: null, notice: null }));
  const apiUrl = givenUrl.replace(/\/+$/, '');
  const send = createHttp({ apiUrl, fetch });
  const tenancy = createTenancy({ deviceStorage, tokenStore });
  // Arrivals and departures never overlap.
  const inTurn = createQueue();

  const showSignedOut = (notice = null) =>
    store.setState({ status: 'signedOut', account: null, notice });

  function currentAccount() {
    const { account } = store.getState();
    if (!account) throw signedOut();
    return account;
  }

  function apiFor(userId, tokens, onEnded) {
    const saveTokens = (renewed) => tenancy.saveTokens(userId, renewed);
    return createAccountApi({ send, tokens, saveTokens, onEnded });
  }

  async function open(userId, tokens) {
    const api = apiFor(userId, tokens, (stage) => leave(api, stage).catch(() => {}));
    const storage = openAccountRecords(deviceStorage, userId);
    const account = await openAccount({ userId, api, storage, extendAccount });
    store.setState({ status: 'signedIn', account, notice: null });
    account.sync.now();
  }

  // Every step is tried. If one fails the tenant stays on record, and `settle` runs them again.
  async function clearPhone(tenant) {
    const steps = await Promise.allSettled([tenancy.clearTokens(), tenancy.eraseData(tenant)]);
    showSignedOut(tenant.stage === 'signedOut' ? null : tenant.stage);
    steps.push(...(await Promise.allSettled([clearDevice()])));
    if (steps.some((step) => step.status === 'rejected')) throw new Problem('storage', NOT_CLEARED);
    await tenancy.vacate();
  }

  const leave = (api, stage) =>
    inTurn(async () => {
      const { account } = store.getState();
      if (account?.api !== api) return;
      await tenancy.note(account.userId, stage);
      await account.close();
      await clearPhone({ userId: account.userId, stage });
    });

  // The user confirmed and was never told of a failure: the app was killed while it waited.
  async function resumeDeletion({ userId }) {
    const tokens = await tenancy.tokensOf(userId);
    if (!tokens) return 'signedOut';
    try {
      await deleteOnServer(apiFor(userId, tokens, () => {}));
      return 'deleted';
    } catch (error) {
      if (isTemporary(error)) throw error;
      return 'expired';
    }
  }

  /** Finishes a departure that was cut short. Rejects while the server is owed a deletion. */
  const settle = () =>
    inTurn(async () => {
      const tenant = await tenancy.read();
      if (!tenant || tenant.stage === 'signedIn' || store.getState().account) return;
      const stage = tenant.stage === 'deleting' ? await resumeDeletion(tenant) : tenant.stage;
      await clearPhone({ ...tenant, stage }).catch(() => {});
    });

  async function restore() {
    const tenant = await tenancy.read();
    if (!tenant) {
      await tenancy.clearTokens().catch(() => {});
    } else if (tenant.stage === 'deleting') {
      await Promise.allSettled([tenancy.eraseData(tenant), clearDevice()]);
    } else if (tenant.stage === 'signedIn') {
      const tokens = await tenancy.tokensOf(tenant.userId);
      if (tokens) return open(tenant.userId, tokens);
      await tenancy.note(tenant.userId, 'expired');
    }
    showSignedOut();
    settle().catch(() => {});
  }

  /** Reads the phone, and never waits for the network. Call it again after `unreadable`. */
  const start = () =>
    inTurn(async () => {
      if (!['starting', 'unreadable'].includes(store.getState().status)) return;
      await restore().catch(() => store.setState({ status: 'unreadable' }));
    });

  connectivity.onWake(() => {
    const { status, account } = store.getState();
    if (status === 'signedIn') account.sync.now();
    if (status === 'signedOut') settle().catch(() => {});
    if (status === 'unreadable') start();
  });

  const enter = (user, tokens) =>
    inTurn(async () => {
      if (store.getState().account) return;
      await tenancy.moveIn(user, tokens);
      await open(user.id, tokens);
    });

  return {
    store,
    start,
    ...createSignIn({ apiUrl, send, browserSignIn, prepare: settle, enter }),

    async prepareSignOut() {
      const account = currentAccount();
      if (Object.values(account.countUnsent()).some(Boolean)) await account.sync.changes();
      return account.countUnsent();
    },

    async signOut() {
      const { api } = currentAccount();
      // Not waited for: offline, the token is erased here and left to expire on the server.
      await leave(api, 'signedOut').finally(() => void api.revoke().catch(() => {}));
    },

    async deleteAccount() {
      const { userId, api } = currentAccount();
      const ifStillOpen = (step) => inTurn(() => store.getState().account?.api === api && step());
      await ifStillOpen(() => tenancy.note(userId, 'deleting'));
      try {
        await deleteOnServer(api);
      } catch (error) {
        // Someone who is told that it failed must not find their account deleted later.
        await ifStillOpen(() => tenancy.callOffDeletion(userId));
        throw error;
      }
      await leave(api, 'deleted');
    },
  };
}
