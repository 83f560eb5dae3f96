import { fetchBaseQuery } from '@reduxjs/toolkit/query/react';
import { serverReachabilityChanged } from '../store/connectionSlice';
import { kycPromptOpened } from '../store/kycPromptSlice';
import { selectToken, signedOut } from '../store/sessionSlice';

export const REQUEST_TIMEOUT_MS = 15_000;

/** React Native's fetch rejects with an AbortError for any abort reason, which would hide a timeout. */
function restoreTimeoutErrors(fetchRequest, querySignal) {
  return (request) =>
    fetchRequest(request).catch((error) => {
      if (request.signal.aborted && !querySignal.aborted) {
        throw Object.assign(new Error(`No response within timeout=${REQUEST_TIMEOUT_MS} ms`), {
          name: 'TimeoutError',
        });
      }
      throw error;
    });
}

/** Sends every API request, and handles the outcomes that are the same for all of them. */
export async function sendApiRequest(request, queryApi, extraOptions) {
  const { dispatch, getState, extra } = queryApi;
  const token = selectToken(getState());
  const sendRequest = fetchBaseQuery({
    baseUrl: extra.config.apiUrl,
    fetchFn: restoreTimeoutErrors(extra.services.transport.fetch, queryApi.signal),
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  const result = await sendRequest(request, queryApi, extraOptions);
  const { error } = result;

  if (error?.status !== 'TIMEOUT_ERROR' && !queryApi.signal.aborted) {
    dispatch(serverReachabilityChanged(error?.status !== 'FETCH_ERROR'));
  }
  // A late 401 for a previous token must not end the current session.
  if (error?.status === 401 && token !== null && token === selectToken(getState())) {
    dispatch(signedOut());
  }
  if (error?.data?.code === 'kyc_required') {
    dispatch(kycPromptOpened());
  }
  return result;
}
