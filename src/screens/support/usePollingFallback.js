import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectIsReconnecting } from '../../store/connectionSlice';

const POLLING_INTERVAL_MS = 3000;

/** Returns query options that poll while the screen is focused and the socket is down. */
export function usePollingFallback() {
  const isFocused = useIsFocused();
  const isReconnecting = useSelector(selectIsReconnecting);
  return {
    pollingInterval: isFocused && isReconnecting ? POLLING_INTERVAL_MS : 0,
    refetchOnMountOrArgChange: true,
  };
}
