import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A pressable two-line row with an amount. A line that is too long wraps, so no digit is clipped. */
export function AmountRow({
  leading,
  title,
  subtitle,
  amount,
  amountColor,
  amountDetail,
  variant = 'body',
  onPress,
}) {
  return (
    <Touchable style={styles.row} onPress={onPress}>
      {leading}
      <View style={styles.lines}>
        <View style={[styles.line, styles.firstLine]}>
          <AppText variant={variant} weight="semibold" style={styles.start}>
            {title}
          </AppText>
          <AppText variant={variant} weight="semibold" color={amountColor} isNumeric>
            {amount}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="textMuted" style={styles.start}>
            {subtitle}
          </AppText>
          {Boolean(amountDetail) && (
            <AppText variant="caption" color="textMuted" isNumeric style={styles.end}>
              {amountDetail}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', columnGap: 8 },
  firstLine: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  start: { flexGrow: 1, flexShrink: 1 },
  end: { flexShrink: 0 },
});
