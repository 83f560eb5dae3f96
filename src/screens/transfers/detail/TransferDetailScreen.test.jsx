import { act, screen } from '@testing-library/react-native';
import { buildTransfer } from '../../../../test/buildTransfer';
import { pressControl } from '../../../../test/formActions';
import { MARKET_ROUTES } from '../../../../test/marketFixtures';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { ROUTES } from '../../../navigation/routeNames';
import { TransferDetailScreen } from './TransferDetailScreen';

function renderDetail(transfer) {
  return renderWithProviders(<TransferDetailScreen />, {
    params: { transferId: '7' },
    routes: { ...MARKET_ROUTES, 'GET /transfers/7': transfer },
  });
}

test('follows the confirmation count', async () => {
  const deposit = buildTransfer({ type: 'deposit', status: 'confirming', confirmations: 3 });
  const { fakeApi, socket } = await renderDetail(deposit);
  await screen.findByText('3 of 12 confirmations');

  fakeApi.routes['GET /transfers/7'] = { ...deposit, confirmations: 4 };
  act(() => socket.sendFrame({ t: 'transfer', ...deposit, confirmations: 4 }));

  expect(await screen.findByText('4 of 12 confirmations')).toBeOnTheScreen();
});

test('cancels an unsent withdrawal after confirmation', async () => {
  const { fakeApi } = await renderDetail(buildTransfer());
  await pressControl('Cancel withdrawal');
  const cancelledWithdrawal = buildTransfer({ status: 'failed', failureReason: 'cancelled' });
  fakeApi.routes['DELETE /withdrawals/7'] = cancelledWithdrawal;
  fakeApi.routes['GET /transfers/7'] = cancelledWithdrawal;
  await pressControl('Yes, cancel it');

  expect(await screen.findByText('Cancelled by you')).toBeOnTheScreen();
  expect(fakeApi.listRequests('DELETE /withdrawals/7')).toHaveLength(1);
});

test('offers no cancellation once a withdrawal is sent', async () => {
  await renderDetail(buildTransfer({ status: 'confirming', txHash: 'abc123' }));
  await screen.findByText('abc123');

  expect(screen.queryByRole('button', { name: 'Cancel withdrawal' })).toBeNull();
});

test('starts a support request with the reference of the transfer', async () => {
  const { navigationRef } = await renderDetail(buildTransfer());
  await pressControl('Get help with this withdrawal');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: ROUTES.newSupportRequest,
    params: { category: 'withdrawal', reference: { type: 'transfer', id: '7' } },
  });
});
