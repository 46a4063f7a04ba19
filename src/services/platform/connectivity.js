import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export const connectivity = {
  /** Calls `listener` on reconnecting, and on returning to the app. */
  onWake(listener) {
    // Android repeats the same state whenever the signal's strength changes.
    let lastNetwork;
    const subscriptions = [
      addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
        const network = [type, isConnected, isInternetReachable].join();
        if (isConnected && network !== lastNetwork) listener();
        lastNetwork = network;
      }),
      AppState.addEventListener('change', (state) => state === 'active' && listener()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
