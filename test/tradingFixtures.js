import { waitFor } from '@testing-library/react-native';
import { buildAccount } from './buildAccount';
import { createList, createMarketState, MARKET_ROUTES, MARKETS } from './marketFixtures';
import { renderWithProviders } from './renderWithProviders';

const CREATED_AT = '2025-01-01T10:00:00.000Z';

/** Creates an open limit buy of 0.001 BTC at 60000. */
export function createOrder(overrides) {
  return {
    id: '1',
    clientOrderId: null,
    symbol: 'BTC-USDT',
    kind: 'spot',
    origin: 'trader',
    side: 'buy',
    type: 'limit',
    timeInForce: 'gtc',
    price: '60000',
    protectionPrice: null,
    triggerPrice: null,
    triggerDirection: null,
    qty: '0.001',
    quoteQty: null,
    leverage: null,
    tp: null,
    sl: null,
    positionId: null,
    status: 'open',
    cancelReason: null,
    filledQty: '0',
    filledQuoteQty: '0',
    averagePrice: null,
    fee: '0',
    feeAsset: 'BTC',
    lockedAmount: '60',
    lockedAsset: 'USDT',
    createdAt: CREATED_AT,
    triggeredAt: null,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export const createFilledOrder = (overrides) =>
  createOrder({
    status: 'filled',
    filledQty: '0.001',
    filledQuoteQty: '60',
    averagePrice: '60000',
    fee: '0.000001',
    lockedAmount: '0',
    ...overrides,
  });

/** Creates an open long of 0.01 BTC from 64000 at 20x. */
export function createPosition(overrides) {
  return {
    id: '7',
    symbol: 'BTCUSDT',
    side: 'long',
    status: 'open',
    leverage: 20,
    qty: '0.01',
    entryValue: '640',
    entryPrice: '64000',
    margin: '32',
    liqPrice: '60960',
    bankruptcyPrice: '60800',
    tp: null,
    sl: null,
    trailingStopPct: null,
    trailingStopPrice: null,
    closedQty: '0',
    exitPrice: null,
    deleveragedQty: '0',
    realisedPnl: '0',
    fee: '0.32',
    funding: '0',
    closeReason: null,
    liquidationMarkPrice: null,
    marginCallAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    closedAt: null,
    ...overrides,
  };
}

export const createLiquidatedPosition = (overrides) =>
  createPosition({
    status: 'liquidated',
    qty: '0',
    entryValue: '0',
    margin: '0',
    closedQty: '0.01',
    exitPrice: '60800',
    realisedPnl: '-32',
    closeReason: 'liquidation',
    liquidationMarkPrice: '60500',
    closedAt: '2025-01-01T12:00:00.000Z',
    ...overrides,
  });

/** Renders `element` for a verified trader. `balances` holds the available amount by asset. */
export function renderForTrader(
  element,
  {
    balances = { USDT: '100' },
    orders = [],
    positions = [],
    markets = MARKETS,
    account,
    routes,
    ...options
  } = {},
) {
  return renderWithProviders(element, {
    preloadedState: createMarketState({ markets }),
    routes: {
      ...MARKET_ROUTES,
      'GET /markets': createList(markets),
      'GET /account': buildAccount(account),
      'GET /balances': createList(
        Object.entries(balances).map(([asset, available]) => ({ asset, available, locked: '0' })),
      ),
      'GET /orders': createList(orders),
      'GET /fills': createList([]),
      'GET /positions': createList(positions),
      ...routes,
    },
    ...options,
  });
}

/** Resolves with the body of the latest request to `route`, once there is one. */
export const waitForRequestBody = (fakeApi, route) =>
  waitFor(() => {
    const requests = fakeApi.listRequests(route);
    expect(requests).not.toHaveLength(0);
    return requests.at(-1).body;
  });
