import { captureScreen } from '../support/captureScreen.js';
import { expect, getVisibleText, openTab, test } from '../support/fixtures.js';
import {
  getButton,
  getInput,
  getScaledPrice,
  openPosition,
  placeOrder,
} from '../support/trading.js';
import { sendDeposit } from '../support/transfers.js';

const FUNDED_USER = { balances: { USDT: '9000', ETH: '2' } };

// Covers one urgent and three routine notifications.
const NOTIFICATION_QUEUE_TIMEOUT_MS = 30_000;

const openSection = (page, name) => page.getByRole('tab', { name, exact: true }).click();

async function placeSampleOrders(trader) {
  const btcPrice = await getScaledPrice(trader.api, 'BTC-USDT', 0.97);
  const ethPrice = await getScaledPrice(trader.api, 'ETH-USDT', 1.05);
  const limitBuy = { symbol: 'BTC-USDT', side: 'buy', type: 'limit', price: btcPrice, qty: '0.02' };
  const orders = [
    { ...limitBuy, timeInForce: 'fok' },
    { symbol: 'BTC-USDT', side: 'buy', type: 'market', quoteQty: '500' },
    { symbol: 'ETH-USDT', side: 'sell', type: 'market', qty: '0.25' },
    {
      symbol: 'BTCUSDT',
      side: 'sell',
      type: 'market',
      triggerPrice: btcPrice,
      qty: '0.1',
      leverage: 20,
    },
    { symbol: 'ETH-USDT', side: 'sell', type: 'limit', price: ethPrice, qty: '0.5' },
    limitBuy,
  ];
  for (const order of orders) {
    await placeOrder(trader, order);
  }
}

test('order lists', async ({ page, signInTrader }) => {
  const trader = await signInTrader(FUNDED_USER);
  await openTab(page, 'Orders');
  await expect(getVisibleText(page, 'No orders')).toBeVisible();
  await captureScreen(page, 'orders-empty');

  await placeSampleOrders(trader);
  await captureScreen(page, 'notification-fill');
  await expect(getButton(page, 'Dismiss')).toBeHidden();
  await captureScreen(page, 'orders-open');

  await getButton(page, 'Edit').first().click();
  await getInput(page, /^Amount/).fill('0.03');
  await captureScreen(page, 'orders-edit');
  await getButton(page, 'Save changes').click();
  await getButton(page, /^BTCUSDT Stop-market/).click();
  await expect(page.getByText('Order changed')).toBeHidden();
  await captureScreen(page, 'orders-detail-open');
  await getButton(page, 'Back').click();
  await getButton(page, 'Cancel all').click();
  await captureScreen(page, 'orders-cancel-all');
  await getButton(page, 'Cancel orders').click();

  await openSection(page, 'History');
  await expect(page.getByText('Orders cancelled')).toBeHidden();
  await captureScreen(page, 'orders-history');
  await openSection(page, 'Fills');
  await captureScreen(page, 'orders-fills');
  await getButton(page, /^BTC\/USDT/)
    .first()
    .click();
  await captureScreen(page, 'orders-detail-filled');
});

test('loading and error states', async ({ page, signInTrader }) => {
  await signInTrader(FUNDED_USER);
  const pendingRoutes = [];
  await page.route('**/fills*', (route) => pendingRoutes.push(route));
  await openTab(page, 'Orders');
  await openSection(page, 'Fills');
  await captureScreen(page, 'orders-loading');

  await pendingRoutes[0].fulfill({ status: 503, json: { code: 'service_unavailable' } });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'orders-error');
});

test('a deposit notification above a sheet', async ({ page, server, signInTrader }) => {
  const trader = await signInTrader(FUNDED_USER);
  await openTab(page, 'Trade');
  await getButton(page, /^Order type/).click();
  await sendDeposit(server, trader, { asset: 'USDT', network: 'TRC20', amount: '250' });
  await expect(page.getByText('Deposit received')).toBeVisible();
  await captureScreen(page, 'notification-deposit');
});

test('a margin call notification', async ({ page, signInTrader }) => {
  const trader = await signInTrader(FUNDED_USER);
  // The simulated price does not stay in the narrow range between margin call and liquidation.
  await page.route('**/positions?*', async (route) => {
    const { items } = await trader.api.get('/positions?status=open');
    const positions = items.map((position) => ({ ...position, marginCallAt: position.createdAt }));
    await route.fulfill({ json: { items: positions, nextCursor: null } });
  });
  await openPosition(trader);
  await expect(page.getByText('Margin ratio above 80%')).toBeVisible();
  await captureScreen(page, 'notification-margin-call');
});

test('futures history', async ({ page, server, signInTrader }) => {
  const trader = await signInTrader(FUNDED_USER);
  const movePrice = (price) => server.api.post('/dev/prices', { symbol: 'ETH-USDT', price });
  const [initialPrice, tp, liquidationPrice] = await Promise.all(
    [1, 0.97, 0.94].map((factor) => getScaledPrice(server.api, 'ETHUSDT', factor)),
  );
  const order = { symbol: 'ETHUSDT', type: 'market', qty: '1', leverage: 20 };
  await placeOrder(trader, { ...order, side: 'sell', tp });
  await placeOrder(trader, { ...order, side: 'buy' });
  await openTab(page, 'Orders');
  await openSection(page, 'Futures history');

  await movePrice(liquidationPrice);
  await expect(page.getByText('ETHUSDT long liquidated')).toBeVisible();
  await captureScreen(page, 'notification-liquidation');
  await movePrice(initialPrice);
  await getButton(page, /Long 20x.*Liquidated/).click();
  await expect(getButton(page, 'Dismiss')).toBeHidden({ timeout: NOTIFICATION_QUEUE_TIMEOUT_MS });
  await captureScreen(page, 'orders-position-detail');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'orders-futures-history');
});
