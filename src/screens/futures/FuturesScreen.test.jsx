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
      'PATCH /positions/7': createPosition(),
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

describe('position', () => {
  it('updates its PnL with the mark price', async () => {
    const { socket } = await renderFutures({ positions: [createPosition()] });
    const ticker = createTicker({
      symbol: 'BTCUSDT',
      markPrice: '63000',
      updatedAt: '2025-01-01T10:00:01.000Z',
    });
    await act(async () => socket.sendFrame({ t: 'ticker', ...ticker }));

    expect(await screen.findByText('−10.00 (−31.25%)')).toBeOnTheScreen();
  });

  it('closes a losing position worth 3 USDT without an available balance', async () => {
    const position = createPosition({
      symbol: 'ETHUSDT',
      qty: '0.001',
      entryPrice: '3500',
      entryValue: '3.5',
      margin: '0.175',
      liqPrice: '3333.75',
    });
    const { fakeApi } = await renderFutures({ balances: {}, positions: [position] });
    await pressControl('Close');
    await pressControl('Close at market');
    await screen.findByText('Order filled');

    expect(await waitForRequestBody(fakeApi, 'POST /orders')).toMatchObject({
      symbol: 'ETHUSDT',
      side: 'sell',
      qty: '0.001',
      positionId: '7',
    });
  });

  it('warns of a stop-loss beyond the liquidation price', async () => {
    await renderFutures({ positions: [createPosition()] });
    await pressControl('TP / SL');
    await enterText('Stop-loss', '60500');

    expect(screen.getByText(/liquidated before this stop-loss/)).toBeOnTheScreen();
  });

  it('limits the loss at a stop-loss beyond the liquidation price to the margin', async () => {
    await renderFutures({ positions: [createPosition({ sl: '60500' })] });
    await pressControl('TP / SL');

    expect(screen.getByText('Loss 32.00 USDT (−100.0%)')).toBeOnTheScreen();
  });

  it('sends only the changed exits, with null for a cleared one', async () => {
    const { fakeApi } = await renderFutures({
      positions: [createPosition({ tp: '66000', sl: '61500' })],
    });
    await pressControl('TP / SL');
    await enterText('Take-profit', '');
    await enterText('Trailing stop (%)', '3,20');
    await pressControl('Save');

    expect(await waitForRequestBody(fakeApi, 'PATCH /positions/7')).toEqual({
      tp: null,
      trailingStopPct: '3.2',
    });
  });

  it('does not clear a stop-loss whose text is not a valid number', async () => {
    await renderFutures({ positions: [createPosition({ sl: '61500' })] });
    await pressControl('TP / SL');
    await enterText('Stop-loss', '62,000');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('previews the liquidation price of added margin and sends the target margin', async () => {
    const { fakeApi } = await renderFutures({ positions: [createPosition()] });
    await pressControl('Margin');
    await enterText('Amount', '10');

    expect(screen.getByText('60,960.0 → 59,960.0')).toBeOnTheScreen();
    await pressControl('Add margin');
    expect(await waitForRequestBody(fakeApi, 'PATCH /positions/7')).toEqual({ targetMargin: '42' });
  });

  it('refuses to remove part of the opening margin', async () => {
    await renderFutures({ positions: [createPosition({ margin: '40' })] });
    await pressControl('Margin');
    await pressControl('Remove', 'radio');
    await enterText('Amount', '8.01');

    expect(screen.getByRole('alert')).toHaveTextContent('You can remove up to 8.00 USDT');
    expect(screen.getByRole('button', { name: 'Remove margin' })).toBeDisabled();
  });
});
