import { readEmailCode } from './emails.js';
import { openTab, TEST_PIN } from './fixtures.js';

export const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Opens 'Deposit' or 'Withdraw' from the Wallet tab, and picks `asset` if it is given. */
export async function openTransferScreen(page, actionName, asset) {
  await openTab(page, 'Wallet');
  await clickButton(page, actionName);
  if (asset) {
    await pickAsset(page, asset);
  }
}

export async function pickAsset(page, asset) {
  await page.getByRole('button', { name: 'Transfer history' }).waitFor();
  await clickButton(page, new RegExp(`^${asset} `));
}

export async function chooseNetwork(page, namePattern) {
  await clickButton(page, /^Network:/);
  await page.getByRole('radio', { name: namePattern }).click();
}

export async function sendDeposit(server, trader, { asset, network, amount }) {
  const recipient = await trader.api.get(`/deposit-address?asset=${asset}&network=${network}`);
  return server.api.post('/dev/deposits', { ...recipient, asset, network, amount });
}

export async function requestWithdrawal(server, trader, withdrawal) {
  const { code, result: intent } = await readEmailCode(server, trader.email, () =>
    trader.api.post('/withdrawal-intents', { ...withdrawal, isDeviceRooted: false }),
  );
  return trader.api.post('/withdrawals', { intentId: intent.id, code, pin: TEST_PIN });
}
