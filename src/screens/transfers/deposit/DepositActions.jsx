import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components';
import { useCopyText } from '../../../hooks/useCopyText';
import { useServices } from '../../../services/ServicesContext';

/** Both buttons are disabled while `depositAddress` is undefined. */
export function DepositActions({ asset, network, depositAddress }) {
  const { t } = useTranslation();
  const { share } = useServices();
  const copyText = useCopyText();

  function shareAddress() {
    const values = {
      ...depositAddress,
      asset: asset.symbol,
      name: network.name,
      code: network.code,
    };
    share.shareText(
      depositAddress.memo === null
        ? t('transfers.deposit.sharedText', values)
        : t('transfers.deposit.sharedTextWithTag', values),
    );
  }

  return (
    <View style={styles.row}>
      <Button
        label={t('transfers.deposit.share')}
        variant="secondary"
        isDisabled={!depositAddress}
        style={styles.button}
        onPress={shareAddress}
      />
      <Button
        label={t('transfers.deposit.copyAddress')}
        isDisabled={!depositAddress}
        style={styles.button}
        onPress={() => copyText(depositAddress.address)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 12 }, button: { flex: 1 } });
