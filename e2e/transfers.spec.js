import { createFakeAddress } from '../server/dev/chain/fakeAddresses.js';
import { sumReceivedAmount } from '../server/dev/chain/fakeChainRepository.js';
import { readEmailCode } from './support/emails.js';
import { enterPin } from './support/enterPin.js';
import { expect, getVisibleText, test, TEST_PIN } from './support/fixtures.js';
import { chooseNetwork, clickButton, openTransferScreen } from './support/transfers.js';

test('acceptance check 2: a deposit of 100 USDT completes and becomes available', async ({
  page,
  server,
  signInTrader,
}) => {
  const trader = await signInTrader();
  await openTransferScreen(page, 'Deposit', 'USDT');
  await clickButton(page, /^Ethereum/);
  await clickButton(page, 'Copy address');
  const address = await page.evaluate(() => navigator.clipboard.readText());
  await clickButton(page, 'Transfer history');

  await server.api.post('/dev/deposits', {
    asset: 'USDT',
    network: 'ERC20',
    address,
    amount: '100',
  });

  await expect(page.getByRole('button', { name: /\+100\.00 USDT.*Completed/ })).toBeVisible();
  expect((await trader.api.get('/balances')).items).toMatchObject([
    { asset: 'USDT', available: '100' },
  ]);
});

test('a withdrawal confirmed by PIN and e-mail code reaches its recipient', async ({
  page,
  server,
  signInTrader,
}) => {
  const recipient = {
    asset: 'USDT',
    network: 'TRC20',
    address: createFakeAddress('TRC20', 'e2e-recipient'),
  };
  const trader = await signInTrader({ balances: { USDT: '100' } });
  await openTransferScreen(page, 'Withdraw', 'USDT');
  await chooseNetwork(page, /Ethereum/);
  await page.evaluate((text) => navigator.clipboard.writeText(text), recipient.address);
  await clickButton(page, 'Paste');
  await clickButton(page, 'Use Tron');
  await page.getByLabel('Amount', { exact: true }).pressSequentially('20,5');
  await clickButton(page, 'Withdraw');
  const { code } = await readEmailCode(server, trader.email, () => clickButton(page, 'Confirm'));
  await enterPin(page, TEST_PIN);
  await page.getByLabel('6-digit code').fill(code);

  await expect(getVisibleText(page, 'Completed', { exact: true })).toBeVisible();
  expect(await sumReceivedAmount(server.context.pool, recipient)).toBe('20.5');
  await clickButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^USDT.*78\.50/ })).toBeVisible();
});
