import { readEmailCode } from './emails.js';
import { enterPin } from './enterPin.js';
import { TEST_PIN } from './fixtures.js';
import { clickButton } from './profile.js';

/** Creates an account for `email` through Welcome and Security setup, with the PIN `TEST_PIN`. */
export async function signUpTrader(page, server, email) {
  await page.goto('/');
  await page.getByLabel('E-mail address').fill(email);
  const { code } = await readEmailCode(server, email, () => clickButton(page, 'Continue'));
  await page.getByLabel('6-digit code').fill(code);
  await enterPin(page, TEST_PIN);
  await enterPin(page, TEST_PIN);
  await page.getByRole('checkbox').click();
  await clickButton(page, 'Finish setup');
}
