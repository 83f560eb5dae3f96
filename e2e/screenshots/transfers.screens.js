import { createFakeAddress } from '../../server/dev/chain/fakeAddresses.js';
import { mineBlocks, orphanTransaction } from '../../server/dev/chain/fakeChainRepository.js';
import { captureScreen } from '../support/captureScreen.js';
import { readEmailCode } from '../support/emails.js';
import { enterPin } from '../support/enterPin.js';
import { expect, getVisibleText, test, TEST_PIN } from '../support/fixtures.js';
import {
  chooseNetwork,
  clickButton,
  openTransferScreen,
  pickAsset,
  requestWithdrawal,
  sendDeposit,
} from '../support/transfers.js';

const TRON_ADDRESS = createFakeAddress('TRC20', 'screenshots');
const XRP_ADDRESS = createFakeAddress('XRP', 'screenshots');
const BALANCES = { USDT: '24800', BTC: '0.08243', XRP: '750' };

async function captureState(page, stateName, expectedText) {
  await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  await captureScreen(page, `transfers-${stateName}`);
}

const setDeviceFlag = (page, flag) =>
  page.addInitScript((key) => localStorage.setItem(key, 'true'), `device:${flag}`);

test('Deposit', async ({ page, signInTrader }) => {
  await signInTrader();
  await openTransferScreen(page, 'Deposit');
  await captureState(page, 'deposit-assets', 'Cardano');
  await pickAsset(page, 'USDT');
  await captureState(page, 'deposit-networks', 'Choose a network');
  await clickButton(page, /^Ethereum/);
  await captureState(page, 'deposit-address', 'Your deposit address');

  const routePromise = new Promise((resolve) =>
    page.route('**/deposit-address?*', resolve, { times: 1 }),
  );
  await chooseNetwork(page, /Tron/);
  await captureScreen(page, 'transfers-deposit-loading');
  await (await routePromise).fulfill({ status: 503, json: { code: 'network_unavailable' } });
  await captureState(page, 'deposit-error', 'This network is unavailable');

  await clickButton(page, 'Back');
  await pickAsset(page, 'XRP');
  await captureState(page, 'deposit-tag', 'Destination tag');
  await clickButton(page, 'Back');
  await pickAsset(page, 'ADA');
  await captureState(page, 'deposit-trade-only', 'ADA is trade-only');
  await clickButton(page, 'Transfer history');
  await captureState(page, 'history-empty', 'No deposits yet');
});

test('Withdraw', async ({ page, server, signInTrader }) => {
  const trader = await signInTrader({ email: 'withdrawals@example.com', balances: BALANCES });
  await requestWithdrawal(server, trader, {
    asset: 'USDT',
    network: 'TRC20',
    address: TRON_ADDRESS,
    amount: '250',
  });
  await expect
    .poll(async () => (await trader.api.get('/transfers')).items[0].status)
    .toBe('completed');
  await openTransferScreen(page, 'Withdraw', 'USDT');
  await captureState(page, 'withdraw-empty', 'Recipient gets');
  await clickButton(page, /^Network:/);
  await captureState(page, 'withdraw-networks', 'Tron (TRC20)');
  await page.getByRole('radio', { name: /Ethereum/ }).click();
  await page.getByLabel('Address', { exact: true }).fill(TRON_ADDRESS);
  await page.getByLabel('Amount', { exact: true }).fill('12000');
  await captureState(page, 'withdraw-wrong-network', 'Use Tron');
  await clickButton(page, 'Recent addresses');
  await captureState(page, 'withdraw-recent', 'Tron (TRC20)');
  await clickButton(page, /^Tron/);

  await clickButton(page, 'Withdraw');
  await captureState(page, 'withdraw-review', 'Review withdrawal');
  const { code } = await readEmailCode(server, trader.email, () => clickButton(page, 'Confirm'));
  await captureState(page, 'withdraw-pin', 'Forgot PIN?');
  await enterPin(page, TEST_PIN);
  await captureState(page, 'withdraw-code', 'Check your e-mail');
  await page.route('**/withdrawals', (route) => route.fulfill({ status: 502 }), { times: 1 });
  await page.getByLabel('6-digit code').fill(code);
  await captureState(page, 'withdraw-retry', 'Retry is safe');
  await clickButton(page, 'Retry');

  await captureState(page, 'detail-review', 'Security review');
  await clickButton(page, 'Cancel withdrawal');
  await captureState(page, 'detail-cancel-sheet', 'Cancel this withdrawal?');
  await clickButton(page, 'Yes, cancel it');
  await captureState(page, 'detail-cancelled', 'Cancelled by you');
});

test('Withdraw with a scanned code and a tag', async ({ page, context, signInTrader }) => {
  await signInTrader({ balances: BALANCES });
  await openTransferScreen(page, 'Withdraw', 'XRP');
  await clickButton(page, 'Recent addresses');
  await captureState(page, 'withdraw-recent-empty', 'No recent addresses');
  await page.keyboard.press('Escape');
  await clickButton(page, 'Scan a QR code');
  await captureState(page, 'withdraw-scanner', 'Point the camera');
  await page.getByLabel('QR code text').fill(`ripple:${XRP_ADDRESS}?dt=48213&amount=800`);
  await page.keyboard.press('Enter');
  await captureState(page, 'withdraw-tag', 'After the fee');

  await clickButton(page, 'Max');
  await page.getByLabel('Destination tag').clear();
  await clickButton(page, 'Withdraw');
  await captureState(page, 'withdraw-review-without-tag', 'There is no destination tag');
  await page.keyboard.press('Escape');
  await context.setOffline(true);
  await captureState(page, 'withdraw-offline', 'You are offline');
  await clickButton(page, 'Back');
  await captureState(page, 'withdraw-discard', 'Discard this withdrawal?');
});

test('Withdraw with a denied camera', async ({ page, signInTrader }) => {
  await setDeviceFlag(page, 'isCameraDenied');
  await signInTrader({ balances: BALANCES });
  await openTransferScreen(page, 'Withdraw', 'BTC');
  await clickButton(page, 'Scan a QR code');
  await captureState(page, 'withdraw-camera-denied', 'Camera access is off');
});

test('Withdraw during a hold', async ({ page, signInTrader }) => {
  const trader = await signInTrader({ balances: BALANCES });
  await openTransferScreen(page, 'Withdraw');
  await trader.api.post('/auth/pin', { pin: '246801', currentPin: TEST_PIN });
  await captureState(page, 'withdraw-hold', 'Withdrawals resume on');
});

test('Withdraw on a rooted device', async ({ page, signInTrader }) => {
  await signInTrader({ balances: BALANCES });
  await page.evaluate(() => localStorage.setItem('device:isRooted', 'true'));
  await openTransferScreen(page, 'Withdraw');
  await captureState(page, 'withdraw-rooted', 'Withdrawals are blocked on this device');
});

test('transfer history and detail', async ({ page, server, signInTrader }) => {
  const { pool, services } = server.context;
  const trader = await signInTrader({ balances: BALANCES });
  await requestWithdrawal(server, trader, {
    asset: 'XRP',
    network: 'XRP',
    address: XRP_ADDRESS,
    memo: '48213',
    amount: '120',
  });
  await services.devChain.stopMining();
  try {
    const { txHash } = await sendDeposit(server, trader, {
      asset: 'BTC',
      network: 'BTC',
      amount: '0.0125',
    });
    await sendDeposit(server, trader, { asset: 'USDT', network: 'ERC20', amount: '500' });
    await mineBlocks(pool, 'ERC20', 7);
    await openTransferScreen(page, 'Deposit', 'USDT');
    await clickButton(page, /^Ethereum/);
    await captureState(page, 'deposit-incoming', '8 of 12 confirmations');
    await orphanTransaction(pool, { network: 'BTC', txHash });

    await clickButton(page, 'Transfer history');
    await page.getByRole('tab', { name: 'All' }).click();
    await captureState(page, 'history', 'Failed');
    for (const [stateName, rowPattern] of Object.entries({
      confirming: /8 of 12/,
      completed: /Completed/,
      failed: /Failed/,
    })) {
      await clickButton(page, rowPattern);
      await captureState(page, `detail-${stateName}`, 'Transaction hash');
      await clickButton(page, 'Back');
    }
  } finally {
    services.devChain.startMining();
  }
});
