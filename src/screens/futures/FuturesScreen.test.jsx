import { act, screen } from '@testing-library/react-native';
import { buildAccount } from '../../../test/buildAccount';
import { advanceSlider, enterText, pressControl } from '../../../test/formActions';
import { createList, createTicker } from '../../../test/marketFixtures';
import {
  createFilledOrder,
  createPosition,
  renderForTrader,
  waitForRequestBody,
} from '../../../test/tradingFixtures';
import { FuturesScreen } from './FuturesScreen';

const QTY = 'Quantity (BTC)';
const ACCEPTED_RISK = { leverageRiskAcceptedAt: '2025-01-01T09:00:00.000Z' };

async function renderFutures({ routes, ...options } = {}) {
  const result = await renderForTrader(<FuturesScreen />, {
    account: ACCEPTED_RISK,
    routes: {
      'POST /orders': createFilledOrder({ symbol: 'BTCUSDT', kind: 'futures' }),
      'PATCH /account': buildAccount(ACCEPTED_RISK),
      ...routes,
    },
    ...options,
  });
  await screen.findByText('64,000.5');
  await screen.findByText(/^Positions \(/);
  return result;
}

async function enterLeverage(text) {
  await pressControl(/^Leverage:/);
  await enterText('Leverage multiple', text);
}

async function setLeverage(leverage) {
  await enterLeverage(String(leverage));
  await pressControl(`Use ${leverage}x`);
}

/** Enters a limit long of 0.01 BTC at 64000 and 20x. */
async function enterLimitLong() {
  await setLeverage(20);
  await pressControl(/^Order type/);
  await pressControl('Limit', 'radio');
  await enterText(QTY, '0.01');
}

describe('order form', () => {
  it('estimates margin 32 and liquidation at 60960 for a long from 64000 at 20x', async () => {
    await renderFutures();
    await enterLimitLong();

    expect(screen.getByText('32.00 USDT')).toBeOnTheScreen();
    expect(screen.getByText('60,960.0')).toBeOnTheScreen();
  });

  it('fits margin plus fee into the balance at 100% and 200x', async () => {
    await renderFutures();
    await setLeverage(200);
    await advanceSlider('Share of the most you can open', 4);

    // 0.278 × 65280.5 × (1 ÷ 200 + 0.0005) = 99.81, and one more step costs 100.17.
    expect(screen.getByLabelText(QTY)).toHaveDisplayValue('0.278');
    expect(screen.getByRole('button', { name: 'Open long' })).toBeEnabled();
  });

  it('shows the PnL at the take-profit and stop-loss, and sends both', async () => {
    const { fakeApi } = await renderFutures();
    await enterLimitLong();
    await pressControl('TP / SL', 'checkbox');
    await enterText('Take-profit', '66000');
    await enterText('Stop-loss', '61500');

    expect(screen.getByText('Profit 20.00 USDT (+62.5%)')).toBeOnTheScreen();
    expect(screen.getByText('Loss 25.00 USDT (−78.1%)')).toBeOnTheScreen();
    await pressControl('Open long');
    await pressControl('Confirm long');
    await screen.findByText('Order filled');
    expect(await waitForRequestBody(fakeApi, 'POST /orders')).toMatchObject({
      leverage: 20,
      tp: '66000',
      sl: '61500',
    });
  });

  it('refuses a take-profit below the entry of a long', async () => {
    await renderFutures();
    await enterLimitLong();
    await pressControl('TP / SL', 'checkbox');
    await enterText('Take-profit', '63000');

    expect(screen.getByText('Must be above the entry price, 64,000.0')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open long' })).toBeDisabled();
  });

  it('uses the leverage of the open position on the same side only', async () => {
    await renderFutures({ positions: [createPosition({ leverage: 25 })] });
    expect(screen.getByRole('button', { name: 'Leverage: 25x' })).toBeOnTheScreen();

    await pressControl('Short', 'radio');
    expect(screen.getByRole('button', { name: 'Leverage: 10x' })).toBeOnTheScreen();
  });
});

describe('leverage sheet', () => {
  it('caps a typed 201 at the maximum of the market', async () => {
    await renderFutures();
    await enterLeverage('201');

    expect(screen.getByLabelText('Leverage multiple')).toHaveDisplayValue('200');
  });

  it('requires the risk acknowledgement above 50x and stores it on the account', async () => {
    const { fakeApi } = await renderFutures({ account: { leverageRiskAcceptedAt: null } });
    await enterLeverage('51');
    expect(screen.getByRole('button', { name: 'Use 51x' })).toBeDisabled();

    await pressControl('I understand the risk', 'checkbox');
    await pressControl('Use 51x');
    await screen.findByRole('button', { name: 'Leverage: 51x' });
    expect(await waitForRequestBody(fakeApi, 'PATCH /account')).toEqual({
      hasAcceptedLeverageRisk: true,
    });
  });

  it.each([
    ['at 50x', '50', { leverageRiskAcceptedAt: null }],
    ['once it is stored', '100', ACCEPTED_RISK],
  ])('requires no acknowledgement %s', async (_condition, leverage, account) => {
    await renderFutures({ account });
    await enterLeverage(leverage);

    expect(screen.getByRole('button', { name: `Use ${leverage}x` })).toBeEnabled();
  });

  it('rounds the moving default position limit down', async () => {
    const { socket } = await renderFutures();
    const ticker = createTicker({
      symbol: 'BTCUSDT',
      maxPositionNotional: '124969.31',
      updatedAt: '2025-01-01T10:00:01.000Z',
    });
    await act(async () => socket.sendFrame({ t: 'ticker', ...ticker }));
    await pressControl(/^Leverage:/);

    expect(await screen.findByText('120,000 USDT')).toBeOnTheScreen();
  });

  it('leaves the unfinished day out of the liquidation history', async () => {
    const openTimes = [
      '2999-01-01T00:00:00.000Z',
      '2025-01-02T00:00:00.000Z',
      '2025-01-01T00:00:00.000Z',
    ];
    const candles = openTimes.map((openTime) => ({
      openTime,
      open: '64000',
      high: '64000',
      low: '50000',
      close: '64000',
    }));
    await renderFutures({ routes: { 'GET /markets/BTCUSDT/candles': createList(candles) } });
    await pressControl(/^Leverage:/);

    expect(await screen.findByText('Liquidated on 2 of the last 2 days')).toBeOnTheScreen();
  });

  it('counts the days whose low reached the liquidation price of a long', async () => {
    const candles = ['60960', '60960.1', '59000'].map((low, index) => ({
      openTime: `2025-01-0${3 - index}T00:00:00.000Z`,
      open: '64000',
      high: '70000',
      low,
      close: '64000',
    }));
    await renderFutures({ routes: { 'GET /markets/BTCUSDT/candles': createList(candles) } });
    await enterLeverage('20');

    expect(await screen.findByText('Liquidated on 2 of the last 3 days')).toBeOnTheScreen();
  });
});
