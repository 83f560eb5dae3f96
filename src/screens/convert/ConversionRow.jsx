import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { useFormatters } from '../../hooks/useFormatters';
import { ROUTES } from '../../navigation/routeNames';
import { CoinPair } from './CoinPair';

export function ConversionRow({ conversion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount, formatDateTime } = useFormatters();
  const { id, fromAsset, toAsset, fromAmount, toAmount, executedAt } = conversion;
  return (
    <AmountRow
      leading={<CoinPair conversion={conversion} size={28} />}
      title={t('convert.pair', { fromAsset, toAsset })}
      subtitle={formatDateTime(executedAt)}
      amount={formatAmount(toAmount, toAsset, { isSigned: true })}
      amountDetail={formatAmount(`-${fromAmount}`, fromAsset)}
      onPress={() => navigation.navigate(ROUTES.conversionDetail, { quoteId: id })}
    />
  );
}
