import { act, screen } from '@testing-library/react-native';
import { enterText, pressControl } from '../../../test/formActions';
import { BTC_FUTURES, createList, createTicker } from '../../../test/marketFixtures';
import {
  createFilledOrder,
  createPosition,
  renderForTrader,
  waitForRequestBody,
} from '../../../test/tradingFixtures';
import { PositionList } from './PositionList';

async function renderPositions({ routes, ...options }) {
  const result = await renderForTrader(<PositionList firstSymbol="BTCUSDT" />, {
    routes: {
      'POST /orders': createFilledOrder({ symbol: 'BTCUSDT', kind: 'futures' }),
      'PATCH /positions/7': createPosition(),
      ...routes,
    },
    ...options,
  });
  await screen.findByText('Long 20x');
  return result;
}

describe('position card', () => {
  it('updates its PnL with the mark price', async () => {
    const { socket } = await renderPositions({ positions: [createPosition()] });
    const ticker = createTicker({
      symbol: 'BTCUSDT',
      markPrice: '63000',
      updatedAt: '2025-01-01T10:00:01.000Z',
    });
    await act(async () => socket.sendFrame({ t: 'ticker', ...ticker }));

    expect(await screen.findByText('−10.00 (−31.25%)')).toBeOnTheScreen();
  });

  it('disables only Close in a halted market', async () => {
    await renderPositions({
      positions: [createPosition()],
      markets: [{ ...BTC_FUTURES, status: 'halted' }],
    });

    expect(screen.getByRole('button', { name: 'Margin' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'TP / SL' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Close' })).toBeDisabled();
  });
});

describe('close sheet', () => {
  it('estimates the loss of the whole margin for a trigger beyond the liquidation price', async () => {
    await renderPositions({ positions: [createPosition()] });
    await pressControl('Close');
    await pressControl('Stop-market', 'radio');
    await enterText('Trigger (USDT)', '50000');

    expect(screen.getByText('−32.00 USDT')).toBeOnTheScreen();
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
    const { fakeApi } = await renderPositions({ balances: {}, positions: [position] });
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
});

describe('TP / SL sheet', () => {
  it('warns of a stop-loss beyond the liquidation price', async () => {
    await renderPositions({ positions: [createPosition()] });
    await pressControl('TP / SL');
    await enterText('Stop-loss', '60500');

    expect(screen.getByText(/liquidated before this stop-loss/)).toBeOnTheScreen();
  });

  it('limits the loss at a stop-loss beyond the liquidation price to the margin', async () => {
    await renderPositions({ positions: [createPosition({ sl: '60500' })] });
    await pressControl('TP / SL');

    expect(screen.getByText('Loss 32.00 USDT (−100.0%)')).toBeOnTheScreen();
  });

  it('sends only the changed exits, with null for a cleared one', async () => {
    const { fakeApi } = await renderPositions({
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
    await renderPositions({ positions: [createPosition({ sl: '61500' })] });
    await pressControl('TP / SL');
    await enterText('Stop-loss', '62,000');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('margin sheet', () => {
  it('previews the liquidation price of added margin and sends the target margin', async () => {
    const { fakeApi } = await renderPositions({ positions: [createPosition()] });
    await pressControl('Margin');
    await enterText('Amount', '10');

    expect(screen.getByText('60,960.0 → 59,960.0')).toBeOnTheScreen();
    await pressControl('Add margin');
    expect(await waitForRequestBody(fakeApi, 'PATCH /positions/7')).toEqual({ targetMargin: '42' });
  });

  it('adds the entered amount to the margin that a fill has left', async () => {
    let position = createPosition();
    const { fakeApi, socket } = await renderPositions({
      routes: { 'GET /positions': () => createList([position]) },
    });
    await pressControl('Margin');
    await enterText('Amount', '10');
    position = createPosition({ qty: '0.005', entryValue: '320', margin: '16' });
    await act(async () => socket.sendFrame({ t: 'position', ...position }));
    await screen.findByText('16.00 → 26.00');
    await pressControl('Add margin');

    expect(await waitForRequestBody(fakeApi, 'PATCH /positions/7')).toEqual({ targetMargin: '26' });
  });

  it('sends the same target margin on a retry after a lost reply', async () => {
    let position = createPosition();
    function applyAndDropReply() {
      position = createPosition({ margin: '42' });
      throw new TypeError('Network request failed');
    }
    const { fakeApi, socket } = await renderPositions({
      routes: {
        'GET /positions': () => createList([position]),
        'PATCH /positions/7': applyAndDropReply,
      },
    });
    await pressControl('Margin');
    await enterText('Amount', '10');
    await pressControl('Add margin');
    await screen.findByRole('alert');
    await act(async () => socket.sendFrame({ t: 'position', ...position }));
    await screen.findByText('42.00', { includeHiddenElements: true });

    await pressControl('Add margin');
    await screen.findByRole('alert');

    expect(fakeApi.listRequests('PATCH /positions/7')).toMatchObject([
      { body: { targetMargin: '42' } },
      { body: { targetMargin: '42' } },
    ]);
  });

  it('refuses to remove part of the opening margin', async () => {
    await renderPositions({ positions: [createPosition({ margin: '40' })] });
    await pressControl('Margin');
    await pressControl('Remove', 'radio');
    await enterText('Amount', '8.01');

    expect(screen.getByRole('alert')).toHaveTextContent('You can remove up to 8.00 USDT');
    expect(screen.getByRole('button', { name: 'Remove margin' })).toBeDisabled();
  });
});
