import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createPagedQueryHook } from '../../../api';
import { useChannel } from '../../../hooks/useChannel';
import { localMessageChanged, selectLocalMessages } from '../../../store/supportSlice';
import { usePollingFallback } from '../usePollingFallback';
import { mergeMessages } from './threadRows';

const useMessagePages = createPagedQueryHook('listSupportMessages');

/** Returns the messages of a request, oldest first, from REST, the socket and the composer. */
export function useThreadMessages({ requestId, channelId }) {
  const dispatch = useDispatch();
  const query = useMessagePages({ id: requestId }, usePollingFallback());
  const localMessages = useSelector(selectLocalMessages);

  useChannel(channelId ? `support:${channelId}` : null, (frame) =>
    dispatch(localMessageChanged({ ...frame, requestId })),
  );

  const messages = useMemo(
    () =>
      mergeMessages(
        query.items ?? [],
        Object.values(localMessages).filter((message) => message.requestId === requestId),
      ),
    [query.items, localMessages, requestId],
  );
  return { query, messages };
}
