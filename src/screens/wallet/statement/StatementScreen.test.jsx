import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { StatementScreen } from './StatementScreen';

const ACCOUNT = {
  id: 'trader',
  email: 'trader@example.com',
  createdAt: '2025-01-01T12:00:00.000Z',
  language: 'en',
};

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 5, 15, 9, 41) }));
afterEach(() => jest.useRealTimers());

async function submitFirstDay(text) {
  const { fakeApi } = await renderWithProviders(<StatementScreen />, {
    routes: { 'GET /account': ACCOUNT, 'POST /statements': { entryCount: 3 } },
  });
  fireEvent.changeText(await screen.findByLabelText('First day'), text);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Send statement' }));
  return fakeApi;
}

test('a typed first day is sent as its local midnight', async () => {
  const fakeApi = await submitFirstDay('25.03.2026');
  await screen.findByText('Your statement is on its way');
  expect(fakeApi.listRequests('POST /statements')[0].body).toEqual({
    from: new Date(2026, 2, 25).toISOString(),
    to: new Date(2026, 5, 16).toISOString(),
  });
});

test('an ambiguous date is refused at its field with both readings', async () => {
  const fakeApi = await submitFirstDay('03/05/2026');
  expect(screen.getByText(/^This could be Mar 5 or May 3\./)).toBeOnTheScreen();
  expect(fakeApi.listRequests('POST /statements')).toEqual([]);
});
