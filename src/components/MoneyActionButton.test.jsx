import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { buildAccount } from '../../test/buildAccount';
import { renderWithProviders } from '../../test/renderWithProviders';
import { useAccount } from '../hooks/useAccount';
import { ROUTES } from '../navigation/routeNames';
import { RestrictionSheet } from '../screens/auth/RestrictionSheet';
import { AppText } from './AppText';
import { MoneyActionButton } from './MoneyActionButton';

const AccountEmail = () => <AppText>{useAccount().account?.email}</AppText>;

async function renderButton({ account, isDisabled }) {
  const onPress = jest.fn();
  const view = await renderWithProviders(
    <>
      <AccountEmail />
      <MoneyActionButton label="Buy" isDisabled={isDisabled} onPress={onPress} />
      <RestrictionSheet />
    </>,
    { isSignedIn: Boolean(account), routes: { 'GET /account': account } },
  );
  if (account) {
    await screen.findByText(account.email);
  }
  return { ...view, onPress };
}

const pressButton = (name) => fireEventAsync.press(screen.getByRole('button', { name }));

test('calls onPress for a verified trader', async () => {
  const { onPress } = await renderButton({ account: buildAccount() });
  await pressButton('Buy');
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('leads a visitor to Welcome, even from an incomplete form', async () => {
  const { navigationRef } = await renderButton({ isDisabled: true });
  await pressButton('Sign in');
  expect(navigationRef.getCurrentRoute().name).toBe(ROUTES.welcome);
});

test('leads an unverified trader through the KYC prompt to Verification', async () => {
  const { navigationRef, onPress } = await renderButton({
    account: buildAccount({ kycStatus: 'none' }),
  });
  await pressButton('Buy');
  await pressButton('Verify now');
  expect(navigationRef.getCurrentRoute().name).toBe(ROUTES.verification);
  expect(onPress).not.toHaveBeenCalled();
});

test('leads a frozen account to Support', async () => {
  const { navigationRef } = await renderButton({
    account: buildAccount({ frozenAt: '2026-02-01T00:00:00.000Z' }),
  });
  await pressButton('Account frozen');
  await pressButton('Contact Support');
  expect(navigationRef.getCurrentRoute().name).toBe(ROUTES.newSupportRequest);
});

test('is disabled offline', async () => {
  const { services } = await renderButton({ account: buildAccount() });
  await act(async () => services.network.setHasNetwork(false));
  expect(screen.getByRole('button', { name: 'You are offline' })).toBeDisabled();
});
