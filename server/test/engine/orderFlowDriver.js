import { randomUUID } from 'node:crypto';
import { Decimal, roundDown, roundUpToIncrement } from '@daric/trading-rules/decimal';
import { FUNDING_INTERVAL_MS } from '@daric/trading-rules/funding';
import { getClosingSide } from '@daric/trading-rules/positions';
import { listPositions } from '../../src/futures/positionRepository.js';
import { listOrders } from '../../src/orders/orderRepository.js';
import { updateMarkPrices } from '../support/futuresFixture.js';
import { createTestMarket } from '../support/trading.js';
import { TRADER_COUNT } from './orderFlowArbitraries.js';

// The sizes are not round, so that notionals, margins and fees all need rounding.
const MARKET_SETTINGS = {
  price: '101.37',
  tickSize: '0.00007',
  stepSize: '0.00001',
  futuresStepSize: '0.00113',
  gridSpacing: '0.004',
  poolValue: '3000000',
};
const LEVERAGES = [1, 3, 7, 20, 50, 100];
const LARGE_BALANCE = '1000000000';

const selectItem = (items, index) => items[index % items.length];

/** Creates a market and its traders, and returns a function that applies one generated action. */
export async function createOrderFlowDriver(server) {
  const { pool, clock, services } = server;
  const { execute } = services.engine;
  const market = await createTestMarket(server, MARKET_SETTINGS);
  const { base, spotSymbol, futuresSymbol } = market;
  const createUser = (usdt, baseAmount) =>
    server.createTestUser({ balances: { USDT: usdt, [base]: baseAmount } });
  const priceMover = await createUser(LARGE_BALANCE, LARGE_BALANCE);
  const traders = await Promise.all(
    Array.from({ length: TRADER_COUNT }, () => createUser('3000', '30')),
  );
  const amendedOrderIds = [];
  let currentPrice = Decimal(MARKET_SETTINGS.price);

  function toPrice(offset) {
    if (offset === undefined) {
      return undefined;
    }
    const price = currentPrice.times(10_000 + offset).div(10_000);
    return roundUpToIncrement(price, MARKET_SETTINGS.tickSize).toString();
  }

  const toQty = (stepCount) => Decimal(MARKET_SETTINGS.futuresStepSize).times(stepCount).toString();

  const placeOrder = (request) =>
    execute('placeOrder', {
      clientOrderId: randomUUID(),
      hasAcceptedLeverageRisk: true,
      ...request,
    });

  const toOrderRequest = ({
    userId,
    side,
    type,
    timeInForce,
    stepCount,
    priceOffset,
    triggerOffset,
  }) => ({
    userId,
    side,
    type,
    timeInForce,
    qty: toQty(stepCount),
    price: type === 'limit' ? toPrice(priceOffset) : undefined,
    triggerPrice: toPrice(triggerOffset),
  });

  const selectOpenItem = async (listItems, { userId, targetIndex }) =>
    selectItem(await listItems(pool, { userId, status: 'open', limit: 20 }), targetIndex);

  const handlers = {
    placeSpotOrder: (action) => placeOrder({ ...toOrderRequest(action), symbol: spotSymbol }),
    buyForQuote: ({ userId, cents, triggerOffset }) =>
      placeOrder({
        userId,
        symbol: spotSymbol,
        side: 'buy',
        type: 'market',
        quoteQty: Decimal(cents).div(100).toString(),
        triggerPrice: toPrice(triggerOffset),
      }),
    openPosition: (action) =>
      placeOrder({
        ...toOrderRequest(action),
        symbol: futuresSymbol,
        leverage: LEVERAGES[action.traderIndex],
        tp: toPrice(action.tpOffset),
        sl: toPrice(action.slOffset),
      }),
    async closePosition(action) {
      const position = await selectOpenItem(listPositions, action);
      if (position) {
        const side = getClosingSide(position.side);
        await placeOrder({
          ...toOrderRequest(action),
          symbol: futuresSymbol,
          side,
          positionId: position.id,
        });
      }
    },
    async updatePosition(action) {
      const { userId, trailingStopPct, marginPct } = action;
      const position = await selectOpenItem(listPositions, action);
      if (position) {
        const targetMargin = roundDown(
          Decimal(position.margin).times(marginPct).div(100),
          8,
        ).toString();
        await execute('updatePosition', {
          userId,
          positionId: position.id,
          trailingStopPct,
          targetMargin,
        });
      }
    },
    async amendOrder(action) {
      const { userId, stepCount, priceOffset } = action;
      const order = await selectOpenItem(listOrders, action);
      if (order) {
        const priceField = order.status === 'pending' ? 'triggerPrice' : 'price';
        await execute('amendOrder', {
          userId,
          orderId: order.id,
          qty: toQty(stepCount),
          [priceField]: toPrice(priceOffset),
        });
        amendedOrderIds.push(order.id);
      }
    },
    async cancelOrder(action) {
      const order = await selectOpenItem(listOrders, action);
      if (order) {
        await execute('cancelOrder', { userId: action.userId, orderId: order.id });
      }
    },
    async movePrice({ priceOffset }) {
      const price = toPrice(priceOffset);
      const side = priceOffset > 0 ? 'buy' : 'sell';
      const { userId } = priceMover;
      await placeOrder({
        userId,
        symbol: spotSymbol,
        side,
        type: 'limit',
        timeInForce: 'ioc',
        price,
        qty: '100000',
      });
      currentPrice = Decimal(price);
      await updateMarkPrices(server);
    },
    async passFundingTime() {
      clock.advanceBy(FUNDING_INTERVAL_MS);
      await updateMarkPrices(server);
    },
  };

  /** Refusals are part of the flow; any other error fails the test. */
  async function applyAction(action) {
    try {
      await handlers[action.name]({ ...action, userId: traders[action.traderIndex].userId });
    } catch (error) {
      if (!(error.status < 500)) {
        throw error;
      }
    }
  }

  return { ...market, userIds: traders.map(({ userId }) => userId), amendedOrderIds, applyAction };
}
