import { Decimal } from '@daric/trading-rules/decimal';
import {
  calculateTrailingStopPrice,
  isValidTrailingStopPct,
  TRAILING_STOP_PCT_RANGE,
} from '@daric/trading-rules/exitPrices';
import { calculateMinMargin } from '@daric/trading-rules/margin';
import { ApiError } from '../http/ApiError.js';
import { toOptionalDecimal } from '../orders/buildOrder.js';
import { assertValidTpSl, getOwnOpenPosition, getRequiredMarkPrice } from './futuresValidation.js';
import { adjustMargin, savePosition } from './positionLifecycle.js';
import { positionTable } from './positionRepository.js';

const EXIT_BY_FIELD = { tp: 'take_profit', sl: 'stop_loss', trailingStopPct: 'trailing_stop' };

/** Returns the exit fields that `request` changes. Changing a triggered exit stops its retries. */
function collectExitChanges(position, request) {
  const changes = {};
  for (const [field, exit] of Object.entries(EXIT_BY_FIELD)) {
    const value = toOptionalDecimal(request[field]);
    if (request[field] === undefined || (value && position[field]?.eq(value))) {
      continue;
    }
    changes[field] = value;
    if (position.pendingExit === exit) {
      changes.pendingExit = null;
    }
  }
  return changes;
}

function getInitialTrailingStopPrice({ side, market }, trailingStopPct) {
  if (!isValidTrailingStopPct(trailingStopPct)) {
    const { min, max } = TRAILING_STOP_PCT_RANGE;
    throw new ApiError(
      422,
      'invalid_trailing_stop',
      `trailingStopPct=${trailingStopPct} is not between ${min} and ${max}`,
    );
  }
  const markPrice = getRequiredMarkPrice(market);
  return calculateTrailingStopPrice({
    side,
    markPrice,
    trailingStopPct,
    tickSize: market.tickSize,
  });
}

function setMargin(batch, position, targetMargin) {
  if (targetMargin.lt(position.margin)) {
    const minMargin = calculateMinMargin(position, getRequiredMarkPrice(position.market));
    if (targetMargin.lt(minMargin)) {
      throw new ApiError(
        422,
        'margin_too_low',
        `targetMargin=${targetMargin} is below minMargin=${minMargin}`,
        { minMargin: minMargin.toString() },
      );
    }
  }
  adjustMargin(batch, position, targetMargin.minus(position.margin));
}

export const updatePosition = {
  apply(batch, request) {
    const position = getOwnOpenPosition(batch.state, request.userId, request.positionId);
    const { market, side, entryPrice } = position;
    const changes = collectExitChanges(position, request);
    assertValidTpSl(market, { side, entryPrice, tp: changes.tp, sl: changes.sl });
    if ('trailingStopPct' in changes) {
      changes.trailingStopPrice =
        changes.trailingStopPct && getInitialTrailingStopPrice(position, changes.trailingStopPct);
    }

    // This is the last step that can refuse, and the first that changes anything.
    if (request.targetMargin) {
      setMargin(batch, position, Decimal(request.targetMargin));
    }
    Object.assign(position, changes);
    savePosition(batch, position);
    return positionTable.serializeRecord(position);
  },
};
