import * as SecureStore from 'expo-secure-store';

const KEY = 'plumbline.v1.tokens';
// Never restored to another phone, yet writable if the screen locks during a token refresh.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore = {
  read: async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS)),
  write: (value) => SecureStore.setItemAsync(KEY, JSON.stringify(value), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
