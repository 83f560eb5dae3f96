import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function Checkbox({ label, isChecked, onChange, variant = 'body', style }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      hitSlop={12}
      style={[styles.row, style]}
      onPress={() => onChange(!isChecked)}
    >
      <Icon icon={isChecked ? SquareCheck : Square} color={isChecked ? 'text' : 'textMuted'} />
      <AppText variant={variant} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flexShrink: 1 },
});
