import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useMarkSupportRequestReadMutation } from '../../../api';
import { selectCanConnect, selectIsOffline } from '../../../store/connectionSlice';
import { selectIsLocked } from '../../../store/sessionSlice';

// selectCanConnect is false in the background.
const selectIsActiveAndOnline = (state) =>
  selectCanConnect(state) && !selectIsOffline(state) && !selectIsLocked(state);

/** Marks the replies among `messages` as read while the trader can see them. */
export function useReadMark({ id, unreadCount }, messages) {
  const [markRead] = useMarkSupportRequestReadMutation();
  const isFocused = useIsFocused();
  const isActiveAndOnline = useSelector(selectIsActiveAndOnline);
  const canMarkRead = isFocused && isActiveAndOnline;
  const lastReplyId = messages.findLast((message) => message.sender === 'agent')?.id;

  useEffect(() => {
    if (canMarkRead && unreadCount > 0 && lastReplyId !== undefined) {
      markRead({ id, body: { messageId: lastReplyId } });
    }
  }, [markRead, id, canMarkRead, unreadCount, lastReplyId]);
}
