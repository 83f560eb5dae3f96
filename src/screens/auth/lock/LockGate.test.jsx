import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';
import { createProblemResponse, rejectWithNetworkError } from '../../../../dev/fakes/createFakeApi';
import { createFakeBiometrics, createFakeStorage } from '../../../../dev/fakes/createFakeServices';
import { buildAccount } from '../../../../test/buildAccount';
import { changeAppState } from '../../../../test/changeAppState';
import { enterPin } from '../../../../test/enterPin';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { selectIsSignedIn } from '../../../store/sessionSlice';
import { INSTALL_MARKER_KEY } from '../../../store/startSessionSync';
import { AccountHost } from '../AccountHost';
import { checkPinOnDevice, savePinVerifier } from '../pin/pinVerifier';
import { LockGate } from './LockGate';

const PIN = '135790';
const OTHER_PIN = '246801';
const BALANCE_TEXT = '100 USDT';

const OFFLINE_ROUTES = {
  'GET /account': rejectWithNetworkError,
  'POST /auth/pin/verify': rejectWithNetworkError,
  'DELETE /auth/session': rejectWithNetworkError,
};

/** Renders a cold start with a stored session. */
async function renderLocked({
  hasVerifier = true,
  keychainItems,
  preferences = {},
  routes,
  services,
} = {}) {
  const secureStorage = createFakeStorage({ sessionToken: 'token' });
  if (hasVerifier) {
    await savePinVerifier(secureStorage, PIN);
  }
  Object.entries(keychainItems ?? {}).forEach(([key, value]) =>
    secureStorage.items.set(key, value),
  );
  const storage = createFakeStorage({
    [INSTALL_MARKER_KEY]: 'true',
    'preferences.v1': JSON.stringify(preferences),
  });
  return renderWithProviders(
    <LockGate>
      <Text>{BALANCE_TEXT}</Text>
      <AccountHost />
    </LockGate>,
    {
      isSignedIn: false,
      routes: { 'GET /account': buildAccount(), ...routes },
      services: { storage, secureStorage, ...services },
    },
  );
}

const expectUnlocked = async () => expect(await screen.findByText(BALANCE_TEXT)).toBeVisible();
const expectSignedOut = (store) =>
  waitFor(() => expect(selectIsSignedIn(store.getState())).toBe(false));

test('a wrong PIN keeps the content hidden and shows the attempts left', async () => {
  await renderLocked();
  await enterPin(OTHER_PIN);
  expect(await screen.findByText('Wrong PIN. Attempts left: 4.')).toBeVisible();
  expect(screen.queryByText(BALANCE_TEXT)).toBeNull();
});

test('the PIN unlocks offline', async () => {
  await renderLocked({ routes: OFFLINE_ROUTES });
  await enterPin(PIN);
  await expectUnlocked();
});

test('the fifth wrong PIN signs out, counting those before a restart', async () => {
  const { store } = await renderLocked({
    keychainItems: { pinFailureCount: '4' },
    routes: OFFLINE_ROUTES,
  });
  await enterPin(OTHER_PIN);
  await expectSignedOut(store);
});

test('without a verifier, a PIN that the server accepts becomes the verifier', async () => {
  const { services } = await renderLocked({
    hasVerifier: false,
    routes: { 'POST /auth/pin/verify': buildAccount() },
  });
  await enterPin(PIN);
  await expectUnlocked();
  expect(await checkPinOnDevice(services.secureStorage, PIN)).toMatchObject({ isMatch: true });
});

test('without a verifier, an offline unlock asks for a connection', async () => {
  await renderLocked({ hasVerifier: false, routes: OFFLINE_ROUTES });
  await enterPin(PIN);
  expect(await screen.findByText('Go online for the first unlock on this phone.')).toBeVisible();
});

test('pin_locked from the server revokes the session', async () => {
  const { store, fakeApi } = await renderLocked({
    hasVerifier: false,
    routes: { 'POST /auth/pin/verify': createProblemResponse(422, 'pin_locked') },
  });
  await enterPin(PIN);
  await expectSignedOut(store);
  expect(fakeApi.listRequests('DELETE /auth/session')).toHaveLength(1);
});

test('biometrics unlock offline', async () => {
  await renderLocked({
    preferences: { hasBiometricKey: true },
    routes: OFFLINE_ROUTES,
    services: { biometrics: createFakeBiometrics() },
  });
  await expectUnlocked();
});

test('an invalidated biometric key is registered again after the PIN', async () => {
  const biometrics = createFakeBiometrics();
  jest
    .spyOn(biometrics, 'signPayload')
    .mockRejectedValueOnce(new Error('Key permanently invalidated'));
  const account = buildAccount({ biometricEnabled: true });
  const { fakeApi, services } = await renderLocked({
    routes: { 'GET /account': account, 'PUT /auth/biometric-key': account },
    services: { biometrics },
  });
  await waitFor(() => expect(services.toast.messages).toHaveLength(1));
  await enterPin(PIN);
  await expectUnlocked();
  expect(fakeApi.listRequests('PUT /auth/biometric-key')).toMatchObject([{ body: { pin: PIN } }]);
});

test('an account without a PIN is not locked', async () => {
  await renderLocked({
    hasVerifier: false,
    routes: { 'GET /account': buildAccount({ hasPin: false }) },
  });
  await expectUnlocked();
});

test('resetting a forgotten PIN replaces the verifier and unlocks', async () => {
  const { services } = await renderLocked({
    routes: {
      'POST /auth/pin-reset/code': {},
      'POST /auth/pin-reset/verify': {},
      'POST /auth/pin-reset': buildAccount(),
    },
  });
  await fireEventAsync.press(screen.getByText('Forgot PIN?'));
  await fireEventAsync.press(screen.getByText('Send code'));
  await fireEventAsync.changeText(await screen.findByLabelText('6-digit code'), '123456');
  await enterPin(OTHER_PIN);
  await enterPin(OTHER_PIN);
  await fireEventAsync.press(await screen.findByText('Done'));
  await expectUnlocked();
  expect(await checkPinOnDevice(services.secureStorage, OTHER_PIN)).toMatchObject({
    isMatch: true,
  });
});

test('the content is covered while the app is inactive', async () => {
  await renderWithProviders(<LockGate />);
  await act(async () => changeAppState('inactive'));
  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  await act(async () => changeAppState('active'));
  expect(screen.queryByTestId('privacy-cover')).toBeNull();
});

test("Android's Back returns from the PIN reset to the lock screen", async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderLocked();
  await fireEventAsync.press(screen.getByText('Forgot PIN?'));
  await act(async () => addListener.mock.calls.findLast(([, handleBack]) => handleBack()));
  platform.restore();
  expect(screen.getByText('Enter your PIN')).toBeVisible();
});
