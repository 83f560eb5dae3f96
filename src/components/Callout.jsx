import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { RADII, TONES, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A tinted note or warning. `children`, such as a TextButton, appear below the message. */
export function Callout({ message, icon = Info, tone = 'accent', style, children }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.callout, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon} size={18} color={foreground} />
      <View style={styles.body}>
        <AppText variant="footnote">{message}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: RADII.field },
  body: { flex: 1, alignItems: 'flex-start', gap: 6 },
});
