import { StyleSheet, View } from 'react-native';
import { RADII, TONES, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** @param {keyof TONES} [props.tone] */
export function Badge({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size={12} color={foreground} />}
      <AppText variant="micro" weight="semibold" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.badge,
  },
});
