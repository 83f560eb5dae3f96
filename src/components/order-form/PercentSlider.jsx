import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { MarkedSlider } from './MarkedSlider';

const STOPS = [
  { value: 0, label: '0' },
  { value: 25, label: '25' },
  { value: 50, label: '50' },
  { value: 75, label: '75' },
  { value: 100, label: '100%' },
];

export const PercentSlider = memo(function PercentSlider({ label, percent, onChange }) {
  return (
    <MarkedSlider
      label={label}
      stops={STOPS}
      value={percent}
      valueText={`${percent}%`}
      onChange={onChange}
      style={styles.slider}
    />
  );
});

// The touch target overlaps the gaps to the neighbouring fields.
const styles = StyleSheet.create({ slider: { marginTop: -4, marginBottom: -1 } });
