import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function createNetwork({ apiUrl }) {
  // The default probe, and Android's native one, depend on reaching Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });

  // iOS reports no network change that happens in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    // null means unknown, which is not offline.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
