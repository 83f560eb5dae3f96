import { StyleSheet, View } from 'react-native';
import { RADII, TONES, useTheme } from '../theme';
import { Icon } from './Icon';

/** An icon on a tinted disc. */
export function IconCircle({ icon, size = 36, tone = 'accent', style }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.46)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
