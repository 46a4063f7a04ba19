import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { clearVideoCacheAsync } from 'expo-video';
import { BleManager } from 'react-native-ble-plx';
import Root from '@/Root';
import { createStoreBilling } from '@/services/billing/storeBilling';
import { createServices } from '@/services/createServices';
import { nativeBillingBridge } from '@/services/platform/billingBridge';
import { systemShareSheet } from '@/services/platform/shareSheet';
import { secureTokenStore } from '@/services/platform/tokenStore';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. See docs/building.md.');

const services = createServices({
  apiUrl,
  createBleManager: () => new BleManager(),
  billing: createStoreBilling(nativeBillingBridge),
  tokenStore: secureTokenStore,
  shareSheet: systemShareSheet,
  clearVideoCache: clearVideoCacheAsync,
});

registerRootComponent(() => <Root services={services} />);
