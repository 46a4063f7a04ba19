// Evaluates the config plugins, which needs no native toolchain.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { APP_ROOT, runExpo } from '../../dev/expo.js';

async function introspectReleaseConfig(apiUrl) {
  const env = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl };
  const json = await runExpo(['config', '--type', 'introspect', '--json'], { cwd: APP_ROOT, env });
  return JSON.parse(json)._internal.modResults;
}

const { android, ios } = await introspectReleaseConfig('https://api.example.com');
const { manifest } = android.manifest;
const applicationAttributes = manifest.application[0].$;

const getPermissionName = (element) => element.$['android:name'].replace('android.permission.', '');

test('Android requests only the permissions that the app uses', () => {
  const requested = manifest['uses-permission'].filter(
    (element) => element.$['tools:node'] !== 'remove',
  );
  assert.deepEqual(requested.map(getPermissionName).sort(), [
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
});

test('Android requests location only up to API level 30, where scanning requires it', () => {
  assert.deepEqual(
    manifest['uses-permission-sdk-23'].map((element) => [
      getPermissionName(element),
      element.$['android:maxSdkVersion'],
    ]),
    [
      ['ACCESS_COARSE_LOCATION', '30'],
      ['ACCESS_FINE_LOCATION', '30'],
    ],
  );
});

test('iOS declares only Bluetooth and the development launcher’s local network usage', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  // expo-dev-launcher's build phase removes the local network key from release builds.
  assert.deepEqual(usageKeys.sort(), [
    'NSBluetoothAlwaysUsageDescription',
    'NSLocalNetworkUsageDescription',
  ]);
});

test('cleartext internet traffic is disabled on both platforms', () => {
  assert.notEqual(applicationAttributes['android:usesCleartextTraffic'], 'true');
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSExceptionDomains, undefined);
});

test('a release build rejects an http:// API URL', async () => {
  await assert.rejects(introspectReleaseConfig('http://api.example.com'), /must start with https:/);
});

test('local data is excluded from backups on both platforms', () => {
  assert.equal(applicationAttributes['android:allowBackup'], 'false');
  assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, true);
});

test('Android’s AsyncStorage limit is raised to 512 MB', () => {
  const property = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  assert.equal(property.value, '512');
});
