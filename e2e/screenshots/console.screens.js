import { captureScreen } from '../support/captureScreen.js';
import { confirmAction, signInStaff, test } from '../support/console.js';
import { seedConsole } from '../support/seedConsole.js';

test('console', async ({ consolePage: page, server }) => {
  const pathsByName = await seedConsole(server);

  await page.goto('/console');
  await captureScreen(page, 'console-sign-in');
  await page.getByLabel('E-mail address').fill('agent@example.com');
  await page.keyboard.press('Enter');
  await page.getByLabel('6-digit code').fill('12345');
  await page.keyboard.press('Enter');
  await page.getByText('This code is wrong').waitFor();
  await captureScreen(page, 'console-sign-in-wrong-code');

  await signInStaff(page, server, 'admin@example.com');
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(path);
    await captureScreen(page, `console-${name}`);
  }

  // Without its event stream, the page misses the next reply.
  await page.route('**/console/events', () => {});
  await page.goto(pathsByName.request);
  const requestId = pathsByName.request.split('/').at(-1);
  await server.api.post('/dev/support-replies', { requestId, text: 'No, we have all we need.' });
  await page.getByRole('button', { name: 'Resolve' }).click();
  await page.getByText('A new message has arrived.').waitFor();
  await captureScreen(page, 'console-resolve-refused');
  await page.unrouteAll();

  await page.goto(pathsByName.traders);
  await page.getByRole('searchbox').fill('sample');
  await page.getByRole('button', { name: 'Search' }).click();
  await captureScreen(page, 'console-trader-search');

  await page.goto(pathsByName.treasury);
  await page.getByLabel('Amount').fill('25,000');
  await confirmAction(page, 'Allocate');
  await page.getByText('The separator is ambiguous').waitFor();
  await captureScreen(page, 'console-field-error');

  await page.goto(pathsByName.withdrawals);
  await page.getByRole('button', { name: 'Approve' }).first().click();
  await captureScreen(page, 'console-confirmation');
  await page.getByRole('button', { name: 'Confirm' }).click();
  await page.getByText('The withdrawal is approved.').waitFor();
  await captureScreen(page, 'console-notice');
});
