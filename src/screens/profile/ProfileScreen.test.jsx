import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createProblemResponse } from '../../../dev/fakes/createFakeApi';
import { createFakeBiometrics, createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildAccount } from '../../../test/buildAccount';
import { enterPin } from '../../../test/enterPin';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { ROUTES, TABS } from '../../navigation/routeNames';
import { selectIsSignedIn, signedOut } from '../../store/sessionSlice';
import { ProfileScreen } from './ProfileScreen';

const renderProfile = ({ routes, services }) =>
  renderWithProviders(<ProfileScreen />, {
    routes: { 'GET /account': buildAccount(), ...routes },
    services,
  });

const pressButton = async (name) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

test('warns on a rooted phone', async () => {
  await renderProfile({
    services: { deviceInfo: { ...createFakeServices().deviceInfo, isRooted: () => true } },
  });
  await screen.findByText('trader@example.com');
  expect(screen.getByText(/rooted or jailbroken/)).toBeVisible();
});

test('a wrong PIN leaves no biometric key on the phone', async () => {
  const biometrics = createFakeBiometrics();
  await renderProfile({
    services: { biometrics },
    routes: {
      'PUT /auth/biometric-key': createProblemResponse(422, 'invalid_pin', {
        remainingAttempts: 4,
      }),
    },
  });
  const deleteKey = jest.spyOn(biometrics, 'deleteKey');
  await fireEventAsync.press(await screen.findByRole('switch'));
  await enterPin('000000');
  await screen.findByText('Wrong PIN. Attempts left: 4.');
  expect(deleteKey).toHaveBeenCalledTimes(1);
});

describe('data deletion', () => {
  const createRefusal = (blocker) =>
    createProblemResponse(409, 'deletion_blocked', { blockers: [blocker] });

  async function requestDeletion(response) {
    const view = await renderProfile({
      routes: { 'POST /account/deletion': response, 'POST /account/forfeits': {} },
    });
    await pressButton('Request data deletion');
    await pressButton('Delete my data');
    return view;
  }

  test('an accepted request signs out', async () => {
    const { store } = await requestDeletion({});
    await waitFor(() => expect(selectIsSignedIn(store.getState())).toBe(false));
  });

  test('the deletion is confirmed when the sign-out precedes the reply', async () => {
    const { store, fakeApi, services } = await renderProfile({});
    fakeApi.routes['POST /account/deletion'] = () => {
      store.dispatch(signedOut());
    };
    await pressButton('Request data deletion');
    await pressButton('Delete my data');
    await waitFor(() =>
      expect(services.toast.messages).toEqual(['Your data will be deleted in 14 days']),
    );
  });

  test.each([
    {
      action: 'Withdraw: 100.00 USDT',
      blocker: { type: 'balance', asset: 'USDT', amount: '100', resolution: 'withdraw' },
      expectedRoute: { name: ROUTES.withdraw, params: { asset: 'USDT' } },
    },
    {
      action: 'Convert: 120 ADA',
      blocker: { type: 'balance', asset: 'ADA', amount: '120', resolution: 'convert' },
      expectedRoute: {
        params: { screen: TABS.trade, params: { mode: 'convert', fromAsset: 'ADA' } },
      },
    },
    {
      action: 'Close: ETHUSDT long',
      blocker: { type: 'position', id: '1', asset: 'ETH', symbol: 'ETHUSDT', side: 'long' },
      expectedRoute: { params: { screen: TABS.futures } },
    },
    {
      action: 'Cancel: BTC/USDT',
      blocker: { type: 'order', asset: 'BTC', symbol: 'BTC-USDT' },
      expectedRoute: { params: { screen: TABS.orders } },
    },
    {
      action: 'View: 0.5 BTC',
      blocker: { type: 'transfer', id: '7', asset: 'BTC', amount: '0.5' },
      expectedRoute: { name: ROUTES.transferDetail, params: { transferId: '7' } },
    },
  ])(
    '"$action" opens the screen that clears the blocker',
    async ({ action, blocker, expectedRoute }) => {
      const { navigationRef } = await requestDeletion(createRefusal(blocker));
      await pressButton(action);
      expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
    },
  );

  test('giving up the last blocker asks again instead of deleting', async () => {
    const dust = { asset: 'DOGE', amount: '0.4' };
    const { fakeApi } = await requestDeletion(
      createRefusal({ ...dust, type: 'balance', resolution: 'forfeit' }),
    );
    await pressButton('Give up: 0.4 DOGE');
    await pressButton('Give up balance');
    await screen.findByText('Delete your account and data?');
    expect(fakeApi.listRequests('POST /account/forfeits')).toMatchObject([{ body: dust }]);
    expect(fakeApi.listRequests('POST /account/deletion')).toHaveLength(1);
  });
});
