import { getTotalBalance } from '@daric/trading-rules/valuation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components';
import { AmountRow } from '../../components/AmountRow';
import { CoinIcon } from '../../components/CoinIcon';
import { useBalanceFormatters } from '../../hooks/useBalanceFormatters';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { ROUTES } from '../../navigation/routeNames';
import { useAssetValue } from './useAssetValue';

export function HoldingRow({ holding }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortQty, formatValue } = useBalanceFormatters();
  const { asset, name, available, locked } = holding;
  const total = getTotalBalance(holding);
  const value = useAssetValue(asset, total);
  const isStacked = useIsNarrowScreen();
  return (
    <AmountRow
      variant="label"
      leading={<CoinIcon asset={asset} size={36} />}
      title={
        <>
          {asset}
          {name !== asset && <AppText variant="caption" color="textMuted">{` ${name}`}</AppText>}
        </>
      }
      subtitle={t(isStacked ? 'wallet.availableAndLockedStacked' : 'wallet.availableAndLocked', {
        available: formatShortQty(available, asset),
        locked: formatShortQty(locked, asset),
      })}
      amount={formatShortQty(total, asset)}
      amountDetail={formatValue(value)}
      onPress={() => navigation.navigate(ROUTES.assetDetail, { asset })}
    />
  );
}
