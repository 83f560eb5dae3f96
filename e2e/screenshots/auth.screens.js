import { createScreenCapturer } from '../support/createScreenCapturer.js';
import { readEmailCode } from '../support/emails.js';
import { enterPin } from '../support/enterPin.js';
import { expect, test, TEST_PIN } from '../support/fixtures.js';
import { clickButton, openProfile } from '../support/profile.js';

const OTHER_PIN = '246801';

const captureWhenVisible = createScreenCapturer('auth');

test('sign-up', async ({ page, server }) => {
  const email = 'newcomer@example.com';
  await page.goto('/');
  await captureWhenVisible(page, 'Browse markets', 'welcome');
  await page.getByLabel('E-mail address').fill('newcomer@example');
  await clickButton(page, 'Continue');
  await captureWhenVisible(page, 'Enter an e-mail address', 'welcome-invalid');

  await page.getByLabel('E-mail address').fill(email);
  const { code } = await readEmailCode(server, email, () => clickButton(page, 'Continue'));
  await page.getByLabel('6-digit code').fill('481');
  await captureWhenVisible(page, 'Check your e-mail', 'code');
  await page.getByLabel('6-digit code').fill(code === OTHER_PIN ? TEST_PIN : OTHER_PIN);
  await captureWhenVisible(page, 'That code is wrong', 'code-wrong');
  await page.getByLabel('6-digit code').fill(code);

  await enterPin(page, TEST_PIN.slice(0, 4));
  await captureWhenVisible(page, 'Create your PIN', 'setup-pin');
  await enterPin(page, TEST_PIN.slice(4));
  await captureWhenVisible(page, 'Confirm your PIN', 'setup-confirm');
  await enterPin(page, OTHER_PIN);
  await captureWhenVisible(page, "didn't match", 'setup-mismatch');
  await enterPin(page, TEST_PIN);
  await enterPin(page, TEST_PIN);
  await page.getByRole('checkbox').click();
  await captureWhenVisible(page, 'One last step', 'setup-terms');

  await clickButton(page, 'Finish setup');
  await expect(page.getByTestId('tab-bar')).toBeVisible();
});

test('lock and PIN reset', async ({ page, server, signInTrader }) => {
  const { email } = await signInTrader({ email: 'forgetful@example.com' });
  await page.reload();
  await captureWhenVisible(page, 'Enter your PIN', 'lock');
  await enterPin(page, OTHER_PIN);
  await captureWhenVisible(page, 'Wrong PIN', 'lock-wrong-pin');

  await clickButton(page, 'Forgot PIN?');
  await captureWhenVisible(page, 'Forgot your PIN?', 'reset-pin');
  const { code } = await readEmailCode(server, email, () => clickButton(page, 'Send code'));
  await page.getByLabel('6-digit code').fill(code);
  await enterPin(page, OTHER_PIN);
  await enterPin(page, OTHER_PIN);
  await captureWhenVisible(page, 'Your PIN is changed', 'pin-changed');
  await clickButton(page, 'Done');
  await openProfile(page);
  await captureWhenVisible(page, 'withdrawals are paused', 'withdrawal-hold');
});

test('locked PIN', async ({ page, signInTrader }) => {
  const trader = await signInTrader();
  await Promise.allSettled(
    Array.from({ length: 5 }, () => trader.api.post('/auth/pin/verify', { pin: OTHER_PIN })),
  );
  await captureWhenVisible(page, 'Your PIN is locked', 'pin-locked');
});

test('pending deletion', async ({ page, server, signInTrader }) => {
  const { email, api } = await signInTrader();
  await api.post('/account/deletion');
  await page.getByLabel('E-mail address').fill(email);
  const { code } = await readEmailCode(server, email, () => clickButton(page, 'Continue'));
  await page.getByLabel('6-digit code').fill(code);
  await captureWhenVisible(page, 'due to be deleted', 'deletion-pending');
});

test('rooted device', async ({ page, signInTrader }) => {
  await page.addInitScript(() => localStorage.setItem('device:isRooted', 'true'));
  await signInTrader();
  await captureWhenVisible(page, 'may not be safe', 'rooted');
});
