import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import { selectIsLocked, selectIsSignedIn } from '../store/sessionSlice';
import { enqueueNotification } from './enqueueNotification';
import { NotificationBanner } from './NotificationBanner';
import {
  useDepositNotifications,
  useOrderNotifications,
  usePositionNotifications,
} from './notificationSources';

const ROUTINE_DURATION_MS = 4000;
const URGENT_DURATION_MS = 10_000;

function NotificationQueue() {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const isLocked = useSelector(selectIsLocked);
  const [queue, setQueue] = useState([]);
  const notification = isLocked ? undefined : queue[0];

  const addNotification = (added) => setQueue((queued) => enqueueNotification(queued, added));
  useOrderNotifications(addNotification);
  usePositionNotifications(addNotification);
  useDepositNotifications(addNotification);

  const dismissNotification = useCallback(
    () => setQueue((queued) => queued.filter((other) => other !== notification)),
    [notification],
  );

  useEffect(() => {
    if (!notification) {
      return undefined;
    }
    const { title, message, isUrgent } = notification;
    haptics.trigger(isUrgent ? 'error' : 'success');
    AccessibilityInfo.announceForAccessibility(`${title}\n${message}`);
    const timeoutId = setTimeout(
      dismissNotification,
      isUrgent ? URGENT_DURATION_MS : ROUTINE_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [dismissNotification, haptics, notification]);

  function openNotification() {
    dismissNotification();
    navigation.navigate(notification.route.name, notification.route.params, { pop: true });
  }

  return notification ? (
    <NotificationBanner
      key={notification.key}
      notification={notification}
      onPress={openNotification}
      onDismiss={dismissNotification}
    />
  ) : null;
}

/** Shows account events above every screen, one at a time. They wait while the app is locked. */
export function NotificationHost() {
  return useSelector(selectIsSignedIn) ? <NotificationQueue /> : null;
}
