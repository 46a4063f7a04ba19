import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startSignInProvider } from '../../../dev/signInProvider.js';
import { startLocalStore } from '../../../dev/store/localStore.js';
import { upsertCatalogueClass } from '../../../server/classes/storeClass.js';
import { sampleSession } from '../../support/sampleSessions.js';
import { startTestServer } from '../../support/testServer.js';
import { askForCode } from './codes.js';
import { sampleDraft } from './sampleDraft.js';
import { PUBLIC_URL, visitLocalProvider } from './socialFlow.js';
import { subscribe } from './subscribe.js';

export const PREMIUM_VIDEO = 'premium.mp4';

/** A server with a sign-in provider, a store and a premium video, so that every route has a use. */
export async function startLivedInServer() {
  const [provider, store] = await Promise.all([startSignInProvider(), startLocalStore()]);
  const server = await startTestServer({ ...provider.env, ...store.env, PUBLIC_URL });
  await writeFile(join(server.env.MEDIA_DIR, PREMIUM_VIDEO), 'video');
  const premiumClass = sampleDraft({ id: 'premium', premium: true, videoKey: PREMIUM_VIDEO });
  await upsertCatalogueClass(server.db, premiumClass);

  /** An account that has used everything. All that it wrote contains `mark`. */
  async function busyAccount(mark) {
    const account = await server.signIn();
    const { email, refreshToken, request } = account;
    const [classId, sessionId] = [crypto.randomUUID(), crypto.randomUUID()];
    await request('PATCH', '/profile', { displayName: mark, heightCm: 171 });
    await request('PUT', `/classes/${classId}`, sampleDraft({ title: mark }));
    await request('POST', '/sessions', sampleSession(1, { id: sessionId, classTitle: mark }));
    await request('DELETE', '/sessions/deleted-earlier');
    const purchase = await subscribe(account, store);
    await server.request('POST', '/auth/refresh', { body: { refreshToken } });
    const openCode = await askForCode(server, email);
    await openCode.guess();
    provider.signInAs({ sub: mark, email, email_verified: true });
    const openVisit = await visitLocalProvider(server);
    return { ...account, classId, sessionId, purchase, openCode, openVisit };
  }

  const close = () => Promise.all([server.close(), provider.close(), store.close()]);
  return { ...server, busyAccount, close };
}
