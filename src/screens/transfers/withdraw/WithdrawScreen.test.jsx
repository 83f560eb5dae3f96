import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { createProblemResponse } from '../../../../dev/fakes/createFakeApi';
import { createFakeBiometrics, createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { buildAccount } from '../../../../test/buildAccount';
import { buildTransfer, TRON_ADDRESS } from '../../../../test/buildTransfer';
import { enterPin } from '../../../../test/enterPin';
import { enterText, pressControl } from '../../../../test/formActions';
import { MARKET_ROUTES } from '../../../../test/marketFixtures';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { ROUTES } from '../../../navigation/routeNames';
import { WithdrawScreen } from './WithdrawScreen';

const PIN = '135790';
const CODE = '424242';
const INTENT = { id: 'intent-1', challenge: 'challenge-1', fee: '1' };
const XRP_RECIPIENT = { address: 'rExampleAddress', memo: '0', amount: '25' };
const TRON_MISMATCH = createProblemResponse(422, 'invalid_address', {
  reason: 'wrong_network',
  detectedNetworks: ['TRC20'],
});

const findEnabledButton = (name) => screen.findByRole('button', { name, disabled: false });
const waitForSheetToClose = () =>
  waitFor(() =>
    expect(screen.queryByRole('heading', { name: /PIN|e-mail/ })).not.toBeOnTheScreen(),
  );
const listConfirmations = (fakeApi) =>
  fakeApi.listRequests('POST /withdrawals').map(({ body }) => body);

function renderWithdraw({ asset = 'USDT', account, routes, services } = {}) {
  return renderWithProviders(<WithdrawScreen />, {
    params: { asset },
    services,
    routes: {
      ...MARKET_ROUTES,
      'GET /account': buildAccount(account),
      'GET /balances': { items: [{ asset, available: '100', locked: '0' }] },
      'POST /addresses/parse': ({ body }) =>
        body.network === 'TRC20'
          ? { address: TRON_ADDRESS, memo: null, amount: null }
          : TRON_MISMATCH,
      'POST /withdrawal-intents': INTENT,
      'POST /withdrawals': buildTransfer(),
      ...routes,
    },
  });
}

async function chooseNetwork(name) {
  await pressControl(/^Network:/);
  await fireEventAsync.press(screen.getByRole('radio', { name }));
}

async function confirmReview() {
  await chooseNetwork(/Tron/);
  await enterText('Address', TRON_ADDRESS);
  await enterText('Amount', '20');
  await pressControl('Withdraw');
  await pressControl('Confirm');
}

test('a rooted device gets a warning and no form', async () => {
  const { deviceInfo } = createFakeServices();
  await renderWithdraw({ services: { deviceInfo: { ...deviceInfo, isRooted: () => true } } });

  expect(await screen.findByText('Withdrawals are blocked on this device')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Address')).toBeNull();
});

test('a withdrawal hold shows when it ends', async () => {
  await renderWithdraw({
    account: { withdrawalHoldUntil: new Date(2099, 2, 4, 15, 30).toISOString() },
  });
  expect(await screen.findByText('Withdrawals resume on Mar 4, 2099 at 15:30')).toBeOnTheScreen();
});

describe('the form', () => {
  test('subtracts the fee for Max', async () => {
    await renderWithdraw({ asset: 'XRP' });
    await pressControl('Max');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('99');
  });

  test.each([
    ['9', 'The smallest withdrawal is 10 XRP.'],
    ['100', 'After the fee, you can withdraw up to 99 XRP.'],
    ['10.1234567', 'Use at most 6 decimal places on this network.'],
  ])('explains why amount=%s is refused', async (amount, expectedMessage) => {
    await renderWithdraw({ asset: 'XRP' });
    await enterText('Amount', amount);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('switches to the network of a misplaced address', async () => {
    await renderWithdraw();
    await chooseNetwork(/Ethereum/);
    await enterText('Amount', '20');
    await enterText('Address', TRON_ADDRESS);
    await pressControl('Use Tron');

    expect(await findEnabledButton('Withdraw')).toBeOnTheScreen();
  });

  test('offers no switch to a network that lacks the asset', async () => {
    await renderWithdraw({ asset: 'ETH' });
    await enterText('Address', TRON_ADDRESS);
    await screen.findByText('This address is for Tron, not Ethereum.');

    expect(screen.queryByText('Use Tron')).toBeNull();
  });

  test('fills the address, tag and amount from a scanned code', async () => {
    const CameraView = (props) => <View testID="camera" {...props} />;
    await renderWithdraw({
      asset: 'XRP',
      routes: { 'POST /addresses/parse': XRP_RECIPIENT },
      services: { qrScanner: { requestAccess: async () => 'granted', CameraView } },
    });
    await pressControl('Scan a QR code');
    await fireEventAsync(
      await screen.findByTestId('camera'),
      'scan',
      'xrp:rExampleAddress?dt=0&amount=25',
    );
    await screen.findByDisplayValue('rExampleAddress');

    expect(screen.getByLabelText('Destination tag')).toHaveDisplayValue('0');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('25');
  });

  test('clears a filled tag when the address changes', async () => {
    await renderWithdraw({ asset: 'XRP', routes: { 'POST /addresses/parse': XRP_RECIPIENT } });
    await enterText('Address', 'XExampleAddress');
    await screen.findByDisplayValue('rExampleAddress');
    await enterText('Address', '');

    expect(screen.getByLabelText('Destination tag')).toHaveDisplayValue('');
  });

  test('offers to paste when the camera is denied', async () => {
    const { services } = await renderWithdraw();
    services.clipboard.setText(TRON_ADDRESS);
    await pressControl('Scan a QR code');
    await screen.findByText('Camera access is off');
    await pressControl('Paste the address instead');

    expect(await screen.findByDisplayValue(TRON_ADDRESS)).toBeOnTheScreen();
  });
});

describe('confirmation', () => {
  test('sends the PIN and the code, then opens the transfer', async () => {
    const { fakeApi, navigationRef } = await renderWithdraw();
    await confirmReview();
    await enterPin(PIN);
    await enterText('6-digit code', CODE);

    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: ROUTES.transferDetail,
        params: { transferId: '7' },
      }),
    );
    expect(listConfirmations(fakeApi)).toEqual([{ intentId: INTENT.id, code: CODE, pin: PIN }]);
  });

  test('signs the challenge when biometrics are on', async () => {
    const { fakeApi } = await renderWithdraw({
      account: { biometricEnabled: true },
      services: { biometrics: createFakeBiometrics() },
    });
    await confirmReview();
    await enterText('6-digit code', CODE);
    await waitForSheetToClose();

    expect(listConfirmations(fakeApi)).toEqual([
      { intentId: INTENT.id, code: CODE, signature: btoa('signature:challenge-1') },
    ]);
  });

  test('asks only for the PIN again after a wrong PIN', async () => {
    const confirmWithdrawal = ({ body }) =>
      body.pin === PIN
        ? buildTransfer()
        : createProblemResponse(422, 'invalid_pin', { remainingAttempts: 4 });
    const { fakeApi } = await renderWithdraw({
      routes: { 'POST /withdrawals': confirmWithdrawal },
    });
    await confirmReview();
    await enterPin('111111');
    await enterText('6-digit code', CODE);
    await enterPin(PIN);
    await waitForSheetToClose();

    expect(listConfirmations(fakeApi).at(-1)).toEqual({
      intentId: INTENT.id,
      code: CODE,
      pin: PIN,
    });
  });

  test('repeats the same intent after a lost reply', async () => {
    const confirmWithdrawal = jest
      .fn(() => buildTransfer())
      .mockRejectedValueOnce(new TypeError('Network request failed'));
    const { fakeApi } = await renderWithdraw({
      routes: { 'POST /withdrawals': confirmWithdrawal },
    });
    await confirmReview();
    await enterPin(PIN);
    await enterText('6-digit code', CODE);
    await pressControl('Retry');
    await waitForSheetToClose();

    expect(fakeApi.listRequests('POST /withdrawal-intents')).toHaveLength(1);
    expect(listConfirmations(fakeApi)).toMatchObject([
      { intentId: INTENT.id },
      { intentId: INTENT.id },
    ]);
  });

  test('sends no second code when a changed fee is accepted', async () => {
    const { fakeApi } = await renderWithdraw({
      routes: { 'POST /withdrawal-intents': { ...INTENT, fee: '3' } },
    });
    await confirmReview();
    await screen.findByText(/The network fee has changed/);
    await pressControl('Confirm');
    await screen.findByText('Forgot PIN?');

    expect(fakeApi.listRequests('POST /withdrawal-intents')).toHaveLength(1);
  });

  test('stays on the review when the fee has changed', async () => {
    await renderWithdraw({ routes: { 'POST /withdrawal-intents': { ...INTENT, fee: '3' } } });
    await confirmReview();

    expect(await screen.findByText(/The network fee has changed/)).toBeOnTheScreen();
    expect(screen.getByText('23.00 USDT')).toBeOnTheScreen();
  });
});
