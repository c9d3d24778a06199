import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on every change, until it is unsubscribed. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // An on-premise server needs no internet, so NetInfo's request to a public host is turned off.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    // iOS does not report a change that happens while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void NetInfo.refresh();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribe();
    };
  },
};
