import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../components';
import { SubmitOrderButton } from '../../components/order-form/SubmitOrderButton';
import { TradingLayout } from '../../components/order-form/TradingLayout';
import { useSideParam } from '../../components/order-form/useSideParam';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';
import { hasLimitPrice, hasTriggerPrice } from '../../utils/orderClassification';
import { FundingBar } from './FundingBar';
import { FuturesActivity } from './FuturesActivity';
import { FuturesConfirmationSheet } from './FuturesConfirmationSheet';
import { FuturesOrderFields } from './FuturesOrderFields';
import { LeverageSheet } from './LeverageSheet';
import { useFuturesOrderForm } from './useFuturesOrderForm';
import { useNeedsRiskAcknowledgement } from './useNeedsRiskAcknowledgement';

const CHART_HEIGHT = 40;
const MIN_BOOK_LEVEL_COUNT = 8;
const BOOK_LEVELS_PER_FIELD = 1.4;

/** Returns how many levels a side fill the height of the form with its optional fields. */
function countBookLevels({ draft: { orderType }, exitPrices }) {
  const priceFieldCount = [hasLimitPrice(orderType), hasTriggerPrice(orderType)].filter(
    Boolean,
  ).length;
  const exitFieldCount = exitPrices ? 2 : 0;
  return (
    MIN_BOOK_LEVEL_COUNT + Math.floor((priceFieldCount + exitFieldCount) * BOOK_LEVELS_PER_FIELD)
  );
}

function FuturesSummary({ symbol, available, estimate }) {
  const { t } = useTranslation();
  const { formatEstimate, formatPrice, formatQuoteAmount } = useMarketFormatters(symbol);
  return (
    <>
      <DetailRow
        variant="caption"
        label={t('trade.form.available')}
        value={formatQuoteAmount(available, { decimals: 2 })}
      />
      <DetailRow
        variant="caption"
        label={t('futures.margin.title')}
        value={formatEstimate(estimate?.margin)}
      />
      <DetailRow
        variant="caption"
        label={t('trade.form.fee')}
        value={formatEstimate(estimate?.fee)}
      />
      <DetailRow
        variant="caption"
        label={t('futures.estimatedLiqPrice')}
        value={formatPrice(estimate?.liqPrice)}
        valueColor={estimate ? 'accentText' : 'text'}
      />
    </>
  );
}

export function FuturesPanel({ market }) {
  const { t } = useTranslation();
  const form = useFuturesOrderForm(market);
  const { draft, actions, plan } = form;
  const needsRiskAcknowledgement = useNeedsRiskAcknowledgement(form.leverage);
  const [isLeverageSheetOpen, setIsLeverageSheetOpen] = useState(false);
  // A snapshot, so that the figures that the trader confirms are those that are sent.
  const [reviewedPlan, setReviewedPlan] = useState(null);
  useSideParam(actions.setSide);

  const openLeverageSheet = () => setIsLeverageSheetOpen(true);

  function clearForm() {
    actions.clearSize();
    form.setExitPrices(null);
  }

  return (
    <>
      <TradingLayout
        market={market}
        subheader={<FundingBar symbol={market.symbol} />}
        chartHeight={CHART_HEIGHT}
        levelCount={countBookLevels(form)}
        onSelectLevel={actions.selectLevel}
        summary={
          <FuturesSummary
            symbol={market.symbol}
            available={form.available}
            estimate={plan.estimate}
          />
        }
        submitButton={
          <SubmitOrderButton
            market={market}
            side={draft.side}
            label={t(`futures.form.submit.${form.positionSide}`)}
            isDisabled={!plan.request}
            onPress={needsRiskAcknowledgement ? openLeverageSheet : () => setReviewedPlan(plan)}
          />
        }
        activity={<FuturesActivity market={market} />}
      >
        <FuturesOrderFields market={market} form={form} onPressLeverage={openLeverageSheet} />
      </TradingLayout>
      {isLeverageSheetOpen && (
        <LeverageSheet
          market={market}
          side={form.positionSide}
          initialLeverage={form.leverage}
          isFixed={form.isLeverageFixed}
          maxPositionNotional={form.maxPositionNotional}
          onChange={form.setLeverage}
          onClose={() => setIsLeverageSheetOpen(false)}
        />
      )}
      {reviewedPlan && (
        <FuturesConfirmationSheet
          market={market}
          plan={reviewedPlan}
          onPlaced={clearForm}
          onClose={() => setReviewedPlan(null)}
        />
      )}
    </>
  );
}
