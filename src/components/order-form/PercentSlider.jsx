import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { MarkedSlider } from './MarkedSlider';

const STOP_VALUES = [0, 25, 50, 75, 100];
const PERCENT_FORMAT = { decimals: 0, isSigned: false };

export const PercentSlider = memo(function PercentSlider({ label, percent, onChange }) {
  const { formatPercent } = useFormatters();
  const stops = useMemo(
    () =>
      STOP_VALUES.map((value) => ({
        value,
        label: value === 100 ? formatPercent(value, PERCENT_FORMAT) : String(value),
      })),
    [formatPercent],
  );
  return (
    <MarkedSlider
      label={label}
      stops={stops}
      value={percent}
      valueText={formatPercent(percent, PERCENT_FORMAT)}
      onChange={onChange}
      style={styles.slider}
    />
  );
});

// The touch target overlaps the gaps to the neighbouring fields.
const styles = StyleSheet.create({ slider: { marginTop: -4, marginBottom: -1 } });
