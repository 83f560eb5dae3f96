import { isDeepStrictEqual } from 'node:util';
import { executeTriggeredOrder } from '../engine/matching/executeOrder.js';
import { getMidPrice } from '../engine/matching/offers.js';
import { runDueOrders } from '../engine/matching/settleMarket.js';
import { MARK_PRICES_SUBJECT } from '../engine/subjects.js';
import { calculateIntervalRate, getFundingInterval, samplePremium } from './fundingIntervals.js';
import { payDueFunding } from './fundingPayments.js';
import { getMaxPositionNotional } from './futuresValidation.js';
import { liquidatePositions } from './liquidation.js';
import { advanceTrailingStops, executeExits } from './positionExits.js';
import { savePosition } from './positionLifecycle.js';

function buildMarkData(batch, market) {
  const interval = getFundingInterval(batch, market);
  return {
    symbol: market.symbol,
    markPrice: market.prices.markPrice?.toString() ?? null,
    indexPrice: market.prices.indexPrice?.toString() ?? null,
    fundingRate: calculateIntervalRate(interval, market).toString(),
    nextFundingAt: interval.endsAt,
    maxPositionNotional: getMaxPositionNotional(market)?.toString() ?? null,
  };
}

function publishChangedMarkData(batch, markets) {
  const changedEntries = [];
  for (const market of markets) {
    const markData = buildMarkData(batch, market);
    if (!isDeepStrictEqual(markData, market.publishedMarkData)) {
      market.publishedMarkData = markData;
      changedEntries.push(markData);
    }
  }
  if (changedEntries.length > 0) {
    batch.addMessage(MARK_PRICES_SUBJECT, changedEntries);
  }
}

const listTriggeredOrders = ({ stopOrders, prices }) => stopOrders.listTriggered(prices.markPrice);

function executeStopOrders(batch, market) {
  for (const order of listTriggeredOrders(market)) {
    // An earlier order may have closed this one's position, which cancels it.
    if (order.status === 'pending') {
      executeTriggeredOrder(batch, order);
      runDueOrders(batch, market);
    }
  }
}

function updateMarginCalls(batch, { positions, prices: { markPrice } }) {
  for (const position of positions.listTriggered('margin_call', markPrice)) {
    position.marginCallAt = batch.timestamp;
    savePosition(batch, position);
  }
  for (const position of positions.listTriggered('margin_recovery', markPrice)) {
    position.marginCallAt = null;
    savePosition(batch, position);
  }
}

function applyMarkPrice(batch, market) {
  samplePremium(batch, market);
  liquidatePositions(batch, market);
  executeExits(batch, market);
  executeStopOrders(batch, market);
  // The market maker may have regained the funds to quote through a trade in another market.
  runDueOrders(batch, market);
  advanceTrailingStops(batch, market);
  payDueFunding(batch, market);
  updateMarginCalls(batch, market);
}

/** Samples the index price of `symbol`, by default of every market, and applies the mark price. */
export const sampleMarkPrices = {
  async apply(batch, { symbol } = {}) {
    const markets = symbol ? [batch.state.getMarket(symbol)] : batch.state.listMarkets('futures');
    markets.forEach(({ prices, spotMarket }) => prices.addSample(getMidPrice(spotMarket)));
    const activeMarkets = markets.filter(({ isOpen, prices }) => isOpen && prices.markPrice);

    // A triggered order is a taker, and may draw on its owner's available balance.
    await batch.lockAccounts(
      activeMarkets.flatMap(listTriggeredOrders).map(({ userId }) => userId),
    );
    activeMarkets.forEach((market) => applyMarkPrice(batch, market));
    publishChangedMarkData(batch, markets);
    return {};
  },
};

export const listMarkPrices = {
  apply: (batch) =>
    batch.state.listMarkets('futures').map((market) => buildMarkData(batch, market)),
};
