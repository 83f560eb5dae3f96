import NetInfo from '@react-native-community/netinfo';

export function createNetwork({ apiUrl }) {
  // The default probe, and Android's native one, depend on reaching Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });

  return {
    // null means unknown, which is not offline.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
