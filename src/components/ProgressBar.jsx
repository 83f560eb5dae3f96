import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

/** @param {number} props.fraction From 0 to 1. */
export function ProgressBar({ label, fraction, color = 'buy', style }) {
  const { colors } = useTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: 2 } });
