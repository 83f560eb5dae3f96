import { createFakeApi, createProblemResponse } from '../../dev/fakes/createFakeApi';
import { selectIsOffline } from '../store/connectionSlice';
import { createStore } from '../store/createStore';
import { selectIsKycPromptOpen } from '../store/kycPromptSlice';
import { selectToken, signedIn } from '../store/sessionSlice';
import { REQUEST_TIMEOUT_MS } from './baseQuery';
import { api, getErrorCode } from '.';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

function requestBalances(respond) {
  const fakeApi = createFakeApi({ 'GET /balances': respond });
  const store = createStore({
    config: { apiUrl: 'https://api.daric.test' },
    services: { transport: fakeApi },
  });
  store.dispatch(signedIn({ token: 'token' }));
  return { store, fakeApi, resultPromise: store.dispatch(api.endpoints.listBalances.initiate()) };
}

const waitForAbort = ({ signal }) =>
  new Promise((resolve, reject) =>
    signal.addEventListener('abort', () => reject(new DOMException('Aborted', 'AbortError'))),
  );

test('a request carries the bearer token', async () => {
  const { fakeApi, resultPromise } = requestBalances({ items: [] });
  await resultPromise;
  expect(fakeApi.requests[0].headers.get('Authorization')).toBe('Bearer token');
});

test('a request without a response fails with code=timeout after 15 s', async () => {
  const { resultPromise } = requestBalances(waitForAbort);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(getErrorCode((await resultPromise).error)).toBe('timeout');
});

test('an unreachable server marks the app offline', async () => {
  const { store, resultPromise } = requestBalances(() =>
    Promise.reject(new TypeError('Network request failed')),
  );
  await resultPromise;
  expect(selectIsOffline(store.getState())).toBe(true);
});

test('401 signs out', async () => {
  const { store, resultPromise } = requestBalances(createProblemResponse(401, 'invalid_session'));
  await resultPromise;
  expect(selectToken(store.getState())).toBeNull();
});

test('401 for a previous token keeps the current session', async () => {
  const { store, resultPromise } = requestBalances(() => {
    store.dispatch(signedIn({ token: 'new-token' }));
    return createProblemResponse(401, 'invalid_session');
  });
  await resultPromise;
  expect(selectToken(store.getState())).toBe('new-token');
});

test('403 kyc_required opens the verification prompt', async () => {
  const { store, resultPromise } = requestBalances(createProblemResponse(403, 'kyc_required'));
  await resultPromise;
  expect(selectIsKycPromptOpen(store.getState())).toBe(true);
});
