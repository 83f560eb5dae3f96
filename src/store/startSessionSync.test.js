import { createFakeServices, createFakeStorage } from '../../dev/fakes/createFakeServices';
import { buildAccount } from '../../test/buildAccount';
import { changeAppState } from '../../test/changeAppState';
import { api } from '../api';
import { createStore } from './createStore';
import { startSession } from './sessionActions';
import { LOCK_DELAY_MS, selectIsLocked, selectToken, signedOut } from './sessionSlice';
import { INSTALL_MARKER_KEY, startSessionSync } from './startSessionSync';

const stopFunctions = [];
const flushPromises = () => new Promise(setImmediate);

afterEach(() => {
  stopFunctions.splice(0).forEach((stop) => stop());
  jest.useRealTimers();
});

async function launchApp(services) {
  const store = createStore({ config: {}, services });
  stopFunctions.push(await startSessionSync({ store, services }), () =>
    store.dispatch(api.util.resetApiState()),
  );
  return store;
}

async function launchAndSignIn(services = createFakeServices()) {
  const store = await launchApp(services);
  store.dispatch(startSession({ token: 'token', user: buildAccount() }));
  await flushPromises();
  return { store, services };
}

test('a cold start restores the session locked', async () => {
  const { services } = await launchAndSignIn();
  const store = await launchApp(services);
  expect(store.getState().session).toMatchObject({ token: 'token', isLocked: true });
});

test('the first launch clears what a previous install left in the keychain', async () => {
  const secureStorage = createFakeStorage({ sessionToken: 'token', pinVerifier: '{}' });
  const store = await launchApp(createFakeServices({ secureStorage }));
  expect(selectToken(store.getState())).toBeNull();
  expect(secureStorage.items.size).toBe(0);
});

test('a keychain failure is reported and the app starts signed out', async () => {
  const { services } = await launchAndSignIn();
  const keychainError = new Error('Keychain unavailable');
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(keychainError);
  const captureError = jest.spyOn(services.crashReporter, 'captureError');
  const store = await launchApp(services);
  expect(selectToken(store.getState())).toBeNull();
  expect(captureError).toHaveBeenCalledWith(keychainError);
});

test('signing out empties the keychain and the API cache', async () => {
  const { store, services } = await launchAndSignIn();
  store.dispatch(signedOut());
  await flushPromises();
  expect(services.secureStorage.items.size).toBe(0);
  expect(store.getState().api.queries).toEqual({});
});

test("signing in removes a previous account's PIN verifier", async () => {
  const storage = createFakeStorage({ [INSTALL_MARKER_KEY]: 'true' });
  const secureStorage = createFakeStorage({ pinVerifier: '{}' });
  await launchAndSignIn(createFakeServices({ storage, secureStorage }));
  expect([...secureStorage.items.keys()]).toEqual(['sessionToken']);
});

test('the crash reporter has the user id only while signed in', async () => {
  const services = createFakeServices();
  const setUserId = jest.spyOn(services.crashReporter, 'setUserId');
  const { store } = await launchAndSignIn(services);
  store.dispatch(signedOut());
  expect(setUserId.mock.calls).toEqual([['user-1'], [null]]);
});

test.each([
  { elapsedMs: LOCK_DELAY_MS - 1, expectedIsLocked: false },
  { elapsedMs: LOCK_DELAY_MS, expectedIsLocked: true },
  { elapsedMs: -1000, expectedIsLocked: true },
])(
  'isLocked is $expectedIsLocked after $elapsedMs ms in the background',
  async ({ elapsedMs, expectedIsLocked }) => {
    const { store } = await launchAndSignIn();
    jest.useFakeTimers();
    changeAppState('background');
    jest.setSystemTime(Date.now() + elapsedMs);
    changeAppState('active');
    expect(selectIsLocked(store.getState())).toBe(expectedIsLocked);
  },
);
