// The dev entry: the real app in a browser, with stand-ins for what only a phone has.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import Root from '@/Root';
import { createStoreBilling } from '@/services/billing/storeBilling';
import { createServices } from '@/services/createServices';
import { downloadSheet } from './browser/downloadSheet';
import { localTokenStore } from './browser/localTokenStore';
import { createPaymentSheet } from './browser/paymentSheet';
import { rememberChoices } from './browser/rememberChoices';
import { mountPanel } from './panel/mountPanel';
import { createStudio } from './simulation/studio';
import { createLocalBridge } from './store/localBridge';

function startApp() {
  const studio = createStudio({ seed: 1 });
  const paymentSheet = createPaymentSheet();
  const storeBridge = createLocalBridge({ url: '/store', confirm: paymentSheet.confirm });
  const services = createServices({
    apiUrl: `${location.origin}/api`,
    createBleManager: studio.radio.createManager,
    billing: createStoreBilling(storeBridge),
    tokenStore: localTokenStore,
    shareSheet: downloadSheet,
    // expo-video keeps no cache in a browser.
    clearVideoCache: async () => {},
  });

  rememberChoices(studio.store);
  services.auth.store.subscribe(({ account }) => account && studio.attend(account.practices));

  // Also on the console, and used by the browser tests.
  globalThis.plumbline = { services, studio, paymentSheet, storeBridge };
  mountPanel(globalThis.plumbline);
  registerRootComponent(() => <Root services={services} />);
}

// Social sign-in comes back in a pop-up, which only hands its address to the window that opened it.
if (location.pathname === '/sign-in') maybeCompleteAuthSession();
else startApp();
