import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../test/renderWithProviders';
import { SupportButton } from './SupportButton';

test('the label includes the number of unread replies', async () => {
  await renderWithProviders(<SupportButton />, {
    routes: { 'GET /support-summary': { unreadCount: 2 } },
  });
  expect(
    await screen.findByRole('button', { name: 'Support, unread replies: 2' }),
  ).toBeOnTheScreen();
});
