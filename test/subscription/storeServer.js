import { after, beforeEach } from 'node:test';
import { startLocalStore } from '../../dev/store/localStore.js';
import { startTestServer } from '../support/testServer.js';

export const refuseCall = (request, reply) => reply.code(503).send();

/** The real server and a local store for one test file. `traffic` counts and disturbs their calls. */
export async function startStoreServer() {
  const traffic = { calls: 0, disturb: null };
  const store = await startLocalStore({
    onServerCall(request, reply) {
      traffic.calls += 1;
      return traffic.disturb?.(request, reply);
    },
  });
  const server = await startTestServer(store.env);
  beforeEach(() => void Object.assign(traffic, { calls: 0, disturb: null }));
  after(() => Promise.all([store.close(), server.close()]));

  const submit = (user, { store: name, purchaseId }) =>
    user.request('POST', '/subscription', { store: name, purchaseId });

  async function subscribe(order) {
    const user = await server.signIn();
    const purchase = store.ledger.sell({ accountId: user.userId, ...order });
    return { user, purchase, reply: await submit(user, purchase) };
  }

  const letPass = (user, interval) =>
    server.db.query(
      `UPDATE purchases SET asked_at = asked_at - $2::interval, expires_at = expires_at - $2::interval,
         ask_again_at = ask_again_at - $2::interval WHERE user_id = $1`,
      [user.userId, interval],
    );

  const statusOf = async (user) => (await user.request('GET', '/subscription')).body.status;

  return { server, store, traffic, submit, subscribe, letPass, statusOf };
}
