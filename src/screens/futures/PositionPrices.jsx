import { useTranslation } from 'react-i18next';
import { StatRow } from '../../components/StatRow';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';

export function PositionPrices({ position, markPrice }) {
  const { t } = useTranslation();
  const { formatPrice } = useMarketFormatters(position.symbol);
  return (
    <StatRow
      stats={[
        { label: t('futures.entryPrice'), value: formatPrice(position.entryPrice) },
        { label: t('futures.markPrice'), value: formatPrice(markPrice) },
        {
          label: t('futures.liqPrice'),
          value: formatPrice(position.liqPrice),
          color: 'accentText',
        },
      ]}
    />
  );
}
