import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { DevicesScreen } from './DevicesScreen';

const TIMES = { createdAt: '2026-01-05T09:00:00.000Z', lastActiveAt: '2026-01-06T09:00:00.000Z' };

test('signing another device out removes it from the list', async () => {
  const items = [
    { id: '1', name: 'iPhone', isCurrent: true, ...TIMES },
    { id: '2', name: 'Pixel 9', isCurrent: false, ...TIMES },
  ];
  await renderWithProviders(<DevicesScreen />, {
    routes: { 'GET /devices': { items }, 'DELETE /devices/2': () => items.pop() },
  });

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Sign out Pixel 9' }));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Sign out device' }));

  await waitFor(() => expect(screen.queryByText('Pixel 9')).not.toBeOnTheScreen());
});
