// Replaces only native modules. All of the app's own modules run unmodified.
import * as mockDevice from './device.js';

process.env.EXPO_PUBLIC_API_URL = mockDevice.backend.url;
globalThis.fetch = mockDevice.backend.fetch;

// require.context is a Metro feature. This builds the same context from the file system.
jest.mock('../../../src/routes.js', () => ({
  __esModule: true,
  default: jest.requireActual('expo-router/testing-library').getMockContext('./src/app'),
}));

// In development mode this module connects to Metro.
jest.mock('@expo/metro-runtime', () => ({}));

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('react-native-ble-plx', () => ({
  BleManager: jest.fn(() => mockDevice.simulation.radio.createManager()),
}));

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: async (key) => mockDevice.keychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => mockDevice.keychain.set(key, { value, options }),
  deleteItemAsync: async (key) => mockDevice.keychain.delete(key),
}));

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: jest.requireActual('../../../app.json').expo,
    executionEnvironment: 'bare',
  },
}));

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn().mockResolvedValue(),
}));

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn().mockResolvedValue(),
  setIsAudioActiveAsync: jest.fn().mockResolvedValue(),
}));

jest.mock('expo-speech', () => {
  const UTTERANCE_MS = 1000;
  let timer;
  return {
    getAvailableVoicesAsync: async () => [],
    stop: async () => clearTimeout(timer),
    speak: jest.fn((text, { onStart, onDone }) => {
      onStart();
      timer = setTimeout(onDone, UTTERANCE_MS);
    }),
  };
});

jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  clearVideoCacheAsync: jest.fn().mockResolvedValue(),
  createVideoPlayer: jest.fn(() => ({
    currentTime: 0,
    status: 'loading',
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    addListener: () => ({ remove() {} }),
  })),
}));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn().mockResolvedValue() }));

jest.mock('expo-file-system', () => {
  class Directory {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
      this.exists = mockDevice.files.size > 0;
    }
    delete() {
      mockDevice.files.clear();
    }
  }
  class File {
    constructor(directory, name) {
      this.uri = `${directory.uri}/${name}`;
    }
    create() {
      this.write(new Uint8Array());
    }
    write(bytes) {
      mockDevice.files.set(this.uri, bytes);
    }
  }
  return { Directory, File, Paths: { cache: { uri: 'file:///cache' } } };
});
