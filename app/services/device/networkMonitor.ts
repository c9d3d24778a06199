import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on every change, until it is unsubscribed. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    // An on-premise server needs no internet, so NetInfo's request to a public host is turned off.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
