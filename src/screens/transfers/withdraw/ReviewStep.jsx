import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Callout, Card, DetailRow } from '../../../components';
import { GroupedAddress } from '../GroupedAddress';
import { WithdrawalSummary } from './WithdrawalSummary';

export function ReviewStep({ withdrawal, network, fee }) {
  const { t } = useTranslation();
  const { asset, address, memo, amount } = withdrawal;
  return (
    <>
      <Card style={styles.recipient}>
        <AppText variant="footnote" color="textMuted">
          {t('transfers.detail.address.withdrawal')}
        </AppText>
        <GroupedAddress address={address} />
      </Card>
      <View style={styles.rows}>
        <DetailRow
          label={t('transfers.network.label')}
          value={t('transfers.network.nameAndCode', { name: network.name, code: network.code })}
        />
        {network.usesMemo && (
          <DetailRow label={t('transfers.tag')} value={memo ?? t('transfers.confirm.noTag')} />
        )}
        <WithdrawalSummary symbol={asset} amount={amount} fee={fee} />
      </View>
      {fee !== withdrawal.fee && (
        <Callout icon={TriangleAlert} tone="sell" message={t('transfers.confirm.feeChanged')} />
      )}
      {network.usesMemo && memo === null && (
        <Callout icon={TriangleAlert} tone="sell" message={t('transfers.confirm.noTagWarning')} />
      )}
      <Callout message={t('transfers.confirm.irreversible')} />
    </>
  );
}

const styles = StyleSheet.create({ recipient: { gap: 4 }, rows: { gap: 10 } });
