import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components';
import { OrderPriceFields } from '../../components/order-form/OrderPriceFields';
import { OrderTypeField } from '../../components/order-form/OrderTypeField';
import { SideSwitch } from '../../components/order-form/SideSwitch';
import { SubmitOrderButton } from '../../components/order-form/SubmitOrderButton';
import { TradingLayout } from '../../components/order-form/TradingLayout';
import { useOrderDraft } from '../../components/order-form/useOrderDraft';
import { useSideParam } from '../../components/order-form/useSideParam';
import { useBalance } from '../../hooks/useBalance';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';
import { MarketPriceField } from './MarketPriceField';
import { planSpotOrder } from './planSpotOrder';
import { SpotActivity } from './SpotActivity';
import { SpotConfirmationSheet } from './SpotConfirmationSheet';
import { SpotSizeFields } from './SpotSizeFields';

const CHART_HEIGHT = 90;
const BOOK_LEVEL_COUNT = 10;

function SpotSummary({ market, side, available, estimate }) {
  const { t } = useTranslation();
  const { formatBaseAmount, formatQuoteAmount, formatEstimate } = useMarketFormatters(
    market.symbol,
  );
  const formatReceivedAmount = side === 'buy' ? formatBaseAmount : formatEstimate;
  return (
    <>
      <DetailRow
        variant="caption"
        label={t('trade.form.available')}
        value={
          side === 'buy'
            ? formatQuoteAmount(available, { decimals: 2 })
            : formatBaseAmount(available)
        }
      />
      <DetailRow
        variant="caption"
        label={t('trade.form.fee')}
        value={formatReceivedAmount(estimate?.fee)}
      />
      <DetailRow
        variant="caption"
        label={t('trade.form.receive')}
        value={formatReceivedAmount(estimate?.receivedAmount)}
      />
    </>
  );
}

export function SpotPanel({ market }) {
  const { t } = useTranslation();
  const { draft, actions, pricing } = useOrderDraft(market, { orderType: 'limit' });
  const { side, size } = draft;
  const { available } = useBalance(side === 'buy' ? market.quote : market.base);
  const plan = planSpotOrder({ market, size, pricing, available });
  // A snapshot, so that the figures that the trader confirms are those that are sent.
  const [reviewedPlan, setReviewedPlan] = useState(null);
  useSideParam(actions.setSide);

  return (
    <>
      <TradingLayout
        market={market}
        chartHeight={CHART_HEIGHT}
        levelCount={BOOK_LEVEL_COUNT}
        onSelectLevel={actions.selectLevel}
        summary={
          <SpotSummary market={market} side={side} available={available} estimate={plan.estimate} />
        }
        submitButton={
          <SubmitOrderButton
            market={market}
            side={side}
            label={t(`trade.form.submit.${side}`, { asset: market.base })}
            isDisabled={!plan.request}
            onPress={() => setReviewedPlan(plan)}
          />
        }
        activity={<SpotActivity market={market} />}
      >
        <SideSwitch
          label={t('trade.form.side')}
          labelsBySide={{ buy: t('orders.action.buy'), sell: t('orders.action.sell') }}
          side={side}
          onChange={actions.setSide}
        />
        <OrderTypeField
          orderType={draft.orderType}
          timeInForce={draft.timeInForce}
          onChange={actions.updateDraft}
        />
        {draft.orderType === 'market' && (
          <MarketPriceField market={market} price={pricing.bestPrice} />
        )}
        <OrderPriceFields
          market={market}
          draft={draft}
          pricing={pricing}
          onChange={actions.updateDraft}
        />
        <SpotSizeFields market={market} size={size} plan={plan} actions={actions} />
      </TradingLayout>
      {reviewedPlan && (
        <SpotConfirmationSheet
          market={market}
          plan={reviewedPlan}
          onPlaced={actions.clearSize}
          onClose={() => setReviewedPlan(null)}
        />
      )}
    </>
  );
}
