import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../../components';
import { AmountRow } from '../../../components/AmountRow';
import { useBalanceFormatters } from '../../../hooks/useBalanceFormatters';
import { useFormatters } from '../../../hooks/useFormatters';
import { ROUTES } from '../../../navigation/routeNames';
import { describeLedgerEntry } from './describeLedgerEntry';

export function LedgerEntryRow({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { formatAmount, formatQty } = useBalanceFormatters();
  const { title, icon, tone, amountColor } = describeLedgerEntry(t, entry);
  return (
    <AmountRow
      leading={<IconCircle icon={icon} tone={tone} />}
      title={title}
      subtitle={formatDateTime(entry.createdAt)}
      amount={formatAmount(entry.amount, entry.asset, { isSigned: true })}
      amountColor={amountColor}
      amountDetail={t('wallet.history.balance', {
        amount: formatQty(entry.balanceAfter, entry.asset),
      })}
      onPress={() => navigation.navigate(ROUTES.ledgerEntryDetail, { entryId: entry.id })}
    />
  );
}
