import { Decimal } from '@daric/trading-rules/decimal';
import { calculateTrailingAdvancePrice } from '@daric/trading-rules/exitPrices';
import { calculatePriceAtEquity } from '@daric/trading-rules/liquidation';
import { MARGIN_CALL_RATIO } from '@daric/trading-rules/margin';
import { TriggerIndex } from '../engine/state/TriggerIndex.js';

// The gap to MARGIN_CALL_RATIO keeps a price that oscillates from repeating the notification.
const MARGIN_RECOVERY_RATIO = Decimal('0.7');

function calculatePriceAtMarginRatio(position, marginRatio) {
  const { maintMarginRate, tickSize } = position.market;
  const equity = position.entryValue.times(maintMarginRate).div(marginRatio);
  return calculatePriceAtEquity(position, equity, tickSize);
}

/** What a mark price can trigger. `isOnLoss` gives the direction; a null price disables it. */
const TRIGGERS = {
  liquidation: { isOnLoss: true, getPrice: ({ liqPrice }) => liqPrice },
  stop_loss: { isOnLoss: true, getPrice: ({ sl, pendingExit }) => (pendingExit ? null : sl) },
  take_profit: { isOnLoss: false, getPrice: ({ tp, pendingExit }) => (pendingExit ? null : tp) },
  trailing_stop: {
    isOnLoss: true,
    getPrice: ({ trailingStopPrice, pendingExit }) => (pendingExit ? null : trailingStopPrice),
  },
  trailing_advance: {
    isOnLoss: false,
    getPrice: (position) =>
      position.trailingStopPct && calculateTrailingAdvancePrice(position, position.market.tickSize),
  },
  margin_call: {
    isOnLoss: true,
    getPrice: (position) =>
      position.marginCallAt ? null : calculatePriceAtMarginRatio(position, MARGIN_CALL_RATIO),
  },
  margin_recovery: {
    isOnLoss: false,
    getPrice: (position) =>
      position.marginCallAt && calculatePriceAtMarginRatio(position, MARGIN_RECOVERY_RATIO),
  },
};

export const isMarketMakerPosition = ({ userId, market }) => userId === market.providerAccountId;

/** The open positions of one market, by owner and sorted by each of their trigger prices. */
export class PositionIndex {
  /** Positions with a triggered exit that has not closed them yet. */
  exitingPositions = new Set();
  #positionsByUserId = { long: new Map(), short: new Map() };
  #triggerIndexes = new Map(Object.keys(TRIGGERS).map((name) => [name, new TriggerIndex()]));

  get size() {
    return this.#positionsByUserId.long.size + this.#positionsByUserId.short.size;
  }

  find(userId, side) {
    return this.#positionsByUserId[side].get(userId);
  }

  listSide(side) {
    return [...this.#positionsByUserId[side].values()];
  }

  listTriggered(triggerName, markPrice) {
    return this.#triggerIndexes.get(triggerName).listTriggered(markPrice);
  }

  set(position) {
    this.#positionsByUserId[position.side].set(position.userId, position);
    // The market maker is hedged, so no price closes its positions.
    if (isMarketMakerPosition(position)) {
      return;
    }
    for (const [name, index] of this.#triggerIndexes) {
      const { isOnLoss, getPrice } = TRIGGERS[name];
      const direction = isOnLoss === (position.side === 'long') ? 'fall' : 'rise';
      index.set(position, direction, getPrice(position));
    }
    if (position.pendingExit) {
      this.exitingPositions.add(position);
    } else {
      this.exitingPositions.delete(position);
    }
  }

  delete(position) {
    this.#positionsByUserId[position.side].delete(position.userId);
    this.#triggerIndexes.forEach((index) => index.delete(position));
    this.exitingPositions.delete(position);
  }
}
