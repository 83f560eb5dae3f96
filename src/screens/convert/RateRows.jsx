import { calculateRateDeviationPct, getUnitPrice } from '@daric/trading-rules/convert';
import { useTranslation } from 'react-i18next';
import { Badge, DetailRow } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';

const MIN_SHOWN_DEVIATION_PCT = '0.01';
const HIGH_DEVIATION_PCT = '1';

/** The rate of `quote`, its distance from the market price, and its fee. */
export function RateRows({ quote }) {
  const { t } = useTranslation();
  const { formatAmount, formatPercent } = useFormatters();
  const { baseAsset, quoteAsset, price } = getUnitPrice(quote);
  const deviationPct = calculateRateDeviationPct(quote);
  const deviationText = deviationPct.abs().lt(MIN_SHOWN_DEVIATION_PCT)
    ? t('convert.underPercent', {
        percent: formatPercent(MIN_SHOWN_DEVIATION_PCT, { isSigned: false }),
      })
    : formatPercent(deviationPct);

  return (
    <>
      <DetailRow
        label={t('convert.rate')}
        value={`1 ${baseAsset} = ${formatAmount(price, quoteAsset)}`}
      />
      <DetailRow
        label={t('convert.againstMarket')}
        value={deviationText}
        valueColor={deviationPct.abs().gte(HIGH_DEVIATION_PCT) ? 'sell' : 'text'}
      />
      <DetailRow label={t('convert.fee')} value={<Badge label={t('convert.noFee')} tone="buy" />} />
    </>
  );
}
