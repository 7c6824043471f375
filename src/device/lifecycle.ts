import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Lifecycle } from '../types/device';

export function createLifecycle(): Lifecycle {
  // NetInfo would otherwise call an outside host to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onResume(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    onReconnect(listener) {
      let wasOffline = false;
      return NetInfo.addEventListener(({ isConnected }) => {
        if (wasOffline && isConnected) listener();
        wasOffline = !isConnected;
      });
    },
  };
}
