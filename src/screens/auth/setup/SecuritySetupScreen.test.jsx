import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createFakeBiometrics } from '../../../../dev/fakes/createFakeServices';
import { buildAccount } from '../../../../test/buildAccount';
import { enterPin } from '../../../../test/enterPin';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { SecuritySetupScreen } from './SecuritySetupScreen';

const PIN = '135790';

function renderSetup({ hasPin = false, biometrics = createFakeBiometrics() } = {}) {
  const account = buildAccount({ hasPin, termsAcceptedAt: null });
  return renderWithProviders(<SecuritySetupScreen />, {
    services: { biometrics },
    routes: {
      'GET /account': account,
      'POST /auth/pin': () => Object.assign(account, { hasPin: true }),
      'PUT /auth/biometric-key': account,
      'PATCH /account': account,
    },
  });
}

async function completeSetup(fakeApi) {
  await enterPin(PIN);
  await enterPin(PIN);
  await fireEventAsync.press(await screen.findByRole('checkbox'));
  await fireEventAsync.press(screen.getByText('Finish setup'));
  await waitFor(() =>
    expect(fakeApi.listRequests('PATCH /account')).toMatchObject([
      { body: { hasAcceptedTerms: true } },
    ]),
  );
}

test('a different confirmation restarts the entry and saves nothing', async () => {
  const { fakeApi } = await renderSetup();
  await enterPin(PIN);
  await enterPin('246801');
  expect(screen.getByRole('alert')).toHaveTextContent(/didn't match/);
  expect(fakeApi.listRequests('POST /auth/pin')).toEqual([]);
});

test('finishing registers a biometric key with the new PIN', async () => {
  const { fakeApi } = await renderSetup();
  await completeSetup(fakeApi);
  expect(fakeApi.listRequests('PUT /auth/biometric-key')).toMatchObject([{ body: { pin: PIN } }]);
});

test('a cancelled biometric prompt finishes without a key', async () => {
  const { fakeApi } = await renderSetup({
    biometrics: { ...createFakeBiometrics(), signPayload: async () => null },
  });
  await completeSetup(fakeApi);
  expect(fakeApi.listRequests('PUT /auth/biometric-key')).toEqual([]);
});

test('an account with a PIN resumes at the terms, which it must accept', async () => {
  await renderSetup({ hasPin: true });
  expect(await screen.findByRole('button', { name: 'Finish setup' })).toBeDisabled();
});
