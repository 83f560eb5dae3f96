import { Decimal } from '@daric/trading-rules/decimal';
import { MARGIN_CALL_RATIO } from '@daric/trading-rules/margin';
import { ROUTES, TABS } from '../navigation/routeNames';
import { getOrderAction } from '../utils/orderClassification';

/**
 * @typedef {object} Notification
 * @property {string} key A later notification with the same key replaces this one.
 * @property {'fill' | 'trigger' | 'deposit' | 'warning'} type Selects the icon.
 * @property {boolean} [isUrgent] It is shown first, and for longer.
 * @property {{ name: string, params: object }} route What a press opens.
 */

function getOrderTitleCode(order, isTriggered) {
  if (order.origin !== 'trader') {
    return order.origin;
  }
  if (isTriggered) {
    return 'triggered';
  }
  return order.status === 'filled' ? 'filled' : 'partly_filled';
}

/** Returns the Notification of a fill or trigger since `previousOrder`, or null without one. */
export function describeOrderChange({ t, marketFormatters, order, previousOrder }) {
  const { pairName, formatBaseAmount, formatPriceWithUnit } = marketFormatters;
  const hasNewFill = Decimal(order.filledQty).gt(previousOrder?.filledQty ?? 0);
  const isTriggered =
    Boolean(order.triggerPrice && order.triggeredAt) && !previousOrder?.triggeredAt;
  // Without `previousOrder`, the fills and trigger of an order that the trader cancels are old ones.
  const isOldEvent = !previousOrder && order.cancelReason === 'requested';
  const isReportedByPosition = order.origin === 'liquidation';
  if (!(hasNewFill || isTriggered) || isOldEvent || isReportedByPosition) {
    return null;
  }

  const notification = {
    key: `order:${order.id}`,
    type: order.origin === 'trader' && !isTriggered ? 'fill' : 'trigger',
    title: t(`notifications.order.title.${getOrderTitleCode(order, isTriggered)}`),
    route: { name: ROUTES.orderDetail, params: { orderId: order.id } },
  };
  if (hasNewFill) {
    const message = t(`notifications.order.fill.${getOrderAction(order)}`, {
      amount: formatBaseAmount(order.filledQty),
      price: formatPriceWithUnit(order.averagePrice),
    });
    return { ...notification, message };
  }
  if (order.cancelReason) {
    const message = t('notifications.order.unfilled', { pair: pairName });
    return { ...notification, message, type: 'warning', isUrgent: true };
  }
  const message = t('notifications.order.resting', {
    pair: pairName,
    price: formatPriceWithUnit(order.price),
  });
  return { ...notification, message };
}

export const describeLiquidation = ({ t, marketFormatters, position }) => ({
  key: `position:${position.id}`,
  type: 'warning',
  isUrgent: true,
  title: t(`notifications.liquidation.title.${position.side}`, { symbol: position.symbol }),
  message: t('notifications.liquidation.message', {
    price: marketFormatters.formatPriceWithUnit(position.liquidationMarkPrice),
  }),
  route: { name: ROUTES.positionDetail, params: { positionId: position.id } },
});

export const describeMarginCall = ({ t, marketFormatters, position }) => ({
  key: `position:${position.id}`,
  type: 'warning',
  isUrgent: true,
  title: t('notifications.marginCall.title', {
    percent: marketFormatters.formatRate(MARGIN_CALL_RATIO, { decimals: 0 }),
  }),
  message: t(`notifications.marginCall.message.${position.side}`, {
    symbol: position.symbol,
    price: marketFormatters.formatPriceWithUnit(position.liqPrice),
  }),
  route: { name: ROUTES.tabs, params: { screen: TABS.futures } },
});

export const describeDeposit = ({ t, formatters, transfer }) => ({
  key: `transfer:${transfer.id}`,
  type: 'deposit',
  title: t('notifications.deposit.title'),
  message: t('notifications.deposit.message', {
    amount: formatters.formatAmount(transfer.amount, transfer.asset),
  }),
  route: { name: ROUTES.transferDetail, params: { transferId: transfer.id } },
});
