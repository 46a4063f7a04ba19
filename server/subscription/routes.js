import * as z from 'zod';
import { parseInput } from '../http/parseInput.js';

const notAPurchase = 'That isn’t a store’s purchase.';

const purchaseSchema = z.object({
  store: z.enum(['apple', 'google'], notAPurchase),
  // It becomes one segment of a path at the store.
  purchaseId: z.string(notAPurchase).regex(/^[\w-][\w.-]{0,1999}$/, notAPurchase),
});

export default async function subscriptionRoutes(app, { subscriptions }) {
  app.get('/subscription', ({ userId }) => subscriptions.statusOf(userId));

  app.get('/subscription/stores', () => ({ stores: subscriptions.listConfiguredStores() }));

  app.post('/subscription', ({ userId, body }) =>
    subscriptions.submit(userId, parseInput(purchaseSchema, body)),
  );
}
