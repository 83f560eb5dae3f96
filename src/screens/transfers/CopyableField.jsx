import { StyleSheet, View } from 'react-native';
import { AppText, CopyButton, Field, useFieldStyles } from '../../components';
import { ADDRESS_TEXT_STYLE } from './addressTextStyle';

/** A read-only field with a button that copies `text`. `children` replace the plain rendering of `text`. */
export function CopyableField({ label, text, hint, children }) {
  const fieldStyles = useFieldStyles();
  return (
    <Field label={label} hint={hint}>
      <View style={[fieldStyles.frame, styles.frame]}>
        <View style={styles.value}>
          {children ?? <AppText style={ADDRESS_TEXT_STYLE}>{text}</AppText>}
        </View>
        <CopyButton text={text} label={label} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { paddingRight: 2 },
  value: { flex: 1, paddingVertical: 12 },
});
