import { StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

/** The centred icon, title and description that open a step of a flow. `emblem` replaces the icon. */
export function StepHeading({ icon, tone, emblem, title, description, children }) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.heading, !isShortWindow && styles.spacious]}>
      <View style={!isShortWindow && styles.spaciousEmblem}>
        {emblem ?? <IconCircle icon={icon} tone={tone} size={isShortWindow ? 48 : 72} />}
      </View>
      <AppText role="heading" variant={isShortWindow ? 'title' : 'largeTitle'} align="center">
        {title}
      </AppText>
      <AppText
        variant="label"
        weight="regular"
        color="textMuted"
        align="center"
        style={styles.description}
      >
        {description}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 8 },
  spacious: { paddingTop: 32, paddingBottom: 16 },
  spaciousEmblem: { marginBottom: 14 },
  description: { maxWidth: 290, lineHeight: 22 },
});
