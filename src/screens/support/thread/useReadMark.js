import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import { useMarkSupportRequestReadMutation } from '../../../api';
import { selectIsOffline } from '../../../store/connectionSlice';
import { selectIsLocked } from '../../../store/sessionSlice';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isAppInBackground = () => AppState.currentState === 'background';

/** Marks the replies among `messages` as read while the trader can see them. */
export function useReadMark({ id, unreadCount }, messages) {
  const [markRead] = useMarkSupportRequestReadMutation();
  const isFocused = useIsFocused();
  const isLocked = useSelector(selectIsLocked);
  const isOffline = useSelector(selectIsOffline);
  const isInBackground = useSyncExternalStore(subscribeToAppState, isAppInBackground);
  const canMarkRead = isFocused && !isLocked && !isInBackground && !isOffline;
  const lastReplyId = messages.findLast((message) => message.sender === 'agent')?.id;

  useEffect(() => {
    if (canMarkRead && unreadCount > 0 && lastReplyId !== undefined) {
      markRead({ id, body: { messageId: lastReplyId } });
    }
  }, [markRead, id, canMarkRead, unreadCount, lastReplyId]);
}
