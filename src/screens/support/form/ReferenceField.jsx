import ReceiptText from 'lucide-react-native/icons/receipt-text';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Field, Icon, IconButton, useFieldStyles } from '../../../components';

/** Shows the order or transfer that the request is about. */
export function ReferenceField({ reference, onRemove }) {
  const { t } = useTranslation();
  const referenceText = t(`support.references.${reference.type}`, { id: reference.id });
  return (
    <Field label={t('support.form.reference')}>
      <View style={[useFieldStyles().frame, styles.frame]}>
        <Icon icon={ReceiptText} size={18} />
        <AppText variant="label" style={styles.text}>
          {referenceText}
        </AppText>
        <IconButton
          icon={X}
          size={16}
          label={t('support.form.removeReference', { reference: referenceText })}
          onPress={onRemove}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ frame: { paddingRight: 0 }, text: { flex: 1 } });
