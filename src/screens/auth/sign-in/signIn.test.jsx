import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createProblemResponse } from '../../../../dev/fakes/createFakeApi';
import { buildAccount } from '../../../../test/buildAccount';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { ROUTES } from '../../../navigation/routeNames';
import { selectToken } from '../../../store/sessionSlice';
import { SignInCodeScreen } from './SignInCodeScreen';
import { WelcomeScreen } from './WelcomeScreen';

describe('Welcome', () => {
  async function submitEmail(text, response = {}) {
    const view = await renderWithProviders(<WelcomeScreen />, {
      isSignedIn: false,
      routes: { 'POST /auth/code': response },
    });
    await fireEventAsync.changeText(screen.getByLabelText('E-mail address'), text);
    await fireEventAsync.press(screen.getByText('Continue'));
    return view;
  }

  test('opens code entry for the normalized address', async () => {
    const { navigationRef } = await submitEmail(' Trader@Example.com ');
    await waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({
        name: ROUTES.signInCode,
        params: { email: 'trader@example.com' },
      }),
    );
  });

  test('opens code entry when a code was sent moments ago', async () => {
    const refusal = createProblemResponse(429, 'code_resend_too_soon', { retryAfterSeconds: 40 });
    const { navigationRef } = await submitEmail('trader@example.com', refusal);
    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(ROUTES.signInCode));
  });

  test('sends no request for an invalid address', async () => {
    const { fakeApi } = await submitEmail('trader@example');
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
    expect(fakeApi.listRequests('POST /auth/code')).toEqual([]);
  });
});

describe('code entry', () => {
  async function enterCode(text, response) {
    const view = await renderWithProviders(<SignInCodeScreen />, {
      isSignedIn: false,
      params: { email: 'trader@example.com', resendAtMs: 0 },
      routes: { 'POST /auth/verify': response },
    });
    await fireEventAsync.changeText(screen.getByLabelText('6-digit code'), text);
    return view;
  }

  test('signs in with a code pasted as "123 456"', async () => {
    const { store, fakeApi } = await enterCode('123 456', {
      token: 'new-token',
      user: buildAccount(),
    });
    await waitFor(() => expect(selectToken(store.getState())).toBe('new-token'));
    expect(fakeApi.listRequests('POST /auth/verify')).toMatchObject([{ body: { code: '123456' } }]);
  });

  test('clears a wrong code', async () => {
    await enterCode('123456', createProblemResponse(422, 'invalid_code'));
    expect(await screen.findByRole('alert')).toHaveTextContent(/That code is wrong/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('keeps the code after a server failure', async () => {
    await enterCode('123456', createProblemResponse(500, 'internal_error'));
    await screen.findByRole('alert');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
  });
});
