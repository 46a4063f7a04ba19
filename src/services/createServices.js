import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { createAuth } from './account/auth.js';
import { createPurchases } from './billing/purchases.js';
import { openClassDrafts } from './designer/classDrafts.js';
import { askBluetoothPermission } from './platform/bluetoothPermission.js';
import { browserSignIn } from './platform/browserSignIn.js';
import { connectivity } from './platform/connectivity.js';
import { haptics } from './platform/haptics.js';
import { systemSpeech } from './platform/speech.js';
import { openTeacherVideo } from './platform/teacherVideo.js';
import { openPractices } from './practice/practices.js';
import { openKit } from './sensors/kit.js';
import { createSensorService } from './sensors/sensorService.js';
import { createVoice } from './voice/voice.js';

// The services work offline and retry by themselves, so queries neither pause nor retry.
const QUERY_OPTIONS = {
  queries: { networkMode: 'always', retry: false, staleTime: 60_000, refetchOnWindowFocus: false },
  mutations: { networkMode: 'always' },
};

/** Builds and starts everything that screens use, from the parts that an entry point hands in. */
export function createServices({
  apiUrl,
  createBleManager,
  billing,
  tokenStore,
  shareSheet,
  clearVideoCache,
}) {
  const queries = new QueryClient({ defaultOptions: QUERY_OPTIONS });
  const voice = createVoice({ speech: systemSpeech });
  const sensors = createSensorService({ createBleManager, askPermission: askBluetoothPermission });

  async function extendAccount({ userId, api, storage, sessions, subscription }) {
    const [kit, classDrafts] = await Promise.all([
      openKit({ sensors, storage }),
      openClassDrafts(storage),
    ]);
    const openVideo = (videoKey) => openTeacherVideo({ apiUrl, api }, videoKey);
    return {
      practices: await openPractices({
        storage,
        sessions,
        newId: randomUUID,
        kit,
        voice,
        haptics,
        openVideo,
      }),
      kit,
      classDrafts,
      purchases: createPurchases({ billing, subscription, userId }),
    };
  }

  async function clearDevice() {
    queries.clear();
    // On iOS this rejects when no video was ever cached. The cache holds no personal data.
    await clearVideoCache().catch(() => {});
    await shareSheet.clear();
  }

  const auth = createAuth({
    apiUrl,
    deviceStorage: AsyncStorage,
    tokenStore,
    connectivity,
    browserSignIn,
    extendAccount,
    clearDevice,
  });
  connectivity.onWake(() => queries.refetchQueries({ type: 'active', stale: true }));
  AppState.addEventListener('change', (appState) => {
    auth.store.getState().account?.kit.setSuspended(appState === 'background');
  });
  auth.start();

  return { auth, queries, voice, haptics, shareSheet };
}
