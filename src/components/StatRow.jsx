import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/**
 * Figures side by side, each below its label. The last one is right-aligned.
 * @param {{ label: string, value: string, color?: string }[]} props.stats
 */
export function StatRow({ stats }) {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, color }, index) => {
        const align = index === stats.length - 1 ? 'right' : 'left';
        return (
          <View key={label} accessible style={[styles.stat, stats.length > 2 && styles.column]}>
            <AppText variant="micro" color="textMuted" align={align}>
              {label}
            </AppText>
            <AppText variant="footnote" weight="medium" color={color} align={align} isNumeric>
              {value}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  stat: { flexGrow: 1, flexShrink: 1, gap: 3 },
  column: { flexBasis: 0 },
});
