import { Decimal } from '@daric/trading-rules/decimal';
import { MARGIN_CALL_RATIO } from '@daric/trading-rules/margin';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ROUTES, TABS } from '../navigation/routeNames';
import { getOrderAction } from '../utils/orderClassification';

/**
 * @typedef {object} Notification
 * @property {string} key A later notification with the same key replaces this one.
 * @property {'buy' | 'accent' | 'sell'} tone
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
  // A liquidation is reported from its position.
  if (order.origin === 'liquidation' || !(hasNewFill || isTriggered)) {
    return null;
  }

  let message = t('notifications.order.resting', {
    pair: pairName,
    price: formatPriceWithUnit(order.price),
  });
  if (hasNewFill) {
    message = t(`notifications.order.fill.${getOrderAction(order)}`, {
      amount: formatBaseAmount(order.filledQty),
      price: formatPriceWithUnit(order.averagePrice),
    });
  } else if (order.cancelReason) {
    message = t('notifications.order.unfilled', { pair: pairName });
  }
  const isPlainFill = order.origin === 'trader' && !isTriggered;
  return {
    key: `order:${order.id}`,
    icon: isPlainFill ? Check : Crosshair,
    tone: isPlainFill ? 'buy' : 'accent',
    title: t(`notifications.order.title.${getOrderTitleCode(order, isTriggered)}`),
    message,
    route: { name: ROUTES.orderDetail, params: { orderId: order.id } },
  };
}

export const describeLiquidation = ({ t, marketFormatters, position }) => ({
  key: `position:${position.id}`,
  icon: TriangleAlert,
  tone: 'sell',
  isUrgent: true,
  title: t(`notifications.liquidation.title.${position.side}`, { symbol: position.symbol }),
  message: t('notifications.liquidation.message', {
    price: marketFormatters.formatPriceWithUnit(position.liquidationMarkPrice),
  }),
  route: { name: ROUTES.positionDetail, params: { positionId: position.id } },
});

export const describeMarginCall = ({ t, marketFormatters, position }) => ({
  key: `position:${position.id}`,
  icon: TriangleAlert,
  tone: 'sell',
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
  icon: ArrowDownToLine,
  tone: 'buy',
  title: t('notifications.deposit.title'),
  message: t('notifications.deposit.message', {
    amount: formatters.formatAmount(transfer.amount, transfer.asset),
  }),
  route: { name: ROUTES.transferDetail, params: { transferId: transfer.id } },
});
