import { api } from '../../api';
import { getErrorCode, isOutcomeUnknown } from '../../api/errors';

// A query without data shows its error and a Retry button, which a retry replaces with a skeleton.
const VISIBLE_ERROR_RETRY_INTERVAL_MS = 30_000;

const isTransientError = (error) => isOutcomeUnknown(error) || error.status === 429;

function isRetryDue({ isError, isFetchNextPageError, error, data, startedTimeStamp }) {
  if (!isError || isFetchNextPageError || !isTransientError(error)) {
    return false;
  }
  return (
    data !== undefined ||
    getErrorCode(error) === 'offline' ||
    Date.now() - startedTimeStamp >= VISIBLE_ERROR_RETRY_INTERVAL_MS
  );
}

/** Repeats the queries whose last request failed, because a failed refetch leaves stale data on screen. */
export const retryFailedQueries = () => (dispatch, getState) => {
  for (const endpoint of Object.values(api.endpoints)) {
    for (const argument of api.util.selectCachedArgsForQuery(getState(), endpoint.name)) {
      if (isRetryDue(endpoint.select(argument)(getState()))) {
        dispatch(endpoint.initiate(argument, { subscribe: false, forceRefetch: true }));
      }
    }
  }
};
