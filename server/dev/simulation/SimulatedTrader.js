import { Decimal, roundUp, roundUpToIncrement } from '@daric/trading-rules/decimal';
import { getClosingSide, getPositionSide } from '@daric/trading-rules/positions';
import { listPositions } from '../../src/futures/positionRepository.js';
import { creditAccount } from '../creditAccount.js';
import { placeDevOrder } from '../markets/devTraders.js';

const LEVERAGE = 2;
const DEPOSIT_POOL_SHARE = 0.01;

/** Returns the amounts that a simulated trader deposits to trade the asset of `profile`. */
export function calculateDeposit({ poolValue, price }) {
  const quoteAmount = roundUp(poolValue * DEPOSIT_POOL_SHARE, 0);
  return { quoteAmount, baseAmount: roundUp(quoteAmount.div(price), 0) };
}

/** Ignores an error that a real trader could also get, such as `market_halted` or `order_not_open`. */
function ignoreRefusal(error) {
  if (!(error.status >= 400 && error.status < 500)) {
    throw error;
  }
}

/** One account's orders in one market. It deposits and closes positions as refusals require. */
export class SimulatedTrader {
  #context;
  #userId;
  #market;
  #profile;

  constructor(context, { userId, market, profile }) {
    this.#context = context;
    this.#userId = userId;
    this.#market = market;
    this.#profile = profile;
  }

  /**
   * Places a post-only limit order, or a market order without `priceTicks`.
   * Resolves with the order, or with null if it was refused.
   */
  async placeOrder({ side, qty, priceTicks }) {
    const { symbol, kind, stepSize, tickSize, qtyDisplayPrecision } = this.#market;
    const order = {
      symbol,
      side,
      type: 'market',
      qty: roundUpToIncrement(roundUp(qty, qtyDisplayPrecision), stepSize).toString(),
      ...(kind === 'futures' && { leverage: LEVERAGE }),
      ...(priceTicks && {
        type: 'limit',
        price: Decimal(tickSize).times(priceTicks).toString(),
        timeInForce: 'post_only',
      }),
    };
    try {
      return await placeDevOrder(this.#context, this.#userId, order);
    } catch (error) {
      ignoreRefusal(error);
      if (error.code === 'insufficient_balance') {
        await this.#depositFunds();
      } else if (error.code === 'position_limit_exceeded') {
        await this.#closePosition(getPositionSide(side));
      }
      return null;
    }
  }

  async cancelOrder(orderId) {
    const { engine } = this.#context.services;
    await engine.execute('cancelOrder', { userId: this.#userId, orderId }).catch(ignoreRefusal);
  }

  #depositFunds() {
    const { base, quote } = this.#market;
    const { baseAmount, quoteAmount } = calculateDeposit(this.#profile);
    return creditAccount(this.#context, this.#userId, { [base]: baseAmount, [quote]: quoteAmount });
  }

  async #closePosition(positionSide) {
    const { symbol } = this.#market;
    const filter = { userId: this.#userId, status: 'open', symbol, limit: 2 };
    const positions = await listPositions(this.#context.pool, filter);
    const position = positions.find(({ side }) => side === positionSide);
    if (position) {
      await placeDevOrder(this.#context, this.#userId, {
        symbol,
        side: getClosingSide(positionSide),
        type: 'market',
        qty: position.qty,
        positionId: position.id,
      }).catch(ignoreRefusal);
    }
  }
}
