import { requireOptionalNativeModule } from 'expo';

/** modules/store-billing, or null in a build that has not linked it. */
export const nativeBillingBridge = requireOptionalNativeModule('StoreBilling');
