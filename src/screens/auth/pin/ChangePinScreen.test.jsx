import { act, screen } from '@testing-library/react-native';
import { createProblemResponse } from '../../../../dev/fakes/createFakeApi';
import { buildAccount } from '../../../../test/buildAccount';
import { enterPin } from '../../../../test/enterPin';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { ChangePinScreen } from './ChangePinScreen';
import { checkPinOnDevice, savePinVerifier } from './pinVerifier';

const CURRENT_PIN = '135790';
const NEW_PIN = '246801';

async function changePin(response) {
  const view = await renderWithProviders(<ChangePinScreen />, {
    routes: { 'POST /auth/pin/verify': buildAccount(), 'POST /auth/pin': response },
  });
  await act(() => savePinVerifier(view.services.secureStorage, CURRENT_PIN));
  for (const pin of [CURRENT_PIN, NEW_PIN, NEW_PIN]) {
    await enterPin(pin);
  }
  return view;
}

test('a change sends both PINs and shows when withdrawals resume', async () => {
  const { fakeApi } = await changePin(
    buildAccount({ withdrawalHoldUntil: '2040-03-15T12:00:00.000Z' }),
  );
  expect(await screen.findByText(/Withdrawals resume: Mar \d+, 2040/)).toBeVisible();
  expect(fakeApi.listRequests('POST /auth/pin')).toMatchObject([
    { body: { pin: NEW_PIN, currentPin: CURRENT_PIN } },
  ]);
});

test('a change with an unknown outcome leaves the next unlock to the server', async () => {
  const { services } = await changePin(createProblemResponse(500, 'internal_error'));
  await screen.findByRole('alert');
  expect(await checkPinOnDevice(services.secureStorage, CURRENT_PIN)).toBeNull();
});

test('a refused currentPin returns to the first step', async () => {
  await changePin(createProblemResponse(422, 'invalid_pin', { remainingAttempts: 4 }));
  expect(await screen.findByText('Enter your current PIN')).toBeVisible();
});
