import { calculateWithdrawalTotal } from '@daric/trading-rules/withdrawals';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, DetailRow, Divider } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

/** What a withdrawal costs. An empty `amount` or `fee` shows as a dash. A compact summary has only the total. */
export function WithdrawalSummary({ symbol, amount, fee, isCompact = false }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const total = amount && fee ? calculateWithdrawalTotal({ amount, fee }) : null;
  return (
    <View style={styles.summary}>
      <Divider />
      {!isCompact && (
        <>
          <DetailRow
            label={t('transfers.withdraw.recipientGets')}
            value={formatAmount(amount, symbol)}
          />
          <DetailRow label={t('transfers.networkFee')} value={formatAmount(fee, symbol)} />
        </>
      )}
      <View style={styles.totalRow}>
        <AppText weight="semibold">{t('transfers.total')}</AppText>
        <AppText variant="title" color={total ? 'text' : 'textMuted'} isNumeric>
          {formatAmount(total, symbol)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 9, paddingBottom: 2 },
  totalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
