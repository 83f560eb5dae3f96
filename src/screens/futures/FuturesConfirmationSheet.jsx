import { hasReachedLossPrice } from '@daric/trading-rules/liquidation';
import Layers from 'lucide-react-native/icons/layers';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Callout, Card, DetailRow } from '../../components';
import { CoinIcon } from '../../components/CoinIcon';
import { FieldGroup } from '../../components/order-form/FieldGroup';
import { OrderBadge } from '../../components/order-form/OrderBadge';
import { Note, OrderNotes } from '../../components/order-form/OrderNotes';
import { OrderTermRows, PriceImpactRows, PriceRow } from '../../components/order-form/OrderRows';
import { PlaceOrderSheet } from '../../components/order-form/PlaceOrderSheet';
import { SheetAmountHeading } from '../../components/order-form/SheetAmountHeading';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';
import { getSignColor } from '../../utils/numberFormatters';
import { estimateExitPnl } from './estimateExitPnl';

function ExitPriceRow({ label, symbol, estimate: { position, liqPrice }, price }) {
  const { formatEstimate, formatPrice } = useMarketFormatters(symbol);
  if (!price) {
    return null;
  }
  const { pnl } = estimateExitPnl({ position, price, liqPrice });
  return (
    <DetailRow
      label={label}
      value={`${formatPrice(price)} (${formatEstimate(pnl, { isSigned: true })})`}
      valueColor={getSignColor(pnl)}
    />
  );
}

export function FuturesConfirmationSheet({ market, plan, onPlaced, onClose }) {
  const { t } = useTranslation();
  const { symbol } = market;
  const { formatBaseAmount, formatEstimate, formatRate } = useMarketFormatters(symbol);
  const { request, estimate } = plan;
  const { execution, position, liqPrice } = estimate;
  return (
    <PlaceOrderSheet
      title={t('trade.confirm.title')}
      titleAccessory={<OrderBadge order={{ ...request, kind: market.kind }} />}
      request={request}
      confirmLabel={t(`futures.confirm.submit.${position.side}`)}
      confirmVariant={request.side}
      onPlaced={onPlaced}
      onClose={onClose}
    >
      <SheetAmountHeading
        icon={<CoinIcon asset={market.base} size={44} />}
        label={`${symbol} · ${t(`futures.badge.${position.side}`, { leverage: request.leverage })}`}
        amount={formatBaseAmount(request.qty)}
      />
      <Card>
        <DetailRow label={t('futures.confirm.value')} value={formatEstimate(execution.quoteQty)} />
        <OrderTermRows terms={request} />
        <PriceImpactRows symbol={symbol} execution={execution} />
        <DetailRow label={t('futures.margin.title')} value={formatEstimate(estimate.margin)} />
        <DetailRow
          label={t('trade.confirm.fee', { percent: formatRate(estimate.feeRate) })}
          value={formatEstimate(estimate.fee)}
        />
        <PriceRow
          label={t('futures.estimatedLiqPrice')}
          symbol={symbol}
          price={liqPrice}
          valueColor="accentText"
        />
        <ExitPriceRow
          label={t('futures.exit.name.tp')}
          symbol={symbol}
          estimate={estimate}
          price={request.tp}
        />
        <ExitPriceRow
          label={t('futures.exit.name.sl')}
          symbol={symbol}
          estimate={estimate}
          price={request.sl}
        />
      </Card>
      {request.sl && hasReachedLossPrice(position.side, request.sl, liqPrice) && (
        <Callout icon={TriangleAlert} message={t('futures.exit.warning.beyond_liquidation')} />
      )}
      <FieldGroup>
        {plan.isAddition && <Note icon={Layers} text={t('futures.confirm.addsToPosition')} />}
        <OrderNotes market={market} pricing={plan.pricing} isPartial={execution.isPartial} />
      </FieldGroup>
    </PlaceOrderSheet>
  );
}
