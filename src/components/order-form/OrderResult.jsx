import { Decimal } from '@daric/trading-rules/decimal';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';
import { getOrderAction, hasFills, isOrderOpen } from '../../utils/orderClassification';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { OrderFillRows, OrderTermRows } from './OrderRows';
import { SheetAmountHeading } from './SheetAmountHeading';

const ICONS_BY_OUTCOME = {
  filled: { icon: Check, tone: 'buy' },
  partly_filled: { icon: CircleDashed, tone: 'accent' },
  placed: { icon: Clock, tone: 'accent' },
  unfilled: { icon: X, tone: 'sell' },
};

export function getOrderOutcome(order) {
  if (hasFills(order)) {
    return order.status === 'filled' ? 'filled' : 'partly_filled';
  }
  return isOrderOpen(order) ? 'placed' : 'unfilled';
}

function getDescription(t, order) {
  if (order.cancelReason) {
    return t(`orders.cancelReason.${order.cancelReason}`);
  }
  if (order.status === 'pending') {
    return t('trade.result.awaitsTrigger');
  }
  return isOrderOpen(order) ? t('trade.result.awaitsMatch') : undefined;
}

/** Formats what a spot order received after its fee, or the qty that a futures order traded. */
function formatFilledAmount(order, { formatBaseAmount, formatQuoteAmount }) {
  if (order.kind === 'futures') {
    return formatBaseAmount(order.filledQty);
  }
  return order.side === 'buy'
    ? formatBaseAmount(Decimal(order.filledQty).minus(order.fee))
    : formatQuoteAmount(Decimal(order.filledQuoteQty).minus(order.fee));
}

function getHeadingText(t, order, marketFormatters) {
  const { pairName, formatBaseAmount, formatOrderSize } = marketFormatters;
  if (hasFills(order)) {
    return {
      label: t(`trade.result.caption.${getOrderAction(order)}`),
      amount: formatFilledAmount(order, marketFormatters),
    };
  }
  return isOrderOpen(order)
    ? { label: pairName, amount: formatOrderSize(order) }
    : { label: t('orders.field.filled'), amount: formatBaseAmount(order.filledQty) };
}

export function OrderResult({ order }) {
  const { t } = useTranslation();
  const marketFormatters = useMarketFormatters(order.symbol);
  const outcome = getOrderOutcome(order);
  const description = getDescription(t, order);
  return (
    <>
      <SheetAmountHeading
        icon={<IconCircle size={56} {...ICONS_BY_OUTCOME[outcome]} />}
        {...getHeadingText(t, order, marketFormatters)}
      >
        {description && (
          <AppText color="textMuted" align="center">
            {description}
          </AppText>
        )}
      </SheetAmountHeading>
      {outcome !== 'unfilled' && (
        <Card>
          {isOrderOpen(order) && <OrderTermRows terms={order} />}
          <OrderFillRows order={order} />
        </Card>
      )}
    </>
  );
}
