import { getMax, ZERO } from '@daric/trading-rules/decimal';
import {
  calculateBankruptcyPrice,
  calculateLiquidationPrice,
} from '@daric/trading-rules/liquidation';
import { calculateAveragePrice, QUOTE_ASSET } from '@daric/trading-rules/notional';
import {
  calculateClosedShare,
  calculatePnl,
  getPositionSide,
} from '@daric/trading-rules/positions';
import { endOrder } from '../orders/orderLifecycle.js';
import { saveFundingInterval } from './fundingIntervals.js';
import { positionTable } from './positionRepository.js';
import { settleWithAccount, settleWithInsuranceFund } from './settlement.js';

/** Stores `position` and brings its triggers up to date. */
export function savePosition(batch, position) {
  position.updatedAt = batch.timestamp;
  batch.saveRecord(positionTable, position);
  if (position.status === 'open') {
    batch.state.indexPosition(position);
  } else {
    batch.state.deletePosition(position);
  }
}

/** Returns the position that an opening order on `side` adds to, or a new, empty one. */
export function findOrOpenPosition(batch, { market, userId, side, leverage }) {
  const positionSide = getPositionSide(side);
  const position = market.positions.find(userId, positionSide);
  if (position) {
    return position;
  }
  if (market.positions.size === 0) {
    saveFundingInterval(batch, market);
  }
  return {
    id: batch.state.allocateSerial('position'),
    userId,
    symbol: market.symbol,
    side: positionSide,
    status: 'open',
    leverage,
    qty: ZERO,
    entryValue: ZERO,
    entryPrice: ZERO,
    margin: ZERO,
    liqPrice: ZERO,
    bankruptcyPrice: ZERO,
    tp: null,
    sl: null,
    trailingStopPct: null,
    trailingStopPrice: null,
    pendingExit: null,
    closedQty: ZERO,
    exitValue: ZERO,
    exitPrice: null,
    deleveragedQty: ZERO,
    realisedPnl: ZERO,
    fee: ZERO,
    funding: ZERO,
    closeReason: null,
    liquidationMarkPrice: null,
    marginCallAt: null,
    createdAt: batch.timestamp,
    updatedAt: batch.timestamp,
    closedAt: null,
    market,
  };
}

/** Locks a positive `amount` as margin, or releases a negative one. */
export function adjustMargin(batch, position, amount) {
  if (amount.gte(ZERO)) {
    batch.ledger.lockBalance(position.userId, QUOTE_ASSET, amount);
  } else {
    batch.ledger.unlockBalance(position.userId, QUOTE_ASSET, amount.neg());
  }
  position.margin = position.margin.plus(amount);
  position.liqPrice = calculateLiquidationPrice(position, position.market);
  position.bankruptcyPrice = calculateBankruptcyPrice(position, position.market);
  savePosition(batch, position);
}

export function increasePosition(batch, position, { qty, entryValue, margin }) {
  position.qty = position.qty.plus(qty);
  position.entryValue = position.entryValue.plus(entryValue);
  position.entryPrice = calculateAveragePrice(position.entryValue, position.qty);
  adjustMargin(batch, position, margin);
}

function endPosition(batch, position, origin) {
  position.status = origin === 'liquidation' ? 'liquidated' : 'closed';
  position.closeReason = origin;
  position.closedAt = batch.timestamp;
  position.pendingExit = null;
  for (const order of [...position.market.getUserOrders(position.userId)]) {
    if (order.positionId === position.id) {
      endOrder(batch, order, 'cancelled', 'position_closed');
    }
  }
}

function subtractShare(position, share, fill) {
  position.qty = position.qty.minus(share.qty);
  position.entryValue = position.entryValue.minus(share.entryValue);
  position.margin = position.margin.minus(share.margin);
  position.closedQty = position.closedQty.plus(share.qty);
  position.exitValue = position.exitValue.plus(fill.quoteQty);
  position.exitPrice = calculateAveragePrice(position.exitValue, position.closedQty);
}

/**
 * Closes `fill.qty` of `position`. The owner loses at most the closed share of the margin plus
 * `extraCollateral`, and in a liquidation exactly that share; the insurance fund takes the
 * difference from the actual PnL. Returns `realisedPnl` and the `proceeds` that became available.
 */
export function reducePosition(
  batch,
  position,
  fill,
  { origin = 'trader', extraCollateral = ZERO },
) {
  const { id: referenceId, userId, market } = position;
  const share = calculateClosedShare(position, fill.qty);
  const pnl = calculatePnl(share, fill.price);
  const minPnl = share.margin.plus(extraCollateral).neg();
  const isLiquidation = origin === 'liquidation';
  const realisedPnl = isLiquidation ? minPnl : getMax(pnl, minPnl);
  const type = isLiquidation ? 'liquidation' : 'realised_pnl';

  batch.ledger.unlockBalance(userId, QUOTE_ASSET, share.margin);
  settleWithAccount(batch, userId, { amount: realisedPnl, type, referenceId });
  settleWithInsuranceFund(batch, market, { amount: pnl.minus(realisedPnl), type, referenceId });

  subtractShare(position, share, fill);
  position.realisedPnl = position.realisedPnl.plus(realisedPnl);
  if (position.qty.eq(ZERO)) {
    endPosition(batch, position, origin);
  } else {
    // `bankruptcyPrice` stays, so that rounding the shares cannot invalidate a planned match.
    position.liqPrice = calculateLiquidationPrice(position, market);
  }
  savePosition(batch, position);
  return { realisedPnl, proceeds: share.margin.plus(realisedPnl) };
}
