import { createScreenCapturer } from '../support/createScreenCapturer.js';
import { enterPin } from '../support/enterPin.js';
import { expect, openTab, test, TEST_PIN } from '../support/fixtures.js';
import {
  addVirtualAuthenticator,
  clickButton,
  fillVerificationForm,
  openProfile,
} from '../support/profile.js';

const captureWhenVisible = createScreenCapturer('profile');

const closeSheet = (page) => page.keyboard.press('Escape');

test('settings', async ({ page, server, signInTrader }) => {
  const { userId } = await signInTrader({ email: 'trader@example.com' });
  const { pool, services } = server.context;
  await services.auth.createSession(pool, userId, { name: 'Pixel 9', platform: 'android' });
  await addVirtualAuthenticator(page);
  await openProfile(page);

  await page.getByRole('switch').click();
  await captureWhenVisible(page, 'Enter your PIN', 'pin-sheet');
  await enterPin(page, TEST_PIN);
  await expect(page.getByRole('switch')).toBeChecked();

  await clickButton(page, /^Passkeys/);
  await captureWhenVisible(page, 'No passkeys yet', 'passkeys-empty');
  await clickButton(page, 'Add a passkey');
  await enterPin(page, TEST_PIN);
  await captureWhenVisible(page, 'Added:', 'passkeys');
  await clickButton(page, /^Remove the passkey/);
  await captureWhenVisible(page, 'Remove this passkey?', 'passkey-remove');
  await closeSheet(page);
  await clickButton(page, 'Back');

  await clickButton(page, /^Devices/);
  await captureWhenVisible(page, 'Pixel 9', 'devices');
  await clickButton(page, 'Sign out Pixel 9');
  await captureWhenVisible(page, 'Sign out Pixel 9?', 'device-sign-out');
  await closeSheet(page);
  await clickButton(page, 'Back');

  await captureWhenVisible(page, 'Verified', 'main');
  await clickButton(page, /^Language/);
  await captureWhenVisible(page, 'Same as phone', 'language');
  await closeSheet(page);
  await clickButton(page, /^Appearance/);
  await captureWhenVisible(page, 'Dark', 'appearance');
  await closeSheet(page);
  await clickButton(page, 'Change PIN');
  await captureWhenVisible(page, 'Enter your current PIN', 'change-pin');
  await clickButton(page, 'Back');
  await clickButton(page, 'Terms and privacy');
  await captureWhenVisible(page, 'Who can use Daric', 'legal');
  await page.getByRole('tab', { name: 'Privacy notice' }).click();
  await captureWhenVisible(page, 'What we collect', 'privacy');
  await clickButton(page, 'Back');
  await clickButton(page, 'Sign out');
  await captureWhenVisible(page, 'Sign out of Daric?', 'sign-out');
});

test('verification', async ({ page, server, signInTrader }) => {
  const { email } = await signInTrader({ kycStatus: 'none' });
  await openProfile(page);
  await clickButton(page, /Not verified/);
  await captureWhenVisible(page, 'Verify your identity', 'verification-none');
  await clickButton(page, 'Start verification');
  await captureWhenVisible(page, 'Legal name', 'verification-form');
  await clickButton(page, 'Submit for review');
  await captureWhenVisible(page, 'Check the marked fields', 'verification-form-errors');
  await clickButton(page, /^Country or region/);
  await captureWhenVisible(page, 'Albania', 'verification-countries');
  await closeSheet(page);
  await fillVerificationForm(page);
  await captureWhenVisible(page, 'Added', 'verification-form-filled');
  await clickButton(page, 'Back');
  await captureWhenVisible(page, 'Discard your details?', 'verification-discard');
  await closeSheet(page);

  await clickButton(page, 'Submit for review');
  await captureWhenVisible(page, 'Review in progress', 'verification-pending');
  await server.api.post('/dev/kyc', { email, kycStatus: 'rejected' });
  await captureWhenVisible(page, "We couldn't verify you", 'verification-rejected');
  await server.api.post('/dev/kyc', { email, kycStatus: 'verified' });
  await captureWhenVisible(page, "You're verified", 'verification-verified');
});

test('restrictions', async ({ page, server, signInTrader }) => {
  const { userId, email } = await signInTrader({
    email: 'restricted@example.com',
    kycStatus: 'none',
  });
  await openTab(page, 'Trade');
  await clickButton(page, 'Buy BTC');
  await captureWhenVisible(page, 'Verify now', 'kyc-prompt');
  await server.api.post('/dev/kyc', { email, kycStatus: 'pending' });
  await captureWhenVisible(page, 'View status', 'kyc-prompt-pending');
  await server.api.post('/dev/kyc', { email, kycStatus: 'rejected' });
  await captureWhenVisible(page, 'See why', 'kyc-prompt-rejected');
  await server.context.services.accounts.setFrozen({ userId, isFrozen: true });
  await captureWhenVisible(page, 'Your account is frozen', 'frozen-prompt');
  await closeSheet(page);
  await openTab(page, 'Markets');
  await openProfile(page);
  await captureWhenVisible(page, 'Your account is frozen', 'frozen');
});

test('deletion', async ({ page, signInTrader }) => {
  const trader = await signInTrader({
    email: 'leaving@example.com',
    balances: { USDT: '6379.5', BTC: '0.08243', ADA: '120', DOGE: '0.4' },
  });
  await trader.api.post('/orders', {
    clientOrderId: crypto.randomUUID(),
    symbol: 'ETHUSDT',
    side: 'buy',
    type: 'market',
    qty: '1',
    leverage: 10,
  });
  await openProfile(page);
  await clickButton(page, 'Request data deletion');
  await captureWhenVisible(page, 'Delete your account and data?', 'deletion-confirm');
  await clickButton(page, 'Delete my data');
  await captureWhenVisible(page, "We can't delete your data yet", 'deletion-blocked');
  await clickButton(page, /^Give up/);
  await captureWhenVisible(page, 'Give up 0.4 DOGE?', 'deletion-forfeit');
});
