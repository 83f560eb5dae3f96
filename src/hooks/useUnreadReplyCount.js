import { useSelector } from 'react-redux';
import { useGetSupportSummaryQuery } from '../api';
import { selectIsSignedIn } from '../store/sessionSlice';

/** Returns the number of support replies that the trader has not read. */
export function useUnreadReplyCount() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const { currentData } = useGetSupportSummaryQuery(undefined, { skip: !isSignedIn });
  return currentData?.unreadCount ?? 0;
}
