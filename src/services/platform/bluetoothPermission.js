import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12 = 31;

function permissionsNeeded() {
  // iOS asks by itself, when the Bluetooth manager is created.
  if (Platform.OS !== 'android') return { name: 'Bluetooth', needed: [] };
  return Platform.Version >= ANDROID_12
    ? { name: 'Nearby devices', needed: ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'] }
    : { name: 'Location', needed: ['ACCESS_FINE_LOCATION'] };
}

/** What the phone's own settings call the permission. */
export const PERMISSION_NAME = permissionsNeeded().name;

/** Resolves to whether the app may go on to use Bluetooth. */
export async function askBluetoothPermission() {
  const needed = permissionsNeeded().needed.map((name) => PermissionsAndroid.PERMISSIONS[name]);
  if (needed.length === 0) return true;
  const answers = await PermissionsAndroid.requestMultiple(needed);
  return needed.every((permission) => answers[permission] === PermissionsAndroid.RESULTS.GRANTED);
}
