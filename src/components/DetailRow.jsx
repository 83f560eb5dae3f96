import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** A muted label with its value, which is text or an element. A long value moves to its own line. */
export function DetailRow({ label, value, variant = 'body', valueColor, valueWeight = 'medium' }) {
  return (
    <View style={styles.row}>
      <AppText variant={variant} color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.value}>
        {isValidElement(value) ? (
          value
        ) : (
          <AppText
            variant={variant}
            weight={valueWeight}
            color={valueColor}
            align="right"
            isNumeric
          >
            {value}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end' },
});
