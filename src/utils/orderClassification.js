import { getOppositeSide } from '@daric/trading-rules/orders';
import { getPositionSide } from '@daric/trading-rules/positions';

/** The types that a trader chooses from. The API expresses a stop type through `triggerPrice`. */
export const ORDER_TYPES = ['market', 'limit', 'stop_market', 'stop_limit'];

const OPEN_STATUSES = ['pending', 'open', 'partially_filled'];

export const hasLimitPrice = (orderType) => orderType === 'limit' || orderType === 'stop_limit';

export const hasTriggerPrice = (orderType) =>
  orderType === 'stop_market' || orderType === 'stop_limit';

export const getOrderType = ({ type, triggerPrice }) => (triggerPrice ? `stop_${type}` : type);

export const isOrderOpen = (order) => OPEN_STATUSES.includes(order.status);

export const hasFills = (order) => order.filledQty !== '0';

export const hasEndedUnfilled = (order) => !isOrderOpen(order) && !hasFills(order);

/** Returns `buy`, `sell`, `open_long`, `open_short`, `close_long` or `close_short`. */
export function getOrderAction({ kind, side, positionId }) {
  if (kind === 'spot') {
    return side;
  }
  return positionId
    ? `close_${getPositionSide(getOppositeSide(side))}`
    : `open_${getPositionSide(side)}`;
}
