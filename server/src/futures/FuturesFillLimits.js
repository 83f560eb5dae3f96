import { getMin, ZERO } from '@daric/trading-rules/decimal';
import { calculateLiquidationPrice, hasReachedLossPrice } from '@daric/trading-rules/liquidation';
import { calculateOpeningCost, estimatePosition } from '@daric/trading-rules/margin';
import { calculateAffordableQty, QUOTE_ASSET } from '@daric/trading-rules/notional';
import { isPriceWithinLimit } from '@daric/trading-rules/orders';
import { getPositionSide } from '@daric/trading-rules/positions';
import { SYSTEM_ACCOUNT_IDS } from '../ledger/systemAccounts.js';
import { calculateRequiredLock, getRemainingQty } from '../orders/orderLifecycle.js';

const refuseFill = (cancelReason) => ({ qty: ZERO, cancelReason });

/** Returns why an opening order may not fill `qty` at `price`, or null. */
function findOpeningRefusal({ market, side, leverage }, price, qty) {
  const markPrice = market.prices.lastKnownMarkPrice;
  if (!markPrice) {
    return 'no_mark_price';
  }
  const position = estimatePosition({ side: getPositionSide(side), price, qty, leverage });
  const liqPrice = calculateLiquidationPrice(position, market);
  return hasReachedLossPrice(position.side, markPrice, liqPrice) ? 'would_be_liquidated' : null;
}

/**
 * Applies the futures rules to the successive matches of one plan, without changing any state.
 * Each `limit…` method returns the `qty` that may fill, and a `cancelReason` if the order then ends.
 */
export class FuturesFillLimits {
  #batch;
  #takerOrder;
  #takerFilledQty = ZERO;
  /** What the planned matches cost an opening taker, or the insurance fund in a liquidation. */
  #plannedCost = ZERO;
  #closedQtyByPositionId = new Map();

  constructor(batch, takerOrder) {
    this.#batch = batch;
    this.#takerOrder = takerOrder;
  }

  #getPosition({ positionId }) {
    return this.#batch.state.openPositions.get(positionId);
  }

  #getClosedQty({ positionId }) {
    return this.#closedQtyByPositionId.get(positionId) ?? ZERO;
  }

  #addClosedQty(order, qty) {
    this.#closedQtyByPositionId.set(order.positionId, this.#getClosedQty(order).plus(qty));
  }

  #getAvailable(accountId) {
    return this.#batch.ledger.getBalance(accountId, QUOTE_ASSET).available;
  }

  #findPriceRefusal(order, price, qty) {
    if (!order.positionId) {
      return findOpeningRefusal(order, price, qty);
    }
    const { bankruptcyPrice } = this.#getPosition(order);
    return isPriceWithinLimit(order.side, price, bankruptcyPrice) ? null : 'past_bankruptcy_price';
  }

  /** Returns the order's remaining qty; for a closing order, at most what its position has left. */
  getFillableQty(order) {
    const remainingQty = getRemainingQty(order);
    return order.positionId
      ? getMin(remainingQty, this.#getPosition(order).qty.minus(this.#getClosedQty(order)))
      : remainingQty;
  }

  /** Returns the fillable qty of a closing order, and withholds it from the position's next one. */
  reserveClosingQty(order) {
    const qty = this.getFillableQty(order);
    this.#addClosedQty(order, qty);
    return qty;
  }

  limitMakerFill(order) {
    const qty = this.getFillableQty(order);
    const refusal = qty.eq(ZERO)
      ? 'position_closed'
      : this.#findPriceRefusal(order, order.price, qty);
    return refusal ? refuseFill(refusal) : { qty };
  }

  limitTakerFill(price, qty) {
    const order = this.#takerOrder;
    if (order.origin === 'liquidation') {
      return this.#limitLiquidationFill(price, qty);
    }
    const refusal = this.#findPriceRefusal(order, price, qty);
    if (refusal) {
      return refuseFill(refusal);
    }
    return order.positionId || this.#canAffordOpening(price, qty)
      ? { qty }
      : refuseFill('insufficient_balance');
  }

  #calculateOpeningCost(price, qty) {
    return calculateOpeningCost({ price, qty, leverage: this.#takerOrder.leverage }).total;
  }

  #canAffordOpening(price, qty) {
    const order = this.#takerOrder;
    const filledQty = order.filledQty.plus(this.#takerFilledQty).plus(qty);
    const requiredAmount = this.#plannedCost
      .plus(this.#calculateOpeningCost(price, qty))
      .plus(calculateRequiredLock({ ...order, filledQty }));
    return requiredAmount.lte(order.lockedAmount.plus(this.#getAvailable(order.userId)));
  }

  /** Returns what each unit liquidated at `price` costs the insurance fund; negative is a gain. */
  #calculateUnitDeficit(price) {
    const { side, bankruptcyPrice } = this.#getPosition(this.#takerOrder);
    return side === 'long' ? bankruptcyPrice.minus(price) : price.minus(bankruptcyPrice);
  }

  #limitLiquidationFill(price, qty) {
    const amount = this.#getAvailable(SYSTEM_ACCOUNT_IDS.insuranceFund).minus(this.#plannedCost);
    const unitDeficit = this.#calculateUnitDeficit(price);
    if (unitDeficit.times(qty).lte(amount)) {
      return { qty };
    }
    const { stepSize } = this.#takerOrder.market;
    return {
      qty: calculateAffordableQty({ amount, price: unitDeficit, stepSize }),
      cancelReason: 'past_bankruptcy_price',
    };
  }

  recordMatch({ makerOrder, fill: { price, qty } }) {
    this.#takerFilledQty = this.#takerFilledQty.plus(qty);
    if (this.#takerOrder.origin === 'liquidation') {
      this.#plannedCost = this.#plannedCost.plus(this.#calculateUnitDeficit(price).times(qty));
    } else if (!this.#takerOrder.positionId) {
      this.#plannedCost = this.#plannedCost.plus(this.#calculateOpeningCost(price, qty));
    }
    if (makerOrder?.positionId) {
      this.#addClosedQty(makerOrder, qty);
    }
  }
}
