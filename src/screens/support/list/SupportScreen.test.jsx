import { act, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { buildSupportRequest } from '../../../../test/supportFixtures';
import { SupportScreen } from './SupportScreen';

const LIST_ROUTE = 'GET /support-requests';

const renderList = (items) =>
  renderWithProviders(<SupportScreen />, { routes: { [LIST_ROUTE]: { items, nextCursor: null } } });

test('shows "No requests" for an empty list', async () => {
  await renderList([]);
  expect(await screen.findByText('No requests')).toBeOnTheScreen();
});

test('a support_request frame refreshes the status and the unread mark', async () => {
  const { fakeApi, socket } = await renderList([buildSupportRequest()]);
  await screen.findByText('Open');

  fakeApi.routes[LIST_ROUTE].items = [
    buildSupportRequest({ status: 'awaiting_user', unreadCount: 2 }),
  ];
  await act(async () => socket.sendFrame({ t: 'support_request', id: '1042' }));

  expect(await screen.findByText('Awaiting your reply')).toBeOnTheScreen();
  expect(screen.getByLabelText('Unread replies: 2')).toBeOnTheScreen();
});
