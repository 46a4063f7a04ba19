import { Linking, Platform } from 'react-native';

const androidPage = (name) =>
  Platform.select({ android: () => Linking.sendIntent(`android.settings.${name}`) });

/** What opens the page that mends each radio problem. iOS opens only an app's own settings. */
export const OPEN_SETTINGS = {
  denied: () => Linking.openSettings(),
  off: androidPage('BLUETOOTH_SETTINGS'),
  locationOff: androidPage('LOCATION_SOURCE_SETTINGS'),
};
