import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS, createStylesHook, RADII } from '../theme';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 18;

function SwitchIndicator({ isOn }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/** A ListRow that toggles a setting. The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      accessory={<SwitchIndicator isOn={isOn} />}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 46, padding: 2, borderRadius: RADII.round, backgroundColor: colors.textMuted },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: RADII.round, backgroundColor: colors.white },
}));
