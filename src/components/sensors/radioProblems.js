import { PERMISSION_NAME } from '@/services/platform/bluetoothPermission';

export const RADIO_PROBLEMS = {
  denied: {
    icon: 'lock-closed-outline',
    title: 'Bluetooth isn’t allowed',
    message: `Plumbline uses it only to reach your sensors. In your phone’s settings, choose Plumbline and allow ${PERMISSION_NAME}.`,
  },
  off: {
    icon: 'bluetooth-outline',
    title: 'Bluetooth is off',
    message: 'Switch it on in your phone’s settings, and your sensors will connect by themselves.',
  },
  locationOff: {
    icon: 'location-outline',
    title: 'Location is off',
    message:
      'This phone can look for sensors only while Location is on. Plumbline never reads where you are.',
  },
  unsupported: {
    icon: 'close-circle-outline',
    title: 'This device can’t use sensors',
    message:
      'Sensors need Bluetooth Low Energy, which isn’t available here. Classes still play, without corrections or a score.',
  },
};
