import { randomUUID } from 'node:crypto';
import { QUOTE_TTL_MS } from '@daric/trading-rules/convert';
import { countDecimalPlaces, Decimal, ZERO } from '@daric/trading-rules/decimal';
import { QUOTE_ASSET } from '@daric/trading-rules/notional';
import { getSpotSymbol } from '@daric/trading-rules/valuation';
import { settleMarket } from '../engine/matching/settleMarket.js';
import { ApiError } from '../http/ApiError.js';
import {
  calculateMaxFromAmount,
  getAssetPrecision,
  isQuoteMispriced,
  priceConversion,
} from './convertPricing.js';
import { isQuoteLive, QuoteBatch } from './QuoteBatch.js';
import { calculateQuoteCapacity } from './quoteCapacity.js';
import { serializeQuote } from './serializeQuote.js';

const createUnavailableError = (asset) =>
  new ApiError(422, 'convert_unavailable', `asset=${asset} has no open, funded pool`, { asset });

function getPoolMarket(batch, asset) {
  if (asset === QUOTE_ASSET) {
    return null;
  }
  const market = batch.state.markets.get(getSpotSymbol(asset));
  if (market?.status !== 'open' || !market.pool) {
    throw createUnavailableError(asset);
  }
  return market;
}

/** @returns {import('./convertPricing.js').Route} */
const getRoute = (batch, { fromAsset, toAsset }) => ({
  fromMarket: getPoolMarket(batch, fromAsset),
  toMarket: getPoolMarket(batch, toAsset),
});

const listRouteMarkets = ({ fromMarket, toMarket }) => [fromMarket, toMarket].filter(Boolean);

const hasAvailable = (batch, { fromAccountId, asset, amount }) =>
  batch.ledger.getBalance(fromAccountId, asset).available.gte(amount);

function assertTraderCanPay(batch, { userId, fromAsset: asset, fromAmount: amount }) {
  if (!hasAvailable(batch, { fromAccountId: userId, asset, amount })) {
    const detail = `fromAmount=${amount} exceeds the available balance of asset=${asset}`;
    throw new ApiError(422, 'insufficient_balance', detail, { asset });
  }
}

function assertPrecision(route, { fromAsset: asset, fromAmount }) {
  const precision = getAssetPrecision(route.fromMarket);
  if (countDecimalPlaces(fromAmount) > precision) {
    const detail = `fromAmount=${fromAmount} has more decimal places than precision=${precision}`;
    throw new ApiError(422, 'convert_amount_too_precise', detail, { asset, precision });
  }
}

function assertWithinLimit(route, { fromAmount }, maxUsdtAmount) {
  const maxFromAmount = calculateMaxFromAmount(route, maxUsdtAmount);
  if (maxFromAmount.lt(fromAmount)) {
    const detail = `fromAmount=${fromAmount} exceeds maxFromAmount=${maxFromAmount}`;
    throw new ApiError(422, 'convert_limit_exceeded', detail, {
      maxFromAmount: maxFromAmount.toString(),
    });
  }
}

function createQuote(batch, request, quotes) {
  const { userId, fromAsset, toAsset } = request;
  if (fromAsset === toAsset) {
    throw new ApiError(422, 'same_asset', `fromAsset=${fromAsset} equals toAsset`);
  }
  const route = getRoute(batch, request);
  assertPrecision(route, request);
  assertTraderCanPay(batch, request);
  const capacity = calculateQuoteCapacity(listRouteMarkets(route), quotes, {
    userId,
    now: batch.now,
  });
  assertWithinLimit(route, request, capacity.maxUsdtAmount);

  const fromAmount = Decimal(request.fromAmount);
  const { usdtAmount, toAmount, marketRate } = priceConversion(route, fromAmount);
  if (toAmount.eq(ZERO)) {
    const detail = `fromAmount=${fromAmount} converts to toAmount=0`;
    throw new ApiError(422, 'convert_amount_too_small', detail, { asset: toAsset });
  }

  const previousQuote = quotes.findLiveQuote(userId, batch.now);
  if (previousQuote) {
    quotes.saveQuote(batch, { ...previousQuote, status: 'expired' });
  }
  const quote = {
    id: randomUUID(),
    userId,
    fromAsset,
    toAsset,
    fromAmount: fromAmount.toString(),
    toAmount: toAmount.toString(),
    usdtAmount: usdtAmount.toString(),
    marketRate: marketRate.toString(),
    isLarge: usdtAmount.gt(capacity.largeQuoteThreshold),
    status: 'quoted',
    expiresAt: new Date(batch.now.getTime() + QUOTE_TTL_MS).toISOString(),
    executedAt: null,
  };
  quotes.saveQuote(batch, quote);
  return serializeQuote(quote, batch.now);
}

/** Between two pools the USDT moves directly, so the trader's history has exactly two entries. */
function listTransfers(route, { userId, fromAsset, fromAmount, toAsset, toAmount, usdtAmount }) {
  const [firstPoolId, lastPoolId = firstPoolId] = listRouteMarkets(route).map(
    (market) => market.pool.accountId,
  );
  return [
    { fromAccountId: userId, toAccountId: firstPoolId, asset: fromAsset, amount: fromAmount },
    { fromAccountId: firstPoolId, toAccountId: lastPoolId, asset: QUOTE_ASSET, amount: usdtAmount },
    { fromAccountId: lastPoolId, toAccountId: userId, asset: toAsset, amount: toAmount },
  ].filter(({ fromAccountId, toAccountId }) => fromAccountId !== toAccountId);
}

function executeQuote(batch, { userId, quoteId }, quotes) {
  const quote = quotes.findQuote({ userId, quoteId });
  if (!quote) {
    throw new ApiError(404, 'not_found', `quoteId=${quoteId} is not one of your quotes`);
  }
  if (quote.status === 'executed') {
    return serializeQuote(quote, batch.now);
  }
  if (!isQuoteLive(quote, batch.now)) {
    throw new ApiError(422, 'quote_expired', `quoteId=${quoteId} has expired or was replaced`);
  }
  const route = getRoute(batch, quote);
  if (isQuoteMispriced(route, quote)) {
    throw new ApiError(422, 'quote_expired', `A pool has moved too far from quoteId=${quoteId}`);
  }
  assertTraderCanPay(batch, quote);
  const transfers = listTransfers(route, quote);
  const unfundedTransfer = transfers.find((transfer) => !hasAvailable(batch, transfer));
  if (unfundedTransfer) {
    throw createUnavailableError(unfundedTransfer.asset);
  }

  for (const transfer of transfers) {
    batch.ledger.transferFunds({ ...transfer, type: 'conversion', referenceId: quoteId });
  }
  for (const market of listRouteMarkets(route)) {
    settleMarket(batch, market);
  }
  const executedQuote = { ...quote, status: 'executed', executedAt: batch.now.toISOString() };
  quotes.saveQuote(batch, executedQuote);
  return serializeQuote(executedQuote, batch.now);
}

/** Creates the engine commands. They share `prefetch`, and therefore one QuoteBatch per batch. */
export function createConvertCommands({ clock }) {
  const prefetch = (db, payloads) => QuoteBatch.load(db, payloads, clock.now());
  return {
    createQuote: { prefetch, apply: createQuote },
    executeQuote: { prefetch, apply: executeQuote },
  };
}
