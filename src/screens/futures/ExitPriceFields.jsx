import { hasReachedLossPrice } from '@daric/trading-rules/liquidation';
import { useTranslation } from 'react-i18next';
import { PriceField } from '../../components/order-form/RoundedField';
import { FieldHint } from '../../components/order-form/StepperField';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';
import { getSignColor } from '../../utils/numberFormatters';
import { estimateExitPnl } from './estimateExitPnl';
import { resolveExitPrice } from './resolveExitPrice';

const EXIT_KINDS = ['tp', 'sl'];

function PnlHint({ market, ...exit }) {
  const { t } = useTranslation();
  const { formatEstimate, formatRate } = useMarketFormatters(market.symbol);
  const { pnl, returnOnMargin } = estimateExitPnl(exit);
  const values = {
    amount: formatEstimate(pnl.abs()),
    percent: formatRate(returnOnMargin, { decimals: 1, isSigned: true }),
  };
  return (
    <FieldHint
      color={getSignColor(pnl)}
      text={pnl.lt(0) ? t('futures.exit.loss', values) : t('futures.exit.profit', values)}
    />
  );
}

function findWarningCode({ kind, side, price, liqPrice, markPrice }) {
  if (kind === 'sl' && liqPrice && hasReachedLossPrice(side, price, liqPrice)) {
    return 'beyond_liquidation';
  }
  const isReached =
    markPrice &&
    (kind === 'sl'
      ? hasReachedLossPrice(side, markPrice, price)
      : hasReachedLossPrice(side, price, markPrice));
  return isReached ? 'already_reached' : null;
}

function ExitPriceField({
  kind,
  value,
  onChangeValue,
  market,
  side,
  entryPrice,
  position,
  liqPrice,
  markPrice,
}) {
  const { t } = useTranslation();
  const { formatPrice } = useMarketFormatters(market.symbol);
  const { price, hasSideViolation } = resolveExitPrice({ market, kind, value, side, entryPrice });
  const isUsable = Boolean(price) && !hasSideViolation;
  const warningCode = isUsable && findWarningCode({ kind, side, price, liqPrice, markPrice });
  const direction = (kind === 'tp') === (side === 'long') ? 'above' : 'below';
  return (
    <PriceField
      label={t(`futures.exit.name.${kind}`)}
      placeholder={t('futures.exit.notSet')}
      isOptional
      market={market}
      value={value}
      startValue={entryPrice}
      error={
        hasSideViolation &&
        t(`futures.exit.mustBe.${direction}`, { price: formatPrice(entryPrice) })
      }
      onChangeValue={onChangeValue}
    >
      {isUsable && position && (
        <PnlHint market={market} position={position} price={price} liqPrice={liqPrice} />
      )}
      {warningCode && (
        <FieldHint color="accentText" text={t(`futures.exit.warning.${warningCode}`)} />
      )}
    </PriceField>
  );
}

/**
 * The take-profit and stop-loss fields, each with the PnL of `position` at its price.
 * @param {string} [props.markPrice] Given for an open position, to warn of a price already reached.
 */
export function ExitPriceFields({ exitPrices, onChange, ...fieldProps }) {
  return EXIT_KINDS.map((kind) => (
    <ExitPriceField
      key={kind}
      kind={kind}
      value={exitPrices[kind]}
      onChangeValue={(value) => onChange({ ...exitPrices, [kind]: value })}
      {...fieldProps}
    />
  ));
}
