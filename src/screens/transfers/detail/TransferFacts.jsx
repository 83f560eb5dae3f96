import { calculateWithdrawalTotal } from '@daric/trading-rules/withdrawals';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { CopyableField } from '../CopyableField';
import { GroupedAddress } from '../GroupedAddress';
import { useNetworkName } from '../networks';

export function TransferFacts({ transfer }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { type, status, asset, network, address, memo, fee, txHash } = transfer;
  const networkName = useNetworkName(network);
  return (
    <>
      <View style={styles.rows}>
        <DetailRow
          label={t('transfers.network.label')}
          value={t('transfers.network.nameAndCode', { name: networkName, code: network })}
        />
        {type === 'withdrawal' && status !== 'failed' && (
          <>
            <DetailRow label={t('transfers.networkFee')} value={formatAmount(fee, asset)} />
            <DetailRow
              label={t('transfers.total')}
              value={formatAmount(calculateWithdrawalTotal(transfer), asset)}
            />
          </>
        )}
      </View>
      <CopyableField label={t(`transfers.detail.address.${type}`)} text={address}>
        <GroupedAddress address={address} />
      </CopyableField>
      {memo !== null && <CopyableField label={t('transfers.tag')} text={memo} />}
      {txHash !== null && <CopyableField label={t('transfers.detail.txHash')} text={txHash} />}
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: 10 } });
