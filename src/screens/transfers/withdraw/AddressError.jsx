import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorCode, getErrorMessage, isOutcomeUnknown } from '../../../api';
import { ErrorText, TextButton } from '../../../components';
import { listEnabledNetworks, useNetworkName } from '../networks';

function WrongNetworkError({ asset, network, detectedCodes, onChangeNetwork }) {
  const { t } = useTranslation();
  const detectedNetwork = useNetworkName(detectedCodes[0]);
  const alternatives = listEnabledNetworks(asset, 'withdrawal').filter(({ code }) =>
    detectedCodes.includes(code),
  );
  return (
    <View style={styles.row}>
      <ErrorText
        style={styles.message}
        message={t('transfers.addressError.wrong_network', {
          detectedNetwork,
          network: network.name,
        })}
      />
      {alternatives.map(({ code, name }) => (
        <TextButton
          key={code}
          variant="caption"
          label={t('transfers.withdraw.useNetwork', { network: name })}
          onPress={() => onChangeNetwork(code)}
        />
      ))}
    </View>
  );
}

/** Explains a failed address check, with the action that resolves it. */
export function AddressError({ asset, network, error, onChangeNetwork, onRetry }) {
  const { t } = useTranslation();
  const reason = getErrorCode(error) === 'invalid_address' ? error.data.reason : null;
  if (reason === 'wrong_network') {
    return (
      <WrongNetworkError
        asset={asset}
        network={network}
        detectedCodes={error.data.detectedNetworks}
        onChangeNetwork={onChangeNetwork}
      />
    );
  }
  const message = reason
    ? t(`transfers.addressError.${reason}`, { asset: asset.symbol, network: network.name })
    : getErrorMessage(t, error);
  return (
    <View style={styles.row}>
      <ErrorText style={styles.message} message={message} />
      {isOutcomeUnknown(error) && (
        <TextButton variant="caption" label={t('common.retry')} onPress={onRetry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, rowGap: 6 },
  message: { flexShrink: 1 },
});
