import { randomBytes } from 'node:crypto';
import { Decimal, getMax, roundDown, roundUp, ZERO } from '@daric/trading-rules/decimal';
import { QUOTE_PRECISION } from '@daric/trading-rules/notional';
import { getMidPrice } from '../engine/matching/offers.js';
import { settleMarket } from '../engine/matching/settleMarket.js';
import { ApiError } from '../http/ApiError.js';
import { AccountBalances } from '../ledger/AccountBalances.js';
import { assertAvailable } from '../ledger/LedgerBatch.js';
import { SYSTEM_ACCOUNT_ID_PREFIX, SYSTEM_ACCOUNT_IDS } from '../ledger/systemAccounts.js';
import { LiquidityPool } from './LiquidityPool.js';
import { savePool } from './poolRepository.js';

const MIN_GRID_SPACING = Decimal('0.0001');
const MAX_GRID_SPACING = Decimal('0.05');

function findSettingsError(market, { baseAmount, initialPrice, gridSpacing }) {
  if (market.kind !== 'spot') {
    return `symbol=${market.symbol} is not a spot market`;
  }
  if (
    market.stepSize.gt(baseAmount) ||
    !roundDown(baseAmount, market.basePrecision).eq(baseAmount)
  ) {
    return `baseAmount=${baseAmount} is below stepSize=${market.stepSize} or exceeds precision=${market.basePrecision}`;
  }
  if (!initialPrice || market.tickSize.gt(initialPrice)) {
    return `initialPrice=${initialPrice} is missing or below tickSize=${market.tickSize}`;
  }
  if (!gridSpacing || MIN_GRID_SPACING.gt(gridSpacing) || MAX_GRID_SPACING.lt(gridSpacing)) {
    return `gridSpacing=${gridSpacing} is not between ${MIN_GRID_SPACING} and ${MAX_GRID_SPACING}`;
  }
  return null;
}

function installPool(batch, market, pool) {
  const poolRow = pool.serialize();
  market.pool = pool;
  batch.addWrite((db) => savePool(db, poolRow));
  settleMarket(batch, market);

  const prices = market.futuresMarket?.prices;
  if (prices && !prices.markPrice) {
    prices.addSample(getMidPrice(market));
  }
}

/**
 * Adds `baseAmount` to the market's pool, and tops its quote balance up to the value of its base.
 * The grid starts again from that base, at the pool's current price if it has one.
 */
export function addPoolFunds(batch, market, request) {
  const { baseAmount } = request;
  const initialPrice = market.pool?.getMidPrice() ?? request.initialPrice;
  const gridSpacing = request.gridSpacing ?? market.pool?.grid.gridSpacing;
  const settingsError = findSettingsError(market, { baseAmount, initialPrice, gridSpacing });
  if (settingsError) {
    throw new ApiError(422, 'invalid_pool_settings', settingsError);
  }

  const { residentAccounts } = batch.state;
  const accountId =
    market.pool?.accountId ?? SYSTEM_ACCOUNT_ID_PREFIX + randomBytes(6).toString('hex');
  const account = residentAccounts.get(accountId) ?? new AccountBalances(accountId);
  const initialBase = account.getBalance(market.base).available.plus(baseAmount);
  const initialQuote = roundUp(initialBase.times(initialPrice), QUOTE_PRECISION);
  const quoteAmount = getMax(initialQuote.minus(account.getBalance(market.quote).available), ZERO);
  const transfers = [
    { asset: market.base, amount: baseAmount },
    { asset: market.quote, amount: quoteAmount },
  ];
  const fromAccountId = SYSTEM_ACCOUNT_IDS.operator;
  for (const { asset, amount } of transfers) {
    assertAvailable(batch.ledger.getBalance(fromAccountId, asset), amount);
  }

  residentAccounts.set(accountId, account);
  for (const transfer of transfers) {
    batch.ledger.transferFunds({
      ...transfer,
      fromAccountId,
      toAccountId: accountId,
      type: 'allocation',
    });
  }
  const settings = { accountId, initialBase, initialPrice, gridSpacing };
  installPool(batch, market, new LiquidityPool(market, account, settings));
}
