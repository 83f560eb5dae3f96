import { getMax, getMin } from '@daric/trading-rules/decimal';
import { createFill } from '@daric/trading-rules/fillEstimate';
import { hasReachedLossPrice } from '@daric/trading-rules/liquidation';
import { QUOTE_UNIT } from '@daric/trading-rules/margin';
import { calculatePnl, getClosingSide } from '@daric/trading-rules/positions';
import { executeMatches } from '../engine/matching/executeOrder.js';
import { planMatches } from '../engine/matching/planMatches.js';
import { runDueOrders } from '../engine/matching/settleMarket.js';
import { settleMarketMakerFill } from '../liquidity/marketMakerFills.js';
import { registerOrder } from '../orders/orderLifecycle.js';
import { settleClosingFill } from './futuresTrades.js';
import { LiquidationMails } from './LiquidationMails.js';
import { buildClosingOrder } from './positionExits.js';
import { isMarketMakerPosition } from './PositionIndex.js';

/** Returns the return on margin. A profit on a margin that funding has used up scores highest. */
const calculateDeleveragingScore = (position, markPrice) =>
  calculatePnl(position, markPrice).div(getMax(position.margin, QUOTE_UNIT));

/** The liquidations that one mark price causes in one market. */
class LiquidationPass {
  mails = new LiquidationMails();
  #batch;
  #market;
  /** Positions by side, highest return last. A trade on the book invalidates them. */
  #rankings = {};
  #rankedAtTradeCount = null;

  constructor(batch, market) {
    this.#batch = batch;
    this.#market = market;
  }

  #rankPositions(side) {
    const { positions, prices } = this.#market;
    return positions
      .listSide(side)
      .map((position) => ({
        position,
        score: calculateDeleveragingScore(position, prices.markPrice),
      }))
      .sort((first, second) => first.score.cmp(second.score))
      .map(({ position }) => position);
  }

  /** One always exists, because every long has a short. */
  #findDeleveragingTarget(liquidatedPosition) {
    if (this.#rankedAtTradeCount !== this.#market.tradeCount) {
      this.#rankedAtTradeCount = this.#market.tradeCount;
      this.#rankings = {};
    }
    const side = liquidatedPosition.side === 'long' ? 'short' : 'long';
    const ranking = (this.#rankings[side] ??= this.#rankPositions(side));
    while (ranking.at(-1).status !== 'open') {
      ranking.pop();
    }
    return ranking.at(-1);
  }

  #deleveragePosition(position, fill) {
    const batch = this.#batch;
    position.deleveragedQty = position.deleveragedQty.plus(fill.qty);
    if (isMarketMakerPosition(position)) {
      settleMarketMakerFill(batch, this.#market, getClosingSide(position.side), fill);
      return;
    }
    const order = buildClosingOrder(batch, position, 'auto_deleveraging', fill.qty);
    registerOrder(batch, order);
    settleClosingFill(batch, order, fill);
    this.mails.addDeleveraging(position, fill);
  }

  /** Closes `position` on the book as far as the insurance fund allows, then deleverages. */
  liquidatePosition(position) {
    const batch = this.#batch;
    position.liquidationMarkPrice = this.#market.prices.markPrice;
    this.mails.addLiquidation(position);

    const order = buildClosingOrder(batch, position, 'liquidation');
    const plan = planMatches(batch, order);
    registerOrder(batch, order);
    executeMatches(batch, order, plan);

    while (position.status === 'open') {
      const target = this.#findDeleveragingTarget(position);
      const fill = createFill(position.bankruptcyPrice, getMin(position.qty, target.qty));
      settleClosingFill(batch, order, fill);
      this.#deleveragePosition(target, fill);
    }
    runDueOrders(batch, this.#market);
  }
}

/** Liquidates each position whose liquidation price the mark price has reached. */
export function liquidatePositions(batch, market) {
  const { markPrice } = market.prices;
  const positions = market.positions.listTriggered('liquidation', markPrice);
  if (positions.length === 0) {
    return;
  }
  const pass = new LiquidationPass(batch, market);
  for (const position of positions) {
    // An earlier liquidation may have filled one of this position's orders, or deleveraged it.
    if (
      position.status === 'open' &&
      hasReachedLossPrice(position.side, markPrice, position.liqPrice)
    ) {
      pass.liquidatePosition(position);
    }
  }
  batch.addWrite((db) => pass.mails.enqueue(db));
}
