import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, TextButton, TextField, useFieldStyles } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { ADDRESS_TEXT_STYLE } from '../addressTextStyle';
import { AddressError } from './AddressError';
import { RecentAddressSheet } from './RecentAddressSheet';
import { ScannerSheet } from './ScannerSheet';

/** @param {object} props.form The result of `useWithdrawForm`. */
export function AddressField({ asset, form }) {
  const { t } = useTranslation();
  const { clipboard, toast } = useServices();
  const fieldStyles = useFieldStyles();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const { error, retry } = form.addressCheck;

  async function pasteAddress() {
    const text = (await clipboard.getText()).trim();
    closeSheet();
    if (text) {
      form.setAddressText(text);
    } else {
      toast.showMessage(t('transfers.withdraw.emptyClipboard'));
    }
  }

  return (
    <View style={styles.container}>
      <TextField
        label={t('transfers.withdraw.address')}
        labelAccessory={
          <TextButton label={t('transfers.recent.title')} onPress={() => setOpenSheet('recent')} />
        }
        placeholder={t('transfers.withdraw.addressPlaceholder')}
        value={form.addressText}
        onChangeText={form.setAddressText}
        weight="regular"
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        frameStyle={[styles.frame, error && fieldStyles.invalid]}
        inputStyle={[styles.input, form.addressText !== '' && ADDRESS_TEXT_STYLE]}
        accessory={
          <View style={styles.actions}>
            <TextButton label={t('transfers.withdraw.paste')} onPress={pasteAddress} />
            <IconButton
              icon={ScanLine}
              size={20}
              label={t('transfers.scanner.title')}
              onPress={() => setOpenSheet('scanner')}
            />
          </View>
        }
      />
      {error && (
        <AddressError
          asset={asset}
          network={form.network}
          error={error}
          onChangeNetwork={form.setNetworkCode}
          onRetry={retry}
        />
      )}
      {openSheet === 'recent' && (
        <RecentAddressSheet
          asset={asset}
          onSelect={form.selectRecentAddress}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'scanner' && (
        <ScannerSheet onScan={form.setAddressText} onPaste={pasteAddress} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  frame: { paddingRight: 2 },
  input: { alignSelf: 'center', lineHeight: ADDRESS_TEXT_STYLE.lineHeight },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
