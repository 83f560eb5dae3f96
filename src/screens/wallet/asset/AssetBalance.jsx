import { QUOTE_ASSET } from '@daric/trading-rules/notional';
import { getTotalBalance } from '@daric/trading-rules/valuation';
import { useTranslation } from 'react-i18next';
import { AppText, Card, DetailRow, QueryContent } from '../../../components';
import { AmountHeading, ReceiptSkeleton } from '../../../components/AmountHeading';
import { CoinIcon } from '../../../components/CoinIcon';
import { useBalance, useBalancesQuery } from '../../../hooks/useBalance';
import { useBalanceFormatters } from '../../../hooks/useBalanceFormatters';
import { useAssetValue } from '../useAssetValue';
import { BalanceLocks } from './BalanceLocks';

function LiveValue({ asset, amount }) {
  const { formatValue } = useBalanceFormatters();
  const value = useAssetValue(asset, amount);
  return value === undefined ? null : (
    <AppText color="textMuted" isNumeric>{`≈ ${formatValue(value)}`}</AppText>
  );
}

function BalanceBreakdown({ asset, balance }) {
  const { t } = useTranslation();
  const { formatAmount } = useBalanceFormatters();
  const total = getTotalBalance(balance);
  return (
    <>
      <AmountHeading
        icon={<CoinIcon asset={asset} size={48} />}
        label={t('wallet.asset.total')}
        amount={formatAmount(total, asset)}
      >
        {asset !== QUOTE_ASSET && <LiveValue asset={asset} amount={total} />}
      </AmountHeading>
      <Card>
        <DetailRow
          label={t('wallet.asset.available')}
          value={formatAmount(balance.available, asset)}
          valueWeight="semibold"
        />
        <DetailRow
          label={t('wallet.asset.locked')}
          value={formatAmount(balance.locked, asset)}
          valueWeight="semibold"
        />
        {balance.locked !== '0' && <BalanceLocks asset={asset} />}
      </Card>
    </>
  );
}

/** The total, available and locked amounts of `asset`. */
export function AssetBalance({ asset }) {
  const balancesQuery = useBalancesQuery();
  const balance = useBalance(asset);
  return (
    <QueryContent query={balancesQuery} skeleton={<ReceiptSkeleton />} isCompact>
      {() => <BalanceBreakdown asset={asset} balance={balance} />}
    </QueryContent>
  );
}
