import { readEmailCode } from './emails.js';
import { createApiClient, expect, test as appTest, TEST_PIN } from './fixtures.js';

const DESKTOP_VIEWPORT = { width: 1366, height: 860 };

export const test = appTest.extend({
  /** A desktop page in a browser context of its own. An uncaught error or a CSP violation fails the test. */
  consolePage: async ({ browser, server }, use) => {
    const context = await browser.newContext({
      baseURL: server.url,
      viewport: DESKTOP_VIEWPORT,
      deviceScaleFactor: 1,
    });
    const page = await context.newPage();
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) {
        errors.push(message.text());
      }
    });
    await use(page);
    await context.close();
    expect(errors).toEqual([]);
  },
});

/** Creates a user from a POST /dev/users body without opening the app. The result's `api` sends their token. */
export async function createTrader(server, userOptions) {
  const user = await server.api.post('/dev/users', { pin: TEST_PIN, ...userOptions });
  return { ...user, api: createApiClient(server.url, user.token) };
}

/** The dev server has agent@example.com and admin@example.com. */
export async function signInStaff(page, server, email) {
  await page.goto('/console');
  await page.getByLabel('E-mail address').fill(email);
  const { code } = await readEmailCode(server, email, () =>
    page.getByRole('button', { name: 'Send code' }).click(),
  );
  await page.getByLabel('6-digit code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
}

/** Clicks a button of the console and accepts its confirmation dialog. */
export async function confirmAction(page, name) {
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Confirm' }).click();
}
