import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../services/ServicesContext';
import {
  notificationAdded,
  notificationDismissed,
  selectCurrentNotification,
  selectIsSheetOpen,
} from '../store/notificationsSlice';
import { selectIsLocked, selectIsSignedIn } from '../store/sessionSlice';
import { BANNER_MARGIN, NotificationBanner } from './NotificationBanner';
import {
  useDepositNotifications,
  useOrderNotifications,
  usePositionNotifications,
} from './notificationSources';

const ROUTINE_DURATION_MS = 4000;
const URGENT_DURATION_MS = 10_000;

function NotificationSources() {
  const dispatch = useDispatch();
  const addNotification = (notification) => dispatch(notificationAdded(notification));
  useOrderNotifications(addNotification);
  usePositionNotifications(addNotification);
  useDepositNotifications(addNotification);
  return null;
}

/** Announces `notification` and dismisses it after a timeout. An open sheet draws the banner itself. */
function CurrentNotification({ notification }) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();
  const isSheetOpen = useSelector(selectIsSheetOpen);

  useEffect(() => {
    const { key, title, message, isUrgent } = notification;
    haptics.trigger(isUrgent ? 'error' : 'success');
    AccessibilityInfo.announceForAccessibility(`${title}\n${message}`);
    const timeoutId = setTimeout(
      () => dispatch(notificationDismissed(key)),
      isUrgent ? URGENT_DURATION_MS : ROUTINE_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [dispatch, haptics, notification]);

  return isSheetOpen ? null : (
    <NotificationBanner notification={notification} top={insets.top + BANNER_MARGIN} />
  );
}

/** Shows account events above every screen, one at a time. They wait while the app is locked. */
export function NotificationHost() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const isLocked = useSelector(selectIsLocked);
  const notification = useSelector(selectCurrentNotification);
  return (
    <>
      {isSignedIn && <NotificationSources />}
      {notification && !isLocked && (
        <CurrentNotification key={notification.key} notification={notification} />
      )}
    </>
  );
}
