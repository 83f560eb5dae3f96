import { randomUUID } from 'node:crypto';
import { readEmailCode } from './support/emails.js';
import { enterPin } from './support/enterPin.js';
import { expect, getVisibleText, openTab, test, TEST_PIN } from './support/fixtures.js';
import {
  addVirtualAuthenticator,
  clickButton,
  fillVerificationForm,
  openProfile,
  signOutFromProfile,
} from './support/profile.js';
import { signUpTrader } from './support/signUpTrader.js';

test('acceptance check 1: signing up with an e-mail code and a PIN opens Markets and an empty Wallet', async ({
  page,
  server,
}) => {
  const email = `${randomUUID()}@example.com`;
  await signUpTrader(page, server, email);

  await expect(page.getByRole('tab', { name: 'Markets', selected: true })).toBeVisible();
  await openTab(page, 'Wallet');
  await expect(getVisibleText(page, 'No assets yet – deposit to start')).toBeVisible();
});

test('acceptance check 12: a deletion request is refused and lists the balance', async ({
  page,
  signInTrader,
}) => {
  await signInTrader({ balances: { USDT: '100' } });
  await openProfile(page);
  await clickButton(page, 'Request data deletion');
  await clickButton(page, 'Delete my data');

  const sheet = page.getByRole('dialog', { name: "We can't delete your data yet" });
  await expect(sheet.getByText('100.00 USDT')).toBeVisible();
});

test('signing in after a deletion request offers to cancel it', async ({
  page,
  server,
  signInTrader,
}) => {
  const { email } = await signInTrader();
  await openProfile(page);
  await clickButton(page, 'Request data deletion');
  await clickButton(page, 'Delete my data');
  await expect(page.getByText('Your data will be deleted in 14 days')).toBeVisible();

  await page.getByLabel('E-mail address').fill(email);
  const { code } = await readEmailCode(server, email, () => clickButton(page, 'Continue'));
  await page.getByLabel('6-digit code').fill(code);
  await clickButton(page, 'Cancel deletion');

  await expect(page.getByTestId('tab-bar')).toBeVisible();
});

test('a registered passkey signs in', async ({ page, signInTrader }) => {
  const { email } = await signInTrader();
  await addVirtualAuthenticator(page);
  await openProfile(page);
  await clickButton(page, /^Passkeys/);
  await clickButton(page, 'Add a passkey');
  await enterPin(page, TEST_PIN);
  await expect(page.getByRole('button', { name: /^Remove the passkey/ })).toBeVisible();
  await clickButton(page, 'Back');
  await signOutFromProfile(page);

  await clickButton(page, 'Sign in with a passkey');

  await openProfile(page);
  await expect(getVisibleText(page, email)).toBeVisible();
});

test('a submitted verification shows its approval without a refresh', async ({
  page,
  server,
  signInTrader,
}) => {
  const { email } = await signInTrader({ kycStatus: 'none' });
  await openProfile(page);
  await clickButton(page, /Not verified/);
  await clickButton(page, 'Start verification');
  await fillVerificationForm(page);
  await clickButton(page, 'Submit for review');
  await expect(getVisibleText(page, 'Review in progress')).toBeVisible();

  await server.api.post('/dev/kyc', { email, kycStatus: 'verified' });

  await expect(getVisibleText(page, "You're verified")).toBeVisible();
});
