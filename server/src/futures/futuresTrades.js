import { getMin, ZERO } from '@daric/trading-rules/decimal';
import { calculateFuturesFee } from '@daric/trading-rules/fees';
import { calculateOpeningCost } from '@daric/trading-rules/margin';
import { QUOTE_ASSET } from '@daric/trading-rules/notional';
import { isProviderParty, recordTrade } from '../engine/matching/trades.js';
import { SYSTEM_ACCOUNT_IDS } from '../ledger/systemAccounts.js';
import { settleMarketMakerFill } from '../liquidity/marketMakerFills.js';
import { applyFill, recordFill } from '../orders/orderLifecycle.js';
import { findOrOpenPosition, increasePosition, reducePosition } from './positionLifecycle.js';

function chargeFee({ ledger }, position, fee) {
  position.fee = position.fee.plus(fee);
  ledger.transferFunds({
    fromAccountId: position.userId,
    toAccountId: SYSTEM_ACCOUNT_IDS.fees,
    asset: QUOTE_ASSET,
    amount: fee,
    type: 'futures_fee',
    referenceId: position.id,
  });
}

/** A maker pays only from its order's lock, which rounding can leave one unit short. */
function capCost({ margin, fee }, releasedAmount) {
  const cappedMargin = getMin(margin, releasedAmount);
  return { margin: cappedMargin, fee: getMin(fee, releasedAmount.minus(cappedMargin)) };
}

function settleOpeningFill(batch, order, fill, isMaker) {
  const position = findOrOpenPosition(batch, order);
  // Later fills keep any exit that the trader has edited since the first.
  if (order.filledQty.eq(ZERO) || position.qty.eq(ZERO)) {
    position.tp = order.tp ?? position.tp;
    position.sl = order.sl ?? position.sl;
  }

  const previousLock = order.lockedAmount;
  applyFill(batch, order, fill);
  const cost = calculateOpeningCost({ ...fill, leverage: order.leverage, isMaker });
  const { margin, fee } = isMaker ? capCost(cost, previousLock.minus(order.lockedAmount)) : cost;
  chargeFee(batch, position, fee);
  increasePosition(batch, position, { qty: fill.qty, entryValue: fill.quoteQty, margin });
  recordFill(batch, order, fill, { fee, isMaker });
}

export function settleClosingFill(batch, order, fill, isMaker = false) {
  const { origin, positionId } = order;
  const position = batch.state.openPositions.get(positionId);
  applyFill(batch, order, fill);
  const { realisedPnl, proceeds } = reducePosition(batch, position, fill, { origin });
  const fee =
    origin === 'auto_deleveraging'
      ? ZERO
      : getMin(calculateFuturesFee({ notional: fill.quoteQty, isMaker }), proceeds);
  chargeFee(batch, position, fee);
  recordFill(batch, order, fill, { fee, isMaker, realisedPnl });
}

export function executeFuturesTrade(batch, market, trade) {
  const { maker, taker, fill } = trade;
  recordTrade(batch, market, trade);
  market.tradeCount += 1;
  for (const party of [maker, taker]) {
    if (isProviderParty(party)) {
      settleMarketMakerFill(batch, market, party.side, fill);
    } else if (party.positionId) {
      settleClosingFill(batch, party, fill, party === maker);
    } else {
      settleOpeningFill(batch, party, fill, party === maker);
    }
  }
}
