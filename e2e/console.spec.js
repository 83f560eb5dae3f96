import { createTrader, signInStaff, test } from './support/console.js';
import { expect } from './support/fixtures.js';
import { listSeriousAxeViolations } from './support/listSeriousAxeViolations.js';
import { seedConsole } from './support/seedConsole.js';
import { createRequest } from './support/supportRequests.js';

async function openNewRequest(page, server) {
  const trader = await createTrader(server);
  const request = await createRequest(trader);
  await signInStaff(page, server, 'agent@example.com');
  await page.goto(`/console/requests/${request.id}`);
  return { trader, request };
}

async function expectNoSeriousViolations(page, path) {
  const response = await page.goto(path);
  expect(response.status(), `path=${path}`).toBeLessThan(500);
  expect.soft(await listSeriousAxeViolations(page), `path=${path}`).toEqual([]);
}

test("an unsent reply remains after a visit to the trader's page", async ({
  consolePage: page,
  server,
}) => {
  const { trader, request } = await openNewRequest(page, server);
  await page.getByLabel('Reply').fill('Let me check.');
  await page.getByRole('link', { name: trader.email }).click();
  await page.getByRole('link', { name: request.subject }).click();
  await expect(page.getByLabel('Reply')).toHaveValue('Let me check.');
});

test('sending a reply empties the reply field', async ({ consolePage: page, server }) => {
  await openNewRequest(page, server);
  await page.getByLabel('Reply').fill('On it.');
  await page.getByLabel('Reply').press('Control+Enter');
  await expect(page.getByText('Reply not read yet')).toBeVisible();
  await page.waitForLoadState();
  await expect(page.getByLabel('Reply')).toHaveValue('');
});

test('Resolve reappears live when the trader reopens a request', async ({
  consolePage: page,
  server,
}) => {
  const { trader, request } = await openNewRequest(page, server);
  const resolveButton = page.getByRole('button', { name: 'Resolve' });
  await trader.api.post(`/support-requests/${request.id}/resolution`);
  await expect(resolveButton).toBeHidden();

  await trader.api.post(`/support-requests/${request.id}/messages`, {
    clientMessageId: crypto.randomUUID(),
    text: 'One more question.',
  });
  await expect(resolveButton).toBeVisible();
});

test('no console page has a serious axe-core violation', async ({ consolePage: page, server }) => {
  // The full list of markets repeats one row, and axe-core's time grows with the element count.
  const pathsByName = { ...(await seedConsole(server)), markets: '/console/markets?query=BTC' };
  await expectNoSeriousViolations(page, '/console/sign-in');
  await signInStaff(page, server, 'admin@example.com');
  for (const path of Object.values(pathsByName)) {
    await expectNoSeriousViolations(page, path);
  }

  await test.step('dark theme, on the pages that together use every tone', async () => {
    await page.emulateMedia({ colorScheme: 'dark' });
    for (const name of ['request', 'verification', 'trader', 'solvency']) {
      await expectNoSeriousViolations(page, pathsByName[name]);
    }
  });
});
