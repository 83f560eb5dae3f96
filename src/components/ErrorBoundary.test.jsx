import { screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../test/renderWithProviders';
import { AppText } from './AppText';
import { ErrorBoundary } from './ErrorBoundary';

const RENDER_ERROR = new Error('Render failed');

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

async function renderFailingScreen() {
  const onError = jest.fn();
  const FailingScreen = jest.fn(() => {
    throw RENDER_ERROR;
  });
  await renderWithProviders(
    <ErrorBoundary onError={onError}>
      <FailingScreen />
    </ErrorBoundary>,
  );
  return { onError, FailingScreen };
}

test('a render error is reported', async () => {
  const { onError } = await renderFailingScreen();
  expect(onError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('Retry renders the children again', async () => {
  const { FailingScreen } = await renderFailingScreen();
  FailingScreen.mockImplementation(() => <AppText>Markets</AppText>);
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Markets')).toBeOnTheScreen();
});
